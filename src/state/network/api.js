import { ApiError, send } from './http.js';
import { offlineAtom } from '../atoms/connection.js';
import { store } from '../store.js';

let current = null;

/** Signs the calls that follow. `onEnded` is told when the server no longer knows the session. */
export const openApi = (tokens, onEnded) => {
  current = { ...tokens, onEnded, controller: new AbortController(), renewal: null };
};

/** Calls under way fail from here on, so that no late reply reaches the next parent. */
export const closeApi = () => {
  current?.controller.abort();
  current = null;
};

/** @returns {{parentId: string, refreshToken: string, accessToken?: string} | null} */
export const currentSession = () => current;

const sendIn = async (session, method, path, options) => {
  const outcome = await send(method, path, { ...options, signal: session.controller.signal }).then(
    (reply) => ({ reply }),
    (error) => ({ error })
  );
  if (session !== current) throw new ApiError('signed_out');
  store.set(offlineAtom, outcome.error?.code === 'network');
  if (outcome.error) throw outcome.error;
  return outcome.reply;
};

const renew = async (session) => {
  try {
    const body = { refreshToken: session.refreshToken };
    session.accessToken = (await sendIn(session, 'POST', '/auth/refresh', { body })).accessToken;
  } catch (error) {
    if (error.status === 401) session.onEnded();
    // The call that waits on this was never judged, so it must not pass for a refusal.
    throw error.isRefusal ? new ApiError('network') : error;
  } finally {
    session.renewal = null;
  }
};

/** Everyone who met the same dead token shares one refresh. */
const tokenOtherThan = async (session, deadToken) => {
  if (session.accessToken === deadToken) await (session.renewal ??= renew(session));
  return session.accessToken;
};

/** A signed-in call. Rejects with an ApiError. */
export const request = async (method, path, options) => {
  const session = current;
  if (!session) throw new ApiError('signed_out');
  const token = await tokenOtherThan(session, undefined);
  const attempt = (bearer) => {
    if (session !== current) throw new ApiError('signed_out');
    return sendIn(session, method, path, { ...options, token: bearer });
  };
  try {
    return await attempt(token);
  } catch (error) {
    if (error.status !== 401) throw error;
    return attempt(await tokenOtherThan(session, token));
  }
};

export const get = (path, options) => request('GET', path, options);
