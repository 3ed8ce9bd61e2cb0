import assert from 'node:assert/strict';
import { test } from 'node:test';
import { isDeepStrictEqual } from 'node:util';

import { endsCredentials, routeCalls } from '../support/routeCalls.js';
import { setUp, statusAndError } from '../support/setUp.js';

const BAD_VALUES = [
  null,
  true,
  -1,
  1e308,
  0.5,
  '',
  ' ',
  '\0',
  '\ud800',
  "'; drop table rides; --",
  'x'.repeat(5000),
  '2027-02-30',
  [],
  {},
  [[]],
];

/** Every way to put one bad value in one place of a body. */
const spoil = (value) => {
  if (typeof value !== 'object' || value === null) return BAD_VALUES;
  const inside = Object.keys(value).flatMap((key) =>
    spoil(value[key]).map((bad) => Object.assign(structuredClone(value), { [key]: bad }))
  );
  return [...BAD_VALUES, ...inside];
};

const prepare = async (t) => {
  const { server, world, ana } = await setUp(t, {
    settings: { messagingEnabled: true, cutoffMinutes: 0 },
  });
  const { id: rideId, childId } = await ana.ride();
  const calls = routeCalls({
    rideId,
    childId,
    alertId: 'none',
    messageId: 'none',
    today: world.today(),
  });
  const clientFor = ({ access }) => (access === 'provider' ? world.provider : ana);
  const sendRaw = async (call, body, type = 'application/json') => {
    const headers = { authorization: `Bearer ${clientFor(call).token}`, 'content-type': type };
    const response = await fetch(server.url + call.path, { method: call.method, headers, body });
    return { status: response.status, body: await response.json() };
  };
  return {
    server,
    world,
    ana,
    clientFor,
    sendRaw,
    calls: calls.filter((call) => !endsCredentials(call)),
  };
};

const assertNoFailure = ({ status, body }, what) =>
  assert.ok(status < 500 || body.error === 'busy', `${status} for ${what.slice(0, 300)}`);

test('no bad value in any field, query or path makes a route fail', async (t) => {
  const { calls, clientFor } = await prepare(t);
  for (const call of calls) {
    const client = clientFor(call);
    for (const body of call.body ? spoil(call.body) : []) {
      assertNoFailure(
        await client.call(call.method, call.path, body),
        call.route + JSON.stringify(body)
      );
    }
    for (const bad of [
      '%00',
      '%ff',
      '-1',
      '1e99',
      '9'.repeat(30),
      'x'.repeat(3000),
      'a&after=b&from=c&id=d',
    ]) {
      const paths = [
        call.path.replace(/=[^&]*/g, `=${bad}`),
        call.route.split(' ')[1].replace(/:\w+/, bad),
      ];
      for (const path of paths) {
        assertNoFailure(await client.call(call.method, path, call.body), path);
      }
    }
  }
});

test('no bad value anywhere in a roster makes the server fail', async (t) => {
  const { world } = await prepare(t);
  const { parents, children, routes } = world.roster;
  const roster = {
    parents: parents.slice(0, 1),
    children: children.slice(0, 1),
    routes: [{ ...routes[0], id: 'short', stops: routes[0].stops.slice(0, 1), scans: 'both' }],
    trips: [world.tripFor({ riders: ['maya'], stopTimes: [{ stopId: 'oak', time: '09:00' }] })],
  };
  for (const body of spoil(roster)) {
    assertNoFailure(await world.provider.post('/provider/roster', body), JSON.stringify(body));
  }
});

test('malformed, deeply nested and oversized bodies are refused on every route', async (t) => {
  const { calls, sendRaw, ana } = await prepare(t);
  const deep = '['.repeat(200_000) + ']'.repeat(200_000);
  for (const call of calls.filter(({ body }) => body)) {
    for (const body of ['{"a":', deep, '{"__proto__":{"admin":true}}', Buffer.from([0xff, 0xfe])]) {
      assert.deepEqual(statusAndError(await sendRaw(call, body)), [400, 'invalid'], call.route);
    }
    assert.deepEqual(
      statusAndError(await sendRaw(call, '<a/>', 'text/xml')),
      [400, 'invalid'],
      call.route
    );
    const megabytes = call.route === 'POST /provider/roster' ? 10 : 1;
    const oversized = await sendRaw(call, `"${'x'.repeat(megabytes * 2 ** 20)}"`);
    assert.deepEqual(statusAndError(oversized), [413, 'too_large'], call.route);
  }
  assert.equal((await ana.get('/health')).status, 200);
});

test('a batch of over 5,000 is refused whole, and a deeply nested item alone', async (t) => {
  const { world, calls, sendRaw } = await prepare(t);
  const { body } = await world.provider.post('/provider/events', { events: Array(5001).fill({}) });
  assert.deepEqual(body, {
    error: 'invalid',
    message: 'events must NOT have more than 5000 items.',
  });
  const nested = `{"events":[{"id":${'['.repeat(100_000)}${']'.repeat(100_000)}}]}`;
  const reply = await sendRaw(
    calls.find(({ route }) => route === 'POST /provider/events'),
    nested
  );
  assert.equal(reply.body.results[0].reason, 'invalid');
});

test('a malformed frame gets an error and leaves the socket open; an oversized one closes it', async (t) => {
  const { ana } = await prepare(t);
  const socket = await ana.connect();
  const frames = [
    '{',
    'null',
    '['.repeat(2000) + ']'.repeat(2000),
    '{"kind":"constructor","data":{"rideId":"a"}}',
    '{"kind":"subscribe","data":{"rideId":7}}',
    Buffer.from([0xff]),
  ];
  for (const frame of frames) socket.webSocket.send(frame);
  socket.send('subscribe', { rideId: '\0' });
  await socket.flush();
  const errors = socket.of('error').map(({ error }) => error);
  assert.ok(
    isDeepStrictEqual(errors, [...frames.map(() => 'invalid'), 'not_found', 'not_found']),
    errors.join()
  );
  socket.webSocket.send('x'.repeat(4097));
  assert.equal(await socket.closed, 1009);
});
