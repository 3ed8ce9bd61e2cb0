import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { Subscriptions } from '../../server/feed/Subscriptions.js';
import { waitFor } from '../support/waitFor.js';

const fixAt = (recordedAt) => ({ lat: 42, lng: -93.6, heading: null, speedKph: null, recordedAt });

const follow = (subscriptions, tripId, latestFix) => {
  const times = [];
  const sendDroppable = (frame) =>
    times.push(Date.parse(JSON.parse(frame.slice(frame.indexOf('{"kind"'))).data.recordedAt));
  const connection = { subscriptions: [], sendDroppable };
  const rideId = randomUUID();
  subscriptions.add(connection, { rideId, tripId }, latestFix);
  return { times, leave: () => subscriptions.remove(connection, rideId) };
};

/** Two buses have just reported, and the second's follower is still waiting. */
const withBacklog = () => {
  const subscriptions = new Subscriptions();
  const [, waiting] = ['first', 'second'].map((tripId) => follow(subscriptions, tripId));
  for (const tripId of ['first', 'second']) subscriptions.broadcast(tripId, fixAt(1));
  assert.deepEqual(waiting.times, []);
  return { subscriptions, waiting };
};

test('a fix that is waiting its turn is not lost to, or overtaken by, the next', async () => {
  const { subscriptions, waiting } = withBacklog();
  subscriptions.broadcast('second', fixAt(2));
  await waitFor(() => waiting.times.includes(2));
  assert.deepEqual(waiting.times, [1, 2]);
});

test('a phone that subscribes while a fix is waiting gets it once', async () => {
  const { subscriptions, waiting } = withBacklog();
  const late = follow(subscriptions, 'second', fixAt(1));
  await waitFor(() => waiting.times.length > 0);
  assert.deepEqual(late.times, [1]);
});

test('a follower who is removed gets no fix that was still waiting', async () => {
  const { subscriptions, waiting } = withBacklog();
  const staying = follow(subscriptions, 'second');
  waiting.leave();
  await waitFor(() => staying.times.length > 0);
  assert.deepEqual(waiting.times, []);
});
