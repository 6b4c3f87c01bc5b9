import { once } from "node:events";
import { createServer, request as forward } from "node:http";
import { connect } from "node:net";
import { buffer } from "node:stream/consumers";

/**
 * A proxy that stands between a phone and its `servers`, which it uses in turn.
 * - `next(...fates)` decides what becomes of the next posts about a case: "drop" never reaches the
 *   server, "loseReply" does but is not answered, and "stall" is held until `release()`.
 * - `release()` lets the stalled posts reach the server, the latest first, even if the phone gave up on them.
 * - `cut()` breaks every connection and refuses new ones, until `mend()`.
 */
export async function startBadLink(servers) {
  const connections = new Set();
  const fates = [];
  const stalled = [];
  let isCut = false;
  let turn = 0;
  const nextServer = () => new URL(servers[turn++ % servers.length]);

  async function ask({ method, url, headers }, body) {
    const options = { method, headers, agent: false };
    const sent = forward(new URL(url, nextServer()), options).end(body);
    const [reply] = await once(sent, "response");
    return { reply, bytes: await buffer(reply) };
  }

  async function relay(request, response) {
    const body = await buffer(request);
    const fate = /^\/assistance(\/calls)?$/.test(request.url) && fates.shift();
    if (fate === "drop") return response.destroy();
    if (fate === "stall") return stalled.push(() => ask(request, body));
    const { reply, bytes } = await ask(request, body);
    if (fate === "loseReply") return response.destroy();
    response.writeHead(reply.statusCode, reply.headers).end(bytes);
  }

  const proxy = createServer((request, response) =>
    relay(request, response).catch(() => response.destroy()),
  );
  proxy.on("connection", (socket) => {
    if (isCut) return socket.destroy();
    connections.add(socket);
    socket.on("close", () => connections.delete(socket));
  });
  proxy.on("upgrade", ({ url, headers }, socket) => {
    const { port, hostname } = nextServer();
    const far = connect(port, hostname);
    const lines = Object.entries(headers).map((pair) => pair.join(": "));
    far.write([`GET ${url} HTTP/1.1`, ...lines, "", ""].join("\r\n"));
    for (const [from, to] of [
      [socket, far],
      [far, socket],
    ]) {
      from.pipe(to);
      from.on("error", () => to.destroy()).on("close", () => to.destroy());
    }
  });
  await once(proxy.listen(0, "127.0.0.1"), "listening");

  function cut() {
    isCut = true;
    for (const socket of connections) socket.destroy();
  }

  return {
    url: `http://127.0.0.1:${proxy.address().port}`,
    next: (...more) => void fates.push(...more),
    stalledCount: () => stalled.length,
    async release() {
      while (stalled.length > 0) await stalled.pop()();
    },
    cut,
    mend: () => void (isCut = false),
    close() {
      cut();
      return once(proxy.close(), "close");
    },
  };
}
