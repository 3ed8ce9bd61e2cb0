import polyline from '@mapbox/polyline';
import CheapRuler from 'cheap-ruler';

import { httpClient, signIn } from './clients.js';
import { MINUTE } from '../../rules/durations.js';
import { addDays, wallClock } from '../../rules/time.js';
import { createProvider } from '../../server/providers/createProvider.js';

const ORIGIN = [-93.6, 42];
const ruler = new CheapRuler(ORIGIN[1], 'meters');

/** A place on the straight routes, which run north from 0 to 6,000 m; or `east` metres off them. */
export const placeAt = (metres, east = 0) => {
  const [lng, lat] = ruler.offset(ORIGIN, east, metres);
  return { lat, lng };
};

const LINE = polyline.encode([0, 6000].map((metres) => [placeAt(metres).lat, placeAt(metres).lng]));
const NAMES = {
  depot: 'Depot Rd',
  oak: 'Oak & 3rd',
  elm: 'Elm & 9th',
  school: 'Lincoln Elementary',
};

// Buses are timetabled at 500 m a minute. Maya's and Leo's stop, oak, is 2,000 m along either route.
const METRES_A_MINUTE = 500;
const STOP_METRES = {
  north: { depot: 0, oak: 2000, elm: 4000, school: 6000 },
  homeward: { school: 0, oak: 2000, elm: 4000, depot: 6000 },
};
const HOME_STOPS = { maya: 'oak', leo: 'oak', jose: 'elm' };

const routeOf = (id, name) => ({
  id,
  name,
  polyline: LINE,
  stops: Object.entries(STOP_METRES[id]).map(([stopId, metres], sequence) => ({
    id: stopId,
    name: NAMES[stopId],
    ...placeAt(metres),
    sequence,
  })),
});

/** A zone where it is now between 9 and 10 in the morning, so that no test meets midnight. */
const morningZone = (now) => {
  const hoursAhead = ((9 - new Date(now).getUTCHours() + 35) % 24) - 11;
  return `Etc/GMT${hoursAhead > 0 ? '-' : '+'}${Math.abs(hoursAhead)}`;
};

const rosterFor = (phones) => ({
  parents: Object.entries({ ana: 'Ana', luis: 'Luis', renee: 'Renée', nora: 'Nora' }).map(
    ([id, displayName]) => ({ id, displayName, phone: phones[id] })
  ),
  children: [
    { id: 'maya', firstName: 'Maya', parentIds: ['ana', 'luis'] },
    { id: 'leo', firstName: 'Leo', parentIds: ['ana'] },
    { id: 'jose', firstName: 'José', parentIds: ['renee'] },
  ].map((child) => ({ ...child, schoolName: NAMES.school })),
  staff: [
    { id: 'rosa', role: 'driver', firstName: 'Rosa' },
    { id: 'sam', role: 'driver', firstName: 'Sam' },
    { id: 'devon', role: 'aide', firstName: 'Devon' },
  ],
  routes: [routeOf('north', 'North AM'), routeOf('homeward', 'North PM')],
});

const worldsOn = new WeakMap();

const expectOk = ({ status, body }) => {
  if (status !== 200) throw new Error(`The provider API refused: ${JSON.stringify(body)}`);
  return body;
};

/**
 * A provider with three families, a parent with no children, and one trip, `trip-1`, on bus 12.
 * Any other option is that trip's: see `addTrip`. With `trip: false` there is none.
 */
export const createWorld = async (server, { settings, trip = true, scans, ...firstTrip } = {}) => {
  const { now } = server.clock;
  const index = worldsOn.get(server) ?? 0;
  worldsOn.set(server, index + 1);
  const phones = Object.fromEntries(
    ['ana', 'luis', 'renee', 'nora'].map((name, place) => [
      name,
      `+1202${555 + index}010${place + 1}`,
    ])
  );
  const timezone = settings?.timezone ?? morningZone(now());
  const { apiKey, id } = await createProvider(server.db, { name: 'Lincoln Transport', timezone });
  const provider = httpClient(server.url, apiKey);
  const roster = rosterFor(phones);
  for (const route of roster.routes) route.scans = scans;
  let eventCount = 0;

  const world = {
    id,
    provider,
    apiKey,
    phones,
    timezone,
    roster,
    today: () => wallClock(now(), timezone).date,
    saveRoster: async (lists) => expectOk(await provider.post('/provider/roster', lists)),

    /** A trip that is at Maya's stop `minutesAway` from now, or at `date` and `time`. */
    tripFor: ({
      id: tripId = 'trip-1',
      minutesAway = 10,
      direction = 'pickup',
      riders = Object.keys(HOME_STOPS),
      date,
      time,
      ...rest
    } = {}) => {
      const routeId = direction === 'pickup' ? 'north' : 'homeward';
      const due = {
        ...wallClock(now() + minutesAway * MINUTE, timezone),
        ...(date && { date }),
        ...(time && { time }),
      };
      const timeAt = (stopId) => {
        const minutes = (STOP_METRES[routeId][stopId] - STOP_METRES[routeId].oak) / METRES_A_MINUTE;
        return wallClock(Date.parse(`${due.date}T${due.time}Z`) + minutes * MINUTE, 'UTC').time;
      };
      return {
        id: tripId,
        routeId,
        date: due.date,
        direction,
        vehicleNumber: '12',
        driverId: 'rosa',
        aideId: 'devon',
        rides: riders.map((childId) => ({
          childId,
          stopId: HOME_STOPS[childId],
          scheduledTime: timeAt(HOME_STOPS[childId]),
        })),
        stopTimes: Object.keys(STOP_METRES[routeId]).map((stopId) => ({
          stopId,
          time: timeAt(stopId),
        })),
        ...rest,
      };
    },
    addTrip: async (options) => {
      const added = world.tripFor(options);
      await world.saveRoster({ trips: [added] });
      return added;
    },

    /** An event on `trip-1`, now or `agoMs` ago, as the provider API takes it. */
    eventFor: (type, { agoMs = 0, ...extra } = {}) => ({
      id: `event-${++eventCount}`,
      tripId: 'trip-1',
      type,
      at: new Date(now() - agoMs).toISOString(),
      ...extra,
    }),
    postEvents: async (events) =>
      expectOk(await provider.post('/provider/events', { events })).results,
    /** Posts one event, and gives its result: `{id, status}`. */
    event: async (type, extra) => (await world.postEvents([world.eventFor(type, extra)]))[0],

    fixFor: (metres, { agoMs = 0, east, ...extra } = {}) => ({
      tripId: 'trip-1',
      ...placeAt(metres, east),
      recordedAt: new Date(now() - agoMs).toISOString(),
      ...extra,
    }),
    postFixes: async (positions) =>
      expectOk(await provider.post('/provider/positions', { positions })),
    /** Posts one fix, and gives `{accepted, rejected}`. Over 200 km/h from the last is refused. */
    fix: (metres, extra) => world.postFixes([world.fixFor(metres, extra)]),

    /** A parent's client, which can also list their `rides()`, find a child's `ride()` and read `alerts()`. */
    signIn: async (name, options) => {
      const parent = await signIn(server, phones[name], options);
      parent.rides = async () =>
        (
          await parent.get(
            `/me/rides?from=${addDays(world.today(), -7)}&to=${addDays(world.today(), 60)}`
          )
        ).body;
      parent.ride = async (firstName = 'Maya') => {
        const child = (await parent.get('/me/children')).body.find(
          (linked) => linked.firstName === firstName
        );
        return (await parent.rides()).find(({ childId }) => childId === child?.id);
      };
      parent.alerts = async (type) =>
        (await parent.get('/me/alerts?limit=200')).body
          .filter((alert) => !type || alert.type === type)
          .reverse();
      return parent;
    },
  };
  if (settings) expectOk(await provider.patch('/provider/settings', settings));
  await world.saveRoster(roster);
  if (trip) await world.addTrip(firstTrip);
  return world;
};
