// Calls made in one tick share a query, which requests over HTTP cannot be made to do for sure.
import assert from 'node:assert/strict';
import { test } from 'node:test';

import { authenticateParent } from '../../server/auth/sessions.js';
import { gathered } from '../../server/db/gathered.js';
import { syncFrames } from '../../server/feed/read.js';
import { readEta } from '../../server/tracking/readEta.js';
import { setUp } from '../support/setUp.js';

const outcomesOf = async (calls) =>
  (await Promise.allSettled(calls)).map(({ value, reason }) => value ?? reason.code);

const withFamilies = async (t) => {
  const { server, world, ana } = await setUp(t);
  const renee = await world.signIn('renee');
  await world.event('route_started');
  await world.fix(0);
  const { context } = server;
  const callers = await Promise.all(
    [ana, renee].map(({ token }) => authenticateParent(context, token))
  );
  return { context, ana, renee, callers };
};

test('a crowd shares a few queries, and each call gets its own result', async () => {
  const sizes = [];
  const double = gathered(async (context, keys) => {
    sizes.push(keys.length);
    return keys.map((key) => key * 2);
  });
  const context = {};
  const keys = Array.from({ length: 120 }, (_, index) => index);
  const doubled = await Promise.all(keys.map((key) => double(context, key)));
  assert.deepEqual(
    doubled,
    keys.map((key) => key * 2)
  );
  assert.deepEqual(sizes.toSorted(), [20, 50, 50]);
});

test('a call never joins a query that has started, and a failure ends with its query', async () => {
  const context = {};
  let late;
  const load = gathered(async (_, keys) => {
    if (keys[0] !== 'early') return keys;
    late = load(context, 'late');
    throw new Error('The database is down.');
  });
  await assert.rejects(load(context, 'early'), /is down/);
  assert.equal(await late, 'late');
});

test('tokens that are checked together each name their own parent, or none', async (t) => {
  const { context, ana, renee } = await withFamilies(t);
  const nameOf = async (token) => (await authenticateParent(context, token)).displayName;
  const names = await outcomesOf([renee.token, 'wrong', ana.token, renee.token].map(nameOf));
  assert.deepEqual(names, ['Renée', 'unauthorized', 'Ana', 'Renée']);
});

test('phones that catch up together each get their own frames, from their own number', async (t) => {
  const { context, ana, renee, callers } = await withFamilies(t);
  const phones = [
    [0, 1],
    [0, 5],
    [1, 3],
    [0, 2],
  ].map(([who, behind]) => ({ who, after: callers[who].feedSeq - behind }));
  const together = await Promise.all(
    phones.map(({ who, after }) => syncFrames(context, callers[who], after))
  );
  for (const [index, { who, after }] of phones.entries()) {
    const { body: alone } = await [ana, renee][who].get(`/me/sync?after=${after}`);
    assert.equal(alone.frames.length, callers[who].feedSeq - after);
    assert.deepEqual(JSON.parse(together[index]), alone);
  }
});

test("an ETA asked for beside its guardian's is still refused to another parent", async (t) => {
  const { context, ana, renee, callers } = await withFamilies(t);
  const [maya, jose] = [await ana.ride(), await renee.ride('José')];
  const [near, refused, far] = await outcomesOf([
    readEta(context, callers[0], maya.id),
    readEta(context, callers[1], maya.id),
    readEta(context, callers[1], jose.id),
  ]);
  assert.equal(refused, 'not_found');
  assert.ok(near.seconds < far.seconds);
});
