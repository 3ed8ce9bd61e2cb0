import { spawnSync } from 'node:child_process';
import path from 'node:path';

export const ROOT = path.join(import.meta.dirname, '..');

export const inProject = (...parts) => path.join(ROOT, ...parts);

export const EXPO_CLI = inProject('node_modules/expo/bin/cli');

/** Expo needs no account and no network for anything that this project asks of it. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a step in the project's folder, and ends this process if the step fails. */
export const runStep = (command, args, options) => {
  // Progress goes to standard error, since `npm pack` prints the tarball's name on standard output.
  const { status, error } = spawnSync(command, args, {
    cwd: ROOT,
    stdio: ['ignore', process.stderr, process.stderr],
    ...options,
  });
  if (status === 0) return;
  console.error(`Failed: ${[command, ...args].join(' ')}${error ? ` (${error.message})` : ''}`);
  process.exit(status || 1);
};
