import assert from 'node:assert/strict';
import { test } from 'node:test';

import { DATABASES, startCluster } from './support/cluster.js';
import { SECOND } from '../../rules/durations.js';
import { waitFor } from '../support/waitFor.js';

const [BUSES, BATCHES] = [200, 1200];
// Holding the frames that the phone does not read would need several times this.
const HEAP_MEGABYTES = 100;

test('a phone that stops reading loses its positions and its socket, and costs no memory', async (t) => {
  const { nodes, world } = await startCluster(t, {
    database: 'sqlite',
    trip: false,
    nodeFlags: [`--max-old-space-size=${HEAP_MEGABYTES}`],
  });
  const tripIds = Array.from({ length: BUSES }, (_, index) => `trip-${index}`);
  await world.saveRoster({
    trips: tripIds.map((id) => world.tripFor({ id, riders: ['maya', 'leo'] })),
  });
  await world.postEvents(tripIds.map((tripId) => world.eventFor('route_started', { tripId })));
  const ana = await world.signIn('ana');
  const socket = await ana.connect();
  const rides = await ana.rides();
  for (const [index, { id }] of rides.entries()) {
    socket.send('subscribe', { rideId: id });
    if (index % 100 === 99) await socket.flush();
  }

  socket.webSocket.pause();
  for (let batch = BATCHES; batch > 0; batch -= 1) {
    await world.postFixes(
      tripIds.map((tripId) => world.fixFor(5000, { tripId, east: 500, agoMs: batch * SECOND }))
    );
  }
  await waitFor(
    async () => /^schoolbus_sockets 0$/m.test(await nodes[0].metrics()),
    'the socket to be dropped',
    60_000
  );
  socket.webSocket.resume();
  await socket.closed;
  const received = socket.of('position').length;
  assert.ok(received > 0 && received < (rides.length * BATCHES) / 4, `${received} positions came`);
  assert.equal(nodes[0].process.exitCode, null);
});

for (const [database, options] of Object.entries(DATABASES)) {
  test(
    `a gateway that hangs, then fails, delays no alert and loses no text: ${database}`,
    options,
    async (t) => {
      const { world, sms } = await startCluster(t, { database });
      const ana = await world.signIn('ana');
      const socket = await ana.connect();
      const attempt = (count) => waitFor(() => sms.attempts >= count, `attempt ${count}`, 60_000);
      const sent = sms.attempts;

      sms.answer = 'hang';
      await ana.patch('/me', { textAlerts: true });
      await attempt(sent + 1);
      for (const type of ['boarded', 'dropped_off']) {
        await world.event(type, { childId: 'maya' });
        await socket.next('alert', (alert) => alert.type === type);
      }
      sms.answer = 500;
      await attempt(sms.attempts + 1);
      sms.answer = 202;

      const texts = () =>
        sms
          .textsTo(world.phones.ana)
          .slice(1)
          .map((text) => text.slice(0, 15));
      await waitFor(() => texts().length >= 3, 'the texts', 60_000);
      assert.deepEqual(texts(), ['School bus text', 'Maya was picked', 'Maya was droppe']);
    }
  );
}
