import { setImmediate as nextTurn } from 'node:timers/promises';

import { DAY } from '../../rules/durations.js';
import { distinct } from '../collections.js';

const ROWS_PER_DELETE = 250;

/** Each table's rows go once the instant in `column` is `keptMs` old. */
const RETENTION = [
  { table: 'accessTokens', column: 'expiresAt', keptMs: 0 },
  { table: 'texts', column: 'expiresAt', keptMs: 0 },
  { table: 'codeRequests', column: 'at', keptMs: DAY },
  { table: 'feed', column: 'createdAt', keptMs: 7 * DAY },
  { table: 'inboxItems', column: 'createdAt', keptMs: 30 * DAY },
  // For a trip that nobody completed.
  { table: 'vehiclePositions', column: 'recordedAt', keptMs: DAY },
];

// In short deletes, between which alerts get their turn.
const pruneTable = async ({ db, now }, { table, column, keptMs }) => {
  const limit = now() - keptMs;
  for (;;) {
    const edge = await db
      .selectFrom(table)
      .select(column)
      .where(column, '<=', limit)
      .orderBy(column)
      .limit(1)
      .offset(ROWS_PER_DELETE)
      .executeTakeFirst();
    await db
      .deleteFrom(table)
      .where(column, '<=', edge?.[column] ?? limit)
      .execute();
    if (!edge) return;
    await nextTurn();
  }
};

const pruneCodes = ({ db, now }) =>
  db
    .deleteFrom('signInCodes')
    .where('sentAt', '<', now() - DAY)
    .where('lockedUntil', '<', now())
    .execute();

// The signal that a trip has ended may have been lost.
const pruneTracks = async ({ db, tracks }) => {
  const held = tracks.tripIds;
  const trips = await db
    .selectFrom('trips')
    .select('id')
    .where('activeSince', 'is not', null)
    .execute();
  const active = new Set(distinct(trips, 'id'));
  tracks.forget(held.filter((tripId) => !active.has(tripId)));
  await db
    .deleteFrom('vehiclePositions')
    .where(
      'tripId',
      'not in',
      db.selectFrom('trips').select('id').where('activeSince', 'is not', null)
    )
    .execute();
};

export const prune = async (context) => {
  for (const rule of RETENTION) await pruneTable(context, rule);
  await pruneCodes(context);
  await pruneTracks(context);
};
