import { v7 as newId } from 'uuid';

import { hashToken, newToken } from './tokens.js';
import { DAY, MINUTE } from '../../rules/durations.js';
import { SESSION_IDLE_DAYS } from '../../rules/limits.js';
import { distinct, indexBy } from '../collections.js';
import { gathered } from '../db/gathered.js';
import { prepared } from '../db/prepared.js';
import { lockParents } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { requireNotice } from '../parents/notice.js';
import { parentView, selectParents } from '../parents/parentRows.js';
import { unauthorized } from '../refusals.js';
import { turnTextsOff } from '../sms/optIn.js';

const ACCESS_TOKEN_MS = 15 * MINUTE;

/** A session last used at or before this has ended. */
export const idleLimit = (now) => now - SESSION_IDLE_DAYS * DAY;

const issueTokens = async ({ db, now }, session, refreshToken) => {
  const accessToken = newToken();
  await db
    .insertInto('accessTokens')
    .values({
      hash: hashToken(accessToken),
      sessionId: session.id,
      expiresAt: now() + ACCESS_TOKEN_MS,
    })
    .execute();
  const parent = await selectParents(db)
    .where('parents.id', '=', session.parentId)
    .executeTakeFirst();
  // The stored hash names the session but cannot renew it, so a phone may keep it unguarded.
  const signOutToken = hashToken(refreshToken);
  return { accessToken, refreshToken, signOutToken, parent: parentView(parent) };
};

export const startSession = async (tx, parentId) => {
  const refreshToken = newToken();
  const session = {
    id: newId(),
    parentId,
    refreshHash: hashToken(refreshToken),
    lastUsedAt: tx.now(),
  };
  await tx.db.insertInto('sessions').values(session).execute();
  return issueTokens(tx, session, refreshToken);
};

export const refreshSession = (context, refreshToken) =>
  transact(context, async (tx) => {
    const session = await tx.db
      .updateTable('sessions')
      .set({ lastUsedAt: tx.now() })
      .where('refreshHash', '=', hashToken(refreshToken))
      .where('lastUsedAt', '>', idleLimit(tx.now()))
      .returning(['id', 'parentId'])
      .executeTakeFirst();
    if (!session) throw unauthorized();
    return issueTokens(tx, session, refreshToken);
  });

const loadTokenHolders = prepared((db, hashes, now) =>
  selectParents(db)
    .innerJoin('sessions', 'sessions.parentId', 'parents.id')
    .innerJoin('accessTokens', 'accessTokens.sessionId', 'sessions.id')
    .select(['sessions.id as sessionId', 'accessTokens.hash'])
    .where('accessTokens.hash', 'in', [hashes])
    .where('accessTokens.expiresAt', '>', now)
);

const findTokenHolder = gathered(async ({ db, now }, hashes) => {
  const holders = indexBy(await loadTokenHolders(db, hashes, now()), 'hash');
  return hashes.map((hash) => holders.get(hash));
});

/** The parent whose access token this is, with `sessionId` and their provider's settings. */
export const authenticateParent = async (context, accessToken) => {
  const parent = await findTokenHolder(context, hashToken(accessToken));
  if (!parent) throw unauthorized();
  return parent;
};

export const authenticateInformedParent = async (context, accessToken) =>
  requireNotice(await authenticateParent(context, accessToken));

/** Takes the refresh and sign-out tokens too, for a phone with no live access token. */
export const authenticateSession = async (context, token) => {
  const session = await context.db
    .selectFrom('sessions')
    .select(['id as sessionId', 'parentId as id'])
    .where('refreshHash', 'in', [hashToken(token), token])
    .executeTakeFirst();
  return session ?? authenticateParent(context, token);
};

/**
 * Ends the sessions that `condition` picks among these parents', with their sockets. Texts end with
 * a parent's last session: the number may have a new holder by now.
 */
export const endSessions = async (tx, parentIds, { condition, lapsed = false } = {}) => {
  await lockParents(tx.db, parentIds);
  await tx.db
    .deleteFrom('sessions')
    .where('parentId', 'in', parentIds)
    .$if(Boolean(condition), (query) => query.where(...condition))
    .execute();
  const left = await tx.db
    .selectFrom('sessions')
    .select('parentId')
    .where('parentId', 'in', parentIds)
    .execute();
  const stillSignedIn = new Set(distinct(left, 'parentId'));
  await turnTextsOff(
    tx,
    parentIds.filter((id) => !stillSignedIn.has(id)),
    { lapsed }
  );
  tx.signal('sessionsEnded', parentIds);
};

export const signOut = (context, parent) =>
  transact(context, (tx) =>
    endSessions(tx, [parent.id], { condition: ['id', '=', parent.sessionId] })
  );

export const endIdleSessions = async (context) => {
  const condition = ['lastUsedAt', '<=', idleLimit(context.now())];
  const idle = await context.db
    .selectFrom('sessions')
    .select('parentId')
    .where(...condition)
    .limit(500)
    .execute();
  if (idle.length === 0) return;
  await transact(context, (tx) =>
    endSessions(tx, distinct(idle, 'parentId'), { condition, lapsed: true })
  );
};

export const registerDevice = async ({ db }, parent, deviceToken) => {
  await db
    .updateTable('sessions')
    .set({ deviceToken })
    .where('id', '=', parent.sessionId)
    .execute();
};
