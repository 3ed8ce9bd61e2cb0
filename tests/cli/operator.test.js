import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { test } from 'node:test';

import { runCommand, startCommand } from './command.js';
import { scratchFolder } from '../support/scratchFolder.js';

// Nothing here asks for a code, so the gateway is never called.
const SMS_URL = 'http://127.0.0.1/unused?to={to}&text={text}';
const CREATE = ['provider', 'create', '--name', 'Acme Bus', '--timezone', 'America/Chicago'];

const serve = async (t, cwd, env) => {
  const command = startCommand(['serve'], { cwd, env: { PORT: '0', SMS_URL, ...env } });
  t.after(() => command.stop('SIGKILL'));
  const [url] = await command.printed(/http:\/\/127\.0\.0\.1:\d+/);
  const get = (route, key) => fetch(url + route, { headers: { authorization: `Bearer ${key}` } });
  return { ...command, url, get };
};

const createProvider = async (cwd) =>
  JSON.parse((await runCommand([...CREATE, '--json'], { cwd })).stdout);

const assertRefused = ({ code, stdout, stderr }, pattern) => {
  assert.deepEqual([code, stdout], [1, '']);
  assert.match(stderr, pattern);
  assert.doesNotMatch(stderr, /\n\s+at /, 'a stack trace was printed');
};

test('serve starts in an empty folder, and a provider made meanwhile can call it', async (t) => {
  const cwd = scratchFolder(t);
  const server = await serve(t, cwd);
  assert.equal((await fetch(`${server.url}/health`)).status, 200);

  const provider = await createProvider(cwd);

  assert.deepEqual(Object.keys(provider), ['id', 'apiKey']);
  const settings = await (await server.get('/provider/settings', provider.apiKey)).json();
  assert.deepEqual([settings.name, settings.timezone], ['Acme Bus', 'America/Chicago']);
  assert.ok(fs.existsSync(path.join(cwd, 'data/schoolbus.db')));
});

for (const signal of ['SIGTERM', 'SIGINT']) {
  test(`serve closes its database and exits cleanly on ${signal}`, async (t) => {
    const cwd = scratchFolder(t);
    const server = await serve(t, cwd);

    const { code, stderr } = await server.stop(signal);

    assert.deepEqual([code, stderr], [0, '']);
    assert.deepEqual(fs.readdirSync(path.join(cwd, 'data')), ['schoolbus.db']);
  });
}

test('serve names the setting that is missing or wrong', async (t) => {
  const cwd = scratchFolder(t);
  const { port } = new URL((await serve(t, cwd)).url);
  const cases = [
    [{ PORT: '0' }, /SMS_URL/],
    [{ PORT: '0', SMS_URL: 'http://127.0.0.1/send' }, /SMS_URL.*\{to\}/],
    [{ PORT: 'eighty', SMS_URL }, /PORT/],
    [{ PORT: port, SMS_URL }, /is in use.*PORT/],
  ];
  for (const [env, pattern] of cases) {
    assertRefused(await runCommand(['serve'], { cwd, env }), pattern);
  }
});

test('a mistyped command or option gets a short error', async (t) => {
  const cwd = scratchFolder(t);
  const cases = [
    [['srve'], /Did you mean serve/],
    [['provider', 'create', '--name', 'Acme'], /--timezone/],
    [['provider', 'create', '--name', 'Acme', '--timezone', 'Chicago'], /not an IANA time zone/],
    [['feed', 'script.json', '--speed', '0'], /--speed.*above 0/],
    [['trip', 'begin', 'north'], /start, complete, cancel/],
  ];
  for (const [args, pattern] of cases) assertRefused(await runCommand(args, { cwd }), pattern);
});

test('commands for an existing database never make an empty one', async (t) => {
  const cwd = scratchFolder(t);
  for (const args of [['restored'], ['backup', 'copy.db'], ['provider', 'list']]) {
    assertRefused(await runCommand(args, { cwd }), /no database at data.schoolbus\.db/);
  }
  assert.deepEqual(fs.readdirSync(cwd), []);
});

test('the operator replaces a lost key while the server runs', async (t) => {
  const cwd = scratchFolder(t);
  const lost = await createProvider(cwd);
  const server = await serve(t, cwd);
  assert.equal((await server.get('/provider/settings', lost.apiKey)).status, 200);

  const listed = await runCommand(['provider', 'list'], { cwd });
  const [, id] = listed.stdout.match(/^(\S+) +Acme Bus/m);
  const reset = await runCommand(['provider', 'reset-key', id], { cwd });

  const [, key] = reset.stdout.match(/SCHOOLBUS_KEY=(\S+)/);
  assert.equal((await server.get('/provider/settings', key)).status, 200);
  assert.equal((await server.get('/provider/settings', lost.apiKey)).status, 401);
  assertRefused(await runCommand(['provider', 'reset-key', 'Acme'], { cwd }), /No provider/);
});

test('a backup made while serving can be served, and overwrites nothing', async (t) => {
  const cwd = scratchFolder(t);
  await serve(t, cwd);
  const { apiKey } = await createProvider(cwd);

  assert.equal((await runCommand(['backup', 'copy.db'], { cwd })).code, 0);
  assertRefused(await runCommand(['backup', 'copy.db'], { cwd }), /already exists/);
  assertRefused(await runCommand(['backup', 'absent/copy.db'], { cwd }), /no folder absent/);

  const restored = await serve(t, cwd, { DATABASE_URL: 'copy.db' });
  assert.equal((await restored.get('/provider/settings', apiKey)).status, 200);
});

test('after `restored`, the inbox counts on from beyond any number it gave out', async (t) => {
  const cwd = scratchFolder(t);
  const { apiKey } = await createProvider(cwd);

  assert.equal((await runCommand(['restored'], { cwd })).code, 0);

  const server = await serve(t, cwd);
  const { seq } = await (await server.get('/provider/conversations', apiKey)).json();
  assert.ok(seq > 1e9);
});
