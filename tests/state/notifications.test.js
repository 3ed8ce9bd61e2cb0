import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitFor } from '../support/waitFor.js';
import { createScene, everythingStored, raisedTitles, rideOf } from './support/scene.js';
import { MINUTE } from '../../rules/durations.js';
import { formatClock } from '../../rules/time.js';

const sounded = ({ device }) =>
  device.raised.filter(({ sound }) => sound).map(({ title }) => title);

const firstTap = async ({ device }) => ({
  notification: await waitFor(() => [...device.tray.values()][0]),
});

test('a first load fills the inbox and raises nothing', async (t) => {
  const { world, signIn } = await createScene(t);
  await world.signIn('luis');
  await world.event('boarded', { childId: 'maya' });
  const phone = await signIn('luis');
  assert.equal(phone.read('unreadAlertCountAtom'), 1);

  await phone.app.sendTestAlert();

  await waitFor(() => phone.device.raised.length > 0);
  assert.deepEqual(raisedTitles(phone), ['Test alert']);
});

test('a lone live alert is raised with no wait, on its Android channel', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('luis', { os: 'android' });
  phone.stopTimers();

  await world.event('route_started');
  await world.event('boarded', { childId: 'maya' });

  await waitFor(() => phone.device.raised.length === 2);
  const { raised, channels } = phone.device;
  assert.deepEqual(
    raised.map(({ channelId }) => channels.get(channelId).name),
    ['Silent updates', 'Ride alerts']
  );
  assert.ok(channels.get('urgent').importance > channels.get('rides').importance);
});

test('40 minutes of events at once, shuffled: the right status, one sound, own times', async (t) => {
  const { server, world, signIn, caughtUp } = await createScene(t, { minutesAway: -35 });
  const phone = await signIn('luis');
  const ago = (minutes) => new Date(server.clock.now() - minutes * MINUTE).toISOString();
  const events = [
    { type: 'dropped_off', at: ago(1), childId: 'maya' },
    { type: 'route_started', at: ago(40) },
    { type: 'boarded', at: ago(33), childId: 'maya' },
    { type: 'delayed', at: ago(38), delayMinutes: 6 },
  ].map((event) => ({ ...event, id: event.type, tripId: 'trip-1' }));

  await world.provider.post('/provider/events', { events });

  await caughtUp(phone);
  await waitFor(() => phone.device.raised.length === 4);
  assert.equal(rideOf(phone, 'Maya').childStatus, 'dropped_off');
  assert.deepEqual(sounded(phone), ['Maya was dropped off']);
  for (const { type, at } of events) {
    const { id } = phone.read('alertsAtom').find((alert) => alert.type === type);
    const { body } = phone.device.raised.find((raised) => raised.id === id);
    assert.ok(body.includes(formatClock(at, phone.read('readerAtom'))), body);
  }
});

test('in the background, where Android stops timers, a late alert does not wait', async (t) => {
  const { server, world, signIn } = await createScene(t);
  const phone = await signIn('luis', { os: 'android' });
  phone.setAppState('background');
  phone.stopTimers();

  const at = new Date(server.clock.now() - 20 * MINUTE).toISOString();
  await world.event('boarded', { childId: 'maya', at });

  await waitFor(() => phone.device.raised[0]?.body.includes('Reported 20 min late'));
  await waitFor(() => phone.device.storage.get('cache').includes(phone.device.raised[0].id));
});

test('siblings boarding together sound once', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('ana');
  await world.event('boarded', { childId: 'maya' });
  await world.event('boarded', { childId: 'leo' });
  await waitFor(() => phone.device.raised.length === 2);
  assert.deepEqual(sounded(phone), ['Maya was picked up']);
});

test('one tap delivered twice, from a cold start, gives one navigation', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('luis');
  await phone.app.setBiometricsEnabled(true);
  await world.event('boarded', { childId: 'maya' });
  const tap = await firstTap(phone);
  const { id: rideId } = rideOf(phone, 'Maya');
  phone.device.launchTap = tap;

  await phone.launch();
  assert.equal(phone.app.takeNavigationTarget(), null);
  await phone.app.unlock();
  assert.deepEqual(phone.app.takeNavigationTarget(), { kind: 'ride', rideId });
  phone.emit('tap', tap);

  assert.equal(phone.app.takeNavigationTarget(), null);
});

test("a tap on another parent's notification leads nowhere", async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('luis');
  await world.event('boarded', { childId: 'maya' });
  const tap = await firstTap(phone);
  await phone.app.signOut();
  phone.emit('tap', tap);
  await signIn('renee', phone);
  assert.equal(phone.read('navigationTargetAtom'), null);
});

test('a withdrawn scan takes its notification back', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('luis');
  await world.event('boarded', { id: 'scan', childId: 'maya' });
  await firstTap(phone);

  await world.event('corrected', { voids: 'scan' });

  const inTray = () => [...phone.device.tray.values()].map(({ request }) => request.content.title);
  await waitFor(() => inTray().join() === 'Correction about Maya');
  await waitFor(() => rideOf(phone, 'Maya').childStatus === 'expected');
});

test('with permission denied the inbox still fills, and no token is registered', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('luis', { permission: 'denied' });
  await world.event('boarded', { childId: 'maya' });
  await phone.reaches('unreadAlertCountAtom', 1);
  assert.equal(phone.read('notificationPermissionAtom'), 'denied');
  assert.equal(phone.radio.count('POST /me/devices'), 0);

  phone.setAppState('background');
  phone.device.permission = 'granted';
  phone.setAppState('active');
  await waitFor(() => phone.radio.count('POST /me/devices') === 1);
});

for (const whileAway of [false, true]) {
  test(`an ended guardianship clears the phone, ${whileAway ? 'after time away' : 'live'}`, async (t) => {
    const { world, signIn, caughtUp } = await createScene(t);
    const phone = await signIn('ana');
    await world.event('route_started');
    await world.event('boarded', { childId: 'maya' });
    await world.fix(100);
    const { id: rideId } = rideOf(phone, 'Maya');
    await waitFor(() => phone.read('positionAtom', rideId));
    await waitFor(() => phone.device.storage.get('cache').includes('Maya'));
    const [leo] = phone.read('childrenAtom');
    if (whileAway) phone.kill();

    const maya = { id: 'maya', firstName: 'Maya', schoolName: 'Lincoln', parentIds: ['luis'] };
    await world.provider.post('/provider/roster', { children: [maya] });
    await world.event('dropped_off', { childId: 'maya' });
    if (whileAway) await phone.launch();

    await caughtUp(phone);
    await waitFor(() => !new RegExp(`Maya|${rideId}`).test(everythingStored(phone)));
    assert.deepEqual(phone.read('childrenAtom'), [leo]);
    assert.equal(phone.read('positionAtom', rideId), null);
    assert.ok(!raisedTitles(phone).includes('Maya was dropped off'));
    assert.match(JSON.stringify([...phone.device.tray]), /Leo's bus has started/);
  });
}
