import { runInThisContext } from 'node:vm';
import WebSocket from 'ws';

// The preset replaces `fetch` with one that needs a phone; Node's own is outside jest's sandbox.
const nodeFetch = runInThisContext('fetch');

/** The phone's connection. It reaches `serverUrl` alone, and notes any other address asked for. */
export const createRadio = (serverUrl) => {
  const sockets = new Set();
  const listeners = new Set();
  const radio = { online: true, strayRequests: [] };

  const connect = (url) => {
    const isOurs = new URL(url).host === new URL(serverUrl).host;
    if (!isOurs) radio.strayRequests.push(url);
    if (!isOurs || !radio.online) throw new TypeError('Network request failed');
    return url;
  };

  const report = (listener) =>
    listener({ isConnected: radio.online, type: radio.online ? 'wifi' : 'none' });

  return Object.assign(radio, {
    plugIn: () => {
      // Loading Expo installs its own `fetch`, so it goes first.
      require('expo');
      global.fetch = async (url, options) => nodeFetch(connect(url), options);
      global.WebSocket = class extends WebSocket {
        constructor(url) {
          super(connect(url));
          sockets.add(this);
        }
      };
      require('@react-native-community/netinfo').addEventListener.mockImplementation((listener) => {
        listeners.add(listener);
        report(listener);
        return () => listeners.delete(listener);
      });
    },

    setOnline: (online) => {
      radio.online = online;
      if (!online) sockets.forEach((socket) => socket.terminate());
      listeners.forEach(report);
    },
  });
};
