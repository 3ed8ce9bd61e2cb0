import { decisionsOf, openCalendar } from './support/calendar.js';
import { BOTH_ENABLED, expectStored } from './support/dispatch.js';
import { expect, test } from './support/fixtures.js';
import { HOUR, MINUTE } from '../../rules/durations.js';

test.use({ worldOptions: { minutesAway: 180, settings: { ...BOTH_ENABLED, cutoffMinutes: 60 } } });

test('acceptance check 3: empty account (the Calendar)', async ({ phone, world }) => {
  await phone.signIn(world.phones.nora);
  await phone.openChip('Calendar');
  await expect(phone.page.getByRole('heading', { name: 'No rides' })).toBeVisible();
  await expect(phone.button('Skip')).toBeHidden();
});

test('acceptance check 4: skip before cutoff', async ({ phone, world }) => {
  const calendar = await openCalendar(phone, world.phones.ana);
  await calendar.skipBecause('sick');

  await expect(calendar.ride).toContainText('Skipped');
  await expect(calendar.ride).toContainText('Reason: sick');
  await expect(calendar.day('March 10')).toHaveAccessibleName(/Morning ride: Skipped/);
  expect(await decisionsOf(world)()).toMatchObject([
    { childId: 'maya', decision: 'skipped', reason: 'sick', syncState: 'synced' },
  ]);
});

test.describe('with the ride 30 minutes away', () => {
  test.use({ worldOptions: { minutesAway: 30, settings: { cutoffMinutes: 60 } } });

  test('acceptance check 5: skip after cutoff', async ({ phone, world }) => {
    const calendar = await openCalendar(phone, world.phones.ana);
    await calendar.day('March 10').click();
    await expect(calendar.confirm).toBeDisabled();
    await expect(calendar.skip).toBeDisabled();

    await phone.button('Contact dispatch.').click();
    await expect(phone.title()).toHaveText('Dispatch');
  });
});

test('acceptance check 11: offline decision', async ({ phone, world }) => {
  const calendar = await openCalendar(phone, world.phones.ana);
  await phone.goOffline();
  await calendar.confirm.click();
  await expect(calendar.ride).toContainText('Confirmation pending');
  await expect(calendar.day('March 10')).toHaveAccessibleName(/Pending/);
  expect(await decisionsOf(world)()).toEqual([]);

  await phone.goOnline();
  await expect(calendar.ride).toContainText('Confirmed');
  await expect(
    phone.page
      .getByRole('main')
      .getByText(/pending/i)
      .filter({ visible: true })
  ).toHaveCount(0);
  expect(await decisionsOf(world)()).toMatchObject([{ decision: 'confirmed' }]);
});

test('a decision can be changed and undone, and the other guardian follows', async ({
  phone,
  newPhone,
  world,
}) => {
  const ana = await openCalendar(phone, world.phones.ana);
  const luis = await openCalendar(await newPhone(), world.phones.luis);
  await ana.confirm.dblclick();
  await expect(luis.ride).toContainText('Confirmed');

  await ana.skipBecause('a private matter');
  await expect(luis.ride).toContainText('SkippedBy another guardian');
  await expect(luis.ride).not.toContainText('private');

  await luis.undo.click();
  await expect(ana.ride).toContainText('Expected to ride');
  await expect(ana.undo).toBeHidden();
  expect(await decisionsOf(world)()).toEqual([]);
});

test('the reason is optional, at most 200 characters, and safe from a stray tap', async ({
  phone,
  world,
}) => {
  const calendar = await openCalendar(phone, world.phones.ana);
  await calendar.skip.click();
  await calendar.reason.fill('🤒'.repeat(201));
  await expect(calendar.sheet).toContainText('Too long by 1 character');
  await expect(calendar.submit).toBeDisabled();

  await phone.page.touchscreen.tap(200, 200);
  await calendar.reason.fill('🤒'.repeat(200));
  await expect(calendar.submit).toBeEnabled();
  await phone.button('Cancel').click();
  await expect(calendar.sheet).toBeHidden();
  await expect(calendar.ride).toContainText('Expected to ride');

  await calendar.skip.click();
  await calendar.reason.click();
  await phone.page.touchscreen.tap(200, 200);
  await expect(calendar.sheet).toBeHidden();

  await calendar.skipBecause('');
  await expect.poll(decisionsOf(world)).toMatchObject([{ decision: 'skipped', reason: null }]);
});

test('the cutoff passes with the screen and the sheet open', async ({ phone, world, passTime }) => {
  const calendar = await openCalendar(phone, world.phones.ana);
  await calendar.confirm.click();
  await expect(calendar.ride).toContainText('Confirmed');
  await calendar.skip.click();
  await expect(calendar.submit).toBeEnabled();

  await passTime(2 * HOUR + MINUTE);
  await expect(calendar.submit).toBeDisabled();
  await expect(calendar.sheet).toContainText('Contact dispatch.');
  await phone.button('Cancel').click();

  await expect(calendar.skip).toBeDisabled();
  await expect(calendar.undo).toBeHidden();
  await calendar.contact.click();
  await expect(phone.text('Maya · Morning ride · Today')).toBeVisible();
});

test('a ride that starts early can no longer be changed', async ({ phone, world }) => {
  const calendar = await openCalendar(phone, world.phones.ana);
  await expect(calendar.skip).toBeEnabled();
  await world.event('route_started');
  await expect(calendar.skip).toBeDisabled();
  await expect(calendar.contact).toBeVisible();
});

test('a pending skip survives a restart, and cannot be overlooked if it comes too late', async ({
  phone,
  world,
  passTime,
}) => {
  const calendar = await openCalendar(phone, world.phones.ana);
  await phone.goOffline();
  await calendar.skipBecause('dentist');
  await expectStored(phone, 'dentist');
  await phone.open();
  await calendar.open();
  await expect(calendar.ride).toContainText('Skip pendingThe bus still expects Maya.');

  await passTime(2 * HOUR + MINUTE);
  await phone.goOnline();
  await expect(calendar.ride).toContainText('Not savedThe bus still expects Maya.');
  await expect(calendar.day('March 10')).toHaveAccessibleName(/Not saved/);
  await calendar.day('March 11').click();
  await expect(phone.page.getByRole('alert').filter({ visible: true })).toContainText(
    'Your skip did not go through'
  );
  expect(await decisionsOf(world)()).toEqual([]);
});

test('another month loads when it is opened, and says so when it cannot', async ({
  phone,
  world,
}) => {
  await world.addTrip({ id: 'summer', minutesAway: 100 * 24 * 60 });
  const calendar = await openCalendar(phone, world.phones.ana);
  await calendar.day('March 13').click();
  await expect(phone.text('Maya has no rides on this day.')).toBeVisible();

  await phone.goOffline();
  for (let step = 0; step < 3; step += 1) await phone.button('Next month').click();
  await expect(phone.text("This month's rides couldn't be loaded.")).toBeVisible();
  await expect(phone.text('no rides')).toBeHidden();

  await phone.goOnline();
  await expect(phone.page.getByRole('heading', { name: 'Friday, June 18' })).toBeVisible();
  await expect(calendar.skip).toBeEnabled();
});

test("a child's next ride on Home opens the Calendar on that child and day", async ({
  phone,
  world,
}) => {
  await world.addTrip({ riders: ['leo'] });
  await world.addTrip({ id: 'april', date: '2027-04-02', riders: ['maya'] });
  await phone.signIn(world.phones.ana);
  await phone.text(/Apr 2/).click();
  await expect(phone.button('Maya')).toHaveAttribute('aria-pressed', 'true');
  await expect(phone.page.getByRole('heading', { name: 'Friday, April 2' })).toBeVisible();
});

test('days are 44-point targets on the narrowest phone', async ({ phone, world }) => {
  const calendar = await openCalendar(phone, world.phones.ana);
  await phone.page.setViewportSize({ width: 320, height: 640 });
  for (const day of [calendar.day('March 7'), calendar.day('March 13')]) {
    await expect(day).toBeInViewport({ ratio: 1 });
    const { width, height } = await day.boundingBox();
    expect(Math.min(width, height)).toBeGreaterThanOrEqual(44);
  }
});
