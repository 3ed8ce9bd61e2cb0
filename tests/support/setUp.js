import { startTestServer } from './testServer.js';
import { createWorld } from './world.js';

/** For `node:test`: a server that stops with the test, a world on it, and Ana signed in. */
export const setUp = async (t, { env, startAt, ...worldOptions } = {}) => {
  const server = await startTestServer({ env, startAt });
  t.after(() => server.stop());
  const world = await createWorld(server, worldOptions);
  const ana = await world.signIn('ana');
  /** Moves the clock on, and runs the timed work that has fallen due. */
  const pass = async (ms) => {
    server.clock.advance(ms);
    await server.tick();
  };
  return { server, world, ana, pass };
};

export const statusAndError = ({ status, body }) => [status, body.error];

export const bodiesOf = (rows) => rows.map(({ body }) => body);

/** A provider's exceptions so far, each as "type child". */
export const exceptionsOf = async ({ provider }) =>
  (await provider.get('/provider/inbox')).body.items
    .filter(({ kind }) => kind === 'exception')
    .map(({ data }) => `${data.type} ${data.childId}`);
