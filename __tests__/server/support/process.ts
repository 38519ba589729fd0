import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {join} from 'node:path';
import {createInterface} from 'node:readline';

const root = join(__dirname, '../../..');

/** Runs an entry in a process of its own, on a free port, with only these settings. */
export const spawnServer = (entry, env, nodeOptions = []) => {
  const child = spawn(
    process.execPath,
    [...nodeOptions, '--import', 'tsx', entry],
    {
      cwd: root,
      env: {
        PATH: process.env.PATH,
        NODE_OPTIONS: process.env.NODE_OPTIONS,
        PORT: '0',
        ...env,
      },
      stdio: ['ignore', 'pipe', 'pipe', 'ipc'],
    },
  );
  const lines = [];
  const exited = once(child, 'close').then(([code]) => code);
  const address = new Promise((resolve, reject) => {
    for (const input of [child.stdout, child.stderr]) {
      createInterface({input}).on('line', line => {
        lines.push(line);
        const [, port] = /(?:listening|running) at \S+:(\d+)/.exec(line) ?? [];
        if (port) {
          resolve(`http://localhost:${port}`);
        }
      });
    }
    exited.then(() => reject(new Error(lines.join('\n'))));
  });
  address.catch(() => {});
  return {
    child,
    address,
    exited,
    output: () => lines.join('\n'),
    stop: (signal = 'SIGTERM') => {
      child.kill(signal);
      return exited;
    },
  };
};
