import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

import { rosterFolder } from './folder.js';
import { addDays, dateIn, weekdayOf } from '../../../rules/time.js';
import { createProviderClient } from '../../../server/cli/providerClient.js';
import { createProvider } from '../../../server/providers/createProvider.js';
import { runCommand } from '../../cli/command.js';
import { signIn } from '../../support/clients.js';
import { startTestServer } from '../../support/testServer.js';

const TIMEZONE = 'America/Los_Angeles';
const nextWeek = addDays(dateIn(Date.now(), TIMEZONE), 7);
const monday = addDays(nextWeek, 1 - weekdayOf(nextWeek) + 7);

/** The date so many days after the Monday on which the tests' term begins. */
export const day = (offset) => addDays(monday, offset);

export const TERM = { from: day(0), to: day(11) };
export const PHONES = { ana: '+16505550101', luis: '+16505550102', renee: '+16505550103' };

/** A real server with one provider who has imported nothing yet. */
export const startCompany = async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const provider = await createProvider(server.db, { name: 'Harbor Bus', timezone: TIMEZONE });
  const client = createProviderClient({ url: server.url, key: provider.apiKey });

  const env = { SCHOOLBUS_URL: server.url, SCHOOLBUS_KEY: provider.apiKey };

  // Of an option that is given twice the last counts, so `flags` can set another term.
  const tryImport = (edits, ...flags) =>
    runCommand(['import', rosterFolder(edits), '--from', TERM.from, '--to', TERM.to, ...flags], {
      env,
    });

  return {
    server,
    client,
    tryImport,
    /** Posts an event for a route's trip on the term's first day. */
    report: async (type, routeId, more) => {
      const at = new Date(server.clock.now()).toISOString();
      const events = [{ id: randomUUID(), type, routeId, date: day(0), at, ...more }];
      const { results } = await client.post('/provider/events', { events });
      assert.equal(results[0].status, 'accepted');
    },
    run: (...args) => runCommand(args, { env }),
    roster: (query = TERM) => client.get('/provider/roster', { query }),

    /** Runs the command on the edited sample, expects success and gives what it printed. */
    load: async (edits, ...flags) => {
      const { code, stdout, stderr } = await tryImport(edits, ...flags);
      assert.equal(code, 0, stderr);
      return stdout;
    },

    signIn: async (phone) => {
      const parent = await signIn(server, phone);
      const read = async (path) => (await parent.get(path)).body;
      return {
        ...parent,
        rides: () => read(`/me/rides?from=${TERM.from}&to=${TERM.to}`),
        alerts: async () => (await read('/me/alerts')).toReversed(),
        childNames: async () => (await read('/me/children')).map(({ firstName }) => firstName),
        cursor: async () => (await read('/me/cursor')).seq,
        skip: (ride) => parent.put(`/rides/${ride.id}/decision`, { decision: 'skipped' }),
      };
    },
  };
};

/** A company that has imported the sample, with Ana signed in. */
export const imported = async (t, edits) => {
  const company = await startCompany(t);
  await company.load(edits);
  return { company, ana: await company.signIn(PHONES.ana) };
};
