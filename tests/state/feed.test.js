import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitFor } from '../support/waitFor.js';
import { createScene, raisedTitles, rideOf } from './support/scene.js';
import { HOUR, SECOND } from '../../rules/durations.js';

const inboxTypes = (phone) => phone.read('alertsAtom').map(({ type }) => type);

test('with 1 in hand, 2 and 3 missed and 4 live: all four, once each, in order', async (t) => {
  const { world, signIn, caughtUp } = await createScene(t);
  const phone = await signIn('luis');
  await world.event('route_started');
  await caughtUp(phone);

  let missed = 0;
  phone.radio.lets = ({ kind, data }) => {
    if (kind === 'alert') missed += 1;
    return data.type === 'dropped_off';
  };
  await world.event('delayed', { delayMinutes: 7 });
  await world.event('boarded', { childId: 'maya' });
  await waitFor(() => missed === 2);
  await world.event('dropped_off', { childId: 'maya' });

  await waitFor(() => phone.device.raised.length === 4);
  const oldestFirst = [...phone.read('alertsAtom')].reverse();
  assert.deepEqual(inboxTypes(phone), ['dropped_off', 'boarded', 'delayed', 'route_started']);
  assert.deepEqual(
    phone.device.raised.map(({ id }) => id),
    oldestFirst.map(({ id }) => id)
  );
});

test('one alert by socket and by REST, over three reconnects: one row, one notification', async (t) => {
  const { server, world, signIn, caughtUp } = await createScene(t);
  const phone = await signIn('luis');
  const frames = [];
  phone.radio.lets = (frame) => frames.push(frame);
  await world.event('boarded', { childId: 'maya' });
  await caughtUp(phone);
  const alertFrame = JSON.stringify(frames.find(({ kind }) => kind === 'alert'));

  for (let reconnects = 1; reconnects <= 3; reconnects++) {
    server.dropSockets();
    await phone.reaches('liveAtom', false);
    await caughtUp(phone);
    phone.radio.sockets.at(-1).emit('message', Buffer.from(alertFrame), false);
    await phone.app.refresh();
  }
  await phone.launch();
  await caughtUp(phone);

  assert.deepEqual(inboxTypes(phone), ['boarded']);
  assert.deepEqual(raisedTitles(phone), ['Maya was picked up']);
});

test('a socket that goes silent is replaced within 45 s, and subscribed again', async (t) => {
  const { world, signIn, caughtUp, passTime } = await createScene(t);
  const phone = await signIn('luis');
  await world.event('route_started');
  await caughtUp(phone);
  const silent = phone.radio.sockets.at(-1);
  phone.radio.lets = (_, socket) => socket !== silent;
  const tries = phone.radio.count('GET /me/cursor');

  passTime(42 * SECOND);
  await phone.reaches('liveAtom', false);
  assert.ok(phone.read('lastHeardAtom') < phone.app.serverNow() - 40 * SECOND);
  passTime(2 * SECOND);
  await new Promise((resolve) => setTimeout(resolve));
  await new Promise(setImmediate);
  assert.ok(phone.radio.count('GET /me/cursor') > tries);

  await caughtUp(phone);
  await world.fix(100);
  await waitFor(() => phone.read('positionAtom', rideOf(phone, 'Maya').id));
  assert.equal(phone.read('lastHeardAtom'), null);
});

test('a return to the foreground replaces the socket and fetches what was missed', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('luis');
  const asleep = phone.radio.sockets.at(-1);
  phone.radio.lets = (_, socket) => socket !== asleep;
  phone.setAppState('background');
  await world.event('boarded', { childId: 'maya' });

  phone.setAppState('active');

  await waitFor(() => phone.device.raised.length === 1);
  assert.notEqual(asleep.readyState, asleep.OPEN);
});

test('alerts still come where the network blocks sockets', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('luis');
  phone.radio.lets = (_, socket) => socket.terminate();
  await world.event('boarded', { childId: 'maya' });
  await waitFor(() => phone.device.raised.length === 1);
});

test('a slow reply does not undo the frames that overtook it', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('luis');
  await world.event('boarded', { childId: 'maya' });
  phone.radio.intercept = async (name, forward) => {
    const response = await forward();
    if (name.startsWith('GET /me/rides')) {
      await world.event('dropped_off', { childId: 'maya' });
      await waitFor(() => rideOf(phone, 'Maya').childStatus === 'dropped_off');
    }
    return response;
  };

  await phone.app.refresh();

  assert.equal(rideOf(phone, 'Maya').childStatus, 'dropped_off');
  await waitFor(() => inboxTypes(phone).join() === 'dropped_off,boarded');
});

test('an expired cursor reloads everything, and announces only what is new', async (t) => {
  const { server, world, signIn, caughtUp } = await createScene(t);
  const phone = await signIn('luis');
  await world.event('boarded', { childId: 'maya' });
  await caughtUp(phone);
  phone.setAirplaneMode(true);
  await world.event('dropped_off', { childId: 'maya' });
  await server.db.deleteFrom('feed').execute();

  phone.setAirplaneMode(false);

  await caughtUp(phone);
  assert.equal(rideOf(phone, 'Maya').childStatus, 'dropped_off');
  assert.deepEqual(raisedTitles(phone), ['Maya was picked up', 'Maya was dropped off']);
});

test("the app's clock is the server's, whatever the phone's says", async (t) => {
  const { server, signIn } = await createScene(t);
  const phone = await signIn('luis', { clockOffset: -30 * HOUR });
  const error = () => Math.abs(phone.app.serverNow() - server.clock.now());
  assert.ok(error() < 20 * SECOND);

  await phone.app.saveCache();
  phone.setAirplaneMode(true);
  await phone.launch();
  assert.ok(error() < 20 * SECOND);
});
