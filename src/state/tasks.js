import { ApiError } from './network/http.js';
import { SECOND } from '../../rules/durations.js';

const FIRST_RETRY_MS = SECOND / 2;
const LONGEST_RETRY_MS = 15 * SECOND;

/** Doubles with each failure. The jitter keeps phones from all returning at once. */
export const retryDelay = (failures) =>
  Math.min(LONGEST_RETRY_MS, FIRST_RETRY_MS * 2 ** failures) * (0.5 + Math.random() / 2);

/** For a failure that the app outlives. The network's are routine; any other is worth a line. */
export const tolerate = (error) => {
  if (!(error instanceof ApiError)) console.warn(error);
};

/**
 * Work that never overlaps itself and is retried until it succeeds. `run` during a run means once
 * more afterwards; it cuts a backoff short, but not a wait that the server asked for.
 */
export const createTask = (work) => {
  let running = null;
  let wanted = false;
  let stopped = false;
  let toldToWait = false;
  let failures = 0;
  let timer;

  const retryLater = ({ retryAfter }) => {
    toldToWait = retryAfter > 0;
    const retry = () => {
      toldToWait = false;
      run();
    };
    timer = setTimeout(retry, toldToWait ? retryAfter * SECOND : retryDelay(failures++));
  };

  const loop = async () => {
    // Yields first, so that `running` is set before any work can call `run` again.
    await null;
    while (wanted && !toldToWait) {
      wanted = false;
      clearTimeout(timer);
      try {
        await work();
        failures = 0;
      } catch (error) {
        tolerate(error);
        if (!stopped) retryLater(error);
      }
    }
    running = null;
  };

  const run = () => {
    stopped = false;
    wanted = true;
    running ??= loop();
    return running;
  };

  const stop = () => {
    clearTimeout(timer);
    stopped = true;
    wanted = false;
    toldToWait = false;
    failures = 0;
  };

  return { run, stop };
};

/** A function that runs the steps it is given one after another, in the order given. */
export const createQueue = () => {
  let last = Promise.resolve();
  return (step) => {
    const result = last.then(step);
    last = result.catch(() => {});
    return result;
  };
};
