import { hashToken, newToken } from '../auth/tokens.js';
import { unauthorized } from '../refusals.js';

/** @param {'apiKeyHash' | 'trackerKeyHash'} column which of the provider's two keys to expect */
export const authenticateProvider = async ({ db }, column, key) => {
  const provider = await db
    .selectFrom('providers')
    .selectAll()
    .where(column, '=', hashToken(key))
    .executeTakeFirst();
  if (!provider) throw unauthorized();
  return provider;
};

/** Gives a new key, once; the one it replaces stops working. */
export const replaceKey = async (db, providerId, column) => {
  const key = newToken();
  await db
    .updateTable('providers')
    .set({ [column]: hashToken(key) })
    .where('id', '=', providerId)
    .execute();
  return key;
};
