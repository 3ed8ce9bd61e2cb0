import { interceptSends, openThread, refuse } from './support/dispatch.js';
import { expect, test } from './support/fixtures.js';
import { FULL_SERVICE, leaveMayaOnTheBus, MAYA, neverScanMaya } from './support/scenes.js';
import { MINUTE } from '../../rules/durations.js';
import { drive } from '../support/drive.js';

const SHORT_FORM = 'Not an emergency service. If a child is in danger or missing, call 911.';
const CALL = 'Emergency: call 911';

const shortForm = (within) => within.getByTestId('emergency-notice').filter({ visible: true });

const readFromSettings = async (phone) => {
  await phone.button('Settings').click();
  await phone.page.getByRole('button', { name: /^Safety notice/ }).click();
};

test.use({ worldOptions: { settings: FULL_SERVICE } });

test('the full notice opens signed out and offline, and guesses no number', async ({ phone }) => {
  await phone.open();
  await phone.goOffline();
  await phone.open();
  await phone.button('Safety notice').click();

  await expect(phone.text('call your local emergency number')).toBeVisible();
  await expect(phone.page.locator('#root')).not.toContainText('911');
  await phone.back();
  await expect(phone.button('Send code')).toBeVisible();
});

test('the full notice opens from Settings offline, with the cached number', async ({
  phone,
  world,
}) => {
  await world.provider.patch('/provider/settings', { emergencyNumber: '112' });
  await phone.signIn(world.phones.ana);
  await phone.goOffline();
  await expect(phone.text('Offline')).toBeVisible();
  await readFromSettings(phone);

  await expect(phone.text('where your phone is')).toBeHidden();
  await phone.button('Emergency: call 112').click();
  await expect.poll(phone.dialed).toEqual(['112']);
});

test('a provider with no emergency number gets none invented', async ({ phone, world }) => {
  await world.provider.patch('/provider/settings', { emergencyNumber: null });
  await phone.signIn(world.phones.ana);
  await phone.openChip('Dispatch');

  await expect(shortForm(phone.page)).toContainText('call your local emergency number');
  await expect(shortForm(phone.page).getByRole('button')).toHaveCount(0);
});

test('a phone in another zone is told where the number reaches', async ({ newPhone, world }) => {
  const phone = await newPhone({ timezoneId: 'Europe/London' });
  await phone.signIn(world.phones.ana);
  await readFromSettings(phone);
  await expect(phone.text('That number reaches services where your phone is.')).toBeVisible();
});

test('the short form is on Dispatch whatever the flags, as text with calling off', async ({
  phone,
  world,
}) => {
  await phone.signIn(world.phones.ana);
  await phone.openChip('Dispatch');

  for (const [messagingEnabled, callingEnabled] of [
    [true, true],
    [false, false],
    [false, true],
    [true, false],
  ]) {
    await world.provider.patch('/provider/settings', { messagingEnabled, callingEnabled });
    await expect(phone.page.getByRole('textbox')).toHaveCount(Number(messagingEnabled));
    await expect(phone.button('Call dispatch')).toHaveCount(Number(callingEnabled));
    await expect(phone.button(CALL)).toHaveCount(Number(callingEnabled));
    await expect(shortForm(phone.page)).toContainText(SHORT_FORM);
  }
});

test('a missing scan carries the short form, whose button ignores the dispatch flags', async ({
  phone,
  world,
  passTime,
}) => {
  await world.provider.patch('/provider/settings', {
    messagingEnabled: false,
    callingEnabled: false,
  });
  await phone.signIn(world.phones.ana);
  await neverScanMaya({ world, passTime });

  const card = phone.page.getByTestId('card-Maya');
  await expect(shortForm(card)).toContainText(SHORT_FORM);
  await expect(card).toContainText('call the school or bus company');
  await expect(shortForm(phone.page)).toHaveCount(1);

  await phone.openChip('Alerts');
  const alert = phone.page.getByTestId('alert').filter({ hasText: 'No boarding recorded' });
  await expect(shortForm(phone.page)).toHaveCount(1);
  await alert.getByRole('button', { name: CALL }).click();
  await expect.poll(phone.dialed).toEqual(['911']);
});

test.describe('in the afternoon', () => {
  test.use({ worldOptions: { direction: 'dropoff', settings: FULL_SERVICE, scans: 'both' } });

  test('a missing drop-off that opens the live map carries the short form', async ({
    phone,
    world,
    passTime,
  }) => {
    await phone.signIn(world.phones.luis);
    await world.event('route_started');
    await world.event('boarded', MAYA);
    await drive({ world, pass: passTime }, 1500, 3750);
    await expect.poll(phone.tray).toContain('No drop-off recorded for Maya');

    await phone.tapNotification('No drop-off recorded for Maya');

    await expect(shortForm(phone.page.getByTestId('map-sheet'))).toContainText(SHORT_FORM);
  });
});

test('a device with no dialer shows the emergency number to copy', async ({
  newPhone,
  world,
  passTime,
}) => {
  const phone = await newPhone({
    isMobile: false,
    hasTouch: false,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await phone.signIn(world.phones.ana);
  await leaveMayaOnTheBus({ world, passTime });

  await phone.button(CALL).click();
  await phone.button('Copy number').click();

  await expect(phone.button('Copied')).toBeVisible();
  expect(await phone.page.evaluate(() => navigator.clipboard.readText())).toBe('911');
});

test('a number that the browser refused to copy is not called copied', async ({
  newPhone,
  world,
}) => {
  const phone = await newPhone({ isMobile: false, hasTouch: false });
  await openThread(phone, world.phones.ana);
  await phone.page.evaluate(() => {
    navigator.clipboard.writeText = () => Promise.reject(new Error('Refused'));
  });

  await phone.button(CALL).click();
  await phone.button('Copy number').click();

  await expect(phone.text("The number couldn't be copied.")).toBeVisible();
  await expect(phone.button('Copied')).toBeHidden();
});

test('the short form stands under "Location unavailable." and not before', async ({
  phone,
  world,
  passTime,
}) => {
  await phone.signIn(world.phones.ana);
  await world.event('route_started');
  await world.fix(0);
  const card = phone.page.getByTestId('card-Maya');
  await expect(card).toContainText('Estimate');
  await expect(shortForm(phone.page)).toHaveCount(0);

  await passTime(6 * MINUTE);
  await expect(card).toContainText('Location unavailable.');
  await expect(shortForm(card)).toContainText(SHORT_FORM);

  await card.getByText('Live map').click();
  await expect(shortForm(phone.page.getByTestId('map-sheet'))).toContainText(SHORT_FORM);
});

test('a message that has not gone carries the short form', async ({ phone, world, passTime }) => {
  await phone.signIn(world.phones.ana);
  await phone.openChip('Dispatch');
  await phone.goOffline();
  await phone.page.getByRole('textbox').fill('Is the bus coming?');
  await phone.button('Send').click();
  await expect(phone.text('Waiting for signal')).toBeVisible();
  await expect(shortForm(phone.page)).toHaveCount(1);

  await passTime(16 * MINUTE);
  await phone.goOnline();

  await expect(phone.text('Not sent yet')).toBeVisible();
  await expect(shortForm(phone.page)).toHaveCount(2);
});

test('a message that the server refused carries the short form', async ({ phone, world }) => {
  const thread = await openThread(phone, world.phones.ana);
  await interceptSends(phone, refuse);

  await thread.send('Is the bus coming?');

  const list = phone.page.getByRole('group', { name: phone.t('dispatch.thread.label') });
  await expect(list).toContainText('Not sent');
  await expect(shortForm(list)).toContainText(SHORT_FORM);
});
