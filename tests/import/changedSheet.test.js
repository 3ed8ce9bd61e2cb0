import assert from 'node:assert/strict';
import { test } from 'node:test';

import { day, PHONES, startCompany, TERM } from './support/company.js';
import {
  adding,
  addingChildren,
  everySheet,
  inTurn,
  replacing,
  rosterFolder,
} from './support/folder.js';
import { runImport } from '../../server/import/runImport.js';

const EARLIER = { stops: replacing('07:25', '07:20') };
const SECOND_ROUTE = {
  routes: adding('Hill AM,pickup,7,Omar,'),
  stops: adding('Hill AM,1,Hilltop,37.47,-122.43,07:30', 'Hill AM,2,School,37.464,-122.437,07:45'),
};
const MAYA_MOVED = {
  ...SECOND_ROUTE,
  riders: replacing('Harbor AM,Main & Spruce', 'Hill AM,Hilltop'),
};

const imported = async (t, edits) => {
  const company = await startCompany(t);
  await company.load(edits);
  return { company, ana: await company.signIn(PHONES.ana) };
};

const skipsOf = async (parent) =>
  (await parent.rides()).filter(({ decision }) => decision).map(({ id }) => id);

test('a new time keeps decisions, and tells only its parents, once', async (t) => {
  const { company, ana } = await imported(t);
  const renee = await company.signIn(PHONES.renee);
  const tuesday = (await ana.rides())[2];
  await ana.skip(tuesday);

  assert.match(await company.load(EARLIER), /Maya \(00417\): 10 changed \(time\)/);
  const [alert, ...more] = await ana.alerts();
  assert.match(alert.body, /New time: 7:20 AM \(was 7:25 AM\)\. 10 rides changed in all/);
  assert.deepEqual([alert.facts.date, more], [day(0), []]);
  assert.deepEqual(await skipsOf(ana), [tuesday.id]);
  assert.deepEqual(await renee.alerts(), []);
});

test('a change that is undone and made again is told each time', async (t) => {
  const { company, ana } = await imported(t);
  const withoutFriday = { riders: replacing('Mon Wed Fri', 'Mon Wed') };
  for (const edits of [withoutFriday, {}, withoutFriday]) await company.load(edits);
  const told = (await ana.alerts()).map(({ facts }) => [facts.removed, facts.date]);
  assert.deepEqual(told, [
    [true, day(4)],
    [true, day(4)],
  ]);
});

test('an import cut off after any call is finished by the next, and tells once', async (t) => {
  const riders = addingChildren(300);
  const { company, ana } = await imported(t, { riders });
  const dir = rosterFolder({ riders, routes: replacing(',12,', ',14,') });
  const loseFirstReply = {
    ...company.client,
    post: async (...call) => {
      await company.client.post(...call);
      throw new Error('cut off');
    },
  };

  let cuts = 0;
  const attempt = () => runImport(dir, TERM, { client: loseFirstReply, out: { write: () => {} } });
  while (await attempt().catch(({ message }) => message === 'cut off' || assert.fail(message))) {
    cuts += 1;
  }
  assert.ok(cuts > 2);
  assert.ok((await company.roster()).trips.every(({ vehicleNumber }) => vehicleNumber === '14'));
  const told = (await ana.alerts()).map(({ facts }) => [facts.date, facts.direction]);
  assert.deepEqual(told, [[day(0), 'pickup']]);
});

test('inserting, renumbering and respelling stops alerts nobody', async (t) => {
  const { company, ana } = await imported(t);
  const respell = replacing('Main & Spruce', 'Main St & Spruce St');
  const insert = adding('Harbor AM,1,Depot,37.45,-122.43,07:10');
  await company.load({
    stops: inTurn(respell, replacing(/(?<=AM,\d)/g, '0'), insert),
    riders: respell,
  });
  assert.equal((await ana.rides())[0].stop.name, 'Main St & Spruce St');
  assert.deepEqual(await ana.alerts(), []);
});

test('a stop that moves and gets a new time is told in one alert, with both', async (t) => {
  const { company, ana } = await imported(t);
  await company.load({ stops: replacing('37.4561,-122.4306,07:25', '37.45,-122.4306,07:20') });
  const told = (await ana.alerts()).map(({ facts }) => Object.keys(facts.changes).sort());
  assert.deepEqual(told, [['stop', 'time']]);
});

test('a child moved to another route keeps their decisions, and is told the new bus', async (t) => {
  const { company, ana } = await imported(t);
  const [monday] = await ana.rides();
  await ana.skip(monday);
  await company.load(MAYA_MOVED);
  assert.deepEqual(await skipsOf(ana), [monday.id]);
  const [alert, ...more] = await ana.alerts();
  assert.match(alert.body, /New bus: 7 \(was 12\)/);
  assert.deepEqual(more, []);
});

test('a renamed route keeps decisions and alerts nobody', async (t) => {
  const { company, ana } = await imported(t);
  const [monday] = await ana.rides();
  await ana.skip(monday);
  await company.load(everySheet(replacing('Harbor AM', 'Harbor Morning')));
  assert.equal((await company.roster()).trips.length, 20);
  assert.deepEqual([await skipsOf(ana), await ana.alerts()], [[monday.id], []]);
});

test('a day added to --except loses its trips, and its parents are told once', async (t) => {
  const { company, ana } = await imported(t);
  await company.load({}, '--except', `${day(7)}..${day(8)}`);
  assert.equal((await company.roster()).trips.length, 16);
  const told = (await ana.alerts()).map(({ facts }) => [facts.date, facts.ridesChanged]);
  assert.deepEqual(told, [[day(7), 3]]);
});

test('a trip that has started is neither changed nor removed', async (t) => {
  const { company, ana } = await imported(t);
  await company.run('trip', 'start', 'Harbor AM', '--date', day(0));
  const started = async () => (await company.roster()).trips.find((t) => t.state === 'active');
  const before = await started();

  assert.match(await company.load(EARLIER), /1 trip already started/);
  assert.equal((await ana.alerts()).at(-1).facts.date, day(1));
  await company.load(EARLIER, '--except', day(0));
  assert.deepEqual(await started(), before);
});

for (const route of ['Harbor AM', 'Hill AM']) {
  test(`a move waits for the next day once ${route} has left`, async (t) => {
    const { company, ana } = await imported(t, SECOND_ROUTE);
    await company.run('trip', 'start', route, '--date', day(0));
    await company.load(MAYA_MOVED);
    const mornings = (await ana.rides()).filter(({ direction }) => direction === 'pickup');
    assert.deepEqual(
      mornings.slice(0, 2).map(({ date, vehicleNumber }) => [date, vehicleNumber]),
      [
        [day(0), '12'],
        [day(1), '7'],
      ]
    );
    assert.match(await company.load(MAYA_MOVED), /Nothing to change/);
  });
}

test('days in the past are left as they were', async (t) => {
  const company = await startCompany(t);
  const past = { from: day(-28), to: day(-24) };
  await company.load({}, '--from', past.from);
  const { trips } = await company.roster(past);
  await company.load(EARLIER, '--from', past.from);
  assert.equal(trips.length, 10);
  assert.deepEqual((await company.roster(past)).trips, trips);
});

test('trips made through the API are not changed, removed or doubled', async (t) => {
  const company = await startCompany(t);
  await company.load({}, '--except', day(1));
  const { state, ...model } = (await company.roster()).trips.find((t) => t.direction === 'pickup');
  const own = [1, 5].map((offset) => ({ ...model, id: `own-${offset}`, date: day(offset) }));
  await company.client.post('/provider/roster', { trips: own });

  await company.load(EARLIER);
  const { trips } = await company.roster();
  assert.deepEqual(
    trips.filter(({ direction, date }) => direction === 'pickup' && [1, 5].map(day).includes(date)),
    own.map((trip) => ({ ...trip, state }))
  );
});
