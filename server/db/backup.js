import Database from 'better-sqlite3';
import { existsSync } from 'node:fs';
import { rename, rm, writeFile } from 'node:fs/promises';

import { isPostgresUrl } from './postgres.js';

const copySqlite = (source, target) => {
  const live = new Database(source, { readonly: true });
  try {
    // One read transaction, so the copy is consistent and the server goes on writing.
    live.prepare('vacuum into ?').run(target);
  } finally {
    live.close();
  }
  const copy = new Database(target);
  copy.exec('update installation set "isBackup" = 1');
  copy.close();
};

/** Copies a SQLite database while it is in use. The copy knows that it is one. */
export const backUp = async (databaseUrl, file) => {
  if (isPostgresUrl(databaseUrl)) {
    throw new Error('backup copies the embedded database only. Use pg_dump for PostgreSQL.');
  }
  if (!existsSync(databaseUrl)) throw new Error(`There is no database at ${databaseUrl}.`);
  if (existsSync(file)) throw new Error(`${file} already exists. Choose another name.`);
  const unfinished = `${file}.unfinished`;
  try {
    await writeFile(unfinished, '', { mode: 0o600 });
    copySqlite(databaseUrl, unfinished);
    await rename(unfinished, file);
  } finally {
    await rm(unfinished, { force: true });
  }
};

export const markRestored = (db) => db.updateTable('installation').set({ isBackup: 1 }).execute();

/**
 * After a restore, phones and providers hold numbers that the database would hand out again, and
 * would skip that news. So every counter jumps to the clock's milliseconds, which no earlier life of
 * the database can have reached, and phones reload. Texts that were waiting have probably gone out.
 */
export const resumeAfterRestore = (db, now) =>
  db.transaction().execute(async (trx) => {
    const restored = await trx
      .updateTable('installation')
      .set({ isBackup: 0 })
      .where('isBackup', '=', 1)
      .returning('version')
      .executeTakeFirst();
    if (!restored) return;
    await trx.updateTable('parents').set({ feedSeq: now }).execute();
    await trx.updateTable('inboxCounters').set({ seq: now }).execute();
    for (const table of ['feed', 'texts', 'vehiclePositions'])
      await trx.deleteFrom(table).execute();
  });
