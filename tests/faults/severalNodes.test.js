import assert from 'node:assert/strict';
import { test } from 'node:test';

import { NEEDS_POSTGRES, startCluster } from './support/cluster.js';
import { MINUTE } from '../../rules/durations.js';
import { httpClient, openSocket } from '../support/clients.js';
import { exceptionsOf } from '../support/setUp.js';
import { waitFor } from '../support/waitFor.js';

test(
  'alerts, positions, messages, ended guardianships and sign-outs cross nodes',
  NEEDS_POSTGRES,
  async (t) => {
    const { nodes, world } = await startCluster(t);
    const ana = await world.signIn('ana');
    const socket = await openSocket(nodes[1].url, ana.token);
    const [maya, leo] = [await ana.ride('Maya'), await ana.ride('Leo')];
    for (const { id } of [maya, leo]) socket.send('subscribe', { rideId: id });
    await socket.flush();

    await world.event('route_started');
    await world.fix(500, { agoMs: MINUTE });
    await socket.next('alert');
    await socket.next('position');
    const elsewhere = httpClient(nodes[1].url, world.apiKey);
    const stale = await elsewhere.post('/provider/positions', {
      positions: [world.fixFor(400, { agoMs: 2 * MINUTE })],
    });
    assert.equal(stale.body.rejected[0].reason, 'out_of_order');
    assert.equal(
      (await httpClient(nodes[1].url, ana.token).get(`/rides/${maya.id}/eta`)).status,
      200
    );

    const held = elsewhere.get('/provider/inbox?wait=60');
    await ana.post('/me/messages', { id: 'one', body: 'Hello' });
    await socket.next('message');
    assert.equal((await held).body.items[0].data.body, 'Hello');

    await world.saveRoster({ children: [{ ...world.roster.children[0], parentIds: ['luis'] }] });
    const { lat } = world.fixFor(600);
    await world.fix(600);
    await socket.next('position', (position) => position.lat === lat);
    await socket.flush();
    assert.deepEqual(
      socket
        .of('position')
        .filter((position) => position.lat === lat)
        .map(({ rideId }) => rideId),
      [leo.id]
    );

    await ana.post('/auth/signout');
    assert.equal(await socket.closed, 4401);
  }
);

test(
  'four nodes that start together migrate once, and raise and text each alarm once',
  NEEDS_POSTGRES,
  async (t) => {
    const { world, sms } = await startCluster(t, { size: 4, scans: 'both', trip: false });
    const ids = Array.from({ length: 20 }, (_, index) => `trip-${index}`);
    await world.saveRoster({ trips: ids.map((id) => world.tripFor({ id, riders: ['maya'] })) });
    const ana = await world.signIn('ana');
    await ana.patch('/me', { textAlerts: true });
    await world.postEvents(
      ids.map((tripId) => world.eventFor('route_completed', { tripId, agoMs: 2 * MINUTE }))
    );

    const alarmTexts = () =>
      sms.textsTo(world.phones.ana).filter((text) => text.startsWith('No boarding'));
    await waitFor(() => alarmTexts().length >= ids.length, 'the texts', 60_000);
    // Texts go in order, so any doubles would come before this one.
    await ana.post('/me/alerts/test');
    await waitFor(() => sms.sent.at(-1).text.startsWith('This is a test'));
    const counts = [
      alarmTexts(),
      await ana.alerts('boarding_missing'),
      await exceptionsOf(world),
    ].map(({ length }) => length);
    assert.deepEqual(counts, [20, 20, 20]);
  }
);
