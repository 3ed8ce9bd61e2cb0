import { isCorrection } from './eventLog.js';
import { scanFacts } from './scanFacts.js';
import { settleScans } from './settleScans.js';
import { MINUTE } from '../../rules/durations.js';
import { isScan } from '../../rules/eventTypes.js';
import { changesState, foldRide } from '../../rules/rideStatus.js';

const LATE_AFTER_MS = 5 * MINUTE;
const ALERTING_DELAY_MINUTES = 5;

/** Marks an event that the server posts for a tracker. A symbol, so that no request can carry it. */
export const BY_TRACKER = Symbol('by tracker');

const toEvent = ({ posted, type, at, receivedAt }) => {
  const delayMinutes = type === 'delayed' ? Math.max(0, posted.delayMinutes) : null;
  return {
    sourceId: posted.id,
    type,
    at,
    receivedAt,
    delayMinutes,
    message: posted.message ?? null,
    facts: {
      minutes: delayMinutes ?? undefined,
      note: posted.message?.trim() || undefined,
      lateMinutes:
        receivedAt - at > LATE_AFTER_MS ? Math.round((receivedAt - at) / MINUTE) : undefined,
      byTracker: posted[BY_TRACKER],
    },
  };
};

const isNews = (ride, event) => {
  if (event.type === 'delayed' && event.delayMinutes < ALERTING_DELAY_MINUTES) return false;
  const others = ride.events.filter((other) => other !== event && !other.voided);
  if (changesState(event) && others.some(({ type }) => type === event.type)) return false;
  // The bus runs on for the others: "has started" would send this child to the stop.
  const isCalledOff = others.some(({ type, at }) => type === 'cancelled' && at < event.at);
  return !isCalledOff || event.type === 'schedule_changed';
};

/** Adds a provider's new events to one ride, and alerts its guardians. */
export const recordOnRide = (journal, ride, entries, corrections) => {
  const statusBefore = foldRide(ride.state, ride.events).statusEvent;
  for (const entry of entries.filter((one) => !isCorrection(one))) {
    const event = toEvent(entry);
    if (isScan(entry)) {
      const facts = { ...event.facts, ...scanFacts(ride, entry), repeat: true };
      journal.addEvent(ride, { ...event, scannedTripId: entry.trip.id, facts });
    } else {
      const added = journal.addEvent(ride, event);
      if (isNews(ride, added)) journal.alert(ride, added);
    }
  }
  const withdrawals = ride.events
    .filter((event) => isScan(event) && !event.voided && corrections.has(event.sourceId))
    .map((scan) => ({ scan, correction: toEvent(corrections.get(scan.sourceId)) }));
  settleScans(journal, ride, withdrawals, statusBefore);
};
