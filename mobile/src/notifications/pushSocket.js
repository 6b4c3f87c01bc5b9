import { build } from "~/device/build";

const FIRST_ANSWER_MS = 15_000;
// The server pings every 25 s, so this much silence is a dead link that never closed.
const SILENCE_MS = 60_000;

/**
 * Opens the server's push socket and says `hello`. `onLost` is called once, when it
 * closes or falls silent. Returns the function that closes it without that.
 */
export function openPushSocket(hello, { onItems, onReady, onLost }) {
  const socket = new WebSocket(
    `${build.serverUrl.replace(/^http/, "ws")}/push/socket`,
  );
  let timer = setTimeout(lose, FIRST_ANSWER_MS);

  function close() {
    clearTimeout(timer);
    socket.onopen = socket.onmessage = socket.onclose = null;
    socket.close();
  }

  function lose() {
    close();
    onLost();
  }

  socket.onopen = () => socket.send(JSON.stringify(hello));
  socket.onclose = lose;
  socket.onmessage = ({ data }) => {
    clearTimeout(timer);
    timer = setTimeout(lose, SILENCE_MS);
    const { type, items } = JSON.parse(data);
    if (type === "messages") onItems(items);
    if (type === "ready") onReady();
  };
  return close;
}
