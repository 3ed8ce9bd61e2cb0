// Runs under plain Node, as a child of jest: the real server and database, driven by messages.
import { instantOf } from '../../../rules/time.js';
import { startTestServer } from '../../support/testServer.js';
import { createWorld } from '../../support/world.js';

const TIMEZONE = 'America/New_York';

const scope = {
  /** A new server and provider, at 7:00 on a Wednesday. */
  open: async (options) => {
    await scope.server?.stop();
    scope.server = await startTestServer({ startAt: instantOf('2027-03-10', '07:00', TIMEZONE) });
    const settings = { timezone: TIMEZONE, ...options.settings };
    scope.world = await createWorld(scope.server, { ...options, settings });
    return { url: scope.server.url, phones: scope.world.phones };
  },
};

process.on('message', async ({ id, path, args }) => {
  const names = path.split('.');
  const owner = names.slice(0, -1).reduce((parent, name) => parent[name], scope);
  try {
    process.send({ id, result: await owner[names.at(-1)](...args) });
  } catch (error) {
    process.send({ id, error: error.stack });
  }
});

process.on('disconnect', async () => {
  await scope.server?.stop();
  process.exit();
});
