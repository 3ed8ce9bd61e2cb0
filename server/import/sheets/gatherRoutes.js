import { checkPlaces } from './checkPlaces.js';
import { ROUTE_MAX_STOPS } from '../../../rules/limits.js';
import { nameKey } from '../names.js';

// No school bus runs before these, so a bare "3:10" has lost its PM.
const EARLIEST_BARE_TIME = { pickup: '04:00', dropoff: '07:00' };

/** The route that a row of stops.csv or riders.csv names. An unknown one is reported. */
export const routeOfRow = (row, routes) => {
  const route = row.route && routes.get(nameKey(row.route));
  if (row.route && !route) row.error('route', `"${row.route}" is not in routes.csv.`);
  return route;
};

const checkTimetable = ({ stops, direction }) => {
  let earlier;
  for (const stop of stops.filter(({ time, sequence }) => time && sequence !== undefined)) {
    const { clock, bare } = stop.time;
    if (bare && clock < EARLIEST_BARE_TIME[direction]) {
      stop.error('time', `"${clock.slice(1)}" would be at night. Add PM, or use a 24-hour time.`);
      continue;
    }
    if (stop.sequence === earlier?.sequence) {
      stop.error('sequence', `${stop.sequence} is also the sequence of row ${earlier.number}.`);
    } else if (clock < earlier?.time.clock) {
      stop.error(
        'time',
        `${clock} is earlier than the stop before it (${earlier.time.clock}, row ${earlier.number}).`
      );
    }
    earlier = stop;
  }
};

/** The rows of routes.csv by `nameKey`, each with its rows of stops.csv in order. */
export const gatherRoutes = (routeRows, stopRows, timezone) => {
  const routes = new Map();
  for (const row of routeRows.filter(({ route }) => route)) {
    const first = routes.get(nameKey(row.route));
    if (first) {
      row.error('route', `"${row.route}" is also on row ${first.number}. Each needs its own name.`);
    } else routes.set(nameKey(row.route), { ...row, stops: [] });
  }
  if (!stopRows) return routes;

  for (const row of stopRows) routeOfRow(row, routes)?.stops.push(row);
  for (const route of routes.values()) {
    route.stops.sort((one, other) => one.sequence - other.sequence);
    if (route.stops.length < 2) {
      route.error(
        'route',
        `"${route.route}" needs two or more stops in stops.csv, with the school.`
      );
    }
    if (route.stops.length > ROUTE_MAX_STOPS) {
      route.error('route', `"${route.route}" has more than ${ROUTE_MAX_STOPS} stops.`);
    }
    checkTimetable(route);
    route.plausibleStops = checkPlaces(route, timezone);
  }
  return routes;
};
