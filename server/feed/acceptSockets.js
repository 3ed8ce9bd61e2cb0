import { STATUS_CODES } from 'node:http';
import { WebSocketServer } from 'ws';

import { Connection } from './Connection.js';
import { receiveFrame } from './socketRequests.js';
import { SECOND } from '../../rules/durations.js';
import { authenticateInformedParent } from '../auth/sessions.js';
import { refusalBody, toRefusal } from '../http/errorReplies.js';
import { notFound } from '../refusals.js';

const MAX_FRAME_BYTES = 4096;
const GOING_AWAY = 1001;

const refuse = (socket, refusal) => {
  const body = JSON.stringify(refusalBody(refusal));
  const head = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    'Connection: close',
    'Content-Type: application/json',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  socket.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => socket.destroy());
};

const ignore = () => {};

/**
 * Serves `/ws` beside Fastify, not through it, so that an open socket keeps no request object
 * alive. For the same reason every socket shares the same listeners.
 *
 * @returns {() => void} closes every socket and refuses new ones
 */
export const acceptSockets = (httpServer, context, onParentConnected) => {
  const { hub, log } = context;
  const sockets = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: MAX_FRAME_BYTES,
    closeTimeout: 2 * SECOND,
  });

  function onMessage(bytes) {
    receiveFrame(context, this.connection, bytes);
  }
  function onClose() {
    hub.remove(this.connection);
  }

  httpServer.on('upgrade', async (request, socket, head) => {
    socket.on('error', ignore);
    try {
      const [path, query] = request.url.split('?');
      if (path !== '/ws') throw notFound('route');
      const token = new URLSearchParams(query).get('token') ?? '';
      const parent = await authenticateInformedParent(context, token);
      sockets.handleUpgrade(request, socket, head, (webSocket) => {
        webSocket.connection = new Connection(webSocket, socket, parent);
        webSocket.on('message', onMessage).on('close', onClose).on('error', ignore);
        hub.add(webSocket.connection);
        onParentConnected?.(parent.externalId);
      });
    } catch (error) {
      refuse(socket, toRefusal(error, log));
    }
  });

  return () => {
    sockets.close();
    for (const { webSocket } of hub.connections) webSocket.close(GOING_AWAY);
  };
};
