import { createPostgresRelay } from './postgresRelay.js';
import { isPostgresUrl } from '../db/postgres.js';

/**
 * Wake-ups within this node and between nodes. They may be lost: whatever they announce is also in
 * the database, where heartbeats and timed work find it.
 */
export const createSignals = ({ db, config, log }) => {
  const handlers = new Map();

  const handle = async (topic, values) => {
    try {
      await handlers.get(topic)?.(values);
    } catch (error) {
      log.warn({ err: error, topic }, 'a wake-up failed');
    }
  };

  const relay = isPostgresUrl(config.databaseUrl)
    ? createPostgresRelay({ db, databaseUrl: config.databaseUrl, log, onSignal: handle })
    : null;

  return {
    /** @param {Record<string, (values: unknown[]) => unknown>} handlerByTopic */
    listen: async (handlerByTopic) => {
      for (const entry of Object.entries(handlerByTopic)) handlers.set(...entry);
      await relay?.listen();
    },
    /** Resolves once this node has acted; other nodes follow. */
    publish: (topic, values) => {
      relay?.send(topic, values);
      return handle(topic, values);
    },
    close: () => relay?.close(),
  };
};
