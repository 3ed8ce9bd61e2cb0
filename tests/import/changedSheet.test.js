import assert from 'node:assert/strict';
import { test } from 'node:test';

import { day, imported, PHONES, TERM } from './support/company.js';
import {
  adding,
  addingChildren,
  EARLIER,
  everySheet,
  inTurn,
  MAYA_MOVED,
  replacing,
  rosterFolder,
} from './support/folder.js';
import { runImport } from '../../server/import/runImport.js';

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
    post: async (path, body) => {
      const reply = await company.client.post(path, body);
      if (path !== '/provider/roster') return reply;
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
  const report = await company.load(everySheet(replacing('Harbor AM', 'Harbor Morning')));
  assert.match(report, /- Harbor AM\n {2}\+ Harbor Morning/);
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
