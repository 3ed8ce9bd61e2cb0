import assert from 'node:assert/strict';
import { test } from 'node:test';

import { createScene, everythingStored } from './support/scene.js';
import { waitFor } from '../support/waitFor.js';

const CANCELLED = 'User canceled the operation.';

const lockedPhone = async (t, settings) => {
  const { signIn } = await createScene(t);
  const phone = await signIn('ana', settings);
  assert.equal(await phone.app.setBiometricsEnabled(true), 'done');
  await phone.app.saveCache();
  await phone.launch();
  return phone;
};

for (const os of ['ios', 'android']) {
  test(`nothing is shown or fetched before the unlock (${os})`, async (t) => {
    const phone = await lockedPhone(t, { os });
    assert.equal(phone.read('phaseAtom'), 'locked');
    assert.deepEqual(phone.read('childrenAtom'), []);
    assert.equal(phone.radio.count('POST /auth/refresh'), 0);
    const guards = [...phone.device.keychain.values()].map((item) => item.requireAuthentication);
    assert.deepEqual(guards, [true]);

    assert.equal(await phone.app.unlock(), 'unlocked');
    assert.equal(phone.read('childrenAtom').length, 2);
  });

  test(`a failed prompt leaves the toggle off (${os})`, async (t) => {
    const { signIn } = await createScene(t);
    const phone = await signIn('ana', { os, promptErrors: [CANCELLED] });
    assert.equal(await phone.app.setBiometricsEnabled(true), 'failed');
    await phone.launch();
    assert.equal(phone.read('phaseAtom'), 'ready');
  });
}

test('three failed prompts wipe the session, across relaunches; interruptions do not count', async (t) => {
  const phone = await lockedPhone(t);
  const interruption = 'Unknown error (code: 5). Fingerprint operation canceled.';
  phone.device.promptErrors = [CANCELLED, interruption, CANCELLED, CANCELLED];
  const outcomes = [];
  while (phone.read('phaseAtom') === 'locked') {
    outcomes.push(await phone.app.unlock());
    await phone.launch();
  }
  assert.deepEqual(outcomes, ['failed', 'interrupted', 'failed', 'signedOut']);
  assert.doesNotMatch(everythingStored(phone), /Maya|refreshToken/);
});

test('a session that cannot be unlocked is ended on the server too', async (t) => {
  const { server, signIn } = await createScene(t);
  const phone = await signIn('ana');
  await phone.app.setBiometricsEnabled(true);
  await phone.launch();
  phone.device.keychain.clear();

  await phone.app.unlock();

  const sessions = server.db.selectFrom('sessions').select('id');
  await waitFor(async () => (await sessions.execute()).length === 0);
});

test('a success starts the count again', async (t) => {
  const phone = await lockedPhone(t);
  phone.device.promptErrors = [CANCELLED];
  await phone.app.unlock();
  assert.equal(phone.read('unlockTriesLeftAtom'), 2);
  await phone.app.unlock();
  await phone.launch();
  assert.equal(phone.read('unlockTriesLeftAtom'), 3);
});

const FINAL = {
  'a lockout': (device) => device.promptErrors.push('Lockout. Too many attempts.'),
  'a changed enrolment': (device) => device.keychain.clear(),
  'removed biometrics': (device) =>
    Object.assign(device, { biometrics: 'removed', promptErrors: ['No biometrics enrolled'] }),
};

for (const [name, happen] of Object.entries(FINAL)) {
  test(`${name} falls back to SMS at once`, async (t) => {
    const phone = await lockedPhone(t);
    happen(phone.device);
    assert.equal(await phone.app.unlock(), 'signedOut');
    assert.equal(phone.read('signedOutReasonAtom'), 'biometrics');
  });
}

test('the toggle says why it cannot be turned on, and can be turned off again', async (t) => {
  const phone = await lockedPhone(t);
  await phone.app.unlock();
  assert.equal(await phone.app.setBiometricsEnabled(false), 'done');
  await phone.launch();
  assert.equal(phone.read('phaseAtom'), 'ready');

  phone.device.biometrics = 'none';
  assert.equal(await phone.app.setBiometricsEnabled(true), 'noHardware');
  phone.device.biometrics = 'removed';
  assert.equal(await phone.app.setBiometricsEnabled(true), 'notEnrolled');
  phone.device.expoGo = true;
  await phone.launch();
  assert.equal(await phone.app.biometricSupport(), 'expoGo');
});
