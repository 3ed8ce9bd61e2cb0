import { loadPlannedTrips } from './plans.js';
import { missedStopIds } from './stopVisits.js';

/** Deletes these trips' positions, here and on every node. */
export const erasePositions = async (tx, tripIds) => {
  if (tripIds.length === 0) return;
  await tx.db.deleteFrom('vehiclePositions').where('tripId', 'in', tripIds).execute();
  tx.signal('tracksErased', tripIds);
};

/** When a trip ends, all that is kept of its positions is which stops the bus did not come to. */
export const endTracking = async (tx, tripIds) => {
  if (tripIds.length === 0) return;
  const { db, tracks, now } = tx;
  const latest = await tracks.latest(db, tripIds);
  const tracked = tripIds.filter((id) => latest.get(id));
  for (const trip of await loadPlannedTrips(db, tracked)) {
    const completedAt = Math.min(trip.heardAt, now());
    const missed = JSON.stringify(missedStopIds(trip.plan, latest.get(trip.id), completedAt));
    await db
      .updateTable('trips')
      .set({ missedStopIds: missed })
      .where('id', '=', trip.id)
      .execute();
  }
  await erasePositions(tx, tripIds);
};
