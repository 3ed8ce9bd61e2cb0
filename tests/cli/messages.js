import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';

export const OPEN = { settings: { messagingEnabled: true } };

export const send = async (parent, body) => {
  const { status } = await parent.post('/me/messages', { id: randomUUID(), body });
  assert.equal(status, 201);
};

export const threadOf = async (parent) => (await parent.get('/me/messages')).body.toReversed();
export const bodiesInThread = async (parent) => (await threadOf(parent)).map(({ body }) => body);
