// Builds what the npm package ships: the browser app and the commands.
import {buildSync} from 'esbuild';
import {cpSync, rmSync} from 'node:fs';
import {join, resolve} from 'node:path';
import {build} from 'vite';

const dist = resolve(process.argv[2] ?? 'dist');
const commands = join(dist, 'commands');

await build({logLevel: 'warn', build: {outDir: join(dist, 'web')}});

rmSync(commands, {recursive: true, force: true});
buildSync({
  entryPoints: {
    demo: 'server/demo/main.ts',
    server: 'server/main.ts',
    maker: 'server/maker/main.ts',
    'check-firmware': 'firmware/main.ts',
  },
  outdir: commands,
  bundle: true,
  platform: 'node',
  target: 'node20',
  packages: 'external',
  logLevel: 'warning',
});
cpSync('server/database/migrations', join(commands, 'migrations'), {
  recursive: true,
});
