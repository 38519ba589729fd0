import {spawn} from 'node:child_process';
import {once} from 'node:events';
import {mkdtempSync, rmSync} from 'node:fs';
import {tmpdir} from 'node:os';
import {join} from 'node:path';

/** Runs a server command on a free port and a new data folder, until it says where it listens. */
export const launch = async (nodeArguments, options = {}) => {
  const folder = mkdtempSync(join(tmpdir(), 'dive-logging-data-'));
  const child = spawn(process.execPath, nodeArguments, {
    ...options,
    env: {...process.env, PORT: '0', DATA_DIR: folder, ...options.env},
  });
  const ended = once(child, 'exit');
  let output = '';
  const url = await new Promise((resolve, reject) => {
    const hear = text => {
      output += text;
      const [address] =
        output.match(/http:\/\/(localhost|127\.0\.0\.1):\d+/) ?? [];
      if (address) {
        resolve(address);
      }
    };
    child.stdout.on('data', hear);
    child.stderr.on('data', hear);
    ended.then(() => reject(new Error(`The server ended:\n${output}`)));
  });
  return {
    url,
    stop: async () => {
      child.kill();
      await ended;
      rmSync(folder, {recursive: true, force: true});
    },
  };
};
