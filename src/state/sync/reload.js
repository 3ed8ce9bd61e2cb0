import { addDays, dateIn } from '../../../rules/time.js';
import { applyRead } from '../applier/applier.js';
import { withChildren, withPreferences, withRideRange } from '../applier/changes.js';
import { listFromPage } from '../applier/lists.js';
import { accountAtom, EMPTY_LIST } from '../atoms/account.js';
import { RIDE_WINDOW } from '../atoms/rides.js';
import { MAX_ROWS } from '../cache/cache.js';
import { serverNow, setServerTime } from '../clock.js';
import { get } from '../network/api.js';
import { LONG_TIMEOUT_MS } from '../network/http.js';
import { store } from '../store.js';

export const PAGE_ROWS = 50;

export const fetchRides = ({ from, to }) =>
  get(`/me/rides?from=${from}&to=${to}`, { timeoutMs: LONG_TIMEOUT_MS });

export const fetchPage = async (list, limit, before) => ({
  limit,
  rows: await get(`/me/${list}?limit=${limit}${before ? `&before=${before}` : ''}`),
});

/** The two things that the server gives before the notice is accepted. */
export const loadProfile = () =>
  applyRead(
    () => Promise.all([get('/me'), get('/me/provider')]),
    (account, [parent, provider]) => ({ ...account, parent, provider })
  );

// A child who is no longer linked goes at once, even if the rest then fails. On a first load the
// children wait for their rides.
const loadChildren = () =>
  applyRead(
    () => get('/me/children'),
    (account, children) => (account.children ? withChildren(account, children) : account)
  );

const fetchEverything = async ({ provider, ...account }) => {
  const today = dateIn(serverNow(), provider.timezone);
  const range = { from: addDays(today, RIDE_WINDOW.from), to: addDays(today, RIDE_WINDOW.to) };
  const newest = (list) =>
    fetchPage(list, Math.min(MAX_ROWS, account[list].rows.length + PAGE_ROWS));
  const [rides, preferences, unread, alerts, messages] = await Promise.all([
    fetchRides(range),
    get('/me/alert-preferences'),
    get('/me/unread'),
    newest('alerts'),
    provider.messagingEnabled && newest('messages'),
  ]);
  return { range, rides, preferences, unread, alerts, messages };
};

const withEverything = (account, { range, rides, preferences, unread, alerts, messages }) => ({
  ...withPreferences(withRideRange(account, range, rides), preferences),
  alerts: listFromPage(alerts, unread.alerts),
  messages: messages ? listFromPage(messages, unread.messages) : EMPTY_LIST,
});

/** A row's number is that of its frame, so a first load raises no notification. */
const startingAt = (account, seq) => ({
  ...account,
  seq,
  announced: account.announced ?? { alerts: seq, messages: seq },
});

/** Loads all that the app holds. With no frame number yet, it takes one first. */
export const loadEverything = async () => {
  const known = store.get(accountAtom);
  if (!known.parent?.acceptedAt && !(await loadProfile())[0].acceptedAt) return;
  const cursor = known.seq === null ? await get('/me/cursor') : null;
  if (cursor) setServerTime(cursor.now);
  const [children] = await Promise.all([loadChildren(), loadProfile()]);
  await applyRead(
    () => fetchEverything(store.get(accountAtom)),
    (account, reply) => {
      const loaded = withEverything(withChildren(account, children), reply);
      return cursor ? startingAt(loaded, cursor.seq) : loaded;
    }
  );
};
