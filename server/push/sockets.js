import { BUS_LOST } from "./bus.js";

const HELLO_TIMEOUT_MS = 10_000;
const TRY_AGAIN_LATER = 1013;
const PING = JSON.stringify({ type: "ping" });

/** Closes with 4000 plus the HTTP status for a refusal, and with "try again later" for anything else. */
export function closeFor(app, socket, error) {
  const refused = error.statusCode < 500;
  if (!refused) app.log.error({ err: error }, "socket failed");
  socket.close(
    refused ? 4000 + error.statusCode : TRY_AGAIN_LATER,
    error.details?.code,
  );
}

/** A frame that is not JSON is an empty one, which gets no further than any other bad greeting. */
export function parseFrame(data) {
  try {
    return JSON.parse(data) ?? {};
  } catch {
    return {};
  }
}

/**
 * A WebSocket route whose client speaks first, with its credentials: browsers cannot set headers
 * on a socket, and a URL ends up in proxies' logs. `greet(socket, hello)` throws to refuse.
 *
 * A socket is open only while this server hears every event, so a client that is connected has
 * missed nothing. Pings are messages too, because browsers hide the protocol's own.
 */
export function socketRoute(app, url, { pingMs, greet }) {
  // Each socket, and whether it answered the last ping.
  const answered = new Map();

  const options = {
    websocket: true,
    config: { access: "public", budget: "sockets" },
    schema: { hide: true },
  };
  app.get(url, options, (socket) => {
    if (!app.bus.connected) return socket.close(TRY_AGAIN_LATER);
    const patience = setTimeout(() => socket.terminate(), HELLO_TIMEOUT_MS);
    answered.set(socket, true);
    socket.on("pong", () => answered.set(socket, true));
    socket.on("close", () => {
      clearTimeout(patience);
      answered.delete(socket);
    });
    socket.once("message", (data) => {
      clearTimeout(patience);
      greet(socket, parseFrame(data)).catch((error) =>
        closeFor(app, socket, error),
      );
    });
  });

  app.bus.subscribe(BUS_LOST, () => {
    for (const socket of answered.keys()) socket.close(TRY_AGAIN_LATER);
  });

  const heartbeat = setInterval(() => {
    for (const [socket, alive] of answered) {
      if (!alive) {
        socket.terminate();
        continue;
      }
      answered.set(socket, false);
      socket.ping();
      socket.send(PING);
    }
  }, pingMs).unref();
  app.addHook("onClose", async () => clearInterval(heartbeat));
}
