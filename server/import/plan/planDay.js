import { changesIn, differences } from './differences.js';
import { tripId, wasImported } from './ids.js';
import { intoSteps } from './intoSteps.js';
import { weekdayOf } from '../../../rules/time.js';
import { distinct, groupBy, indexBy } from '../../collections.js';

const isOpen = (trip) => wasImported(trip) && trip.state === 'scheduled' && !trip.started;

const slotOf = (trip, ride) => `${trip.direction} ${ride.childId}`;

/** A child has one slot a direction: maps each slot to its `{trip, ride}`. */
const slotsOf = (trips) =>
  new Map(trips.flatMap((trip) => trip.rides.map((ride) => [slotOf(trip, ride), { trip, ride }])));

const tripsFor = (date, patterns) =>
  patterns.map(({ ridesOn, ...pattern }) => ({
    id: tripId(pattern.routeId, date),
    date,
    ...pattern,
    rides: ridesOn.get(weekdayOf(date)) ?? [],
  }));

/** A child cannot move to or from a bus that has left, so such a move waits for the next day. */
const holdBackMoves = (trips, { departed, open, unreachable }) => {
  const gone = slotsOf(departed);
  const stuck = slotsOf(unreachable);
  return trips.map((trip) => {
    const staying = (open.get(trip.id)?.rides ?? []).filter(
      (ride) =>
        stuck.has(slotOf(trip, ride)) && trip.stopTimes.some(({ stopId }) => stopId === ride.stopId)
    );
    const rides = trip.rides.filter((ride) => !gone.has(slotOf(trip, ride)));
    return { ...trip, rides: [...rides, ...staying] };
  });
};

const hasDeparted = ({ state, started }) =>
  state !== 'cancelled' && (started || state !== 'scheduled');

const isSameRun = (one, other) =>
  one.vehicleNumber === other.vehicleNumber &&
  one.direction === other.direction &&
  one.rides.some(({ childId }) => other.rides.some((ride) => ride.childId === childId));

/** The sheet's trips as far as they can be saved beside the day's `closed` ones, which stay. */
const keepClearOfClosed = (trips, { open, closed }, tally) => {
  if (closed.length === 0) return trips;
  const closedOfRoute = groupBy(closed, ({ routeId }) => routeId);
  // A renamed route must not get a second trip for a run that has left: its tracker would start it.
  const routeIds = new Set(distinct(trips, 'routeId'));
  const renamed = closed.filter((trip) => hasDeparted(trip) && !routeIds.has(trip.routeId));
  const reachable = [];
  const unreachable = [];
  for (const trip of trips) {
    const standIn =
      closedOfRoute
        .get(trip.routeId)
        ?.find(({ id, direction }) => id === trip.id || direction === trip.direction) ??
      renamed.find((other) => isSameRun(other, trip));
    if (!standIn || open.has(trip.id)) {
      reachable.push(trip);
    } else {
      tally.leftAlone[wasImported(standIn) ? 'started' : 'foreign'] += 1;
      if (standIn.state !== 'cancelled') unreachable.push(trip);
    }
  }
  return holdBackMoves(reachable, { departed: closed.filter(hasDeparted), open, unreachable });
};

const compareRides = (before, after, tally) => {
  const moves = [];
  const announcing = new Set();
  for (const [slot, { ride }] of after) if (!before.has(slot)) tally.ride(ride.childId, 'added');
  for (const [slot, was] of before) {
    const now = after.get(slot);
    const aspects = now ? differences('rides', was, now) : [];
    if (now && now.trip.id !== was.trip.id) moves.push([was.trip.id, now.trip.id]);
    if (now && aspects.length === 0) continue;
    tally.ride(was.ride.childId, now ? 'changed' : 'removed', aspects);
    if (tally.isFirstChange(was.ride.childId, was.trip.date)) announcing.add(was.trip.id);
  }
  return { moves, announcing };
};

/**
 * What one date needs, as steps. A step is a list of changes: `trip` is null for a removal,
 * `riderIds` are the children who rode it so far, and `announces` marks the first day on which one
 * of them is affected. Only scheduled trips of an earlier import are changed, and none of `heldRouteIds`.
 */
export const planDay = (date, patterns, storedTrips, { tally, heldRouteIds }) => {
  const open = indexBy(storedTrips.filter(isOpen), 'id');
  const closed = storedTrips.filter(({ id }) => !open.has(id));
  const wanted = keepClearOfClosed(tripsFor(date, patterns), { open, closed }, tally);

  const wantedIds = new Set(wanted.map(({ id }) => id));
  const isFree = ({ routeId }) => !heldRouteIds.has(routeId);
  const removed = [...open.values()].filter((trip) => isFree(trip) && !wantedIds.has(trip.id));
  const changed = changesIn('trips', [...open.values()], wanted.filter(isFree));
  for (const trip of open.values()) tally.riding(trip);
  for (const { routeId } of removed) tally.trip(routeId, 'removed');
  for (const { item, before, aspects } of changed) {
    tally.trip(item.routeId, before ? 'changed' : 'added', aspects);
  }

  const { moves, announcing } = compareRides(
    slotsOf([...removed, ...changed.flatMap(({ before }) => before ?? [])]),
    slotsOf(changed.map(({ item }) => item)),
    tally
  );
  const change = (trip, before) => {
    const { id, routeId, direction } = trip ?? before;
    const riderIds = before?.rides.map(({ childId }) => childId) ?? [];
    return { id, routeId, direction, trip, riderIds, announces: announcing.has(id) };
  };
  return intoSteps(
    [
      ...changed.map(({ item, before }) => change(item, before)),
      ...removed.map((before) => change(null, before)),
    ],
    moves
  );
};
