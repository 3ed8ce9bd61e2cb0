import { cursorSeq, cursorTable, toParameter } from './cursors.js';
import { distinct, groupBy } from '../collections.js';
import { prepared } from '../db/prepared.js';
import { insertRows, lockRows } from '../db/rows.js';
import { together } from '../db/together.js';

const lockCounters = prepared((db, ids) =>
  lockRows(db, 'parents', [ids]).select(['id', 'feedSeq'])
);

const setCounters = prepared((db, cursors) =>
  db
    .updateTable('parents')
    .set({ feedSeq: cursorSeq })
    .from(cursorTable(cursors))
    .whereRef('parents.id', '=', 'cursors.key')
);

/**
 * Numbers frames from each parent's own counter, which stays locked until commit, so a parent's
 * numbers commit in order and without gaps.
 *
 * @param {{parentId: string, kind: string, childId?: string, data: object | Function}[]} frames
 *   `data` may be a function of the frame's number.
 */
export const appendFrames = async (tx, frames) => {
  if (frames.length === 0) return;
  const parents = await lockCounters(tx.db, distinct(frames, 'parentId'));
  const framesOf = groupBy(frames, ({ parentId }) => parentId);
  const createdAt = tx.now();

  const rows = parents.flatMap(({ id: parentId, feedSeq }) =>
    framesOf.get(parentId).map(({ kind, childId = null, data }, index) => {
      const seq = feedSeq + index + 1;
      const content = typeof data === 'function' ? data(seq) : data;
      return { parentId, seq, kind, childId, createdAt, data: JSON.stringify(content) };
    })
  );
  const latest = toParameter(rows.map(({ parentId, seq }) => [parentId, seq]));
  await together(tx.db, (db) => [insertRows(db, 'feed', rows), setCounters(db, latest)]);
  tx.signal('framesAdded', distinct(parents, 'id'));
};

export const refreshFrame = (parentId) => ({ parentId, kind: 'refresh', data: {} });

/** Tells these parents' apps to reload. One who has never opened the app has nothing to reload. */
export const askToRefresh = async (tx, parentIds) => {
  const parents = await tx.db
    .selectFrom('parents')
    .select('id')
    .where('id', 'in', parentIds)
    .where('acceptedAt', 'is not', null)
    .execute();
  await appendFrames(
    tx,
    parents.map(({ id }) => refreshFrame(id))
  );
};

/** Past this many changed rows, a parent is sent one `refresh` in their place. */
export const MAX_RESENT_ROWS = 50;

/** Blanks what a parent's feed holds about a child, keeping its numbers. */
export const blankFramesAbout = (tx, { parentId, childId }) =>
  tx.db
    .updateTable('feed')
    .set({ kind: 'refresh', childId: null, data: '{}' })
    .where('parentId', '=', parentId)
    .where('childId', '=', childId)
    .execute();
