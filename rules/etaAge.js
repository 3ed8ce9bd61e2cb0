import { MINUTE, SECOND } from './durations.js';
import { metresBetween } from './places.js';

/** The app never asks for one ride's ETA more often than this. */
export const ETA_PAUSE_MS = 5 * SECOND;
// Past the stop the answer changes only if the ride's stop does.
const PASSED_MS = 2 * MINUTE;
const KEPT = { shareOfWait: 0.1, longestMs: MINUTE, metres: 300 };

/**
 * Whether the bus's newest position calls for a new ETA. An arrival time counts down by itself, so
 * a far one is kept for longer: a city's phones asking at every fix would swamp the server.
 *
 * @param {{arrivesAt?: number, passed?: boolean, askedFrom: object}} [eta] the last answer, with the
 *   position that was the newest when it was asked for
 */
export const isEtaOutdated = (eta, position) => {
  if (!eta?.passed && !eta?.arrivesAt) return true;
  const { askedFrom } = eta;
  const ageMs = position.recordedAt - askedFrom.recordedAt;
  if (eta.passed) return ageMs >= PASSED_MS;
  const waitMs = eta.arrivesAt - askedFrom.recordedAt;
  return (
    ageMs >= Math.min(waitMs * KEPT.shareOfWait, KEPT.longestMs) ||
    metresBetween(askedFrom, position) >= KEPT.metres
  );
};
