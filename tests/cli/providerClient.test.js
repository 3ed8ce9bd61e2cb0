import assert from 'node:assert/strict';
import { once } from 'node:events';
import { createServer } from 'node:http';
import { test } from 'node:test';

import { keepTrying } from '../../server/cli/keepTrying.js';
import { clientFromEnv } from '../../server/cli/providerClient.js';

/** A client of something that stands where the server should be, such as a proxy. */
const clientOf = async (t, handle, prefix = '') => {
  const server = createServer(handle).listen(0, '127.0.0.1');
  await once(server, 'listening');
  const close = () => server.close().closeAllConnections();
  t.after(close);
  const SCHOOLBUS_URL = `http://127.0.0.1:${server.address().port}${prefix}`;
  return { ...clientFromEnv({ SCHOOLBUS_URL, SCHOOLBUS_KEY: 'key\n' }), close };
};

test('a missing key or a malformed address is named', () => {
  assert.throws(() => clientFromEnv({}), /Set SCHOOLBUS_KEY/);
  assert.throws(() => clientFromEnv({ SCHOOLBUS_KEY: '“key”' }), /SCHOOLBUS_KEY holds/);
  for (const SCHOOLBUS_URL of ['bus.example.org', 'localhost:8080']) {
    assert.throws(() => clientFromEnv({ SCHOOLBUS_URL, SCHOOLBUS_KEY: 'key' }), /SCHOOLBUS_URL/);
  }
});

test('the address may have a path and a trailing slash', async (t) => {
  const client = await clientOf(t, ({ url }, res) => res.end(JSON.stringify(url)), '/bus/');
  assert.equal(await client.get('/provider/x', { query: { a: '1 2' } }), '/bus/provider/x?a=1+2');
});

test('a server that is down or silent is a temporary failure', async (t) => {
  const client = await clientOf(t, () => {});
  await assert.rejects(client.get('/', { timeout: 50 }), { message: /in time/, temporary: true });
  client.close();
  await assert.rejects(client.get('/'), { message: /Cannot reach/, temporary: true });
});

test('a web page or a redirect is not taken for success', async (t) => {
  const page = await clientOf(t, (req, res) => res.end('<html>Welcome</html>'));
  await assert.rejects(page.post('/', {}), /not a schoolbus server/);
  const moved = await clientOf(t, (req, res) => res.writeHead(301, { location: '/new' }).end());
  await assert.rejects(moved.post('/', {}), { message: /redirects to \/new/, temporary: false });
});

test('an outage is tried again, and a refusal is not', async (t) => {
  const replies = [
    [502, 'Bad Gateway'],
    [409, '{"error":"trip_started","message":"It has started."}'],
    [200, '{}'],
  ];
  const client = await clientOf(t, (req, res) => {
    const [status, body] = replies.shift();
    res.writeHead(status).end(body);
  });
  await assert.rejects(
    keepTrying(() => client.delete('/')),
    { status: 409, code: 'trip_started', message: /It has started/ }
  );
  assert.equal(replies.length, 1);
});
