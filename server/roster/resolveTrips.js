import { finder, loadFinder, requireUnique } from './ownRows.js';
import { distinct, groupBy } from '../collections.js';
import { selectOwn } from '../db/rows.js';

const loadStopFinders = async (db, routes) => {
  const stops = await db
    .selectFrom('stops')
    .select(['id', 'routeId', 'externalId', 'retired'])
    .where('routeId', 'in', distinct(routes, 'id'))
    .execute();
  const byRoute = groupBy(stops, ({ routeId }) => routeId);
  return new Map(
    routes.map(({ id }) => [id, finder(byRoute.get(id) ?? [], "stop on the trip's route")])
  );
};

// Without stop times, each stop's time is that of its earliest ride.
const timetableFromRides = (rides) =>
  [...groupBy(rides, ({ stopId }) => stopId)].map(([stopId, atStop]) => ({
    stopId,
    time: distinct(atStop, 'scheduledTime').sort()[0],
  }));

/** Posted trips in the server's own ids: each one's `columns` and `rides`. */
export const resolveTrips = async (db, provider, trips) => {
  const routes = await selectOwn(db, 'routes', provider.id, distinct(trips, 'routeId'))
    .select(['id', 'externalId'])
    .execute();
  const findRoute = finder(routes, 'route');
  const stopFinders = await loadStopFinders(db, routes);
  const findStaff = await loadFinder(
    db,
    provider,
    'staff',
    [...distinct(trips, 'driverId'), ...distinct(trips, 'aideId')],
    'staff member'
  );
  const findChild = await loadFinder(
    db,
    provider,
    'children',
    trips.flatMap(({ rides }) => distinct(rides, 'childId')),
    'child'
  );

  return trips.map((trip, index) => {
    const field = (name) => `trips.${index}.${name}`;
    const routeId = findRoute(trip.routeId, field('routeId')).id;
    const findStop = stopFinders.get(routeId);
    requireUnique(trip.rides, 'childId', field('rides'));
    requireUnique(trip.stopTimes ?? [], 'stopId', field('stopTimes'));

    const rides = trip.rides.map(({ childId, stopId, scheduledTime }) => ({
      childId: findChild(childId, field('rides.childId')).id,
      stopId: findStop(stopId, field('rides.stopId')).id,
      scheduledTime,
    }));
    const stopTimes = trip.stopTimes?.map(({ stopId, time }) => ({
      stopId: findStop(stopId, field('stopTimes.stopId')).id,
      time,
    }));
    const timetable = stopTimes?.length > 0 ? stopTimes : timetableFromRides(rides);
    const times = [...distinct(timetable, 'time'), ...distinct(rides, 'scheduledTime')].sort();
    const columns = {
      routeId,
      date: trip.date,
      direction: trip.direction,
      vehicleNumber: trip.vehicleNumber,
      driverId: findStaff(trip.driverId, field('driverId')).id,
      aideId: trip.aideId ? findStaff(trip.aideId, field('aideId')).id : null,
      firstTime: times[0] ?? null,
      lastTime: times.at(-1) ?? null,
      hasStopTimes: Number(timetable === stopTimes),
      timetable: JSON.stringify(timetable),
    };
    return { id: trip.id, columns, rides };
  });
};
