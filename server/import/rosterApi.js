import { keepTrying } from '../cli/keepTrying.js';

const ROSTER = '/provider/roster';
const TRIES = 6;

const patiently = (call) => keepTrying(call, { tries: TRIES });

/** The provider calls that an import makes. All are safe to repeat, so they ride out a restart. */
export const rosterApi = (client) => ({
  readSettings: () => patiently(() => client.get('/provider/settings')),
  readRoster: () => patiently(() => client.get(ROSTER)),
  readTrips: async (from, to) =>
    (await patiently(() => client.get(ROSTER, { query: { from, to, only: 'trips' } }))).trips,
  save: (body) => patiently(() => client.post(ROSTER, body)),
  endSessions: (parentId) =>
    patiently(() => client.delete(`/provider/parents/${encodeURIComponent(parentId)}/sessions`)),
});
