// The stand-in server in a worker thread, for the app's Jest tests. They run on fake timers and
// block on each command (see mobile/testing/standInThread.js), so the server follows their clock.
import { mock } from "node:test";
import { setImmediate, setTimeout as sleep } from "node:timers/promises";
import { workerData } from "node:worker_threads";
import { aPicture, asUpload } from "../claims/testing.js";
import { importRegister } from "../policies/importing.js";
import { alertReply } from "../weather/testing/noaa.js";
import { startStandIn } from "./standIn.js";

// More turns of the event loop than it takes for a push to reach a socket.
const QUIET_TURNS = 10;

const { port, answered } = workerData;
const sockets = new Map();
let standIn;
let socketEvents = [];

const COMMANDS = {
  async start(options) {
    await standIn?.close();
    sockets.clear();
    standIn = await startStandIn(options);
  },

  async request({ hasPhoto, ...request }) {
    if (hasPhoto) {
      const upload = await asUpload(await aPicture(8, 6).jpeg().toBuffer());
      request.body = upload.body;
      Object.assign(request.headers, upload.headers);
    }
    const { statusCode, headers, rawPayload } =
      await standIn.app.inject(request);
    return { status: statusCode, headers, bytes: rawPayload };
  },

  async openSocket({ id, path }) {
    const socket = await standIn.app.injectWS(path, {
      socket: { remoteAddress: "127.0.0.1" },
    });
    sockets.set(id, socket);
    socket.on("message", (data) =>
      socketEvents.push({ id, type: "message", data: String(data) }),
    );
    socket.on("close", (code) =>
      socketEvents.push({ id, type: "close", code }),
    );
  },
  sendOnSocket: ({ id, text }) => void sockets.get(id)?.send(text),
  closeSocket: ({ id }) => void sockets.get(id)?.terminate(),

  async forecast({ weather, alerts = [] }) {
    if (weather) standIn.noaa.weatherAt = () => weather;
    standIn.noaa.alerts = () => alertReply(...alerts);
    const ask = () => standIn.call("GET", "/weather?lat=0&lon=0");
    while ((await ask()).body.code === "downloading") await sleep(10);
  },

  async push(message) {
    const devices = standIn.db.selectFrom("devices").select("id");
    for (const { id } of await devices.execute())
      await standIn.app.push.send({ installationId: id }, message);
  },

  importRegister: (csv) =>
    importRegister(standIn.app, [Buffer.from(csv)], { actor: "test" }),
  signInOperator: (email) => standIn.signInOperator(email),
  codeFor: (email) => standIn.codeFor(email),
  rows: (table) => standIn.db.selectFrom(table).selectAll().execute(),
  clearTable: async (table) =>
    void (await standIn.db.deleteFrom(table).execute()),
};

mock.timers.enable({ apis: ["Date"] });

port.on("message", async ({ command, argument, now }) => {
  mock.timers.setTime(now);
  const reply = {};
  try {
    reply.result = await COMMANDS[command](argument);
    for (let turn = 0; turn < QUIET_TURNS; turn += 1) await setImmediate();
  } catch (error) {
    reply.error = error.stack;
  }
  port.postMessage({ ...reply, socketEvents });
  socketEvents = [];
  Atomics.store(answered, 0, 1);
  Atomics.notify(answered, 0);
});
