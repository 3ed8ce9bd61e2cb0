import assert from 'node:assert/strict';
import { test } from 'node:test';

import { day, imported, PHONES, TERM } from './support/company.js';
import {
  everySheet,
  inTurn,
  MAYA_MOVED,
  replacing,
  rosterFolder,
  SECOND_ROUTE,
} from './support/folder.js';
import { HOUR } from '../../rules/durations.js';
import { runImport } from '../../server/import/runImport.js';

const moveStop = replacing('AM,1,Main & Spruce,37.4561', 'AM,1,Main & Spruce,37.45');
const STOP_MOVED = { stops: moveStop };

/** All that Ana can see of Maya's first ride. */
const viewOf = async (ana) => {
  const [ride] = await ana.rides();
  const eta = await ana.get(`/rides/${ride.id}/eta`);
  return {
    ride,
    eta: [eta.status, eta.body.recordedAt],
    events: (await ana.get(`/rides/${ride.id}/events`)).body,
    children: (await ana.get('/me/children')).body,
  };
};

const setOut = async (company, ana) => {
  await company.report('route_started', 'Harbor AM');
  const fix = {
    vehicleNumber: '12',
    lat: 37.4561,
    lng: -122.4306,
    recordedAt: new Date().toISOString(),
  };
  await company.client.post('/provider/positions', { positions: [fix] });
  await company.server.tick();
  const view = await viewOf(ana);
  assert.deepEqual(view.eta, [200, fix.recordedAt]);
  return view;
};

const changesTold = async (parent) =>
  (await parent.alerts())
    .filter(({ type }) => type === 'schedule_changed')
    .map(({ facts }) => [facts.date, facts.direction, ...Object.keys(facts.changes)]);

/** Imports in this process, and runs `meanwhile` between the planning and the first save. */
const importDuring = async (company, edits, meanwhile) => {
  let interruption;
  let printed = '';
  const post = async (path, body) => {
    if (path === '/provider/roster') await (interruption ??= meanwhile());
    return company.client.post(path, body);
  };
  const out = { write: (text) => (printed += text) };
  await runImport(rosterFolder(edits), TERM, { client: { ...company.client, post }, out });
  return { printed, result: await interruption };
};

test("a route's change waits for its bus, the rest is imported, and a rerun ends it", async (t) => {
  const { company, ana } = await imported(t);
  const before = await setOut(company, ana);
  const edits = { stops: inTurn(moveStop, replacing('15:12', '15:13')) };
  const held = /Held back while the bus is out:\n {2}Harbor AM \(line, stops\).*\nRun the same/;

  assert.match(await company.load(edits, '--dry-run'), held);
  const report = await company.load(edits);
  assert.match(report, held);
  assert.match(report, /Trips: 0 added, 10 changed[^]*Imported, except/);
  assert.deepEqual([await viewOf(ana), await changesTold(ana)], [before, []]);
  assert.deepEqual(await changesTold(await company.signIn(PHONES.renee)), [
    [day(0), 'dropoff', 'time'],
  ]);

  await company.report('route_completed', 'Harbor AM');
  const finished = await viewOf(ana);
  assert.match(await company.load(edits), /Imported\.\n$/);
  assert.deepEqual(await changesTold(ana), [[day(1), 'pickup', 'stop']]);
  const { ride, events } = await viewOf(ana);
  assert.deepEqual([ride.state, events], ['completed', finished.events]);
  assert.match(await company.load(edits), /Nothing to change/);
});

test('a bus that is out is spared by the import of a later term', async (t) => {
  const { company, ana } = await imported(t);
  const before = await setOut(company, ana);
  assert.match(await company.load(STOP_MOVED, '--from', day(14), '--to', day(18)), /Held back/);
  assert.deepEqual(await viewOf(ana), before);
});

test('a move to or from a waiting route waits with it, and keeps decisions', async (t) => {
  const { company, ana } = await imported(t);
  const tuesday = (await ana.rides())[2];
  await ana.skip(tuesday);
  await setOut(company, ana);
  const before = await ana.rides();
  const edits = { ...MAYA_MOVED, stops: inTurn(MAYA_MOVED.stops, moveStop) };
  assert.match(await company.load(edits), /Hill AM, with every change to its trips, as children/);
  assert.deepEqual(await ana.rides(), before);

  await company.report('route_completed', 'Harbor AM');
  await company.load(edits);
  const { id, vehicleNumber, decision } = (await ana.rides())[2];
  assert.deepEqual([id, vehicleNumber, decision.decision], [tuesday.id, '7', 'skipped']);
  assert.equal((await changesTold(ana)).length, 1);
});

const NAMES_CHANGED = {
  routes: replacing('Rosa', 'ROSA'),
  riders: inTurn(replacing('Maya,Harbor', 'Maia,Hill'), replacing('Luis,650-555-0102', ',')),
};

test("names and schools wait for the bus, but a guardian's removal does not", async (t) => {
  const { company, ana } = await imported(t);
  const luis = await company.signIn(PHONES.luis);
  const before = await setOut(company, ana);
  assert.match(
    await company.load(NAMES_CHANGED),
    /is out:\n {2}ROSA \(driver\): name\n {2}Maia \(00417\): name, school\n/
  );
  assert.deepEqual([await viewOf(ana), await luis.childNames()], [before, []]);

  await company.report('route_completed', 'Harbor AM');
  await company.load(NAMES_CHANGED);
  assert.deepEqual(await ana.childNames(), ['Maia']);
});

const LATE_STARTS = {
  'a moved stop': STOP_MOVED,
  "a driver's name": { routes: NAMES_CHANGED.routes },
  "a child's school": { riders: NAMES_CHANGED.riders },
  'a move to another route': MAYA_MOVED,
};

for (const [change, edits] of Object.entries(LATE_STARTS)) {
  test(`a trip that starts after the planning is spared ${change}`, async (t) => {
    const { company, ana } = await imported(t);
    const { printed, result } = await importDuring(company, edits, () => setOut(company, ana));
    assert.deepEqual(await viewOf(ana), result);
    assert.equal((await ana.rides()).length, 16);
    assert.match(printed, /Comparing again[^]*Imported/);
  });
}

test('a bus known only by its scans holds its route for some hours, and is not alerted', async (t) => {
  const { company } = await imported(t);
  await company.report('dropped_off', 'Harbor AM', { childId: '00417' });
  assert.match(await company.load(STOP_MOVED), /Held back[^]*Nothing was changed yet/);
  company.server.clock.advance(7 * HOUR);
  assert.match(await company.load(STOP_MOVED), /Imported\./);
  assert.deepEqual(await changesTold(await company.signIn(PHONES.luis)), [
    [day(1), 'pickup', 'stop'],
  ]);
});

test('a trip whose rider was scanned on another bus counts as started', async (t) => {
  const { company } = await imported(t, SECOND_ROUTE);
  await company.report('boarded', 'Hill AM', { childId: '00417' });
  const edits = { ...SECOND_ROUTE, stops: inTurn(SECOND_ROUTE.stops, replacing('07:25', '07:20')) };
  assert.match(await company.load(edits), /Trips: 0 added, 9 changed/);
  assert.match(await company.load(edits), /Nothing to change/);
});

test('a route renamed while its bus is out gets no second trip that day', async (t) => {
  const { company, ana } = await imported(t);
  const before = await setOut(company, ana);
  await company.load(everySheet(replacing('Harbor AM', 'Harbor Morning')));
  const { trips } = await company.roster({ from: day(0), to: day(1) });
  assert.deepEqual(
    trips.filter(({ direction }) => direction === 'pickup').map(({ routeId }) => routeId),
    ['Harbor AM', 'Harbor Morning']
  );
  assert.deepEqual(await viewOf(ana), before);
});
