import { sql } from 'kysely';
import { randomUUID } from 'node:crypto';
import pg from 'pg';

import { SECOND } from '../../rules/durations.js';

const CHANNEL = 'schoolbus';
// NOTIFY refuses 8,000 bytes; the rest is room for the envelope.
const MAX_VALUES_BYTES = 7800;

const toPayloads = (nodeId, topic, values) => {
  const batches = [];
  let room = 0;
  for (const value of values) {
    const json = JSON.stringify(value);
    const size = Buffer.byteLength(json) + 1;
    if (size > room) {
      batches.push([]);
      room = MAX_VALUES_BYTES;
    }
    batches.at(-1).push(json);
    room -= size;
  }
  return batches.map((batch) => `${nodeId}["${topic}",[${batch.join()}]]`);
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
    listener.on('notification', ({ payload }) => {
      if (!payload.startsWith(nodeId)) onSignal(...JSON.parse(payload.slice(nodeId.length)));
    });
    await listener.connect();
    await listener.query(`listen ${CHANNEL}`);
  };

  const listenAgain = () =>
    listen().then(
      () => onSignal('reconnected', []),
      () => listener.end()
    );

  const flush = async () => {
    const payloads = unsent;
    unsent = [];
    await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`
      .execute(db)
      .catch((error) => log.warn({ err: error }, 'other nodes were not woken'));
  };

  return {
    listen,
    // One statement at a time keeps signals in order, and gathers those that come meanwhile.
    send: (topic, values) => {
      if (unsent.length === 0) sending = sending.then(flush);
      unsent.push(...toPayloads(nodeId, topic, values));
    },
    close: async () => {
      closed = true;
      clearTimeout(retryTimer);
      await Promise.all([sending, listener?.end()]);
    },
  };
};
