import { isConnected } from "./netInfo";
import { standIn } from "./standIn";

// The server's own pings follow real time, so those of the fake clock are made here.
const PING_MS = 25_000;

let lastId = 0;

/** The phone's WebSocket, joined to the real server. Offline, it hears nothing and stays open. */
export default class Socket {
  static CONNECTING = 0;
  static OPEN = 1;
  static CLOSING = 2;
  static CLOSED = 3;
  static open = new Set();
  static blocked = false;

  id = ++lastId;
  readyState = Socket.CONNECTING;
  /** Everything that the app sent, parsed. */
  sent = [];
  /** Set this for a link that has died without closing. */
  silent = false;
  listeners = [];

  constructor(url) {
    this.url = url;
    Promise.resolve().then(() => this.connect());
  }

  connect() {
    if (this.readyState !== Socket.CONNECTING) return;
    if (!standIn.running || !isConnected() || Socket.blocked)
      return this.close(1006);
    const path = this.url.replace(/^\w+:\/\/[^/]+/, "");
    standIn.ask("openSocket", { id: this.id, path });
    this.readyState = Socket.OPEN;
    Socket.open.add(this);
    const ping = { type: "message", data: '{"type":"ping"}' };
    this.pings = setInterval(() => this.hear(ping), PING_MS);
    this.emit({ type: "open" });
  }

  addEventListener(type, listener) {
    this.listeners.push({ type, listener });
  }

  removeEventListener(type, listener) {
    this.listeners = this.listeners.filter(
      (entry) => entry.type !== type || entry.listener !== listener,
    );
  }

  emit(event) {
    Promise.resolve().then(() => {
      this[`on${event.type}`]?.(event);
      for (const { type, listener } of this.listeners)
        if (type === event.type) listener(event);
    });
  }

  hear(event) {
    if (!isConnected() || this.silent) return;
    if (event.type === "close") this.close(event.code);
    else this.emit(event);
  }

  send(text) {
    this.sent.push(JSON.parse(text));
    if (isConnected()) standIn.ask("sendOnSocket", { id: this.id, text });
  }

  /** Ends the connection without a word to the app, as the end of its process does. */
  drop() {
    this.readyState = Socket.CLOSED;
    clearInterval(this.pings);
    if (Socket.open.delete(this)) standIn.ask("closeSocket", { id: this.id });
  }

  close(code = 1000) {
    if (this.readyState === Socket.CLOSED) return;
    this.drop();
    this.emit({ type: "close", code });
  }
}

standIn.onSocketEvent(({ id, ...event }) => {
  for (const socket of Socket.open) if (socket.id === id) socket.hear(event);
});
