import assert from "node:assert/strict";
import { readdir, readFile, stat, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";
import { aRequest } from "../assistance/testing.js";
import { readConfig } from "../config.js";
import { freshEnvironment } from "../testing/environment.js";
import { runCli } from "../testing/processes.js";
import { assertSameAnswers, useEverything } from "../testing/sample.js";
import { startTestApp } from "../testing/testApp.js";
import { backUp, restore } from "./backup.js";

async function newEnvironment(t, postgresUrl) {
  const { env, remove } = await freshEnvironment(postgresUrl);
  t.after(remove);
  return env;
}

async function succeeds(args, env) {
  const { code, stderr } = await runCli(args, env);
  assert.equal(code, 0, stderr);
}

test("a backup taken while requests arrive restores everything answered before it", async (t) => {
  const source = await startTestApp(t);
  const reads = (await useEverything(source)).filter(
    ({ path }) => path !== "/operator/assistance?view=all",
  );
  const ask = async () => {
    const { status, body } = await source.call("POST", "/assistance", {
      body: aRequest(),
    });
    assert.equal(status, 201);
    return body.id;
  };
  // More than one batch of the copy.
  const earlier = await Promise.all(Array.from({ length: 520 }, ask));

  const file = join(source.env.DATA_DIR, "backups", "monday.sqlite");
  let running = true;
  const backup = succeeds(["backup", file], source.env).finally(
    () => (running = false),
  );
  while (running) await ask();
  await backup;
  assert.deepEqual(await readdir(join(file, "..")), ["monday.sqlite"]);
  assert.equal((await stat(file)).mode & 0o077, 0);
  // A file in WAL mode, which this byte of its header tells, cannot be opened in a read-only folder.
  assert.equal((await readFile(file))[18], 1);

  const env = await newEnvironment(t);
  await succeeds(["restore", file], env);
  const restored = await startTestApp(t, { env });
  await assertSameAnswers(restored, reads);
  const stored = new Set(
    (await restored.db.selectFrom("cases").select("id").execute()).map(
      ({ id }) => id,
    ),
  );
  assert.deepEqual(
    earlier.filter((id) => !stored.has(id)),
    [],
  );
});

test("nothing is overwritten, and a file that is no backup is named", async (t) => {
  const { app, env } = await startTestApp(t);
  const quiet = () => {};
  const file = join(env.DATA_DIR, "backup.sqlite");
  await backUp(app.config, file, quiet);
  await assert.rejects(backUp(app.config, file, quiet), /exists already/);
  await assert.rejects(
    restore(app.config, file, quiet),
    /this database is in use/,
  );

  const unused = readConfig(await newEnvironment(t));
  await assert.rejects(restore(unused, `${file}.2`, quiet), /no database at/);
  for (const content of ["", "policy;boat\n".repeat(100)]) {
    await writeFile(file, content);
    await assert.rejects(
      restore(unused, file, quiet),
      /backup\.sqlite as a Marine Assistance database/,
    );
  }
});

test(
  "copy-to-postgres moves a stopped SQLite installation, and refuses a running one",
  { skip: !process.env.TEST_DATABASE_URL && "runs with npm test -- postgres" },
  async (t) => {
    const { DATA_DIR } = await newEnvironment(t, null);
    const source = await startTestApp(t, {
      env: { DATA_DIR, DATABASE_URL: "" },
    });
    const reads = await useEverything(source);
    const env = { ...(await newEnvironment(t)), DATA_DIR };
    assert.match(
      (await runCli(["copy-to-postgres"], env)).stderr,
      /A server is using .* Stop it first/,
    );

    await source.close();
    await succeeds(["copy-to-postgres"], env);
    await assertSameAnswers(await startTestApp(t, { env }), reads);
  },
);
