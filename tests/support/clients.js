import { once } from 'node:events';
import WebSocket from 'ws';

import { waitFor } from './waitFor.js';
import { NOTICE_VERSION } from '../../rules/notice.js';

/** `get`, `post` and so on, each giving `{status, body, headers}`. */
export const httpClient = (baseUrl, token) => {
  const client = {
    token,
    call: async (method, path, body, headers) => {
      const response = await fetch(baseUrl + path, {
        method,
        body: body === undefined ? undefined : JSON.stringify(body),
        headers: {
          'content-type': 'application/json',
          // A kept connection would break across the tests' restarts.
          connection: 'close',
          ...(client.token && { authorization: `Bearer ${client.token}` }),
          ...headers,
        },
      });
      const isJson = response.headers.get('content-type')?.includes('json');
      return {
        status: response.status,
        headers: response.headers,
        body: await (isJson ? response.json() : response.text()),
      };
    },
  };
  for (const verb of ['get', 'post', 'put', 'patch', 'delete']) {
    client[verb] = (...rest) => client.call(verb.toUpperCase(), ...rest);
  }
  return client;
};

/** An open socket that keeps every frame. Rejects, with the status, if it is refused. */
export const openSocket = async (baseUrl, token) => {
  const webSocket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws?token=${token}`);
  const frames = [];
  const socket = {
    webSocket,
    frames,
    closed: new Promise((resolve) => webSocket.on('close', resolve)),
    send: (kind, data) => webSocket.send(JSON.stringify({ kind, data })),
    of: (kind) => frames.filter((frame) => frame.kind === kind).map(({ data }) => data),
    next: (kind, matches = () => true) =>
      waitFor(() => socket.of(kind).find(matches), `a ${kind} frame ${matches}`),
    /** Resolves once the server has answered all that was sent before. */
    flush: async () => {
      const rideId = `flush ${frames.length}`;
      socket.send('subscribe', { rideId });
      await socket.next('error', (data) => data.rideId === rideId);
    },
  };
  webSocket.on('message', (bytes) => frames.push(JSON.parse(bytes))).on('error', () => {});
  await once(webSocket, 'open');
  await socket.next('heartbeat');
  return socket;
};

/** Signs in by SMS. The client renews its access token when the clock has outrun it. */
export const signIn = async ({ url, sms }, phone, { acceptNotice = true } = {}) => {
  const anyone = httpClient(url);
  await anyone.post('/auth/code', { phone });
  const { status, body: tokens } = await anyone.post('/auth/verify', {
    phone,
    code: sms.codeFor(phone),
  });
  if (status !== 200) throw new Error(`Sign-in failed: ${JSON.stringify(tokens)}`);

  const client = httpClient(url, tokens.accessToken);
  const callOnce = client.call;
  client.call = async (...words) => {
    const reply = await callOnce(...words);
    if (reply.status !== 401) return reply;
    client.token = (
      await anyone.post('/auth/refresh', { refreshToken: tokens.refreshToken })
    ).body.accessToken;
    return callOnce(...words);
  };
  if (acceptNotice) {
    await client.post('/me/notice', { version: NOTICE_VERSION, adult: true, language: 'en' });
  }
  return Object.assign(client, {
    tokens,
    connect: async () => {
      await client.get('/me');
      return openSocket(url, client.token);
    },
  });
};
