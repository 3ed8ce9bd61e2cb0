import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '../../rules/durations.js';
import { setUp, statusAndError } from '../support/setUp.js';

const delays = (world, count) =>
  Array.from({ length: count }, (_, index) =>
    world.eventFor('delayed', { delayMinutes: 5 + index, agoMs: count - index })
  );

const withDelays = async (t, count) => {
  const scene = await setUp(t);
  const { world, ana } = scene;
  await world.postEvents(delays(world, count));
  return {
    ...scene,
    alerts: await ana.alerts(),
    unread: async () => (await ana.get('/me/unread')).body.alerts,
  };
};

test('the inbox pages newest first, 50 at a time', async (t) => {
  const { ana, alerts } = await withDelays(t, 30);
  const first = (await ana.get('/me/alerts')).body;
  const rest = (await ana.get(`/me/alerts?before=${first.at(-1).id}`)).body;
  assert.deepEqual([first.length, first[0].facts.minutes], [50, 34]);
  assert.deepEqual([...first, ...rest], alerts.reverse());
  assert.deepEqual(statusAndError(await ana.get('/me/alerts?limit=201')), [400, 'invalid']);
});

test("a read mark reaches the parent's other devices, once", async (t) => {
  const { ana, alerts, unread } = await withDelays(t, 1);
  const socket = await ana.connect();
  for (let times = 0; times < 2; times += 1) {
    assert.equal((await ana.post(`/alerts/${alerts[0].id}/read`)).status, 204);
  }
  const { readAt } = await socket.next('alert', ({ id }) => id === alerts[0].id);
  assert.equal((await ana.alerts())[0].readAt, readAt);
  assert.equal(await unread(), 1);
});

test('read-all stops at the alert that the parent saw, and can keep to one child', async (t) => {
  const { world, ana, alerts, unread } = await withDelays(t, 60);
  await world.event('boarded', { childId: 'maya' });
  const { id: through, childId } = alerts.at(-1);
  const socket = await ana.connect();
  await ana.post('/me/alerts/read', { through, childId });
  await socket.next('refresh');
  assert.equal(await unread(), 61);
  await ana.post('/me/alerts/read', { through });
  assert.equal(await unread(), 1);
});

test('a long inbox read at once is read for that parent alone, and stays so', async (t) => {
  const { server, world, ana, unread } = await withDelays(t, 60);
  const scan = await world.event('boarded', { childId: 'maya' });
  const { body: newest } = await ana.post('/me/alerts/test');
  await ana.post('/me/alerts/read', { through: newest.id });
  const timesRead = async () => (await ana.alerts()).map(({ readAt }) => readAt);
  const first = await timesRead();
  assert.deepEqual([await unread(), first.length, first.includes(null)], [0, 122, false]);
  assert.equal((await (await world.signIn('luis')).get('/me/unread')).body.alerts, 61);

  const socket = await ana.connect();
  await world.event('corrected', { voids: scan.id });
  assert.equal((await socket.next('alert', ({ voided }) => voided)).readAt, first[120]);

  server.clock.advance(MINUTE);
  await world.postEvents(delays(world, 30));
  assert.equal(await unread(), 61);
  await ana.post(`/alerts/${(await ana.alerts())[0].id}/read`);
  await ana.post('/me/alerts/read', { through: (await ana.alerts()).at(-1).id });
  const second = await timesRead();
  assert.deepEqual(second.slice(0, 122), first);
  assert.ok(second.slice(122).every((readAt) => readAt > first.at(-1)));
});

test('a test alert travels like a real one, but cannot be sent without end', async (t) => {
  const { ana } = await setUp(t);
  const socket = await ana.connect();
  const { status, body } = await ana.post('/me/alerts/test');
  assert.equal(status, 201);
  assert.deepEqual(await socket.next('alert'), body);
  for (let times = 0; times < 4; times += 1) await ana.post('/me/alerts/test');
  assert.deepEqual(statusAndError(await ana.post('/me/alerts/test')), [503, 'busy']);
});
