import assert from "node:assert/strict";
import { readFile, writeFile } from "node:fs/promises";
import { test } from "node:test";
import { gunzipSync } from "node:zlib";

import Database from "better-sqlite3";
import { Kysely, Migrator } from "kysely";
import { shortReference } from "#core/assistance/reference.js";

import { readConfig } from "../config.js";
import { sqliteFile } from "../db/connect.js";
import { postgres } from "../db/postgres.js";
import { sqlite } from "../db/sqlite.js";
import { copyRows, listTables } from "../operations/copy.js";
import { freshEnvironment } from "../testing/environment.js";
import { SAMPLES } from "../testing/sample.js";
import { newInstallation } from "../testing/testApp.js";
import { fromRow, toRow } from "./record.js";
import { aRequest, secondsAgo, startDesk } from "./testing.js";

/** Makes PostgreSQL hold what a SQLite file does, at the same release, so that it runs the later migrations itself. */
async function copyUnmigrated(file, url) {
  const [source, db] = [sqlite(file), postgres(url)].map(
    ({ dialect }) => new Kysely({ dialect }),
  );
  const migrations = {};
  for (const { name } of await source
    .selectFrom("kysely_migration")
    .select("name")
    .execute()) {
    const { up } = await import(`../db/migrations/${name}.js`);
    migrations[name] = { up: (trx) => up(trx, { binary: "bytea" }) };
  }
  await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
  }).migrateToLatest();
  const tables = await listTables(source);
  await db
    .transaction()
    .execute((target) => copyRows({ source, target, tables, progress() {} }));
  await Promise.all([source.destroy(), db.destroy()]);
}

/** The desk on release 1.1.0's database, with a copy of its written request for each of `variants`. */
async function startOnOldEntries(t, variants) {
  const { env, remove } = await freshEnvironment();
  const file = sqliteFile(readConfig(env));
  await writeFile(
    file,
    gunzipSync(await readFile(new URL("1.1.0.sqlite.gz", SAMPLES))),
  );
  const old = new Database(file);
  const request = old
    .prepare("select * from assistance where id = 'request'")
    .get();
  const slots = Object.keys(request).map((column) => `@${column}`);
  for (const variant of variants)
    old
      .prepare(`insert into assistance values (${slots})`)
      .run({ ...request, ...variant });
  old.close();
  if (env.DATABASE_URL) await copyUnmigrated(file, env.DATABASE_URL);
  const desk = await startDesk(t, { env });
  t.after(remove);
  return desk;
}

test("stored entries become cases that answer to their old ids, in the queue's order", async (t) => {
  const unseen = { acknowledgedAt: null, acknowledgedBy: null };
  const sms = (smsId) => ({ smsId, smsNote: "by text", smsFrom: "0639980001" });
  const { db, entry, queue } = await startOnOldEntries(t, [
    {
      id: "merged",
      ...sms("sms-merged"),
      search: shortReference("sms-merged").replace(" ", ""),
    },
    { id: "holder", ...sms("sms-own") },
    {
      id: "sms-own",
      ...sms("sms-own"),
      channel: "sms",
      createdAt: "2027-01-01T00:00:00.000Z",
    },
    { id: "pain", reason: "medical", ...unseen },
    { id: "treated", reason: "medical" },
    { id: "cancelled", cancelledAt: secondsAgo(0) },
  ]);

  const merged = await entry("sms-merged");
  assert.deepEqual(
    [merged.id, merged.callbackNumber, merged.sms.note],
    ["merged", "0639980001", "by text"],
  );
  const own = await entry("sms-own");
  assert.deepEqual([own.id, own.writtenAt], ["sms-own", null]);
  const ids = (await queue()).map(({ id }) => id);
  assert.deepEqual(
    [...ids.slice(0, 2), ids.at(-1)],
    ["pain", "treated", "cancelled"],
  );
  for (const row of await db.selectFrom("cases").selectAll().execute())
    assert.deepEqual(
      { ...toRow(fromRow(row)), state: row.state, search: row.search },
      row,
    );
});

test("a phone carries on with the call and the request that it had open, now one case", async (t) => {
  const as = newInstallation();
  const { call, entry } = await startOnOldEntries(t, [
    { id: "written", installationId: as.id },
    {
      id: "called",
      installationId: as.id,
      kind: "call",
      reason: null,
      note: "",
      receivedAt: secondsAgo(0),
    },
  ]);
  const fix = { lat: 48.5, lon: -4.8, fixAt: secondsAgo(0) };
  assert.equal(
    (await call("POST", "/assistance/written/positions", { as, body: fix }))
      .body.stage,
    "seen",
  );

  const contacts = [{ id: "called", kind: "call", createdAt: secondsAgo(0) }];
  await call("POST", "/assistance", {
    as,
    body: aRequest({
      id: "written",
      seq: 1,
      contacts,
      createdAt: secondsAgo(60),
    }),
  });
  const { id, position, siblings } = await entry("called");
  assert.deepEqual([id, position.lat, siblings], ["written", 48.5, []]);
});
