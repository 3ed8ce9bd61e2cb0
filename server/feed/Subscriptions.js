import { Sender } from 'ws';

import { toIso } from '../instants.js';

/** @typedef {{connection: import('./Connection.js').Connection, rideId: string, tripId: string}} Subscription */

const TEXT_FRAME = { fin: true, opcode: 1 };
const OPENING = '{"kind":"position","data":{"rideId":"';

/**
 * Ride ids are all of one length, so a fix's frames differ only in that id: the header and the rest
 * are built once a bus, and each phone costs one write.
 */
const sendFix = (subscriptions, { lat, lng, heading, speedKph, recordedAt }) => {
  const fields = JSON.stringify({ lat, lng, heading, speedKph, recordedAt: toIso(recordedAt) });
  const tail = `",${fields.slice(1)}}`;
  let head;
  for (const { connection, rideId } of subscriptions) {
    head ??= Sender.frame(OPENING + rideId + tail, TEXT_FRAME)[0].toString('latin1') + OPENING;
    connection.sendDroppable(head + rideId + tail);
  }
};

/** Which sockets follow which bus. */
export class Subscriptions {
  #byTrip = new Map();

  /** Replaces any earlier subscription to the ride, and sends the bus's latest fix, if any. */
  add(connection, { rideId, tripId }, latestFix) {
    this.remove(connection, rideId);
    const subscription = { connection, rideId, tripId };
    connection.subscriptions = [...connection.subscriptions, subscription];
    if (!this.#byTrip.has(tripId)) this.#byTrip.set(tripId, new Set());
    this.#byTrip.get(tripId).add(subscription);
    if (latestFix) sendFix([subscription], latestFix);
  }

  remove(connection, rideId) {
    const subscription = connection.subscriptions.find((held) => held.rideId === rideId);
    if (!subscription) return;
    connection.subscriptions = connection.subscriptions.filter((held) => held !== subscription);
    const followers = this.#byTrip.get(subscription.tripId);
    followers.delete(subscription);
    if (followers.size === 0) this.#byTrip.delete(subscription.tripId);
  }

  broadcast(tripId, fix) {
    const followers = this.#byTrip.get(tripId);
    if (followers) sendFix(followers, fix);
  }
}
