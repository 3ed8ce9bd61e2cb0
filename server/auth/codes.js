import { randomInt } from 'node:crypto';
import { v7 as newId } from 'uuid';

import { startSession } from './sessions.js';
import { hashToken } from './tokens.js';
import { DAY, MINUTE, SECOND } from '../../rules/durations.js';
import { translator } from '../../rules/i18n.js';
import { CODE_LENGTH, CODE_RESEND_SECONDS } from '../../rules/limits.js';
import { upsertRows } from '../db/rows.js';
import { transact } from '../db/transact.js';
import { Refusal } from '../refusals.js';

const CODE_LIFE_MS = 10 * MINUTE;
const LOCK_MS = 10 * MINUTE;
const MAX_WRONG_TRIES = 5;
const DAILY_CODES = { fromOneAddress: 10, fromAll: 30 };
const NO_CODE = { codeHash: null, sentAt: 0, wrongTries: 0, lockedUntil: 0 };

const hashCode = (parentId, code) => hashToken(`${parentId} ${code}`);

/** Holds the parent's row, so that parallel requests and guesses are counted one by one. */
const lockSignIn = async (db, phone) => {
  const parent = await db
    .selectFrom('parents')
    .select(['id', 'language'])
    .where('phone', '=', phone)
    .forNoKeyUpdate()
    .executeTakeFirst();
  if (!parent) return { stored: NO_CODE };
  const stored = await db
    .selectFrom('signInCodes')
    .selectAll()
    .where('parentId', '=', parent.id)
    .executeTakeFirst();
  return { parent, stored: stored ?? NO_CODE };
};

const saveSignIn = (db, parentId, changes) =>
  upsertRows(db, 'signInCodes', [{ ...NO_CODE, parentId, ...changes }], {
    key: ['parentId'],
    update: Object.keys(changes),
  });

const nextCodeAt = (stored, requests, addressHash) => {
  const dayEnds = (sent, limit) => (sent.length < limit ? 0 : sent.at(-limit).at + DAY);
  return Math.max(
    stored.lockedUntil,
    stored.codeHash ? stored.sentAt + CODE_RESEND_SECONDS * SECOND : 0,
    dayEnds(requests, DAILY_CODES.fromAll),
    dayEnds(
      requests.filter((request) => request.addressHash === addressHash),
      DAILY_CODES.fromOneAddress
    )
  );
};

const issueCode = async ({ db, now }, phone, address) => {
  const { parent, stored } = await lockSignIn(db, phone);
  if (!parent) {
    throw new Refusal(404, 'not_registered', 'phone is not registered by a transport provider.');
  }
  const request = { id: newId(), parentId: parent.id, addressHash: hashToken(address), at: now() };
  const requests = await db
    .selectFrom('codeRequests')
    .selectAll()
    .where('parentId', '=', parent.id)
    .orderBy('at')
    .execute();
  const wait = nextCodeAt(stored, requests, request.addressHash) - request.at;
  if (wait > 0) throw new Refusal(429, 'rate_limited', 'It is too soon for another code.', wait);

  const code = String(randomInt(10 ** CODE_LENGTH)).padStart(CODE_LENGTH, '0');
  await saveSignIn(db, parent.id, { codeHash: hashCode(parent.id, code), sentAt: request.at });
  await db.insertInto('codeRequests').values(request).execute();
  return { parent, code, request, replaced: stored };
};

// A code that never left must not cost the parent a wait, or the code that they already have.
const takeCodeBack = async ({ db }, { parent, request, replaced }) => {
  await db
    .updateTable('signInCodes')
    .set({ codeHash: replaced.codeHash, sentAt: replaced.sentAt })
    .where('parentId', '=', parent.id)
    .where('sentAt', '=', request.at)
    .where('codeHash', 'is not', null)
    .execute();
  await db.deleteFrom('codeRequests').where('id', '=', request.id).execute();
};

export const sendCode = async (context, phone, address) => {
  const issued = await transact(context, (tx) => issueCode(tx, phone, address));
  const text = translator(issued.parent.language)('texts.code', { code: issued.code });
  try {
    await context.sendSms({ to: phone, text });
  } catch (error) {
    context.log.warn({ err: error }, 'a sign-in code could not be sent');
    await transact(context, (tx) => takeCodeBack(tx, issued));
    throw new Refusal(503, 'sms_unavailable', 'The text could not be sent. Try again shortly.');
  }
};

const wrongCode = () => new Refusal(401, 'wrong_code', 'code is wrong, used or expired.');
const locked = (wait) => new Refusal(429, 'locked', 'Too many wrong codes.', wait);

// Refusals are returned, not thrown, so that a counted try is committed.
const tryCode = async (tx, phone, code) => {
  const now = tx.now();
  const { parent, stored } = await lockSignIn(tx.db, phone);
  if (stored.lockedUntil > now) return locked(stored.lockedUntil - now);
  if (!stored.codeHash || now >= stored.sentAt + CODE_LIFE_MS) return wrongCode();

  if (stored.codeHash === hashCode(parent.id, code)) {
    await saveSignIn(tx.db, parent.id, NO_CODE);
    return startSession(tx, parent.id);
  }
  const wrongTries = stored.wrongTries + 1;
  const locks = wrongTries === MAX_WRONG_TRIES;
  await saveSignIn(
    tx.db,
    parent.id,
    locks ? { ...NO_CODE, lockedUntil: now + LOCK_MS } : { wrongTries }
  );
  return locks ? locked(LOCK_MS) : wrongCode();
};

export const verifyCode = async (context, phone, code) => {
  const outcome = await transact(context, (tx) => tryCode(tx, phone, code));
  if (outcome instanceof Refusal) throw outcome;
  return outcome;
};

/** Forgets these parents' live codes, wrong tries, locks and daily counts. */
export const resetSignIn = async (db, parentIds) => {
  for (const table of ['signInCodes', 'codeRequests']) {
    await db.deleteFrom(table).where('parentId', 'in', parentIds).execute();
  }
};
