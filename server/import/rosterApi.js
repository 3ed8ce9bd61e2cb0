import { CHECK_MAX_ITEMS } from '../../rules/limits.js';
import { keepTrying } from '../cli/keepTrying.js';
import { chunk } from '../collections.js';

const ROSTER = '/provider/roster';
const TRIES = 6;

const patiently = (call) => keepTrying(call, { tries: TRIES });

const check = async (client, question, items, answer) => {
  const found = [];
  for (const some of chunk(items, CHECK_MAX_ITEMS)) {
    const reply = await patiently(() => client.post(`${ROSTER}/check`, { [question]: some }));
    found.push(...reply[answer]);
  }
  return found;
};

/** The provider calls that an import makes. All are safe to repeat, so they ride out a restart. */
export const rosterApi = (client) => ({
  readSettings: () => patiently(() => client.get('/provider/settings')),
  readRoster: () => patiently(() => client.get(ROSTER)),
  readTrips: async (from, to) =>
    (await patiently(() => client.get(ROSTER, { query: { from, to, only: 'trips' } }))).trips,
  readRunningTrips: async () =>
    (await patiently(() => client.get(ROSTER, { query: { only: 'running' } }))).trips,
  findPhonesInUse: (phones) => check(client, 'phones', phones, 'phonesInUse'),
  describeChildren: (childIds) => check(client, 'childIds', childIds, 'children'),
  save: (body) => patiently(() => client.post(ROSTER, body)),
  endSessions: (parentId) =>
    patiently(() => client.delete(`/provider/parents/${encodeURIComponent(parentId)}/sessions`)),
});
