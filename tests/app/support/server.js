import { fork } from 'node:child_process';
import { once } from 'node:events';

/**
 * Starts the process that holds the real server. `call('world.event', 'boarded', ...)` runs that
 * function of tests/support there, and gives its result.
 */
export const forkServer = () => {
  const child = fork(require.resolve('./serverProcess.js'), { execArgv: [] });
  const exited = once(child, 'exit');
  let calls = 0;

  const call = (path, ...args) =>
    new Promise((resolve, reject) => {
      const id = ++calls;
      const receive = (reply) => {
        if (reply.id !== id) return;
        child.off('message', receive);
        return reply.error ? reject(new Error(reply.error)) : resolve(reply.result);
      };
      exited.then(() => reject(new Error(`The server exited during ${path}.`)));
      child.on('message', receive).send({ id, path, args });
    });

  const stop = () => {
    child.disconnect();
    return exited;
  };

  return { call, stop };
};
