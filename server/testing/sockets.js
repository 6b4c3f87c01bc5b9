import { once } from "node:events";
import WebSocket from "ws";

/**
 * Opens a socket and says `hello`. `frames` fills with what comes, pings aside;
 * `ready` resolves with whether it was let in, and `closed` with the close code.
 */
function connect(url, hello) {
  const socket = new WebSocket(url.replace(/^http/, "ws"));
  const frames = [];
  const closed = new Promise((resolve) => socket.on("close", resolve));
  socket.on("error", () => {});
  socket.on("open", () => socket.send(JSON.stringify(hello)));
  socket.on("message", (data) => {
    const frame = JSON.parse(data);
    if (frame.type === "ready") socket.emit("ready");
    else if (frame.type !== "ping")
      socket.emit("frame", frame, frames.push(frame));
  });
  const ready = Promise.race([
    once(socket, "ready").then(
      () => true,
      () => false,
    ),
    closed.then(() => false),
  ]);
  return { socket, frames, ready, closed };
}

/** A console's live socket. */
export const connectConsole = (url, { token }) =>
  connect(`${url}/operator/live`, { token });

/** A phone's push socket; `messages()` lists what it has received. */
export function connectPhone(url, { secret }, cursor) {
  const connection = connect(`${url}/push/socket`, {
    installation: secret,
    cursor,
  });
  return {
    ...connection,
    messages: () => connection.frames.flatMap(({ items }) => items),
  };
}
