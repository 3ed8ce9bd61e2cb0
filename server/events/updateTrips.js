import { isDeepStrictEqual } from 'node:util';

import { BY_TRACKER } from './recordOnRide.js';
import { HOUR } from '../../rules/durations.js';
import { isScan } from '../../rules/eventTypes.js';
import { isOver, stateAfter } from '../../rules/rideStatus.js';
import { endedAt } from '../alerts/missingScans.js';
import { distinct, groupBy, groupsOf } from '../collections.js';
import { prepared } from '../db/prepared.js';
import { requestChecks } from '../rides/checks.js';
import { endTracking } from '../tracking/endTracking.js';

const stamperOf = (column) =>
  prepared((db, routeId, at, olderThan) =>
    db
      .updateTable('routes')
      .set({ [column]: at })
      .where('id', '=', routeId)
      .where((eb) => eb(eb.fn.coalesce(column, eb.lit(0)), '<', olderThan))
      .returning('id')
  );
const STAMPS = { boarded: 'lastBoardedAt', dropped_off: 'lastDroppedOffAt' };
const STAMPERS = { boarded: stamperOf(STAMPS.boarded), dropped_off: stamperOf(STAMPS.dropped_off) };

const saveTrip = prepared((db, id, state, activeSince, heardAt, endedAt) =>
  db.updateTable('trips').set({ state, activeSince, heardAt, endedAt }).where('id', '=', id)
);

const afterEvent = (trip, entry) => {
  const { type, at, receivedAt, ride, posted } = entry;
  // One child's cancellation or completion leaves the bus running for the rest.
  const isAboutBus = !ride || type === 'route_started';
  const state = isAboutBus ? stateAfter(trip.state, entry) : trip.state;
  const isFromBus = isScan(entry) || type === 'route_started' || type === 'route_completed';
  const ends = isAboutBus && type === 'route_completed';
  return {
    ...trip,
    state,
    activeSince: state === 'active' ? (trip.activeSince ?? receivedAt) : null,
    heardAt: isFromBus ? Math.max(trip.heardAt ?? at, at) : trip.heardAt,
    endedAt: ends
      ? (trip.endedAt ?? endedAt({ at, receivedAt, facts: { byTracker: posted[BY_TRACKER] } }))
      : trip.endedAt,
  };
};

/** Notes when routes last reported each kind of scan. Gives the trips for which that may be news. */
const stampRoutes = async ({ db }, scans) => {
  const tripIds = [];
  for (const same of groupsOf(scans, ({ type, trip }) => type + trip.routeId)) {
    const [{ type, trip }] = same;
    const at = Math.max(...distinct(same, 'at'));
    if (trip[STAMPS[type]] >= at - HOUR) continue;
    const stamped = await STAMPERS[type](db, trip.routeId, at, at - HOUR);
    if (stamped.length > 0) tripIds.push(...same.map((scan) => scan.trip.id));
  }
  return tripIds;
};

/** What new events mean for their trips, and for the other children on those buses. */
export const updateTrips = async (tx, provider, { trips, entries, checkAt }) => {
  const moved = [];
  for (const [id, own] of groupBy(entries, ({ trip }) => trip.id)) {
    const before = trips.get(id);
    const after = own.reduce(afterEvent, before);
    if (isDeepStrictEqual(after, before)) continue;
    await saveTrip(tx.db, id, after.state, after.activeSince, after.heardAt, after.endedAt);
    if (after.state !== before.state) moved.push(after);
  }
  if (moved.length > 0) tx.signal('tripsChanged', [provider.id]);

  const ended = distinct(moved.filter(isOver), 'id');
  await endTracking(tx, ended);
  if (ended.length > 0) await requestChecks(tx, (eb) => eb('wrongTripId', 'in', ended), checkAt);

  const scanning = await stampRoutes(tx, entries.filter(isScan));
  if (scanning.length > 0) await requestChecks(tx, (eb) => eb('tripId', 'in', scanning), checkAt);

  const droppingOff = entries
    .filter(({ type, trip }) => type === 'dropped_off' && trip.direction === 'dropoff')
    .map(({ trip }) => trip.id);
  const isUnscanned = (eb) => eb('tripId', 'in', droppingOff).and('statusEvent', 'is', null);
  if (droppingOff.length > 0) await requestChecks(tx, isUnscanned, checkAt);
};
