// Commands to the real server, which runs in a thread of its own and takes no time on the fake clock.
import createSignal from "~/device/createSignal";

const socketEvents = createSignal();

export const standIn = {
  running: false,
  onSocketEvent: socketEvents.listen,

  start(options) {
    if (!standIn.running) standIn.ask("start", options);
    standIn.running = true;
  },

  stop() {
    standIn.running = false;
  },

  /** Runs a command of server/testing/standInThread.js, and returns its result. */
  ask(command, argument) {
    if (!standIn.running && command !== "start")
      throw new Error("Call server.start() first.");
    const reply = global.askStandIn({ command, argument, now: Date.now() });
    if (reply.error) throw new Error(reply.error);
    reply.socketEvents.forEach(socketEvents.emit);
    return reply.result;
  },
};

/** Calls a route and returns `{ status, data, headers }`. A form's photo is replaced by a small real one. */
export function callRoute({ method, url, headers, body, binary }) {
  const hasPhoto = body instanceof FormData;
  const sent = Object.entries(headers).map(([name, value]) => [
    name.toLowerCase(),
    value,
  ]);
  const answer = standIn.ask("request", {
    method,
    url,
    headers: Object.fromEntries(
      sent.filter(([name]) => body || name !== "content-type"),
    ),
    ...(hasPhoto ? { hasPhoto } : { body }),
  });
  const text = Buffer.from(answer.bytes).toString();
  const isJson = text && /json/.test(answer.headers["content-type"]);
  let data = isJson ? JSON.parse(text) : text;
  if (binary) data = Uint8Array.from(answer.bytes).buffer;
  return { status: answer.status, headers: { ...answer.headers }, data };
}
