import { withPhone } from './support/withPhone.js';

test(
  'the dialer opens although canOpenURL says no, offline too; without one the number can be copied',
  withPhone(async ({ phone, hardware }) => {
    await phone.signIn();
    hardware.radio.setOnline(false);
    await phone.launch();
    await phone.see('Offline');
    await phone.tap(/^Maya/);

    await phone.tap('Call dispatch');
    await phone.until(() => expect(hardware.opened).toEqual(['tel:+12025550100']));

    hardware.hasDialer = false;
    await phone.tap('Call dispatch');
    await phone.see(/The call didn't start/);
    await phone.see(/202.+555.0100/);
    await phone.tap('Copy number');
    await phone.until(() => expect(hardware.clipboard).toBe('+12025550100'));
  })
);

test(
  'the export goes to the share sheet, and signing out leaves nothing on the phone',
  withPhone(async ({ phone, server, hardware }) => {
    await phone.signIn();
    await server.call('world.event', 'boarded', { childId: 'maya' });
    await phone.until(() => expect(hardware.notifications.tray.size).toBe(1));

    await phone.tap('Settings');
    await phone.tap(/^Export my data/);
    await phone.until(() => expect(hardware.shared).toHaveLength(1));
    const [{ uri, mimeType, text }] = hardware.shared;
    expect([uri, mimeType]).toEqual([expect.stringMatching(/\.json$/), 'application/json']);
    expect(JSON.parse(text)).toMatchObject({
      decisions: [],
      messages: [],
      alerts: [{ title: 'Maya was picked up' }],
    });

    await phone.tap(/^Sign out/);
    await phone.see('Sign out?');
    await phone.tap('Sign out');
    await phone.find('LabelText', 'Phone number');
    const { File } = require('expo-file-system');
    await phone.until(() => {
      expect(new File(uri).exists).toBe(false);
      expect(hardware.biometrics.keychain.size).toBe(0);
      expect(hardware.notifications.tray.size).toBe(0);
      expect(JSON.stringify(hardware.storage)).not.toMatch(/Maya|\+1202/);
    });
  })
);
