import { listAcceptances } from './notice.js';
import { parentView } from './parentRows.js';
import { visibleRides } from '../access/guardianship.js';
import { listAlerts } from '../alerts/inbox.js';
import { pick } from '../collections.js';
import { readThread } from '../dispatch/thread.js';
import { decisionView } from '../rides/rideView.js';

export const exportAccount = async (context, parent) => {
  const decided = await visibleRides(context.db, parent.id)
    .where('rideDecisions.parentId', '=', parent.id)
    .orderBy('rides.date')
    .execute();
  return {
    parent: parentView(parent),
    notices: await listAcceptances(context, 'id', parent.id),
    decisions: decided.map((ride) => ({
      ...decisionView(ride, parent.id),
      rideId: ride.id,
      ...pick(ride, ['childId', 'childName', 'date', 'direction']),
    })),
    messages: await readThread(context, parent, {}),
    alerts: await listAlerts(context, parent, {}),
  };
};
