import { withPhone } from './support/withPhone.js';

test(
  'sign-in: the country list, the notice, a refusal and the first run',
  withPhone(async ({ phone, hardware }) => {
    await phone.launch();
    await phone.tap('Country code +1');
    await phone.see('Afghanistan');
    await phone.type('Search countries', 'Mexi');
    await phone.tap(/Mexico/);
    await phone.find('LabelText', 'Country code +52');

    await phone.tap('Safety notice');
    await phone.see(/call your local emergency number/);
    await phone.back();

    await phone.type('Phone number', '+1 (202) 555-0199');
    await phone.tap('Send code');
    await phone.see(/isn't registered by a transport provider/);

    await phone.enterCode();
    await phone.seeScreen('Before you start');
    await phone.tap('Continue');
    await phone.see('Tick the box to continue.');
    await phone.tap(/aged 18 or over/, 'checkbox');
    await phone.tap('Continue');
    expect(hardware.notifications.permission).toBe('undetermined');
    await phone.tap('Allow notifications');
    await phone.see('Maya');
    await phone.see('Leo');
    expect(hardware.notifications.permission).toBe('granted');
  })
);

test(
  'a ride: Home, the live map, Trip details and Alerts',
  withPhone(async ({ phone, server }) => {
    const staff = [
      {
        id: 'rosa',
        role: 'driver',
        firstName: 'Rosa',
        photoUrl: 'https://photos.example/rosa.jpg',
      },
    ];
    await server.call('world.saveRoster', { staff });
    await phone.signIn();
    await server.call('world.event', 'route_started');
    await server.call('world.fix', 100);
    await phone.see('Bus on the way');

    await phone.tap(/^Maya/);
    await phone.find('LabelText', /^Map of bus 12/);
    await phone.find('TestId', 'bus-marker', { includeHiddenElements: true });
    await phone.find('LabelText', /^Estimate: the bus reaches/);
    await phone.tap('Recenter the map');

    await server.call('world.event', 'boarded', { childId: 'maya' });
    await phone.tap('Trip details');
    await phone.see('Timeline');
    await phone.see('Maya was picked up');
    await phone.find('LabelText', 'Photo of Rosa');
    await phone.back();
    await phone.back();

    await phone.tap(/^Alerts, \d+ unread/);
    await phone.see('Maya was picked up');
    await phone.tap('Mark all as read');
    await phone.lacks(/\d+ unread/);
  })
);

test(
  'Dispatch, Settings and Calendar reach the server',
  withPhone(
    async ({ phone, server }) => {
      const inbox = async () =>
        (await server.call('world.provider.get', '/provider/inbox?after=0')).body.items;
      await phone.signIn();

      await phone.tap('Dispatch');
      await phone.type('Message to dispatch', 'No encuentro a mi hija');
      await phone.see('This app cannot send help.');
      await phone.tap('Send');
      await phone.see('Sent, not read yet');
      expect((await inbox())[0].data).toMatchObject({
        body: 'No encuentro a mi hija',
        urgent: true,
      });
      await server.call('world.provider.post', '/provider/messages', {
        id: 'reply',
        parentId: 'ana',
        body: 'Calling you now',
      });
      await phone.see('Calling you now');
      await phone.see(/Read by dispatch/);
      await phone.back();

      await phone.tap('Settings');
      await phone.tap(/^Delays/, 'switch');
      await phone.tap(/^Send a test alert/);
      await phone.see(/You will find it in Alerts/);
      await phone.find('Role', 'switch', { name: /^Delays/, checked: false });
      await phone.tap('Español');
      await phone.seeScreen('Ajustes');
      await phone.tap('English');
      await phone.back();

      // Last, since the sheet cannot slide shut with nothing to measure it.
      await phone.tap('Calendar');
      await phone.tap(/^Skip/);
      await phone.type('Reason (optional)', 'sick');
      await phone.tap('Skip ride');
      await phone.until(async () =>
        expect((await inbox()).at(-1).data).toMatchObject({ decision: 'skipped', reason: 'sick' })
      );
    },
    { minutesAway: 180 }
  )
);
