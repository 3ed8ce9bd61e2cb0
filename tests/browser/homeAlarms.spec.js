import { expect, test } from './support/fixtures.js';
import { FULL_SERVICE, leaveMayaOnTheBus, MAYA, neverScanMaya } from './support/scenes.js';
import { DAY } from '../../rules/durations.js';
import { drive } from '../support/drive.js';

const card = (phone) => phone.page.getByTestId('card-Maya');
const pinned = (phone) => phone.page.getByTestId('pinned-alarm');

test.use({ worldOptions: { settings: FULL_SERVICE } });

test('a missing drop-off tops Home, with dispatch one tap away', async ({
  phone,
  world,
  passTime,
}) => {
  await phone.signIn(world.phones.ana);
  await leaveMayaOnTheBus({ world, passTime });

  await expect(pinned(phone)).toContainText('Maya may still be on bus 12');
  await expect(phone.button('Call dispatch')).toBeInViewport({ ratio: 1 });
  await expect(card(phone)).toContainText('No drop-off recorded');
  await phone.button('Call dispatch').click();
  await expect.poll(phone.dialed).toEqual([FULL_SERVICE.dispatchPhone]);

  await phone.button('Message dispatch').click();
  await phone.page.getByRole('textbox').fill('Where is she?');
  await phone.button('Send').click();
  const message = async () => {
    const { body } = await world.provider.get('/provider/inbox?after=0');
    return body.items.find(({ kind }) => kind === 'message')?.data;
  };
  await expect.poll(message).toMatchObject({ childId: 'maya', tripId: 'trip-1' });
});

test('Home scrolls back to a drop-off that goes missing', async ({ phone, world, passTime }) => {
  await phone.signIn(world.phones.ana);
  await phone.page.setViewportSize({ width: 390, height: 280 });
  await card(phone).evaluate((last) => last.scrollIntoView());
  await expect(phone.text('Leo')).not.toBeInViewport();

  await leaveMayaOnTheBus({ world, passTime });

  await expect(pinned(phone).getByRole('heading')).toBeInViewport({ ratio: 1 });
});

test('it stays pinned whatever the toggles, past a relaunch and midnight, until a scan comes', async ({
  phone,
  world,
  passTime,
}) => {
  const ana = await world.signIn('ana');
  await ana.put('/me/alert-preferences', [{ type: 'drop_off_missing', enabled: false }]);
  await phone.signIn(world.phones.ana);
  await leaveMayaOnTheBus({ world, passTime });
  await expect(pinned(phone)).toBeVisible();

  await passTime(DAY);
  await phone.open();
  await expect(phone.title()).toContainText('Mar 11');
  await expect(pinned(phone)).toBeVisible();

  await world.event('dropped_off', MAYA);
  await expect(pinned(phone)).toBeHidden();
});

test('dismissing asks first, and the card keeps the status and the way to dispatch', async ({
  phone,
  world,
  passTime,
}) => {
  await phone.signIn(world.phones.ana);
  await leaveMayaOnTheBus({ world, passTime });

  await phone.button('Dismiss').click();
  const dialog = phone.page.getByRole('dialog');
  await expect(dialog).toContainText('only if you know where Maya is');
  await dialog.getByRole('button', { name: 'Dismiss' }).click();

  await expect(pinned(phone)).toBeHidden();
  await expect(card(phone)).toContainText('No drop-off recorded');
  await expect(card(phone).getByRole('button', { name: 'Call dispatch' })).toBeVisible();
});

test('a late scan resolves a missing boarding, on the card and in the inbox', async ({
  phone,
  world,
  passTime,
}) => {
  await phone.signIn(world.phones.ana);
  await neverScanMaya({ world, passTime });
  await expect(card(phone)).toContainText('No boarding recorded');
  await phone.openChip('Alerts');
  const alert = phone.page.getByTestId('alert').filter({ hasText: 'No boarding recorded' });
  await expect(alert.getByRole('button', { name: 'Message dispatch' })).toBeVisible();
  await expect(alert.getByRole('button', { name: 'Call dispatch' })).toBeVisible();

  await world.event('dropped_off', MAYA);

  await expect(alert).toContainText('Resolved: a scan came in later.');
  await expect(alert.getByRole('button', { name: 'Call dispatch' })).toBeHidden();
  await phone.back();
  await expect(card(phone)).toContainText('Dropped off at');
});

test('a wrong bus shows on the card with its alert turned off', async ({ phone, world }) => {
  const ana = await world.signIn('ana');
  await ana.put('/me/alert-preferences', [{ type: 'boarded', enabled: false }]);
  await world.addTrip({ id: 'other', vehicleNumber: '7', riders: [] });
  await phone.signIn(world.phones.ana);

  await world.event('boarded', { ...MAYA, tripId: 'other' });

  await expect(card(phone)).toContainText('Bus 7 is not the scheduled bus (12).');
  await expect(card(phone).getByRole('button', { name: 'Call dispatch' })).toBeVisible();
});

test('a bus that has passed the stop is no longer on the way', async ({
  phone,
  world,
  passTime,
}) => {
  await phone.signIn(world.phones.ana);
  await world.event('route_started');
  await drive({ world, pass: passTime }, 1500, 2500);

  await expect(card(phone)).toContainText('Bus has passed the stop');
});

test("after a move to another bus, the old one's news is not called a mistake", async ({
  phone,
  world,
}) => {
  await world.event('cancelled');
  const spare = world.tripFor({ id: 'spare', vehicleNumber: '44', riders: ['maya'] });
  await world.saveRoster({ trips: [world.tripFor({ riders: ['leo'] }), spare] });
  await phone.signIn(world.phones.ana);

  await card(phone).getByText('Scheduled at Oak & 3rd, bus 44.').click();

  const cancellation = phone.page.getByTestId('timeline-event').first();
  await expect(cancellation).toContainText('No longer applies: the ride moved to another bus.');
});

test.describe('in the afternoon', () => {
  test.use({ worldOptions: { direction: 'dropoff', settings: FULL_SERVICE } });

  test('a wrong stop is named on the card', async ({ phone, world }) => {
    await phone.signIn(world.phones.ana);
    await world.event('dropped_off', { ...MAYA, stopId: 'elm' });

    await expect(card(phone)).toContainText('Got off bus 12 at Elm');
    await expect(card(phone)).toContainText('This is not the scheduled stop.');
  });
});
