import assert from 'node:assert/strict';
import { copyFileSync } from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { DAY } from '../../rules/durations.js';
import { backUp, markRestored } from '../../server/db/backup.js';
import { openDatabase } from '../../server/db/openDatabase.js';
import { countRows } from '../../server/db/rows.js';
import { httpClient } from '../support/clients.js';
import { setUp, statusAndError } from '../support/setUp.js';
import { OPERATOR_TOKEN, startTestServer } from '../support/testServer.js';
import { createWorld } from '../support/world.js';

const delay = (world) => world.event('delayed', { delayMinutes: 9 });

test('after each restore of a backup, phones reload and the inbox cursor misses nothing', async (t) => {
  const server = await startTestServer({ database: 'sqlite' });
  t.after(() => server.stop());
  const world = await createWorld(server, {
    riders: ['maya'],
    settings: { messagingEnabled: true },
  });
  const ana = await world.signIn('ana');
  await world.event('boarded', { childId: 'maya' });
  const file = path.join(server.folder, 'backup.db');
  await backUp(server.databaseUrl, file);
  await assert.rejects(backUp(server.databaseUrl, file), /already exists/);

  for (const round of ['first', 'second']) {
    await delay(world);
    await ana.post('/me/messages', { id: 'lost', body: 'Before' });
    const phoneCursor = (await ana.get('/me/cursor')).body.seq;
    const inboxCursor = (await world.provider.get('/provider/inbox')).body.seq;
    await server.restart(() => copyFileSync(file, server.databaseUrl));

    for (let times = 0; times < 5; times += 1) await delay(world);
    await ana.post('/me/messages', { id: round, body: 'After' });
    assert.deepEqual(statusAndError(await ana.get(`/me/sync?after=${phoneCursor}`)), [
      410,
      'cursor_expired',
    ]);
    assert.deepEqual(
      (await ana.alerts()).map(({ type }) => type),
      ['boarded', ...Array(5).fill('delayed')]
    );
    const { items } = (await world.provider.get(`/provider/inbox?after=${inboxCursor}`)).body;
    assert.deepEqual(
      items.map(({ data }) => data.id),
      [round]
    );
  }
});

test('a database marked as restored makes phones reload once', async (t) => {
  const { server, ana } = await setUp(t);
  const syncFromCursorAfter = async (change) => {
    const { seq } = (await ana.get('/me/cursor')).body;
    await change?.();
    await server.restart();
    return (await ana.get(`/me/sync?after=${seq}`)).status;
  };
  assert.equal(await syncFromCursorAfter(() => markRestored(server.db)), 410);
  assert.equal(await syncFromCursorAfter(), 200);
});

test('a database from a newer version is refused', async (t) => {
  const { server } = await setUp(t);
  await server.db.updateTable('installation').set({ version: 99 }).execute();
  await assert.rejects(openDatabase(server.databaseUrl), /newer version of schoolbus/);
});

test('a database of format 3 opens with every row, and its unread alerts', async (t) => {
  const { server, world, ana } = await setUp(t);
  await world.event('boarded', { childId: 'maya' });
  await delay(world);
  await ana.post(`/alerts/${(await ana.alerts())[0].id}/read`);
  const seen = async () => [
    await ana.rides(),
    await ana.alerts(),
    (await ana.get('/me/unread')).body,
  ];
  const before = await seen();

  await server.restart(async () => {
    const db = await openDatabase(server.databaseUrl);
    await db.schema.dropTable('alertReadMarks').execute();
    await db.schema.dropIndex('alerts_unread').execute();
    await db.schema.createIndex('alerts_childId').on('alerts').column('childId').execute();
    await db.updateTable('installation').set({ version: 3 }).execute();
    await db.destroy();
  });
  assert.deepEqual(await seen(), before);
  assert.equal(before[2].alerts, 2);
});

test('feed rows, inbox items, codes, positions and dead sessions are pruned; history stays', async (t) => {
  const { server, world, ana, pass } = await setUp(t, { settings: { messagingEnabled: true } });
  await world.event('route_started');
  await world.fix(0);
  await ana.post('/me/messages', { id: 'one', body: 'Hello' });
  await server.tick();
  const tables = [
    'feed',
    'inboxItems',
    'signInCodes',
    'codeRequests',
    'vehiclePositions',
    'sessions',
    'accessTokens',
    'alerts',
    'messages',
  ];
  const filled = async () => {
    const counts = await Promise.all(tables.map((table) => countRows(server.db.selectFrom(table))));
    return tables.filter((table, index) => counts[index] > 0);
  };
  await world.provider.post('/auth/code', { phone: world.phones.luis });
  assert.deepEqual(await filled(), tables);
  await pass(31 * DAY);
  assert.deepEqual(await filled(), ['alerts', 'messages']);
});

test('metrics cover sockets, alert delay and the text backlog, for the operator only', async (t) => {
  const { server, world, ana } = await setUp(t, { settings: { textAlertsEnabled: true } });
  server.sms.answer = 500;
  await ana.patch('/me', { textAlerts: true });
  const socket = await ana.connect();
  await world.event('boarded', { childId: 'maya' });
  await socket.next('alert');
  const { body } = await httpClient(server.url, OPERATOR_TOKEN).get('/metrics');
  for (const line of ['sockets 1', 'texts_waiting 2', 'alert_delay_seconds_count 1']) {
    assert.ok(body.includes(`\nschoolbus_${line}\n`), line);
  }

  const closed = await setUp(t, { env: { METRICS_TOKEN: '' } });
  assert.equal((await httpClient(closed.server.url).get('/metrics')).status, 401);
});
