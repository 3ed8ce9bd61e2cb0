import { Sender } from 'ws';

import { toIso } from '../instants.js';
import { timeNextTurn } from '../turns.js';

/** @typedef {{connection: import('./Connection.js').Connection, rideId: string, tripId: string, childId: string}} Subscription */

const TEXT_FRAME = { fin: true, opcode: 1 };
const OPENING = '{"kind":"position","data":{"rideId":"';

// How long positions may be written before requests get a turn. On PostgreSQL a scan needs twenty.
const SLICE_MS = { least: 0.25, most: 20 };

/**
 * Ride ids are all of one length, so a fix's frames differ only in that id: the header and the rest
 * are built once a bus, and each phone costs one write. It pauses after each.
 */
function* writeFix(subscriptions, { lat, lng, heading, speedKph, recordedAt }) {
  const fields = JSON.stringify({ lat, lng, heading, speedKph, recordedAt: toIso(recordedAt) });
  const tail = `",${fields.slice(1)}}`;
  let head;
  for (const { connection, rideId } of subscriptions) {
    head ??= Sender.frame(OPENING + rideId + tail, TEXT_FRAME)[0].toString('latin1') + OPENING;
    yield connection.sendDroppable(head + rideId + tail);
  }
}

/** Makes the writes that are left, until a deadline. Says whether it made them all. */
const finish = (writes, endsAt = Infinity) => {
  while (!writes.next().done) if (performance.now() > endsAt) return false;
  return true;
};

/** Which sockets follow which bus. */
export class Subscriptions {
  #byTrip = new Map();
  /** The writes of the fix that each trip's followers are waiting for, oldest first. */
  #unsent = new Map();
  #isSending = false;

  /** Replaces any earlier subscription to the ride, and sends the bus's latest fix, if any. */
  add(connection, { rideId, tripId, childId }, latestFix) {
    this.remove(connection, rideId);
    const subscription = { connection, rideId, tripId, childId };
    connection.subscriptions = connection.subscriptions.concat(subscription);
    if (!this.#byTrip.has(tripId)) this.#byTrip.set(tripId, new Set());
    this.#byTrip.get(tripId).add(subscription);
    if (latestFix && !this.#unsent.has(tripId)) finish(writeFix([subscription], latestFix));
  }

  remove(connection, rideId) {
    const subscription = connection.subscriptions.find((held) => held.rideId === rideId);
    if (!subscription) return;
    connection.subscriptions = connection.subscriptions.filter((held) => held !== subscription);
    const followers = this.#byTrip.get(subscription.tripId);
    followers.delete(subscription);
    if (followers.size > 0) return;
    this.#byTrip.delete(subscription.tripId);
    this.#unsent.delete(subscription.tripId);
  }

  /**
   * A city's buses in one request are thousands of writes, so they go out a slice at a time and an
   * alert never waits for them all. Nothing piles up: a bus's next fix forces out its last.
   */
  broadcast(tripId, fix) {
    if (!this.#byTrip.has(tripId)) return;
    if (this.#unsent.has(tripId)) this.#send(tripId);
    this.#unsent.set(tripId, writeFix(this.#byTrip.get(tripId), fix));
    if (!this.#isSending) this.#sendInSlices();
  }

  #send(tripId, endsAt) {
    return finish(this.#unsent.get(tripId), endsAt) && this.#unsent.delete(tripId);
  }

  async #sendInSlices() {
    this.#isSending = true;
    let othersMs = 0;
    while (this.#unsent.size > 0) {
      // On a busy node a slice grows with the other work, so that the buses keep moving.
      const endsAt = performance.now() + Math.min(SLICE_MS.least + othersMs / 4, SLICE_MS.most);
      for (const tripId of this.#unsent.keys()) if (!this.#send(tripId, endsAt)) break;
      othersMs = await timeNextTurn();
    }
    this.#isSending = false;
  }
}
