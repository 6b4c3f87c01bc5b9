// Runs outside Jest's sandbox, so that one thread serves all the test files of a process.
const { join } = require("node:path");
const {
  MessageChannel,
  receiveMessageOnPort,
  Worker,
} = require("node:worker_threads");

const SERVER = join(__dirname, "../../server/testing/standInThread.js");
const PATIENCE_MS = 60_000;

const answered = new Int32Array(new SharedArrayBuffer(4));
let channel;

function startThread() {
  const { port1, port2 } = new MessageChannel();
  new Worker(SERVER, {
    workerData: { port: port2, answered },
    transferList: [port2],
    execArgv: ["--no-warnings"],
  }).unref();
  return port1;
}

/** Gives the server's thread a command, and blocks until it has answered. */
module.exports = function askStandIn(message) {
  channel ??= startThread();
  Atomics.store(answered, 0, 0);
  channel.postMessage(message);
  // The wake-up for the last answer can come late, so only the flag says that this one is there.
  while (Atomics.load(answered, 0) === 0)
    if (Atomics.wait(answered, 0, 0, PATIENCE_MS) === "timed-out")
      throw new Error(`The server did not answer "${message.command}".`);
  return receiveMessageOnPort(channel).message;
};
