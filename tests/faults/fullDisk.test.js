import assert from 'node:assert/strict';
import { execFileSync, spawnSync } from 'node:child_process';
import { test } from 'node:test';

import { startCluster } from './support/cluster.js';
import { startTraffic } from './support/traffic.js';
import { waitFor } from '../support/waitFor.js';

const skip =
  Boolean(spawnSync('prlimit', ['--version']).error) && 'prlimit is missing: it is part of Linux';

// With a file size limit of one byte, every write fails as it does on a full disk.
const limitFileSize = ({ pid }, bytes) =>
  execFileSync('prlimit', [`--pid=${pid}`, `--fsize=${bytes}:`]);

test(
  'a full disk gets a 5xx and never an accepted, and nothing is lost once there is room',
  { skip },
  async (t) => {
    const cluster = await startCluster(t, { database: 'sqlite' });
    const [node] = cluster.nodes;
    const traffic = await startTraffic(cluster);
    await traffic.progress();

    limitFileSize(node.process, 1);
    const events = [cluster.world.eventFor('boarded', { childId: 'maya' })];
    const { status, body } = await cluster.world.provider.post('/provider/events', { events });
    assert.deepEqual([status, body.error], [503, 'unavailable']);
    await waitFor(() => traffic.failures.length >= 5);
    limitFileSize(node.process, 'unlimited');

    await traffic.settle();
    assert.deepEqual(new Set(traffic.failures), new Set([503]));
    assert.equal((await cluster.world.postEvents(events))[0].status, 'accepted');
  }
);
