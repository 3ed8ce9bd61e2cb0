import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitFor } from '../support/waitFor.js';
import { createScene, rideOf } from './support/scene.js';
import { MINUTE } from '../../rules/durations.js';

const postDelays = ({ server, world }, count) => {
  const events = Array.from({ length: count }, (_, index) => ({
    id: `delay-${index}`,
    tripId: 'trip-1',
    type: 'delayed',
    delayMinutes: 5 + index,
    at: new Date(server.clock.now() - count + index).toISOString(),
  }));
  return world.provider.post('/provider/events', { events });
};

test('the inbox pages with no hole, and counts what it has not fetched', async (t) => {
  const scene = await createScene(t);
  await scene.world.signIn('luis');
  await postDelays(scene, 130);
  const phone = await scene.signIn('luis');
  assert.equal(phone.read('unreadAlertCountAtom'), 130);

  while (phone.read('olderAlertsAtom') === 'more') await phone.app.loadOlderAlerts();

  assert.equal(new Set(phone.read('alertsAtom').map(({ id }) => id)).size, 130);
  assert.equal(phone.read('unreadAlertCountAtom'), 130);
});

test('read marks made offline survive a restart and reach the other device', async (t) => {
  const { world, signIn, caughtUp } = await createScene(t);
  const [phone, tablet] = [await signIn('ana'), await signIn('ana')];
  await world.event('route_started');
  await world.event('boarded', { childId: 'maya' });
  await world.event('boarded', { childId: 'leo' });
  await phone.reaches('unreadAlertCountAtom', 4);
  await phone.app.saveCache();
  phone.setAirplaneMode(true);

  phone.app.markAlertRead(phone.read('alertsAtom')[0].id);
  phone.app.markAllAlertsRead(rideOf(phone, 'Maya').childId);
  assert.equal(phone.read('unreadAlertCountAtom'), 1);
  await waitFor(() => phone.device.storage.get('outbox').includes('alertsRead'));
  await phone.launch();
  assert.equal(phone.read('unreadAlertCountAtom'), 1);
  await world.event('dropped_off', { childId: 'maya' });
  phone.setAirplaneMode(false);

  for (const device of [phone, tablet]) {
    await caughtUp(device);
    assert.equal(device.read('unreadAlertCountAtom'), 2);
  }
});

test('marking all read covers alerts that were never fetched', async (t) => {
  const scene = await createScene(t);
  await scene.world.signIn('luis');
  await postDelays(scene, 130);
  const [phone, tablet] = [await scene.signIn('luis'), await scene.signIn('luis')];

  phone.app.markAllAlertsRead();

  assert.equal(phone.read('unreadAlertCountAtom'), 0);
  await tablet.reaches('unreadAlertCountAtom', 0);
});

test('a missing drop-off stays pinned until it is dismissed or resolved', async (t) => {
  const { server, world, signIn, passTime } = await createScene(t, {
    direction: 'dropoff',
    scans: 'both',
  });
  const phone = await signIn('ana');
  const pinned = () => phone.read('pinnedRidesAtom').map(({ id }) => id);
  await phone.app.setPreference('drop_off_missing', false);
  for (const childId of ['maya', 'leo']) await world.event('boarded', { childId });
  await world.event('route_completed');
  passTime(2 * MINUTE);
  await server.tick();
  await waitFor(() => pinned().length === 2);

  phone.app.dismissPinned(rideOf(phone, 'Leo').id);
  await waitFor(() => phone.device.storage.get('cache').includes('"dismissed":{"'));
  await phone.launch();
  assert.deepEqual(pinned(), [rideOf(phone, 'Maya').id]);

  await world.event('dropped_off', { childId: 'maya' });
  await waitFor(() => pinned().length === 0);
});
