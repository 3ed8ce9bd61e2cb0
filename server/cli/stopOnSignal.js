import { SECOND } from '../../rules/durations.js';

const DRAIN_LIMIT_MS = 20 * SECOND;

/**
 * Stops a server on SIGTERM or Ctrl-C, even one that is still starting, and exits. A repeated
 * signal does not cut the drain short, because npm passes on the one that the terminal delivered.
 */
export const stopOnSignal = (starting) => {
  let stopping = false;
  const drain = async () => {
    if (stopping) return;
    stopping = true;
    setTimeout(() => {
      console.error('Gave up waiting for open requests.');
      process.exit(1);
    }, DRAIN_LIMIT_MS);
    await (await starting).stop();
    process.exit(0);
  };
  for (const signal of ['SIGTERM', 'SIGINT', 'SIGHUP']) process.on(signal, drain);
  return starting;
};
