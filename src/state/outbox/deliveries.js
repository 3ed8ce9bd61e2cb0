import { applyRead, applyWrite } from '../applier/applier.js';
import { withDecision, withFrame, withParentFields, withRides } from '../applier/changes.js';
import { markRead } from '../applier/lists.js';
import { get, request } from '../network/api.js';

const sendDecision = async ({ id, rideId, decision, reason }) => {
  const path = `/rides/${rideId}/decision`;
  const body = { id, decision, ...(reason && { reason }) };
  try {
    await applyWrite(
      () => (decision ? request('PUT', path, { body }) : request('DELETE', path)),
      (account, saved) => withDecision(account, rideId, saved)
    );
  } catch (error) {
    if (error.code !== 'cutoff_passed') throw error;
    // The ride may already stand as the parent wants, as after an Undo whose reply was lost.
    const ride = await applyRead(
      () => get(`/rides/${rideId}`),
      (account, reply) => withRides(account, [reply])
    );
    if ((ride.decision?.decision ?? null) !== decision) throw error;
  }
};

const sendMessage = ({ id, body, rideId }) =>
  applyWrite(
    () =>
      request('POST', '/me/messages', { body: { id, body, ...(rideId && { rideId }) } }).catch(
        // The words matter more than a ride that has left the schedule since.
        (error) =>
          rideId && error.code === 'not_found'
            ? request('POST', '/me/messages', { body: { id, body } })
            : Promise.reject(error)
      ),
    (account, data) => withFrame(account, { kind: 'message', data })
  );

const readMark = (list, post) => ({
  lane: 'reads',
  deliver: (mark) =>
    applyWrite(
      () => post(mark),
      (account) => ({ ...account, [list]: markRead(account[list], mark) })
    ),
});

const readThrough = (list) =>
  readMark(list, ({ rowId, childId }) =>
    request('POST', `/me/${list}/read`, { body: { through: rowId, ...(childId && { childId }) } })
  );

const sendLanguage = ({ language }) =>
  applyWrite(() => request('PATCH', '/me', { body: { language } }), withParentFields('language'));

/**
 * How each type of outbox item is sent. Items of one lane go in order, and lanes never wait for
 * each other. A refused item is kept, as failed, only where the parent has to know.
 */
export const DELIVERIES = {
  decision: { lane: 'decisions', deliver: sendDecision, keepsFailure: true },
  message: { lane: 'messages', deliver: sendMessage, keepsFailure: true },
  alertRead: readMark('alerts', ({ rowId }) => request('POST', `/alerts/${rowId}/read`)),
  alertsRead: readThrough('alerts'),
  messagesRead: readThrough('messages'),
  language: { lane: 'settings', deliver: sendLanguage },
};
