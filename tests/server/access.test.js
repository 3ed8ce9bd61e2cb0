import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { test } from 'node:test';

import { ROUTES } from '../../server/http/addApi.js';
import { createProvider } from '../../server/providers/createProvider.js';
import { httpClient, openSocket } from '../support/clients.js';
import { endsCredentials, routeCalls } from '../support/routeCalls.js';
import { setUp, statusAndError } from '../support/setUp.js';
import { createWorld } from '../support/world.js';

const settings = { messagingEnabled: true, cutoffMinutes: 0 };
const isForParents = ({ access }) => ['parent', 'parentBeforeNotice', 'session'].includes(access);
const send = (client, { method, path, body }) => client.call(method, path, body);

/** Ana, with something of every kind to leak. */
const familyWithSecrets = async (t) => {
  const { server, world, ana, pass } = await setUp(t, { settings, riders: ['maya', 'leo'] });
  const ride = await ana.ride();
  await ana.put(`/rides/${ride.id}/decision`, { decision: 'skipped', reason: 'Secret reason' });
  await world.event('route_started');
  await world.event('boarded', { childId: 'maya' });
  await world.fix(500);
  await pass(3000);
  const message = (await ana.post('/me/messages', { id: randomUUID(), body: 'Secret words' })).body;
  const ids = {
    rideId: ride.id,
    childId: ride.childId,
    alertId: (await ana.alerts())[0].id,
    messageId: message.id,
  };
  const secrets = [...Object.values(ids), 'Maya', 'Secret', 'Oak & 3rd', 'Rosa', world.phones.ana];
  const today = world.today();
  const madeUp = Object.fromEntries(Object.keys(ids).map((key) => [key, randomUUID()]));
  return {
    server,
    world,
    ana,
    ride,
    secrets,
    calls: routeCalls({ ...ids, today }),
    blindCalls: routeCalls({ ...madeUp, today }),
  };
};

const assertNoneOf = (secrets, body, route) =>
  assert.deepEqual(
    secrets.filter((secret) => JSON.stringify(body).includes(secret)),
    [],
    route
  );

const STRANGERS = {
  'a parent with no children': ({ world }) => world.signIn('nora'),
  'a parent of another family': ({ world }) => world.signIn('renee'),
  'a parent of another provider': async ({ server }) =>
    (await createWorld(server, { settings, trip: false })).signIn('renee'),
};

for (const [who, signIn] of Object.entries(STRANGERS)) {
  test(`${who} learns nothing from any route, or from subscribe`, async (t) => {
    const family = await familyWithSecrets(t);
    const stranger = await signIn(family);
    for (const [index, call] of family.calls.entries()) {
      if (!isForParents(call) || endsCredentials(call)) continue;
      const { status, body } = await send(stranger, call);
      assertNoneOf(family.secrets, body, call.route);
      if (call.namesId) {
        assert.deepEqual([status, body.error], [404, 'not_found'], call.route);
        assert.deepEqual(body, (await send(stranger, family.blindCalls[index])).body, call.route);
      } else assert.ok(status < 300, `${call.route} answered ${status}`);
    }

    const socket = await stranger.connect();
    socket.send('subscribe', { rideId: family.ride.id });
    assert.equal((await socket.next('error')).error, 'not_found');
    await family.world.fix(510, { agoMs: -1000 });
    await family.world.event('dropped_off', { childId: 'maya' });
    await socket.flush();
    assert.deepEqual(
      socket.frames.filter(({ kind }) => !['heartbeat', 'error'].includes(kind)),
      []
    );
  });
}

test('another provider learns and changes nothing through any route', async (t) => {
  const { server, ana, secrets, calls } = await familyWithSecrets(t);
  const { apiKey } = await createProvider(server.db, { name: 'Rival', timezone: 'UTC' });
  const rival = httpClient(server.url, apiKey);
  await rival.patch('/provider/settings', settings);
  const before = (await ana.get('/me/cursor')).body.seq;
  for (const call of calls.filter((one) => one.access === 'provider' && !endsCredentials(one))) {
    const reply = await send(rival, call);
    assertNoneOf(secrets, reply.body, call.route);
    if (call.namesId) assert.deepEqual(statusAndError(reply), [404, 'not_found'], call.route);
    else assert.equal(reply.status, 200, call.route);
  }
  assert.equal((await ana.get('/me/cursor')).body.seq, before);
});

test('every guarded route refuses no credential and every other kind of credential', async (t) => {
  const { server, world, ana, calls } = await familyWithSecrets(t);
  const { trackerKey } = (await world.provider.post('/provider/tracker-key')).body;
  for (const call of calls.filter(({ access }) => access !== 'anyone')) {
    const wrongTokens = [undefined, 'made-up', trackerKey];
    if (!isForParents(call)) wrongTokens.push(ana.token);
    if (call.access !== 'provider') wrongTokens.push(world.apiKey);
    for (const token of wrongTokens) {
      assert.deepEqual(
        statusAndError(await send(httpClient(server.url, token), call)),
        [401, 'unauthorized'],
        call.route
      );
    }
  }
  await assert.rejects(openSocket(server.url, world.apiKey), /401/);
});

test('only sign-in, health and the API description are open to anyone', () => {
  assert.deepEqual(
    ROUTES.filter(({ access }) => access === 'anyone').map(({ route }) => route),
    [
      'POST /auth/code',
      'POST /auth/verify',
      'POST /auth/refresh',
      'GET /health',
      'GET /openapi.json',
    ]
  );
});

test('until the notice is accepted, only the routes that it needs answer', async (t) => {
  const { server, world, calls } = await familyWithSecrets(t);
  const luis = await world.signIn('luis', { acceptNotice: false });
  await assert.rejects(openSocket(server.url, luis.token), /403/);
  const open = [];
  for (const call of calls.filter(
    (one) => isForParents(one) && !/notice|signout/.test(one.route)
  )) {
    if ((await send(luis, call)).body.error !== 'notice_required') open.push(call.route);
  }
  assert.deepEqual(open, ['GET /me', 'PATCH /me', 'GET /me/provider']);
});

test('the OpenAPI document lists exactly the routes that these tests walk', async (t) => {
  const { ana } = await setUp(t);
  const { paths } = (await ana.get('/openapi.json')).body;
  const documented = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) => `${method.toUpperCase()} ${path.replace(/\{(\w+)\}/g, ':$1')}`
    )
  );
  assert.deepEqual(documented.sort(), ROUTES.map(({ route }) => route).sort());
  assert.ok(
    paths['/rides/{id}/decision'].put.requestBody.content['application/json'].schema.properties
      .reason
  );
});

test("logs hold no code, token, phone number, child's name or message text", async (t) => {
  const { server, world, ana, secrets, calls } = await familyWithSecrets(t);
  await ana.connect();
  await ana.get(`/nowhere?token=${ana.token}`);
  server.sms.answer = 500;
  await ana.post('/auth/code', { phone: world.phones.ana });
  for (const call of calls.filter((one) => !endsCredentials(one))) {
    await send(isForParents(call) ? ana : world.provider, call);
  }

  assert.ok(server.log.length > calls.length);
  const { accessToken, refreshToken } = ana.tokens;
  const digits = world.phones.ana.slice(1);
  const lines = server.log.map((line) => ({ ...JSON.parse(line), time: 0, pid: 0 }));
  assertNoneOf(
    [
      ...secrets,
      accessToken,
      refreshToken,
      world.apiKey,
      digits,
      server.sms.codeFor(world.phones.ana),
    ],
    lines
  );
});
