import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitFor } from '../support/waitFor.js';
import { createScene } from './support/scene.js';

const outdateAcceptance = ({ db }) => db.updateTable('parents').set({ noticeVersion: 0 }).execute();

const reopen = (phone) => ['background', 'active'].forEach(phone.setAppState);

test('the notice holds through a relaunch and a failed acceptance, then asks for permission', async (t) => {
  const { server, newPhone, enterCode } = await createScene(t);
  const phone = await newPhone({ permission: 'undetermined' });
  await enterCode(phone, 'ana');
  phone.setAirplaneMode(true);
  await phone.launch();
  await assert.rejects(phone.app.acceptNotice(), { code: 'network' });
  assert.equal(phone.read('phaseAtom'), 'needsNotice');

  phone.setAirplaneMode(false);
  await phone.app.acceptNotice();
  assert.equal(phone.read('phaseAtom'), 'needsPermission');
  assert.equal(phone.radio.count('POST /me/devices'), 0);
  await phone.app.requestNotificationPermission();

  assert.equal(phone.read('phaseAtom'), 'ready');
  await waitFor(() => phone.read('childrenAtom').length === 2);
  const devices = server.db.selectFrom('sessions').select('deviceToken');
  const token = await waitFor(async () => (await devices.executeTakeFirst()).deviceToken);
  assert.equal(token, phone.device.storage.get('installation'));
});

test('an older reply that arrives during the acceptance does not undo it', async (t) => {
  const { newPhone, enterCode } = await createScene(t);
  const phone = await newPhone();
  phone.radio.intercept = async (name, forward) => {
    if (name === 'POST /me/notice') await waitFor(() => phone.read('outboxAtom').length === 0);
    const response = await forward();
    if (name === 'PATCH /me') await waitFor(() => phone.radio.count('POST /me/notice'));
    return response;
  };
  await enterCode(phone, 'ana');
  await phone.app.acceptNotice();
  assert.equal(phone.read('phaseAtom'), 'ready');
});

test('declining signs out', async (t) => {
  const { newPhone, enterCode } = await createScene(t);
  const phone = await newPhone();
  await enterCode(phone, 'ana');
  await phone.app.declineNotice();
  assert.equal(phone.read('signedOutReasonAtom'), 'declined');
  await waitFor(() => phone.device.keychain.size === 0);
});

test('a new version waits for the next opening, and blocks no alert', async (t) => {
  const { server, world, signIn } = await createScene(t);
  const phone = await signIn('ana');
  await outdateAcceptance(server);
  await phone.app.refresh();
  assert.equal(phone.read('phaseAtom'), 'ready');

  reopen(phone);
  await phone.reaches('phaseAtom', 'needsNotice');
  await world.event('boarded', { childId: 'maya' });
  await waitFor(() => phone.device.raised.length === 1);

  await phone.app.acceptNotice();
  assert.equal(phone.read('phaseAtom'), 'ready');
});

test('a new version is never in the way of an active ride', async (t) => {
  const { server, world, signIn, caughtUp } = await createScene(t);
  const phone = await signIn('ana');
  await outdateAcceptance(server);
  await phone.launch();
  await phone.reaches('phaseAtom', 'needsNotice');

  await world.event('route_started');
  await phone.reaches('phaseAtom', 'ready');
  await phone.launch();
  await caughtUp(phone);
  assert.equal(phone.read('phaseAtom'), 'ready');

  await world.event('route_completed');
  await caughtUp(phone);
  reopen(phone);
  await phone.reaches('phaseAtom', 'needsNotice');
});
