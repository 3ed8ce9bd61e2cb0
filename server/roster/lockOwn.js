import { selectOwn } from '../db/rows.js';
import { required } from '../refusals.js';

const SINGULAR = { parents: 'parent', children: 'child' };

/** Finds and locks the row that a provider names; another provider's is simply not found. */
export const lockOwn = async ({ db }, table, provider, externalId) =>
  required(
    await selectOwn(db, table, provider.id, [externalId])
      .selectAll()
      .forNoKeyUpdate()
      .executeTakeFirst(),
    SINGULAR[table]
  );
