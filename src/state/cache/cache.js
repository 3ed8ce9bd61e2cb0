import { mapOf, nullable, storedValue } from './storage.js';
import { SECOND } from '../../../rules/durations.js';
import { daysBetween } from '../../../rules/time.js';
import { keepRides } from '../applier/changes.js';
import { newestOf } from '../applier/lists.js';
import { accountAtom } from '../atoms/account.js';
import { clockOffsetAtom, heardAtAtom } from '../atoms/connection.js';
import { decisionsAtom, todayAtom } from '../atoms/rides.js';
import { positionsAtom } from '../atoms/tracking.js';
import { store } from '../store.js';

/** Raise it when the account's shape changes: older caches are then reloaded, not read. */
const FORMAT = 1;

// Android cannot read back a value of over 2 MB.
const MAX_RIDES = 400;
const MAX_TIMELINES = 40;
export const MAX_ROWS = 200;

const CHANGE_DELAY_MS = SECOND / 4;
const POSITION_DELAY_MS = 10 * SECOND;

const listOf = (row) => ({
  rows: [{ id: 'string', number: 'number', ...row }],
  hasOlder: 'boolean',
  unreadOlder: 'number',
});

const wordable = { type: 'string', at: 'string', facts: {} };

const stored = storedValue('cache', {
  format: (format) => format === FORMAT,
  clockOffset: 'number',
  heardAt: nullable('number'),
  positions: mapOf({ lat: 'number', lng: 'number', recordedAt: 'number' }),
  account: {
    seq: nullable('number'),
    parent: { id: 'string' },
    provider: nullable({ timezone: 'string' }),
    preferences: mapOf('boolean'),
    children: nullable([{ id: 'string', firstName: 'string', colorIndex: 'number' }]),
    rides: mapOf({ id: 'string', date: 'string', scheduledAt: 'string', stop: {} }),
    routes: mapOf({ polyline: 'string' }),
    events: mapOf([wordable]),
    alerts: listOf(wordable),
    messages: listOf({ body: 'string', sentAt: 'string' }),
    announced: nullable({ alerts: 'number', messages: 'number' }),
    dismissed: mapOf('boolean'),
  },
});

/** The rides nearest to today, those with a change in the outbox, and the newest of each list. */
const bounded = (account) => {
  const today = store.get(todayAtom);
  const nearest = Object.values(account.rides)
    .map(({ id, date }) => ({ id, days: Math.abs(daysBetween(today, date)) }))
    .sort((a, b) => a.days - b.days)
    .slice(0, MAX_RIDES)
    .map(({ id }) => id);
  const kept = new Set([...nearest, ...store.get(decisionsAtom).map(({ rideId }) => rideId)]);
  const timelines = nearest.filter((id) => account.events[id]).slice(0, MAX_TIMELINES);
  return {
    ...keepRides(account, ({ id }) => kept.has(id)),
    events: Object.fromEntries(timelines.map((id) => [id, account.events[id]])),
    alerts: newestOf(account.alerts, MAX_ROWS),
    messages: newestOf(account.messages, MAX_ROWS),
  };
};

export const saveCache = async () => {
  const account = store.get(accountAtom);
  if (!account.parent) return;
  await stored.write({
    format: FORMAT,
    clockOffset: store.get(clockOffsetAtom),
    heardAt: store.get(heardAtAtom),
    positions: store.get(positionsAtom),
    account: bounded(account),
  });
};

export const readCache = async (parentId) => {
  const cache = await stored.read();
  return cache?.account.parent.id === parentId ? cache : null;
};

export const restoreCache = ({ clockOffset, heardAt, positions, account }) => {
  store.set(clockOffsetAtom, clockOffset);
  store.set(heardAtAtom, heardAt);
  store.set(positionsAtom, positions);
  store.set(accountAtom, account);
};

export const eraseCache = () => stored.write(null);

const saveAfterChanges = (anAtom, delayMs) => {
  let timer = null;
  const unsubscribe = store.sub(anAtom, () => {
    timer ??= setTimeout(() => {
      timer = null;
      saveCache();
    }, delayMs);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};

/** Saves a while after a change, so that the screen never waits for the disk. */
export const keepCacheSaved = () => [
  saveAfterChanges(accountAtom, CHANGE_DELAY_MS),
  saveAfterChanges(heardAtAtom, POSITION_DELAY_MS),
];
