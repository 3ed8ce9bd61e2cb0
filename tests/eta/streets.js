import polylines from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

import { buildCourse } from '../../server/eta/course.js';
import { estimateArrival } from '../../server/eta/estimate.js';
import { advance, hasPassed } from '../../server/eta/progress.js';
import { planTrip } from '../../server/eta/timetable.js';

export const START = Date.parse('2027-03-12T12:00:00Z');

const ruler = new CheapRuler(45, 'meters');

/** "0,0 500,0" as points in metres east and north. */
export const points = (text) => text.split(' ').map((pair) => pair.split(',').map(Number));

const onEarth = ([x, y]) => {
  const [lng, lat] = ruler.offset([7, 45], x, y);
  return { lat, lng };
};

/** @param stops `{id: [x, y]}` in order */
export const courseOf = (line, stops) =>
  buildCourse({
    polyline: polylines.encode(line.map(onEarth).map(({ lat, lng }) => [lat, lng])),
    stops: Object.entries(stops).map(([id, at], sequence) => ({ id, sequence, ...onEarth(at) })),
  });

/** @param minutes `{id: minutes after START}` */
export const planOf = (line, stops, minutes = {}) =>
  planTrip(
    courseOf(line, stops),
    Object.entries(minutes).map(([stopId, after]) => ({ stopId, at: START + after * 60000 }))
  );

export const fixAt = (point, seconds) => ({
  ...onEarth(point),
  point,
  recordedAt: START + Math.round(seconds * 1000),
});

/** The fixes of a bus that drives through these points at `speed` metres a second. */
export const drive = (path, { speed = 8, every = 10, from = 0 } = {}) => {
  const fixes = [];
  let next = 0;
  path.slice(1).forEach(([x, y], index) => {
    const [x0, y0] = path[index];
    const length = Math.hypot(x - x0, y - y0);
    for (; next < length; next += speed * every) {
      const point = [x0 + ((x - x0) * next) / length, y0 + ((y - y0) * next) / length];
      fixes.push(fixAt(point, from + fixes.length * every));
    }
    next -= length;
  });
  return [...fixes, fixAt(path.at(-1), from + fixes.length * every)];
};

/** What is known after each fix. Progress goes through JSON, as it does between nodes. */
export const follow = (plan, fixes) => {
  let last = null;
  return fixes.map((fix) => {
    const progress = JSON.parse(JSON.stringify(advance(plan, last, fix)));
    last = progress;
    return {
      progress,
      point: fix.point,
      metres: progress.metres,
      elapsed: (fix.recordedAt - START) / 1000,
      passed: (stopId) => hasPassed(plan, progress, stopId),
      eta: (stopId) => estimateArrival(plan, progress, stopId),
    };
  });
};

/** Seconds after START at which the stop first counted as passed, or undefined. */
export const firstPassed = (steps, stopId) => steps.find((step) => step.passed(stopId))?.elapsed;

export const ROAD = points('0,0 4000,0');
export const STOPS = { a: [0, 0], b: [1000, 0], c: [2000, 0], d: [3000, 0], school: [4000, 0] };
export const ROAD_PLAN = planOf(ROAD, STOPS, { a: 0, school: 8.3 });
