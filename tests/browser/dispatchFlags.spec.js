import { BOTH_ENABLED, DISPATCH_PHONE, officeOf, openThread } from './support/dispatch.js';
import { expect, test } from './support/fixtures.js';

test.use({ worldOptions: { settings: BOTH_ENABLED } });

const NO_CONTACT = "Your provider doesn't offer contact in the app.";
const callButtons = ({ page }) => page.getByRole('button', { name: /call/i });

test('acceptance check 10: dispatch off', async ({ phone, world }) => {
  const office = officeOf(world);
  await office.reply('Good morning');
  await office.set({ messagingEnabled: false });
  await phone.signIn(world.phones.ana);
  await phone.openChip('Dispatch');

  await expect(phone.button('Call dispatch')).toBeVisible();
  await expect(phone.page.getByRole('textbox')).toBeHidden();
  await expect(phone.text('Good morning')).toBeHidden();

  await office.set({ callingEnabled: false });
  await expect(phone.text(NO_CONTACT)).toBeVisible();
  await expect(callButtons(phone)).toHaveCount(0);
  await expect(phone.page.getByRole('textbox')).toBeHidden();
});

test('each combination of flags reaches the open screen, and has the short notice', async ({
  phone,
  world,
}) => {
  const office = officeOf(world);
  await office.reply('Good morning');
  const thread = await openThread(phone, world.phones.ana);

  for (const [messagingEnabled, callingEnabled] of [
    [true, false],
    [false, false],
    [false, true],
    [true, true],
  ]) {
    await office.set({ messagingEnabled, callingEnabled });
    await expect(thread.box).toBeVisible({ visible: messagingEnabled });
    await expect(thread.message('Good morning')).toBeVisible({ visible: messagingEnabled });
    await expect(phone.button('Call dispatch')).toBeVisible({ visible: callingEnabled });
    await expect(phone.button('Emergency: call 911')).toBeVisible({ visible: callingEnabled });
    await expect(phone.text(NO_CONTACT)).toHaveCount(messagingEnabled || callingEnabled ? 0 : 1);
    await expect(thread.notices).toContainText(
      'Not an emergency service. If a child is in danger or missing, call 911.'
    );
  }
});

test('text that was unsent when messaging went off can be copied, or deleted', async ({
  phone,
  world,
}) => {
  await phone.context.grantPermissions(['clipboard-read', 'clipboard-write']);
  const office = officeOf(world);
  const thread = await openThread(phone, world.phones.ana);
  await phone.goOffline();
  await thread.send('Maya left her flute');
  await thread.box.fill('It is in a black case');
  await office.set({ messagingEnabled: false });
  await phone.goOnline();

  await expect(phone.text('Your provider turned messaging off')).toBeVisible();
  await expect(thread.messages).toHaveCount(0);
  await phone.button('Copy text').click();
  await expect
    .poll(() => phone.page.evaluate(() => navigator.clipboard.readText()))
    .toBe('Maya left her flute\n\nIt is in a black case');

  await phone.button('Delete').click();
  await phone.page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();
  await expect(phone.text('Your provider turned messaging off')).toBeHidden();
  await office.set({ messagingEnabled: true });
  await thread.send('Never mind');
  await expect.poll(office.bodies).toEqual(['Never mind']);
});

test('Call dispatch opens the dialer from the cache, with no connection', async ({
  phone,
  world,
}) => {
  const thread = await openThread(phone, world.phones.ana);
  await phone.goOffline();
  await thread.relaunch();
  expect(await phone.dialed()).toEqual([]);

  await phone.button('Call dispatch').click();
  await phone.button('Emergency: call 911').click();
  await expect.poll(phone.dialed).toEqual([DISPATCH_PHONE, '911']);
});

test('a device with no dialer shows the number to copy', async ({ newPhone, world }) => {
  const tablet = await newPhone({
    isMobile: false,
    hasTouch: false,
    permissions: ['clipboard-read', 'clipboard-write'],
  });
  await openThread(tablet, world.phones.ana);
  await tablet.button('Call dispatch').click();

  await expect(tablet.page.getByRole('dialog')).toContainText(/202.*555.0100/);
  await tablet.button('Copy number').click();
  await expect
    .poll(() => tablet.page.evaluate(() => navigator.clipboard.readText()))
    .toBe(DISPATCH_PHONE);
});
