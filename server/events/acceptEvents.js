import { applyEvents } from './applyEvents.js';
import { resolveEvents } from './resolveEvents.js';
import { intoRounds } from './storingOrder.js';
import { MINUTE } from '../../rules/durations.js';
import { transact } from '../db/transact.js';
import { giveWay, urgently } from '../turns.js';

export const MAX_CLOCK_LEAD_MS = 2 * MINUTE;
const NEEDED_FIELD = {
  boarded: 'childId',
  dropped_off: 'childId',
  delayed: 'delayMinutes',
  corrected: 'voids',
};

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
  const { partsAtOnce } = context.db.getExecutor().adapter;
  const laterRounds = await urgently(async () => {
    await resolveEvents(context.db, provider, undecided());
    const [first = [], ...later] = intoRounds(undecided(), partsAtOnce);
    await Promise.all(first.map(store));
    return later;
  });
  for (const parts of laterRounds) {
    await giveWay();
    await Promise.all(parts.map(store));
  }
  return entries.map(({ result }, index) => {
    const id = events[index]?.id;
    return { id: typeof id === 'string' ? id : null, ...result };
  });
};
