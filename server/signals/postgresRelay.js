import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import pg from 'pg';

import { SECOND } from '../../rules/durations.js';

const CHANNEL = 'schoolbus';
// NOTIFY refuses 8,000 bytes; the rest is room for the envelope.
const PIECE_BYTES = 7800;

/**
 * Signals of any size as payloads of `node piecesLeft text`. One transaction's notifications arrive
 * in order with no others between them, so a listener joins the pieces again.
 */
const toPayloads = (nodeId, signals) => {
  // Signals hold only our own ids and numbers, so a character is a byte.
  const text = JSON.stringify(signals);
  const count = Math.ceil(text.length / PIECE_BYTES);
  return Array.from({ length: count }, (_, index) => {
    const piece = text.slice(index * PIECE_BYTES, (index + 1) * PIECE_BYTES);
    return `${nodeId} ${count - index - 1} ${piece}`;
  });
};

const createReceiver = (nodeId, onSignal) => {
  let text = '';
  return ({ payload }) => {
    const [envelope, sender, piecesLeft] = /^(\S+) (\d+) /.exec(payload);
    if (sender === nodeId) return;
    text += payload.slice(envelope.length);
    if (piecesLeft !== '0') return;
    const signals = JSON.parse(text);
    text = '';
    for (const [topic, values] of signals) onSignal(topic, values);
  };
};

/** Carries signals between nodes by LISTEN and NOTIFY, and signals `reconnected` after a break. */
export const createPostgresRelay = ({ db, databaseUrl, log, onSignal }) => {
  const nodeId = randomUUID();
  let listener;
  let retryTimer;
  let closed = false;
  let unsent = [];
  let sending = Promise.resolve();

  const listen = async () => {
    listener = new pg.Client({
      connectionString: databaseUrl,
      application_name: 'schoolbus listener',
      connectionTimeoutMillis: 10 * SECOND,
      keepAlive: true,
      keepAliveInitialDelayMillis: 10 * SECOND,
    });
    listener.on('error', (error) => log.warn({ err: error }, 'the listening connection broke'));
    listener.on('end', () => {
      if (!closed) retryTimer = setTimeout(listenAgain, SECOND / 2);
    });
    listener.on('notification', createReceiver(nodeId, onSignal));
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  };

  const listenAgain = () =>
    listen().then(
      () => onSignal('reconnected', []),
      () => listener.end()
    );

  const flush = async () => {
    const payloads = toPayloads(nodeId, unsent);
    unsent = [];
    await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`
      .execute(db)
      .catch((error) => log.warn({ err: error }, 'other nodes were not woken'));
  };

  return {
    listen,
    // One statement at a time keeps signals in order, and gathers those that come meanwhile.
    send: (topic, values) => {
      if (values.length === 0) return;
      if (unsent.length === 0) sending = sending.then(flush);
      unsent.push([topic, values]);
    },
    close: async () => {
      closed = true;
      clearTimeout(retryTimer);
      await Promise.all([sending, listener?.end()]);
    },
  };
};
