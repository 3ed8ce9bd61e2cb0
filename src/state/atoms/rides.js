import { atom } from 'jotai';
import { selectAtom } from 'jotai/utils';

import { accountField, loadsAtom } from './account.js';
import { outboxItemsAtom, sameItems } from './queued.js';
import { timezoneAtom } from './session.js';
import { memoize } from '../../../rules/memoize.js';
import { addDays, dateIn } from '../../../rules/time.js';

/** The rides that are always loaded, in days from today. */
export const RIDE_WINDOW = { from: -7, to: 31 };

const linkedChildrenAtom = accountField('children');
const storedRidesAtom = accountField('rides');
const routesAtom = accountField('routes');
const eventsAtom = accountField('events');
const dismissedAtom = accountField('dismissed');
export const decisionsAtom = outboxItemsAtom('decision');

/** The server's time, renewed often enough to notice midnight. */
export const coarseNowAtom = atom(Date.now());

export const todayAtom = atom((get) => dateIn(get(coarseNowAtom), get(timezoneAtom)));

export const childrenAtom = atom((get) => get(linkedChildrenAtom) ?? []);

export const childAtom = memoize((id) =>
  atom((get) => get(childrenAtom).find((child) => child.id === id) ?? null)
);

const overlay = (change) => {
  if (!change) return null;
  const { id, decision, reason, state, error } = change;
  if (state === 'failed') return { failedChange: { id, decision, error } };
  return {
    pendingChange: decision ?? 'undo',
    decision: decision && { id, decision, reason, mine: true, syncState: 'pending' },
  };
};

export const rideAtom = memoize((id) => {
  const storedAtom = atom((get) => get(storedRidesAtom)[id]);
  const routeAtom = atom((get) => get(routesAtom)[get(storedAtom)?.routeId]);
  const changeAtom = atom((get) => get(decisionsAtom).find(({ rideId }) => rideId === id));
  return atom((get) => {
    const ride = get(storedAtom);
    if (!ride) return null;
    const unchanged = { route: get(routeAtom), pendingChange: null, failedChange: null };
    return { ...ride, ...unchanged, ...overlay(get(changeAtom)) };
  });
});

const byTime = (a, b) =>
  Date.parse(a.scheduledAt) - Date.parse(b.scheduledAt) || (a.id < b.id ? -1 : 1);

/** The rides that pass a test, in time order. The list stays the same while they do. */
export const ridesWhere = (test) =>
  selectAtom(
    atom((get) =>
      Object.values(get(storedRidesAtom))
        .filter((ride) => test(ride, get))
        .sort(byTime)
        .map(({ id }) => get(rideAtom(id)))
    ),
    (rides) => rides,
    sameItems
  );

// A trip that nobody ever closed must not stay on Home for good.
const isUnderWay = (ride, get) =>
  ride.state === 'active' && ride.date >= addDays(get(todayAtom), -1);

export const isPinned = (ride, get) =>
  ride.childStatus === 'drop_off_missing' &&
  !get(dismissedAtom)[ride.id] &&
  ride.date >= addDays(get(todayAtom), RIDE_WINDOW.from);

export const activeRidesAtom = ridesWhere(isUnderWay);

export const todayRidesAtom = ridesWhere(
  (ride, get) => ride.date === get(todayAtom) || isUnderWay(ride, get) || isPinned(ride, get)
);

export const monthRidesAtom = memoize((month) => ridesWhere(({ date }) => date.startsWith(month)));

export const nextRideAtom = memoize((childId) => {
  const laterAtom = ridesWhere(
    (ride, get) => ride.childId === childId && ride.date > get(todayAtom)
  );
  return atom((get) => get(laterAtom)[0] ?? null);
});

const statusAtom = memoize((name) => atom((get) => get(loadsAtom)[name] ?? 'loading'));

export const monthStatusAtom = statusAtom;

export const rideStatusAtom = statusAtom;

export const timelineAtom = memoize((rideId) => {
  const storedAtom = atom((get) => get(eventsAtom)[rideId]);
  return atom((get) => {
    const status = get(rideStatusAtom(rideId));
    return {
      events: (get(storedAtom) ?? []).filter(({ facts }) => !facts.repeat),
      status: status === 'gone' ? 'loaded' : status,
    };
  });
});
