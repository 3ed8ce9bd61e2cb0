import { sql } from 'kysely';

import { cursorSeq, cursorTable, toParameter } from './cursors.js';
import { memoize } from '../../rules/memoize.js';
import { concernsOwnChild } from '../access/guardianship.js';
import { groupBy } from '../collections.js';
import { gathered } from '../db/gathered.js';
import { prepared } from '../db/prepared.js';
import { toIso } from '../instants.js';
import { Refusal } from '../refusals.js';
import { attachRoutes } from '../rides/rideView.js';

const SYNC_PAGE = 500;
// A phone that is back after a moment is only this far behind, and shares its read with others.
const SHORT_GAP = 20;

const loadPastCursors = prepared((db, cursors, limit) =>
  db
    .selectFrom(cursorTable(cursors))
    .innerJoin('feed', (join) =>
      join.onRef('feed.parentId', '=', 'cursors.key').on('feed.seq', '>', cursorSeq)
    )
    .innerJoin('parents', 'parents.id', 'cursors.key')
    .innerJoin('providers', 'providers.id', 'parents.providerId')
    .select(['feed.parentId', 'seq', 'kind', 'data', 'feed.createdAt', 'messagingEnabled'])
    .select((eb) => concernsOwnChild('feed')(eb).as('visible'))
    // Not by parent: for an order that an index has, PostgreSQL walks through every parent.
    .orderBy(sql`feed.seq - ${cursorSeq}`)
    .limit(limit)
);

/**
 * The frames past each `[parentId, seq]` cursor, each parent's in order, as `json` to send. What the parent
 * may no longer see comes as `refresh`. Rides are stored without their route, which is large.
 */
export const readFrames = async ({ db, now }, cursors, limit) => {
  const rows = await loadPastCursors(db, toParameter(cursors), limit);
  const frames = rows.map(({ parentId, seq, kind, data, createdAt, visible, messagingEnabled }) => {
    const shown = visible && (messagingEnabled || kind !== 'message');
    if (!shown) return { parentId, seq, kind: 'refresh', data: '{}', createdAt };
    return { parentId, seq, kind, data, createdAt, ride: kind === 'ride' && JSON.parse(data) };
  });
  await attachRoutes(
    { db, now },
    frames.flatMap(({ ride }) => ride || [])
  );
  const routeJson = memoize(JSON.stringify);
  for (const frame of frames) {
    const { kind, seq, data, ride } = frame;
    const whole = ride ? `${data.slice(0, -1)},"route":${routeJson(ride.route)}}` : data;
    frame.json = `{"kind":"${kind}","seq":${seq},"data":${whole}}`;
  }
  return frames;
};

const readShortGap = gathered(async (context, cursors) => {
  // Of one parent's cursors the last counts, so that must be the lowest.
  const highestFirst = cursors.toSorted(([, a], [, b]) => b - a);
  const frames = await readFrames(context, highestFirst, Number.MAX_SAFE_INTEGER);
  const framesOf = groupBy(frames, ({ parentId }) => parentId);
  return cursors.map(([id, after]) => (framesOf.get(id) ?? []).filter(({ seq }) => seq > after));
});

const readGap = (context, { id, feedSeq }, after) => {
  if (after >= feedSeq) return [];
  return feedSeq - after <= SHORT_GAP
    ? readShortGap(context, [id, after])
    : readFrames(context, [[id, after]], SYNC_PAGE);
};

/** The reply to `/me/sync`, as JSON text: the frames are already serialised. */
export const syncFrames = async (context, parent, after) => {
  const frames = await readGap(context, parent, after);
  const isUnbroken = frames.length > 0 && frames.at(-1).seq === after + frames.length;
  if (after !== parent.feedSeq && !isUnbroken) {
    throw new Refusal(410, 'cursor_expired', 'after is no longer in the feed: reload everything.');
  }
  const seq = after + frames.length;
  return `{"frames":[${frames.map(({ json }) => json)}],"seq":${seq},"more":${seq < parent.feedSeq}}`;
};

export const cursorOf = (seq, now) => ({ seq, now: toIso(now) });
