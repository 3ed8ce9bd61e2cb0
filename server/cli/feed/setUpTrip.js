import { randomUUID } from 'node:crypto';

import { SECOND } from '../../../rules/durations.js';
import { dateIn, wallClock } from '../../../rules/time.js';

/** A script's trip as a roster trip that starts at `now`. */
export const tripStartingAt = (now, timezone, { rides = [], stopTimes = [], ...trip }) => {
  const date = dateIn(now, timezone);
  // A trip has one date, so a time across midnight is held at that day's edge.
  const timeOf = (second) => {
    const clock = wallClock(now + second * SECOND, timezone);
    if (clock.date === date) return clock.time;
    return clock.date < date ? '00:00' : '23:59';
  };
  return {
    ...trip,
    id: `feed-${randomUUID()}`,
    date,
    rides: rides.map(({ second, ...ride }) => ({ ...ride, scheduledTime: timeOf(second) })),
    ...(stopTimes.length > 0 && {
      stopTimes: stopTimes.map(({ stopId, second }) => ({ stopId, time: timeOf(second) })),
    }),
  };
};

/** Posts a script's roster with a new trip for now, and gives the trip's id. */
export const setUpTrip = async (client, { roster, trip }) => {
  const { timezone } = await client.get('/provider/settings');
  const timed = tripStartingAt(Date.now(), timezone, trip);
  await client.post('/provider/roster', { ...roster, trips: [timed] });
  return timed.id;
};
