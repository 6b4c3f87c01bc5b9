import assert from "node:assert/strict";
import { execFileSync, spawnSync } from "node:child_process";
import { once } from "node:events";
import { request } from "node:http";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { aRequest } from "../assistance/testing.js";
import { freshEnvironment } from "../testing/environment.js";
import { eventually } from "../testing/eventually.js";
import { httpCaller } from "../testing/http.js";
import { spawnServer } from "../testing/processes.js";
import { connectConsole } from "../testing/sockets.js";
import { startTestApp } from "../testing/testApp.js";

async function startServer(t) {
  const beside = await startTestApp();
  const server = await spawnServer(beside.env);
  t.after(() => server.stop("SIGKILL").then(beside.close));
  const storedIds = async () =>
    (
      await beside.db.selectFrom("cases").select("id").orderBy("id").execute()
    ).map(({ id }) => id);
  return { ...beside, ...server, call: httpCaller(server.url), storedIds };
}

test("a shutdown finishes the request in hand, closes the sockets and exits with 0", async (t) => {
  const { url, call, stop, signInOperator, storedIds } = await startServer(t);
  const desk = connectConsole(url, await signInOperator());
  await desk.ready;
  const inHand = request(`${url}/assistance`, {
    method: "POST",
    headers: { "content-type": "application/json", expect: "100-continue" },
  });
  await once(inHand, "continue");

  const stopped = stop("SIGTERM");
  await desk.closed;
  inHand.end(JSON.stringify(aRequest({ id: "in-hand" })));
  const [response] = await once(inHand, "response");
  assert.equal(response.resume().statusCode, 201);
  assert.equal((await stopped).code, 0);
  assert.deepEqual(await storedIds(), ["in-hand"]);
  await assert.rejects(call("GET", "/health"));
});

const skip =
  (process.env.TEST_DATABASE_URL && "the disk is SQLite's") ||
  (spawnSync("prlimit", ["--version"]).error && "needs prlimit");

test(
  "while the disk takes no more, nothing is answered as stored; then the server recovers",
  { skip },
  async (t) => {
    const { pid, call, storedIds } = await startServer(t);
    const allowFiles = (bytes) =>
      execFileSync("prlimit", [`--pid=${pid}`, `--fsize=${bytes}:`]);
    const ask = async (id) =>
      (await call("POST", "/assistance", { body: aRequest({ id }) })).status;
    const healthIs = (status) =>
      eventually(async () => (await call("GET", "/health")).status === status);
    assert.equal(await ask("before"), 201);

    allowFiles(0);
    assert.deepEqual(
      await Promise.all([ask("during"), ask("lost")]),
      [503, 503],
    );
    assert.equal(
      (
        await call("POST", "/auth/code", {
          body: { email: "anne@example.com" },
        })
      ).status,
      503,
    );
    assert.equal((await call("GET", "/contacts")).status, 200);
    await healthIs(503);

    allowFiles("unlimited");
    await healthIs(200);
    assert.equal(await ask("during"), 201);
    assert.deepEqual(await storedIds(), ["before", "during"]);
  },
);

test(
  "on a full disk the server says why it cannot start",
  { skip },
  async (t) => {
    const { env, remove } = await freshEnvironment();
    t.after(remove);
    const cli = fileURLToPath(new URL("../cli.js", import.meta.url));
    // With no room at all it fails as it opens the database, and with a little as it migrates.
    for (const bytes of [0, 65_536]) {
      const { status, stderr } = spawnSync(
        "prlimit",
        [`--fsize=${bytes}`, process.execPath, cli, "serve"],
        {
          env: { ...process.env, ...env },
          encoding: "utf8",
          timeout: 60_000,
        },
      );
      assert.equal(status, 1);
      assert.match(
        stderr,
        /^DATA_DIR: the disk that holds .* is full.*Free some space/,
      );
    }
  },
);
