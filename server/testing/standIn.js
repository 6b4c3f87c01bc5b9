import { once } from "node:events";
import { createServer } from "node:http";
import { setTimeout as sleep } from "node:timers/promises";
import { startNoaa } from "../weather/testing/noaa.js";
import { startTestApp } from "./testApp.js";

const matches = ({ method, path, times }, request) =>
  times > 0 &&
  (!method || method === request.method) &&
  (path instanceof RegExp
    ? path.test(request.path)
    : !path || path === request.path);

/**
 * The real service, in memory and with the demo records, behind a door that can misbehave.
 * It has everything that `startTestApp` gives, and:
 * - `fault({ method, path, times, delayMs, status, dropReply })`: `path` is a string or a RegExp,
 *   and `times` is unlimited unless given. `dropReply` lets the server act, then cuts the line.
 * - `stop()` and `restart()`: unreachable, then back on the same port with the same data.
 * - `noaa`: its stand-in for NOAA.
 * - `requests`: the `{ method, path }` of everything that came to the door.
 */
export async function startStandIn({ env, ...options } = {}) {
  const noaa = await startNoaa();
  const service = await startTestApp(null, {
    inMemory: true,
    env: { ...noaa.env, ...env },
    ...options,
  });
  const { app } = service;
  const requests = [];
  const connections = new Set();
  let faults = [];

  const door = createServer(async (request, response) => {
    const seen = { method: request.method, path: request.url.split("?")[0] };
    requests.push(seen);
    const fault = faults.find((candidate) => matches(candidate, seen));
    if (!fault) return app.routing(request, response);

    fault.times -= 1;
    if (fault.delayMs) await sleep(fault.delayMs, null, { ref: false });
    if (fault.status) {
      response.writeHead(fault.status, { "content-type": "application/json" });
      return response.end(
        JSON.stringify({ message: `The stand-in answers ${fault.status}.` }),
      );
    }
    if (fault.dropReply)
      response.write = response.end = () => request.socket.destroy();
    app.routing(request, response);
  });
  door.keepAliveTimeout = app.server.keepAliveTimeout;
  door.on("upgrade", (...upgrade) => app.server.emit("upgrade", ...upgrade));
  door.on("connection", (socket) => {
    connections.add(socket);
    socket.on("close", () => connections.delete(socket));
  });

  const open = (port) => once(door.listen(port, "127.0.0.1"), "listening");
  async function stop() {
    const closed = new Promise((resolve) => door.close(resolve));
    for (const socket of connections) socket.destroy();
    await closed;
  }

  await open(0);
  const { port } = door.address();
  return {
    ...service,
    url: `http://127.0.0.1:${port}`,
    noaa,
    requests,
    fault: (fault) => void faults.push({ times: Infinity, ...fault }),
    clearFaults: () => void (faults = []),
    stop,
    restart: () => stop().then(() => open(port)),
    close: () => stop().then(service.close).then(noaa.close),
  };
}
