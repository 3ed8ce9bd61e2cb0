// npm runs this after installing a checkout, and before packing one or installing it from git.
import fs from 'node:fs';

import { EXPO_CLI, inProject, runStep } from './project.js';

// `npm ci --omit=dev` has no toolchain to build with, and gives a server without the web app.
if (fs.existsSync(EXPO_CLI) || process.env.npm_command === 'pack') {
  runStep(process.execPath, [inProject('scripts/install.js')]);
  await import('./buildWeb.js');
}
