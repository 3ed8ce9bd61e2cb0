import { SECOND } from '../../rules/durations.js';

export const GATEWAY_TIMEOUT_MS = 10 * SECOND;

/** Makes `sendSms` for the operator's gateway. Its errors hold neither the number nor the text. */
export const createGateway = (urlTemplate) => {
  // fetch refuses a URL with a user and password in it, so they go in a header.
  const { username, password } = new URL(urlTemplate);
  const login = Buffer.from(decodeURIComponent(`${username}:${password}`)).toString('base64');
  const headers = username ? { authorization: `Basic ${login}` } : {};

  return async (sms) => {
    const url = new URL(
      urlTemplate.replace(/\{(to|text)\}/g, (match, name) => encodeURIComponent(sms[name]))
    );
    Object.assign(url, { username: '', password: '' });
    const response = await fetch(url, {
      headers,
      redirect: 'manual',
      signal: AbortSignal.timeout(GATEWAY_TIMEOUT_MS),
    });
    await response.body?.cancel();
    if (!response.ok) {
      throw Object.assign(new Error(`The SMS gateway answered ${response.status}.`), {
        status: response.status,
      });
    }
  };
};
