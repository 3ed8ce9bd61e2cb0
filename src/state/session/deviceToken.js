import { pushChannel } from '../../platform/pushChannel';
import { notificationPermissionAtom } from '../atoms/device.js';
import { neverAcceptedAtom } from '../atoms/session.js';
import { request } from '../network/api.js';
import { store } from '../store.js';
import { createTask } from '../tasks.js';

const registration = createTask(async () => {
  const token = !store.get(neverAcceptedAtom) && (await pushChannel.register());
  if (token) await request('POST', '/me/devices', { body: { token } });
});

/** Gives the server the PushChannel's token as soon as there is one and the server takes it. */
export const keepDeviceRegistered = () => {
  registration.run();
  return [
    store.sub(notificationPermissionAtom, registration.run),
    store.sub(neverAcceptedAtom, registration.run),
    registration.stop,
  ];
};
