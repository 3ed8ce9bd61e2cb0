import { SECOND } from '../../../rules/durations.js';
import { serverUrl } from '../../platform/serverAddress';

const TIMEOUT_MS = 10 * SECOND;

/** For replies that can run to a megabyte. */
export const LONG_TIMEOUT_MS = 45 * SECOND;

export class ApiError extends Error {
  /** @param {string} code the server's `error`, or `network` when it was not the server's reply */
  constructor(code, { status = 0, retryAfter, reply } = {}) {
    super(reply?.message ?? code);
    Object.assign(this, { code, status, retryAfter, reply });
  }

  /** The server understood and said no, so asking again will not help. */
  get isRefusal() {
    return this.status >= 400 && this.status < 500 && ![401, 408, 429].includes(this.status);
  }
}

const exchange = async (method, path, { body, token, signal }) => {
  const response = await fetch(serverUrl() + path, {
    method,
    signal,
    headers: {
      ...(token && { Authorization: `Bearer ${token}` }),
      ...(body && { 'Content-Type': 'application/json' }),
    },
    body: body && JSON.stringify(body),
  });
  return { response, reply: response.status === 204 ? null : await response.json() };
};

/** One request. Anything that is not our server's JSON, such as a café's portal, is `network`. */
export const send = async (method, path, { timeoutMs = TIMEOUT_MS, signal, ...options } = {}) => {
  const controller = new AbortController();
  const abort = () => controller.abort();
  const timer = setTimeout(abort, timeoutMs);
  signal?.addEventListener('abort', abort);
  const { response, reply } = await exchange(method, path, {
    ...options,
    signal: controller.signal,
  })
    .catch(() => Promise.reject(new ApiError('network')))
    .finally(() => {
      clearTimeout(timer);
      signal?.removeEventListener('abort', abort);
    });
  if (response.ok) return reply;
  if (typeof reply?.error !== 'string') throw new ApiError('network');
  throw new ApiError(reply.error, {
    status: response.status,
    reply,
    retryAfter: reply.retryAfter ?? Number(response.headers.get('Retry-After')),
  });
};
