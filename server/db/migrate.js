import { sql } from 'kysely';

import { createPeople } from './migrations/001-people.js';
import { createRides } from './migrations/002-rides.js';
import { createDelivery } from './migrations/003-delivery.js';
import { addReadMarks } from './migrations/004-readMarks.js';

/** Append only: a database's version is the number of these that it has had. */
const MIGRATIONS = [createPeople, createRides, createDelivery, addReadMarks];

/**
 * All in one transaction, which Kysely's own migrator does not give SQLite: a crash leaves no half
 * schema, and nodes that start together take turns.
 */
export const migrate = (db, { isPostgres }) =>
  db.transaction().execute(async (trx) => {
    if (isPostgres) await sql`select pg_advisory_xact_lock(hashtext('schoolbus'))`.execute(trx);
    await trx.schema
      .createTable('installation')
      .ifNotExists()
      .addColumn('version', 'integer', (column) => column.notNull())
      .addColumn('isBackup', 'smallint', (column) => column.notNull().defaultTo(0))
      .execute();
    const installed = await trx.selectFrom('installation').select('version').executeTakeFirst();
    if (!installed) await trx.insertInto('installation').values({ version: 0 }).execute();
    const version = installed?.version ?? 0;
    if (version > MIGRATIONS.length) {
      throw new Error(
        `This database is from a newer version of schoolbus (format ${version}; this one knows ` +
          `${MIGRATIONS.length}). Upgrade schoolbus, or restore a backup.`
      );
    }
    for (const migration of MIGRATIONS.slice(version)) {
      await migration(trx);
      await trx
        .updateTable('installation')
        .set((eb) => ({ version: eb('version', '+', 1) }))
        .execute();
    }
  });
