import { leastBy } from './leastBy.js';
import { SECOND } from '../../rules/durations.js';

const STEADY_METRES_A_SECOND = 25 / 3.6;
const TOP_METRES_A_SECOND = 90 / 3.6;

const longest = (runs) => leastBy(runs, ({ size }) => -size);

/** The longest run of timings that never goes back in time: a mistyped one is left out. */
const inTimeOrder = (timings) => {
  const runs = [];
  for (const timing of timings) {
    const before = longest(runs.filter((run) => run.timing.at <= timing.at));
    runs.push({ timing, before, size: (before?.size ?? 0) + 1 });
  }
  const kept = [];
  for (let run = longest(runs); run; run = run.before) kept.push(run.timing);
  return kept.reverse();
};

/** Stops that share a rounded minute count as one timing, midway between them. */
const mergeEqualTimes = (timings) =>
  timings.flatMap(({ at, metres }, index) =>
    timings[index - 1]?.at === at
      ? []
      : { at, metres: (metres + timings.findLast((it) => it.at === at).metres) / 2 }
  );

/** Seconds of driving from the start of the line to a place on it. */
export const runningSeconds = ({ marks }, metres) => {
  let [low, high] = [0, marks.length - 1];
  while (low < high) {
    const middle = (low + high) >> 1;
    if (marks[middle].metres < metres) low = middle + 1;
    else high = middle;
  }
  const [from, to] = [marks[low - 1], marks[low]];
  if (!from || metres > to.metres) {
    return to.seconds + (metres - to.metres) / STEADY_METRES_A_SECOND;
  }
  const share = (metres - from.metres) / (to.metres - from.metres);
  return from.seconds + share * (to.seconds - from.seconds);
};

/** When the timetable has the bus at a place. Without a timetable, the bus is never early. */
export const dueAt = (plan, metres) => plan.departsAt + runningSeconds(plan, metres) * SECOND;

/** One trip over a course: its running times, at a steady speed where the timetable has none. */
export const planTrip = (course, stopTimes) => {
  const stopsById = new Map(course.stops.map((stop) => [stop.id, stop]));
  const timings = stopTimes
    .filter(({ stopId }) => stopsById.has(stopId))
    .map(({ stopId, at }) => ({ at, metres: stopsById.get(stopId).metres }))
    .sort((a, b) => a.metres - b.metres || a.at - b.at);
  const usable = mergeEqualTimes(inTimeOrder(timings));

  const lead = usable[0]?.metres ?? 0;
  const marks = [{ metres: lead, seconds: lead / STEADY_METRES_A_SECOND }];
  usable.slice(1).forEach(({ at, metres }, index) => {
    const timetabled = (at - usable[index].at) / SECOND;
    const fastest = (metres - usable[index].metres) / TOP_METRES_A_SECOND;
    marks.push({ metres, seconds: marks[index].seconds + Math.max(timetabled, fastest) });
  });

  const departsAt = usable.length > 0 ? usable[0].at - marks[0].seconds * SECOND : -Infinity;
  return { course, stopsById, marks, departsAt };
};
