import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { Subscriptions } from '../../server/feed/Subscriptions.js';
import { waitFor } from '../support/waitFor.js';

const fixAt = (recordedAt) => ({ lat: 42, lng: -93.6, heading: null, speedKph: null, recordedAt });

const outlastTheSlice = () => Atomics.wait(new Int32Array(new SharedArrayBuffer(4)), 0, 0, 1);

const timesOf = (followers) => followers.map(({ times }) => times);

const follow = (subscriptions, tripId, latestFix) => {
  const times = [];
  const sendDroppable = (frame) => {
    times.push(Date.parse(JSON.parse(frame.slice(frame.indexOf('{"kind"'))).data.recordedAt));
    outlastTheSlice();
  };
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
  const { subscriptions } = withBacklog();
  const [late, last] = [1, 2].map(() => follow(subscriptions, 'second', fixAt(1)));
  assert.deepEqual(late.times, []);
  await waitFor(() => last.times.length > 0);
  assert.deepEqual(late.times, [1]);
});

test('a follower who is removed gets no fix that was still waiting', async () => {
  const { subscriptions, waiting } = withBacklog();
  const staying = follow(subscriptions, 'second');
  waiting.leave();
  await waitFor(() => staying.times.length > 0);
  assert.deepEqual(waiting.times, []);
});

test('a full bus is written over several turns, and each follower gets its fix once', async () => {
  const subscriptions = new Subscriptions();
  const riders = ['a', 'b', 'c'].map(() => follow(subscriptions, 'bus'));
  subscriptions.broadcast('bus', fixAt(1));
  assert.deepEqual(timesOf(riders), [[1], [], []]);
  riders[1].leave();
  riders.push(follow(subscriptions, 'bus', fixAt(1)));
  await waitFor(() => riders[3].times.length > 0);
  assert.deepEqual(timesOf(riders), [[1], [], [1], [1]]);
});

test('a phone gets a waiting fix even if all earlier followers have left', () => {
  const { subscriptions, waiting } = withBacklog();
  waiting.leave();
  assert.deepEqual(follow(subscriptions, 'second', fixAt(1)).times, [1]);
});
