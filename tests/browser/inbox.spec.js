import { expect, test } from './support/fixtures.js';
import { LEO, MAYA } from './support/scenes.js';
import { DAY, MINUTE } from '../../rules/durations.js';

const rows = (phone) => phone.page.getByTestId('alert');
const titles = async (phone) => (await phone.notifications()).map(({ title }) => title);

const signInToInbox = async (phone, world) => {
  await phone.signIn(world.phones.ana);
  await phone.openChip('Alerts');
};

test('acceptance check 8: delay alerts', async ({ phone, world }) => {
  await phone.signIn(world.phones.luis);
  await world.event('delayed', { delayMinutes: 7 });
  await world.event('delayed', { delayMinutes: 3 });
  await expect(phone.page.getByTestId('card-Maya')).toContainText('Running 3 min late.');
  // Alerts come in order, so once this one is here no earlier one is still on its way.
  await world.event('boarded', MAYA);

  await expect
    .poll(() => titles(phone))
    .toEqual(["Maya's bus is 7 min late", 'Maya was picked up']);
  await phone.openChip('Alerts');
  await expect(rows(phone)).toHaveText([/picked up/, /7 min late/]);
});

test('acceptance check 9: disabled alert type', async ({ phone, world, passTime }) => {
  await phone.signIn(world.phones.luis);
  await phone.button('Settings').click();
  const saved = phone.page.waitForResponse(
    (response) => response.request().method() === 'PUT' && response.ok()
  );
  await phone.page.getByRole('switch', { name: /^Pickup and boarding/ }).click();
  await saved;
  await phone.back();

  await world.event('boarded', MAYA);
  await expect(phone.page.getByTestId('card-Maya')).toContainText('On the bus');
  await passTime(MINUTE);
  await world.event('dropped_off', MAYA);

  await expect.poll(() => titles(phone)).toEqual(['Maya was dropped off']);
});

test('the inbox groups by day, newest first, and filters by child', async ({
  phone,
  world,
  passTime,
}) => {
  await signInToInbox(phone, world);
  await expect(phone.text('No alerts yet')).toBeVisible();
  await world.event('boarded', MAYA);
  await passTime(DAY);
  await world.addTrip({ id: 'next', minutesAway: 10 });
  await world.event('boarded', { ...LEO, tripId: 'next' });
  await phone.open();
  await phone.openChip('Alerts');

  await expect(phone.page.getByRole('heading', { level: 2 })).toHaveText(['Today', 'Yesterday']);
  await expect(rows(phone)).toHaveText([/Leo was picked up/, /Maya was picked up/]);
  await phone.button('Maya').click();
  await expect(rows(phone)).toHaveText([/Maya was picked up/]);

  await phone.button('Mark all as read').click();
  await phone.button('All').click();
  await expect(phone.text('1 unread')).toBeVisible();
  await expect(phone.button('Mark as read: Leo was picked up')).toBeVisible();
});

test('older alerts page in, and the count includes those not loaded yet', async ({
  phone,
  world,
}) => {
  const total = 60;
  await world.signIn('luis');
  for (let n = 1; n <= total; n++) await world.event('schedule_changed', { message: `Note ${n}.` });
  await phone.signIn(world.phones.luis);
  await phone.button(`Alerts, ${total} unread`).click();

  await expect(async () => {
    await phone.page.getByTestId('inbox').evaluate((list) => list.scrollBy(0, 1500));
    await expect(rows(phone).last()).toContainText('Note 1.', { timeout: 200 });
  }).toPass({ intervals: [50] });
});

test('read marks made offline reach the parent’s other phone', async ({ newPhone, world }) => {
  const [phone, other] = [await newPhone(), await newPhone()];
  await signInToInbox(phone, world);
  await other.signIn(world.phones.ana);
  await world.event('route_started');
  await world.event('boarded', MAYA);
  await expect(other.button('Alerts, 3 unread')).toBeVisible();

  await phone.button('Mark as read: Maya was picked up').click();
  await expect(other.button('Alerts, 2 unread')).toBeVisible();

  await phone.goOffline();
  await phone.button('Mark all as read').click();
  await expect(phone.text('unread')).toBeHidden();
  await phone.goOnline();
  await expect(other.button('Alerts')).toBeVisible();
});

test('an alert opens its ride and is then read', async ({ phone, world }) => {
  await signInToInbox(phone, world);
  await world.event('delayed', { ...MAYA, delayMinutes: 9 });

  await phone.page.getByRole('button', { name: /^Unread\. Maya's bus is 9 min late/ }).click();

  await expect(phone.title()).toHaveText('Trip details');
  await phone.back();
  await expect(phone.page.getByRole('button', { name: /^Maya's bus is 9 min/ })).toBeVisible();
});

test('a notification tap opens the ride, and Back leads to Home', async ({ phone, world }) => {
  await phone.signIn(world.phones.ana);
  await world.event('route_started');
  await world.event('boarded', MAYA);
  await expect.poll(phone.tray).toContain('Maya was picked up');

  await phone.tapNotification('Maya was picked up');

  await expect(phone.title()).toHaveText('Maya’s bus');
  await phone.back();
  await expect(phone.title()).toContainText('Today');
});

test('a withdrawn scan is struck through, and the card goes back', async ({ phone, world }) => {
  await signInToInbox(phone, world);
  await world.event('route_started');
  await world.event('boarded', { ...MAYA, id: 'mistake' });
  await world.event('corrected', { voids: 'mistake' });

  const withdrawn = rows(phone).filter({ hasText: 'Withdrawn: this was reported by mistake.' });
  await expect(withdrawn.getByText('Maya was picked up', { exact: true })).toHaveCSS(
    'text-decoration-line',
    'line-through'
  );
  await expect(rows(phone).first()).toContainText('Correction about Maya');
  await phone.back();
  await expect(phone.page.getByTestId('card-Maya')).toContainText('Bus on the way');
});

test('the inbox follows a change of language, offline too', async ({ phone, world }) => {
  await phone.signIn(world.phones.ana);
  await world.event('boarded', MAYA);
  await phone.button('Alerts, 1 unread').waitFor();
  await phone.goOffline();

  await phone.button('Settings').click();
  await phone.button('Español').click();
  await phone.button('Atrás').click();
  await phone.openChip('Alertas');

  await expect(rows(phone)).toHaveText([
    /Recogieron a MayaSubió al autobús 12 en Oak & 3rd, 7:00 AM\.\W*$/,
  ]);
});

test('when a guardianship ends, the child leaves the screens, the tray and the cache', async ({
  phone,
  world,
}) => {
  await signInToInbox(phone, world);
  await world.event('boarded', MAYA);
  await world.event('boarded', LEO);
  await expect.poll(phone.tray).toHaveLength(2);
  await phone.button('Maya').click();
  const stored = () =>
    phone.page.evaluate(() =>
      JSON.stringify(Object.entries(localStorage).filter(([key]) => !key.startsWith('hardware.')))
    );
  await expect.poll(stored).toContain('Maya');

  const maya = { id: 'maya', firstName: 'Maya', schoolName: 'Lincoln Elementary' };
  await world.provider.post('/provider/roster', { children: [{ ...maya, parentIds: ['luis'] }] });

  await expect(rows(phone)).toHaveText([/Leo was picked up/]);
  await expect.poll(phone.tray).toEqual(['Leo was picked up']);
  await expect.poll(stored).not.toContain('Maya');
  await expect(phone.page.locator('#root')).not.toContainText('Maya');
});
