import assert from 'node:assert/strict';
import { test } from 'node:test';

import { day, PHONES, startCompany } from './support/company.js';
import { adding, addingChildren, everySheet, inTurn, replacing } from './support/folder.js';

test('the sample gives a trip a route and school day, and each parent their rides', async (t) => {
  const company = await startCompany(t);
  assert.match(await company.load({}, '--except', day(2)), /9 school days[^]*Trips: 18 added/);

  const { trips, children, parents } = await company.roster();
  assert.deepEqual(
    [...new Set(trips.map(({ date }) => date))].sort(),
    [0, 1, 3, 4, 7, 8, 9, 10, 11].map(day)
  );
  assert.ok(trips.every(({ stopTimes }) => stopTimes.length === 4));
  assert.deepEqual(children.map(({ id }) => id).sort(), ['00417', '00533']);
  assert.deepEqual(parents.map(({ phone }) => phone).sort(), Object.values(PHONES));

  const rides = await (await company.signIn(PHONES.luis)).rides();
  const summary = (ride) => [ride.date, ride.scheduledTime, ride.stop.name, ride.aide?.firstName];
  assert.deepEqual(rides.slice(0, 4).map(summary), [
    [day(0), '07:25', 'Main & Spruce', 'Devon'],
    [day(0), '15:24', 'Main & Spruce', undefined],
    [day(1), '07:25', 'Main & Spruce', 'Devon'],
    [day(3), '07:25', 'Main & Spruce', 'Devon'],
  ]);
  assert.deepEqual(await (await company.signIn(PHONES.renee)).childNames(), ['José']);
});

test('a dry run shows what would be added and changes nothing', async (t) => {
  const company = await startCompany(t);
  const before = await company.roster();
  const report = await company.load({}, '--dry-run');
  assert.match(report, /Children: 2 added, 0 changed, 0 removed\n {2}\+ Maya \(00417\)/);
  assert.match(report, /Maya \(00417\): 16 added/);
  assert.deepEqual(await company.roster(), before);
});

test('all errors come at once, with file, row and column, and nothing is changed', async (t) => {
  const company = await startCompany(t);
  const before = await company.roster();
  const { code, stderr } = await company.tryImport({
    routes: replacing('dropoff', 'home'),
    stops: replacing('07:31', 'soon'),
    riders: inTurn(replacing(/(?<=AM.*)\+1 650 555 0103/g, '6.51E+09'), replacing('PM,Kel', 'PM,')),
  });
  assert.equal(code, 1);
  assert.deepEqual(stderr.match(/\w+\.csv, row \d+, column "\w+"/g), [
    'routes.csv, row 3, column "direction"',
    'stops.csv, row 3, column "time"',
    'riders.csv, row 4, column "phone"',
    'riders.csv, row 5, column "stop"',
  ]);
  assert.deepEqual(await company.roster(), before);
});

test('importing again changes nothing and sends no phone anything', async (t) => {
  const company = await startCompany(t);
  await company.load();
  const ana = await company.signIn(PHONES.ana);
  const before = [await company.roster(), await ana.cursor()];
  assert.match(await company.load(), /Nothing to change/);
  assert.deepEqual([await company.roster(), await ana.cursor()], before);
});

test('siblings share a guardian by phone number, however it is typed', async (t) => {
  const company = await startCompany(t);
  const riders = adding('7,Leo,Harbor Elementary,Harbor AM,Main & Spruce,,Ana R.,650.555.0101,,');
  await company.load({ riders });
  assert.deepEqual((await (await company.signIn(PHONES.ana)).childNames()).sort(), ['Leo', 'Maya']);
});

test('--country says how numbers without + are read', async (t) => {
  const company = await startCompany(t);
  const riders = inTurn(replacing('(650) 555-0101', '07700 900123'), replacing(',650-', ',+1650-'));
  await company.load({ riders }, '--country', 'gb');
  assert.ok((await company.roster()).parents.some(({ phone }) => phone === '+447700900123'));
});

test('a school year, longer than one API range, is imported with progress', async (t) => {
  const company = await startCompany(t);
  const year = [{ riders: addingChildren(30) }, '--to', day(300)];
  assert.match(await company.load(...year), /Saving… 100%/);
  assert.equal((await company.roster({ from: day(294), to: day(300) })).trips.length, 10);
  assert.match(await company.load(...year), /Nothing to change/);
});

test('a route is named to `schoolbus trip` as in the sheet, even at the longest', async (t) => {
  const company = await startCompany(t);
  const long = 'Ñ'.repeat(61);
  await company.load(everySheet(replacing(/Harbor(?= [AP]M)/g, long)));
  assert.equal((await company.run('trip', 'start', `${long} PM`, '--date', day(0))).code, 0);
  const started = (await company.roster()).trips.filter(({ state }) => state === 'active');
  assert.deepEqual(
    started.map(({ routeId, date }) => [routeId, date]),
    [[`${long} PM`, day(0)]]
  );
});
