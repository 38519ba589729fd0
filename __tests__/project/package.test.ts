// The packed tarball, given only the dependencies that it declares.
import {execFileSync, spawn, spawnSync} from 'node:child_process';
import {once} from 'node:events';
import * as fs from 'node:fs';
import {tmpdir} from 'node:os';
import {dirname, join} from 'node:path';
import manifest from '../../package.json';
import {divedComputer, serve} from '../firmware/support';
import {launch} from '../support/command';

const root = join(__dirname, '../..');
const MAKER_TOKEN = 'the-maker-token-of-this-test';
let folder, packed, command;

const run = (options, env = {}) =>
  spawnSync(process.execPath, [command, ...options], {
    cwd: folder,
    env: {...process.env, ...env},
    encoding: 'utf8',
  });

const signInAsAnyone = url =>
  fetch(`${url}/auth/passkey`, {
    method: 'POST',
    headers: {'content-type': 'application/json'},
    body: JSON.stringify({
      challenge: 'demo',
      credential: {standInUser: 'anna'},
    }),
  });

beforeAll(() => {
  folder = fs.mkdtempSync(join(tmpdir(), 'dive-logging-package-'));
  const source = join(folder, 'source');
  fs.cpSync(join(root, 'bin'), join(source, 'bin'), {recursive: true});
  fs.writeFileSync(
    join(source, 'package.json'),
    JSON.stringify({...manifest, scripts: {}}),
  );
  const dist = join(source, 'dist');
  if (process.env.PREBUILT) {
    fs.cpSync(join(root, 'dist'), dist, {recursive: true});
  } else {
    execFileSync(process.execPath, ['scripts/build.mjs', dist], {
      cwd: root,
      env: {...process.env, NODE_ENV: 'production'},
    });
  }
  [packed] = JSON.parse(
    execFileSync('npm', ['pack', '--json', source], {cwd: folder}),
  );
  execFileSync('tar', ['xzf', packed.filename], {cwd: folder});
  for (const name of Object.keys(manifest.dependencies)) {
    const link = join(folder, 'node_modules', name);
    fs.mkdirSync(dirname(link), {recursive: true});
    fs.symlinkSync(join(root, 'node_modules', name), link);
  }
  command = join(folder, 'package', manifest.bin['dive-logging']);
}, 120_000);

afterAll(() => fs.rmSync(folder, {recursive: true}));

test('it depends on exactly what its commands load', () => {
  const code = packed.files
    .filter(({path}) => /^dist\/commands\/[\w-]+\.js$/.test(path))
    .map(({path}) => fs.readFileSync(join(folder, 'package', path), 'utf8'))
    .join('');
  const loaded = [
    ...code.matchAll(/require\("(?!node:)((@[\w-]+\/)?[\w-]+)/g),
  ].map(match => match[1]);
  expect([...new Set(loaded)].sort()).toEqual(
    Object.keys(manifest.dependencies),
  );
});

test('demo serves the app and lets anyone in', async () => {
  // It makes its own database, with no template.
  const env = {NODE_OPTIONS: ''};
  const demo = await launch([command, 'demo'], {cwd: folder, env});
  try {
    const page = await (await fetch(demo.url)).text();
    const script = await fetch(
      demo.url + page.match(/src="(\/assets\/[^"]+)"/)[1],
    );
    expect(await script.text()).toContain('Dive Logging');
    expect((await signInAsAnyone(demo.url)).status).toBe(200);
  } finally {
    await demo.stop();
  }
});

test('server has no stand-in sign-in, and maker reaches it', async () => {
  const code = fs.readFileSync(
    join(folder, 'package/dist/commands/server.js'),
    'utf8',
  );
  expect(code).not.toContain('standInUser');
  const server = await launch([command, 'server'], {
    cwd: folder,
    env: {MAKER_TOKEN},
  });
  try {
    expect((await signInAsAnyone(server.url)).ok).toBe(false);
    const maker = run(['maker', 'tickets'], {
      MAKER_TOKEN,
      SERVER_URL: server.url,
    });
    expect([maker.stderr, maker.status]).toEqual(['', 0]);
  } finally {
    await server.stop();
  }
});

test.each([
  ['runs to its end', () => {}, 0],
  ['gets Ctrl-C again and again', child => child.kill('SIGINT'), 130],
  ['loses its output', child => child.stdout.destroy(), 130],
])(
  'check-firmware leaves the computer as it was when it %s',
  async (_, disturb, exitCode) => {
    const computer = divedComputer('handset');
    const before = computer.state.values;
    const server = await serve(computer);
    const child = spawn(
      process.execPath,
      [command, 'check-firmware', server.address],
      {cwd: folder},
    );
    child.stdout.resume();
    // Only while it holds the check's values: at the very end Node takes a signal as usual.
    computer.onRequest = () =>
      computer.state.values.gfLow !== before.gfLow && disturb(child);
    const [code] = await once(child, 'exit');
    await server.stop();
    expect([code, computer.state.values]).toEqual([exitCode, before]);
  },
);

test('a mistyped command or option starts nothing, and shows the usage', () => {
  for (const options of [
    ['serve'],
    ['server', '--port=80'],
    ['check-firmware'],
    ['check-firmware', '127.0.0.1'],
  ]) {
    expect(run(options)).toMatchObject({
      status: 2,
      stderr: expect.stringContaining('Usage'),
    });
  }
});
