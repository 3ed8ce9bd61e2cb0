// npm runs this after installing a checkout, and before packing one or installing it from git.
import fs from 'node:fs';

import { EXPO_CLI } from './project.js';

const canBuild = () => fs.existsSync(EXPO_CLI);

if (!canBuild() && process.env.npm_command === 'pack') await import('./install.js');
// `npm ci --omit=dev` has no toolchain to build with, and gives a server without the web app.
if (canBuild()) await import('./buildWeb.js');
