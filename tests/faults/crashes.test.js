import assert from 'node:assert/strict';
import { test } from 'node:test';
import { setTimeout as pause } from 'node:timers/promises';

import { DATABASES, NEEDS_POSTGRES, startCluster } from './support/cluster.js';
import { startTraffic } from './support/traffic.js';
import { httpClient } from '../support/clients.js';

const KILLS = 10;

for (const [database, options] of Object.entries(DATABASES)) {
  test(
    `kill -9 in mid-batch, ${KILLS} times over, loses, doubles and reorders nothing: ${database}`,
    options,
    async (t) => {
      const cluster = await startCluster(t, { database });
      const traffic = await startTraffic(cluster);
      for (let round = 0; round < KILLS; round += 1) {
        await traffic.progress();
        // The next batch starts 100 ms after the last: each round cuts it at a later moment.
        await pause(100 + round * 4);
        // The first node, the last, then all at once.
        const dying = [cluster.nodes.slice(0, 1), cluster.nodes.slice(-1), cluster.nodes][
          round % 3
        ];
        await Promise.all(dying.map((node) => node.end('SIGKILL')));
        await Promise.all(dying.map((node) => node.start()));
      }
      await traffic.settle();
      assert.ok(traffic.failures.includes('no reply'));
    }
  );

  test(
    `SIGTERM answers the requests under way, tells phones to reconnect, and exits 0: ${database}`,
    options,
    async (t) => {
      const { nodes, world } = await startCluster(t, { database, size: 1 });
      const socket = await (await world.signIn('ana')).connect();
      const held = world.provider.get('/provider/inbox?wait=60');
      const batch = world.postEvents(
        Array.from({ length: 200 }, () => world.eventFor('delayed', { delayMinutes: 9 }))
      );
      await socket.next('alert');
      assert.equal(await nodes[0].end('SIGTERM'), 0);
      assert.deepEqual(new Set((await batch).map(({ status }) => status)), new Set(['accepted']));
      assert.deepEqual([(await held).status, await socket.closed], [200, 1001]);
    }
  );
}

test(
  'nodes live through PostgreSQL restarting and crashing, and lose nothing',
  NEEDS_POSTGRES,
  async (t) => {
    const cluster = await startCluster(t);
    const traffic = await startTraffic(cluster);
    for (const mode of ['fast', 'immediate']) {
      await traffic.progress();
      await pause(110);
      cluster.postgres.halt(mode);
      assert.equal((await httpClient(cluster.nodes[0].url).get('/health')).status, 503);
      await pause(500);
      cluster.postgres.start();
    }
    await traffic.settle();
    assert.deepEqual(new Set(traffic.failures), new Set([503]));
    assert.deepEqual(
      cluster.nodes.map((node) => node.process.exitCode),
      [null, null]
    );
  }
);
