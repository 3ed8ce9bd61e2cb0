import { existsSync } from 'node:fs';
import path from 'node:path';

import { loadDatabaseUrl } from '../../config.js';
import { backUp } from '../../db/backup.js';
import { CommandError } from '../CommandError.js';

export default async (file) => {
  const folder = path.dirname(file);
  if (!existsSync(folder)) throw new CommandError(`There is no folder ${folder}.`);
  await backUp(loadDatabaseUrl(process.env), file);
  console.log(`Saved ${file}.`);
};
