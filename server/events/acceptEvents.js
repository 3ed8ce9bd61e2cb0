import { applyEvents } from './applyEvents.js';
import { isCorrection } from './eventLog.js';
import { resolveEvents } from './resolveEvents.js';
import { MINUTE } from '../../rules/durations.js';
import { groupBy } from '../collections.js';
import { transact } from '../db/transact.js';
import { giveWay, urgently } from '../turns.js';

export const MAX_CLOCK_LEAD_MS = 2 * MINUTE;
const NEEDED_FIELD = {
  boarded: 'childId',
  dropped_off: 'childId',
  delayed: 'delayMinutes',
  corrected: 'voids',
};
// Short transactions keep one snow day from holding up everyone else's alerts.
const RIDES_PER_TRANSACTION = 80;
const USUAL_RIDERS = 40;

const findMissingField = (posted) => {
  if (!posted.tripId && !(posted.routeId && posted.date))
    return 'tripId, or routeId with date, is required.';
  const needed = NEEDED_FIELD[posted.type];
  return needed && posted[needed] == null ? `${needed} is required for ${posted.type}.` : undefined;
};

const toEntry = (posted, fault, receivedAt) => {
  if (fault) return { result: { status: 'rejected', reason: 'invalid', message: fault } };
  const at = Date.parse(posted.at);
  return {
    posted,
    type: posted.type,
    receivedAt,
    at: at > receivedAt + MAX_CLOCK_LEAD_MS ? receivedAt : at,
  };
};

/**
 * A batch is judged whole although it is stored in parts: corrections go before the scans they
 * withdraw, wrong-bus scans before the end of any trip, and each trip's events in time order.
 */
const inStoringOrder = (entries) => {
  const isOnWrongBus = ({ ride, trip }) => Boolean(ride) && ride.tripId !== trip.id;
  const corrections = entries.filter(isCorrection);
  const others = entries.filter((entry) => !isCorrection(entry)).sort((a, b) => a.at - b.at);
  const trips = [...groupBy(others, ({ ride, trip }) => ride?.tripId ?? trip.id).values()];
  return [
    ...corrections,
    ...trips.sort((a, b) => b.some(isOnWrongBus) - a.some(isOnWrongBus)).flat(),
  ];
};

const intoParts = (entries) => {
  const parts = [];
  let room = 0;
  for (const entry of entries) {
    if (room <= 0) {
      parts.push([]);
      room = RIDES_PER_TRANSACTION;
    }
    const previous = parts.at(-1).at(-1);
    const isLoaded = previous?.trip === entry.trip && !previous.ride;
    parts.at(-1).push(entry);
    room -= entry.ride || isLoaded ? 1 : USUAL_RIDERS;
  }
  return parts;
};

/**
 * Stores a provider's events and gives each one's result, in order. `accepted` is given only after
 * the commit that holds the event and its alerts.
 *
 * @param {(event: unknown) => string | undefined} findFault checks one event against its schema
 */
export const acceptEvents = async (context, provider, events, findFault = () => undefined) => {
  const receivedAt = context.now();
  const entries = events.map((posted) =>
    toEntry(posted, findFault(posted) ?? findMissingField(posted), receivedAt)
  );
  const undecided = () => entries.filter(({ result }) => !result);

  const store = async (part) => {
    const results = await transact(context, (tx) => applyEvents(tx, provider, part));
    part.forEach((entry, place) => (entry.result = results[place]));
  };
  const laterParts = await urgently(async () => {
    await resolveEvents(context.db, provider, undecided());
    const [first, ...later] = intoParts(inStoringOrder(undecided()));
    if (first) await store(first);
    return later;
  });
  for (const part of laterParts) {
    await giveWay();
    await store(part);
  }
  return entries.map(({ result }, index) => {
    const id = events[index]?.id;
    return { id: typeof id === 'string' ? id : null, ...result };
  });
};
