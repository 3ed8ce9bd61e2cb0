import { markRestored } from '../../db/backup.js';
import { withDatabase } from '../withDatabase.js';

export default async () => {
  await withDatabase(markRestored);
  console.log('Marked as restored. Every phone reloads when it next connects.');
};
