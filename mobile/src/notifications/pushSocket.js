import ReconnectingWebSocket from "partysocket/ws";

import { build } from "~/device/build";

// The server pings every 25 s, so this much silence is a dead link that never closed.
const SILENCE_MS = 60_000;

/**
 * The server's push socket, which reconnects by itself once `reconnect()` has opened it.
 * `hello()` resolves to its first message. `onBlocked` is called while it keeps failing.
 */
export function createPushSocket({ hello, onItems, onBlocked }) {
  // partysocket copies each message into a MessageEvent, which React Native does not make global.
  globalThis.MessageEvent ??= class extends Event {
    constructor(type, { data }) {
      super(type);
      this.data = data;
    }
  };
  const url = `${build.serverUrl.replace(/^http/, "ws")}/push/socket`;
  const socket = new ReconnectingWebSocket(url, null, {
    startClosed: true,
    connectionTimeout: 15_000,
    // Spread out, because every phone loses a restarted server at the same moment.
    minReconnectionDelay: 500 + Math.random() * 1000,
    reconnectionDelayGrowFactor: 2,
    maxReconnectionDelay: 30_000,
    maxEnqueuedMessages: 0,
  });
  let silence;

  function expectMore() {
    clearTimeout(silence);
    silence = setTimeout(() => socket.reconnect(), SILENCE_MS);
  }

  socket.onopen = async () => {
    expectMore();
    socket.send(JSON.stringify(await hello()));
  };
  socket.onmessage = ({ data }) => {
    expectMore();
    const { type, items } = JSON.parse(data);
    if (type === "messages") onItems(items);
  };
  socket.onclose = () => {
    clearTimeout(silence);
    if (socket.retryCount > 1) onBlocked();
  };
  return socket;
}
