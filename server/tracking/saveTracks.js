import { timePastStop } from './stopVisits.js';
import { SECOND } from '../../rules/durations.js';
import { APPROACH_MINUTES } from '../../rules/limits.js';
import { minutesAway } from '../alerts/approaching.js';
import { PAST_STOP_MS } from '../alerts/missingScans.js';
import { chunk, distinct, entryOf, indexBy } from '../collections.js';
import { prepared } from '../db/prepared.js';
import { lockTrips, upsertRows } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { requestChecks } from '../rides/checks.js';
import { giveWay } from '../turns.js';

const SAVE_EVERY_MS = 2 * SECOND;
const TRIPS_PER_TRANSACTION = 50;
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

const loadRidesAtStops = prepared((db, tripIds, stopIds) =>
  db
    .selectFrom('rides')
    .leftJoin('guardianships', 'guardianships.childId', 'rides.childId')
    .leftJoin('parents', 'parents.id', 'guardianships.parentId')
    .select(['rides.id', 'tripId', 'wrongTripId', 'stopId', 'approachMinutes'])
    .where((eb) => eb('tripId', 'in', [tripIds]).or('wrongTripId', 'in', [tripIds]))
    .where('stopId', 'in', [stopIds])
);

/** The rides at stops that the bus is now well past, or within some guardian's minutes of. */
const findAffectedRides = async (db, fallen) => {
  if (fallen.length === 0) return [];
  const byTrip = indexBy(fallen, 'tripId');
  const stopIds = fallen.flatMap(({ falls }) => [...falls.keys()]);
  const rides = await loadRidesAtStops(db, [...byTrip.keys()], stopIds);
  return rides.filter(({ tripId, wrongTripId, stopId, approachMinutes }) => {
    const fall = byTrip.get(wrongTripId ?? tripId)?.falls.get(stopId);
    return (
      fall && (fall.to === WELL_PAST || (fall.from > approachMinutes && fall.to <= approachMinutes))
    );
  });
};

const save = async (tx, tripIds, affected) => {
  const { db, tracks } = tx;
  if (affected.length > 0) {
    await lockTrips(db, distinct(affected, 'tripId'));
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
    neverLower: 'recordedAt',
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

  const lookAt = (trip) => {
    const track = tracks.get(trip.id);
    const before = lastSeen.get(trip.plan)?.get(trip.id);
    const countdowns =
      before?.track === track ? before.countdowns : countdownsOf(trip, track, now());
    const falls = [...countdowns]
      .map(([stopId, to]) => [stopId, { from: before?.countdowns.get(stopId) ?? FAR, to }])
      .filter(([, { from, to }]) => to < from);
    return { tripId: trip.id, plan: trip.plan, track, countdowns, falls: new Map(falls) };
  };

  const saveSome = async (trips, isTime) => {
    const looks = trips.filter(({ id }) => tracks.get(id)).map(lookAt);
    const fallen = looks.filter(({ falls }) => falls.size > 0);
    const affected = await findAffectedRides(db, fallen);
    const urgent = affected.length > 0 ? fallen : [];
    const toSave = isTime ? looks : urgent;
    if (toSave.length > 0) {
      await transact(context, (tx) => save(tx, distinct(toSave, 'tripId'), affected));
    }
    for (const { tripId, track } of toSave) {
      if (tracks.get(tripId) === track) tracks.unsaved.delete(tripId);
    }
    for (const look of looks) entryOf(lastSeen, look.plan, () => new Map()).set(look.tripId, look);
  };

  return async ({ everything = false } = {}) => {
    const isTime = everything || now() - savedAt >= SAVE_EVERY_MS;
    for (const trips of chunk([...tracks.unsaved.values()], TRIPS_PER_TRANSACTION)) {
      await saveSome(trips, isTime);
      if (isTime) savedAt = now();
      await giveWay();
    }
  };
};
