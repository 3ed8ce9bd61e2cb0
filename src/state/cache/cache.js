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
const CONTACT_DELAY_MS = 10 * SECOND;

const listOf = (row) => ({
  rows: [{ id: 'string', number: 'number', ...row }],
  hasOlder: 'boolean',
  unreadOlder: 'number',
});

const wordable = { type: 'string', at: 'string', facts: {} };

// Changes with every frame, so it is kept small and apart.
const storedContact = storedValue('lastContact', {
  clockOffset: 'number',
  heardAt: nullable('number'),
  positions: mapOf({ lat: 'number', lng: 'number', recordedAt: 'number' }),
});

const storedAccount = storedValue('cache', {
  format: (format) => format === FORMAT,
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

const saveContact = () =>
  storedContact.write({
    clockOffset: store.get(clockOffsetAtom),
    heardAt: store.get(heardAtAtom),
    positions: store.get(positionsAtom),
  });

export const saveCache = async () => {
  const account = store.get(accountAtom);
  if (!account.parent) return;
  await Promise.all([
    storedAccount.write({ format: FORMAT, account: bounded(account) }),
    saveContact(),
  ]);
};

export const readCache = async (parentId) => {
  const [cache, contact] = await Promise.all([storedAccount.read(), storedContact.read()]);
  return cache?.account.parent.id === parentId ? { account: cache.account, contact } : null;
};

export const restoreCache = ({ account, contact }) => {
  store.set(accountAtom, account);
  if (!contact) return;
  store.set(clockOffsetAtom, contact.clockOffset);
  store.set(heardAtAtom, contact.heardAt);
  store.set(positionsAtom, contact.positions);
};

export const eraseCache = () => Promise.all([storedAccount.write(null), storedContact.write(null)]);

const saveAfterChanges = (anAtom, save, delayMs) => {
  let timer = null;
  const unsubscribe = store.sub(anAtom, () => {
    timer ??= setTimeout(() => {
      timer = null;
      save();
    }, delayMs);
  });
  return () => {
    unsubscribe();
    clearTimeout(timer);
  };
};

/** Saves a while after a change, so that the screen never waits for the disk. */
export const keepCacheSaved = () => [
  saveAfterChanges(accountAtom, saveCache, CHANGE_DELAY_MS),
  saveAfterChanges(heardAtAtom, saveContact, CONTACT_DELAY_MS),
];
