import { v7 as newId } from 'uuid';

import { loadRides, rideForProvider, selectRides } from './rideRows.js';
import { decisionView, rideFrame, rideView } from './rideView.js';
import { isDecisionOpen } from '../../rules/cutoff.js';
import { dateIn } from '../../rules/time.js';
import { findVisibleRide, guardiansByChild } from '../access/guardianship.js';
import { distinct } from '../collections.js';
import { lockTrips, upsertRows } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { addInboxItems } from '../dispatch/addInboxItems.js';
import { appendFrames } from '../feed/append.js';
import { toIso } from '../instants.js';
import { Refusal } from '../refusals.js';

const decisionForProvider = (ride) => ({
  ...rideForProvider(ride),
  stopName: ride.stopName,
  scheduledTime: ride.scheduledTime,
  decision: ride.decision,
  reason: ride.reason,
  updatedAt: toIso(ride.decidedAt),
  syncState: 'synced',
});

/** Tells the guardians' phones and the provider's inbox what these rides' decisions now are. */
const announceDecisions = async (tx, rideIds, parentId) => {
  const rides = await loadRides(tx.db, rideIds);
  const guardians = await guardiansByChild(tx.db, distinct(rides, 'childId'));
  const framesOf = (ride) =>
    (guardians.get(ride.childId) ?? []).map(({ id }) => rideFrame(ride, id));
  await appendFrames(tx, rides.flatMap(framesOf));
  await addInboxItems(
    tx,
    rides.map((ride) => ({
      providerId: ride.providerId,
      kind: 'decision',
      parentId,
      childId: ride.childId,
      data: decisionForProvider({ ...ride, decidedAt: ride.decidedAt ?? tx.now() }),
    }))
  );
  return rides;
};

// Read again under the trip's lock, so that the route cannot start between the check and the write.
const lockRide = async ({ db }, parent, rideId) => {
  const { tripId } = await findVisibleRide(db, parent.id, rideId);
  await lockTrips(db, [tripId]);
  return findVisibleRide(db, parent.id, rideId);
};

const requireOpen = (ride, now) => {
  if (!isDecisionOpen(rideView(ride), now)) {
    throw new Refusal(
      409,
      'cutoff_passed',
      'It is too late to change this ride. Contact dispatch.'
    );
  }
};

export const decide = (context, parent, rideId, { id = newId(), decision, reason: typed }) =>
  transact(context, async (tx) => {
    const reason = typed || null;
    const ride = await lockRide(tx, parent, rideId);
    const isRetry = ride.decisionId === id && ride.decidedBy === parent.id;
    const isSame = ride.decision === decision && ride.reason === reason;
    if (isRetry && (isSame || !isDecisionOpen(rideView(ride), tx.now()))) {
      return decisionView(ride, parent.id);
    }
    requireOpen(ride, tx.now());
    const chosen = { id, parentId: parent.id, decision, reason, updatedAt: tx.now() };
    await upsertRows(tx.db, 'rideDecisions', [{ rideId, ...chosen }], {
      key: ['rideId'],
      update: Object.keys(chosen),
    });
    const [decided] = await announceDecisions(tx, [rideId], parent.id);
    return decisionView(decided, parent.id);
  });

const removeDecisions = async (tx, rideIds, parentId) => {
  await tx.db.deleteFrom('rideDecisions').where('rideId', 'in', rideIds).execute();
  await announceDecisions(tx, rideIds, parentId);
};

export const undoDecision = (context, parent, rideId) =>
  transact(context, async (tx) => {
    const ride = await lockRide(tx, parent, rideId);
    requireOpen(ride, tx.now());
    if (ride.decision) await removeDecisions(tx, [rideId], parent.id);
  });

/** A former guardian's word no longer counts on rides that are still to come. */
export const withdrawDecisions = async (tx, { timezone }, { parentId, childId }) => {
  const rides = await selectRides(tx.db)
    .where('rideDecisions.parentId', '=', parentId)
    .where('rides.childId', '=', childId)
    .where('rides.date', '>=', dateIn(tx.now(), timezone))
    .where('rides.state', '=', 'scheduled')
    .execute();
  if (rides.length > 0) await removeDecisions(tx, distinct(rides, 'id'), parentId);
};

export const listDecisions = async ({ db }, provider, date) => {
  const rides = await selectRides(db)
    .innerJoin('parents', 'parents.id', 'rideDecisions.parentId')
    .select([
      'parents.externalId as parentId',
      'parents.displayName as parentName',
      'parents.phone',
    ])
    .where('trips.providerId', '=', provider.id)
    .where('trips.date', '=', date)
    .orderBy('routes.name')
    .orderBy('scheduledTime')
    .execute();
  return rides.map(({ parentId, parentName, phone, ...ride }) => ({
    ...decisionForProvider(ride),
    parentId,
    parentName,
    phone,
  }));
};
