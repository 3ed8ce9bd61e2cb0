import { MINUTE, SECOND } from '../../../rules/durations.js';
import { CommandError } from '../CommandError.js';

const LEAD_IN_MS = 5 * MINUTE;
const DRIVER = { id: 'feed-driver', role: 'driver', firstName: 'Sam' };

const arrivalAt = (run, stopId) => {
  const arrival = run.arrivals?.find((each) => each.stopId === stopId);
  if (arrival) return arrival;
  const reached = run.arrivals?.map((each) => each.stopId).join(', ') || 'none';
  throw new CommandError(`Run ${run.id} does not reach stop "${stopId}". It reaches: ${reached}.`);
};

/**
 * A recorded run as a script, cut to the stretch from `board` to `alight` where they are given.
 * `boarding` is where and when a rider would get on, and `endSecond` when they would get off.
 */
export const scriptFromRun = ({ run, route }, { board, alight }) => {
  const times = run.positions.map(({ recordedAt }) => Date.parse(recordedAt));
  const first = times.reduce((a, b) => Math.min(a, b));
  const last = times.at(-1);
  const boardsAt = board ? Date.parse(arrivalAt(run, board).at) : first;
  const start = Math.max(first, boardsAt - LEAD_IN_MS);
  const end = alight ? Date.parse(arrivalAt(run, alight).at) : last;
  if (board && end <= boardsAt) {
    throw new CommandError(`The run must go on from stop ${board}: choose a later --alight.`);
  }

  const secondOf = (instant) => (new Date(instant) - start) / SECOND;
  const timed = (list = []) => list.map(({ stopId, at }) => ({ stopId, second: secondOf(at) }));
  const isPlayed = ({ second }) => second >= 0 && second <= secondOf(end);
  const fixes = run.positions.map(({ recordedAt, ...fix }) => ({
    ...fix,
    second: secondOf(recordedAt),
  }));
  const arrivals = timed(run.arrivals).filter(isPlayed);
  const { id, name, polyline, stops } = route;

  return {
    roster: { staff: [DRIVER], routes: [{ id, name, polyline, stops, scans: 'both' }] },
    trip: {
      routeId: id,
      direction: 'pickup',
      vehicleNumber: '1',
      driverId: DRIVER.id,
      rides: [],
      stopTimes: timed(run.schedule),
    },
    steps: [
      { second: 0, type: 'route_started' },
      ...fixes.filter(isPlayed),
      { second: secondOf(end) + 1, type: 'route_completed' },
    ],
    boarding: board
      ? arrivals.find(({ stopId }) => stopId === board)
      : arrivals[Math.floor(arrivals.length / 3)],
    endSecond: secondOf(end),
  };
};
