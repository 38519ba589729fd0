// Preloaded into each thread of a server. It lists every path that is synced in
// WATCH_DIR/synced, and fails the database's writes while WATCH_DIR/full exists.
/* eslint-env node */
const fs = require('node:fs');
const {join, resolve} = require('node:path');
const {isMainThread} = require('node:worker_threads');

const {openSync, fsyncSync, writeSync} = fs;
const {open, statfs} = fs.promises;
const list = openSync(join(process.env.WATCH_DIR, 'synced'), 'a');
const note = path => writeSync(list, `${resolve(path)}\n`);
const isFull = () => fs.existsSync(join(process.env.WATCH_DIR, 'full'));
const paths = new Map();

fs.openSync = (path, ...rest) => {
  const descriptor = openSync(path, ...rest);
  paths.set(descriptor, path);
  return descriptor;
};
fs.fsyncSync = descriptor => {
  fsyncSync(descriptor);
  note(paths.get(descriptor));
};
fs.promises.open = async (path, ...rest) => {
  const handle = await open(path, ...rest);
  const sync = handle.sync.bind(handle);
  return Object.assign(handle, {sync: () => sync().then(() => note(path))});
};

// The server sees the disk full only once a write has failed, as if it filled in between.
const failed = join(process.env.WATCH_DIR, 'full/failed');
fs.writeSync = (descriptor, ...rest) => {
  if (!isMainThread && isFull()) {
    fs.closeSync(openSync(failed, 'w'));
    throw Object.assign(new Error('No space left'), {code: 'ENOSPC'});
  }
  return writeSync(descriptor, ...rest);
};
fs.promises.statfs = async path => ({
  ...(await statfs(path)),
  ...(fs.existsSync(failed) && {bavail: 0}),
});
