import { MINUTE } from '../../rules/durations.js';
import { addDays, instantOf } from '../../rules/time.js';
import { createProviderClient } from '../../server/cli/providerClient.js';
import { PARENT, PROVIDER_NAME, rosterFrom, SETTINGS } from '../../server/demo/company.js';
import { drive } from '../../server/demo/drive.js';
import { createProvider } from '../../server/providers/createProvider.js';
import { createPhone } from '../../tests/browser/support/phone.js';
import { startTestServer } from '../../tests/support/testServer.js';

const [DATE, TIMEZONE] = ['2027-03-10', 'America/New_York'];
const SETTLE_MS = 1500;

/** The demo's town and family on a school morning, with Leo getting on one stop after Maya. */
export const stageMorning = async (browser) => {
  const server = await startTestServer({ startAt: instantOf(DATE, '07:38', TIMEZONE) });
  const { apiKey } = await createProvider(server.db, { name: PROVIDER_NAME, timezone: TIMEZONE });
  const provider = createProviderClient({ url: server.url, key: apiKey });
  const roster = rosterFrom(addDays(DATE, -10));
  roster.trips = roster.trips.filter(({ date }) => date >= DATE);
  const [trip] = roster.trips;
  Object.assign(trip.rides[1], { stopId: 'church', scheduledTime: '07:46' });
  await provider.patch('/provider/settings', SETTINGS);
  await provider.post('/provider/roster', roster);

  const phone = await createPhone(browser, server, {
    timezoneId: TIMEZONE,
    deviceScaleFactor: 1.5,
  });
  const now = () => new Date(server.clock.now()).toISOString();
  const { fixes, arrivals } = drive(roster.routes[0]);

  return {
    server,
    phone,
    provider,
    event: (type, extra) =>
      provider.post('/provider/events', {
        events: [{ id: type, tripId: trip.id, type, at: now(), ...extra }],
      }),
    /** Takes the bus this many seconds of driving past Maya's stop. */
    driveOn: async (minutes, seconds) => {
      server.clock.advance(minutes * MINUTE);
      await phone.followServerClock();
      const { second, ...fix } = fixes.find((each) => each.second >= arrivals.oak + seconds);
      await provider.post('/provider/positions', {
        positions: [{ ...fix, tripId: trip.id, recordedAt: now() }],
      });
      await server.tick();
    },
    settle: () => phone.page.waitForTimeout(SETTLE_MS),
  };
};

const scene = (place, file, title, show) => ({ place, file, title, show });

/** In the order that they are played. `place` is their order in the README. */
export const SCENES = [
  scene(6, 'notice.png', 'Safety notice', async ({ phone }) => {
    await phone.enterCode(PARENT.phone);
    await phone.page.getByRole('checkbox').waitFor();
  }),

  scene(1, 'home.png', 'Home', async ({ phone, event, driveOn }) => {
    await phone.acceptNotice();
    await phone.text('Pickup at').first().waitFor();
    await event('route_started');
    await driveOn(1, -28);
    await driveOn(3, 0);
    await event('boarded', { childId: 'maya' });
    await driveOn(1, 14);
    await phone.text('On the bus since').waitFor();
    // A relaunch clears the toasts.
    await phone.open();
    await phone.text('Estimate').first().waitFor();
  }),

  scene(2, 'map.png', 'Live map', async ({ phone }) => {
    await phone.page.getByTestId('card-Leo').getByText('Live map').click();
    await phone.page.getByTestId('bus-marker').waitFor();
  }),

  scene(3, 'alerts.png', 'Alerts', async ({ phone }) => {
    await phone.back();
    await phone.openChip('Alerts');
  }),

  scene(4, 'dispatch.png', 'Dispatch', async ({ phone, provider }) => {
    await phone.back();
    await phone.openChip('Dispatch');
    await phone.page.getByRole('textbox').fill('Leo is waiting with his grandmother today.');
    await phone.button('Send').click();
    await phone.text('Sent, not read yet').waitFor();
    const body = "Thanks, Ana. I've told Rosa, and she is a few minutes away.";
    await provider.post('/provider/messages', { id: 'reply', parentId: PARENT.id, body });
    await phone.text('Read by dispatch').waitFor();
  }),

  scene(5, 'calendar.png', 'Calendar', async ({ phone }) => {
    await phone.back();
    await phone.openChip('Calendar');
    await phone.page.getByRole('button', { name: /March 12/ }).click();
    await phone.button('Confirm').first().click();
    await phone.text('Confirmed').first().waitFor();
  }),
];
