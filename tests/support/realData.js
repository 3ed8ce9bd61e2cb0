import { existsSync } from 'node:fs';
import path from 'node:path';

const folder = process.env.REAL_DATA_DIR ?? path.join(import.meta.dirname, '../../../shared/data');

export const REAL_DATA_MISSING = 'the recorded data is not here: set REAL_DATA_DIR to its folder';

/** Where a file of recorded data is, or null. It is too large, and not ours, to commit. */
export const realDataPath = (name) => {
  const file = path.join(folder, name);
  return existsSync(file) ? file : null;
};
