import { lockOwn } from './lockOwn.js';
import { resetSignIn } from '../auth/codes.js';
import { endSessions } from '../auth/sessions.js';
import { transact } from '../db/transact.js';

export const endParentSessions = (context, provider, externalId) =>
  transact(context, async (tx) => {
    const { id } = await lockOwn(tx, 'parents', provider, externalId);
    await endSessions(tx, [id]);
  });

export const clearCodeLock = (context, provider, externalId) =>
  transact(context, async (tx) => {
    const { id } = await lockOwn(tx, 'parents', provider, externalId);
    await resetSignIn(tx.db, [id]);
  });
