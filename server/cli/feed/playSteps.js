import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';

import { retime } from './retime.js';
import { CommandError } from '../CommandError.js';
import { keepTrying } from '../keepTrying.js';

const TRIES = 10;

const sendEvent = async (client, event) => {
  const { results } = await client.post('/provider/events', { events: [event] });
  return results[0].reason;
};

const sendPosition = async (client, position) => {
  const { rejected } = await client.post('/provider/positions', { positions: [position] });
  return rejected[0]?.reason;
};

/**
 * Posts a script's steps to a trip as they fall due, and counts what was accepted.
 * `onStep(step, refusal)` follows each one.
 */
export const playSteps = async (client, tripId, steps, { speed = 1, onStep, signal }) => {
  const start = Date.now();
  // A script's own ids only link a correction to its scan; each replay needs new ones.
  const replay = randomUUID().slice(0, 8);
  const counts = { events: { sent: 0, accepted: 0 }, positions: { sent: 0, accepted: 0 } };

  for (const [index, { step, sendAfter, stampAfter }] of retime(steps, speed).entries()) {
    await sleep(Math.max(0, start + sendAfter - Date.now()), undefined, { signal });
    const { second, id = `#${index}`, voids, ...fields } = step;
    const at = new Date(start + stampAfter).toISOString();
    const ids = { id: `${replay}-${id}`, voids: voids && `${replay}-${voids}` };
    const send = () =>
      step.type
        ? sendEvent(client, { ...fields, ...ids, tripId, at })
        : sendPosition(client, { ...fields, tripId, recordedAt: at });

    const refusal = await keepTrying(send, { tries: TRIES, signal });
    if (refusal === 'unknown_trip') throw new CommandError(`There is no trip "${tripId}".`);
    const count = step.type ? counts.events : counts.positions;
    count.sent += 1;
    if (!refusal) count.accepted += 1;
    onStep(step, refusal);
  }
  return counts;
};
