import { existsSync } from 'node:fs';

import { CommandError } from './CommandError.js';
import { loadDatabaseUrl } from '../config.js';
import { openDatabase } from '../db/openDatabase.js';
import { isPostgresUrl } from '../db/postgres.js';

/** Opens DATABASE_URL for one piece of work. Only with `create` may it be a new file. */
export const withDatabase = async (work, { create = false } = {}) => {
  const url = loadDatabaseUrl(process.env);
  if (!create && !isPostgresUrl(url) && !existsSync(url)) {
    throw new CommandError(`There is no database at ${url}. Check DATABASE_URL.`);
  }
  const db = await openDatabase(url).catch((error) => {
    throw new CommandError(`Cannot open DATABASE_URL: ${error.message || error.code}`);
  });
  try {
    return await work(db);
  } finally {
    await db.destroy();
  }
};
