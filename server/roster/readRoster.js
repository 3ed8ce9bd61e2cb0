import { isRunning } from './runningTrips.js';
import { groupBy, groupsOf } from '../collections.js';
import { checkDateRange } from '../rides/readRides.js';

const withoutNulls = (row) =>
  Object.fromEntries(Object.entries(row).filter(([, value]) => value !== null));

const selectListed = (db, provider, table, columns) =>
  db
    .selectFrom(table)
    .select([`${table}.externalId as id`, ...columns])
    .where(`${table}.providerId`, '=', provider.id)
    .orderBy(`${table}.id`);

const readChildren = async (db, provider) => {
  const rows = await selectListed(db, provider, 'children', [
    'firstName',
    'schoolName',
    'parents.externalId as parentId',
  ])
    .leftJoin('guardianships', 'guardianships.childId', 'children.id')
    .leftJoin('parents', 'parents.id', 'guardianships.parentId')
    .orderBy('parents.id')
    .execute();
  return groupsOf(rows, ({ id }) => id).map((same) => ({
    ...same[0],
    parentIds: same.flatMap(({ parentId }) => parentId ?? []),
  }));
};

const readStaff = async (db, provider) => {
  const staff = await selectListed(db, provider, 'staff', [
    'role',
    'firstName',
    'photoUrl',
  ]).execute();
  return staff.map(withoutNulls);
};

const readStops = (db, provider) =>
  db
    .selectFrom('routes')
    .innerJoin('stops', 'stops.routeId', 'routes.id')
    .select([
      'stops.id as uuid',
      'stops.externalId as id',
      'routes.externalId as route',
      'stops.name',
      'lat',
      'lng',
      'sequence',
      'retired',
    ])
    .where('providerId', '=', provider.id)
    .orderBy('sequence')
    .execute();

const readRoutes = async (db, provider, stops) => {
  const stopsOf = groupBy(
    stops.filter(({ retired }) => !retired),
    ({ route }) => route
  );
  const routes = await selectListed(db, provider, 'routes', [
    'name',
    'polyline',
    'scans',
  ]).execute();
  return routes.map((route) => ({ ...route, stops: stopsOf.get(route.id) ?? [] }));
};

const isBetween =
  ({ from, to }) =>
  (eb) =>
    eb('trips.date', '>=', from).and('trips.date', '<=', to);

const readTrips = async (db, provider, condition, stops) => {
  const selectTrips = (columns) => selectListed(db, provider, 'trips', columns).where(condition);
  const trips = await selectTrips([
    'trips.date',
    'direction',
    'vehicleNumber',
    'state',
    'heardAt',
    'hasStopTimes',
    'timetable',
  ])
    .innerJoin('routes', 'routes.id', 'trips.routeId')
    .innerJoin('staff as driver', 'driver.id', 'trips.driverId')
    .leftJoin('staff as aide', 'aide.id', 'trips.aideId')
    .select([
      'routes.externalId as routeId',
      'driver.externalId as driverId',
      'aide.externalId as aideId',
    ])
    .execute();
  const rides = await selectTrips(['children.externalId as childId', 'stopId', 'scheduledTime'])
    .select((eb) => eb('statusEvent', 'is not', null).as('isScanned'))
    .innerJoin('rides', 'rides.tripId', 'trips.id')
    .innerJoin('children', 'children.id', 'rides.childId')
    .orderBy('rides.id')
    .execute();

  const stopIds = new Map(stops.map(({ uuid, id }) => [uuid, id]));
  const atOwnStop = (item) => ({ ...item, stopId: stopIds.get(item.stopId) });
  const ridesOf = groupBy(rides, ({ id }) => id);
  // A rider's scan on another bus counts too, as it does when the trip is saved.
  const hasStarted = ({ id, heardAt }) =>
    heardAt !== null || ridesOf.get(id)?.some(({ isScanned }) => isScanned);
  return trips.map((trip) =>
    withoutNulls({
      ...trip,
      started: hasStarted(trip) ? true : null,
      rides: (ridesOf.get(trip.id) ?? []).map(atOwnStop),
      stopTimes: trip.hasStopTimes ? JSON.parse(trip.timetable).map(atOwnStop) : null,
    })
  );
};

/** The roster in the form that it is posted in; the reply's schema drops the working columns. */
export const readRoster = async ({ db, now }, provider, { only, ...range }) => {
  const hasRange = range.from || range.to;
  if (hasRange) checkDateRange(range);
  const stops = await readStops(db, provider);
  const condition = only === 'running' ? isRunning(now(), provider) : hasRange && isBetween(range);
  const trips = condition ? await readTrips(db, provider, condition, stops) : [];
  if (only) return { parents: [], children: [], staff: [], routes: [], trips };
  return {
    parents: await selectListed(db, provider, 'parents', ['phone', 'displayName']).execute(),
    children: await readChildren(db, provider),
    staff: await readStaff(db, provider),
    routes: await readRoutes(db, provider, stops),
    trips,
  };
};
