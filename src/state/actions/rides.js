import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { parseISO } from 'date-fns/parseISO';

import { apply, applyRead } from '../applier/applier.js';
import { keepRides, withRideRange, withRides, withTimeline } from '../applier/changes.js';
import { get } from '../network/api.js';
import { fetchRides } from '../sync/reload.js';
import { openView } from '../sync/views.js';

/** @param {string} month `YYYY-MM` */
export const loadMonth = (month) =>
  openView('month', month, async () => {
    const range = { from: `${month}-01`, to: `${month}-${getDaysInMonth(parseISO(month))}` };
    await applyRead(
      () => fetchRides(range),
      (account, rides) => withRideRange(account, range, rides)
    );
  });

/** Loads one ride of any date, with its timeline. */
export const loadRide = (rideId) =>
  openView('ride', rideId, async () => {
    try {
      await applyRead(
        () => Promise.all([get(`/rides/${rideId}`), get(`/rides/${rideId}/events`)]),
        (account, [ride, events]) => withTimeline(withRides(account, [ride]), rideId, events)
      );
    } catch (error) {
      if (error.code !== 'not_found') throw error;
      apply((account) => keepRides(account, ({ id }) => id !== rideId));
      return 'gone';
    }
  });
