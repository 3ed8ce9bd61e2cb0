import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitFor } from '../support/waitFor.js';
import { createScene, raisedTitles, rideOf } from './support/scene.js';
import { MINUTE, SECOND } from '../../rules/durations.js';

const deliveries = (phone) => phone.read('threadAtom').map(({ delivery }) => delivery);

const receivedBodies = async ({ provider }) => {
  const { items } = (await provider.get('/provider/inbox?after=0')).body;
  return items.filter(({ kind }) => kind === 'message').map(({ data }) => data.body);
};

const allowMessaging = ({ provider }, messagingEnabled) =>
  provider.patch('/provider/settings', { messagingEnabled });

test('one bubble goes through waiting, failed, sending, sent and read', async (t) => {
  const { world, signIn, caughtUp } = await createScene(t);
  const phone = await signIn('ana');
  phone.setAirplaneMode(true);
  const seen = [];
  const stop = phone.app.store.sub(phone.app.threadAtom, () => seen.push(phone.read('threadAtom')));
  t.after(stop);
  phone.app.sendMessage({ body: 'Running late' });
  await allowMessaging(world, false);
  phone.setAirplaneMode(false);
  await waitFor(() => deliveries(phone)[0] === 'failed');
  const [{ id, error }] = phone.read('unsentMessagesAtom');
  assert.equal(error, 'messaging_disabled');
  assert.match(phone.device.toasts[0], /not sent/);

  await allowMessaging(world, true);
  await caughtUp(phone);
  phone.app.retryMessage(id);
  await caughtUp(phone);
  await world.provider.post('/provider/messages/read', { parentId: 'ana' });
  await waitFor(() => deliveries(phone)[0] === 'read');

  assert.deepEqual(
    seen.map((thread) => thread.map((bubble) => bubble.id)),
    seen.map(() => [id])
  );
  const states = seen.map(([{ delivery }]) => delivery).filter((s, i, all) => s !== all[i - 1]);
  assert.equal(states[0], 'waiting');
  assert.deepEqual(states.slice(-4), ['failed', 'sending', 'sent', 'read']);
});

test('messages go in order, once each, through airplane mode, a kill and a lost reply', async (t) => {
  const { world, signIn, caughtUp } = await createScene(t);
  const phone = await signIn('ana');
  phone.setAirplaneMode(true);
  const bodies = ['uno', 'dos 🚌\nmañana', '<b>tres</b>'];
  bodies.forEach((body) => phone.app.sendMessage({ body }));
  phone.app.setDraft({ body: 'cuatro' });
  await waitFor(() => phone.device.storage.get('draft')?.includes('cuatro'));

  await phone.launch();
  phone.radio.loseNextReplyTo('POST /me/messages');
  phone.setAirplaneMode(false);

  await caughtUp(phone);
  assert.deepEqual(await receivedBodies(world), bodies);
  assert.deepEqual(deliveries(phone), ['sent', 'sent', 'sent']);
  assert.equal(phone.read('draftAtom').body, 'cuatro');
});

test('a message that waited over 15 minutes asks first, and delays nothing else', async (t) => {
  const { world, signIn, caughtUp, passTime } = await createScene(t, { minutesAway: 180 });
  const phone = await signIn('ana');
  phone.setAirplaneMode(true);
  ['Wait for us', 'Never mind'].forEach((body) => phone.app.sendMessage({ body }));
  phone.app.decideRide(rideOf(phone, 'Maya').id, 'skipped');
  passTime(16 * MINUTE);
  phone.setAirplaneMode(false);

  await caughtUp(phone);
  assert.equal(rideOf(phone, 'Maya').decision.syncState, 'synced');
  assert.deepEqual(deliveries(phone), ['held', 'held']);
  assert.deepEqual(await receivedBodies(world), []);

  const [first, second] = phone.read('unsentMessagesAtom');
  phone.app.setDraft({ body: 'typed since' });
  phone.app.editMessage(second.id);
  phone.app.retryMessage(first.id);
  await caughtUp(phone);
  assert.deepEqual(await receivedBodies(world), ['Wait for us']);
  assert.equal(phone.read('draftAtom').body, 'Never mind\ntyped since');
});

test('the queue sends although the phone says that it is offline', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('ana');
  phone.emit('network', { isConnected: false, type: 'none' });

  phone.app.sendMessage({ body: 'Hello' });

  await waitFor(async () => (await receivedBodies(world)).length === 1);
  await phone.reaches('offlineAtom', false);
});

for (const status of [200, 403]) {
  test(`a portal that answers ${status} with HTML is a network error`, async (t) => {
    const { world, signIn, caughtUp } = await createScene(t);
    const phone = await signIn('ana');
    const { intercept } = phone.radio;
    phone.radio.intercept = () => new Response('<html>Accept our terms</html>', { status });
    phone.radio.dropSockets();

    phone.app.sendMessage({ body: 'Hello' });
    await waitFor(() => phone.radio.count('POST /me/messages') === 2);
    assert.deepEqual(deliveries(phone), ['waiting']);

    phone.radio.intercept = intercept;
    await caughtUp(phone);
    assert.deepEqual(await receivedBodies(world), ['Hello']);
  });
}

test("a flood waits out the server's Retry-After and loses nothing", async (t) => {
  const { world, signIn, caughtUp, passTime } = await createScene(t);
  const phone = await signIn('ana');
  let refusals = 0;
  phone.radio.intercept = async (_, forward) => {
    const response = await forward();
    if (response.status === 503) refusals += 1;
    return response;
  };
  const bodies = Array.from({ length: 25 }, (_, index) => `Message ${index}`);
  bodies.forEach((body) => phone.app.sendMessage({ body }));
  await waitFor(() => refusals === 1 && phone.radio.underWay === 0);

  const posts = phone.radio.count('POST /me/messages');
  phone.emit('network', { isConnected: true, type: 'cellular' });
  await new Promise(setImmediate);
  assert.equal(phone.radio.count('POST /me/messages'), posts);

  await waitFor(() => {
    if (phone.radio.underWay === 0) passTime(SECOND);
    return phone.read('unsentCountAtom') === 0;
  });
  await caughtUp(phone);
  assert.deepEqual(await receivedBodies(world), bodies);
});

test('a reply raises one notification, unless the thread is on screen', async (t) => {
  const { world, signIn, caughtUp } = await createScene(t);
  const [phone, tablet] = [await signIn('ana'), await signIn('ana')];
  const reply = async (id) => {
    await world.provider.post('/provider/messages', { id, parentId: 'ana', body: id });
    await caughtUp(phone);
  };
  await reply('first');
  assert.equal(phone.read('unreadMessageCountAtom'), 1);

  phone.app.watchThread();
  await reply('second');
  assert.equal(phone.read('unreadMessageCountAtom'), 0);
  assert.deepEqual(raisedTitles(phone), ['Message from dispatch']);
  assert.equal(phone.device.tray.size, 0);
  await caughtUp(tablet);
  assert.equal(tablet.read('unreadMessageCountAtom'), 0);

  phone.setAppState('background');
  await reply('third');
  assert.equal(phone.device.raised.length, 2);
  assert.equal(phone.read('unreadMessageCountAtom'), 1);
});
