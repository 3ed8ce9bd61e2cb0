import assert from 'node:assert/strict';
import { test } from 'node:test';

import { day, startCompany } from './support/company.js';
import { adding, inTurn, replacing } from './support/folder.js';
import { callsFor } from '../../server/import/calls.js';
import { Tally } from '../../server/import/plan/Tally.js';
import { createWorld } from '../support/world.js';

const placesIn = (stderr) => stderr.match(/\w+\.csv, row \d+, column "[\w ]+"/g);

const refusedAt = async (company, edits, places, ...flags) => {
  const before = await company.roster();
  const { code, stderr } = await company.tryImport(edits, ...flags);
  assert.deepEqual([code, placesIn(stderr)], [1, places], stderr);
  assert.deepEqual(await company.roster(), before);
  return stderr;
};

test("a dry run names each cell with another provider's phone, beside other errors", async (t) => {
  const company = await startCompany(t);
  const { phones } = await createWorld(company.server);
  const edits = {
    stops: replacing('07:31', 'soon'),
    riders: inTurn(
      replacing('650-555-0102', phones.ana),
      replacing('+1 650 555 0103', phones.nora)
    ),
  };
  const places = [
    'stops.csv, row 3, column "time"',
    ...[2, 3].map((row) => `riders.csv, row ${row}, column "phone 2"`),
    ...[4, 5].map((row) => `riders.csv, row ${row}, column "phone"`),
  ];
  const stderr = await refusedAt(company, edits, places, '--dry-run');
  assert.match(stderr, /is registered with another provider/);
  assert.doesNotMatch(stderr, /Nora|Lincoln/);
});

test("another provider's phone far down a long sheet saves no guardian", async (t) => {
  const company = await startCompany(t);
  const { phones } = await createWorld(company.server);
  const rider = (id, phone) =>
    `${id},Sam,Harbor Elementary,Harbor AM,Main & Correas,,Kim,650555${id},Lee,${phone}`;
  const many = Array.from({ length: 300 }, (_, at) => rider(at + 1000, `415555${at + 1000}`));
  const riders = adding(...many, rider(2000, phones.nora));
  await refusedAt(company, { riders }, ['riders.csv, row 306, column "phone 2"']);
});

test('cells that the server would refuse are named before anything is saved', async (t) => {
  const company = await startCompany(t);
  const edits = {
    routes: replacing('dropoff,12', 'dropoff,=" "'),
    riders: inTurn(
      replacing(/(?<=AM.*)650-555-0102/g, '+49 30 1234 5678 90123'),
      replacing(/(?<=AM.*)\+1 650 555 0103/g, '+49 3012')
    ),
  };
  await refusedAt(company, edits, [
    'routes.csv, row 3, column "bus"',
    'riders.csv, row 2, column "phone 2"',
    'riders.csv, row 4, column "phone"',
  ]);
});

test('a whole file swapped against the stops imported before needs --allow-swap', async (t) => {
  const company = await startCompany(t);
  await company.client.patch('/provider/settings', { timezone: 'Europe/Rome' });
  const inSicily = replacing('-122.', '15.');
  await company.load({ stops: inSicily });
  const swapped = { stops: inTurn(inSicily, replacing('lat,lng', 'lng,lat')) };
  const places = [2, 3, 4, 5, 6, 7, 8, 9].map((row) => `stops.csv, row ${row}, column "lat"`);
  assert.match(await refusedAt(company, swapped, places), /swapped: .* around 37.46/);
  assert.match(await company.load(swapped, '--allow-swap'), /Routes: 0 added, 2 changed/);
});

test('a route whose stops are all at one place is saved', async (t) => {
  const company = await startCompany(t);
  await company.load({ stops: replacing(/37\.\d+,-122\.\d+/g, '37.45,-122.43') });
  assert.equal((await company.roster()).routes.length, 2);
});

test('an imported trip that the API moved to another day is put back', async (t) => {
  const company = await startCompany(t);
  await company.load();
  const before = await company.roster();
  await company.client.post('/provider/roster', { trips: [{ ...before.trips[0], date: day(5) }] });
  await company.load();
  assert.deepEqual(await company.roster(), before);
});

test('an imported trip that was moved to another day, and ran, does not stop an import', async (t) => {
  const company = await startCompany(t);
  await company.load();
  const [trip] = (await company.roster()).trips;
  await company.client.post('/provider/roster', { trips: [{ ...trip, date: day(5) }] });
  await company.report('route_completed', trip.routeId, { date: day(5) });
  const before = await company.roster();
  assert.match(await company.load(), /Imported\.\n$/);
  assert.deepEqual(await company.roster(), before);
});

test('long routes that all pass children on are sent in calls that the server takes', () => {
  const routes = Array.from({ length: 110 }, (_, id) => ({ id, polyline: '?'.repeat(100_000) }));
  const step = routes.map(({ id }) => ({ id, routeId: id, trip: { rides: [] }, riderIds: [] }));
  const lists = { parents: [], children: [], staff: [], routes: routes.map((item) => ({ item })) };
  const bodies = callsFor({
    lists,
    steps: [step],
    tally: new Tally(),
    leaving: [],
    staying: [],
    changeId: 'term',
  }).map((call) => call());
  assert.ok(bodies.every((body) => JSON.stringify(body).length < 2 ** 20));
  assert.deepEqual(
    [bodies.flatMap((body) => body.routes), bodies.at(-1).trips.length],
    [routes, 110]
  );
  assert.deepEqual([bodies[0].changeId, bodies.at(-1).changeId], ['term routes', undefined]);
});
