import { hashToken, newToken } from '../auth/tokens.js';
import { prepared } from '../db/prepared.js';
import { unauthorized } from '../refusals.js';

const loaderBy = (column) =>
  prepared((db, hash) => db.selectFrom('providers').selectAll().where(column, '=', hash));
const LOADERS = { apiKeyHash: loaderBy('apiKeyHash'), trackerKeyHash: loaderBy('trackerKeyHash') };

/** @param {'apiKeyHash' | 'trackerKeyHash'} column which of the provider's two keys to expect */
export const authenticateProvider = async ({ db }, column, key) => {
  const [provider] = await LOADERS[column](db, hashToken(key));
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
