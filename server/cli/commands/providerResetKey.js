import { replaceKey } from '../../providers/keys.js';
import { listProviders } from '../../providers/listProviders.js';
import { CommandError } from '../CommandError.js';
import { showKey } from '../showKey.js';
import { withDatabase } from '../withDatabase.js';

export default async (id, options) => {
  const apiKey = await withDatabase(async (db) => {
    if (!(await listProviders(db)).some((provider) => provider.id === id)) {
      throw new CommandError(`No provider has the id "${id}". See \`schoolbus provider list\`.`);
    }
    return replaceKey(db, id, 'apiKeyHash');
  });
  showKey({ apiKey }, options, 'The old key no longer works. The new one:');
};
