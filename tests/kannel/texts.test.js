import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';

import { prepareKannel } from './kannel.js';
import { NOTICE_VERSION } from '../../rules/notice.js';
import { httpClient } from '../support/clients.js';
import { skipWithout } from '../support/programs.js';
import { startTestServer } from '../support/testServer.js';
import { waitFor } from '../support/waitFor.js';
import { createWorld } from '../support/world.js';

const LOOPBACK_IN_PROC = '0100007F';
const LISTENING = '0A';

const addressesListeningOn = (ports) =>
  ['tcp', 'tcp6']
    .flatMap((table) => readFileSync(`/proc/net/${table}`, 'utf8').trim().split('\n').slice(1))
    .map((line) => line.trim().split(/[\s:]+/))
    .filter(([, , port, , , state]) => state === LISTENING && ports.includes(parseInt(port, 16)))
    .map(([, address]) => address);

test('texts through a real Kannel', { skip: skipWithout('kannel') }, async (t) => {
  const kannel = await prepareKannel();
  t.after(kannel.stop);
  const server = await startTestServer({
    env: { SMS_URL: kannel.smsUrl, SMS_INBOUND_TOKEN: 'CHANGE_INBOUND_TOKEN' },
  });
  t.after(server.stop);
  await kannel.start(server.url);

  const world = await createWorld(server, {
    settings: { textAlertsEnabled: true, emergencyNumber: '911' },
  });
  const phone = world.phones.renee;
  const renee = httpClient(server.url);
  const textsLike = (words) => kannel.texts.filter(({ text }) => words.test(text));
  const arrival = (words) => waitFor(() => textsLike(words)[0], `a text like ${words}`);
  const textsAreOff = async () => (await renee.get('/me')).body.textAlerts === false;
  let code;

  await t.test('a sign-in code arrives and works', async () => {
    assert.equal((await renee.post('/auth/code', { phone })).status, 204);
    const { to, text } = await arrival(/\d{6}/);
    [code] = /\d{6}/.exec(text);
    const { status, body } = await renee.post('/auth/verify', { phone, code });
    assert.deepEqual([to, status], [phone, 200]);
    renee.token = body.accessToken;
    await renee.post('/me/notice', { version: NOTICE_VERSION, adult: true, language: 'es' });
  });

  await t.test('a long text arrives whole, in parts', async () => {
    await renee.patch('/me', { language: 'es', textAlerts: true });
    const { text, parts } = await arrival(/están activadas/);
    assert.match(text, /^Las alertas .* llame al 911\. Responda STOP para desactivarlas\.$/);
    assert.ok(parts >= 4, `${parts} parts`);
  });

  await t.test('an alert arrives with its accents', async () => {
    await world.event('boarded', { childId: 'jose' });
    assert.match((await arrival(/José/)).text, /ubió al autobús 12/);
  });

  await t.test('a reply gets the automatic answer, and leaves texts on', async () => {
    await kannel.reply(phone, '¿Dónde está el autobús? No hizo stop & ya son las 8');
    assert.match((await arrival(/Nadie lee/)).text, /a este número\. En una emergencia, llame/);
    assert.equal(await textsAreOff(), false);
    await kannel.reply(phone, '¿Hola?');
  });

  await t.test('STOP turns texts off, also if it came while the server was down', async () => {
    await server.restart(() => kannel.reply(phone, 'Stop'));
    await waitFor(textsAreOff, 'texts to turn off', 60_000);
    await world.event('dropped_off', { childId: 'jose' });
    await server.tick();

    // Kannel keeps texts in order, so once this one is in, nothing earlier is still to come.
    await renee.post('/auth/code', { phone: world.phones.ana });
    await waitFor(() => kannel.texts.at(-1).to === world.phones.ana, "Ana's code");
    assert.deepEqual(
      [/José/, /Nadie lee/].map((words) => textsLike(words).length),
      [1, 1]
    );
    assert.equal(kannel.texts.length, 5);
  });

  await t.test('the logs show deliveries, but no words, code or secret', () => {
    const logs = kannel.logs();
    assert.ok(logs.includes(`Sent SMS from:+12025550100 to:${phone}`));
    const inHex = (text) => Buffer.from(text, 'utf16le').swap16().toString('hex');
    const withoutPhones = logs.replace(/\+\d{11}|\[\d+\]/g, '').toLowerCase();
    for (const secret of [code, 'autob', 'Hola', 'Stop', 'CHANGE_'].flatMap((s) => [s, inHex(s)])) {
      assert.ok(!withoutPhones.includes(secret.toLowerCase()), `the logs hold ${secret}`);
    }
  });

  await t.test('every port is on loopback only', () => {
    assert.deepEqual(
      addressesListeningOn(kannel.ports),
      kannel.ports.map(() => LOOPBACK_IN_PROC)
    );
  });
});
