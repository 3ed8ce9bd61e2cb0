import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bodiesInThread, OPEN, send } from './messages.js';
import { setUp } from './setUp.js';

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

  assert.deepEqual(await bodiesInThread(ana), ['before', 'one', 'two', 'three', 'after']);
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
