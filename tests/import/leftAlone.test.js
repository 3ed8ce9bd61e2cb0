import assert from 'node:assert/strict';
import { test } from 'node:test';

import { day, imported, startCompany } from './support/company.js';
import { EARLIER, MAYA_MOVED, SECOND_ROUTE } from './support/folder.js';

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

test('a trip with a scan counts as started, though its start was never reported', async (t) => {
  const { company } = await imported(t);
  const scan = { id: 's-1', type: 'boarded', childId: '00417', at: new Date().toISOString() };
  await company.client.post('/provider/events', {
    events: [{ ...scan, routeId: 'Harbor AM', date: day(0) }],
  });
  assert.match(await company.load(EARLIER), /9 changed[^]*1 trip already started/);
  assert.match(await company.load(EARLIER), /Nothing to change/);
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
