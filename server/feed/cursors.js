// Many parents' frame numbers as one parameter: both databases read a JSON object as rows.
import { sql } from 'kysely';

/** @param {[parentId: string, seq: number][]} cursors */
export const toParameter = (cursors) => JSON.stringify(Object.fromEntries(cursors));

/** That parameter as the table `cursors`, with the parent's id as `key`. */
export const cursorTable = (parameter) => sql`json_each(${parameter})`.as('cursors');

export const cursorSeq = sql`cast(cast(cursors.value as text) as bigint)`;
