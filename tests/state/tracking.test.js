import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitFor } from '../support/waitFor.js';
import { createScene, rideOf } from './support/scene.js';
import { DAY, MINUTE, SECOND } from '../../rules/durations.js';

const following = async (t) => {
  const scene = await createScene(t);
  const phone = await scene.signIn('luis');
  await scene.world.event('route_started');
  await scene.caughtUp(phone);
  const rideId = rideOf(phone, 'Maya').id;
  const position = () => phone.read('positionAtom', rideId);
  const eta = () => phone.read('etaAtom', rideId);
  await scene.world.fix(0, { heading: 90 });
  await waitFor(eta);
  /** Hands the app a position that the server would not have let through. */
  const inject = (ms, lat) => {
    const recordedAt = new Date(position().recordedAt + ms).toISOString();
    const frame = { kind: 'position', data: { rideId, lat, lng: 1, heading: null, recordedAt } };
    phone.radio.sockets.at(-1).emit('message', Buffer.from(JSON.stringify(frame)), false);
  };
  return { ...scene, phone, rideId, position, eta, inject };
};

test('an older fix or one dated next year never moves the bus, which keeps its heading', async (t) => {
  const { position, inject } = await following(t);
  const first = position();
  inject(-MINUTE, 1);
  inject(365 * DAY, 2);
  assert.equal(position(), first);

  inject(SECOND, 3);
  assert.equal(position().lat, 3);
  assert.equal(position().heading, 90);
});

test('a run of fixes wakes only the position, and asks for few ETAs', async (t) => {
  const { phone, rideId, inject } = await following(t);
  const { app } = phone;
  phone.stopTimers();
  const woken = new Set();
  const watched = {
    position: app.positionAtom(rideId),
    ride: app.rideAtom(rideId),
    today: app.todayRidesAtom,
    account: app.accountAtom,
    lastHeard: app.lastHeardAtom,
  };
  Object.entries(watched).forEach(([name, atom]) => app.store.sub(atom, () => woken.add(name)));
  const requests = phone.radio.requests.length;

  for (let lat = 0; lat < 50; lat++) inject(1, lat);

  await new Promise(setImmediate);
  assert.deepEqual([...woken], ['position']);
  assert.equal(phone.radio.requests.length, requests);
});

test('the ETA is a time, then a refusal past the stop, then a failure that remembers it', async (t) => {
  const { server, world, phone, eta, inject, passTime } = await following(t);
  assert.ok(eta().arrivesAt > server.clock.now());

  passTime(10 * MINUTE);
  await phone.reaches('liveAtom', false);
  await world.fix(3000);
  await waitFor(() => eta().refusal === 'stop_passed');

  phone.radio.connected = false;
  inject(2 * MINUTE, 1);
  passTime(2 * MINUTE);
  await waitFor(() => eta().failed);
  assert.equal(eta().passed, true);
});

test('the last position is shown offline after a restart, and dropped when the ride ends', async (t) => {
  const { world, phone, position } = await following(t);
  const last = position();
  phone.setAppState('background');
  await waitFor(() => phone.device.storage.get('lastContact').includes(String(last.recordedAt)));
  phone.setAirplaneMode(true);
  await phone.launch();
  assert.deepEqual(position(), last);

  await world.event('route_completed');
  phone.setAirplaneMode(false);
  await waitFor(() => position() === null);
});
