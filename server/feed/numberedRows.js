import { required } from '../refusals.js';

/** The place of one row in a parent's inbox or thread. `rows` selects only what they may see. */
export const numberOf = async (rows, id, what) =>
  required(await rows.select('number').where('id', '=', id).executeTakeFirst(), what).number;

/** Narrows `rows` to a page, newest first; to all of them where there is no `limit`. */
export const pageOf = async (rows, { before, limit }, what) => {
  const older = before ? rows.where('number', '<', await numberOf(rows, before, what)) : rows;
  const ordered = older.orderBy('number', 'desc');
  // In an object, as a query builder refuses to be awaited.
  return { page: limit ? ordered.limit(limit) : ordered };
};
