import { requireUser } from "../auth/access.js";
import { findSession } from "../auth/sessions.js";
import { closeFor, socketRoute } from "./sockets.js";

export const LIVE_TOPIC = "live";
const PING_MS = 10_000;
const MOVES_EVERY_MS = 1000;

/** `app.live`: sends events to every open console. */
export const createLive = (bus) => ({
  send: (event, trx) => bus.publish(LIVE_TOPIC, event, trx),
  sendEach: (events, trx, ifTooLarge) =>
    bus.publishEach(LIVE_TOPIC, events, trx, ifTooLarge),
});

/**
 * Passes events on to `send`, but positions at most once a second and together: each frame costs a
 * browser more than what is in it. Any other event first sends those that wait, so order is kept.
 */
function gatherMoves(send) {
  const waiting = new Map();
  let pause = null;

  function sendMoves() {
    if (waiting.size === 0) return;
    send({ type: "cases.moved", cases: [...waiting.values()] });
    waiting.clear();
    pause ??= setTimeout(() => {
      pause = null;
      sendMoves();
    }, MOVES_EVERY_MS).unref();
  }

  return (event) => {
    if (event.type === "case.moved") {
      waiting.set(event.case.id, event.case);
      if (!pause) sendMoves();
    } else {
      sendMoves();
      send(event);
    }
  };
}

/** The console's one socket. It says "ready" when the console should load afresh. */
export default async function liveRoutes(app) {
  const tokens = new Map();
  const admit = async (token) =>
    requireUser((await findSession(app.db, token))?.user, "operator");

  socketRoute(app, "/operator/live", {
    pingMs: PING_MS,
    async greet(socket, { token }) {
      await admit(token);
      if (socket.readyState !== socket.OPEN) return;
      tokens.set(socket, token);
      socket.on("close", () => tokens.delete(socket));
      socket.send(JSON.stringify({ type: "ready" }));
    },
  });

  function sendToAll(event) {
    if (tokens.size === 0) return;
    const text = JSON.stringify(event);
    for (const socket of tokens.keys()) socket.send(text);
  }
  app.bus.subscribe(LIVE_TOPIC, gatherMoves(sendToAll));

  // Sessions also expire, and are revoked by a command that this server may not hear.
  const checkSessions = () => {
    for (const [socket, token] of tokens)
      admit(token).catch((error) => closeFor(app, socket, error));
  };
  app.bus.subscribe("session.closed", checkSessions);
  const timer = setInterval(checkSessions, PING_MS).unref();
  app.addHook("onClose", async () => clearInterval(timer));
}
