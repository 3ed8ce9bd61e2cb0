import { MINUTE } from '../../../rules/durations.js';

/** A provider that offers everything. */
export const FULL_SERVICE = {
  messagingEnabled: true,
  callingEnabled: true,
  dispatchPhone: '+12025550100',
  emergencyNumber: '911',
};

export const MAYA = { childId: 'maya' };
export const LEO = { childId: 'leo' };

/** Maya boards, the route ends, and no drop-off scan comes. */
export const leaveMayaOnTheBus = async ({ world, passTime }) => {
  await world.event('route_started');
  await world.event('boarded', MAYA);
  await world.event('boarded', LEO);
  await passTime(5 * MINUTE);
  await world.event('dropped_off', LEO);
  await world.event('route_completed');
  await passTime(2 * MINUTE);
};

/** The route ends with Leo scanned on and off, and Maya never scanned. */
export const neverScanMaya = async ({ world, passTime }) => {
  await world.event('route_started');
  await world.event('boarded', LEO);
  await passTime(5 * MINUTE);
  await world.event('dropped_off', LEO);
  await world.event('route_completed');
  await passTime(2 * MINUTE);
};
