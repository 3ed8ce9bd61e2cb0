import { chunk } from '../collections.js';

// Keeps a statement under both databases' limits on parameters.
const ROWS_PER_STATEMENT = 250;

export const insertRows = async (db, table, rows) => {
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    await db.insertInto(table).values(some).execute();
  }
};

/** Inserts rows; where the `key` is taken, sets only the `update` columns. */
export const upsertRows = async (db, table, rows, { key = ['id'], update, where }) => {
  const changes = (eb) =>
    Object.fromEntries(update.map((column) => [column, eb.ref(`excluded.${column}`)]));
  for (const some of chunk(rows, ROWS_PER_STATEMENT)) {
    await db
      .insertInto(table)
      .values(some)
      .onConflict((conflict) => {
        const upsert = conflict.columns(key).doUpdateSet(changes);
        return where ? upsert.where(where) : upsert;
      })
      .execute();
  }
};

/** The rows of a table that a provider names by its own ids. */
export const selectOwn = (db, table, providerId, externalIds) =>
  db.selectFrom(table).where('providerId', '=', providerId).where('externalId', 'in', externalIds);

/**
 * Locks rows until commit. To avoid deadlocks, transactions take their locks in one order:
 * provider, trips, parents, the provider's inbox counter.
 */
export const lockRows = (db, table, ids) =>
  db.selectFrom(table).where('id', 'in', ids).orderBy('id').forNoKeyUpdate();

export const countRows = async (query) => {
  const row = await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  return row.count;
};

/** Whole rows of events or alerts, whose `facts` are stored as JSON. */
export const readWithFacts = async (query) => {
  const rows = await query.selectAll().execute();
  for (const row of rows) row.facts = JSON.parse(row.facts);
  return rows;
};
