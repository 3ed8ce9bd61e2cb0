import assert from 'node:assert/strict';
import { test } from 'node:test';

import { setUp } from './setUp.js';
import { httpClient } from '../support/clients.js';

test('settings are shown, changed and cleared', async (t) => {
  const { world, run } = await setUp(t);
  const officeHours = [{ days: ['mon'], from: '06:00', to: '17:30' }];

  const { stdout } = await run([
    ...['provider', 'settings', 'callingEnabled=true', 'dispatchPhone=+12025550100'],
    ...['emergencyNumber=000', 'cutoffMinutes=30', `officeHours=${JSON.stringify(officeHours)}`],
  ]);

  assert.match(stdout, /^emergencyNumber +000$/m);
  const { body } = await world.provider.get('/provider/settings');
  assert.deepEqual(
    [body.callingEnabled, body.dispatchPhone, body.emergencyNumber, body.cutoffMinutes],
    [true, '+12025550100', '000', 30]
  );
  assert.deepEqual(body.officeHours, officeHours);
  assert.match((await run(['provider', 'settings', 'officeHours='])).stdout, /^officeHours +-$/m);
});

test('a wrong setting is explained, and none of the others is changed', async (t) => {
  const { world, run } = await setUp(t);
  const cases = {
    'messaging=true': /one of these names: .*messagingEnabled/,
    'messagingEnabled=yes': /must be true or false/,
    'timezone=Mars': /timezone/,
  };
  for (const [change, pattern] of Object.entries(cases)) {
    const { code, stderr } = await run(['provider', 'settings', 'cutoffMinutes=5', change]);
    assert.equal(code, 1);
    assert.match(stderr, pattern);
  }
  assert.equal((await world.provider.get('/provider/settings')).body.cutoffMinutes, 60);
});

test('replace-key gives a key that works, and the old one is refused by name', async (t) => {
  const { server, run } = await setUp(t);

  const { apiKey } = JSON.parse((await run(['provider', 'replace-key', '--json'])).stdout);

  assert.match((await run(['provider', 'settings'])).stderr, /does not accept SCHOOLBUS_KEY/);
  const env = { SCHOOLBUS_URL: server.url, SCHOOLBUS_KEY: apiKey };
  assert.equal((await run(['provider', 'settings'], { env })).code, 0);
});

test('tracker-key prints an address that moves the bus', async (t) => {
  const { world, run } = await setUp(t);
  const ana = await world.signIn('ana');
  const [ride] = await ana.rides();
  await world.event('route_started');

  const [address] = (await run(['provider', 'tracker-key'])).stdout.match(/http:\S+/);

  await fetch(`${address}?id=${ride.vehicleNumber}&lat=${ride.stop.lat}&lon=${ride.stop.lng}`);
  assert.equal((await ana.get(`/rides/${ride.id}/eta`)).status, 200);
});

test("parent sign-out ends that parent's sessions, found by a number as typed", async (t) => {
  const { world, run } = await setUp(t);
  const [ana, luis] = [await world.signIn('ana'), await world.signIn('luis')];

  await run(['parent', 'sign-out', world.phones.ana.replace(/^\+1(...)(...)/, '+1 ($1) $2-')]);

  assert.equal((await ana.get('/me')).status, 401);
  assert.equal((await luis.get('/me')).status, 200);
  assert.match((await run(['parent', 'sign-out', 'nobody'])).stderr, /No parent has/);
});

test('parent unlock lets a locked-out parent sign in again', async (t) => {
  const { server, world, run } = await setUp(t);
  const anyone = httpClient(server.url);
  const phone = world.phones.ana;
  await anyone.post('/auth/code', { phone });
  const code = server.sms.codeFor(phone) === '000000' ? '111111' : '000000';
  for (let tries = 0; tries < 5; tries += 1) await anyone.post('/auth/verify', { phone, code });
  assert.equal((await anyone.post('/auth/code', { phone })).status, 429);

  await run(['parent', 'unlock', 'ana']);

  assert.equal((await (await world.signIn('ana')).get('/me')).status, 200);
});
