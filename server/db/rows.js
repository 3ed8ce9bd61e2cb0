import { LRUCache } from 'lru-cache';

import { prepared } from './prepared.js';

const compiledInserts = new LRUCache({ max: 500 });

/**
 * Any number of rows, all with the same columns, go by one statement that is built once. `variant`
 * tells apart the ways in which `finish` ends it.
 */
const writeRows = async (db, table, rows, variant = '', finish = (insert) => insert) => {
  if (rows.length === 0) return [];
  const { name, sourceOf, parametersOf } = db.getExecutor().adapter.manyRows;
  const columns = Object.keys(rows[0]);
  const key = [name, table, columns, variant].join(' ');
  if (!compiledInserts.has(key)) {
    const insert = db.insertInto(table).columns(columns).expression(sourceOf(table, columns));
    compiledInserts.set(key, finish(insert).compile());
  }
  const parameters = parametersOf(rows, columns);
  return (await db.executeQuery({ ...compiledInserts.get(key), parameters })).rows;
};

export const insertRows = (db, table, rows) => writeRows(db, table, rows);

/** Inserts the rows whose key is free, and gives that `column` of each. */
export const insertNewRows = (db, table, rows, column) =>
  writeRows(db, table, rows, `new ${column}`, (insert) =>
    insert.onConflict((conflict) => conflict.doNothing()).returning(column)
  );

/**
 * Inserts rows; where the `key` is taken, sets only the `update` columns, and none if the column
 * `neverLower` would fall.
 */
export const upsertRows = (db, table, rows, { key = ['id'], update, neverLower }) =>
  writeRows(db, table, rows, [key, update, neverLower].join(' '), (insert) =>
    insert.onConflict((conflict) => {
      const upsert = conflict
        .columns(key)
        .doUpdateSet((eb) =>
          Object.fromEntries(update.map((column) => [column, eb.ref(`excluded.${column}`)]))
        );
      return neverLower
        ? upsert.whereRef(`excluded.${neverLower}`, '>=', `${table}.${neverLower}`)
        : upsert;
    })
  );

/** The rows of a table that a provider names by its own ids. */
export const selectOwn = (db, table, providerId, externalIds) =>
  db.selectFrom(table).where('providerId', '=', providerId).where('externalId', 'in', externalIds);

/**
 * Selects rows and locks them until commit. To avoid deadlocks, transactions take their locks in one
 * order: provider, trips, parents, the provider's inbox counter.
 */
export const lockRows = (db, table, ids) =>
  db.selectFrom(table).where('id', 'in', ids).orderBy('id').forNoKeyUpdate();

const lockerOf = (table) => prepared((db, ids) => lockRows(db, table, [ids]).select('id'));
export const lockTrips = lockerOf('trips');
export const lockParents = lockerOf('parents');

export const countRows = async (query) => {
  const row = await query.select((eb) => eb.fn.countAll().as('count')).executeTakeFirst();
  return row.count;
};

/** For rows of events or alerts, whose `facts` are stored as JSON. */
export const parseFacts = (rows) => {
  for (const row of rows) row.facts = JSON.parse(row.facts);
  return rows;
};
