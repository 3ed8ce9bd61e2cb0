import assert from 'node:assert/strict';
import { spawnSync } from 'node:child_process';
import { test } from 'node:test';

import { DATABASES, startCluster } from './support/cluster.js';
import { startTraffic } from './support/traffic.js';
import { waitFor } from '../support/waitFor.js';

const NO_PRLIMIT =
  Boolean(spawnSync('prlimit', ['--version']).error) && 'prlimit is missing: it is part of Linux';

// With a file size limit of one byte, every write fails as it does on a full disk.
const limitFileSize = (pid, bytes, owner) =>
  spawnSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`], owner);

/** Each fills the disk, and gives the function that makes room again. */
const FILL = {
  sqlite: ({ nodes: [node] }) => {
    limitFileSize(node.process.pid, 1);
    return () => limitFileSize(node.process.pid, 'unlimited');
  },
  // PostgreSQL shuts down when it cannot write its log, and is started again by its operator.
  postgres: ({ postgres }) => {
    for (const pid of postgres.processIds()) limitFileSize(pid, 1, postgres.owner);
    return async () => {
      await waitFor(() => !postgres.isRunning(), 'PostgreSQL to give up');
      postgres.start();
    };
  },
};

for (const [database, { skip }] of Object.entries(DATABASES)) {
  const name = `a full disk gets a 5xx, never an accepted, and loses nothing: ${database}`;
  test(name, { skip: skip || NO_PRLIMIT }, async (t) => {
    const cluster = await startCluster(t, { database });
    const { world } = cluster;
    const traffic = await startTraffic(cluster);
    await traffic.progress();

    const makeRoom = FILL[database](cluster);
    const events = [world.eventFor('boarded', { childId: 'maya' })];
    const { status, body } = await world.provider.post('/provider/events', { events });
    assert.deepEqual([status, body.error], [503, 'unavailable']);
    await waitFor(() => traffic.failures.length >= 5);
    await makeRoom();

    await traffic.settle();
    assert.deepEqual(new Set(traffic.failures), new Set([503]));
    assert.equal((await world.postEvents(events))[0].status, 'accepted');
  });
}
