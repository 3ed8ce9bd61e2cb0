import { format } from 'node:util';

import { createPhone } from './phone.js';
import { forkServer } from './server.js';

let serverProcess;

beforeAll(() => {
  serverProcess = forkServer();
});

afterAll(() => serverProcess.stop());

const SETTINGS = {
  messagingEnabled: true,
  callingEnabled: true,
  dispatchPhone: '+12025550100',
  emergencyNumber: '911',
};

/** The country picker still uses SafeAreaView, and the bottom sheet has no native view to find here. */
const KNOWN_COMPLAINT = /^SafeAreaView has been deprecated|^Couldn't find the scrollable node/;

/**
 * Gives a test a new server and a new phone. The test also fails if React or a library complained,
 * or if the app asked for any host but the server.
 */
export const withPhone = (run, worldOptions) => async () => {
  const { call } = serverProcess;
  const server = { call, ...(await call('open', { settings: SETTINGS, ...worldOptions })) };
  const phone = createPhone(server);
  const complaints = [];
  for (const level of ['error', 'warn']) {
    jest.spyOn(console, level).mockImplementation((...args) => complaints.push(format(...args)));
  }
  try {
    await run({ phone, server, hardware: phone.hardware });
  } finally {
    await phone.quit();
  }
  expect(complaints.filter((text) => !KNOWN_COMPLAINT.test(text))).toEqual([]);
  expect(phone.hardware.radio.strayRequests).toEqual([]);
};
