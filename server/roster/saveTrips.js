import { idsOf, pairWithStored, saveChanged } from './ownRows.js';
import { resolveTrips } from './resolveTrips.js';
import { tripStarted } from './runningTrips.js';
import { saveRides } from './saveRides.js';
import { distinct, indexBy } from '../collections.js';
import { selectOwn } from '../db/rows.js';
import { invalid } from '../refusals.js';
import { erasePositions } from '../tracking/endTracking.js';

/** A rider's scan counts as a start: the trip's own may never have been reported. */
export const lockNamedTrips = async (db, provider, { trips = [], removeTrips = [] }) => {
  const locked = await selectOwn(db, 'trips', provider.id, [
    ...distinct(trips, 'id'),
    ...removeTrips,
  ])
    .selectAll()
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const scanned = await db
    .selectFrom('rides')
    .select('tripId')
    .where('tripId', 'in', distinct(locked, 'id'))
    .where('statusEvent', 'is not', null)
    .execute();
  const scannedIds = new Set(distinct(scanned, 'tripId'));
  return locked.map((trip) => ({
    ...trip,
    hasStarted: trip.heardAt !== null || scannedIds.has(trip.id),
  }));
};

const isOpen = ({ state, hasStarted }) => state === 'scheduled' && !hasStarted;

/** With `skipStarted`, one that is stored under another date is skipped: a reread would not show it. */
export const refuseStartedTrips = (locked, { trips = [], skipStarted }) => {
  const posted = indexBy(trips, 'id');
  const isSkipped = ({ externalId, date }) =>
    skipStarted && posted.has(externalId) && posted.get(externalId).date !== date;
  const closed = locked.find((trip) => !isOpen(trip) && !isSkipped(trip));
  if (closed) throw tripStarted(closed, 'it stays as it is');
};

const checkChanges = (compared, removed) => {
  const started = removed.find(({ hasStarted }) => hasStarted);
  if (started) throw tripStarted(started, 'it cannot be removed');
  for (const { stored, row } of compared) {
    const isAnotherJourney =
      stored && (stored.date !== row.date || stored.direction !== row.direction);
    if (isAnotherJourney && stored.hasStarted) {
      throw tripStarted(stored, 'its date and direction are fixed');
    }
  }
};

/** `locked` is what `lockNamedTrips` gave for the same call. */
export const saveTrips = async (
  tx,
  provider,
  { trips = [], removeTrips = [], skipStarted, locked },
  news
) => {
  const { db } = tx;
  const removing = new Set(removeTrips);
  const both = trips.find(({ id }) => removing.has(id));
  if (both) throw invalid(`removeTrips names "${both.id}", which is also in trips.`);
  const isInPlay = (stored) => !stored || !skipStarted || isOpen(stored);

  // A trip emptied of riders keeps its times, for any scanned child who stays on it.
  const columnsOf = ({ columns }, stored) => ({
    ...columns,
    firstTime: columns.firstTime ?? stored?.firstTime ?? null,
    lastTime: columns.lastTime ?? stored?.lastTime ?? null,
  });
  const all = pairWithStored(
    provider,
    'trips',
    await resolveTrips(db, provider, trips),
    locked,
    columnsOf
  );
  const compared = all.filter(({ stored }) => isInPlay(stored));
  const removed = locked.filter((trip) => removing.has(trip.externalId) && isInPlay(trip));
  checkChanges(compared, removed);

  await saveChanged(db, 'trips', compared, { state: 'scheduled' });
  const wanted = compared.flatMap(({ item, stored, row, isChanged }) => {
    const trip = { ...row, state: stored?.state ?? 'scheduled', isChanged };
    return item.rides.map((ride) => ({ ...ride, tripId: trip.id, trip }));
  });
  await saveRides(tx, locked.filter(isInPlay), wanted, news);
  await db.deleteFrom('trips').where('id', 'in', distinct(removed, 'id')).execute();

  const running = compared.filter(
    ({ stored, isChanged }) => isChanged && stored?.state === 'active'
  );
  const rerouted = running.filter(
    ({ stored, row }) =>
      stored.vehicleNumber !== row.vehicleNumber || stored.routeId !== row.routeId
  );
  await erasePositions(tx, idsOf(rerouted));
  if (running.length > 0) tx.signal('tripsChanged', [provider.id]);
};
