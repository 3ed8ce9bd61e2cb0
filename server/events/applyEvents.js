import { RideJournal } from './RideJournal.js';
import { findCorrections, findWithdrawn, isCorrection, logNew } from './eventLog.js';
import { recordOnRide } from './recordOnRide.js';
import { rejected } from './resolveEvents.js';
import { updateTrips } from './updateTrips.js';
import { SECOND } from '../../rules/durations.js';
import { isScan } from '../../rules/eventTypes.js';
import { distinct, groupBy, indexBy } from '../collections.js';
import { prepared } from '../db/prepared.js';
import { lockRows, lockTrips } from '../db/rows.js';

// A tablet may upload scan by scan: a ride is judged once its scans have paused.
const SETTLE_MS = 2 * SECOND;

const lockAndReadTrips = prepared((db, ids) =>
  lockRows(db, 'trips', [ids]).select(['id', 'state', 'activeSince', 'heardAt', 'endedAt'])
);

const loadRiders = async (db, entries) => {
  if (entries.length === 0) return new Map();
  const tripIds = entries.map(({ trip }) => trip.id);
  const rides = await db
    .selectFrom('rides')
    .select(['id', 'tripId'])
    .where('tripId', 'in', tripIds)
    .execute();
  return groupBy(rides, ({ tripId }) => tripId);
};

/** Locks the trips that entries concern, and gives each entry its `withdrawn` event and `rideIds`. */
const lockAndFindRides = async (db, provider, entries) => {
  const tripIds = entries.flatMap(({ trip, ride }) => [trip.id, ride?.tripId ?? trip.id]);
  const trips = indexBy(await lockAndReadTrips(db, tripIds), 'id');
  const withdrawn = await findWithdrawn(db, provider, entries);
  if (withdrawn.size > 0) await lockTrips(db, distinct([...withdrawn.values()], 'tripId'));
  const riders = await loadRiders(
    db,
    entries.filter((entry) => !entry.ride && !isCorrection(entry))
  );

  for (const entry of entries) {
    if (isCorrection(entry)) {
      entry.withdrawn = withdrawn.get(entry.posted.voids);
      entry.rideIds = entry.withdrawn?.scannedRideId ? [entry.withdrawn.scannedRideId] : [];
    } else {
      entry.rideIds = distinct(entry.ride ? [entry.ride] : (riders.get(entry.trip.id) ?? []), 'id');
    }
  }
  return trips;
};

// The roster may have changed since the entry was resolved.
const findRefusal = ({ trip, ride, withdrawn }, trips, rides) => {
  if (!trips.has(trip.id)) return rejected('unknown_trip');
  if (ride && !rides.has(ride.id)) return rejected('not_on_trip');
  return withdrawn && !isScan(withdrawn) ? rejected('invalid', 'voids must name a scan.') : null;
};

// No alarm can follow, so a snow day leaves the watcher no work.
const isCalledOffUnscanned = ({ events }) =>
  events.some(({ type, voided }) => type === 'cancelled' && !voided) && !events.some(isScan);

/** Stores resolved entries with all that follows from them. Gives each one's result, in order. */
export const applyEvents = async (tx, provider, entries) => {
  const trips = await lockAndFindRides(tx.db, provider, entries);
  const journal = await RideJournal.open(
    tx,
    entries.flatMap(({ rideIds }) => rideIds)
  );
  const rides = indexBy(journal.rides, 'id');
  const refusals = entries.map((entry) => findRefusal(entry, trips, rides));
  const fresh = await logNew(
    tx.db,
    provider,
    entries.filter((entry, index) => !refusals[index])
  );
  const corrections = await findCorrections(tx.db, provider, fresh);

  const checkAt = tx.now() + SETTLE_MS;
  for (const ride of journal.rides) {
    const news = fresh.filter(({ rideIds }) => rideIds.includes(ride.id));
    if (news.length === 0) continue;
    recordOnRide(journal, ride, news, corrections);
    if (isCalledOffUnscanned(ride)) continue;
    ride.checkAt = news.some(isScan) ? checkAt : Math.min(ride.checkAt ?? checkAt, checkAt);
  }
  await journal.save();
  await updateTrips(tx, provider, { trips, entries: fresh, checkAt });

  const resultOf = (entry) => ({
    status: fresh.includes(entry) ? 'accepted' : 'duplicate',
    message: entry.remark,
  });
  return entries.map((entry, index) => refusals[index] ?? resultOf(entry));
};
