import { Kysely } from 'kysely';

import { migrate } from './migrate.js';
import { isPostgresUrl, postgresDialect } from './postgres.js';
import { sqliteDialect } from './sqlite.js';

/** Opens a SQLite file or a `postgres://` URL, and brings it up to this version. */
export const openDatabase = async (databaseUrl) => {
  const isPostgres = isPostgresUrl(databaseUrl);
  const db = new Kysely({ dialect: (isPostgres ? postgresDialect : sqliteDialect)(databaseUrl) });
  try {
    await migrate(db, { isPostgres });
  } catch (error) {
    await db.destroy();
    throw error;
  }
  return db;
};
