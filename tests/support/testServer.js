import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { startGateway } from './gateway.js';
import { startPostgres } from './postgres.js';
import { loadConfig } from '../../server/config.js';
import { startServer } from '../../server/startServer.js';

export const OPERATOR_TOKEN = 'an-operator-token-for-tests';

let postgres;

/** Real time, moved by an offset. */
const createClock = (startAt) => {
  let offset = startAt ? new Date(startAt).getTime() - Date.now() : 0;
  return { now: () => Date.now() + offset, advance: (ms) => (offset += ms) };
};

/**
 * The real server on loopback, with a database of its own, a gateway and a clock that can be moved.
 * TEST_DATABASE=postgres makes PostgreSQL the default.
 */
export const startTestServer = async ({
  database = process.env.TEST_DATABASE,
  env,
  startAt,
} = {}) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'schoolbus-test-'));
  const sms = await startGateway();
  const clock = createClock(startAt);
  const config = loadConfig({
    PORT: '0',
    DATABASE_URL:
      database === 'postgres'
        ? await (await (postgres ??= startPostgres())).createDatabase()
        : path.join(folder, 'schoolbus.db'),
    SMS_URL: sms.url,
    SMS_INBOUND_TOKEN: OPERATOR_TOKEN,
    METRICS_TOKEN: OPERATOR_TOKEN,
    AUTH_REQUESTS_PER_MINUTE: '100000',
    LOG_LEVEL: 'debug',
    ...env,
  });
  const log = [];
  const logStream = {
    write: (line) => {
      log.push(line);
      if (process.env.TEST_LOG && JSON.parse(line).level >= 40) process.stderr.write(line);
    },
  };
  const start = () => startServer(config, { now: clock.now, logStream });

  let node = await start();
  config.port = Number(new URL(node.url).port);

  return {
    url: node.url,
    databaseUrl: config.databaseUrl,
    folder,
    sms,
    clock,
    log,
    get db() {
      return node.db;
    },
    get context() {
      return node.context;
    },
    /** Runs all timed work now, and waits for the texts that it starts. */
    tick: async () => {
      await node.runTimedWork();
      if (sms.answer !== 'hang') await node.context.textSender.settled();
    },
    dropSockets: () =>
      node.context.hub.connections.forEach(({ webSocket }) => webSocket.terminate()),
    restart: async (whileDown) => {
      await node.stop();
      await whileDown?.();
      node = await start();
    },
    stop: async () => {
      sms.stop();
      await node.stop();
      rmSync(folder, { recursive: true });
    },
  };
};
