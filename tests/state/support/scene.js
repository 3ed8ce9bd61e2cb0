import { createPhone } from './phone.js';
import { startTestServer } from '../../support/testServer.js';
import { waitFor } from '../../support/waitFor.js';
import { createWorld } from '../../support/world.js';

/** A real server with a provider's families, and phones for them. All stop with the test. */
export const createScene = async (t, { settings: own, ...trip } = {}) => {
  const server = await startTestServer();
  const phones = [];
  t.after(() => {
    phones.forEach((phone) => phone.kill());
    return server.stop();
  });
  const world = await createWorld(server, {
    ...trip,
    settings: { messagingEnabled: true, ...own },
  });

  const newPhone = async (settings) => {
    const phone = createPhone(server.url, settings);
    phones.push(phone);
    await phone.launch();
    return phone;
  };

  const enterCode = async (phone, name) => {
    await phone.app.requestCode(world.phones[name]);
    await phone.app.verifyCode(server.sms.codeFor(world.phones[name]));
  };

  /** Waits until the phone has applied all that the server has for it. */
  const caughtUp = async (phone) => {
    await phone.reaches('liveAtom', true);
    await phone.reaches('loadStatusAtom', 'loaded');
    await waitFor(async () => {
      const { seq, parent } = phone.read('accountAtom');
      const parents = server.db.selectFrom('parents').select('feedSeq');
      const { feedSeq } = await parents.where('id', '=', parent.id).executeTakeFirst();
      const sending = phone.read('outboxAtom').some(({ state }) => state === 'queued');
      return seq === feedSeq && !sending && phone.radio.underWay === 0;
    });
  };

  const signIn = async (name, settings) => {
    const phone = settings?.launch ? settings : await newPhone(settings);
    await enterCode(phone, name);
    if (phone.read('phaseAtom') === 'needsNotice') await phone.app.acceptNotice();
    await caughtUp(phone);
    return phone;
  };

  /** Moves the server's clock and every phone's together. */
  const passTime = (ms) => {
    server.clock.advance(ms);
    phones.forEach((phone) => phone.skip(ms));
  };

  return { server, world, newPhone, enterCode, signIn, caughtUp, passTime };
};

/** A child's first ride, as the screens see it. */
export const rideOf = (phone, firstName) => {
  const child = phone.read('childrenAtom').find((linked) => linked.firstName === firstName);
  const ride = Object.values(phone.read('accountAtom').rides).find(
    ({ childId }) => childId === child.id
  );
  return phone.read('rideAtom', ride.id);
};

export const raisedTitles = ({ device }) => device.raised.map(({ title }) => title);

export const everythingStored = ({ device }) =>
  JSON.stringify([[...device.storage], [...device.keychain], [...device.tray], [...device.files]]);
