import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, MINUTE, SECOND } from '../../rules/durations.js';
import { httpClient } from '../support/clients.js';
import { setUp, statusAndError } from '../support/setUp.js';

const asLuis = async (t, options) => {
  const { server, world, ana } = await setUp(t, options);
  const anyone = httpClient(server.url);
  const phone = world.phones.luis;
  const code = () => server.sms.codeFor(phone);
  return {
    server,
    world,
    ana,
    anyone,
    code,
    ask: (address) =>
      anyone.post('/auth/code', { phone }, address && { 'x-forwarded-for': address }),
    verify: (typed = code()) => anyone.post('/auth/verify', { phone, code: typed }),
    wrongCode: () => (code() === '000000' ? '000001' : '000000'),
  };
};

test('an unregistered number is told so, and no text is sent', async (t) => {
  const { server, anyone } = await asLuis(t);
  const attempts = server.sms.attempts;
  assert.deepEqual(statusAndError(await anyone.post('/auth/code', { phone: '+12025559999' })), [
    404,
    'not_registered',
  ]);
  assert.equal(server.sms.attempts, attempts);
  assert.match(
    (await anyone.post('/auth/code', { phone: '202 555 0101' })).body.message,
    /^phone must be in E.164/
  );
});

test('a code works once, for ten minutes', async (t) => {
  const { server, ask, verify } = await asLuis(t);
  assert.equal((await ask()).status, 204);
  assert.equal(server.sms.sent.at(-1).text.match(/\d{6,}/g).length, 1);
  assert.equal((await verify()).body.parent.displayName, 'Luis');
  assert.deepEqual(statusAndError(await verify()), [401, 'wrong_code']);

  assert.equal((await ask()).status, 204, 'a used code frees the wait');
  server.clock.advance(10 * MINUTE);
  assert.deepEqual(statusAndError(await verify()), [401, 'wrong_code']);
});

test('a resend waits 60 seconds, and replaces the code', async (t) => {
  const { server, ask, verify } = await asLuis(t);
  await ask();
  server.clock.advance(30 * SECOND);
  const early = await ask();
  assert.deepEqual(statusAndError(early), [429, 'rate_limited']);
  assert.ok(early.body.retryAfter > 0 && early.body.retryAfter <= 30);
  server.clock.advance(30 * SECOND);
  assert.equal((await ask()).status, 204);
  assert.equal((await verify()).status, 200);
});

test('the fifth wrong code locks for ten minutes, across a resend, and ends no session', async (t) => {
  const { server, world, ask, verify, wrongCode } = await asLuis(t);
  const signedIn = await world.signIn('luis');
  for (let tries = 0; tries < 6; tries += 1) await verify(wrongCode());
  await ask();
  for (let tries = 0; tries < 4; tries += 1) assert.equal((await verify(wrongCode())).status, 401);
  server.clock.advance(MINUTE);
  await ask();
  const { status, body } = await verify(wrongCode());
  assert.deepEqual([status, body.error, body.retryAfter], [429, 'locked', 600]);
  assert.deepEqual(statusAndError(await verify()), [429, 'locked']);
  assert.deepEqual(statusAndError(await ask()), [429, 'rate_limited']);
  assert.equal((await signedIn.get('/me')).status, 200);

  server.clock.advance(10 * MINUTE);
  await ask();
  assert.equal((await verify()).status, 200);
});

test('parallel guesses get five tries between them', async (t) => {
  const { ask, verify, wrongCode } = await asLuis(t);
  await ask();
  const replies = await Promise.all(Array.from({ length: 20 }, () => verify(wrongCode())));
  assert.equal(replies.filter(({ status }) => status === 401).length, 4);
});

test('the provider can clear a lock', async (t) => {
  const { world, ask, verify, wrongCode } = await asLuis(t);
  await ask();
  for (let tries = 0; tries < 5; tries += 1) await verify(wrongCode());
  await world.provider.delete('/provider/parents/luis/lock');
  assert.equal((await ask()).status, 204);
  assert.equal((await verify()).status, 200);
});

test('a number gets 10 codes a day from one address, and 30 from all', async (t) => {
  const { server, ask } = await asLuis(t);
  const sentFrom = async (address) => {
    let sent = 0;
    for (let tries = 0; tries < 11; tries += 1) {
      sent += (await ask(address)).status === 204;
      server.clock.advance(MINUTE);
    }
    return sent;
  };
  for (const host of [1, 2, 3]) assert.equal(await sentFrom(`192.0.2.${host}`), 10);
  assert.equal(await sentFrom('192.0.2.4'), 0);
  server.clock.advance(DAY);
  assert.equal((await ask('192.0.2.1')).status, 204);
});

test('one address is limited by the minute', async (t) => {
  const { anyone } = await asLuis(t, { env: { AUTH_REQUESTS_PER_MINUTE: '3' } });
  const probe = () => anyone.post('/auth/code', { phone: '+12025559999' });
  assert.deepEqual([(await probe()).status, (await probe()).status], [404, 404]);
  const refused = await probe();
  assert.deepEqual(statusAndError(refused), [429, 'rate_limited']);
  assert.ok(refused.body.retryAfter > 0);
});

test('a gateway failure costs neither a wait nor the earlier code', async (t) => {
  const { server, ask, verify } = await asLuis(t);
  await ask();
  server.clock.advance(MINUTE);
  server.sms.answer = 500;
  assert.deepEqual(statusAndError(await ask()), [503, 'sms_unavailable']);
  assert.deepEqual(statusAndError(await ask()), [503, 'sms_unavailable']);
  assert.equal((await verify()).status, 200);
});
