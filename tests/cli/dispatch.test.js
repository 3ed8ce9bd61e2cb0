import assert from 'node:assert/strict';
import { test } from 'node:test';

import { bodiesInThread, OPEN, send, threadOf } from './messages.js';
import { setUp } from './setUp.js';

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
  assert.deepEqual(await bodiesInThread(ana), ['Where is the bus?', '2 minutes away 🚌']);
  assert.ok((await threadOf(ana))[0].readAt);
  assert.deepEqual(await bodiesInThread(renee), ['Hello']);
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

  assert.deepEqual(await bodiesInThread(renee), ['We are calling the driver']);
});

test('a missing drop-off is raised, and gets an all-clear when its scan turns up', async (t) => {
  const { server, world, start } = await setUp(t, { ...OPEN, direction: 'dropoff', scans: 'both' });
  await world.event('boarded', { childId: 'jose' });
  await world.event('route_completed');
  server.clock.advance(70_000);
  await server.tick();
  const desk = start(['dispatch']);
  await desk.printed(/help"\.\n!! .* NO DROP-OFF SCAN.*\n +José/);

  await world.event('dropped_off', { childId: 'jose' });
  await server.restart(() => desk.printed(/Connection lost/));

  await desk.printed(/Resolved: the missing scan of .* · José, North PM, bus 12/);
  assert.equal((await desk.endInput()).stdout.match(/NO DROP-OFF SCAN/g).length, 1);
});
