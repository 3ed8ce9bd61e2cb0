import { v7 as newId } from 'uuid';

import { matchRides } from './matchRides.js';
import { noteRideChanges } from './noteRideChanges.js';
import { differs, idsOf } from './ownRows.js';
import { changesState } from '../../rules/rideStatus.js';
import { distinct, indexBy } from '../collections.js';
import { upsertRows } from '../db/rows.js';
import { RideJournal } from '../events/RideJournal.js';

const PLANNED_COLUMNS = ['tripId', 'stopId', 'date', 'scheduledTime', 'state', 'checkAt'];

/** The old bus's start, delays, cancellation and end say nothing of a ride that has left it. */
const withdrawOldBusEvents = async (tx, rideIds) => {
  if (rideIds.length === 0) return;
  const journal = await RideJournal.open(tx, rideIds);
  for (const { events } of journal.rides) {
    const aboutBus = events.filter((event) => changesState(event) || event.type === 'delayed');
    for (const event of aboutBus) journal.changeEvent(event, { voided: 1 });
  }
  await journal.save();
};

const toRow = ({ before, after }, now) => {
  const { trip, childId, stopId, scheduledTime } = after;
  const state = before?.tripId === trip.id ? before.state : trip.state;
  const isEdited = !before || differs(before, { tripId: trip.id, stopId, scheduledTime });
  const isUnderWay = state === 'active' || before?.statusEvent;
  const checkAt = isEdited && isUnderWay ? now : (before?.checkAt ?? null);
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
export const saveRides = async (tx, storedTrips, wanted, news) => {
  const { db, now } = tx;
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
  const kept = results.filter(({ before }) => before);
  const moved = kept.filter(({ before, row }) => before.tripId !== row.tripId && before.lastEvent);
  await withdrawOldBusEvents(tx, idsOf(moved));
  await noteRideChanges(db, kept, news);
};
