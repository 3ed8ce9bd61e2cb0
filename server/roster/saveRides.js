import { v7 as newId } from 'uuid';

import { matchRides } from './matchRides.js';
import { differs } from './ownRows.js';
import { distinct, indexBy } from '../collections.js';
import { upsertRows } from '../db/rows.js';

const PLANNED_COLUMNS = ['tripId', 'stopId', 'date', 'scheduledTime', 'state', 'checkAt'];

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

const noteChanges = async (db, edits, news) => {
  const namesOf = async (field, table, column) => {
    const ids = edits.flatMap(({ changes }) => changes[field] ?? []);
    const rows = indexBy(
      await db
        .selectFrom(table)
        .select(['id', column])
        .where('id', 'in', [...new Set(ids)])
        .execute(),
      'id'
    );
    for (const { changes } of edits)
      changes[field] &&= changes[field].map((id) => rows.get(id)[column]);
  };
  await namesOf('stop', 'stops', 'name');
  await namesOf('driver', 'staff', 'firstName');
  for (const { row, changes } of edits) {
    // Another route has its own stop for the same corner.
    if (changes.stop?.[0] === changes.stop?.[1]) delete changes.stop;
    if (Object.keys(changes).length > 0) news.rideChanged(row, { changes });
  }
};

const toRow = ({ before, after }, now) => {
  const { trip, childId, stopId, scheduledTime } = after;
  const state = before?.tripId === trip.id ? before.state : trip.state;
  const isEdited = !before || differs(before, { tripId: trip.id, stopId, scheduledTime });
  const checkAt = state === 'active' && isEdited ? now : (before?.checkAt ?? null);
  return {
    id: before?.id ?? newId(),
    tripId: trip.id,
    childId,
    stopId,
    date: trip.date,
    scheduledTime,
    state,
    checkAt,
  };
};

/**
 * Gives trips the riders that they should have.
 *
 * @param {object[]} storedTrips the trips concerned, as they were
 * @param {object[]} wanted each ride's `tripId`, `trip` as it now is, `childId`, `stopId` and `scheduledTime`
 */
export const saveRides = async ({ db, now }, storedTrips, wanted, news) => {
  const tripsBefore = indexBy(storedTrips, 'id');
  const stored = await db
    .selectFrom('rides')
    .selectAll()
    .where('tripId', 'in', [...tripsBefore.keys()])
    .execute();
  for (const ride of stored) ride.trip = tripsBefore.get(ride.tripId);
  const { pairs, removed } = matchRides(stored, wanted);

  const results = pairs.map((pair) => ({ ...pair, row: toRow(pair, now()) }));
  const rows = results
    .filter(({ before, row }) => !before || differs(before, row))
    .map(({ row }) => row);
  await upsertRows(db, 'rides', rows, { update: PLANNED_COLUMNS });
  await db.deleteFrom('rides').where('id', 'in', distinct(removed, 'id')).execute();

  const onChangedTrips = wanted.filter(({ trip }) => trip.isChanged);
  news.refreshGuardiansOf(distinct([...rows, ...removed, ...onChangedTrips], 'childId'));
  for (const ride of removed) news.rideChanged({ ...ride.trip, ...ride }, { removed: true });
  const edits = results
    .filter(({ before }) => before)
    .map(({ before, after, row }) => ({ row, changes: changesBetween(before, after) }))
    .filter(({ changes }) => Object.keys(changes).length > 0);
  if (edits.length > 0) await noteChanges(db, edits, news);
};
