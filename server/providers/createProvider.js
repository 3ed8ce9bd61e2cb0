import { v7 as newId } from 'uuid';

import { hashToken, newToken } from '../auth/tokens.js';
import { isTimezone } from '../http/schemas.js';

export const createProvider = async (db, { name, timezone }) => {
  if (name.trim() === '') throw new Error('The name must not be blank.');
  if (!isTimezone(timezone)) {
    throw new Error(
      `The timezone "${timezone}" is not an IANA time zone, such as America/Chicago.`
    );
  }
  const id = newId();
  const apiKey = newToken();
  await db.transaction().execute(async (trx) => {
    await trx
      .insertInto('providers')
      .values({ id, name, timezone, apiKeyHash: hashToken(apiKey) })
      .execute();
    await trx.insertInto('inboxCounters').values({ providerId: id }).execute();
  });
  return { id, apiKey };
};
