import { findLogged, isCorrection } from './eventLog.js';
import { isScan } from '../../rules/eventTypes.js';
import { distinct, groupBy } from '../collections.js';
import { prepared } from '../db/prepared.js';

export const rejected = (reason, message) => ({ status: 'rejected', reason, message });

const selectOwnTrips = (db, providerId) =>
  db
    .selectFrom('trips')
    .innerJoin('routes', 'routes.id', 'trips.routeId')
    .select(['trips.id', 'trips.externalId', 'routeId', 'date', 'direction', 'vehicleNumber'])
    .select(['lastBoardedAt', 'lastDroppedOffAt'])
    .where('trips.providerId', '=', providerId);

const loadNamedTrips = prepared((db, providerId, externalIds) =>
  selectOwnTrips(db, providerId).where('trips.externalId', 'in', [externalIds])
);

const loadTripsOnRoutes = async (db, provider, posted) => {
  if (posted.length === 0) return [];
  return selectOwnTrips(db, provider.id)
    .select('routes.externalId as route')
    .where('routes.externalId', 'in', distinct(posted, 'routeId'))
    .where('date', 'in', distinct(posted, 'date'))
    .execute();
};

/** Makes a function that gives the trips a posted event names, by id or by route and date. */
const loadTripFinder = async (db, provider, posted) => {
  const named = await loadNamedTrips(db, provider.id, distinct(posted, 'tripId'));
  const withoutTripId = posted.filter(({ tripId }) => !tripId);
  const onRoutes = await loadTripsOnRoutes(db, provider, withoutTripId);
  const byId = groupBy(named, ({ externalId }) => externalId);
  const byDay = groupBy(onRoutes, ({ date, route }) => date + route);
  return ({ tripId, routeId, date }) =>
    (tripId ? byId.get(tripId) : byDay.get(date + routeId)) ?? [];
};

const loadRidesOnDates = prepared((db, providerId, childIds, dates) =>
  db
    .selectFrom('children')
    .leftJoin('rides', (join) =>
      join.onRef('rides.childId', '=', 'children.id').on('rides.date', 'in', [dates])
    )
    .leftJoin('trips', 'trips.id', 'rides.tripId')
    .select([
      'children.externalId',
      'rides.id',
      'tripId',
      'rides.date',
      'rides.state',
      'direction',
      'routeId',
    ])
    .where('children.providerId', '=', providerId)
    .where('children.externalId', 'in', [childIds])
    .orderBy('scheduledTime')
);

/** Each named child's rides on these dates; a child with none still has one empty row. */
const loadChildRides = async (db, provider, childIds, dates) => {
  if (childIds.length === 0) return new Map();
  const rows = await loadRidesOnDates(db, provider.id, childIds, dates);
  return groupBy(rows, ({ externalId }) => externalId);
};

const loadStops = async (db, routeIds) => {
  if (routeIds.length === 0) return new Map();
  const stops = await db
    .selectFrom('stops')
    .selectAll()
    .where('routeId', 'in', routeIds)
    .orderBy('sequence')
    .execute();
  return groupBy(stops, ({ routeId }) => routeId);
};

// A scan on a bus that is not the child's lands on the ride that they should have taken.
const findRide = (entry, rides) => {
  const { trip } = entry;
  const own = rides.find(({ tripId }) => tripId === trip.id);
  if (own || !isScan(entry)) return own;
  const alike = rides.filter(
    ({ date, direction }) => date === trip.date && direction === trip.direction
  );
  return alike.find(({ state }) => state !== 'cancelled') ?? alike[0];
};

/** Gives an entry its `ride` and `stop`. Returns its rejection, if it has one. */
const locate = (entry, { childRides, stops }) => {
  const { childId, stopId } = entry.posted;
  if (!childId || isCorrection(entry)) return undefined;
  if (!childRides.has(childId)) return rejected('unknown_child');
  entry.ride = findRide(entry, childRides.get(childId));
  if (!entry.ride) return rejected('not_on_trip');
  if (!stopId || !isScan(entry)) return undefined;
  // A scanner may know the child's own stop and not its bus's. A scan is kept even with neither.
  const named = (routeId) => stops.get(routeId)?.find(({ externalId }) => externalId === stopId);
  entry.stop = named(entry.trip.routeId) ?? named(entry.ride.routeId);
  entry.routeStops = stops.get(entry.stop?.routeId);
  if (!entry.stop) entry.remark = "stopId is not a stop on the trip's route, so no place is named.";
  return undefined;
};

/** Gives each entry its `trip`, and its `ride` and `stop` where it names them, or else a `result`. */
export const resolveEvents = async (db, provider, entries) => {
  const posted = entries.map((entry) => entry.posted);
  const tripsNamedBy = await loadTripFinder(db, provider, posted);
  for (const entry of entries) {
    const trips = tripsNamedBy(entry.posted);
    if (trips.length === 1) [entry.trip] = trips;
    else if (trips.length === 0) entry.result = rejected('unknown_trip');
    else entry.result = rejected('invalid', 'routeId and date name several trips: give tripId.');
  }

  const placed = entries.filter(({ trip }) => trip);
  const tripsOf = (some) => some.map(({ trip }) => trip);
  const childRides = await loadChildRides(
    db,
    provider,
    distinct(posted, 'childId'),
    distinct(tripsOf(placed), 'date')
  );
  const atStops = placed.filter((entry) => entry.posted.stopId);
  const ownRides = atStops.flatMap((entry) => childRides.get(entry.posted.childId) ?? []);
  const stops = await loadStops(db, distinct([...tripsOf(atStops), ...ownRides], 'routeId'));
  for (const entry of placed) entry.result = locate(entry, { childRides, stops });

  // A retry is a duplicate even if its trip or child has gone since.
  const seen = await findLogged(
    db,
    provider,
    entries.filter(({ result }) => result)
  );
  for (const entry of entries) {
    if (seen.has(entry.posted.id)) entry.result = { status: 'duplicate' };
    else if (!entry.result) seen.add(entry.posted.id);
  }
};
