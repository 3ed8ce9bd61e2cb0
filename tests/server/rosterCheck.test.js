import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUp, statusAndError } from '../support/setUp.js';
import { createWorld } from '../support/world.js';

const check = (world, body) => world.provider.post('/provider/roster/check', body);

test("a check says which phones are another provider's, and no more", async (t) => {
  const { server, world } = await setUp(t);
  const { nora, ana } = (await createWorld(server)).phones;
  const { body } = await check(world, { phones: [nora, world.phones.ana, '+12025559999', ana] });
  assert.deepEqual(body, { phonesInUse: [nora, ana], children: [] });
});

test('a check of over 500 phones is refused', async (t) => {
  const { world } = await setUp(t);
  const reply = await check(world, { phones: Array(501).fill('+12025559999') });
  assert.deepEqual(statusAndError(reply), [400, 'invalid']);
});

test("a check counts the open rides of the provider's own children", async (t) => {
  const { server, world } = await setUp(t, { riders: ['maya', 'leo'] });
  await createWorld(server);
  await world.addTrip({ id: 'later', direction: 'dropoff', minutesAway: 300, riders: ['maya'] });
  await world.event('route_completed');
  const { body } = await check(world, { childIds: ['maya', 'leo', 'jose', 'nobody'] });
  assert.deepEqual(body.children.map(({ id, openRides }) => `${id} ${openRides}`).sort(), [
    'jose 0',
    'leo 0',
    'maya 1',
  ]);
});
