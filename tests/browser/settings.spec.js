import { readFile } from 'node:fs/promises';

import { expectAccessible, expectReadableWhenLarge } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { PREFERENCE_TYPES } from '../../rules/eventTypes.js';

const openSettings = async (phone, world) => {
  await phone.signIn(world.phones.ana);
  await phone.button(phone.t('home.settings')).click();
};

const row = (phone, title, role = 'button') =>
  phone.page.getByRole(role, { name: new RegExp(`^${title}`) });
const toggle = (phone, title) => row(phone, title, 'switch');

const storedText = ({ page }) =>
  page.evaluate(() =>
    JSON.stringify(
      [...Object.entries(localStorage), ...Object.entries(sessionStorage)].filter(
        ([key]) => !key.startsWith('hardware.')
      )
    )
  );

test('each alert type has a toggle that the server keeps', async ({ phone, world }) => {
  const otherDevice = await world.signIn('ana');
  const turnedOff = async () =>
    (await otherDevice.get('/me/alert-preferences')).body
      .filter(({ enabled }) => !enabled)
      .map(({ type }) => type);
  await openSettings(phone, world);

  for (const [index, type] of PREFERENCE_TYPES.entries()) {
    const control = toggle(phone, `${phone.t(`settings.alerts.${type}.title`)} `);
    await expect(control).toBeChecked();
    await control.click();
    await expect(control).not.toBeChecked();
    await expect.poll(turnedOff).toEqual(PREFERENCE_TYPES.slice(0, index + 1));
  }

  await otherDevice.put('/me/alert-preferences', [{ type: 'delayed', enabled: true }]);
  await expect(toggle(phone, 'Delays')).toBeChecked();
});

test('a change that cannot be saved is put back, and says so', async ({ phone, world }) => {
  await openSettings(phone, world);
  await phone.goOffline();
  await toggle(phone, 'Delays').click();
  await expect(row(phone, '', 'alert')).toHaveText(/This wasn't saved/);
  await expect(toggle(phone, 'Delays')).toBeChecked();

  await row(phone, 'Send a test alert').click();
  await expect(row(phone, '', 'alert').first()).toHaveText(/The test alert wasn't sent/);
  await row(phone, 'Export my data').click();
  await expect(row(phone, '', 'alert').last()).toHaveText(/couldn't be exported/);
  await expectAccessible(phone.page);

  await phone.goOnline();
  await toggle(phone, 'Delays').click();
  await expect(row(phone, '', 'alert')).toHaveCount(2);
  await expect(toggle(phone, 'Delays')).not.toBeChecked();
});

test('no toggle shows until its value is known', async ({ phone, world }) => {
  await phone.context.route('**/me/alert-preferences', (route) => route.abort());
  await phone.enterCode(world.phones.ana);
  await phone.acceptNotice();
  await phone.button('Settings').click();
  await expect(phone.text("This couldn't be loaded.")).toBeVisible();
  await expect(toggle(phone, 'Delays')).toHaveCount(0);

  await phone.context.unroute('**/me/alert-preferences');
  await expect(toggle(phone, 'Delays')).toBeChecked({ timeout: 60_000 });
});

test('the approach alert comes 2 to 15 minutes before', async ({ phone, world }) => {
  const otherDevice = await world.signIn('ana');
  await openSettings(phone, world);

  for (const [label, taps, minutes] of [
    ['One minute less', 3, 2],
    ['One minute more', 13, 15],
  ]) {
    for (let tap = 0; tap < taps; tap++) await phone.button(label).click();
    await expect(phone.button(label)).toBeDisabled();
    await expect(
      phone.page.getByRole('main').getByText(`About ${minutes} min before`)
    ).toBeVisible();
    await expect
      .poll(async () => (await otherDevice.get('/me')).body.approachMinutes)
      .toBe(minutes);
  }
});

test('says what arrives when the app is closed, and a test alert proves it', async ({
  phone,
  server,
  world,
}) => {
  await openSettings(phone, world);
  await expect(phone.text("your provider doesn't offer text alerts")).toBeVisible();
  await expect(toggle(phone, 'Text alerts')).toHaveCount(0);

  await world.provider.patch('/provider/settings', { textAlertsEnabled: true });
  await expect(phone.text('No alerts arrive unless you turn on text alerts.')).toBeVisible();
  await toggle(phone, 'Text alerts').click();
  await expect(phone.text('Alerts arrive by text message')).toBeVisible();
  const lastText = () => server.sms.sent.at(-1).text;
  await expect.poll(lastText).toMatch(/not an emergency service/i);

  await row(phone, 'Send a test alert').click();
  await expect.poll(phone.tray).toEqual(['Test alert']);
  await expect.poll(lastText).toContain('This is a test.');
  await phone.back();
  await phone.openChip('Alerts');
  await expect(phone.page.getByTestId('alert')).toContainText(['Test alert']);
});

test('the language changes at once, lasts, and reaches the server', async ({ phone, world }) => {
  const otherDevice = await world.signIn('ana');
  await openSettings(phone, world);
  await phone.button('Español').click();
  await expect(phone.title()).toHaveText('Ajustes');
  await expect.poll(async () => (await otherDevice.get('/me')).body.language).toBe('es');

  await phone.open();
  await expect(phone.button('Ajustes')).toBeVisible();
});

test('a browser is told why it has no biometric unlock', async ({ phone, world }) => {
  await openSettings(phone, world);
  await expect(toggle(phone, 'Face or fingerprint')).toContainText('not in a browser');
  await expect(toggle(phone, 'Face or fingerprint')).toBeDisabled();
});

test('opens Dispatch and the full notice', async ({ phone, world }) => {
  await openSettings(phone, world);
  for (const screen of ['Dispatch', 'Safety notice']) {
    await row(phone, screen).click();
    await expect(phone.title()).toHaveText(screen);
    await phone.back();
  }
});

test.describe('with a ride three hours away', () => {
  test.use({
    worldOptions: {
      minutesAway: 180,
      settings: { messagingEnabled: true, textAlertsEnabled: true },
    },
  });

  test('the export is a JSON file of decisions, messages and alerts', async ({ phone, world }) => {
    const ana = await world.signIn('ana');
    const [ride] = (await ana.get('/me/rides?from=2027-03-10&to=2027-03-10')).body;
    await ana.put(`/rides/${ride.id}/decision`, { decision: 'skipped', reason: 'sick' });
    await ana.post('/me/messages', { id: crypto.randomUUID(), body: '¿Dónde está? 🚌' });
    await ana.post('/me/alerts/test');
    await openSettings(phone, world);

    const [download] = await Promise.all([
      phone.page.waitForEvent('download'),
      row(phone, 'Export my data').click(),
    ]);
    expect(download.suggestedFilename()).toMatch(/\.json$/);
    expect(JSON.parse(await readFile(await download.path(), 'utf8'))).toMatchObject({
      decisions: [{ decision: 'skipped', reason: 'sick' }],
      messages: [{ body: '¿Dónde está? 🚌' }],
      alerts: [{ title: 'Test alert' }],
      notices: [{ language: 'en' }],
    });
  });

  test('signing out asks first, clears the phone and ends the session', async ({
    phone,
    server,
    world,
  }) => {
    const request = phone.page.waitForRequest('**/me/children');
    await openSettings(phone, world);
    const headers = { authorization: await (await request).headerValue('authorization') };
    const sessionStatus = async () => (await fetch(`${server.url}/me`, { headers })).status;
    await expect.poll(() => storedText(phone)).toContain('Maya');

    await row(phone, 'Sign out').click();
    await phone.button('Cancel').click();
    expect(await sessionStatus()).toBe(200);

    await row(phone, 'Sign out').click();
    await phone.button('Sign out').click();
    await expect(phone.button('Send code')).toBeVisible();
    await expect.poll(sessionStatus).toBe(401);
    await expect.poll(() => storedText(phone)).not.toMatch(/Maya|\+1202|refreshToken/);
  });

  test('signing out offline warns of what is unsent, and never sends it', async ({
    phone,
    world,
  }) => {
    await phone.signIn(world.phones.ana);
    await phone.goOffline();
    await phone.openChip('Dispatch');
    await phone.page.getByRole('textbox').fill('Leaving early');
    await phone.button('Send').click();
    await phone.back();

    await phone.button('Settings').click();
    await row(phone, 'Sign out').click();
    await expect(phone.text("1 message or ride change hasn't been sent.")).toBeVisible();
    await expectAccessible(phone.page);
    await phone.button('Sign out anyway').click();
    await expect(phone.button('Send code')).toBeVisible();
    await expect.poll(() => storedText(phone)).not.toMatch(/Maya|\+1202|Leaving early/);

    const told = phone.page.waitForResponse('**/auth/signout');
    await phone.goOnline();
    expect((await told).status()).toBe(204);
    await phone.signIn(world.phones.ana);
    await phone.openChip('Dispatch');
    await expect(phone.text('No messages yet')).toBeVisible();
    expect((await world.provider.get('/provider/inbox?after=0')).body.items).toEqual([]);
  });

  for (const locale of ['en-US', 'es-US']) {
    test(`is accessible, and whole at 200% text, in ${locale}`, async ({ newPhone, world }) => {
      const phone = await newPhone({ locale });
      await openSettings(phone, world);
      await expectAccessible(phone.page);
      await expectReadableWhenLarge(phone.page);

      await row(phone, phone.t('settings.signOut.title')).click();
      await expectAccessible(phone.page);
      await expectReadableWhenLarge(phone.page);
    });
  }
});
