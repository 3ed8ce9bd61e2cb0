import { LRUCache } from 'lru-cache';

import { prepared } from '../db/prepared.js';
import { buildCourse } from '../eta/course.js';
import { planTrip } from '../eta/timetable.js';
import { scheduledInstant } from '../instants.js';

// Keyed by what they are made from, so no entry can go stale.
const courses = new LRUCache({ max: 10_000 });
const plans = new LRUCache({ max: 10_000 });

/** Trips with what `withPlans` and the missing-scan rules need of their route and provider. */
export const selectTrips = (db) =>
  db
    .selectFrom('trips')
    .innerJoin('routes', 'routes.id', 'trips.routeId')
    .innerJoin('providers', 'providers.id', 'trips.providerId')
    .selectAll('trips')
    .select([
      'revision',
      'scans',
      'lastBoardedAt',
      'lastDroppedOffAt',
      'timezone',
      'tripsFromTracker',
    ]);

const loadCourse = async (db, routeId) => {
  const { polyline } = await db
    .selectFrom('routes')
    .select('polyline')
    .where('id', '=', routeId)
    .executeTakeFirst();
  const stops = await db
    .selectFrom('stops')
    .select(['id', 'lat', 'lng', 'sequence'])
    .where('routeId', '=', routeId)
    .where('retired', '=', 0)
    .execute();
  return buildCourse({ polyline, stops });
};

const planOf = async (db, { routeId, revision, date, timezone, timetable }) => {
  const courseKey = `${routeId} ${revision}`;
  const planKey = `${courseKey} ${date} ${timezone} ${timetable}`;
  if (!plans.has(planKey)) {
    if (!courses.has(courseKey)) courses.set(courseKey, await loadCourse(db, routeId));
    const stopTimes = JSON.parse(timetable).map(({ stopId, time }) => ({
      stopId,
      at: scheduledInstant(date, time, timezone),
    }));
    plans.set(planKey, planTrip(courses.get(courseKey), stopTimes));
  }
  return plans.get(planKey);
};

/** Gives each trip its `plan`: the route's geometry with the day's timetable. */
export const withPlans = async (db, trips) => {
  for (const trip of trips) trip.plan = await planOf(db, trip);
  return trips;
};

const loadTrips = prepared((db, tripIds) => selectTrips(db).where('trips.id', 'in', [tripIds]));

export const loadPlannedTrips = async (db, tripIds) => withPlans(db, await loadTrips(db, tripIds));
