import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createPhone } from './support/phone.js';
import { waitFor } from '../support/waitFor.js';
import { createScene, everythingStored, rideOf } from './support/scene.js';
import { DAY, MINUTE } from '../../rules/durations.js';

const sessionCount = async ({ db }) =>
  (await db.selectFrom('sessions').select('id').execute()).length;

test('five wrong codes lock code entry, and a relaunch does not lift the lock', async (t) => {
  const { server, world, newPhone } = await createScene(t);
  const phone = await newPhone();
  await assert.rejects(phone.app.requestCode('+12025550199'), { code: 'not_registered' });
  await phone.app.requestCode(world.phones.ana);
  await phone.app.requestCode(world.phones.ana);
  assert.equal(server.sms.sent.length, 1);

  const wrong = server.sms.codeFor(world.phones.ana) === '000000' ? '111111' : '000000';
  for (let tries = 0; tries < 4; tries++) {
    await assert.rejects(phone.app.verifyCode(wrong), { code: 'wrong_code' });
  }
  await assert.rejects(phone.app.verifyCode(wrong), { code: 'locked' });
  await phone.launch();
  assert.ok(phone.read('codeRequestAtom').lockedUntil > phone.app.serverNow() + 9 * MINUTE);
});

test('five requests that meet a 401 at once share one refresh', async (t) => {
  const { server, signIn } = await createScene(t);
  const phone = await signIn('ana');
  server.clock.advance(16 * MINUTE);

  await Promise.all(Array.from({ length: 5 }, () => phone.app.exportAccount()));

  assert.equal(phone.radio.count('GET /me/export'), 10);
  assert.equal(phone.radio.count('POST /auth/refresh'), 1);
  assert.equal(phone.read('phaseAtom'), 'ready');
});

test('after a reinstall, the token left in the keychain is wiped', async (t) => {
  const { signIn } = await createScene(t);
  const phone = await signIn('ana');
  phone.kill();
  phone.device.storage.clear();

  await phone.launch();

  assert.equal(phone.read('phaseAtom'), 'signedOut');
  await waitFor(() => phone.device.keychain.size === 0);
});

test('a keychain that throws while the phone is locked signs nobody out', async (t) => {
  t.mock.method(console, 'warn', () => {});
  const { signIn } = await createScene(t);
  const phone = await signIn('ana');
  Object.assign(phone.device, { keychainLocked: true, appState: 'background' });
  await phone.launch();
  await waitFor(() => {
    phone.skip(MINUTE);
    return console.warn.mock.callCount() > 20;
  });
  assert.equal(phone.read('phaseAtom'), 'starting');

  phone.device.keychainLocked = false;
  phone.setAppState('active');

  await phone.reaches('phaseAtom', 'ready');
});

test('a session idle for 30 days returns to sign-in with nothing left to show', async (t) => {
  const { signIn, passTime } = await createScene(t);
  const phone = await signIn('ana');
  phone.kill();
  passTime(31 * DAY);

  await phone.launch();

  await phone.reaches('signedOutReasonAtom', 'expired');
  assert.deepEqual(phone.read('childrenAtom'), []);
  await waitFor(() => !everythingStored(phone).includes('Maya'));
});

test('a session that the provider ends is noticed on the open socket', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('ana');
  await world.provider.delete('/provider/parents/ana/sessions');
  await phone.reaches('phaseAtom', 'signedOut');
});

test("A signs out offline and B signs in: nothing of A's is shown or sent", async (t) => {
  const { server, world, signIn, caughtUp } = await createScene(t, { minutesAway: 180 });
  const phone = await signIn('ana');
  await phone.app.sendTestAlert();
  await phone.app.exportAccount();
  phone.setAirplaneMode(true);
  phone.app.decideRide(rideOf(phone, 'Maya').id, 'skipped', 'dentist');
  phone.app.sendMessage({ body: 'Maya has the dentist', rideId: null });
  phone.app.setDraft({ body: 'Maya also' });
  assert.equal(phone.read('unsentCountAtom'), 2);

  await phone.app.signOut();
  assert.doesNotMatch(everythingStored(phone), /Maya|dentist|Test alert/);
  await phone.launch();
  phone.radio.requests.length = 0;
  phone.setAirplaneMode(false);
  await waitFor(async () => (await sessionCount(server)) === 0);
  await signIn('renee', phone);
  await world.event('boarded', { childId: 'maya' });
  await world.event('boarded', { childId: 'jose' });
  await caughtUp(phone);

  assert.equal(phone.read('alertsAtom').length, 1);
  assert.doesNotMatch(JSON.stringify(phone.read('accountAtom')) + everythingStored(phone), /Maya/);
  assert.equal(phone.radio.count('PUT /rides') + phone.radio.count('POST /me/messages'), 0);
});

test('a reply that comes after a sign-out is thrown away', async (t) => {
  const { signIn } = await createScene(t);
  const phone = await signIn('ana');
  phone.radio.intercept = async (name, forward) => {
    const response = await forward();
    if (name === 'GET /me/children') await phone.app.signOut();
    return response;
  };

  await phone.app.refresh();

  assert.deepEqual(phone.read('accountAtom'), phone.app.accountAtom.init);
});

test('the outbox outlives an ended session for the same parent only', async (t) => {
  const { world, signIn } = await createScene(t);
  const sentAfterSignInBy = async (name) => {
    const phone = await signIn('ana');
    phone.setAirplaneMode(true);
    phone.app.sendMessage({ body: `Then ${name} signs in` });
    await world.provider.delete('/provider/parents/ana/sessions');
    phone.setAirplaneMode(false);
    await phone.reaches('phaseAtom', 'signedOut');
    await signIn(name, phone);
    phone.kill();
    return phone.read('threadAtom').map(({ body, status }) => [body, status]);
  };

  assert.deepEqual(await sentAfterSignInBy('luis'), []);
  assert.deepEqual(await sentAfterSignInBy('ana'), [['Then ana signs in', 'sent']]);
});

test('a release build refuses a server address that is not https', async () => {
  const addressIn = async (url) => {
    const phone = createPhone(url, { release: true });
    await phone.load();
    return phone.app.serverUrl();
  };
  await assert.rejects(addressIn('http://bus.example'), /EXPO_PUBLIC_SERVER_URL/);
  await assert.rejects(addressIn(undefined), /EXPO_PUBLIC_SERVER_URL/);
  assert.equal(await addressIn('https://bus.example/'), 'https://bus.example');
});
