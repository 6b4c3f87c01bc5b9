import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { aRequest } from "../assistance/testing.js";
import { readConfig } from "../config.js";
import { withDatabase } from "../db/connect.js";
import { freshEnvironment } from "../testing/environment.js";
import { runCli } from "../testing/processes.js";
import { startTestApp } from "../testing/testApp.js";

const NUMBERS = {
  anne: "+33639980001",
  yann: "+33639980002",
  eve: "+33639980003",
};

test("deleting an account, or an administrator's command, erases one person's number from closed cases", async (t) => {
  const { db, env, call, signIn, signInOperator, newInstallation } =
    await startTestApp(t);
  const operator = await signInOperator();
  const users = {};
  for (const [name, callbackNumber] of Object.entries(NUMBERS)) {
    users[name] = await signIn(`${name}@example.com`);
    const body = aRequest({ callbackNumber });
    await call("POST", "/assistance", {
      as: [users[name], newInstallation()],
      body,
    });
    const closing = await call("PATCH", `/operator/assistance/${body.id}`, {
      as: operator,
      body: { status: "closed", outcome: "towed" },
    });
    assert.equal(closing.status, 200);
  }
  async function stillKnown() {
    const stored = JSON.stringify(
      await db.selectFrom("cases").selectAll().execute(),
    );
    return Object.keys(NUMBERS).filter((name) =>
      stored.includes(NUMBERS[name].slice(3)),
    );
  }

  await call("DELETE", "/account", { as: users.anne });
  assert.deepEqual(await stillKnown(), ["yann", "eve"]);
  const { stdout } = await runCli(["erase-contact", "06 39 98 00 02"], env);
  assert.match(stdout, /Closed cases erased: 1/);
  assert.deepEqual(await stillKnown(), ["eve"]);
  await runCli(["erase-contact", "Eve@example.com"], env);
  assert.deepEqual(await stillKnown(), []);
});

test("a token that was given up offline can be revoked later, by whoever has it", async (t) => {
  const { call, signIn } = await startTestApp(t);
  const [first, second] = [await signIn(), await signIn()];
  await call("POST", "/auth/revoke", { body: { token: first.token } });
  assert.equal((await call("GET", "/auth/me", { as: first })).status, 401);
  assert.equal((await call("GET", "/auth/me", { as: second })).status, 200);
});

test("a command refuses a database that no service has used, and makes none", async (t) => {
  const { env, remove } = await freshEnvironment();
  t.after(remove);
  async function assertRefused(...command) {
    const { code, stderr } = await runCli(command, env);
    assert.equal(code, 1);
    assert.match(stderr, /no service has used/);
  }
  await assertRefused("operator", "add", "anne@example.com");
  assert.deepEqual(await readdir(env.DATA_DIR), []);

  // Earlier releases left such a database behind.
  await withDatabase(readConfig(env), () => {});
  await assertRefused("backup", join(env.DATA_DIR, "backup.sqlite"));
});
