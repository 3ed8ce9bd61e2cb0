import assert from 'node:assert/strict';
import { setTimeout as pause } from 'node:timers/promises';

import { startPhone } from './phone.js';
import { httpClient } from '../../support/clients.js';
import { waitFor } from '../../support/waitFor.js';

const CHILDREN_OF = { ana: ['Maya', 'Leo'], luis: ['Maya'], renee: ['José'] };
const EVENTS_A_BATCH = 12;

const upTo = (count) => Array.from({ length: count }, (_, index) => index + 1);

/**
 * Phones on alternate nodes, and a provider and a parent who write without pause and repeat
 * whatever is not acknowledged. `settle` then holds what was acknowledged against what arrived.
 */
export const startTraffic = async (cluster) => {
  const { nodes, world } = cluster;
  const phones = [];
  for (const [index, name] of Object.keys(CHILDREN_OF).entries())
    phones.push(await startPhone(cluster, name, index % nodes.length));
  const [ana] = phones;
  const traffic = { events: 0, messages: 0, failures: [] };
  let isRunning = true;
  let turn = 0;

  const postUntilAcknowledged = async (token, path, body) => {
    for (;;) {
      cluster.signal.throwIfAborted();
      const client = httpClient(nodes[turn++ % nodes.length].url, token);
      const reply = await client.post(path, body).catch(() => ({ status: 'no reply' }));
      if (reply.status < 300) return reply.body;
      if (reply.body?.error !== 'busy') traffic.failures.push(reply.status);
      await pause(50);
    }
  };

  const postEvents = async () => {
    while (isRunning) {
      const events = upTo(EVENTS_A_BATCH).map((place) =>
        world.eventFor('delayed', { delayMinutes: 9, message: `${traffic.events + place}` })
      );
      const { results } = await postUntilAcknowledged(world.apiKey, '/provider/events', { events });
      assert.deepEqual(
        results.filter(({ status }) => status === 'rejected'),
        []
      );
      traffic.events += events.length;
      await pause(100);
    }
  };
  const converse = async () => {
    while (isRunning) {
      const number = traffic.messages + 1;
      await postUntilAcknowledged(ana.token, '/me/messages', {
        id: `q${number}`,
        body: `Question ${number}`,
      });
      await postUntilAcknowledged(world.apiKey, '/provider/messages', {
        id: `a${number}`,
        parentId: 'ana',
        body: `Answer ${number}`,
      });
      traffic.messages = number;
      await pause(400);
    }
  };
  const writers = Promise.all([postEvents(), converse()]);

  /** Resolves once another whole batch has been acknowledged. */
  traffic.progress = () => {
    const before = traffic.events;
    return waitFor(() => traffic.events > before, 'a batch to be acknowledged', 60_000);
  };

  traffic.settle = async () => {
    await traffic.progress();
    isRunning = false;
    await writers;
    for (const phone of phones) {
      const { seq } = (await httpClient(nodes[0].url, phone.token).get('/me/cursor')).body;
      await waitFor(() => phone.frames.at(-1)?.seq >= seq, `${phone.name} to catch up`, 60_000);
      assert.deepEqual(
        phone.frames.map((frame) => frame.seq),
        upTo(seq)
      );
      for (const child of CHILDREN_OF[phone.name]) {
        const alerts = phone.of('alert').filter(({ facts }) => facts.child === child);
        assert.deepEqual(
          alerts.map(({ facts }) => Number(facts.note)),
          upTo(traffic.events)
        );
      }
    }
    const thread = ana
      .of('message')
      .filter(({ readAt }) => !readAt)
      .map(({ body }) => body);
    assert.deepEqual(
      thread,
      upTo(traffic.messages).flatMap((number) => [`Question ${number}`, `Answer ${number}`])
    );
    const { items } = (await world.provider.get('/provider/inbox')).body;
    assert.deepEqual(
      items.map(({ data }) => data.body),
      thread.filter((body) => body.startsWith('Question'))
    );
  };
  return traffic;
};
