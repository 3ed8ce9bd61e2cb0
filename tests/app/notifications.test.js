import { MINUTE } from '../../rules/durations.js';
import { PLATFORM } from './support/hardware/hardware.js';
import { withPhone } from './support/withPhone.js';

const onAndroid = (value) => (PLATFORM === 'android' ? value : undefined);

const raised = (phone, title) =>
  phone.until(() => {
    const found = phone.hardware.notifications.raised.filter((shown) => shown.title === title);
    expect(found).toEqual([expect.objectContaining({ shouldShowBanner: true })]);
    return found[0];
  });

test(
  'each alert raises one notification, as loud as it matters',
  withPhone(
    async ({ phone, server, hardware }) => {
      await phone.signIn();

      await server.call('world.event', 'route_started');
      expect(await raised(phone, "Maya's bus has started its route")).toMatchObject({
        channelId: onAndroid('quiet'),
        shouldPlaySound: false,
      });

      await server.call('world.event', 'boarded', { childId: 'maya' });
      expect(await raised(phone, 'Maya was picked up')).toMatchObject({
        body: expect.stringContaining('Boarded bus 12'),
        channelId: onAndroid('rides'),
        shouldPlaySound: true,
      });

      await server.call('world.event', 'route_completed');
      await server.call('server.clock.advance', 2 * MINUTE);
      await server.call('server.tick');
      expect(await raised(phone, 'No drop-off recorded for Maya')).toMatchObject({
        channelId: onAndroid('urgent'),
        shouldPlaySound: true,
      });

      const { AndroidImportance } = require('expo-notifications');
      const channels = {
        urgent: { name: 'Missing drop-off', importance: AndroidImportance.MAX },
        rides: { name: 'Ride alerts', importance: AndroidImportance.HIGH },
        dispatch: { name: 'Messages from dispatch', importance: AndroidImportance.HIGH },
        quiet: { name: 'Silent updates', importance: AndroidImportance.LOW, sound: null },
      };
      expect(Object.keys(hardware.notifications.channels)).toEqual(
        Object.keys(onAndroid(channels) ?? {})
      );
      expect(hardware.notifications.channels).toMatchObject(onAndroid(channels) ?? {});
    },
    { scans: 'both' }
  )
);

test(
  'a tap from a cold start, delivered twice, opens the ride once',
  withPhone(async ({ phone, server, hardware }) => {
    await phone.signIn();
    await server.call('world.event', 'boarded', { childId: 'maya' });
    await raised(phone, 'Maya was picked up');
    await phone.quit();

    const deliverAgain = hardware.notifications.tap('Maya was picked up');
    await phone.launch();
    await phone.seeScreen('Trip details');
    await phone.see(/On the bus since/);
    await phone.back();
    await phone.lacks('Timeline');

    deliverAgain();
    // Home could not be tapped if the ride had opened over it again.
    await phone.tap('Settings');
    await phone.seeScreen('Settings');
    expect(phone.words()).not.toContain('Timeline');
    await raised(phone, 'Maya was picked up');
  })
);

test(
  "with permission denied, Home links to the phone's settings and the inbox still fills",
  withPhone(async ({ phone, server, hardware }) => {
    hardware.notifications.answer = 'denied';
    await phone.signIn();
    await phone.see('Notifications are off');

    await server.call('world.event', 'boarded', { childId: 'maya' });
    await phone.tap('Alerts, 1 unread');
    await phone.see('Maya was picked up');
    await phone.back();

    await phone.tap('Open settings');
    expect(hardware.opened).toEqual(['settings']);
    hardware.setAppState('background');
    hardware.notifications.permission = 'granted';
    hardware.setAppState('active');
    await phone.lacks('Notifications are off');
  })
);
