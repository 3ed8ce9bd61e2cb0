import { isOver } from '../../rules/rideStatus.js';
import { findFollowedRide } from '../tracking/followedRide.js';

const MAX_WAITING_REQUESTS = 200;
const POLICY_VIOLATION = 1008;
const TRY_AGAIN_LATER = 1013;

const subscribe = async (context, connection, rideId) => {
  const ride = await findFollowedRide(context, { parentId: connection.parentId, rideId });
  if (!ride) return connection.send('error', { error: 'not_found', rideId });
  if (isOver(ride) || !connection.isOpen) return;
  context.hub.subscriptions.add(connection, ride, ride.track?.fix);
};

const unsubscribe = ({ hub }, connection, rideId) => hub.subscriptions.remove(connection, rideId);

const HANDLERS = new Map(Object.entries({ subscribe, unsubscribe }));

const parse = (bytes) => {
  try {
    return JSON.parse(bytes);
  } catch {
    return null;
  }
};

const answer = (context, connection, bytes) => {
  const frame = parse(bytes);
  const handler = HANDLERS.get(frame?.kind);
  if (handler && typeof frame.data?.rideId === 'string') {
    return handler(context, connection, frame.data.rideId);
  }
  connection.send('error', {
    error: 'invalid',
    message: 'A frame is JSON: {kind: "subscribe" or "unsubscribe", data: {rideId}}.',
  });
};

/** Answers a phone's frames one at a time, so that an unsubscribe never overtakes its subscribe. */
export const receiveFrame = async (context, connection, bytes) => {
  if (connection.requests) {
    const isFlood = connection.requests.length === MAX_WAITING_REQUESTS;
    return isFlood ? connection.webSocket.close(POLICY_VIOLATION) : connection.requests.push(bytes);
  }
  connection.requests = [bytes];
  try {
    while (connection.requests.length > 0 && connection.isOpen) {
      if (connection.isBehind) return connection.webSocket.terminate();
      await answer(context, connection, connection.requests.shift());
    }
  } catch (error) {
    context.log.warn({ err: error }, 'a subscription failed');
    // The app subscribes again when it reconnects.
    connection.webSocket.close(TRY_AGAIN_LATER);
  } finally {
    connection.requests = null;
  }
};
