import ReconnectingWebSocket from "partysocket/ws";

import { build } from "~/device/build";

// The server pings every 25 s, so this much silence is a dead link that never closed.
const SILENCE_MS = 60_000;
const ANSWER_MS = 10_000;

/**
 * The server's push socket, which reconnects by itself once `reconnect()` has opened it.
 * `hello()` resolves to its first message. `onReady` is called each time that the server has
 * greeted it, and `onBlocked` while it keeps failing.
 */
export function createPushSocket({ hello, onItems, onReady, onBlocked }) {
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
  let ready = false;
  // What to call with the answer to each report under way, by its `seq`.
  const answers = new Map();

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
    const frame = JSON.parse(data);
    if (frame.type === "messages") onItems(frame.items);
    if (frame.type === "reported") answers.get(frame.report)?.(frame);
    if (frame.type !== "ready") return;
    ready = true;
    onReady();
  };
  socket.onclose = () => {
    clearTimeout(silence);
    ready = false;
    for (const answer of answers.values()) answer(null);
    if (socket.retryCount > 1) onBlocked();
  };

  const ask = (frame) =>
    new Promise((resolve) => {
      if (!ready) return resolve(null);
      // A socket that does not answer is dead, and closing it settles the question.
      const patience = setTimeout(() => socket.reconnect(), ANSWER_MS);
      answers.set(frame.seq, (answer) => {
        clearTimeout(patience);
        answers.delete(frame.seq);
        resolve(answer);
      });
      socket.send(JSON.stringify(frame));
    });

  return {
    ask,
    isReady: () => ready,
    reconnect: () => socket.reconnect(),
    close: () => socket.close(),
  };
}
