import { setImmediate as nextTurn } from 'node:timers/promises';

import { Subscriptions } from './Subscriptions.js';
import { auditConnections } from './audit.js';
import { cursorOf, readFrames } from './read.js';
import { SECOND } from '../../rules/durations.js';
import { HEARTBEAT_MS } from '../../rules/limits.js';
import { isOver } from '../../rules/rideStatus.js';
import { chunk, distinct, groupBy } from '../collections.js';
import { giveWay } from '../turns.js';

// More than one transaction of events can wake, so that no queue builds up on a snow day.
const PARENTS_PER_READ = 250;
const FRAMES_PER_READ = 2000;
const PARENTS_PER_AUDIT = 100;

/** This node's open sockets. When woken, it reads the feed past each one's number and sends it. */
export class Hub {
  subscriptions = new Subscriptions();
  #context;
  #byParent = new Map();
  /** Each connection's next heartbeat, soonest first. */
  #heartbeats = new Map();
  #woken = new Set();
  #isDelivering = false;

  constructor(context) {
    this.#context = context;
  }

  get connections() {
    return [...this.#heartbeats.keys()];
  }

  add(connection) {
    const { parentId } = connection;
    this.#byParent.set(parentId, this.#connectionsOf(parentId).concat(connection));
    this.#beat(connection);
    // Frames may have been committed since its number was read.
    this.wake([parentId]);
  }

  remove(connection) {
    const others = this.#connectionsOf(connection.parentId).filter((open) => open !== connection);
    if (others.length > 0) this.#byParent.set(connection.parentId, others);
    else this.#byParent.delete(connection.parentId);
    this.#heartbeats.delete(connection);
    for (const { rideId } of connection.subscriptions)
      this.subscriptions.remove(connection, rideId);
  }

  wake(parentIds) {
    for (const parentId of parentIds) if (this.#byParent.has(parentId)) this.#woken.add(parentId);
    if (!this.#isDelivering && this.#woken.size > 0) this.#deliverAll();
  }

  /** Needs no query, so not even the very next fix reaches a former guardian. */
  unfollowChildren(links) {
    for (const { parentId, childId } of links) {
      const held = this.#connectionsOf(parentId).flatMap((open) => open.subscriptions);
      for (const { connection, rideId } of held.filter((one) => one.childId === childId)) {
        this.subscriptions.remove(connection, rideId);
      }
    }
  }

  /** Checks these parents' sockets against the database: sessions, subscriptions, unsent frames. */
  async audit(parentIds = [...this.#byParent.keys()]) {
    const connected = parentIds.filter((parentId) => this.#byParent.has(parentId));
    for (const some of chunk(connected, PARENTS_PER_AUDIT)) {
      const connections = some.flatMap((parentId) => this.#connectionsOf(parentId));
      this.wake(await auditConnections(this.#context, this.subscriptions, connections));
      if (connected.length > PARENTS_PER_AUDIT) await nextTurn();
    }
  }

  /** The audit before each heartbeat repairs any wake-up that was lost. */
  async sendDueHeartbeats() {
    const due = [];
    const now = performance.now();
    for (const [connection, dueAt] of this.#heartbeats) {
      if (dueAt > now) break;
      due.push(connection);
    }
    for (const some of chunk(due, PARENTS_PER_AUDIT)) {
      await this.audit(distinct(some, 'parentId'));
      for (const connection of some) {
        if (connection.isBehind) connection.webSocket.terminate();
        else if (this.#heartbeats.delete(connection)) this.#beat(connection);
      }
      await giveWay();
    }
  }

  #beat(connection) {
    connection.send('heartbeat', cursorOf(connection.latestSeq, this.#context.now()));
    this.#heartbeats.set(connection, performance.now() + HEARTBEAT_MS);
  }

  #connectionsOf(parentId) {
    return this.#byParent.get(parentId) ?? [];
  }

  async #deliverAll() {
    this.#isDelivering = true;
    while (this.#woken.size > 0) {
      const parentIds = [];
      for (const parentId of this.#woken) {
        this.#woken.delete(parentId);
        if (parentIds.push(parentId) === PARENTS_PER_READ) break;
      }
      try {
        await this.#deliver(parentIds.filter((parentId) => this.#byParent.has(parentId)));
      } catch (error) {
        this.#context.log.warn({ err: error }, 'frames could not be read');
        setTimeout(() => this.wake(parentIds), SECOND).unref();
      }
      await nextTurn();
    }
    this.#isDelivering = false;
  }

  async #deliver(parentIds) {
    if (parentIds.length === 0) return;
    const { db, metrics, now } = this.#context;
    // A socket that opens during the read may be behind its cursor; it waits for the next.
    const readers = new Map(parentIds.map((id) => [id, this.#connectionsOf(id)]));
    const cursors = [...readers].map(([id, open]) => [id, Math.min(...open.map(({ seq }) => seq))]);
    const frames = await readFrames({ db, now }, cursors, FRAMES_PER_READ);

    const refreshed = frames.filter(({ kind }) => kind === 'refresh');
    await this.audit(distinct(refreshed, 'parentId'));
    for (const [parentId, own] of groupBy(frames, (frame) => frame.parentId)) {
      const endedRides = own.filter(({ ride }) => ride && isOver(ride));
      for (const connection of readers.get(parentId)) {
        for (const { ride } of endedRides) this.subscriptions.remove(connection, ride.id);
        connection.sendNumbered(own);
      }
    }
    for (const { kind, createdAt } of frames) {
      if (kind === 'alert') metrics.alertDelay.observe((now() - createdAt) / SECOND);
    }
    if (frames.length === FRAMES_PER_READ) this.wake(parentIds);
  }
}
