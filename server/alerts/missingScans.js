import { MINUTE, SECOND } from '../../rules/durations.js';
import { foldRide } from '../../rules/rideStatus.js';

export const PAST_STOP_MS = 2 * MINUTE;
const OVERDUE_MS = 30 * MINUTE;
const SILENCE_MS = 5 * MINUTE;
const LAST_SCAN_MS = { afterCompletion: MINUTE, afterReceipt: 5 * SECOND };
// A tracker completes a trip as the bus pulls in, before anyone has stepped off.
const UNLOADING_MS = 5 * MINUTE;

/** When a completed route counts as ended: late enough for a last scan to have come in. */
export const endedAt = ({ at, receivedAt, facts }) =>
  Math.max(
    at + (facts?.byTracker ? UNLOADING_MS : LAST_SCAN_MS.afterCompletion),
    receivedAt + LAST_SCAN_MS.afterReceipt
  );

// An event for one child can end their ride before its trip; a wrong bus goes by its trip alone.
const endOf = (ride, bus) => {
  const own = ride.wrongTripId ? [] : ride.events;
  const completions = own.filter(({ type, voided }) => type === 'route_completed' && !voided);
  return Math.min(bus.endedAt ?? Infinity, ...completions.map(endedAt));
};

const dueIf = (holdsNow) => (holdsNow ? 0 : Infinity);

// Each gives, for every cause of its alarm, the instant from which that cause holds.
const boardingCauses = (ride, bus, endsAt) => {
  if (ride.decision === 'skipped' || ride.state === 'cancelled' || !bus.expectsScan.boarded) {
    return {};
  }
  const isLeftBehind = ride.direction === 'dropoff' && bus.isDroppingOff;
  return { passed: dueIf(bus.isWellPast(ride.stopId) || isLeftBehind), completed: endsAt };
};

const dropOffCauses = (ride, bus, endsAt) => {
  if (!bus.expectsScan.dropped_off) return {};
  const knownDelayMs = ride.wrongTripId ? 0 : (ride.delayMinutes ?? 0) * MINUTE;
  return {
    passed: dueIf(ride.direction === 'dropoff' && bus.isWellPast(ride.stopId)),
    cancelled: dueIf(bus.state === 'cancelled'),
    completed: endsAt,
    silent:
      endsAt === Infinity
        ? Math.max(bus.lastStopAt + knownDelayMs + OVERDUE_MS, bus.heardAt + SILENCE_MS)
        : Infinity,
  };
};

/**
 * The missing-scan alarm that a ride is heading for, with its cause and when it falls due; null
 * where none is. `bus` is the one that the child was last scanned on, or else their own.
 */
export const nextAlarm = (ride, bus) => {
  const { lastScan } = foldRide(ride.state, ride.events);
  const type = lastScan ? 'drop_off_missing' : 'boarding_missing';
  if (lastScan?.type === 'dropped_off' || ride.events.some((event) => event.type === type)) {
    return null;
  }

  const causes = (lastScan ? dropOffCauses : boardingCauses)(ride, bus, endOf(ride, bus));
  const dueAt = Math.min(...Object.values(causes));
  if (dueAt === Infinity) return null;
  const cause = Object.keys(causes).find((name) => causes[name] === dueAt);
  const stopMissed =
    !lastScan && ride.direction === 'pickup' && bus.missedStopIds.includes(ride.stopId);
  return {
    type,
    dueAt,
    facts: { bus: bus.vehicleNumber, cause, ...(stopMissed && { stopMissed }) },
  };
};
