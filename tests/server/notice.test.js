import assert from 'node:assert/strict';
import { test } from 'node:test';

import { MINUTE } from '../../rules/durations.js';
import { NOTICE_VERSION } from '../../rules/notice.js';
import { setUp } from '../support/setUp.js';

const acceptance = { version: NOTICE_VERSION, adult: true, language: 'es' };

test('an acceptance is kept once, and shown to the parent and the provider', async (t) => {
  const { server, world } = await setUp(t);
  const luis = await world.signIn('luis', { acceptNotice: false });
  const { acceptedAt, noticeVersion } = (await luis.post('/me/notice', acceptance)).body;
  assert.equal(noticeVersion, NOTICE_VERSION);
  server.clock.advance(MINUTE);
  assert.equal(
    (await luis.post('/me/notice', { ...acceptance, language: 'en' })).body.acceptedAt,
    acceptedAt
  );

  const kept = { version: NOTICE_VERSION, language: 'es', acceptedAt };
  assert.deepEqual((await luis.get('/me/export')).body.notices, [kept]);
  assert.deepEqual((await world.provider.get('/provider/notices')).body.at(-1), {
    parentId: 'luis',
    ...kept,
  });
});

test('it needs an adult and the current version', async (t) => {
  const { world } = await setUp(t);
  const luis = await world.signIn('luis', { acceptNotice: false });
  assert.equal(
    (await luis.post('/me/notice', { ...acceptance, adult: false })).body.message,
    'adult must be true.'
  );
  assert.match(
    (await luis.post('/me/notice', { ...acceptance, version: NOTICE_VERSION + 1 })).body.message,
    /^version/
  );
  assert.equal((await luis.get('/me')).body.acceptedAt, null);
});

test('having accepted only an older version blocks nothing', async (t) => {
  const { server, world, ana } = await setUp(t);
  await server.db
    .updateTable('parents')
    .set({ noticeVersion: NOTICE_VERSION - 1 })
    .execute();
  const socket = await ana.connect();
  await world.event('boarded', { childId: 'maya' });
  assert.equal((await socket.next('alert')).type, 'boarded');
});

test('texts, which carry child data, cannot be turned on before it', async (t) => {
  const { world } = await setUp(t, { settings: { textAlertsEnabled: true } });
  const luis = await world.signIn('luis', { acceptNotice: false });
  assert.equal((await luis.patch('/me', { textAlerts: true })).body.error, 'notice_required');
});
