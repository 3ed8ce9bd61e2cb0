// npm runs this after installing a checkout, and before packing one or installing it from git.
import fs from 'node:fs';

import { EXPO_CLI } from './project.js';

// npm hands --global on to the install that it runs inside the clone, which then wrecks the outer one.
if (process.env._PACOTE_NO_PREPARE_ && process.env.npm_config_global === 'true') {
  console.error(
    'npm cannot install this from git with --global. Leave that out, or use `npm pack`.'
  );
  process.exit(1);
}

const canBuild = () => fs.existsSync(EXPO_CLI);

if (!canBuild() && process.env.npm_command === 'pack') await import('./install.js');
// `npm ci --omit=dev` has no toolchain to build with, and gives a server without the web app.
if (canBuild()) await import('./buildWeb.js');
