// A sign-out made offline still has to reach the server, or its texts would go on.
import { deleteSecret, readSecret, writeSecret } from '../../platform/keychain';
import { send } from '../network/http.js';
import { createQueue, createTask, tolerate } from '../tasks.js';

const KEY = 'signOuts';

const inOrder = createQueue();

const readTokens = async () => (await readSecret(KEY)) ?? [];

const updateTokens = (change) =>
  inOrder(async () => {
    const tokens = change(await readTokens());
    await (tokens.length > 0 ? writeSecret(KEY, tokens) : deleteSecret(KEY));
  });

export const revocations = createTask(async () => {
  for (const token of await inOrder(readTokens)) {
    await send('POST', '/auth/signout', { token }).catch((error) => {
      if (error.status !== 401) throw error;
    });
    await updateTokens((tokens) => tokens.filter((other) => other !== token));
  }
});

/** Resolves once the sign-out is stored; it is delivered whenever the server can be reached. */
export const revoke = async (token) => {
  await updateTokens((tokens) => [...tokens, token]).catch(tolerate);
  revocations.run();
};
