import WebSocket from 'ws';

/** The phone's way to the real server, which a test can cut, slow or tamper with. */
export const createRadio = () => {
  const radio = {
    /** `METHOD /path` of each request that the app tried. */
    requests: [],
    sockets: [],
    connected: true,
    /** Handles a request in place of the network; `forward` sends it on. */
    intercept: (_name, forward) => forward(),
    /** Whether a frame reaches the app. */
    lets: (_frame, _socket) => true,

    cut: () => {
      radio.connected = false;
      radio.dropSockets();
    },
    dropSockets: () => radio.sockets.forEach((socket) => socket.terminate()),
    count: (name) => radio.requests.filter((request) => request.startsWith(name)).length,

    fetch: (url, options) =>
      new Promise((resolve, reject) => {
        const { pathname, search } = new URL(url);
        const name = `${options.method} ${pathname}${search}`;
        radio.requests.push(name);
        if (!radio.connected) throw new TypeError('Network request failed');
        options.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        Promise.resolve(radio.intercept(name, () => fetch(url, options))).then(resolve, reject);
      }),

    WebSocket: class extends WebSocket {
      constructor(url) {
        super(url);
        radio.sockets.push(this);
        this.on('error', () => {});
        if (!radio.connected) this.terminate();
      }

      emit(name, ...values) {
        if (name === 'message' && !radio.lets(JSON.parse(values[0]), this)) return false;
        return super.emit(name, ...values);
      }
    },
  };
  return radio;
};
