import { setTimeout as sleep } from 'node:timers/promises';

import { SECOND } from '../../rules/durations.js';

const FIRST_PAUSE_MS = 250;
const LONGEST_PAUSE_MS = 4 * SECOND;

/**
 * Repeats a provider call through outages and restarts. The call must be safe to repeat.
 * A refusal is thrown at once, and an outage after `tries` attempts.
 */
export const keepTrying = async (call, { tries = Infinity, signal } = {}) => {
  for (let attempt = 1; ; attempt += 1) {
    try {
      return await call();
    } catch (error) {
      if (!error.temporary || attempt >= tries) throw error;
      const backoff = Math.min(FIRST_PAUSE_MS * 2 ** (attempt - 1), LONGEST_PAUSE_MS);
      await sleep(error.retryAfter ? error.retryAfter * SECOND : backoff, undefined, { signal });
    }
  }
};
