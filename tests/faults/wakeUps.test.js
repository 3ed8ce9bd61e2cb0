import assert from 'node:assert/strict';
import { test } from 'node:test';
import pg from 'pg';

import { NEEDS_POSTGRES, startCluster } from './support/cluster.js';
import { startPhone } from './support/phone.js';
import { startTraffic } from './support/traffic.js';
import { httpClient, openSocket } from '../support/clients.js';
import { queryOnce } from '../support/postgres.js';
import { waitFor } from '../support/waitFor.js';

const LISTENERS = "from pg_stat_activity where application_name = 'schoolbus listener'";

test(
  'cutting the LISTEN connections loses nothing, and the nodes listen again',
  NEEDS_POSTGRES,
  async (t) => {
    const cluster = await startCluster(t);
    const traffic = await startTraffic(cluster);
    for (let cuts = 0; cuts < 3; cuts += 1) {
      await traffic.progress();
      const { rowCount } = await queryOnce(
        cluster.databaseUrl,
        `select pg_terminate_backend(pid, 5000) ${LISTENERS}`
      );
      assert.equal(rowCount, 2);
      await waitFor(
        async () =>
          (await queryOnce(cluster.databaseUrl, `select 1 ${LISTENERS} and query like 'listen%'`))
            .rowCount === 2
      );
    }
    await traffic.settle();
  }
);

// A function of our own hides PostgreSQL's, so that every wake-up goes nowhere.
const swallowNotifications = (databaseUrl) =>
  queryOnce(
    databaseUrl,
    `create function public.pg_notify(text, text) returns void language sql as '';
     alter role current_user set search_path = public, pg_catalog`
  );

test(
  'with every wake-up lost, heartbeats still bring every frame and every sign-out',
  NEEDS_POSTGRES,
  async (t) => {
    const cluster = await startCluster(t, { prepare: swallowNotifications });
    const { nodes, world } = cluster;
    const nora = await world.signIn('nora');
    const norasSocket = await openSocket(nodes[1].url, nora.token);
    const traffic = await startTraffic(cluster);
    await nora.post('/auth/signout');
    await norasSocket.flush();
    await traffic.settle();

    const luis = cluster.phones[1];
    await world.event('boarded', { childId: 'maya' });
    await waitFor(() => luis.of('alert').at(-1).type === 'boarded', 'the heartbeat', 60_000);
    assert.equal(await norasSocket.closed, 4401);
  }
);

// Any transaction that stores an inbox item marked HOLD waits, uncommitted, for our lock.
const HOLD_TRIGGER = `
  create function hold() returns trigger language plpgsql as
    $$ begin perform pg_advisory_xact_lock_shared(1); return null; end $$;
  create trigger hold after insert on "inboxItems"
    for each row when (new.data like '%HOLD%') execute function hold()`;

test(
  'a transaction held open while later ones run is skipped by no cursor',
  NEEDS_POSTGRES,
  async (t) => {
    const cluster = await startCluster(t);
    const { nodes, world, databaseUrl } = cluster;
    const [ana, renee] = [
      await startPhone(cluster, 'ana', 1),
      await startPhone(cluster, 'renee', 1),
    ];
    const holder = new pg.Client({ connectionString: databaseUrl });
    await holder.connect();
    await holder.query(`${HOLD_TRIGGER}; select pg_advisory_lock(1)`);
    const waiting = (count) =>
      waitFor(
        async () =>
          (await holder.query('select 1 from pg_locks where not granted')).rowCount === count
      );
    const write = (phone, body) =>
      httpClient(nodes[0].url, phone.token).post('/me/messages', { id: body, body });

    const held = write(ana, 'HOLD');
    await waiting(1);
    await world.event('boarded', { childId: 'jose' });
    await waitFor(() => renee.of('alert').length === 1, "another family's alert meanwhile");
    const later = [world.event('boarded', { childId: 'leo' }), write(renee, 'Later')];
    await waiting(3);
    assert.deepEqual((await world.provider.get('/provider/inbox')).body, { items: [], seq: 0 });

    await holder.end();
    await Promise.all([held, ...later]);
    await waitFor(() => ana.of('alert').length === 1);
    assert.deepEqual(
      ana.frames.map(({ seq, kind }) => `${seq} ${kind}`),
      ['1 message', '2 event', '3 ride', '4 alert']
    );
    const { items } = (await world.provider.get('/provider/inbox')).body;
    assert.deepEqual(
      items.map(({ seq, data }) => `${seq} ${data.body}`),
      ['1 HOLD', '2 Later']
    );
  }
);
