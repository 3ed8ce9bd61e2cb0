// Past this much unsent data a phone is behind: it gets no positions, and is dropped at its heartbeat.
const BEHIND_BYTES = 64 * 1024;
const HOPELESS_BYTES = 4 * 1024 * 1024;

/** One phone's socket, and how far through its parent's feed it is. */
export class Connection {
  /** @type {import('./Subscriptions.js').Subscription[]} */
  subscriptions = [];
  /** Requests from the phone that are not yet answered. */
  requests = null;

  constructor(webSocket, socket, { id, sessionId, feedSeq }) {
    this.webSocket = webSocket;
    this.socket = socket;
    this.parentId = id;
    this.sessionId = sessionId;
    this.seq = feedSeq;
    this.auditedSeq = feedSeq;
  }

  /** The parent's latest number, as far as this node knows. */
  get latestSeq() {
    return Math.max(this.seq, this.auditedSeq);
  }

  get isOpen() {
    return this.webSocket.readyState === this.webSocket.OPEN;
  }

  get isBehind() {
    return this.socket.writableLength > BEHIND_BYTES;
  }

  send(kind, data) {
    this.webSocket.send(JSON.stringify({ kind, data }));
  }

  /** Sends, in one write, those of the parent's frames that this phone has not had. */
  sendNumbered(frames) {
    if (this.socket.writableLength > HOPELESS_BYTES) return this.webSocket.terminate();
    this.socket.cork();
    for (const { seq, json } of frames) {
      if (seq <= this.seq) continue;
      this.webSocket.send(json);
      this.seq = seq;
    }
    this.socket.uncork();
  }

  /** Writes a whole WebSocket frame that is given as Latin-1 text, unless the phone is behind. */
  sendDroppable(wireFrame) {
    if (this.isOpen && !this.isBehind) this.socket.write(wireFrame, 'latin1');
  }
}
