import { RideJournal } from './RideJournal.js';
import { recordOnRide } from './recordOnRide.js';
import { rejected } from './resolveEvents.js';
import { updateTrips } from './updateTrips.js';
import { SECOND } from '../../rules/durations.js';
import { isScan } from '../../rules/eventTypes.js';
import { distinct, groupBy, indexBy } from '../collections.js';
import { lockRows, selectOwn } from '../db/rows.js';

// A tablet may upload scan by scan: a ride is judged once its news has paused.
const SETTLE_MS = 2 * SECOND;

const isCorrection = ({ type }) => type === 'corrected';

/** Points each correction at the ride of its scan, where that has already come. */
const findCorrectedRides = async (db, provider, corrections) => {
  if (corrections.length === 0) return new Map();
  const scans = await selectOwn(
    db,
    'providerEvents',
    provider.id,
    corrections.map(({ posted }) => posted.voids)
  )
    .select(['externalId', 'type', 'scannedRideId'])
    .select((eb) =>
      eb
        .selectFrom('rides')
        .select('tripId')
        .whereRef('rides.id', '=', 'scannedRideId')
        .as('tripId')
    )
    .execute();
  return indexBy(scans, 'externalId');
};

/** The unique key on the provider's id decides what is new, whatever other nodes are doing. */
const storeNew = async (db, provider, entries) => {
  if (entries.length === 0) return [];
  const stored = await db
    .insertInto('providerEvents')
    .values(
      entries.map(({ posted, type, at, receivedAt, ride }) => ({
        providerId: provider.id,
        externalId: posted.id,
        type,
        at,
        receivedAt,
        scannedRideId: isScan({ type }) ? ride.id : null,
        voids: type === 'corrected' ? posted.voids : null,
      }))
    )
    .onConflict((conflict) => conflict.doNothing())
    .returning('externalId')
    .execute();
  const ids = new Set(distinct(stored, 'externalId'));
  return entries.filter(({ posted }) => ids.has(posted.id));
};

/** The corrections that withdraw these new scans or that are themselves new, by their scan's id. */
const loadCorrections = async (db, provider, entries) => {
  const scanIds = entries.filter(isScan).map(({ posted }) => posted.id);
  const early =
    scanIds.length === 0
      ? []
      : await db
          .selectFrom('providerEvents')
          .selectAll()
          .where('voids', 'in', scanIds)
          .where('providerId', '=', provider.id)
          .execute();
  const asEntry = ({ externalId, voids, ...stored }) => ({
    ...stored,
    posted: { id: externalId, voids },
  });
  const all = [...early.map(asEntry), ...entries.filter(isCorrection)];
  return new Map(all.map((entry) => [entry.posted.voids, entry]));
};

/** Stores resolved events with all that follows from them. Gives each entry's result. */
export const applyEvents = async (tx, provider, entries) => {
  const { db } = tx;
  const lockTrips = async (ids) =>
    lockRows(db, 'trips', ids)
      .select(['id', 'routeId', 'state', 'activeSince', 'heardAt', 'endedAt'])
      .execute();
  const trips = indexBy(
    await lockTrips(entries.flatMap(({ trip, ride }) => [trip.id, ride?.tripId ?? trip.id])),
    'id'
  );
  const corrected = await findCorrectedRides(db, provider, entries.filter(isCorrection));
  if (corrected.size > 0) await lockTrips(distinct([...corrected.values()], 'tripId'));

  const forWholeTrip = entries.filter((entry) => !entry.ride && !isCorrection(entry));
  const riders =
    forWholeTrip.length === 0
      ? []
      : await db
          .selectFrom('rides')
          .select(['id', 'tripId'])
          .where(
            'tripId',
            'in',
            forWholeTrip.map(({ trip }) => trip.id)
          )
          .execute();
  const ridersOf = groupBy(riders, ({ tripId }) => tripId);
  const rideIdsOf = (entry) => {
    if (isCorrection(entry)) return [corrected.get(entry.posted.voids)?.scannedRideId ?? []].flat();
    return entry.ride ? [entry.ride.id] : distinct(ridersOf.get(entry.trip.id) ?? [], 'id');
  };
  const journal = await RideJournal.open(tx, entries.flatMap(rideIdsOf));
  const rides = indexBy(journal.rides, 'id');

  const refusalOf = (entry) => {
    if (!trips.has(entry.trip.id)) return rejected('unknown_trip');
    if (entry.ride && !rides.has(entry.ride.id)) return rejected('not_on_trip');
    const target = isCorrection(entry) && corrected.get(entry.posted.voids);
    return target && !isScan(target) ? rejected('invalid', 'voids must name a scan.') : undefined;
  };
  const results = new Map(entries.map((entry) => [entry, refusalOf(entry)]));
  const fresh = await storeNew(
    db,
    provider,
    entries.filter((entry) => !results.get(entry))
  );
  for (const entry of fresh) results.set(entry, { status: 'accepted' });

  const corrections = await loadCorrections(db, provider, fresh);
  const checkAt = tx.now() + SETTLE_MS;
  const news = groupBy(
    fresh.flatMap((entry) => rideIdsOf(entry).map((rideId) => ({ rideId, entry }))),
    ({ rideId }) => rideId
  );
  for (const [rideId, items] of news) {
    const ride = rides.get(rideId);
    recordOnRide(
      journal,
      ride,
      items.map(({ entry }) => entry),
      corrections
    );
    ride.checkAt = ride.checkAt > tx.now() ? Math.min(ride.checkAt, checkAt) : checkAt;
  }
  await journal.save();
  await updateTrips(tx, provider, { trips, entries: fresh, checkAt });
  return new Map(entries.map((entry) => [entry, results.get(entry) ?? { status: 'duplicate' }]));
};
