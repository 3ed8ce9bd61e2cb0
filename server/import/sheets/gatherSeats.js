import { routeOfRow } from './gatherRoutes.js';
import { TRIP_MAX_RIDERS } from '../../../rules/limits.js';
import { distinct, entryOf, groupBy } from '../../collections.js';
import { nameKey } from '../names.js';
import { SCHOOL_WEEKDAYS } from '../term.js';

const stopOfRow = (row, route, stopsByName) => {
  const [stop, again] = stopsByName.get(nameKey(row.stop)) ?? [];
  if (!stop) row.error('stop', `"${row.stop}" is not a stop of ${route.route} in stops.csv.`);
  if (again) {
    row.error(
      'stop',
      `"${row.stop}" is on ${route.route} twice (stops.csv, rows ${stop.number} and ${again.number}). Rename one, so that it is clear which is meant.`
    );
  }
  return stop;
};

const checkCrowding = (seats) => {
  for (const [route, own] of groupBy(seats, (seat) => seat.route)) {
    if (distinct(own, 'childId').length > TRIP_MAX_RIDERS) {
      route.error('route', `"${route.route}" has more than ${TRIP_MAX_RIDERS} riders.`);
    }
  }
};

/** A seat for each row of riders.csv: which child rides which route, where and on what days. */
export const gatherSeats = (riderRows, routes) => {
  const stopNames = new Map();
  const seatsOfChild = new Map();
  for (const row of riderRows) {
    const route = routeOfRow(row, routes);
    if (!route || !row.stop) continue;
    const stopsByName = entryOf(stopNames, route, () =>
      groupBy(route.stops, ({ stop = '' }) => nameKey(stop))
    );
    const stop = stopOfRow(row, route, stopsByName);
    if (!stop || !row.childId || !route.direction || row.days === undefined) continue;

    const days = row.days ?? SCHOOL_WEEKDAYS;
    const others = entryOf(seatsOfChild, `${route.direction} ${row.childId}`, () => []);
    const clash = others.find(
      (other) => other.stop !== stop && other.days.some((day) => days.includes(day))
    );
    if (clash) {
      row.error(
        'days',
        `child ${row.childId} already has a ${route.direction} ride on one of these days (row ${clash.number}). Remove a row, or give each its own days.`
      );
    } else others.push({ number: row.number, childId: row.childId, route, stop, days });
  }
  const seats = [...seatsOfChild.values()].flat();
  checkCrowding(seats);
  return seats;
};
