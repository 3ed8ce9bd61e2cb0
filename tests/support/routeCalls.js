import { ROUTES } from '../../server/http/addApi.js';

/**
 * A valid call of every route in the server's own list, aimed at these ids. A route that takes a
 * query, a body or an id and has no example here throws, so none can be left out of a test.
 */
export const routeCalls = ({ rideId, alertId, messageId, childId, today }) => {
  const range = `?from=${today}&to=${today}`;
  const at = new Date().toISOString();
  const ride = { id: rideId };
  const ana = { id: 'ana' };
  const examples = {
    'POST /auth/code': { body: { phone: '+12025559999' } },
    'POST /auth/verify': { body: { phone: '+12025559999', code: '123456' } },
    'POST /auth/refresh': { body: { refreshToken: 'none' } },
    'POST /me/devices': { body: { token: 'device' } },
    'PATCH /me': { body: { approachMinutes: 5 } },
    'POST /me/notice': { body: { version: 1, adult: true, language: 'en' } },
    'GET /me/rides': { query: range },
    'GET /rides/:id': ride,
    'GET /rides/:id/events': ride,
    'GET /rides/:id/eta': ride,
    'PUT /rides/:id/decision': { ...ride, body: { decision: 'skipped', reason: 'ill', id: 'd' } },
    'DELETE /rides/:id/decision': ride,
    'GET /me/alerts': { query: '?limit=5', foreignQuery: `?before=${alertId}` },
    'POST /alerts/:id/read': { id: alertId },
    'POST /me/alerts/read': { body: { through: alertId, childId }, namesId: true },
    'PUT /me/alert-preferences': { body: [{ type: 'boarded', enabled: true }] },
    'GET /me/messages': { query: '?limit=5', foreignQuery: `?before=${messageId}` },
    'POST /me/messages': { body: { id: 'probe', body: 'Hello', rideId }, namesId: true },
    'POST /me/messages/read': { body: { through: messageId }, namesId: true },
    'GET /me/sync': { query: '?after=0' },
    'PATCH /provider/settings': {
      body: { cutoffMinutes: 60, officeHours: [{ days: ['mon'], from: '06:00', to: '17:00' }] },
    },
    'GET /provider/decisions': { query: `?date=${today}` },
    'GET /provider/inbox': { query: '?after=0' },
    'POST /provider/messages': {
      body: { id: 'probe', parentId: 'ana', body: 'Hello' },
      namesId: true,
    },
    'POST /provider/messages/read': { body: { parentId: 'ana' }, namesId: true },
    'POST /provider/roster': {
      body: {
        staff: [
          { id: 'probe', role: 'aide', firstName: 'Kim', photoUrl: 'https://example.com/kim.jpg' },
        ],
      },
    },
    'POST /provider/roster/check': { body: { phones: ['+12025559999'], childIds: ['maya'] } },
    'GET /provider/roster': { query: range },
    'DELETE /provider/trips/:id': { id: 'trip-1' },
    'DELETE /provider/parents/:id': ana,
    'DELETE /provider/children/:id': { id: 'maya' },
    'DELETE /provider/parents/:id/sessions': ana,
    'DELETE /provider/parents/:id/lock': ana,
    'POST /provider/events': {
      body: {
        events: [
          {
            id: 'probe',
            tripId: 'trip-1',
            type: 'boarded',
            childId: 'leo',
            stopId: 'oak',
            message: 'Hi',
            at,
          },
        ],
      },
    },
    'POST /provider/positions': {
      body: { positions: [{ tripId: 'trip-1', lat: 42, lng: -93.6, heading: 0, recordedAt: at }] },
    },
    'GET /tracker/:key': { id: 'none', query: '?id=12&lat=42&lon=-93.6' },
    'POST /tracker/:key': { id: 'none', query: '?id=12&lat=42&lon=-93.6' },
    'GET /sms/inbound': { query: '?token=none&from=1&text=STOP' },
  };

  return ROUTES.flatMap(({ route, access, ...declared }) => {
    if (!examples[route] && (declared.query || declared.body || route.includes(':'))) {
      throw new Error(`Add an example call of ${route}.`);
    }
    const { id, query = '', foreignQuery, body, namesId = Boolean(id) } = examples[route] ?? {};
    const [method, pattern] = route.split(' ');
    const path = pattern.replace(/:\w+/, id);
    const call = { route, access, method, body, path: path + query, namesId };
    return foreignQuery ? [call, { ...call, path: path + foreignQuery, namesId: true }] : [call];
  });
};

// These would end the credentials that the rest of a walk needs.
export const endsCredentials = ({ route }) =>
  ['POST /auth/signout', 'POST /provider/key'].includes(route);
