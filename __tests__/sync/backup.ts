import {sql} from 'drizzle-orm';

/** In the order of their foreign keys. */
const tables = [
  'records',
  'past_heads',
  'dives',
  'dive_samples',
  'media',
  'photo_uses',
];

let backups = 0;

/** Copies every logbook on the server. Returns the function that puts the copy back. */
export const backUp = async ({db}) => {
  const run = statement => db.execute(sql.raw(statement));
  const copy = `backup_${++backups}`;
  await run(`create schema ${copy}`);
  for (const table of ['users', ...tables]) {
    await run(`create table ${copy}.${table} as table ${table}`);
  }
  return () =>
    db.transaction(async tx => {
      for (const statement of [
        ...tables.toReversed().map(table => `delete from ${table}`),
        ...tables.map(table => `insert into ${table} table ${copy}.${table}`),
        `update users set change_seq = old.change_seq from ${copy}.users old where old.id = users.id`,
      ]) {
        await tx.execute(sql.raw(statement));
      }
    });
};
