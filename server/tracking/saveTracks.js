import { timePastStop } from './stopVisits.js';
import { SECOND } from '../../rules/durations.js';
import { APPROACH_MINUTES } from '../../rules/limits.js';
import { minutesAway } from '../alerts/approaching.js';
import { PAST_STOP_MS } from '../alerts/missingScans.js';
import { distinct } from '../collections.js';
import { lockRows, upsertRows } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { requestChecks } from '../rides/checks.js';

const SAVE_EVERY_MS = 2 * SECOND;
const [FAR, WELL_PAST] = [APPROACH_MINUTES.max + 1, -1];

/** Each stop's minutes away, from FAR down to WELL_PAST. A fall may make an alert due. */
const countdownsOf = (trip, track, now) =>
  new Map(
    trip.plan.course.stops.map(({ id }) => [
      id,
      timePastStop(trip.plan, track, id) >= PAST_STOP_MS
        ? WELL_PAST
        : Math.min(FAR, minutesAway(trip, track, id, now)),
    ])
  );

/** The rides at stops that the bus is now well past, or within some guardian's minutes of. */
const findAffectedRides = async (db, fallen) => {
  if (fallen.size === 0) return [];
  const tripIds = [...fallen.keys()];
  const rides = await db
    .selectFrom('rides')
    .leftJoin('guardianships', 'guardianships.childId', 'rides.childId')
    .leftJoin('parents', 'parents.id', 'guardianships.parentId')
    .select(['rides.id', 'tripId', 'wrongTripId', 'stopId', 'approachMinutes'])
    .where((eb) => eb('tripId', 'in', tripIds).or('wrongTripId', 'in', tripIds))
    .where(
      'stopId',
      'in',
      [...fallen.values()].flatMap((stops) => [...stops.keys()])
    )
    .execute();
  return rides.filter(({ tripId, wrongTripId, stopId, approachMinutes }) => {
    const fall = fallen.get(wrongTripId ?? tripId)?.get(stopId);
    return (
      fall && (fall.to === WELL_PAST || (fall.from > approachMinutes && fall.to <= approachMinutes))
    );
  });
};

const save = async (tx, tripIds, affected) => {
  const { db, tracks } = tx;
  if (affected.length > 0) {
    await lockRows(db, 'trips', distinct(affected, 'tripId')).select('id').execute();
    await requestChecks(tx, (eb) => eb('id', 'in', distinct(affected, 'id')));
  }
  const active = await db
    .selectFrom('trips')
    .select('id')
    .where('id', 'in', tripIds)
    .where('state', '=', 'active')
    .orderBy('id')
    .execute();
  const rows = active
    .flatMap(({ id }) => tracks.get(id) ?? [])
    .map((track) => ({
      tripId: track.tripId,
      recordedAt: track.fix.recordedAt,
      track: JSON.stringify(track),
    }));
  await upsertRows(db, 'vehiclePositions', rows, {
    key: ['tripId'],
    update: ['recordedAt', 'track'],
    where: (eb) => eb('excluded.recordedAt', '>=', eb.ref('vehiclePositions.recordedAt')),
  });
};

/**
 * Makes the background job that saves the tracks this node has moved, and asks the watcher to check
 * the rides for which a new fix may have made an alert due. Most fixes make none due.
 */
export const createTrackSaver = (context) => {
  const { tracks, db, now } = context;
  // Under the plan, so that it goes when the plan does, and a changed timetable is judged afresh.
  const lastSeen = new WeakMap();
  let savedAt = 0;

  return async ({ everything = false } = {}) => {
    const moved = [...tracks.unsaved.values()].filter(({ id }) => tracks.get(id));
    const fallen = new Map();
    const looks = moved.map((trip) => {
      const track = tracks.get(trip.id);
      const before = lastSeen.get(trip.plan)?.get(trip.id);
      const countdowns =
        before?.track === track ? before.countdowns : countdownsOf(trip, track, now());
      const falls = [...countdowns]
        .map(([stopId, to]) => [stopId, { from: before?.countdowns.get(stopId) ?? FAR, to }])
        .filter(([, { from, to }]) => to < from);
      if (falls.length > 0) fallen.set(trip.id, new Map(falls));
      return { trip, track, countdowns };
    });

    const affected = await findAffectedRides(db, fallen);
    const isTime = everything || now() - savedAt >= SAVE_EVERY_MS;
    const toSave = looks.filter(
      ({ trip }) => isTime || (affected.length > 0 && fallen.has(trip.id))
    );
    if (toSave.length > 0)
      await transact(context, (tx) =>
        save(
          tx,
          toSave.map(({ trip }) => trip.id),
          affected
        )
      );

    if (isTime && toSave.length > 0) savedAt = now();
    for (const { trip, track } of toSave)
      if (tracks.get(trip.id) === track) tracks.unsaved.delete(trip.id);
    for (const { trip, ...look } of looks) {
      lastSeen.set(trip.plan, (lastSeen.get(trip.plan) ?? new Map()).set(trip.id, look));
    }
  };
};
