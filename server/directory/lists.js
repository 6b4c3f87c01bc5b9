import { hash } from "node:crypto";
import { isDeepStrictEqual } from "node:util";

import { recordAudit } from "../audit/trail.js";
import { seedOnce } from "../db/seedOnce.js";
import { httpError } from "../web/errors.js";

/** A version for a change made now. It grows even when the clock goes back. */
export const versionAfter = (version) =>
  new Date(Math.max(Date.now(), Date.parse(version) + 1)).toISOString();

/** Creates a list in a new database. From then on the database is the master. */
export const seedList = (db, name, { version, content }) =>
  seedOnce(db, name, (trx) =>
    trx
      .insertInto("directoryLists")
      .values({ name, version, content: JSON.stringify(content) })
      .execute(),
  );

/**
 * Returns `read(db)`, which gives `shape({ version, content })` of a list: the same object until
 * the list changes. It asks the database each time, since a command may have written to it.
 */
export function listReader(name, shape) {
  const cached = new WeakMap();
  const select = (db, columns) =>
    db
      .selectFrom("directoryLists")
      .select(columns)
      .where("name", "=", name)
      .executeTakeFirstOrThrow();
  return async (db) => {
    const latest = await select(db, ["version"]);
    if (cached.get(db)?.version !== latest.version) {
      const { version, content } = await select(db, ["version", "content"]);
      cached.set(db, {
        version,
        value: shape({ version, content: JSON.parse(content) }),
      });
    }
    return cached.get(db).value;
  };
}

/**
 * Changes a list, one editor at a time and all or nothing. `edit({ version, content })` returns the
 * new `content`, and `audit` entries that describe the change; with none, nothing is written.
 */
export function changeList({ db, actor, live }, name, edit) {
  return db.transaction().execute(async (trx) => {
    const row = trx.updateTable("directoryLists").where("name", "=", name);
    // An update that changes nothing takes the row's lock, on both databases.
    const { version, content } = await row
      .set({ name })
      .returning(["version", "content"])
      .executeTakeFirstOrThrow();
    const outcome = edit({ version, content: JSON.parse(content) });
    if (outcome.audit.length === 0) return outcome;

    const newVersion = versionAfter(version);
    await row
      .set({
        version: newVersion,
        content: JSON.stringify(outcome.content),
      })
      .execute();
    for (const { detail, ...entry } of outcome.audit)
      await recordAudit(trx, {
        actor,
        ...entry,
        detail: { ...detail, version: newVersion },
      });
    await live?.send({ type: "directory.changed" }, trx);
    return outcome;
  });
}

/** A record with its `revision`, which changes whenever the record does. */
export const withRevision = (record) => ({
  ...record,
  revision: hash("sha1", JSON.stringify(record), "base64url").slice(0, 16),
});

/** Returns the record that an editor means to change, provided that it is still as they saw it. */
export function findUnchanged(records, id, revision) {
  const record = findRecord(records, id);
  const current = withRevision(record);
  if (current.revision === revision) return record;
  throw httpError(
    409,
    "Someone else changed this record after you opened it.",
    {
      code: "changed_meanwhile",
      current,
    },
  );
}

/** The record with this id, or a 404. */
export function findRecord(records, id) {
  const record = records.find((candidate) => candidate.id === id);
  if (record) return record;
  throw httpError(404, "There is no such record.", { code: "not_found" });
}

/** The fields that differ between two forms of a record, as `{ field, from, to }`. */
export const changedFields = (before, after) =>
  Object.keys(after)
    .filter((field) => !isDeepStrictEqual(before[field], after[field]))
    .map((field) => ({ field, from: before[field], to: after[field] }));

/** Throws the 400 for core's `problems`, if there are any. */
export function refuseProblems(problems) {
  if (problems.length === 0) return;
  const [{ field, message }] = problems;
  throw httpError(400, field ? `${field}: ${message.en}` : message.en, {
    code: "invalid",
    field,
    problems,
  });
}
