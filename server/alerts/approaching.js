import { MINUTE, SECOND } from '../../rules/durations.js';
import { positionFreshness } from '../../rules/positionAge.js';
import { foldRide } from '../../rules/rideStatus.js';
import { toIso } from '../instants.js';
import { arrivalAt } from '../tracking/arrival.js';

/** Whole minutes until the bus reaches a stop; Infinity unless a fresh fix says that it will. */
export const minutesAway = (trip, track, stopId, now) => {
  if (!track || positionFreshness(track.fix.recordedAt, now) !== 'live') return Infinity;
  const { seconds } = arrivalAt(trip, track, stopId);
  return seconds === undefined ? Infinity : Math.max(1, Math.ceil((seconds * SECOND) / MINUTE));
};

// In the morning a child waits at the stop until scanned; in the afternoon they are on their way to it.
const isAwaitedAtStop = (ride) => {
  const { lastScan, statusEvent } = foldRide(ride.state, ride.events);
  if (ride.state !== 'active' || ride.wrongTripId) return false;
  if (!lastScan) return ride.decision !== 'skipped' && !statusEvent;
  return ride.direction === 'dropoff' && lastScan.type === 'boarded';
};

/** One event a ride, and one alert for each guardian, as the ETA falls to their own minutes. */
export const alertApproach = (journal, ride, bus, now) => {
  const minutes = minutesAway(bus, bus.track, ride.stopId, now);
  if (minutes === Infinity || !isAwaitedAtStop(ride)) return;
  const earlier = ride.events.find(({ type }) => type === 'approaching');
  const told = earlier ? journal.alertedOf(ride, earlier) : [];
  const guardians = ride.guardians.filter(
    (guardian) => minutes <= guardian.approachMinutes && !told.includes(guardian)
  );
  if (guardians.length === 0) return;

  const facts = { minutes, arrivesAt: toIso(arrivalAt(bus, bus.track, ride.stopId).arrivesAt) };
  const event = earlier ?? journal.addEvent(ride, { type: 'approaching', facts });
  journal.alert(ride, event, { guardians, facts: { ...event.facts, ...facts } });
};
