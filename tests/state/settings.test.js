import assert from 'node:assert/strict';
import { test } from 'node:test';

import { waitFor } from '../support/waitFor.js';
import { createScene, raisedTitles } from './support/scene.js';

test('a toggle shows at once, ends as last set, and reaches the other device', async (t) => {
  const { signIn, caughtUp } = await createScene(t);
  const [phone, tablet] = [await signIn('ana'), await signIn('ana')];

  const saving = [false, true, false].map((on) => phone.app.setPreference('boarded', on));
  await saving[1];
  assert.equal(phone.read('preferencesAtom').boarded, false);
  await Promise.all([...saving, phone.app.setApproachMinutes(9)]);

  await caughtUp(tablet);
  assert.equal(tablet.read('preferencesAtom').boarded, false);
  assert.equal(tablet.read('parentAtom').approachMinutes, 9);
});

test('a setting that could not be saved is put back', async (t) => {
  const { signIn } = await createScene(t, { settings: { textAlertsEnabled: false } });
  const phone = await signIn('ana');
  await assert.rejects(phone.app.setTextAlerts(true), { code: 'texts_disabled' });
  assert.equal(phone.read('parentAtom').textAlerts, false);

  phone.setAirplaneMode(true);
  await assert.rejects(phone.app.setPreference('boarded', false), { code: 'network' });
  assert.equal(phone.read('preferencesAtom').boarded, true);
});

test("the language starts as the phone's, and the server is told of a change made offline", async (t) => {
  const { world, signIn, caughtUp } = await createScene(t);
  const phone = await signIn('luis', { language: 'es' });
  assert.equal(phone.read('parentAtom').language, 'es');
  await world.event('boarded', { childId: 'maya' });
  await waitFor(() => phone.device.raised.length === 1);
  assert.doesNotMatch(raisedTitles(phone)[0], /picked up/);

  phone.setAirplaneMode(true);
  await phone.app.setLanguage('en');
  await phone.launch();
  assert.equal(phone.read('languageAtom'), 'en');
  phone.setAirplaneMode(false);
  await caughtUp(phone);
  assert.equal(phone.read('parentAtom').language, 'en');
});

test('the export is shared as a JSON file', async (t) => {
  const { world, signIn } = await createScene(t);
  const phone = await signIn('luis');
  await world.event('boarded', { childId: 'maya' });
  await phone.app.exportAccount();
  assert.equal(JSON.parse(phone.device.shared[0]).alerts[0].type, 'boarded');
});

test('the dialer is opened whatever canOpenURL says, and a failure is reported', async (t) => {
  const { newPhone } = await createScene(t);
  const phone = await newPhone();
  assert.equal(await phone.app.openDialer('+12025550100'), true);
  assert.deepEqual(phone.device.dialed, ['tel:+12025550100']);
  phone.device.hasDialer = false;
  assert.equal(await phone.app.openDialer('+12025550100'), false);
});
