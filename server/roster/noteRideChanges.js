import { isSamePlace } from '../../rules/places.js';
import { indexBy } from '../collections.js';

const loadChanged = async (db, table, edits, field) => {
  const ids = new Set(edits.flatMap(({ changes }) => changes[field] ?? []));
  const rows = await db
    .selectFrom(table)
    .selectAll()
    .where('id', 'in', [...ids])
    .execute();
  return indexBy(rows, 'id');
};

/** What a parent would want to hear has changed, as `{field: [from, to]}`; stops and drivers by id. */
const changesBetween = (before, after) => {
  const fields = {
    date: [before.date, after.trip.date],
    time: [before.scheduledTime, after.scheduledTime],
    stop: [before.stopId, after.stopId],
    bus: [before.trip.vehicleNumber, after.trip.vehicleNumber],
    driver: [before.trip.driverId, after.trip.driverId],
  };
  return Object.fromEntries(Object.entries(fields).filter(([, [from, to]]) => from !== to));
};

/** Notes the rides whose guardians should hear how `row` differs from what it was `before`. */
export const noteRideChanges = async (db, kept, news) => {
  const edits = kept
    .map(({ before, after, row }) => ({
      row,
      changes: changesBetween(before, after),
      isReinstated: before.state === 'cancelled' && row.state !== 'cancelled',
    }))
    .filter(({ changes, isReinstated }) => isReinstated || Object.keys(changes).length > 0);
  if (edits.length === 0) return;
  const stops = await loadChanged(db, 'stops', edits, 'stop');
  const drivers = await loadChanged(db, 'staff', edits, 'driver');

  for (const { row, changes, isReinstated } of edits) {
    const [from, to] = changes.stop?.map((id) => stops.get(id)) ?? [];
    // Another route has its own stop for the same corner.
    if (!from || (from.routeId !== to.routeId && isSamePlace(from, to))) delete changes.stop;
    else changes.stop = [from.name, to.name];
    changes.driver &&= changes.driver.map((id) => drivers.get(id).firstName);
    if (isReinstated) news.rideChanged(row, { changes, reinstated: true });
    else if (Object.keys(changes).length > 0) news.rideChanged(row, { changes });
  }
};
