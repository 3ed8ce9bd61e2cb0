import { existsSync, readdirSync } from 'node:fs';
import path from 'node:path';

/** Our own command. */
export const COMMAND = path.join(import.meta.dirname, '../../server/cli/schoolbus.js');

const findProgram = (names, extraFolders = []) =>
  [...extraFolders, ...process.env.PATH.split(path.delimiter)]
    .flatMap((folder) => names.map((name) => path.join(folder, name)))
    .find((file) => existsSync(file)) ?? null;

// Debian keeps PostgreSQL's server programs off the PATH, a folder a version.
const DEBIAN_POSTGRES = '/usr/lib/postgresql';
const postgresFolders = existsSync(DEBIAN_POSTGRES)
  ? readdirSync(DEBIAN_POSTGRES).map((version) => path.join(DEBIAN_POSTGRES, version, 'bin'))
  : [];

/** The outside programs that some tests need: each one's `path`, or null, and how to get it. */
export const PROGRAMS = {
  chromium: {
    path:
      process.env.CHROMIUM_PATH ?? findProgram(['chromium', 'chromium-browser', 'google-chrome']),
    missing: 'Chromium is missing: apt-get install chromium, or set CHROMIUM_PATH',
  },
  postgres: {
    path: findProgram(['initdb'], postgresFolders),
    missing: 'PostgreSQL is missing: apt-get install postgresql',
  },
  kannel: {
    path:
      findProgram(['fakesmsc'], ['/usr/lib/kannel/test']) &&
      findProgram(['bearerbox'], ['/usr/sbin']),
    missing: 'Kannel is missing: apt-get install kannel kannel-extras',
  },
};

/** For a test's `skip` option. */
export const skipWithout = (name) => !PROGRAMS[name].path && PROGRAMS[name].missing;
