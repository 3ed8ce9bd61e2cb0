import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DAY, HOUR, MINUTE, SECOND } from '../../rules/durations.js';
import { httpClient } from '../support/clients.js';
import { setUp, statusAndError } from '../support/setUp.js';
import { OPERATOR_TOKEN } from '../support/testServer.js';

const maya = { childId: 'maya' };

const withTexts = async (t, settings) => {
  const scene = await setUp(t, {
    riders: ['maya'],
    settings: { textAlertsEnabled: true, messagingEnabled: true, ...settings },
  });
  const { server, world, ana, pass } = scene;
  await ana.patch('/me', { textAlerts: true });
  await server.tick();
  const [, confirmation] = server.sms.textsTo(world.phones.ana);
  return {
    ...scene,
    confirmation,
    textsAfter: async (ms = 0) => {
      await pass(ms);
      return server.sms.textsTo(world.phones.ana).slice(2);
    },
    replyWith: (text, token = OPERATOR_TOKEN) =>
      httpClient(server.url).get(
        `/sms/inbound?${new URLSearchParams({ token, from: world.phones.ana.slice(1), text })}`
      ),
  };
};

test('texts need the provider to allow them', async (t) => {
  const { ana } = await setUp(t);
  assert.deepEqual(statusAndError(await ana.patch('/me', { textAlerts: true })), [
    403,
    'texts_disabled',
  ]);
});

test('the confirmation carries the notice, and never guesses a number', async (t) => {
  assert.match(
    (await withTexts(t)).confirmation,
    /not an emergency service. In an emergency, call your local emergency number./
  );
  assert.match(
    (await withTexts(t, { emergencyNumber: '112' })).confirmation,
    /In an emergency, call 112./
  );
});

test('they obey the toggles, name no stop, and carry no route start, note or reply', async (t) => {
  const { server, world, ana, textsAfter } = await withTexts(t);
  await ana.put('/me/alert-preferences', [{ type: 'delayed', enabled: false }]);
  await world.event('route_started');
  await world.event('delayed', { delayMinutes: 9 });
  await world.event('boarded', { ...maya, message: 'At Oak & 3rd' });
  await world.addTrip({ rides: [{ ...world.tripFor().rides[0], stopId: 'elm' }] });
  await world.event('dropped_off', { ...maya, stopId: 'depot' });
  await world.provider.post('/provider/messages', {
    id: 'r',
    parentId: 'ana',
    body: 'Private words',
  });
  await world.event('route_completed');
  const texts = await textsAfter();
  assert.deepEqual(
    texts.map((text) => text.slice(0, 20)),
    ['Maya was picked up. ', "Maya's morning ride ", 'Maya was dropped off', 'Lincoln Transport di']
  );
  assert.doesNotMatch(texts.join(), /Oak|Elm|Depot|Private/);
  assert.deepEqual(server.sms.textsTo(world.phones.luis), []);
});

test('an outage delays no alert; afterwards texts go in order, across a restart, less the stale and the withdrawn', async (t) => {
  const { server, world, ana, pass, textsAfter } = await withTexts(t);
  server.sms.answer = 503;
  await world.event('route_started');
  await world.fix(1000);
  await pass(2 * SECOND);
  const socket = await ana.connect();
  await world.event('boarded', maya);
  await socket.next('alert');
  await world.event('corrected', { voids: (await world.event('dropped_off', maya)).id });
  assert.equal((await ana.alerts('approaching')).length, 1);

  await server.restart(() => {
    server.sms.answer = 202;
    server.clock.advance(2 * MINUTE);
  });
  assert.deepEqual(
    (await textsAfter()).map((text) => text.slice(0, 18)),
    ['Maya was picked up', 'The drop-off repor']
  );
});

test('a text that the gateway refuses holds up no later one', async (t) => {
  const { server, world, textsAfter } = await withTexts(t);
  server.sms.answer = 400;
  await world.event('delayed', { delayMinutes: 9 });
  for (let tries = 0; tries < 7; tries += 1) await textsAfter(MINUTE);
  server.sms.answer = 202;
  await world.event('boarded', maya);
  assert.match((await textsAfter()).join('|'), /^Maya was picked up[^|]*$/);
});

test('they end with the last session, silently on a sign-out', async (t) => {
  const { world, ana, textsAfter } = await withTexts(t);
  const tablet = await world.signIn('ana');
  await tablet.post('/auth/signout');
  assert.equal((await ana.get('/me')).body.textAlerts, true);
  await ana.post('/auth/signout');
  await world.event('boarded', maya);
  assert.deepEqual(
    (await textsAfter()).filter((text) => !text.includes('code')),
    []
  );
});

test('a session that lapses unused ends them with one last text', async (t) => {
  const { world, textsAfter } = await withTexts(t);
  assert.match((await textsAfter(30 * DAY)).join(), /text alerts have ended/);
  await world.event('boarded', maya);
  assert.equal((await textsAfter(HOUR)).length, 1);
});

test('STOP turns them off, but only from the gateway', async (t) => {
  const { world, ana, replyWith, textsAfter } = await withTexts(t);
  assert.equal((await replyWith('STOP', 'guess')).status, 401);
  assert.equal((await ana.get('/me')).body.textAlerts, true);
  assert.equal((await replyWith(' Stop. ')).status, 200);
  await world.event('boarded', maya);
  assert.deepEqual([await textsAfter(), (await ana.get('/me')).body.textAlerts], [[], false]);
});

test('any other reply gets one automatic answer an hour', async (t) => {
  const { ana, replyWith, textsAfter } = await withTexts(t, { emergencyNumber: '911' });
  await replyWith("the bus didn't stop");
  await replyWith('hello?');
  assert.deepEqual(await textsAfter(HOUR), [
    'Nobody reads replies to this number. In an emergency, call 911. Reply STOP to end text alerts.',
  ]);
  await replyWith('hello?');
  assert.equal((await textsAfter()).length, 2);
  assert.equal((await ana.get('/me')).body.textAlerts, true);
});
