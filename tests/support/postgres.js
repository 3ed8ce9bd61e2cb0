import { execFileSync } from 'node:child_process';
import { randomUUID } from 'node:crypto';
import { chownSync, existsSync, mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import pg from 'pg';

import { freePort } from './freePort.js';
import { PROGRAMS } from './programs.js';

// PostgreSQL refuses to run as root.
const account = () => {
  if (process.getuid() !== 0) return {};
  const idOf = (flag) => Number(execFileSync('id', [flag, 'nobody']));
  return { uid: idOf('-u'), gid: idOf('-g') };
};

export const queryOnce = async (connectionString, text, values) => {
  const client = new pg.Client({ connectionString });
  await client.connect();
  return client.query(text, values).finally(() => client.end());
};

/** A real PostgreSQL of its own, on loopback, gone when this process ends. */
export const startPostgres = async ({ durable = false } = {}) => {
  const folder = mkdtempSync(path.join(tmpdir(), 'schoolbus-postgres-'));
  const owner = account();
  if (owner.uid) chownSync(folder, owner.uid, owner.gid);
  const run = (program, ...words) =>
    execFileSync(
      path.join(path.dirname(PROGRAMS.postgres.path), program),
      ['-D', folder, ...words],
      { ...owner, cwd: folder, stdio: 'pipe' }
    );

  const port = await freePort();
  const settings = `-h 127.0.0.1 -p ${port} -k ${folder} -c max_connections=200 -c fsync=${durable}`;
  const start = () => run('pg_ctl', '-w', '-l', path.join(folder, 'log'), '-o', settings, 'start');
  const halt = (mode = 'immediate') => run('pg_ctl', '-w', '-m', mode, 'stop');
  run('initdb', '-A', 'trust', '-U', 'schoolbus', '-E', 'UTF8', '--locale=C', '--no-sync');
  start();

  const stop = () => {
    process.off('exit', stop);
    halt();
    rmSync(folder, { recursive: true });
  };
  process.on('exit', stop);

  const urlOf = (database) => `postgres://schoolbus@127.0.0.1:${port}/${database}`;
  const createDatabase = async () => {
    const name = `test_${randomUUID().replaceAll('-', '')}`;
    await queryOnce(urlOf('postgres'), `create database ${name}`);
    return urlOf(name);
  };
  const pidFile = path.join(folder, 'postmaster.pid');
  const processIds = () => {
    const [main] = readFileSync(pidFile, 'utf8').split('\n');
    return [main, ...execFileSync('pgrep', ['-P', main], { encoding: 'utf8' }).trim().split('\n')];
  };
  return {
    createDatabase,
    start,
    halt,
    stop,
    owner,
    processIds,
    isRunning: () => existsSync(pidFile),
  };
};
