import { loadDatabaseUrl } from '../../config.js';
import { backUp } from '../../db/backup.js';

export default async (file) => {
  await backUp(loadDatabaseUrl(process.env), file);
  console.log(`Saved ${file}.`);
};
