// Exports the web app to dist/web, unless it was already built from the same files.
import { createHash } from 'node:crypto';
import fs from 'node:fs';
import path from 'node:path';

import { EXPO_CLI, EXPO_ENV, inProject, ROOT, runStep } from './project.js';

const INPUTS = [
  'index.js',
  'App.js',
  'app.config.js',
  'babel.config.cjs',
  'metro.config.cjs',
  'package-lock.json',
  'assets',
  'rules',
  'src',
];
const OUTPUT = inProject('dist/web');
const STAGING = inProject('dist/web-next');
const STAMP = inProject('dist/web.sha256');

const filesIn = (entry) =>
  fs.statSync(entry).isDirectory()
    ? fs.readdirSync(entry).flatMap((name) => filesIn(path.join(entry, name)))
    : [entry];

const fingerprint = () => {
  const hash = createHash('sha256');
  for (const file of INPUTS.flatMap((name) => filesIn(inProject(name))).sort()) {
    hash.update(path.relative(ROOT, file)).update(fs.readFileSync(file));
  }
  return hash.digest('hex');
};

const wanted = fingerprint();
const built = fs.existsSync(OUTPUT) && fs.existsSync(STAMP) && fs.readFileSync(STAMP, 'utf8');

if (built !== wanted) {
  console.error('Building the web app…');
  runStep(process.execPath, [EXPO_CLI, 'export', '--platform', 'web', '--output-dir', STAGING], {
    // Its standard output is a long list of files; errors are on the other stream.
    stdio: ['ignore', 'ignore', 'inherit'],
    // A server address is set for the phone app; the web app talks to the one that serves it.
    env: { ...process.env, ...EXPO_ENV, EXPO_NO_DOTENV: '1', EXPO_PUBLIC_SERVER_URL: '' },
  });
  // Only a finished export replaces the last one.
  fs.rmSync(OUTPUT, { recursive: true, force: true });
  fs.renameSync(STAGING, OUTPUT);
  fs.writeFileSync(STAMP, wanted);
}
