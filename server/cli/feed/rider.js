import { toE164 } from '../../../rules/phoneNumber.js';
import { CommandError } from '../CommandError.js';
import { listParents } from '../findParent.js';

/** Adds a child of the parent with this phone to a recorded run, with their two scans. */
export const withRider = async (script, typedPhone, client) => {
  const { roster, trip, steps, boarding, endSecond } = script;
  const phone = toE164(typedPhone);
  if (!phone) throw new CommandError('--rider must be a phone number such as +12025550143.');
  if (!boarding) throw new CommandError('--rider needs a run with "arrivals".');

  const known = (await listParents(client)).find((parent) => parent.phone === phone);
  const parent = known ?? { id: `feed-parent${phone}`, phone, displayName: 'Alex' };
  const childId = `feed-child${phone}`;
  const child = { id: childId, firstName: 'Robin', schoolName: 'Riverside School' };
  const planned = trip.stopTimes.find(({ stopId }) => stopId === boarding.stopId) ?? boarding;

  return {
    roster: { ...roster, parents: [parent], children: [{ ...child, parentIds: [parent.id] }] },
    trip: { ...trip, rides: [{ childId, ...planned }] },
    steps: [
      ...steps,
      { second: boarding.second, type: 'boarded', childId },
      { second: endSecond, type: 'dropped_off', childId },
    ],
  };
};
