import { withPhone } from './support/withPhone.js';

const TOGGLE = /^Face or fingerprint unlock/;
const CHILD_DETAILS = /Maya|Leo|Oak|Bus 12/;
const SMS_SIGN_IN = /Face or fingerprint unlock didn't work or has changed/;

const isOn = (phone, checked) =>
  phone.find('Role', 'switch', { name: TOGGLE, checked, disabled: false });

const signInWithBiometrics = async (phone) => {
  await phone.signIn();
  await phone.tap('Settings');
  await phone.tap(TOGGLE, 'switch');
  await phone.scan('match');
  await isOn(phone, true);
};

const expectSmsSignIn = async (phone) => {
  await phone.see(SMS_SIGN_IN);
  await phone.find('LabelText', 'Phone number');
  await phone.until(() => expect(phone.hardware.biometrics.keychain.size).toBe(0));
  expect(JSON.stringify(phone.hardware.storage)).not.toMatch(CHILD_DETAILS);
};

test(
  'acceptance check 12: biometric unlock',
  withPhone(async ({ phone, server, hardware }) => {
    await signInWithBiometrics(phone);
    expect([...hardware.biometrics.keychain.values()].map(({ guarded }) => guarded)).toEqual([
      true,
    ]);
    const { length: textsBefore } = await server.call('server.sms.sent.slice');

    await phone.launch();
    await phone.scan('match');
    await phone.see('Maya');
    expect(await server.call('server.sms.sent.slice')).toHaveLength(textsBefore);

    await phone.launch();
    await phone.scan('fail');
    await phone.see(/2 tries left/);
    // A relaunch gives no tries back.
    await phone.launch();
    await phone.scan('fail');
    await phone.see(/1 try left/);
    await phone.tap('Unlock');
    await phone.scan('fail');
    await expectSmsSignIn(phone);
  })
);

test(
  'nothing about a child shows before unlocking, and the notice can be read',
  withPhone(async ({ phone, server, hardware }) => {
    await signInWithBiometrics(phone);
    await server.call('world.event', 'boarded', { childId: 'maya' });
    await phone.until(() => expect(hardware.notifications.tray.size).toBe(1));
    await phone.quit();

    hardware.notifications.tap('Maya was picked up');
    await phone.launch();
    await phone.scan('interrupted');
    await phone.see('The app is locked');
    await phone.tap('Safety notice');
    await phone.see(/This app is not an emergency service/);
    expect(phone.words()).not.toMatch(CHILD_DETAILS);

    await phone.back();
    await phone.tap('Unlock');
    await phone.scan('fail');
    // The interruption cost no try.
    await phone.see(/2 tries left/);
    await phone.tap('Unlock');
    await phone.scan('match');
    await phone.seeScreen('Trip details');
  })
);

test(
  'a lockout falls back to SMS sign-in at once',
  withPhone(async ({ phone }) => {
    await signInWithBiometrics(phone);
    await phone.launch();
    await phone.scan('lockout');
    await expectSmsSignIn(phone);
  })
);

test(
  'a changed enrolment falls back to SMS sign-in, which works',
  withPhone(async ({ phone, hardware }) => {
    await signInWithBiometrics(phone);
    hardware.biometrics.changeEnrolment();
    await phone.launch();
    await expectSmsSignIn(phone);

    await phone.enterCode();
    await phone.tap('Settings');
    await isOn(phone, false);
  })
);

test(
  'the toggle says why it is unavailable, needs a scan, and can be turned off again',
  withPhone(async ({ phone, hardware }) => {
    const { sensor, keychain } = hardware.biometrics;
    const returnWith = (change) => {
      hardware.setAppState('background');
      Object.assign(sensor, change);
      hardware.setAppState('active');
    };
    sensor.present = false;
    await phone.signIn();
    await phone.tap('Settings');
    await phone.see(/This phone has no face or fingerprint unlock/);
    await phone.find('Role', 'switch', { name: TOGGLE, disabled: true });

    returnWith({ present: true, enrolled: false });
    await phone.see(/First set up a face or fingerprint/);
    await phone.find('Role', 'switch', { name: TOGGLE, disabled: true });

    returnWith({ enrolled: true });
    await phone.tap(TOGGLE, 'switch');
    await phone.scan('fail');
    await phone.see(/wasn't confirmed, so nothing changed/);
    await isOn(phone, false);

    await phone.tap(TOGGLE, 'switch');
    await phone.scan('match');
    await isOn(phone, true);
    await phone.tap(TOGGLE, 'switch');
    await isOn(phone, false);
    expect([...keychain.values()].map(({ guarded }) => guarded)).toEqual([false]);
  })
);
