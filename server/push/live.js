import { requireUser } from "../auth/access.js";
import { findSession } from "../auth/sessions.js";
import { closeFor, socketRoute } from "./sockets.js";

export const LIVE_TOPIC = "live";
const PING_MS = 10_000;

/** `app.live`: sends an event to every open console. */
export const createLive = (bus) => ({
  send: (event, trx) => bus.publish(LIVE_TOPIC, event, trx),
});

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

  app.bus.subscribe(LIVE_TOPIC, (event) => {
    const text = JSON.stringify(event);
    for (const socket of tokens.keys()) socket.send(text);
  });

  // Sessions also expire, and are revoked by a command that this server may not hear.
  const checkSessions = () => {
    for (const [socket, token] of tokens)
      admit(token).catch((error) => closeFor(app, socket, error));
  };
  app.bus.subscribe("session.closed", checkSessions);
  const timer = setInterval(checkSessions, PING_MS).unref();
  app.addHook("onClose", async () => clearInterval(timer));
}
