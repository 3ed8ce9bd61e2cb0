import { SESSION_ENDED_CLOSE_CODE } from '../../rules/limits.js';
import { isOver } from '../../rules/rideStatus.js';
import { listFollowers } from '../access/guardianship.js';
import { idleLimit } from '../auth/sessions.js';
import { distinct, indexBy } from '../collections.js';
import { prepared } from '../db/prepared.js';

const loadLiveSessions = prepared((db, ids, usedSince) =>
  db
    .selectFrom('sessions')
    .innerJoin('parents', 'parents.id', 'sessions.parentId')
    .select(['sessions.id', 'feedSeq'])
    .where('sessions.id', 'in', [ids])
    .where('lastUsedAt', '>', usedSince)
);

const auditSubscriptions = async (db, subscriptions, held) => {
  if (held.length === 0) return;
  const followers = await listFollowers(db, distinct(held, 'rideId'));
  const allowed = new Map(followers.map((row) => [row.parentId + row.rideId, row]));
  for (const { connection, rideId, tripId } of held) {
    const ride = allowed.get(connection.parentId + rideId);
    if (!ride || isOver(ride)) subscriptions.remove(connection, rideId);
    else if (ride.tripId !== tripId && connection.isOpen) subscriptions.add(connection, ride);
  }
};

/**
 * Closes sockets whose session has ended and drops subscriptions that are no longer allowed.
 *
 * @returns {Promise<string[]>} the parents who have frames that a socket has not been sent
 */
export const auditConnections = async ({ db, now }, subscriptions, connections) => {
  const live = await loadLiveSessions(db, distinct(connections, 'sessionId'), idleLimit(now()));
  const sessions = indexBy(live, 'id');
  for (const connection of connections) {
    const session = sessions.get(connection.sessionId);
    if (session) connection.auditedSeq = session.feedSeq;
    else connection.webSocket.close(SESSION_ENDED_CLOSE_CODE);
  }
  await auditSubscriptions(
    db,
    subscriptions,
    connections.flatMap((open) => open.subscriptions)
  );
  return distinct(
    connections.filter(({ seq, auditedSeq }) => seq < auditedSeq),
    'parentId'
  );
};
