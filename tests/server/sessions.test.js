import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, MINUTE } from '../../rules/durations.js';
import { httpClient, openSocket } from '../support/clients.js';
import { setUp, statusAndError } from '../support/setUp.js';

const refresh = ({ url }, { tokens }) =>
  httpClient(url).post('/auth/refresh', { refreshToken: tokens.refreshToken });
const me = ({ url }, token) => httpClient(url, token).get('/me');

test('an access token lasts 15 minutes, and a refresh neither rotates nor ends the others', async (t) => {
  const { server, ana } = await setUp(t);
  server.clock.advance(10 * MINUTE);
  const { body } = await refresh(server, ana);
  assert.equal(body.refreshToken, ana.tokens.refreshToken);
  assert.equal((await me(server, ana.tokens.accessToken)).status, 200);
  server.clock.advance(5 * MINUTE);
  assert.deepEqual(statusAndError(await me(server, ana.tokens.accessToken)), [401, 'unauthorized']);
  assert.equal((await me(server, body.accessToken)).status, 200);
  assert.equal((await me(server, body.refreshToken)).status, 401);
});

test('a session ends after 30 idle days, with its socket', async (t) => {
  const { server, ana, pass } = await setUp(t);
  await pass(29 * DAY);
  assert.equal((await refresh(server, ana)).status, 200);
  const socket = await ana.connect();
  await pass(29 * DAY);
  await socket.flush();
  server.clock.advance(DAY);
  assert.equal((await refresh(server, ana)).status, 401);
  await server.tick();
  assert.equal(await socket.closed, 4401);
});

test('signing out ends that session and its socket, and no other', async (t) => {
  const { server, world, ana } = await setUp(t);
  const tablet = await world.signIn('ana');
  const [socket, tabletSocket] = [await ana.connect(), await tablet.connect()];
  assert.equal((await ana.post('/auth/signout')).status, 204);
  assert.equal(await socket.closed, 4401);
  assert.equal((await refresh(server, ana)).status, 401);
  await assert.rejects(openSocket(server.url, ana.tokens.accessToken), /401/);
  await world.event('boarded', { childId: 'maya' });
  assert.equal((await tabletSocket.next('alert')).type, 'boarded');
});

test('the refresh token can sign out, for a phone that was offline', async (t) => {
  const { server, ana } = await setUp(t);
  server.clock.advance(DAY);
  assert.equal(
    (await httpClient(server.url, ana.tokens.refreshToken).post('/auth/signout')).status,
    204
  );
  assert.equal((await refresh(server, ana)).status, 401);
});

test('the sign-out token ends the session and can do nothing else', async (t) => {
  const { server, ana } = await setUp(t);
  const { signOutToken } = ana.tokens;
  const holder = httpClient(server.url, signOutToken);
  assert.equal((await holder.get('/me')).status, 401);
  assert.equal((await holder.post('/auth/refresh', { refreshToken: signOutToken })).status, 401);
  assert.equal((await holder.post('/auth/signout')).status, 204);
  assert.equal((await refresh(server, ana)).status, 401);
});

const ENDINGS = {
  'a changed phone': (world) =>
    world.saveRoster({ parents: [{ id: 'ana', displayName: 'Ana', phone: '+12025550199' }] }),
  "the provider's request": ({ provider }) => provider.delete('/provider/parents/ana/sessions'),
  'removing the parent': ({ provider }) => provider.delete('/provider/parents/ana'),
};

for (const [cause, end] of Object.entries(ENDINGS)) {
  test(`${cause} ends every session`, async (t) => {
    const { server, world, ana } = await setUp(t);
    const socket = await ana.connect();
    await end(world);
    assert.equal(await socket.closed, 4401);
    assert.equal((await me(server, ana.tokens.accessToken)).status, 401);
    assert.equal((await refresh(server, ana)).status, 401);
  });
}

test('a replaced API key stops working', async (t) => {
  const { server, world } = await setUp(t);
  const { apiKey } = (await world.provider.post('/provider/key')).body;
  assert.equal((await world.provider.get('/provider/settings')).status, 401);
  assert.equal((await httpClient(server.url, apiKey).get('/provider/settings')).status, 200);
});
