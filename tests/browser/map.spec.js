import { expectAccessible, expectReadableWhenLarge } from './support/accessibility.js';
import { expect, test } from './support/fixtures.js';
import { busToStop, card, openMap, restingPlace, sheet } from './support/map.js';
import { DAY, MINUTE, SECOND } from '../../rules/durations.js';

const DISPATCH = { messagingEnabled: true, callingEnabled: true, dispatchPhone: '+12025550100' };
test.use({ worldOptions: { minutesAway: 4, settings: { ...DISPATCH, emergencyNumber: '911' } } });

const watchBus = async (phone, world, metres = 0) => {
  await world.event('route_started');
  await world.fix(metres);
  await phone.signIn(world.phones.ana);
  await openMap(phone);
};

test('acceptance check 6: route starts', async ({ phone, world, passTime }) => {
  await phone.signIn(world.phones.ana);
  await expect(card(phone)).toContainText('Scheduled');

  await world.event('route_started');
  await expect(card(phone)).toContainText('Active');
  await expect(card(phone)).toContainText('Waiting for the bus’s location.');
  await world.fix(0);
  await expect(card(phone).getByRole('button').first()).toHaveAccessibleName(
    /Estimate: the bus reaches Oak & 3rd in 3 min\./
  );

  await openMap(phone);
  await expect(sheet(phone).getByTestId('eta')).toHaveText('3 min to Oak & 3rdEstimate');
  await expect(phone.page.getByTestId('route-line').first()).toBeAttached();
  const before = await busToStop(phone);
  await passTime(MINUTE);
  await world.fix(700);
  await expect.poll(() => busToStop(phone)).toBeLessThan(before * 0.7);
  await expect(sheet(phone)).toContainText('2 min to Oak & 3rd');
  await expectAccessible(phone.page);
  await expectReadableWhenLarge(phone.page);
});

test('acceptance check 7: stale position', async ({ phone, world, passTime }) => {
  await watchBus(phone, world);
  await expect(sheet(phone)).toContainText('Estimate');
  await expect(sheet(phone)).not.toContainText('Position delayed');

  await passTime(61 * SECOND);
  await expect(sheet(phone)).toContainText('Position delayed');
  await expect(sheet(phone)).toContainText(/[12] min to Oak & 3rd/);

  await passTime(5 * MINUTE);
  await expect(sheet(phone).getByTestId('eta')).toHaveText('Location unavailable.');
  await expect(sheet(phone).getByTestId('emergency-notice')).toContainText('911');
  await expectAccessible(phone.page);
  await expectReadableWhenLarge(phone.page);
  await phone.back();
  await expect(card(phone).getByTestId('eta')).toHaveText('Location unavailable.');
});

test('field case: a fix dated next year, then a normal one', async ({ phone, world }) => {
  await world.event('route_started');
  await phone.signIn(world.phones.ana);
  await openMap(phone);
  await world.fix(5000, { agoMs: -365 * DAY });
  // A tracker's clock may run a little ahead, and that fix is believed.
  await world.fix(2000, { agoMs: -100 * SECOND });
  await expect(sheet(phone)).toContainText(/Updated \d+ s ago/);
  expect(await busToStop(phone)).toBe(0);
});

test('field case: a good fix, then 0,0 for six minutes', async ({ phone, world, passTime }) => {
  await watchBus(phone, world, 1000);
  const gap = await busToStop(phone);
  for (let minute = 1; minute <= 6; minute += 1) {
    await passTime(MINUTE);
    await world.fix(0, { lat: 0, lng: 0 });
    await expect(sheet(phone)).toContainText(new RegExp(`Updated (${minute}|${minute + 1}) min`));
  }
  await expect(sheet(phone)).toContainText('Location unavailable.');
  await phone.button('Recenter the map').click();
  const bus = await restingPlace(phone, 'bus-marker');
  expect(bus.y).toBeLessThan((await sheet(phone).boundingBox()).y);
  expect(await busToStop(phone)).toBeGreaterThan(gap / 2);
});

test('field case: a bus 75 minutes away', async ({ phone, world }) => {
  // The estimate leans 15% early on the timetable's 89 minutes, to 75 min 39 s.
  const stopTimes = [
    { stopId: 'depot', time: '07:00' },
    { stopId: 'oak', time: '08:29' },
  ];
  await world.addTrip({ time: '08:29', stopTimes });
  await world.event('route_started');
  await phone.signIn(world.phones.ana);
  await world.fix(0, { agoMs: 10 * SECOND });
  await expect(card(phone)).toContainText('1 h 15 min to Oak & 3rd');
});

test('off the route the time is approximate, until the stop is passed', async ({
  phone,
  world,
  passTime,
}) => {
  await watchBus(phone, world);
  const driveTo = async (metres, extra) => {
    await passTime(45 * SECOND);
    await world.fix(metres, extra);
  };
  await driveTo(1000, { east: 400 });
  await expect(sheet(phone)).toContainText('approx. 4 min to Oak & 3rd');
  await driveTo(1500);
  await driveTo(2200);
  await expect(sheet(phone)).toContainText('The bus is beyond Oak & 3rd.');

  await driveTo(2300, { east: 400 });
  await phone.open();
  await expect(card(phone).getByTestId('eta')).toHaveText('The bus is beyond Oak & 3rd.');
});

test('offline, the map keeps the last position and its age', async ({ phone, world, passTime }) => {
  await watchBus(phone, world);
  await expect(sheet(phone)).toContainText('Estimate');
  await phone.goOffline();
  await passTime(2 * MINUTE);
  await expect(phone.text(/^Offline/).first()).toBeVisible();
  await expect(sheet(phone)).toContainText(/Updated [23] min ago/);
  await expect(phone.page.getByTestId('bus-marker')).toBeInViewport();
});

test('a child on another bus is not where the marker is', async ({ phone, world }) => {
  await world.addTrip({ id: 'trip-2', vehicleNumber: '7', riders: [] });
  await watchBus(phone, world);
  await world.event('boarded', { tripId: 'trip-2', childId: 'maya' });
  await expect(sheet(phone)).toContainText(
    'This map follows bus 12. Maya was scanned on bus 7, which is not shown.'
  );
  await expect(sheet(phone).getByTestId('eta')).toHaveCount(0);
});

test('the sheet offers dispatch only where enabled, and the trip’s details', async ({
  phone,
  world,
}) => {
  await watchBus(phone, world);
  await phone.button('Call dispatch').click();
  await expect.poll(phone.dialed).toEqual([DISPATCH.dispatchPhone]);
  await world.provider.patch('/provider/settings', { messagingEnabled: false });
  await expect(phone.button('Message dispatch')).toHaveCount(0);
  await phone.button('Trip details').click();
  await expect(phone.text('Rosa')).toBeVisible();
});

test('when the route ends, the bus leaves the map', async ({ phone, world }) => {
  await watchBus(phone, world);
  await world.event('route_completed');
  await expect(sheet(phone)).toContainText('This route has ended.');
  await expect(sheet(phone)).toContainText('Tracking starts when the route begins.');
  await expect(phone.page.getByTestId('bus-marker')).toHaveCount(0);
});

test.describe('in Spanish', () => {
  test.use({ phoneOptions: { locale: 'es-US' } });

  test('the sheet is readable at 200% text', async ({ phone, world }) => {
    await world.event('route_started');
    await world.fix(0, { agoMs: 70 * SECOND });
    await phone.signIn(world.phones.ana);
    await openMap(phone);
    await expect(sheet(phone)).toContainText(/min hasta Oak & 3rdEstimación.*Posición retrasada/);
    await expectReadableWhenLarge(phone.page);
  });
});
