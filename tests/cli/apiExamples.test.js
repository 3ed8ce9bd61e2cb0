import assert from 'node:assert/strict';
import { execFile, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import { test } from 'node:test';
import { promisify } from 'node:util';

import { createProvider } from '../../server/providers/createProvider.js';
import { startTestServer } from '../support/testServer.js';

const page = fs.readFileSync(new URL('../../docs/provider-api.md', import.meta.url), 'utf8');
const skip = spawnSync('bash', ['-c', 'command -v curl']).status !== 0 && 'needs bash and curl';

test("the provider API page's examples run, and answer as it shows", { skip }, async (t) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const provider = { name: 'Harbor Bus', timezone: 'America/Los_Angeles' };
  const { apiKey } = await createProvider(server.db, provider);
  const script = [...page.matchAll(/^```sh\n([^]*?)^```/gm)].map(([, block]) => block).join('');

  const { stdout } = await promisify(execFile)('bash', ['-e', '-c', script], {
    env: { PATH: process.env.PATH, SCHOOLBUS_URL: server.url, SCHOOLBUS_KEY: apiKey },
  });

  assert.doesNotMatch(stdout, /"error"|"reason"/);
  for (const [, reply] of script.matchAll(/^# (\{.*)$/gm)) assert.ok(stdout.includes(reply), reply);
  assert.match(stdout, /\{"apiKey":"\w+"\}\n$/);
});
