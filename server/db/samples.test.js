import assert from "node:assert/strict";
import { readdir, readFile, writeFile } from "node:fs/promises";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";
import manifest from "../../package.json" with { type: "json" };
import { readConfig } from "../config.js";
import { restore } from "../operations/backup.js";
import { freshEnvironment } from "../testing/environment.js";
import { assertSameAnswers, SAMPLES } from "../testing/sample.js";
import { startTestApp } from "../testing/testApp.js";
import { sqliteFile } from "./connect.js";

const releases = (await readdir(SAMPLES)).flatMap(
  (file) => /^(.*)\.sqlite\.gz$/.exec(file)?.[1] ?? [],
);
const unpack = async (file) =>
  gunzipSync(await readFile(new URL(file, SAMPLES)));

test("this release has a sample: scripts/make-database-sample.js writes it", () => {
  assert.ok(releases.includes(manifest.version));
});

for (const release of releases)
  test(`the database of release ${release} opens, and its tokens read the same answers`, async (t) => {
    const { madeAt, reads } = JSON.parse(await unpack(`${release}.json.gz`));
    t.mock.timers.enable({ apis: ["Date"], now: Date.parse(madeAt) });
    const { env, remove } = await freshEnvironment();
    t.after(remove);
    const config = readConfig(env);
    await writeFile(sqliteFile(config), await unpack(`${release}.sqlite.gz`));
    if (config.databaseUrl) await restore(config, sqliteFile(config), () => {});

    // These releases listed closed entries with the open ones unless told otherwise.
    for (const read of reads)
      if (read.path === "/operator/assistance") read.path += "?view=all";
    await assertSameAnswers(await startTestApp(t, { env }), reads);
  });

test("a database of a later release is refused, not half read", async (t) => {
  const { db, env } = await startTestApp(t);
  await db
    .insertInto("kysely_migration")
    .values({ name: "999-future", timestamp: new Date().toISOString() })
    .execute();
  await assert.rejects(startTestApp(t, { env }), /written by a newer release/);
});
