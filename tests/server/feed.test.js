import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY } from '../../rules/durations.js';
import { setUp, statusAndError } from '../support/setUp.js';
import { waitFor } from '../support/waitFor.js';

const numbered = ({ frames }) => frames.filter(({ seq }) => seq);

const syncAll = async (parent, after = 0) => {
  const { frames, seq, more } = (await parent.get(`/me/sync?after=${after}`)).body;
  return more ? [...frames, ...(await syncAll(parent, seq))] : frames;
};

test('the socket opens with a heartbeat, then gives the same frames as sync and REST', async (t) => {
  const { world, ana } = await setUp(t, { riders: ['maya'] });
  const socket = await ana.connect();
  const [{ kind, data: heartbeat }] = socket.frames;
  assert.deepEqual([kind, heartbeat.seq], ['heartbeat', (await ana.get('/me/cursor')).body.seq]);

  await world.event('boarded', { childId: 'maya' });
  await socket.next('alert');
  const ride = await ana.ride();
  assert.deepEqual(numbered(socket), await syncAll(ana, heartbeat.seq));
  assert.deepEqual(
    numbered(socket).map(({ data }) => data),
    [...(await ana.get(`/rides/${ride.id}/events`)).body, ride, ...(await ana.alerts())]
  );
});

test('parallel writers leave no gap or double, on every socket and through paged sync', async (t) => {
  const { world, ana } = await setUp(t);
  await world.addTrip({ id: 'second' });
  const sockets = [await ana.connect(), await ana.connect()];
  const start = sockets[0].of('heartbeat')[0].seq;
  await Promise.all(
    Array.from({ length: 90 }, (_, index) =>
      world.event('delayed', { delayMinutes: 9, tripId: index % 2 ? 'second' : 'trip-1' })
    )
  );

  const expected = Array.from({ length: 90 * 2 * 3 }, (_, index) => start + index + 1);
  await waitFor(() => sockets.every((socket) => numbered(socket).length >= expected.length));
  for (const frames of [...sockets.map(numbered), await syncAll(ana, start)]) {
    assert.deepEqual(
      frames.map(({ seq }) => seq),
      expected
    );
  }
});

test('a cursor that the feed no longer reaches, or never did, has expired', async (t) => {
  const { world, ana, pass } = await setUp(t);
  await world.event('route_started');
  const { seq } = (await ana.get('/me/cursor')).body;
  await pass(8 * DAY);
  assert.deepEqual((await ana.get(`/me/sync?after=${seq}`)).body, { frames: [], seq, more: false });
  await world.event('route_completed');
  assert.equal((await ana.get(`/me/sync?after=${seq}`)).body.frames[0].seq, seq + 1);
  for (const after of [0, seq - 1, seq + 1000]) {
    assert.deepEqual(statusAndError(await ana.get(`/me/sync?after=${after}`)), [
      410,
      'cursor_expired',
    ]);
  }
});
