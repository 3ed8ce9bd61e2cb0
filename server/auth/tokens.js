import { hash, randomBytes } from 'node:crypto';

export const newToken = () => randomBytes(32).toString('hex');

/** Only hashes are stored, so a copy of the database signs nobody in. */
export const hashToken = (token) => hash('sha256', token, 'base64url');

/** Comparing hashes keeps the time taken from telling how much of a guess was right. */
export const matchesSecret = (given, secret) =>
  Boolean(secret) && typeof given === 'string' && hashToken(given) === hashToken(secret);
