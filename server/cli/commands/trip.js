import { randomUUID } from 'node:crypto';

import { CommandError } from '../CommandError.js';
import { dayOrToday } from '../dayOrToday.js';
import { keepTrying } from '../keepTrying.js';
import { plainText } from '../plainText.js';
import { clientFromEnv } from '../providerClient.js';

const ACTIONS = {
  start: { type: 'route_started', state: 'active', tooLate: ['completed', 'cancelled'] },
  complete: { type: 'route_completed', state: 'completed', tooLate: ['cancelled'] },
  cancel: { type: 'cancelled', state: 'cancelled', tooLate: [] },
};

const sameName = (a, b) => a.trim().toLowerCase() === b.trim().toLowerCase();

const findTrip = ({ routes, trips }, typed, date) => {
  const exact = routes.filter(({ id }) => id === typed);
  const named = exact.length > 0 ? exact : routes.filter(({ name }) => sameName(name, typed));
  const found = trips.filter(({ id, routeId }) =>
    named.length > 0 ? named.some((route) => route.id === routeId) : id === typed
  );
  if (found.length === 1) return found[0];
  if (found.length > 1) {
    const choices = found.map(({ id, direction }) => `${id} (${direction})`).join(', ');
    throw new CommandError(`${typed} runs more than once on ${date}. Name a trip: ${choices}.`);
  }
  if (named.length > 0) throw new CommandError(`${typed} has no trip on ${date}.`);
  const known = routes.map(({ id }) => id).join(', ') || 'none yet';
  throw new CommandError(`There is no route "${typed}". The routes: ${known}.`);
};

export default async (action, route, options) => {
  const client = clientFromEnv();
  const { timezone } = await client.get('/provider/settings');
  const date = dayOrToday(options.date, timezone);
  const roster = await client.get('/provider/roster', { query: { from: date, to: date } });
  const trip = findTrip(roster, route, date);

  const { type, state, tooLate } = ACTIONS[action];
  const name = plainText(`${route} on ${date}`);
  if (trip.state === state) return console.log(`${name} is already ${state}.`);
  if (tooLate.includes(trip.state)) throw new CommandError(`${name} is already ${trip.state}.`);

  const at = new Date().toISOString();
  const events = [{ id: randomUUID(), tripId: trip.id, type, at, message: options.message }];
  const { results } = await keepTrying(() => client.post('/provider/events', { events }), {
    tries: 5,
  });
  if (results[0].status === 'rejected') {
    throw new CommandError(`The server rejected the event: ${results[0].reason}.`);
  }
  console.log(`${name} is now ${state}.`);
};
