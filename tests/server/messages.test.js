import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE, SECOND } from '../../rules/durations.js';
import { bodiesOf, setUp, statusAndError } from '../support/setUp.js';

const withMessaging = (t, options) =>
  setUp(t, { settings: { messagingEnabled: true }, ...options });
const reply = ({ provider }, id, body = 'On our way') =>
  provider.post('/provider/messages', { id, parentId: 'ana', body });
const inbox = async ({ provider }, query = '') =>
  (await provider.get(`/provider/inbox${query}`)).body;

test('a message arrives as typed, once, with its ride and who wrote it', async (t) => {
  const { world, ana } = await withMessaging(t);
  const message = {
    id: 'one',
    body: ' ¿Dónde está? 🚌\n<b>now</b>\u001b[2J ',
    rideId: (await ana.ride()).id,
  };
  const [first, retry] = [
    await ana.post('/me/messages', message),
    await ana.post('/me/messages', message),
  ];
  assert.deepEqual([first.status, retry.status, retry.body], [201, 200, first.body]);
  assert.deepEqual(statusAndError(await ana.post('/me/messages', { ...message, body: 'Other' })), [
    409,
    'id_reused',
  ]);

  const { items } = await inbox(world);
  assert.equal(items.length, 1);
  const { body, parentId, parentName, phone, childId, tripId, routeName, vehicleNumber, urgent } =
    items[0].data;
  assert.deepEqual(
    [body, parentId, parentName, phone, childId, tripId, routeName, vehicleNumber, urgent],
    [message.body, 'ana', 'Ana', world.phones.ana, 'maya', 'trip-1', 'North AM', '12', false]
  );
});

test('blank and overlong text is refused, counting code points', async (t) => {
  const { ana } = await withMessaging(t);
  const statuses = [];
  for (const body of [' \n ', '🚌'.repeat(1001), '🚌'.repeat(1000)]) {
    statuses.push((await ana.post('/me/messages', { id: 'one', body })).status);
  }
  assert.deepEqual(statuses, [400, 400, 201]);
});

test('fetching the inbox is not reading; mark-read and a reply are', async (t) => {
  const { world, ana } = await withMessaging(t);
  const socket = await ana.connect();
  const readMarks = async () =>
    (await ana.get('/me/messages')).body.map(({ readAt }) => readAt !== null);
  await ana.post('/me/messages', { id: 'one', body: 'Hello' });
  await inbox(world);
  assert.deepEqual(await readMarks(), [false]);
  await world.provider.post('/provider/messages/read', { parentId: 'ana' });
  await socket.next('message', ({ id, readAt }) => id === 'one' && readAt);

  await ana.post('/me/messages', { id: 'two', body: 'Again' });
  assert.deepEqual(
    [(await reply(world, 'r')).status, (await reply(world, 'r')).status],
    [201, 200]
  );
  assert.deepEqual(statusAndError(await reply(world, 'r', 'Other')), [409, 'id_reused']);
  assert.deepEqual(await readMarks(), [false, true, true]);
  assert.equal((await ana.get('/me/unread')).body.messages, 1);
  await ana.post('/me/messages/read', {
    through: (await socket.next('message', ({ sender }) => sender === 'dispatch')).id,
  });
  assert.deepEqual(await readMarks(), [true, true, true]);
});

test("guardians never see each other's thread, even under the same id", async (t) => {
  const { world, ana } = await withMessaging(t);
  const luis = await world.signIn('luis');
  await ana.post('/me/messages', { id: 'same', body: 'From Ana' });
  await reply(world, 'r');
  assert.equal((await luis.post('/me/messages', { id: 'same', body: 'From Luis' })).status, 201);
  assert.deepEqual(bodiesOf((await luis.get('/me/messages')).body), ['From Luis']);
  assert.doesNotMatch(
    JSON.stringify((await luis.get('/me/sync?after=0')).body),
    /From Ana|On our way/
  );
});

test('with messaging off the server refuses and hides the thread, but still exports it', async (t) => {
  const { world, ana } = await withMessaging(t);
  await ana.post('/me/messages', { id: 'one', body: 'Hello' });
  await world.provider.patch('/provider/settings', { messagingEnabled: false });
  for (const refused of [
    await ana.get('/me/messages'),
    await ana.post('/me/messages', { id: 'two', body: 'Hi' }),
    await reply(world, 'r'),
  ]) {
    assert.deepEqual(statusAndError(refused), [403, 'messaging_disabled']);
  }
  assert.doesNotMatch(JSON.stringify((await ana.get('/me/sync?after=0')).body), /Hello/);
  assert.deepEqual(bodiesOf((await ana.get('/me/export')).body.messages), ['Hello']);
});

test('a flood is slowed with 503, loses nothing, and leaves others alone', async (t) => {
  const { server, world, ana } = await withMessaging(t);
  const renee = await world.signIn('renee');
  const send = (parent, number) =>
    parent.post('/me/messages', { id: `m${number}`, body: `Number ${number}` });
  for (let number = 1; number <= 10; number += 1) {
    assert.equal((await send(ana, number)).status, 201);
  }
  const slowed = await send(ana, 11);
  assert.deepEqual(statusAndError(slowed), [503, 'busy']);
  assert.deepEqual([(await send(ana, 10)).status, (await send(renee, 1)).status], [200, 201]);
  server.clock.advance(slowed.headers.get('retry-after') * SECOND);
  assert.equal((await send(ana, 11)).status, 201);
  assert.deepEqual(bodiesOf((await ana.get('/me/messages?before=m3&limit=5')).body), [
    'Number 2',
    'Number 1',
  ]);
});

test('a held inbox request returns with the next item, or empty with its cursor', async (t) => {
  const { world, ana } = await withMessaging(t);
  assert.deepEqual(await inbox(world, '?after=0&wait=1'), { items: [], seq: 0 });
  const held = inbox(world, '?after=0&wait=60');
  await ana.post('/me/messages', { id: 'one', body: 'Hello' });
  assert.equal((await held).seq, 1);
});

test('waiting conversations come urgent first, then oldest first', async (t) => {
  const { server, world, ana } = await withMessaging(t);
  const words = { ana: 'Running late', luis: 'Lost a hat', renee: 'my son never got off the bus' };
  for (const [name, body] of Object.entries(words)) {
    await (name === 'ana' ? ana : await world.signIn(name)).post('/me/messages', {
      id: name,
      body,
    });
    server.clock.advance(MINUTE);
  }
  const { seq, conversations } = (await world.provider.get('/provider/conversations')).body;
  assert.deepEqual(
    conversations.map(({ parentId, urgent }) => [parentId, urgent]),
    [
      ['renee', true],
      ['ana', false],
      ['luis', false],
    ]
  );
  assert.deepEqual(conversations[0].messages[0].children, [
    { id: 'jose', firstName: 'José', routeName: 'North AM', vehicleNumber: '12' },
  ]);
  assert.equal(seq, 3);
});

test('removing a child keeps a message about their ride in the inbox, without them', async (t) => {
  const { world, ana } = await withMessaging(t);
  await ana.post('/me/messages', { id: 'one', body: 'Hello', rideId: (await ana.ride()).id });
  await world.provider.delete('/provider/children/maya');
  const [{ data }] = (await inbox(world)).items;
  assert.deepEqual([data.body, data.childName], ['Hello', null]);
});
