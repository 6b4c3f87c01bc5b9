import { requireInstallation } from "../auth/access.js";
import { idOfSecret } from "../auth/secrets.js";
import {
  accountOf,
  addressOf,
  BATCH_SIZE,
  messagesAfter,
  PUSH_TOPIC,
} from "./messages.js";
import { closeFor, parseFrame, socketRoute } from "./sockets.js";

// Often enough for proxies and mobile carriers to keep the connection.
const PING_MS = 25_000;
// A phone has no budget of requests on its socket, so what it sends faster than this is refused.
const FRAMES_A_MINUTE = 120;

/** Answers what a phone sends after its greeting, such as a position. */
function answerFrames(app, socket, installationId) {
  let minute = { endsAt: 0 };
  socket.on("message", async (data) => {
    const frame = parseFrame(data);
    const { reply, handle } = app.push.frames.get(frame.type) ?? {};
    if (!handle) return;
    if (performance.now() > minute.endsAt)
      minute = { endsAt: performance.now() + 60_000, frames: 0 };
    minute.frames += 1;
    const answer =
      minute.frames > FRAMES_A_MINUTE
        ? { error: "rate_limited" }
        : await handle(installationId, frame).catch((err) => {
            if (!err.details) app.log.error({ err }, "frame failed");
            return { error: err.details?.code ?? "unavailable" };
          });
    socket.send(JSON.stringify({ ...reply(frame), ...answer }));
  });
}

/**
 * The phones' socket. A phone's reader sends whatever the database holds past its cursor, when it
 * connects and whenever an event wakes it. An event that carries its message saves it that reading.
 */
export function servePhones(app) {
  const readers = new Map();

  function follow(reader, addresses) {
    for (const address of reader.addresses) {
      readers.get(address).delete(reader);
      if (readers.get(address).size === 0) readers.delete(address);
    }
    reader.addresses =
      reader.socket.readyState === reader.socket.OPEN ? addresses : [];
    for (const address of reader.addresses)
      readers.set(address, (readers.get(address) ?? new Set()).add(reader));
  }

  function send(reader, items) {
    reader.cursor = items.at(-1).id;
    reader.socket.send(JSON.stringify({ type: "messages", items }));
  }

  async function sendNew(reader) {
    const { installationId, cursor } = reader;
    // Asked each time, so that nothing reaches a phone whose user has signed out.
    const account = await accountOf(app.db, installationId);
    follow(
      reader,
      [{ installationId }, account].filter(Boolean).map(addressOf),
    );
    const items = await messagesAfter(app.db, {
      installationId,
      account,
      cursor,
    });
    if (items.length === 0) return;
    reader.behind ||= items.length === BATCH_SIZE;
    send(reader, items);
  }

  async function wake(reader) {
    reader.behind = true;
    if (reader.reading) return;
    reader.reading = true;
    try {
      while (reader.behind) {
        reader.behind = false;
        await sendNew(reader);
      }
    } catch (error) {
      closeFor(app, reader.socket, error);
    }
    reader.reading = false;
  }

  // Events come in the order of their commits, so a reader that is idle has missed nothing before `item`.
  function hear(reader, item) {
    if (!item || reader.reading) wake(reader);
    else if (item.id > reader.cursor) send(reader, [item]);
  }

  app.bus.subscribe(PUSH_TOPIC, ({ address, item }) => {
    for (const reader of [...(readers.get(address) ?? [])]) hear(reader, item);
  });

  socketRoute(app, "/push/socket", {
    pingMs: PING_MS,
    async greet(socket, { installation, cursor }) {
      const installationId = idOfSecret(installation);
      requireInstallation(installationId);
      const reader = {
        socket,
        installationId,
        cursor: Number.isSafeInteger(cursor) ? cursor : 0,
        addresses: [],
      };
      socket.on("close", () => follow(reader, []));
      follow(reader, [addressOf(reader)]);
      answerFrames(app, socket, installationId);
      await wake(reader);
      socket.send(JSON.stringify({ type: "ready" }));
    },
  });
}
