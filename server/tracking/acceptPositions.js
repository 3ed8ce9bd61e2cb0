import { findFixFault, followFix } from './followFix.js';
import { completeTrips, reachesLastStop, startDueTrips } from './trackerTrips.js';
import { addDays, dateIn } from '../../rules/time.js';
import { distinct, groupBy } from '../collections.js';
import { selectOwn } from '../db/rows.js';

const findMissingField = ({ tripId, vehicleNumber }) =>
  tripId || vehicleNumber ? undefined : 'tripId or vehicleNumber is required.';

const toEntry = (posted, index, fault) => {
  if (fault) return { index, reason: 'invalid', message: fault };
  const { tripId, vehicleNumber, lat, lng, heading = null, speedKph = null } = posted;
  const fix = { lat, lng, heading, speedKph, recordedAt: Date.parse(posted.recordedAt) };
  return { index, tripId, vehicleNumber, fix };
};

/** Gives each entry its active `trip`. Returns the strays, which have none. */
const findTrips = async (context, provider, entries) => {
  const { byId, byVehicle } = await context.activeTrips.of(context, provider.id);
  for (const entry of entries) {
    const { tripId, vehicleNumber } = entry;
    const trip = tripId ? byId.get(tripId) : byVehicle.get(vehicleNumber);
    // After a swap, the old bus may still be reporting under the trip's id.
    if (!vehicleNumber || trip?.vehicleNumber === vehicleNumber) entry.trip = trip;
  }
  return entries.filter(({ trip }) => !trip);
};

/** The trips, in any state, that these fixes could belong to: a bus's are those around today. */
const loadCandidates = async ({ db, now }, provider, entries) => {
  const today = dateIn(now(), provider.timezone);
  const dates = [addDays(today, -1), today, addDays(today, 1)];
  const columns = [
    'id',
    'providerId',
    'externalId',
    'vehicleNumber',
    'date',
    'firstTime',
    'lastTime',
    'state',
    'activeSince',
  ];
  const named = await selectOwn(db, 'trips', provider.id, distinct(entries, 'tripId'))
    .select(columns)
    .execute();
  const driven = await db
    .selectFrom('trips')
    .select(columns)
    .where('providerId', '=', provider.id)
    .where('date', 'in', dates)
    .where('vehicleNumber', 'in', distinct(entries, 'vehicleNumber'))
    .execute();
  const byId = groupBy(named, ({ externalId }) => externalId);
  const byVehicle = groupBy(driven, ({ vehicleNumber }) => vehicleNumber);
  for (const entry of entries) {
    entry.candidates =
      (entry.tripId ? byId.get(entry.tripId) : byVehicle.get(entry.vehicleNumber)) ?? [];
  }
};

const placeStrays = async (context, provider, strays) => {
  await loadCandidates(context, provider, strays);
  if (provider.tripsFromTracker) await startDueTrips(context, provider, strays);
  // Another node may have started one, and its signal not have come yet.
  const started = strays.flatMap(({ candidates }) =>
    candidates.filter(({ activeSince }) => activeSince)
  );
  await context.activeTrips.expect(provider.id, started);
  for (const entry of await findTrips(context, provider, strays)) {
    entry.reason = entry.candidates.length > 0 ? 'not_active' : 'unknown_trip';
  }
};

/** Returns the trips that their trackers have brought to the last stop, and when. */
const moveBuses = async (context, entries) => {
  const { tracks, signals, now } = context;
  const changed = new Map();
  const arrived = [];
  for (const entry of entries) {
    const { trip, fix } = entry;
    entry.reason = findFixFault(fix, now());
    if (entry.reason) continue;
    const before = changed.get(trip.id) ?? tracks.get(trip.id);
    const { track, reason } = followFix(trip, before, fix);
    entry.reason = reason;
    if (track === before) continue;
    changed.set(trip.id, track);
    tracks.unsaved.set(trip.id, trip);
    if (trip.tripsFromTracker && reachesLastStop(trip.plan, before, track)) {
      arrived.push({ trip, at: fix.recordedAt });
    }
  }
  await signals.publish('busesMoved', [...changed.values()]);
  return arrived;
};

/**
 * Sends each bus's newest fix straight to the sockets that follow it: no feed, and no disk on the
 * way.
 *
 * @param {(position: unknown) => string | undefined} findFault checks one against its schema
 */
export const acceptPositions = async (context, provider, positions, findFault) => {
  const entries = positions.map((posted, index) =>
    toEntry(posted, index, findFault(posted) ?? findMissingField(posted))
  );
  const wellFormed = entries.filter(({ fix }) => fix);
  const strays = await findTrips(context, provider, wellFormed);
  if (strays.length > 0) await placeStrays(context, provider, strays);
  const onTrips = wellFormed.filter(({ trip }) => trip);
  const arrived = await moveBuses(context, onTrips);
  await completeTrips(context, arrived);

  const rejected = entries.filter(({ reason }) => reason);
  return { accepted: entries.length - rejected.length, rejected };
};
