import { compareWithStored, saveChanged } from './ownRows.js';
import { resolveTrips } from './resolveTrips.js';
import { saveRides } from './saveRides.js';
import { distinct } from '../collections.js';
import { selectOwn } from '../db/rows.js';
import { Refusal, invalid } from '../refusals.js';
import { erasePositions } from '../tracking/endTracking.js';

// A scan counts too: a child may be on a bus whose start was never reported.
const hasStarted = ({ heardAt }) => heardAt !== null;
const isUntouched = (trip) => trip.state === 'scheduled' && !hasStarted(trip);

const tripStarted = ({ externalId }, consequence) =>
  new Refusal(409, 'trip_started', `Trip "${externalId}" has started, so ${consequence}.`);

const checkChanges = (compared, removed) => {
  const started = removed.find(hasStarted);
  if (started) throw tripStarted(started, 'it cannot be removed');
  for (const { stored, row } of compared) {
    const isAnotherJourney =
      stored && (stored.date !== row.date || stored.direction !== row.direction);
    if (isAnotherJourney && hasStarted(stored))
      throw tripStarted(stored, 'its date and direction are fixed');
  }
};

export const saveTrips = async (
  tx,
  provider,
  { trips = [], removeTrips = [], skipStarted },
  news
) => {
  const { db } = tx;
  const removing = new Set(removeTrips);
  const both = trips.find(({ id }) => removing.has(id));
  if (both) throw invalid(`removeTrips names "${both.id}", which is also in trips.`);
  const locked = await selectOwn(db, 'trips', provider.id, [...distinct(trips, 'id'), ...removing])
    .selectAll()
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const isInPlay = (stored) => !stored || !skipStarted || isUntouched(stored);

  const resolved = await resolveTrips(db, provider, trips);
  const all = await compareWithStored(db, provider, 'trips', resolved, ({ columns }) => columns);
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
  await erasePositions(
    tx,
    rerouted.map(({ row }) => row.id)
  );
  if (running.length > 0) tx.signal('tripsChanged', [provider.id]);
};
