import { isScan } from './eventTypes.js';

const STATE_ORDER = ['scheduled', 'active', 'completed', 'cancelled'];
const STATE_AFTER = {
  route_started: 'active',
  route_completed: 'completed',
  cancelled: 'cancelled',
};

const compareText = (a, b) => Number(a > b) - Number(a < b);

/** Orders events by what happened first, whatever order they arrived in. */
export const byOccurrence = (a, b) =>
  a.at - b.at || compareText(a.type, b.type) || compareText(a.sourceId ?? a.id, b.sourceId ?? b.id);

export const changesState = ({ type }) => type in STATE_AFTER;

/** States only move forward, so a late `route_started` reopens nothing. */
export const stateAfter = (state, { type }) =>
  STATE_ORDER.indexOf(STATE_AFTER[type]) > STATE_ORDER.indexOf(state) ? STATE_AFTER[type] : state;

export const isOver = ({ state }) => state === 'completed' || state === 'cancelled';

const findStatusEvent = (events, scan) => {
  if (scan?.type === 'dropped_off') return scan;
  const alarmType = scan ? 'drop_off_missing' : 'boarding_missing';
  return events.find(({ type }) => type === alarmType) ?? scan;
};

/**
 * Folds a ride's events into what is known now. `statusEvent` is the scan or the unresolved
 * missing-scan alarm that says where the child is.
 */
export const foldRide = (state, allEvents) => {
  const events = allEvents.filter(({ voided }) => !voided).sort(byOccurrence);
  const lastScan = events.findLast(isScan) ?? null;
  return {
    state: events.reduce(stateAfter, state),
    lastScan,
    statusEvent: findStatusEvent(events, lastScan),
    lastEvent: events.at(-1) ?? null,
    delayMinutes: events.findLast(({ type }) => type === 'delayed')?.delayMinutes ?? null,
  };
};

/** A scan outranks a skip: a child who boarded anyway is on board. */
export const childStatusOf = (statusEvent, decision) => {
  if (!statusEvent) return decision === 'skipped' ? 'skipped' : 'expected';
  return statusEvent.type === 'boarded' ? 'on_board' : statusEvent.type;
};
