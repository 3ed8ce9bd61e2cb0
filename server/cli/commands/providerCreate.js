import { createProvider } from '../../providers/createProvider.js';
import { plainText } from '../plainText.js';
import { showKey } from '../showKey.js';
import { withDatabase } from '../withDatabase.js';

export default async ({ name, timezone, json }) => {
  const { id, apiKey } = await withDatabase((db) => createProvider(db, { name, timezone }), {
    create: true,
  });
  showKey({ id, apiKey }, { json }, `Added ${plainText(name)} (${id}). Its key:`);
};
