import { v7 as newId } from 'uuid';

import { distinct, indexBy } from '../collections.js';
import { selectOwn, upsertRows } from '../db/rows.js';
import { invalid } from '../refusals.js';

export const requireUnique = (items, key, where) => {
  const seen = new Set();
  for (const item of items) {
    if (seen.has(item[key])) throw invalid(`${where} has the ${key} "${item[key]}" twice.`);
    seen.add(item[key]);
  }
};

/** Makes a function that turns the provider's id for a row into the row, or names the bad field. */
export const finder = (rows, what) => {
  const byId = indexBy(rows, 'externalId');
  return (externalId, field) => {
    if (!byId.has(externalId)) throw invalid(`${field}: there is no ${what} "${externalId}".`);
    return byId.get(externalId);
  };
};

export const loadFinder = async (db, provider, table, externalIds, what) =>
  finder(
    await selectOwn(db, table, provider.id, [...new Set(externalIds)])
      .select(['id', 'externalId'])
      .execute(),
    what
  );

export const differs = (stored, columns) =>
  Object.keys(columns).some((key) => stored[key] !== columns[key]);

/**
 * Pairs each posted item with its `stored` row, if any, and the `row` that it should become.
 * `isChanged` is false for one that is already so.
 */
export const pairWithStored = (provider, table, items, rows, columnsOf) => {
  requireUnique(items, 'id', table);
  const byId = indexBy(rows, 'externalId');
  return items.map((item) => {
    const stored = byId.get(item.id);
    const columns = columnsOf(item, stored);
    const row = {
      id: stored?.id ?? newId(),
      providerId: provider.id,
      externalId: item.id,
      ...columns,
    };
    return { item, stored, row, columns, isChanged: !stored || differs(stored, columns) };
  });
};

export const compareWithStored = async (db, provider, table, items, columnsOf) => {
  const rows = await selectOwn(db, table, provider.id, distinct(items, 'id')).selectAll().execute();
  return pairWithStored(provider, table, items, rows, columnsOf);
};

/** Writes the compared items that changed; `whenNew` gives the columns that only a new row sets. */
export const saveChanged = async (db, table, compared, whenNew = {}) => {
  const changed = compared.filter(({ isChanged }) => isChanged);
  if (changed.length === 0) return;
  const rows = changed.map(({ row }) => ({ ...whenNew, ...row }));
  await upsertRows(db, table, rows, { update: Object.keys(changed[0].columns) });
};

export const idsOf = (compared) => compared.map(({ row }) => row.id);

/** The ids of the compared items that existed and changed. */
export const editedIds = (compared) =>
  idsOf(compared.filter(({ stored, isChanged }) => stored && isChanged));
