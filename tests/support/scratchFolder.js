import fs from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** An empty folder that is removed after the test. */
export const scratchFolder = (t) => {
  const folder = fs.mkdtempSync(path.join(tmpdir(), 'schoolbus-test-'));
  t.after(() => fs.rmSync(folder, { recursive: true, force: true }));
  return folder;
};
