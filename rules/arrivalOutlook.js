import { MINUTE } from './durations.js';
import { approximateMinutes } from './etaFallback.js';
import { positionFreshness } from './positionAge.js';

/** The child's scan was on a bus other than the one that the map follows. */
export const isOnAnotherBus = ({ childStatus, statusEvent }) =>
  childStatus !== 'dropped_off' && Boolean(statusEvent?.facts?.scheduledBus);

const isDoneWithStop = ({ direction, childStatus }) =>
  childStatus === 'dropped_off' || (direction === 'pickup' && childStatus === 'on_board');

/** A straight line cannot tell a bus that is coming from one that has gone, so it needs this. */
const isSurelyStillToCome = ({ childStatus }) =>
  childStatus === 'expected' || childStatus === 'on_board';

const hasNeverReported = ({ lastEvent }, eta, now) =>
  Boolean(eta?.refusal === 'no_position' || eta?.failed) &&
  positionFreshness(Date.parse(lastEvent?.at ?? 0), now) === 'unavailable';

/**
 * What can honestly be said of the bus's arrival at the child's stop, from the latest position and
 * the server's latest answer. Null when there is nothing to say.
 * @returns {null | {kind: 'waiting' | 'unavailable' | 'passed'}
 *   | {kind: 'estimate' | 'approximate', minutes: number}}
 */
export const arrivalOutlook = ({ ride, position, eta, now }) => {
  if (ride.state !== 'active' || ride.childStatus === 'dropped_off') return null;
  if (!position) return { kind: hasNeverReported(ride, eta, now) ? 'unavailable' : 'waiting' };
  if (positionFreshness(position.recordedAt, now) === 'unavailable') return { kind: 'unavailable' };
  if (!eta || isDoneWithStop(ride) || isOnAnotherBus(ride)) return null;
  if (eta.refusal === 'stop_passed' || eta.passed) return { kind: 'passed' };
  if (eta.arrivesAt) {
    return { kind: 'estimate', minutes: Math.max(0, Math.round((eta.arrivesAt - now) / MINUTE)) };
  }
  if (!isSurelyStillToCome(ride)) return null;
  return { kind: 'approximate', minutes: approximateMinutes(position, ride.stop) };
};
