import { currentSession, get } from './api.js';
import { SECOND } from '../../../rules/durations.js';
import { HEARTBEAT_MS } from '../../../rules/limits.js';
import { serverUrl } from '../../platform/serverAddress';
import { retryDelay, tolerate } from '../tasks.js';

const SILENCE_MS = 2 * HEARTBEAT_MS + SECOND;
const HANDSHAKE_MS = 10 * SECOND;

/** The one socket. It keeps replacing itself from `connect` until `close`. */
export const createSocket = ({ onFrame, onUp, onDown }) => {
  let connection = null;
  let failures = 0;
  let timer;

  const close = () => {
    const socket = connection?.socket;
    clearTimeout(timer);
    connection = null;
    socket?.close();
  };

  const replaceLater = () => {
    close();
    onDown();
    timer = setTimeout(connect, retryDelay(failures++));
  };

  const expectFrameWithin = (ms) => {
    clearTimeout(timer);
    timer = setTimeout(replaceLater, ms);
  };

  const receive = ({ data }) => {
    expectFrameWithin(SILENCE_MS);
    const frame = JSON.parse(data);
    onFrame(frame);
    if (connection.up) {
      // Only a socket that lasted to a second heartbeat counts as a success.
      if (frame.kind === 'heartbeat') failures = 0;
      return;
    }
    connection.up = true;
    failures = Math.min(failures, 2);
    onUp();
  };

  const connect = async () => {
    close();
    const attempt = { socket: null, up: false };
    connection = attempt;
    const ifCurrent = (handler) => (event) => attempt === connection && handler(event);
    try {
      // A refused handshake gives no reason, so this call renews the token, or finds that the
      // session has ended. Where a network blocks sockets, it also keeps alerts coming.
      const cursor = await get('/me/cursor');
      if (attempt !== connection) return;
      onFrame({ kind: 'heartbeat', data: cursor });
      const token = encodeURIComponent(currentSession().accessToken);
      attempt.socket = new WebSocket(`${serverUrl().replace(/^http/, 'ws')}/ws?token=${token}`);
      attempt.socket.onmessage = ifCurrent(receive);
      attempt.socket.onclose = ifCurrent(replaceLater);
      attempt.socket.onerror = ifCurrent(replaceLater);
      expectFrameWithin(HANDSHAKE_MS);
    } catch (error) {
      tolerate(error);
      ifCurrent(replaceLater)();
    }
  };

  /** Dropped while the socket is down: `onUp` is the time to say it again. */
  const send = (kind, data) => {
    if (connection?.up) connection.socket.send(JSON.stringify({ kind, data }));
  };

  return { connect, close, send };
};
