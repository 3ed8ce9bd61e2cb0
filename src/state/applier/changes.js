// Pure changes to the account. Each can be applied twice with no harm.
import { isBeyond, withRow } from './lists.js';
import { byOccurrence } from '../../../rules/rideStatus.js';

export const pickEntries = (object, test) =>
  Object.fromEntries(Object.entries(object).filter(([key, value]) => test(value, key)));

const sameRoute = (a, b) =>
  a?.name === b.name &&
  a.polyline === b.polyline &&
  a.expectsScan?.boarded === b.expectsScan?.boarded;

/** A route's line is long and serves many rides, so it is held once. */
export const withRides = (account, incoming) => {
  const rides = { ...account.rides };
  let { routes } = account;
  for (const { route, ...ride } of incoming) {
    rides[ride.id] = ride;
    if (!sameRoute(routes[route.id], route)) routes = { ...routes, [route.id]: route };
  }
  return { ...account, rides, routes };
};

/** Keeps the rides that pass a test, and nothing that only the others needed. */
export const keepRides = (account, test) => {
  const rides = pickEntries(account.rides, test);
  const routeIds = new Set(Object.values(rides).map(({ routeId }) => routeId));
  const ofKeptRide = (_, rideId) => rideId in rides;
  return {
    ...account,
    rides,
    routes: pickEntries(account.routes, ({ id }) => routeIds.has(id)),
    events: pickEntries(account.events, ofKeptRide),
    dismissed: pickEntries(account.dismissed, ofKeptRide),
  };
};

/** The server's list is the whole truth for its dates: a ride that it leaves out is gone. */
export const withRideRange = (account, { from, to }, rides) => {
  const ids = new Set(rides.map(({ id }) => id));
  const stays = ({ id, date }) => ids.has(id) || date < from || date > to;
  return keepRides(withRides(account, rides), stays);
};

export const withDecision = (account, rideId, decision) => {
  const ride = account.rides[rideId];
  if (!ride) return account;
  return { ...account, rides: { ...account.rides, [rideId]: { ...ride, decision } } };
};

const timed = (event) => ({ ...event, at: Date.parse(event.at) });

export const withTimeline = (account, rideId, events) => ({
  ...account,
  events: { ...account.events, [rideId]: events },
});

const withEvent = (account, event) => {
  const others = (account.events[event.rideId] ?? []).filter(({ id }) => id !== event.id);
  const events = [...others, event].sort((a, b) => byOccurrence(timed(a), timed(b)));
  return withTimeline(account, event.rideId, events);
};

/** A child keeps their colour, and a new one takes the first that is free. */
export const withChildren = (account, incoming) => {
  const colors = new Map(account.children?.map(({ id, colorIndex }) => [id, colorIndex]));
  const children = [...incoming].sort(
    (a, b) => a.firstName.localeCompare(b.firstName) || a.id.localeCompare(b.id)
  );
  const taken = new Set(children.map(({ id }) => colors.get(id)));
  const free = children.map((_, index) => index).filter((index) => !taken.has(index));
  const colored = (child) => ({ ...child, colorIndex: colors.get(child.id) ?? free.shift() });
  return { ...account, children: children.map(colored) };
};

/** Takes from a write's reply only what that write set: another may have overtaken it. */
export const withParentFields =
  (...names) =>
  (account, saved) => ({
    ...account,
    parent: {
      ...(account.parent ?? saved),
      ...pickEntries(saved, (_, key) => names.includes(key)),
    },
  });

export const withPreferences = (account, list) => ({
  ...account,
  preferences: Object.fromEntries(list.map(({ type, enabled }) => [type, enabled])),
});

/** True of a row that is about a linked child, or about no child. */
export const isLinkedIn =
  ({ children }) =>
  ({ childId }) =>
    !childId || !children || children.some(({ id }) => id === childId);

/** Drops all that is held about children whose guardianship has ended. */
export const withoutUnlinked = (account) => {
  const isLinked = isLinkedIn(account);
  const { rows } = account.alerts;
  if (Object.values(account.rides).every(isLinked) && rows.every(isLinked)) return account;
  const alerts = { ...account.alerts, rows: rows.filter(isLinked) };
  return { ...keepRides(account, isLinked), alerts };
};

const LISTS = { alert: 'alerts', message: 'messages' };

export const withFrame = (account, { kind, data }) => {
  if (kind === 'ride') return withRides(account, [data]);
  if (kind === 'event') return withEvent(account, data);
  const list = LISTS[kind];
  return list ? { ...account, [list]: withRow(account[list], data) } : account;
};

/** A change to a row too old to be held may have changed an unread count. */
export const callsForReload = (account, { kind, data }) =>
  kind === 'refresh' ||
  (kind in LISTS && account[LISTS[kind]].unreadOlder > 0 && isBeyond(account[LISTS[kind]], data));
