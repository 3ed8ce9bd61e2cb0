import { expectAccessible, expectReadableWhenLarge } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { MINUTE } from '../../rules/durations.js';
import { inProject } from '../../scripts/project.js';

const CONTACT = { messagingEnabled: true, callingEnabled: true, dispatchPhone: '+12025550100' };

test.use({ worldOptions: { scans: 'both', settings: { ...CONTACT, emergencyNumber: '911' } } });

const openTrip = async (phone, world) => {
  await phone.signIn(world.phones.ana);
  await phone.page.getByRole('button', { name: /^Maya/ }).click();
  await expect(phone.title()).toHaveText(phone.t('trip.title'));
};

const timeline = ({ page }) => page.getByTestId('timeline-event');
const notice = ({ page }) => page.getByTestId('emergency-notice').filter({ visible: true });

const missDropOff = async (world, passTime) => {
  await world.event('route_started');
  await world.event('boarded', { childId: 'maya' });
  await world.event('route_completed');
  await passTime(2 * MINUTE);
};

test('shows the route, stop, times, bus, driver and aide', async ({ phone, world }) => {
  await openTrip(phone, world);
  await expect(phone.page.getByRole('main')).toContainText(
    /Pickup at 7:10.AM.*Bus 12.*RosaDriver.*DevonAide.*North AM.*Route starts7:06.AM.*Oak & 3rdScheduled pickup7:10.AM.*Route ends7:18.AM/
  );
  await expect(phone.text('Nothing has been reported for this ride.')).toBeVisible();
  await expect(notice(phone)).toHaveCount(0);

  await world.addTrip({ vehicleNumber: '7', driverId: 'sam', aideId: undefined });
  await expect(phone.page.getByRole('heading', { name: 'Bus 7' })).toBeVisible();
  await expect(phone.text(/^Sam$/)).toBeVisible();
  await expect(phone.text('Devon')).toHaveCount(0);
});

test('shows a photo, or the initial where it does not load', async ({ newPhone, world }) => {
  const phone = await newPhone({ allowedHosts: ['photos.example'] });
  await phone.context.route('https://photos.example/*', (route) =>
    route.request().url().endsWith('rosa.png')
      ? route.fulfill({ path: inProject('assets/favicon.png') })
      : route.fulfill({ status: 404 })
  );
  const staff = world.roster.staff.map((person) => ({
    ...person,
    photoUrl: `https://photos.example/${person.id}.png`,
  }));
  await world.saveRoster({ staff });
  await openTrip(phone, world);

  await expect(phone.page.getByAltText('Photo of Rosa')).toHaveJSProperty('naturalWidth', 64);
  await expect(phone.page.getByAltText('Photo of Devon')).toHaveCount(0);
  await expect(phone.text(/^D$/)).toBeVisible();
  await expectAccessible(phone.page);
});

test('the timeline follows the ride, and strikes a withdrawn scan through', async ({
  phone,
  world,
}) => {
  await openTrip(phone, world);
  await world.event('route_started', { agoMs: 4 * MINUTE });
  const scan = await world.event('dropped_off', { childId: 'maya', agoMs: MINUTE });
  await world.event('boarded', { childId: 'maya', agoMs: 3 * MINUTE });
  await world.event('boarded', { childId: 'maya', agoMs: 2.5 * MINUTE });
  await world.event('boarded', { childId: 'leo', agoMs: 3 * MINUTE });
  await expect(timeline(phone)).toHaveText([
    /started its route/,
    /^Maya was picked up.*Boarded bus 12 at Oak & 3rd/,
    /^Maya was dropped off/,
  ]);

  await world.event('corrected', { voids: scan.id });
  await expect(timeline(phone).nth(3)).toContainText('Correction about Maya');
  const withdrawn = timeline(phone).nth(2);
  await expect(withdrawn).toContainText('Withdrawn');
  await expect(withdrawn.getByText(/^Maya was dropped off$/)).toHaveCSS(
    'text-decoration-line',
    'line-through'
  );
  await expect(phone.text(/^On the bus since/)).toBeVisible();
});

test('shows the ETA, and opens the live map', async ({ phone, world }) => {
  await openTrip(phone, world);
  await phone.button('Live map').click();
  await expect(phone.text('Tracking starts when the route begins.')).toBeVisible();
  await phone.back();

  await world.event('route_started');
  await world.fix(100);
  await expect(phone.text(/min to Oak & 3rd/)).toBeVisible();
  await phone.button('Live map').click();
  await expect(phone.title()).toHaveText('Maya’s bus');
});

test('calls dispatch, or writes with the ride attached, only where enabled', async ({
  phone,
  world,
}) => {
  await openTrip(phone, world);
  await phone.button('Call dispatch').click();
  await expect.poll(phone.dialed).toEqual([CONTACT.dispatchPhone]);

  await phone.button('Message dispatch').click();
  await phone.page.getByRole('textbox').fill('Is it on time?');
  await phone.button('Send').click();
  await expect
    .poll(async () => (await world.provider.get('/provider/inbox?after=0')).body.items)
    .toMatchObject([{ data: { body: 'Is it on time?', childId: 'maya', tripId: 'trip-1' } }]);
  await phone.back();

  await world.provider.patch('/provider/settings', { callingEnabled: false });
  await expect(phone.button('Call dispatch')).toHaveCount(0);
  await expect(phone.button('Message dispatch')).toBeVisible();
  await world.provider.patch('/provider/settings', { messagingEnabled: false });
  await expect(phone.button('Message dispatch')).toHaveCount(0);
});

test('the short notice stands by a missing scan until a scan comes', async ({
  phone,
  world,
  passTime,
}) => {
  await openTrip(phone, world);
  await missDropOff(world, passTime);
  await expect(notice(phone)).toContainText('Not an emergency service.');
  await phone.button('Emergency: call 911').click();
  await expect.poll(phone.dialed).toEqual(['911']);

  await world.event('dropped_off', { childId: 'maya' });
  await expect(phone.text(/^Dropped off at/)).toBeVisible();
  await expect(notice(phone)).toHaveCount(0);
});

test('the short notice stands under "Location unavailable."', async ({
  phone,
  world,
  passTime,
}) => {
  await openTrip(phone, world);
  await world.event('route_started');
  await world.fix(100);
  await expect(phone.text(/min to Oak & 3rd/)).toBeVisible();
  await passTime(6 * MINUTE);
  await expect(phone.text('Location unavailable.')).toBeVisible();
  await expect(notice(phone)).toHaveCount(1);
});

test('opens offline, and says that the timeline may be incomplete', async ({ phone, world }) => {
  await world.event('boarded', { childId: 'maya' });
  await phone.signIn(world.phones.ana);
  await phone.goOffline();
  await phone.page.getByRole('button', { name: /^Maya/ }).click();
  await expect(phone.text(/^Rosa$/)).toBeVisible();
  await expect(phone.text('it may be incomplete')).toBeVisible();

  await phone.goOnline();
  await expect(timeline(phone)).toContainText(['Maya was picked up']);
  await expect(phone.text('it may be incomplete')).toHaveCount(0);
});

test('says so when the ride is taken off the schedule', async ({ phone, world }) => {
  await openTrip(phone, world);
  await world.provider.delete('/provider/trips/trip-1');
  await expect(phone.text('This ride is no longer on the schedule.')).toBeVisible();
  await expect(phone.text('Rosa')).toHaveCount(0);
});

for (const locale of ['en-US', 'es-US']) {
  test(`is accessible, and whole at 200% text, in ${locale}`, async ({
    newPhone,
    world,
    passTime,
  }) => {
    const phone = await newPhone({ locale, timezoneId: 'Europe/London' });
    await openTrip(phone, world);
    await expectAccessible(phone.page);
    await expectReadableWhenLarge(phone.page);

    await missDropOff(world, passTime);
    await expect(notice(phone)).toBeVisible();
    await expectAccessible(phone.page);
    await expectReadableWhenLarge(phone.page);
  });
}
