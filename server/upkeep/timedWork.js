import { prune } from './prune.js';
import { MINUTE, SECOND } from '../../rules/durations.js';
import { watchRides } from '../alerts/watchRides.js';
import { endIdleSessions } from '../auth/sessions.js';
import { createTrackSaver } from '../tracking/saveTracks.js';
import { completeOverdueTrips } from '../tracking/trackerTrips.js';
import { giveWay } from '../turns.js';

/** Runs `work` again and again, never twice at once, and lives through its failures. */
const repeat = ({ now, log }, everyMs, work) => {
  let running = Promise.resolve();
  let isBusy = false;
  let lastRunAt = -Infinity;
  const run = () => {
    isBusy = true;
    lastRunAt = now();
    running = running
      // Jobs that fall due together must not all run in one turn, with an alert waiting behind them.
      .then(giveWay)
      .then(work)
      .catch((error) => log.warn({ err: error }, 'timed work failed'))
      .finally(() => (isBusy = false));
    return running;
  };
  // By the clock, not by counting ticks, so that a machine that slept catches up at once.
  const runIfDue = () => !isBusy && Math.abs(now() - lastRunAt) >= everyMs && run();
  return { run, runIfDue, finished: () => running };
};

const TICK_MS = SECOND / 2;

/** Every node runs all of this; locks and unique keys make each effect happen once. */
export const startTimedWork = (context) => {
  const { hub, textSender } = context;
  const saveTracks = createTrackSaver(context);
  const jobs = [
    repeat(context, 4 * SECOND, () => completeOverdueTrips(context)),
    repeat(context, 0, async () => {
      await saveTracks();
      await giveWay();
      await watchRides(context);
    }),
    repeat(context, MINUTE, async () => {
      await endIdleSessions(context);
      await prune(context);
    }),
    repeat(context, 0, () => textSender.wake()),
    repeat(context, 0, () => hub.sendDueHeartbeats()),
  ];
  const timer = setInterval(() => jobs.forEach(({ runIfDue }) => runIfDue()), TICK_MS);

  return {
    runNow: async () => {
      for (const { run } of jobs) await run();
    },
    stop: async () => {
      clearInterval(timer);
      await Promise.all(jobs.map(({ finished }) => finished()));
      await repeat(context, 0, () => saveTracks({ everything: true })).run();
    },
  };
};
