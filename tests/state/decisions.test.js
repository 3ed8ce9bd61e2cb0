import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitFor } from '../support/waitFor.js';
import { createScene, rideOf } from './support/scene.js';
import { HOUR, MINUTE } from '../../rules/durations.js';

const signedInEarly = async (t) => {
  const scene = await createScene(t, { minutesAway: 180 });
  const phone = await scene.signIn('ana');
  await phone.app.saveCache();
  const maya = () => rideOf(phone, 'Maya');
  return { ...scene, phone, maya };
};

test('an offline skip is pending, survives a restart, and reaches the other guardian', async (t) => {
  const { phone, maya, signIn, caughtUp, passTime } = await signedInEarly(t);
  const other = await signIn('luis');
  phone.setAirplaneMode(true);
  phone.app.decideRide(maya().id, 'confirmed');
  phone.app.decideRide(maya().id, 'skipped', ' sick ');
  await waitFor(() => phone.device.storage.get('outbox').includes('sick'));
  await phone.launch();
  assert.equal(maya().decision.syncState, 'pending');
  assert.equal(maya().childStatus, 'expected');

  passTime(20 * MINUTE);
  phone.setAirplaneMode(false);

  await caughtUp(phone);
  assert.equal(maya().pendingChange, null);
  assert.equal(maya().decision.reason, 'sick');
  await waitFor(() => rideOf(other, 'Maya').childStatus === 'skipped');
});

test('a queued write that meets an expired token is sent again, not failed', async (t) => {
  const { server, phone, maya, caughtUp } = await signedInEarly(t);
  server.clock.advance(16 * MINUTE);
  phone.app.decideRide(maya().id, 'confirmed');
  await caughtUp(phone);
  assert.equal(phone.radio.count('PUT /rides'), 2);
  assert.equal(maya().decision.syncState, 'synced');
});

test('a decision that missed its cutoff stays failed until it is acknowledged', async (t) => {
  const { phone, maya, caughtUp, passTime } = await signedInEarly(t);
  phone.setAirplaneMode(true);
  phone.app.decideRide(maya().id, 'skipped');
  passTime(2.5 * HOUR);
  phone.setAirplaneMode(false);
  await caughtUp(phone);
  await phone.launch();

  const [failure] = phone.read('failedDecisionsAtom');
  assert.equal(failure.error, 'cutoff_passed');
  assert.equal(maya().decision, null);
  phone.app.acknowledgeFailure(failure.id);
  assert.equal(maya().failedChange, null);
});

for (const decision of ['skipped', null]) {
  test(`${decision ? 'a skip' : 'an Undo'} whose reply was lost is not failed by the cutoff`, async (t) => {
    const { phone, maya, caughtUp, passTime } = await signedInEarly(t);
    phone.app.decideRide(maya().id, 'confirmed');
    await caughtUp(phone);
    const { intercept } = phone.radio;
    phone.radio.intercept = async (_, forward) => {
      await forward();
      phone.radio.cut();
      throw new TypeError('Network request failed');
    };
    phone.app.decideRide(maya().id, decision);
    await waitFor(() => !phone.radio.connected);

    phone.radio.intercept = intercept;
    passTime(2.5 * HOUR);
    phone.setAirplaneMode(false);

    await caughtUp(phone);
    assert.deepEqual(phone.read('failedDecisionsAtom'), []);
    assert.equal(maya().decision?.decision ?? null, decision);
  });
}
