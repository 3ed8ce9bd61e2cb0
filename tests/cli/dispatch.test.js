import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { setUp } from './setUp.js';

const OPEN = { settings: { messagingEnabled: true } };

const send = async (parent, body, more) => {
  const { status } = await parent.post('/me/messages', { id: randomUUID(), body, ...more });
  assert.equal(status, 201);
};

const threadOf = async (parent) => (await parent.get('/me/messages')).body.toReversed();
const bodiesOf = async (parent) => (await threadOf(parent)).map(({ body }) => body);

test('waiting conversations come first, urgent ones on top, with parent, child and bus', async (t) => {
  const { world, run } = await setUp(t, OPEN);
  const [ana, renee] = [await world.signIn('ana'), await world.signIn('renee')];
  await send(ana, 'Maya left her hat');
  await send(renee, 'My son never got off the bus');

  const { code, stdout } = await run(['dispatch'], { lines: ['list'] });

  assert.equal(code, 0);
  const headers = stdout.split('\n').filter((line) => / · /.test(line));
  assert.match(headers[0], /^URGENT #1 .* Renée.* · José, North.*, bus 12/);
  assert.match(headers[1], /^#2 .* · .*Maya, North.*, bus 12/);
  assert.ok(headers[1].includes(world.phones.ana));
  assert.match(stdout, /#1 Renée.*URGENT 1 since.*\n#2 Ana.* 1 since/);
  assert.equal((await threadOf(ana))[0].readAt, null, 'showing a message is not reading it');
});

test('a new message rings, opening it marks it read, and the next line answers it', async (t) => {
  const { world, start } = await setUp(t, OPEN);
  const [ana, renee] = [await world.signIn('ana'), await world.signIn('renee')];
  const desk = start(['dispatch']);
  await desk.printed(/Nobody is waiting/);

  await send(ana, 'Where is the bus?');
  await desk.printed(/\| Where is the bus\?\n/);
  desk.type('1');
  await desk.printed(/Type your reply/);
  await send(renee, 'Hello');
  await desk.printed(/\| Hello/);
  desk.type('2 minutes away 🚌');
  desk.type('2 more things');
  const { code, stdout } = await desk.endInput();

  assert.equal(code, 0);
  assert.ok(stdout.includes('Where is the bus?\n\x07'));
  assert.match(stdout, /Nothing was sent/);
  assert.deepEqual(await bodiesOf(ana), ['Where is the bus?', '2 minutes away 🚌']);
  assert.ok((await threadOf(ana))[0].readAt);
  assert.deepEqual(await bodiesOf(renee), ['Hello']);
  assert.equal((await threadOf(renee))[0].readAt, null);
});

test('"read" marks a conversation read without a reply', async (t) => {
  const { world, run } = await setUp(t, OPEN);
  const ana = await world.signIn('ana');
  await send(ana, 'Thanks!');

  await run(['dispatch'], { lines: ['read 1'] });

  const thread = await threadOf(ana);
  assert.equal(thread.length, 1);
  assert.ok(thread[0].readAt);
});

test('through a server restart, messages and replies arrive once each and in order', async (t) => {
  const { server, world, start } = await setUp(t, OPEN);
  const ana = await world.signIn('ana');
  await send(ana, 'before');
  const desk = start(['dispatch']);
  await desk.printed(/\| before/);

  await server.restart(async () => {
    await desk.printed(/Connection lost/);
    for (const word of ['one', 'two', 'three']) desk.type(`reply 1 ${word}`);
    await desk.printed(/(will go when the server is back[^]*){3}/);
  });
  await desk.printed(/Sent to #1 .*three/);
  await send(ana, 'after');
  await desk.printed(/\| after/);
  const { stdout } = await desk.endInput();

  assert.deepEqual(await bodiesOf(ana), ['before', 'one', 'two', 'three', 'after']);
  assert.deepEqual(stdout.match(/\| .*/g), ['| before', '| after']);
});

test('a conversation answered at another desk stops waiting at this one', async (t) => {
  const { server, world, start, run } = await setUp(t, OPEN);
  await send(await world.signIn('ana'), 'Hello');
  const desk = start(['dispatch']);
  await desk.printed(/\| Hello/);

  await run(['dispatch'], { lines: ['reply 1 Good morning'] });
  // A reconnection checks at once what would otherwise take a quiet spell.
  await server.restart(() => desk.printed(/Connection lost/));

  await desk.printed(/#1 Ana.* was read at another desk/);
});

test('a message that crosses a reply keeps waiting, though the server counts it as read', async (t) => {
  const { server, world, start } = await setUp(t, OPEN);
  const ana = await world.signIn('ana');
  await send(ana, 'Hello');
  const desk = start(['dispatch']);
  desk.type('reply 1 Good morning');
  await desk.printed(/Sent to #1/);

  await send(ana, 'One more thing');
  await world.provider.post('/provider/messages/read', { parentId: 'ana' });
  await server.restart(() => desk.printed(/Connection lost/));
  await desk.printed(/One more thing[^]*Connected again|Connected again[^]*One more thing/);
  desk.type('list');

  await desk.printed(/#1 Ana .* 1 since/);
});

test('a reply that could not go is printed when the dispatcher gives up', async (t) => {
  const { server, world, start } = await setUp(t, OPEN);
  await send(await world.signIn('ana'), 'Hello');
  const desk = start(['dispatch']);
  await desk.printed(/\| Hello/);

  await server.restart(async () => {
    await desk.printed(/Connection lost/);
    desk.type('reply 1 On its way');
    await desk.printed(/will go when/);
    await desk.stop('SIGINT');
  });

  const { code, stderr } = await desk.finished;
  assert.equal(code, 1);
  assert.match(stderr, /Not confirmed as sent to #1 Ana.*On its way/);
});

test('a refused reply is shown whole, with the cause, and fails the command', async (t) => {
  const { world, start } = await setUp(t, OPEN);
  await send(await world.signIn('ana'), 'Hello');
  const desk = start(['dispatch']);
  await desk.printed(/\| Hello/);

  desk.type(`reply 1 ${'x'.repeat(1001)}`);
  await desk.printed(/NOT sent to #1 .*x{1001}\nIt has over 1000 characters/);
  await world.provider.patch('/provider/settings', { messagingEnabled: false });
  desk.type('reply 1 Are you there?');
  const { code, stdout } = await desk.endInput();

  assert.equal(code, 1);
  assert.match(stdout, /NOT sent to #1 .*Are you there\?\n.*messaging_disabled/);
});

test("a parent's text cannot drive the terminal or pose as another line", async (t) => {
  const { world, run } = await setUp(t, OPEN);
  await send(await world.signIn('ana'), 'a\x1b[2Jb\x9b1mc\u202Ed\r#9 URGENT\u2028e\x07 ñ 👩‍👧');

  const { stdout } = await run(['dispatch'], { lines: ['1', '', 'list'] });

  assert.ok(stdout.includes('  | a[2Jb1mcd\n  | #9 URGENT\n  | e ñ 👩‍👧\n'));
  assert.doesNotMatch(stdout.replace('\x07', '').replaceAll('\n', ''), /[\p{Cc}\u202E\u2028]/u);
});

test('an exception rings and numbers the guardians, so that dispatch can write first', async (t) => {
  const { world, start } = await setUp(t, { ...OPEN, direction: 'dropoff' });
  const renee = await world.signIn('renee');
  const desk = start(['dispatch']);
  await desk.printed(/Nobody is waiting/);

  await world.event('boarded', { childId: 'jose' });
  await world.event('dropped_off', { childId: 'jose', stopId: 'oak' });
  await desk.printed(/!! .* WRONG STOP, scanned at Oak.*\n +José, North.*\n +Guardian: #1 Renée/);
  desk.type('reply 1 We are calling the driver');
  await desk.endInput();

  assert.deepEqual(await bodiesOf(renee), ['We are calling the driver']);
});

test('replacing the key ends the desk with a clear message', async (t) => {
  const { world, start } = await setUp(t, OPEN);
  const desk = start(['dispatch']);
  await desk.printed(/Nobody is waiting/);

  await world.provider.post('/provider/key');
  await send(await world.signIn('ana'), 'Hello');

  const { code, stderr } = await desk.finished;
  assert.equal(code, 1);
  assert.match(stderr, /does not accept SCHOOLBUS_KEY/);
});
