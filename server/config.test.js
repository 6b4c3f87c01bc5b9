import assert from "node:assert/strict";
import { writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { realProfile } from "#core/insurer/testing.js";
import { readConfig, SETTINGS } from "./config.js";
import { freshEnvironment } from "./testing/environment.js";
import { runCli } from "./testing/processes.js";
import { startTestApp } from "./testing/testApp.js";

const DEMO_FILE = fileURLToPath(
  new URL("../core/insurer/demo.json", import.meta.url),
);
const SMTP_URL = "smtp://127.0.0.1:9";

async function withRealProfile(t) {
  const { env, remove } = await freshEnvironment();
  t.after(remove);
  const INSURER_FILE = join(env.DATA_DIR, "insurer.json");
  // With the byte-order mark that Windows editors add.
  await writeFile(INSURER_FILE, `\uFEFF${JSON.stringify(realProfile())}`);
  return { env, INSURER_FILE };
}

test("with no settings, or empty ones, it is a demo on loopback", () => {
  const { host, port, demo, rateLimitPerMinute, databaseUrl } = readConfig({
    PORT: "",
    DATABASE_URL: " ",
  });
  assert.deepEqual(
    [host, port, demo, rateLimitPerMinute, databaseUrl],
    ["127.0.0.1", 8080, true, 300, undefined],
  );
});

test("a wrong setting is named, and a password in it is not repeated", () => {
  for (const [name, value] of [
    ["PORT", "eighty"],
    ["PORT", "70000"],
    ["RATE_LIMIT_PER_MINUTE", "0"],
    ["POSITION_RETENTION_DAYS", "1.5"],
    ["DATABASE_URL", "mysql://desk:hunter2@127.0.0.1/db"],
    ["SMTP_URL", "desk:hunter2@127.0.0.1"],
    ["MAIL_FROM", "the desk"],
    ["NOAA_GFS_URL", "127.0.0.1"],
    ["NOAA_WAVE_PATH", "waves.grib2"],
    ["TRUST_PROXY", "true"],
    ["TRUST_PROXY", "192.0.2.0/33"],
    ["LOG_LEVEL", "loud"],
    ["INSURER_FILE", "no-such-file.json"],
    ["INSURER_FILE", fileURLToPath(import.meta.url)],
  ])
    assert.throws(
      () => readConfig({ [name]: value }),
      ({ message }) =>
        message.startsWith(`${name}: `) && !message.includes("hunter2"),
    );
});

test("production needs a real profile and a mail server", async (t) => {
  const { INSURER_FILE } = await withRealProfile(t);
  const production = (env) => () =>
    readConfig({ NODE_ENV: "production", ...env });
  assert.throws(production({ SMTP_URL }), /^Error: INSURER_FILE must be set/);
  assert.throws(production({ INSURER_FILE }), /^Error: SMTP_URL must be set/);
  assert.throws(
    production({ SMTP_URL, INSURER_FILE: DEMO_FILE }),
    /INSURER_FILE: .*demo/,
  );
  assert.equal(production({ SMTP_URL, INSURER_FILE })().demo, false);
});

test("a real server has no demo operator, refuses a demo app, and its database refuses the demo", async (t) => {
  const { env, INSURER_FILE } = await withRealProfile(t);
  const { call, signIn, close } = await startTestApp(t, {
    env: { ...env, INSURER_FILE },
  });
  assert.equal((await signIn("operator@example.com")).user.operator, false);
  const { status, body } = await call("POST", "/assistance", {
    headers: { "x-demo": "1" },
    body: {},
  });
  assert.deepEqual([status, body.code], [403, "demo_refused"]);
  await close();
  await assert.rejects(
    startTestApp(t, { env }),
    /INSURER_FILE: this database belongs to an insurer/,
  );
});

test("a demo's database is refused to a real server", async (t) => {
  const { env, INSURER_FILE } = await withRealProfile(t);
  await (await startTestApp(t, { env })).close();
  await assert.rejects(
    startTestApp(t, { env: { ...env, INSURER_FILE } }),
    /INSURER_FILE: this database holds demo/,
  );
});

test("serve stops on a setting that turns out wrong, and --help lists them all", async (t) => {
  const { app, env } = await startTestApp(t);
  await app.listen({ host: "127.0.0.1", port: 0 });
  const wrong = {
    PORT: `${app.server.address().port}`,
    DATABASE_URL: "postgres://127.0.0.1:9/none",
  };
  for (const [name, value] of Object.entries(wrong)) {
    const { code, stderr } = await runCli(["serve"], { ...env, [name]: value });
    assert.deepEqual([code, stderr.split(":")[0]], [1, name]);
  }

  const { stdout } = await runCli(["--help"]);
  for (const [name] of SETTINGS) assert.ok(stdout.includes(name), name);
});
