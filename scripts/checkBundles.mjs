// Builds both release bundles as Xcode and Gradle would, and checks what is in them.
import assert from 'node:assert/strict';
import {execFileSync} from 'node:child_process';
import {mkdirSync, readFileSync, rmSync, statSync} from 'node:fs';
import {relative, resolve} from 'node:path';

const folder = '.cache/bundles';
const transforms = resolve(folder, 'transforms');
/** The optimiser takes most of hermesc's time, and reports no error of its own. */
const quick = process.argv.includes('--quick');
const hermesc = {
  'darwin-arm64': 'osx-bin/hermesc',
  'darwin-x64': 'osx-bin/hermesc',
  'linux-x64': 'linux64-bin/hermesc',
  'win32-x64': 'win64-bin/hermesc.exe',
}[`${process.platform}-${process.arch}`];

/** The stand-in sign-in and the demo panel live in web/ and server/. */
const notForPhones = /^(web|server|__tests__|e2e|benchmarks)\/|\.web\.tsx?$/;

const run = (program, options) =>
  execFileSync(program, options, {
    stdio: ['ignore', 'ignore', 'inherit'],
    env: {...process.env, SHARED_TRANSFORMS: transforms},
  });

rmSync(folder, {recursive: true, force: true});
mkdirSync(transforms, {recursive: true});
for (const platform of ['ios', 'android']) {
  const bundle = `${folder}/${platform}.js`;
  run(process.execPath, [
    'node_modules/react-native/cli.js',
    'bundle',
    '--config=scripts/metro/config.js',
    // Each further worker warms up its own Babel, and other stages need the cores.
    ...(quick ? ['--max-workers=1'] : []),
    `--platform=${platform}`,
    '--dev=false',
    '--minify=false',
    '--entry-file=index.js',
    `--bundle-output=${bundle}`,
    `--sourcemap-output=${bundle}.map`,
    `--assets-dest=${folder}/${platform}`,
  ]);

  const ours = JSON.parse(readFileSync(`${bundle}.map`, 'utf8'))
    .sources.map(source => relative('.', source).replaceAll('\\', '/'))
    .filter(source => !source.includes('node_modules/'));
  assert(
    ours.includes('services/bluetooth/connection.ts'),
    `The ${platform} bundle lacks the Bluetooth link`,
  );
  assert.deepEqual(
    ours.filter(source => notForPhones.test(source)),
    [],
    `The ${platform} bundle holds files that are not for phones`,
  );
  assert(
    !readFileSync(bundle, 'utf8').includes('standInUser'),
    `The ${platform} bundle holds the stand-in sign-in`,
  );

  if (hermesc) {
    const bytecode = `${folder}/${platform}.hbc`;
    run(`node_modules/hermes-compiler/hermesc/${hermesc}`, [
      '-emit-binary',
      quick ? '-O0' : '-O',
      '-w',
      '-out',
      bytecode,
      bundle,
    ]);
    const megabytes = (statSync(bytecode).size / 1e6).toFixed(1);
    console.log(
      `${platform}: ${megabytes} MB of ${quick ? 'unoptimised ' : ''}Hermes bytecode`,
    );
  } else {
    console.log(`${platform}: bundled; hermesc has no build for this machine`);
  }
}
