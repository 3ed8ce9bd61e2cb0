import assert from 'node:assert/strict';
import { test } from 'node:test';

import { countRows } from '../../server/db/rows.js';
import { setUp, statusAndError } from '../support/setUp.js';
import { createWorld } from '../support/world.js';

const readRoster = async (world) =>
  (await world.provider.get(`/provider/roster?from=${world.today()}&to=${world.today()}`)).body;

test('the roster reads back as it was posted, and posting that again changes nothing', async (t) => {
  const { world, ana } = await setUp(t, { scans: 'both', time: '11:00' });
  const roster = await readRoster(world);
  assert.deepEqual(roster, {
    ...world.roster,
    trips: [{ ...world.tripFor({ time: '11:00' }), state: 'scheduled' }],
  });
  const { seq } = (await ana.get('/me/cursor')).body;
  assert.deepEqual(await world.saveRoster(roster), {
    parents: 4,
    children: 3,
    staff: 3,
    routes: 2,
    trips: 1,
  });
  assert.equal((await ana.get('/me/cursor')).body.seq, seq);
});

test("a parent's rides carry only their own child's stop, with instants in the provider's zone", async (t) => {
  const { world, ana } = await setUp(t, {
    settings: { timezone: 'America/Los_Angeles' },
    trip: false,
  });
  for (const date of ['2027-03-15', '2027-03-12']) {
    await world.addTrip({ id: date, date, time: '07:00', riders: ['maya', 'jose'] });
  }
  const rides = (await ana.get('/me/rides?from=2027-03-12&to=2027-03-15')).body;
  assert.deepEqual(
    rides.map(({ cutoffAt }) => cutoffAt),
    ['2027-03-12T14:00:00.000Z', '2027-03-15T13:00:00.000Z']
  );
  assert.deepEqual(
    [rides[0].stop.name, rides[0].route.name, rides[0].driver],
    ['Oak & 3rd', 'North AM', { firstName: 'Rosa', photoUrl: null }]
  );
  assert.doesNotMatch(JSON.stringify(rides), /Elm|José/);
  assert.equal((await ana.get('/me/rides?from=2027-01-01&to=2027-04-03')).status, 200);
  for (const range of ['from=2027-01-01&to=2027-04-04', 'from=2027-01-02&to=2027-01-01']) {
    assert.deepEqual(statusAndError(await ana.get(`/me/rides?${range}`)), [400, 'invalid']);
  }
});

test('one bad item names itself and keeps the whole call out', async (t) => {
  const { world } = await setUp(t);
  const before = await readRoster(world);
  const staff = [{ id: 'new', role: 'aide', firstName: 'Kim' }];
  const ride = { childId: 'maya', stopId: 'oak', scheduledTime: '07:00' };
  const faults = [
    [
      { trips: [world.tripFor({ driverId: 'nobody' })] },
      /trips.0.driverId: there is no staff member "nobody"/,
    ],
    [
      { trips: [world.tripFor({ rides: [{ ...ride, stopId: 'pine' }] })] },
      /trips.0.rides.stopId.*"pine"/,
    ],
    [
      { trips: [world.tripFor({ rides: [ride, ride] })] },
      /trips.0.rides has the childId "maya" twice/,
    ],
    [{ children: [{ ...world.roster.children[0], parentIds: ['ghost'] }] }, /children.0.parentIds/],
    [{ routes: [{ ...world.roster.routes[0], polyline: '' }] }, /routes.0.polyline/],
    [{ trip: [] }, /trip is not a known field/],
  ];
  for (const [lists, message] of faults) {
    const reply = await world.provider.post('/provider/roster', { staff, ...lists });
    assert.equal(reply.status, 400);
    assert.match(reply.body.message, message);
  }
  assert.deepEqual(await readRoster(world), before);
});

test('a phone serves one parent, but two may swap theirs', async (t) => {
  const { server, world } = await setUp(t);
  const other = await createWorld(server);
  const [ana, luis] = world.roster.parents;
  for (const phone of [luis.phone, other.phones.ana]) {
    const reply = await world.provider.post('/provider/roster', { parents: [{ ...ana, phone }] });
    assert.deepEqual(statusAndError(reply), [409, 'phone_in_use']);
  }
  await world.saveRoster({
    parents: [
      { ...ana, phone: luis.phone },
      { ...luis, phone: ana.phone },
    ],
  });
  assert.equal((await world.signIn('ana')).tokens.parent.displayName, 'Luis');
});

test('a child who has been scanned is not lost by a roster that drops them', async (t) => {
  const { world, ana } = await setUp(t);
  await world.event('boarded', { childId: 'maya' });
  await world.addTrip({ riders: ['jose'] });
  assert.deepEqual(
    (await ana.rides()).map(({ childStatus }) => childStatus),
    ['on_board']
  );
});

test('a child added to a running trip gets an active ride', async (t) => {
  const { world, ana } = await setUp(t, { riders: ['jose'] });
  await world.event('route_started');
  await world.addTrip();
  assert.equal((await ana.ride()).state, 'active');
});

test('a trip that has started cannot be removed, and skipStarted leaves it as it is', async (t) => {
  const { world, ana } = await setUp(t);
  await world.event('route_started');
  assert.deepEqual(statusAndError(await world.provider.delete('/provider/trips/trip-1')), [
    409,
    'trip_started',
  ]);
  await world.saveRoster({
    trips: [world.tripFor({ vehicleNumber: '7', riders: [] })],
    skipStarted: true,
  });
  assert.equal((await ana.ride()).vehicleNumber, '12');
});

test('removing people leaves nothing about them in any table', async (t) => {
  const { server, world, ana } = await setUp(t, {
    settings: { messagingEnabled: true, cutoffMinutes: 0 },
  });
  const ride = await ana.ride();
  await ana.put(`/rides/${ride.id}/decision`, { decision: 'skipped', reason: 'Dentist' });
  await ana.post('/me/messages', { id: 'm', body: 'Private words' });
  await world.event('dropped_off', { childId: 'maya', stopId: 'elm' });

  const everything = async () => {
    const tables = await server.db.introspection.getTables();
    return JSON.stringify(
      await Promise.all(tables.map(({ name }) => server.db.selectFrom(name).selectAll().execute()))
    );
  };
  assert.match(await everything(), /Maya/);
  assert.equal((await world.provider.delete('/provider/children/maya')).status, 204);
  assert.doesNotMatch(await everything(), new RegExp(`maya|Dentist|${ride.childId}`, 'i'));
  assert.equal((await world.provider.delete('/provider/parents/ana')).status, 204);
  assert.doesNotMatch(
    await everything(),
    new RegExp(`"Ana"|Private|${world.phones.ana.slice(1)}|${ana.tokens.parent.id}`)
  );
  assert.equal(await countRows(server.db.selectFrom('rides')), 2);
});
