import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

import { openDatabase } from '../../../server/db/openDatabase.js';
import { httpClient } from '../../support/clients.js';
import { freePort } from '../../support/freePort.js';
import { startGateway } from '../../support/gateway.js';
import { startPostgres } from '../../support/postgres.js';
import { COMMAND, skipWithout } from '../../support/programs.js';
import { OPERATOR_TOKEN } from '../../support/testServer.js';
import { waitFor } from '../../support/waitFor.js';
import { createWorld } from '../../support/world.js';

export const NEEDS_POSTGRES = { skip: skipWithout('postgres') };
export const DATABASES = { sqlite: {}, postgres: NEEDS_POSTGRES };

/** A real `schoolbus serve` that can be ended and started again on the same port. */
const createNode = async (env, nodeFlags) => {
  const port = await freePort();
  const node = {
    url: `http://127.0.0.1:${port}`,
    start: async () => {
      node.process = spawn(process.execPath, [...nodeFlags, COMMAND, 'serve'], {
        env: { ...env, PORT: port },
        stdio: ['ignore', 'ignore', 'inherit'],
      });
      node.exited = once(node.process, 'exit');
      const isReady = () =>
        fetch(`${node.url}/health`).then(
          ({ ok }) => ok,
          () => false
        );
      await waitFor(isReady, 'the node to be ready', 60_000);
    },
    metrics: async () => (await httpClient(node.url, OPERATOR_TOKEN).get('/metrics')).body,
    /** Gives the exit code. */
    end: async (signal) => {
      node.process.kill(signal);
      return (await node.exited)[0];
    },
  };
  await node.start();
  return node;
};

/** Real processes on one database, all started at once, with a world on the first. */
export const startCluster = async (
  t,
  {
    database = 'postgres',
    size = database === 'postgres' ? 2 : 1,
    nodeFlags = [],
    prepare,
    ...worldOptions
  } = {}
) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'schoolbus-faults-'));
  const postgres = database === 'postgres' ? await startPostgres({ durable: true }) : null;
  const databaseUrl = (await postgres?.createDatabase()) ?? path.join(folder, 'schoolbus.db');
  await prepare?.(databaseUrl);
  const sms = await startGateway();
  const env = { DATABASE_URL: databaseUrl, SMS_URL: sms.url, METRICS_TOKEN: OPERATOR_TOKEN };
  const nodes = await Promise.all(Array.from({ length: size }, () => createNode(env, nodeFlags)));
  const phones = [];
  t.after(async () => {
    for (const phone of phones) phone.switchOff();
    await Promise.all(nodes.map((node) => node.end('SIGKILL')));
    sms.stop();
    postgres?.stop();
    rmSync(folder, { recursive: true });
  });

  const db = await openDatabase(databaseUrl);
  const settings = { messagingEnabled: true, textAlertsEnabled: true };
  const world = await createWorld(
    { url: nodes[0].url, db, sms, clock: Date },
    { settings, ...worldOptions }
  );
  await db.destroy();
  return { nodes, postgres, databaseUrl, sms, world, phones, signal: t.signal };
};
