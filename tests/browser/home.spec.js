import { expect, test } from './support/fixtures.js';
import { FULL_SERVICE, LEO, MAYA } from './support/scenes.js';
import { DAY, MINUTE } from '../../rules/durations.js';
import { instantOf } from '../../rules/time.js';

const cardOf = (phone, name = 'Maya') => phone.page.getByTestId(`card-${name}`);

test.use({ worldOptions: { minutesAway: 42, settings: FULL_SERVICE } });

test('acceptance check 3: empty account', async ({ phone, world }) => {
  await phone.signIn(world.phones.nora);
  await expect(
    phone.text('No children linked yet. Your provider adds them to your account.')
  ).toBeVisible();

  await phone.openChip('Calendar');
  await expect(phone.text('No rides yet.')).toBeVisible();
  await expect(phone.button('Skip')).toHaveCount(0);
});

test('a card follows the child through the ride, and a screen reader hears each change', async ({
  phone,
  world,
  passTime,
}) => {
  await phone.signIn(world.phones.ana);
  const [card, heard] = [cardOf(phone), phone.page.getByRole('log')];
  await expect(card).toContainText('Pickup at 7:42 AM');
  await expect(card).toContainText('Scheduled');

  await world.event('route_started');
  await expect(card).toContainText('Bus on the way');
  await expect(card).toContainText('Active');
  await expect(card).toContainText("Latest: Maya's bus has started its route");

  await passTime(42 * MINUTE);
  await world.event('boarded', MAYA);
  await expect(card).toContainText(/On the bus since 7:4\d\sAM/);
  await expect(cardOf(phone, 'Leo')).toContainText('Bus on the way');
  await expect(heard).toContainText('Maya, Morning ride: On the bus since');
  await expect(card.getByRole('button')).toHaveAccessibleName(
    /^Maya, Morning ride: On the bus since 7:4\d AM\. Boarded bus 12 at Oak & 3rd\./
  );

  await passTime(20 * MINUTE);
  await world.event('dropped_off', MAYA);
  await expect(card).toContainText(/Dropped off at 8:0\d\sAM/);
  await expect(heard).toContainText('Got off bus 12 at Lincoln Elementary.');
});

test('a card opens Trip details, or the map once the ride is active', async ({ phone, world }) => {
  await phone.signIn(world.phones.ana);
  await cardOf(phone).getByRole('button').click();
  await expect(phone.title()).toHaveText('Trip details');
  await phone.back();

  await world.event('route_started');
  await cardOf(phone).getByText('Live map').click();
  await expect(phone.title()).toHaveText('Maya’s bus');
});

test('a card says when a ride is overdue to start', async ({ phone, world, passTime }) => {
  await phone.signIn(world.phones.ana);
  await passTime(48 * MINUTE);
  await expect(cardOf(phone)).toContainText('Not started yet');
  await expect(cardOf(phone)).toContainText('Bus 12 was due to start its route at');
});

test('a day with no rides says when the next one is', async ({ phone, world, passTime }) => {
  await world.addTrip({ id: 'later', minutesAway: (2 * DAY) / MINUTE });
  await passTime(DAY);
  await phone.signIn(world.phones.ana);
  await expect(cardOf(phone)).toContainText('No rides today');
  await expect(cardOf(phone)).toContainText('Next ride: Tomorrow, 7:00 AM');
});

test('offline, Home keeps its cards and says when it last heard', async ({
  phone,
  world,
  passTime,
}) => {
  await phone.signIn(world.phones.ana);
  await expect(phone.text('Last updated')).toBeHidden();
  await phone.goOffline();
  await passTime(20 * MINUTE);
  await world.event('boarded', MAYA);
  await phone.open();

  await expect(phone.page.getByRole('status')).toContainText(/Offline\s*Last updated 7:0\d AM/);
  await expect(cardOf(phone)).toContainText('Pickup at 7:42 AM');

  await phone.goOnline();
  await expect(cardOf(phone)).toContainText('On the bus');
  await expect(phone.text('Last updated')).toBeHidden();
});

test('with nothing cached, a failed load offers another try and claims no empty account', async ({
  phone,
  world,
}) => {
  await world.signIn('ana');
  await phone.page.route('**/me/children', (route) => route.abort());
  await phone.enterCode(world.phones.ana);

  await expect(phone.button('Try again')).toBeVisible();
  await expect(phone.text('No children linked yet')).toBeHidden();
  await phone.page.unrouteAll();
  await expect(cardOf(phone)).toBeVisible();
});

test('a pending skip says that the bus still expects the child, and a failed one stays on Home', async ({
  phone,
  world,
  passTime,
}) => {
  await world.provider.patch('/provider/settings', { cutoffMinutes: 30 });
  await phone.signIn(world.phones.renee);
  await phone.openChip('Calendar');
  await phone.button('Skip').waitFor();
  await phone.goOffline();
  await phone.button('Skip').click();
  await phone.button('Skip ride').click();
  await phone.back();
  await expect(phone.page.getByTestId(/^card-/)).toContainText('the bus still expects your child');

  await passTime(20 * MINUTE);
  await phone.goOnline();
  const failure = phone.page.getByRole('alert').filter({ hasText: 'Your skip did not go through' });
  await expect(failure).toContainText('after the cutoff. The bus still expects Jos');

  await phone.open();
  await failure.getByRole('button', { name: 'Got it' }).click();
  await expect(failure).toBeHidden();
});

test('with notifications denied, Home says so and the inbox still fills', async ({
  newPhone,
  world,
}) => {
  const phone = await newPhone({ permission: 'denied' });
  await phone.signIn(world.phones.ana);
  await expect(phone.text('Notifications are off')).toBeVisible();

  await world.event('boarded', MAYA);
  await world.event('boarded', LEO);
  await phone.button('Alerts, 2 unread').click();
  await expect(phone.page.getByTestId('alert')).toHaveCount(2);
  expect(await phone.notifications()).toEqual([]);
});

test('the Dispatch chip counts replies, and goes when neither way is offered', async ({
  phone,
  world,
}) => {
  await phone.signIn(world.phones.ana);
  await world.provider.post('/provider/messages', { id: 'm1', parentId: 'ana', body: 'Hello' });
  await expect(phone.button('Dispatch, 1 unread')).toBeVisible();

  await world.provider.patch('/provider/settings', {
    messagingEnabled: false,
    callingEnabled: false,
  });
  await expect(phone.page.getByRole('button', { name: /^Dispatch/ })).toBeHidden();
});

test.describe('a 07:00 ride in Los Angeles, with the phone in London', () => {
  const timezone = 'America/Los_Angeles';

  // The clocks change between these days in Los Angeles, and not yet in London.
  for (const [date, cutoffAt] of [
    ['2027-03-12', '2027-03-12T14:00:00.000Z'],
    ['2027-03-15', '2027-03-15T13:00:00.000Z'],
  ]) {
    test.describe(date, () => {
      test.use({
        startAt: instantOf(date, '05:00', timezone),
        worldOptions: { minutesAway: 120, settings: { timezone } },
        phoneOptions: { timezoneId: 'Europe/London' },
      });

      test('reads 7:00 AM with its zone', async ({ phone, world }) => {
        await phone.signIn(world.phones.ana);
        await expect(cardOf(phone)).toContainText('Pickup at 7:00 AM');
        await expect(cardOf(phone)).toContainText('Los Angeles time');

        await phone.openChip('Calendar');
        await expect(phone.text('until 6:00 AM (Los Angeles time)')).toBeVisible();
        const ana = await world.signIn('ana');
        const { body: rides } = await ana.get(`/me/rides?from=${date}&to=${date}`);
        expect(rides[0].cutoffAt).toBe(cutoffAt);
      });
    });
  }
});

test('a phone whose clock agrees with the provider’s sees no zone', async ({ newPhone, world }) => {
  const phone = await newPhone({ timezoneId: 'America/Toronto' });
  await phone.signIn(world.phones.ana);
  await expect(cardOf(phone)).toContainText('Pickup at 7:42 AM');
  await expect(cardOf(phone)).not.toContainText('New York');
});

test('a phone that travels with the app open names the zone', async ({ newPhone, world }) => {
  const phone = await newPhone({ timezoneId: undefined });
  const session = await phone.context.newCDPSession(phone.page);
  const travel = (timezoneId) => session.send('Emulation.setTimezoneOverride', { timezoneId });
  const show = (value) => {
    Object.defineProperty(document, 'visibilityState', { value, configurable: true });
    document.dispatchEvent(new Event('visibilitychange'));
  };
  await travel(world.timezone);
  await phone.signIn(world.phones.ana);
  await expect(cardOf(phone)).not.toContainText('New York');

  await phone.page.evaluate(show, 'hidden');
  await travel('Europe/London');
  await phone.page.evaluate(show, 'visible');
  await expect(cardOf(phone)).toContainText('Times are in New York time.');
});
