import { expect, test } from './support/fixtures.js';
import { FULL_SERVICE, MAYA } from './support/scenes.js';
import { NOTICE_VERSION } from '../../rules/notice.js';

test.use({ worldOptions: { settings: FULL_SERVICE } });

const acceptances = async (world) => (await world.provider.get('/provider/notices')).body;

const expectGate = async (phone) => {
  await expect(phone.title()).toHaveText('Before you start');
  await expect(phone.page.locator('#root')).not.toContainText(/Maya|Leo/);
};

/** As if the parent had accepted the version before this one. */
const outdateAcceptance = (server) =>
  server.db
    .updateTable('parents')
    .set({ noticeVersion: NOTICE_VERSION - 1 })
    .where('noticeVersion', 'is not', null)
    .execute();

test('the box starts unticked, and Continue waits for it', async ({ phone, world }) => {
  await phone.enterCode(world.phones.ana);
  await expect(phone.page.getByRole('checkbox')).not.toBeChecked();
  await expect(phone.text('If a child is in danger or missing, call 911.')).toBeVisible();

  await phone.button('Continue').click();

  await expect(phone.text('Tick the box to continue.')).toBeVisible();
  await expectGate(phone);
  expect(await acceptances(world)).toEqual([]);
});

test('the notice comes in the phone’s language, and the one it was accepted in is kept', async ({
  newPhone,
  world,
}) => {
  const phone = await newPhone({ locale: 'es-US' });
  await phone.enterCode(world.phones.ana);
  await expect(phone.title()).toHaveText('Antes de empezar');
  await phone.page.getByRole('checkbox').click();

  await phone.button('English').click();
  await phone.button('Continue').click();

  await expect(phone.page.getByTestId('card-Maya')).toBeVisible();
  expect(await acceptances(world)).toMatchObject([
    { parentId: 'ana', version: NOTICE_VERSION, language: 'en' },
  ]);
});

test('the app says why before the system asks for notifications', async ({ newPhone, world }) => {
  const phone = await newPhone({ permission: 'default' });
  await phone.enterCode(world.phones.ana);
  await phone.acceptNotice();

  await expect(phone.text('tell you about pickups, drop-offs and delays')).toBeVisible();
  expect(await phone.page.evaluate(() => Notification.permission)).toBe('default');
  await phone.button('Allow notifications').click();

  await expect(phone.page.getByTestId('card-Maya')).toBeVisible();
  await expect(phone.text('Notifications are off')).toBeHidden();
});

test('Back, a link and a relaunch all end at the notice', async ({ phone, server, world }) => {
  await phone.enterCode(world.phones.ana);
  await expectGate(phone);
  await expect(phone.button('Back')).toBeHidden();

  await phone.page.goBack();
  await phone.page.goForward();
  await expectGate(phone);

  for (const link of ['/?screen=Home', '/#/Alerts']) {
    await phone.page.goto(server.url + link);
    await expectGate(phone);
  }

  await phone.goOffline();
  await phone.open();
  await expectGate(phone);
});

test('declining explains itself, signs out and records nothing', async ({ phone, world }) => {
  await phone.enterCode(world.phones.ana);
  await phone.button('Decline').click();
  await expect(phone.page.getByRole('dialog')).toContainText('Your child still rides as usual');
  await phone.button('Cancel').click();
  await expectGate(phone);

  await phone.button('Decline').click();
  await phone.button('Sign out').click();

  await expect(phone.text('You declined the notice, so you were signed out.')).toBeVisible();
  await phone.open();
  await expect(phone.button('Send code')).toBeVisible();
  expect(await acceptances(world)).toEqual([]);
});

test('accepting offline says that it failed, and keeps the tick', async ({ phone, world }) => {
  await phone.enterCode(world.phones.ana);
  await expectGate(phone);
  await phone.goOffline();
  await phone.acceptNotice();

  await expect(phone.text("couldn't be saved")).toBeVisible();
  await expect(phone.page.getByRole('checkbox')).toBeChecked();

  await phone.goOnline();
  await phone.button('Continue').click();
  await expect(phone.page.getByTestId('card-Maya')).toBeVisible();
});

test('a new version blocks no alert, and a tap on one waits until it is accepted', async ({
  phone,
  server,
  world,
}) => {
  await phone.signIn(world.phones.ana);
  await outdateAcceptance(server);
  await phone.open();
  await expect(phone.text('This notice has changed.')).toBeVisible();

  await world.event('delayed', { ...MAYA, delayMinutes: 10 });
  await expect.poll(phone.tray).toEqual(["Maya's bus is 10 min late"]);
  await phone.tapNotification("Maya's bus is 10 min late");
  await expect(phone.title()).toHaveText('Before you start');

  await phone.acceptNotice();
  await expect(phone.title()).toHaveText('Trip details');
});

test('a new version is never in the way of an active ride', async ({ phone, server, world }) => {
  await phone.signIn(world.phones.ana);
  await outdateAcceptance(server);
  await phone.open();
  await expect(phone.text('This notice has changed.')).toBeVisible();

  await world.event('route_started');
  await expect(phone.page.getByTestId('card-Maya')).toContainText('Bus on the way');

  await phone.open();
  await world.event('boarded', MAYA);
  await expect(phone.page.getByTestId('card-Maya')).toContainText('On the bus');

  await world.event('dropped_off', MAYA);
  await world.event('route_completed');
  await expect(phone.page.getByTestId('card-Maya')).toContainText('Completed');
  await phone.open();
  await expect(phone.text('This notice has changed.')).toBeVisible();
});
