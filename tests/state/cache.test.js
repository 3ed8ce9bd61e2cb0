import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitFor } from '../support/waitFor.js';
import { createScene, rideOf } from './support/scene.js';
import { DAY, MINUTE, SECOND } from '../../rules/durations.js';
import { addDays } from '../../rules/time.js';

const edited = (change) => (text) => {
  const cache = JSON.parse(text);
  change(cache);
  return JSON.stringify(cache);
};

const DAMAGE = {
  'cut off': (text) => text.slice(0, text.length / 2),
  'a list': () => '[1, 2]',
  'of another format': edited((cache) => (cache.format += 1)),
  'holding rides of another shape': edited((cache) => (cache.account.rides = { a: { on: 1 } })),
  'holding a null alert': edited((cache) => cache.account.alerts.rows.push(null)),
};

for (const [name, damage] of Object.entries(DAMAGE)) {
  test(`a cache that is ${name} is reloaded, and the outbox survives`, async (t) => {
    const { signIn, caughtUp } = await createScene(t, { minutesAway: 180 });
    const phone = await signIn('ana');
    phone.setAirplaneMode(true);
    phone.app.decideRide(rideOf(phone, 'Maya').id, 'skipped');
    await phone.app.saveCache();
    phone.kill();
    phone.device.storage.set('cache', damage(phone.device.storage.get('cache')));

    await phone.launch();
    assert.equal(phone.read('phaseAtom'), 'ready');
    assert.equal(phone.read('hasDataAtom'), false);
    phone.setAirplaneMode(false);

    await caughtUp(phone);
    assert.equal(rideOf(phone, 'Maya').childStatus, 'skipped');
  });
}

test('with every stored value damaged, the app opens and the parent is still signed in', async (t) => {
  const { signIn, caughtUp } = await createScene(t);
  const phone = await signIn('ana');
  phone.kill();
  for (const key of phone.device.storage.keys()) phone.device.storage.set(key, '{"cut');
  await phone.launch();
  await caughtUp(phone);
  assert.equal(phone.read('childrenAtom').length, 2);
});

test('a server that never answers gives cached data, its age and a retry', async (t) => {
  const { signIn, passTime } = await createScene(t);
  const phone = await signIn('ana');
  await phone.app.saveCache();
  phone.kill();
  const { intercept } = phone.radio;
  phone.radio.intercept = () => new Promise(() => {});
  passTime(30 * MINUTE);

  await phone.launch();
  assert.equal(rideOf(phone, 'Maya').childStatus, 'expected');
  assert.ok(phone.app.serverNow() - phone.read('lastHeardAtom') > 29 * MINUTE);
  passTime(11 * SECOND);
  await phone.reaches('loadStatusAtom', 'failed');
  assert.equal(phone.read('offlineAtom'), true);

  phone.radio.intercept = intercept;
  passTime(11 * SECOND);
  await phone.app.refresh();
  await phone.reaches('loadStatusAtom', 'loaded');
});

test('the cache stays bounded, and stores a route once', async (t) => {
  const { world, signIn } = await createScene(t);
  for (let day = 1; day <= 230; day++) {
    await world.addTrip({ id: `day-${day}`, minutesAway: (day * DAY) / MINUTE });
  }
  const phone = await signIn('ana');
  for (let day = 0; day <= 260; day += 26) {
    await phone.app.loadMonth(addDays(phone.read('todayAtom'), day).slice(0, 7));
  }
  assert.equal(Object.keys(phone.read('accountAtom').rides).length, 462);
  const { id, route } = rideOf(phone, 'Maya');

  await phone.app.saveCache();

  const text = phone.device.storage.get('cache');
  const { rides } = JSON.parse(text).account;
  assert.equal(Object.keys(rides).length, 400);
  assert.ok(id in rides);
  assert.equal(text.split(JSON.stringify(route.polyline)).length, 2);
});

test('a ride that left the schedule leaves the phone', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('luis');
  const { id } = rideOf(phone, 'Maya');
  await phone.app.loadRide(id);

  await world.provider.delete('/provider/trips/trip-1');

  await waitFor(() => phone.read('rideStatusAtom', id) === 'gone');
  assert.deepEqual(phone.read('accountAtom').routes, {});
});

test('a month that failed to load is loaded after a reconnect', async (t) => {
  const { signIn } = await createScene(t);
  const phone = await signIn('luis');
  phone.setAirplaneMode(true);
  await phone.app.loadMonth('2020-02');
  assert.equal(phone.read('monthStatusAtom', '2020-02'), 'failed');
  phone.setAirplaneMode(false);
  await waitFor(() => phone.read('monthStatusAtom', '2020-02') === 'loaded');
});
