import polyline from '@mapbox/polyline';

import { idFromName, staffId } from './ids.js';
import { entryOf, groupBy, indexBy } from '../../collections.js';
import { nameKey } from '../names.js';

// In this order, so that inserting, renumbering, moving or respelling a stop keeps its id.
const STOP_LIKENESSES = [
  (name, { lat, lng }) => `${nameKey(name)} ${lat} ${lng}`,
  (name) => nameKey(name),
  (_, { lat, lng }) => `${lat} ${lng}`,
];

const identifyStops = (rows, storedStops) => {
  const ids = new Map();
  const kept = new Set();
  for (const likeness of STOP_LIKENESSES) {
    const free = storedStops.filter(({ id }) => !kept.has(id));
    const candidates = groupBy(free, (stop) => likeness(stop.name, stop));
    for (const row of rows.filter((stop) => !ids.has(stop))) {
      const match = candidates.get(likeness(row.stop, row))?.shift();
      if (!match) continue;
      ids.set(row, match.id);
      kept.add(match.id);
    }
  }
  return rows.map((row) => ids.get(row) ?? idFromName(row.stop, kept));
};

const planRoute = (row, stored) => {
  const storedStops = stored?.stops.toSorted((one, other) => one.sequence - other.sequence);
  const stopIds = identifyStops(row.stops, storedStops ?? []);
  return {
    id: stored?.id ?? row.route,
    name: row.route,
    polyline: row.polyline ?? polyline.encode(row.stops.map(({ lat, lng }) => [lat, lng])),
    scans: row.scans ?? 'auto',
    stops: row.stops.map(({ stop, lat, lng, sequence }, index) => ({
      id: stopIds[index],
      name: stop,
      lat,
      lng,
      sequence,
    })),
  };
};

/**
 * The sheet's routes and staff in the API's form, and a pattern for each route: all that its trips
 * have in common, with `ridesOn` holding the rides of each weekday.
 */
export const planRoutes = (sheet, stored) => {
  const exact = indexBy(stored.routes, 'id');
  const anyCase = new Map(stored.routes.map((route) => [nameKey(route.id), route]));
  const storedStaff = indexBy(stored.staff, 'id');
  const seatsOfRoute = groupBy(sheet.seats, ({ route }) => route);

  const staff = new Map();
  const enlist = (role, firstName) => {
    const id = staffId(role, firstName);
    // A photo can only have come through the API, and stays.
    return entryOf(staff, id, () => ({ ...storedStaff.get(id), id, role, firstName })).id;
  };

  const routes = sheet.routes.map((row) =>
    planRoute(row, exact.get(row.route) ?? anyCase.get(nameKey(row.route)))
  );
  const patterns = sheet.routes.map((row, index) => {
    const { id: routeId, stops } = routes[index];
    const stopTimes = stops.map(({ id }, at) => ({ stopId: id, time: row.stops[at].time.clock }));
    const timeOfStop = new Map(row.stops.map((stop, at) => [stop, stopTimes[at]]));
    const ridesByWeekday = new Map();
    for (const { childId, stop, days } of seatsOfRoute.get(row) ?? []) {
      const { stopId, time } = timeOfStop.get(stop);
      const ride = { childId, stopId, scheduledTime: time };
      for (const day of days) entryOf(ridesByWeekday, day, () => new Map()).set(childId, ride);
    }
    return {
      routeId,
      direction: row.direction,
      vehicleNumber: row.bus,
      driverId: enlist('driver', row.driver),
      ...(row.aide && { aideId: enlist('aide', row.aide) }),
      stopTimes,
      ridesOn: new Map([...ridesByWeekday].map(([day, rides]) => [day, [...rides.values()]])),
    };
  });
  return { routes, staff: [...staff.values()], patterns };
};
