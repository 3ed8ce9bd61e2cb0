import WebSocket from 'ws';

/** The phone's way to the real server, which a test can cut, slow or tamper with. */
export const createRadio = () => {
  const radio = {
    /** `METHOD /path` of each request that the app tried. */
    requests: [],
    underWay: 0,
    sockets: [],
    connected: true,
    /** Handles a request in place of the network; `forward` sends it on. */
    intercept: (_name, forward) => forward(),
    /** Given a frame and its socket, whether it reaches the app. */
    lets: () => true,

    cut: () => {
      radio.connected = false;
      radio.dropSockets();
    },
    dropSockets: () => radio.sockets.forEach((socket) => socket.terminate()),

    /** The server gets the next such request, and its reply never comes back. */
    loseNextReplyTo: (start) => {
      const { intercept } = radio;
      radio.intercept = async (name, forward) => {
        if (!name.startsWith(start)) return intercept(name, forward);
        radio.intercept = intercept;
        await forward();
        throw new TypeError('Network request failed');
      };
    },

    count: (name) => radio.requests.filter((request) => request.startsWith(name)).length,

    fetch: (url, options) => {
      const { pathname, search } = new URL(url);
      const name = `${options.method} ${pathname}${search}`;
      radio.requests.push(name);
      radio.underWay += 1;
      const forward = async () => {
        const response = await fetch(url, options);
        return new Response((await response.text()) || null, response);
      };
      return new Promise((resolve, reject) => {
        if (!radio.connected) throw new TypeError('Network request failed');
        options.signal.addEventListener('abort', () => reject(new Error('Aborted')));
        Promise.resolve(radio.intercept(name, forward)).then(resolve, reject);
      }).finally(() => setImmediate(() => (radio.underWay -= 1)));
    },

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
