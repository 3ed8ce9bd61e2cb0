import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUp, statusAndError } from '../support/setUp.js';

test('flags start off, and no emergency number is guessed', async (t) => {
  const { world } = await setUp(t);
  assert.deepEqual((await world.provider.get('/provider/settings')).body, {
    name: 'Lincoln Transport',
    timezone: world.timezone,
    messagingEnabled: false,
    callingEnabled: false,
    textAlertsEnabled: false,
    tripsFromTracker: false,
    dispatchPhone: null,
    emergencyNumber: null,
    officeHours: null,
    cutoffMinutes: 60,
  });
});

test('parents get the dispatch number only while calling is on, and hear of a change at once', async (t) => {
  const { world, ana } = await setUp(t, { settings: { dispatchPhone: '+12025550100' } });
  const socket = await ana.connect();
  assert.equal((await ana.get('/me/provider')).body.dispatchPhone, null);
  await world.provider.patch('/provider/settings', { callingEnabled: true });
  await socket.next('refresh');
  assert.equal((await ana.get('/me/provider')).body.dispatchPhone, '+12025550100');
});

test('bad settings are refused by name, and change nothing', async (t) => {
  const { world } = await setUp(t);
  const before = (await world.provider.get('/provider/settings')).body;
  const refused = {
    callingEnabled: true,
    timezone: 'Mars/Olympus',
    cutoffMinutes: '30',
    emergencyNumber: '9-1-1',
    messagingEnabld: true,
    officeHours: [{ days: ['mon'], from: '6am', to: '17:00' }],
  };
  for (const [field, value] of Object.entries(refused)) {
    const reply = await world.provider.patch('/provider/settings', { name: 'New', [field]: value });
    assert.deepEqual(statusAndError(reply), [400, 'invalid']);
    assert.ok(reply.body.message.startsWith(field), reply.body.message);
  }
  assert.deepEqual((await world.provider.get('/provider/settings')).body, before);
});
