import { listProviders } from '../../providers/listProviders.js';
import { table } from '../table.js';
import { withDatabase } from '../withDatabase.js';

export default async () => {
  const providers = await withDatabase(listProviders);
  const rows = providers.map(({ id, name, timezone }) => [id, name, timezone]);
  console.log(table([['Id', 'Name', 'Time zone'], ...rows]));
};
