import { SECOND } from '../../rules/durations.js';

const PATIENCE_MS = 15 * SECOND;

/**
 * Makes a function that closes the server once its requests are answered. Left alone, Node would
 * also wait for connections that are kept alive or that never sent anything.
 */
export const createDrain = (app) => {
  let underWay = 0;
  const onAnswered = () => (underWay -= 1);
  app.server.on('request', (request, response) => {
    underWay += 1;
    response.on('close', onAnswered);
  });

  return async () => {
    const deadline = performance.now() + PATIENCE_MS;
    const sweep = setInterval(() => {
      if (underWay === 0 || performance.now() > deadline) app.server.closeAllConnections();
    }, SECOND / 20);
    await app.close();
    clearInterval(sweep);
  };
};
