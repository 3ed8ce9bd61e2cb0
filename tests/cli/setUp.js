import { runCommand, startCommand } from './command.js';
import { startTestServer } from '../support/testServer.js';
import { createWorld } from '../support/world.js';

/** A server with a provider on it, and `run` and `start` for commands as that provider. */
export const setUp = async (t, worldOptions) => {
  const server = await startTestServer();
  t.after(() => server.stop());
  const world = await createWorld(server, worldOptions);
  const options = { env: { SCHOOLBUS_URL: server.url, SCHOOLBUS_KEY: world.apiKey } };

  return {
    server,
    world,
    run: (args, more) => runCommand(args, { ...options, ...more }),
    start: (args) => {
      const command = startCommand(args, options);
      t.after(() => command.stop('SIGKILL'));
      return command;
    },
  };
};

export const typesOf = (alerts) => alerts.map(({ type }) => type);
