import { GATEWAY_TIMEOUT_MS } from './gateway.js';
import { MINUTE, SECOND } from '../../rules/durations.js';
import { concernsOwnChild } from '../access/guardianship.js';
import { distinct } from '../collections.js';

const MAX_IN_FLIGHT = 16;
// A claim outlasts the gateway's time limit, so only a dead node's texts are taken over.
const CLAIM_MS = 2 * GATEWAY_TIMEOUT_MS;

const retryDelay = (attempts) => Math.min(MINUTE, 2 ** (attempts - 1) * SECOND);

// A parent's texts go in order, but one that the gateway itself refuses holds up no other.
const hasEarlierText = (now) => (eb) =>
  eb.exists(
    eb
      .selectFrom('texts as earlier')
      .select('earlier.id')
      .whereRef('earlier.parentId', '=', 'texts.parentId')
      .whereRef('earlier.id', '<', 'texts.id')
      .where('earlier.refused', '=', 0)
      .where('earlier.expiresAt', '>', now)
      .where(concernsOwnChild('earlier'))
  );

/** Sends the outbox through the gateway, apart from every request, so an outage delays no alert. */
export class TextSender {
  #context;
  #inFlight = new Map();
  #claiming = null;
  #isWanted = false;
  #isStopped = false;

  constructor(context) {
    this.#context = context;
  }

  /** Starts on whatever is due, without waiting for the gateway. */
  wake() {
    this.#isWanted = true;
    this.#claiming ??= this.#claimWhileWanted().finally(() => (this.#claiming = null));
  }

  /** Resolves once nothing more is being sent. */
  async settled() {
    while (this.#claiming || this.#inFlight.size > 0) {
      await Promise.all([this.#claiming, ...this.#inFlight.values()]);
    }
  }

  stop() {
    this.#isStopped = true;
    return this.settled();
  }

  async #claimWhileWanted() {
    while (this.#isWanted && !this.#isStopped && this.#inFlight.size < MAX_IN_FLIGHT) {
      this.#isWanted = false;
      for (const text of await this.#claim().catch(this.#logFailure)) {
        const sending = this.#send(text).catch(this.#logFailure);
        this.#inFlight.set(
          text.id,
          sending.finally(() => this.#finish(text))
        );
      }
    }
  }

  #finish(text) {
    this.#inFlight.delete(text.id);
    this.wake();
  }

  #logFailure = (error) => {
    this.#context.log.warn({ err: error }, 'a text was not sent');
    return [];
  };

  async #claim() {
    const { db } = this.#context;
    const now = this.#context.now();
    const due = await db
      .selectFrom('texts')
      .innerJoin('parents', 'parents.id', 'texts.parentId')
      .select(['texts.id', 'phone', 'body', 'attempts'])
      .where('sendAt', '<=', now)
      .where('expiresAt', '>', now)
      .where(concernsOwnChild('texts'))
      .where((eb) => eb.not(hasEarlierText(now)(eb)))
      .orderBy('sendAt')
      .limit(MAX_IN_FLIGHT - this.#inFlight.size)
      .execute();
    const wanted = due.filter(({ id }) => !this.#inFlight.has(id));
    if (wanted.length === 0) return [];
    // Of several nodes, one moves `sendAt` on; for the others the condition no longer holds.
    const claimed = await db
      .updateTable('texts')
      .set({ sendAt: now + CLAIM_MS })
      .where('id', 'in', distinct(wanted, 'id'))
      .where('sendAt', '<=', now)
      .returning('id')
      .execute();
    return wanted.filter(({ id }) => claimed.some((row) => row.id === id));
  }

  async #send({ id, phone, body, attempts }) {
    const { db, now, sendSms } = this.#context;
    try {
      await sendSms({ to: phone, text: body });
    } catch (error) {
      const refused = Number(error.status >= 400 && error.status < 500);
      await db
        .updateTable('texts')
        .set({ attempts: attempts + 1, refused, sendAt: now() + retryDelay(attempts + 1) })
        .where('id', '=', id)
        .execute();
      throw error;
    }
    await db.deleteFrom('texts').where('id', '=', id).execute();
  }
}
