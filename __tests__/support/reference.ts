import {existsSync, readFileSync} from 'node:fs';
import {join} from 'node:path';

/** A JSON file from REFERENCE_DIR, or null without it. Such files are not part of the project. */
export const readReference = path => {
  const file = join(process.env.REFERENCE_DIR ?? '../shared', path);
  return existsSync(file) ? JSON.parse(readFileSync(file, 'utf8')) : null;
};
