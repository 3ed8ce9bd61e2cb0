import { CommandError } from './CommandError.js';
import { SECOND } from '../../rules/durations.js';

const DEFAULT_URL = 'http://127.0.0.1:8080';
const DEFAULT_TIMEOUT_MS = 120 * SECOND;

/** A call that did not succeed. `status` is null when no reply came. */
class ProviderError extends CommandError {
  constructor(message, { status = null, code = null, retryAfter = null } = {}) {
    super(message);
    Object.assign(this, { status, code, retryAfter });
  }

  /** Whether the same call may succeed later. */
  get temporary() {
    return this.status === null || this.status >= 500;
  }
}

const parseAddress = (url) => {
  const address = URL.canParse(url) ? new URL(url) : null;
  if (!address || !/^https?:$/.test(address.protocol) || address.username) {
    throw new CommandError('SCHOOLBUS_URL must be an address such as https://bus.example.org');
  }
  return address.origin + address.pathname.replace(/\/+$/, '');
};

const noReply = (address, error) => {
  const cause =
    error.name === 'TimeoutError'
      ? 'it did not answer in time'
      : (error.cause?.code ?? error.cause?.message ?? error.message);
  return new ProviderError(
    `Cannot reach the server at ${address} (${cause}). Check that it runs, and SCHOOLBUS_URL.`
  );
};

const parseJson = (text) => {
  try {
    return JSON.parse(text);
  } catch {
    return undefined;
  }
};

const readReply = (address, { status, ok, headers }, text) => {
  if (status === 204) return null;
  const body = parseJson(text);
  if (ok && body !== undefined) return body;

  const details = {
    status,
    code: body?.error,
    retryAfter: Number(headers.get('retry-after')) || null,
  };
  const fail = (message) => new ProviderError(message, details);
  if (status === 401) throw fail(`The server at ${address} does not accept SCHOOLBUS_KEY.`);
  if (headers.has('location')) {
    throw fail(`${address} redirects to ${headers.get('location')}. Correct SCHOOLBUS_URL.`);
  }
  if (body?.error) throw fail(`The server refused: ${body.message} (${body.error})`);
  if (status >= 500) throw fail(`The server at ${address} is not available (HTTP ${status}).`);
  throw fail(`${address} is not a schoolbus server (HTTP ${status}). Check SCHOOLBUS_URL.`);
};

/**
 * A client of the provider API. Each verb resolves to the reply's body or throws a ProviderError.
 * Options: `query`, `signal` and `timeout` in milliseconds.
 */
export const createProviderClient = ({ url, key }) => {
  const address = parseAddress(url);

  const call = async (method, path, body, { query, signal, timeout = DEFAULT_TIMEOUT_MS } = {}) => {
    const deadline = AbortSignal.timeout(timeout);
    let response, text;
    try {
      response = await fetch(address + path + (query ? `?${new URLSearchParams(query)}` : ''), {
        method,
        headers: {
          authorization: `Bearer ${key}`,
          ...(body && { 'content-type': 'application/json' }),
        },
        body: body && JSON.stringify(body),
        // Following a redirect would turn a POST into a GET.
        redirect: 'manual',
        signal: signal ? AbortSignal.any([signal, deadline]) : deadline,
      });
      text = await response.text();
    } catch (error) {
      signal?.throwIfAborted();
      throw noReply(address, deadline.aborted ? deadline.reason : error);
    }
    return readReply(address, response, text);
  };

  return {
    address,
    get: (path, options) => call('GET', path, undefined, options),
    post: (path, body, options) => call('POST', path, body, options),
    patch: (path, body, options) => call('PATCH', path, body, options),
    delete: (path, options) => call('DELETE', path, undefined, options),
  };
};

/** The client that SCHOOLBUS_URL and SCHOOLBUS_KEY describe. */
export const clientFromEnv = (env = process.env) => {
  const key = env.SCHOOLBUS_KEY?.trim();
  if (!key) {
    throw new CommandError('Set SCHOOLBUS_KEY to the key that `schoolbus provider create` showed.');
  }
  if (!/^[!-~]+$/.test(key)) {
    throw new CommandError('SCHOOLBUS_KEY holds a space or a character that no key has.');
  }
  return createProviderClient({ url: env.SCHOOLBUS_URL?.trim() || DEFAULT_URL, key });
};
