// Each stored call, request and SMS becomes a case, with the same id and reference.

import { sql } from "kysely";
import { shortReference } from "#core/assistance/reference.js";
import { isPostgres } from "../portable.js";

const CHUNK = 500;
const required = (column) => column.notNull();
const ofCase = (column) =>
  column
    .notNull()
    .references("cases.id")
    .onDelete("cascade")
    .onUpdate("cascade");

function withColumns(table, type, names, build) {
  return names.reduce(
    (built, name) => built.addColumn(name, type, build),
    table,
  );
}

async function createTables(db) {
  // SQLite then keeps a small table in its key's index, and each commit has one page less to write.
  const smallTable = (name) =>
    db.schema
      .createTable(name)
      .modifyEnd(isPostgres(db) ? sql`` : sql`without rowid`);

  // `state` is last, so that SQLite reads the other columns without passing over it.
  let cases = db.schema
    .createTable("cases")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("userId", "text", (column) =>
      column.references("users.id").onDelete("set null"),
    )
    .addColumn("dueAt", "bigint");
  cases = withColumns(
    cases,
    "text",
    ["queueKey", "search", "kind", "receivedAt", "outcome"],
    required,
  );
  cases = withColumns(cases, "text", [
    "owner",
    "source",
    "closedAt",
    "reason",
    "erasedAt",
  ]);
  cases = withColumns(
    cases,
    "integer",
    ["isOverdue", "isFlood", "eraseContactWhenClosed"],
    required,
  );
  cases = withColumns(cases, "integer", ["secondsToSeen", "secondsToHelp"]);
  await cases.addColumn("state", "text", required).execute();

  const contacts = db.schema
    .createTable("caseContacts")
    .addColumn("id", "text", (column) => column.primaryKey())
    .addColumn("caseId", "text", ofCase)
    .addColumn("kind", "text", required)
    .addColumn("at", "text", required)
    .addColumn("matched", "integer", required)
    .addColumn("personsOnBoard", "integer");
  await withColumns(contacts, "text", [
    "installationId",
    "reason",
    "note",
    "sender",
    "heading",
    "headingTime",
  ]).execute();

  const messages = smallTable("caseMessages")
    .addColumn("caseId", "text", ofCase)
    .addColumn("id", "text", required)
    .addColumn("order", "bigint", required)
    .addColumn("from", "text", required)
    .addColumn("at", "text", required)
    .addPrimaryKeyConstraint("caseMessages_key", ["caseId", "id"]);
  await withColumns(messages, "text", [
    "text",
    "quick",
    "by",
    "answers",
    "deliveredAt",
  ]).execute();

  await smallTable("casePositions")
    .addColumn("caseId", "text", ofCase)
    .addColumn("slot", "integer", required)
    .addColumn("at", "text", required)
    .addColumn("lat", "double precision", required)
    .addColumn("lon", "double precision", required)
    .addPrimaryKeyConstraint("casePositions_key", ["caseId", "slot"])
    .execute();
}

async function createIndexes(db) {
  const index = (table, ...columns) =>
    db.schema.createIndex(`${table}_${columns[0]}`).on(table).columns(columns);
  const sparse = (table, ...columns) =>
    index(table, ...columns).where(columns[0], "is not", null);
  await db.schema.dropIndex("pushMessages_userId").execute();
  for (const each of [
    // The further columns let a search, and the figures, read an index and no rows.
    index("cases", "queueKey", "id", "search"),
    index(
      "cases",
      "receivedAt",
      "id",
      "reason",
      "outcome",
      "secondsToSeen",
      "secondsToHelp",
    ),
    sparse("cases", "userId"),
    sparse("cases", "dueAt"),
    index("caseContacts", "caseId"),
    sparse("caseContacts", "installationId", "at"),
    // Unlike an index of every heading, the first grows at its end, so a rush of requests shares its pages.
    sparse("caseContacts", "headingTime", "at"),
    index("caseContacts", "heading").where(sql.ref("kind"), "=", "sms"),
    sparse("pushMessages", "userId", "id"),
    index("auditTrail", "actor", "id"),
  ])
    await each.execute();
}

const digits = (ms) => String(ms).padStart(13, "0");

function queueKeyOf(entry, waitingSince) {
  if (entry.closedAt)
    return `9${digits(10 ** 13 - 1 - Date.parse(entry.closedAt))}`;
  const isDanger = entry.reason === "medical" && !entry.cancelledAt;
  const inHand = entry.cancelledAt ? 8 : isDanger ? 2 : 6;
  const unseen = isDanger ? 0 : 4;
  return (
    (entry.acknowledgedAt ? inHand : unseen) +
    digits(Date.parse(waitingSince)) +
    digits(Date.parse(entry.receivedAt))
  );
}

function toCase(entry) {
  const {
    id,
    kind,
    reason,
    receivedAt,
    closedAt,
    erasedAt,
    smsId,
    installationId,
  } = entry;
  const sender = JSON.parse(entry.sender);
  const received = Date.parse(receivedAt);
  const waitingSince = new Date(received - entry.delayS * 1000).toISOString();
  const secondsTo = (time) =>
    time && Math.max(0, Math.round((Date.parse(time) - received) / 1000));
  const [secondsToSeen, secondsToHelp] = [
    entry.acknowledgedAt,
    entry.passedToRescueAt,
  ].map(secondsTo);
  // An OLD POS text was stored with its fix's time and no delay.
  const isUndated =
    entry.channel === "sms" &&
    Date.parse(entry.createdAt) < Date.parse(waitingSince) - 60_000;
  const formerIds = smsId && smsId !== id ? [smsId] : [];
  const kept = [
    "channel",
    "createdAt",
    "delayS",
    "personsOnBoard",
    "note",
    "lat",
    "lon",
    "acknowledgedAt",
    "acknowledgedBy",
    "passedToRescueAt",
    "cancelledAt",
  ];
  const shared = {
    id,
    kind,
    reason,
    receivedAt,
    closedAt,
    erasedAt,
    secondsToSeen,
    secondsToHelp,
    owner: entry.acknowledgedBy,
  };
  const phone = {
    requestId: id,
    knownAs: [{ requestId: id, kind }],
    fixAt: entry.positionAt,
    cancelled: Boolean(entry.cancelledAt),
    said: {},
  };
  const state = {
    ...shared,
    ...Object.fromEntries(kept.map((name) => [name, entry[name]])),
    ...sender,
    callbackNumber: sender.callbackNumber ?? entry.smsFrom,
    reference: shortReference(id),
    waitingSince,
    writtenAt: isUndated ? null : waitingSince,
    position: entry.position && {
      ...JSON.parse(entry.position),
      at: entry.positionAt,
    },
    trackStart:
      entry.lat === null
        ? null
        : { lat: entry.lat, lon: entry.lon, at: entry.fixAt },
    trackSlot: entry.lastSlot ?? 0,
    sms: smsId && { id: smsId, note: entry.smsNote, from: entry.smsFrom },
    alerts: entry.acknowledgedAt ? {} : { new: received },
    alertedAt: receivedAt,
    workedAt: entry.passedToRescueAt ?? entry.acknowledgedAt,
    phones: installationId ? { [installationId]: phone } : {},
    formerIds,
    otherReferences: formerIds.map(shortReference),
    version: received,
    revision: received,
    phoneRevision: received,
  };
  return {
    ...shared,
    userId: entry.userId,
    queueKey: queueKeyOf(entry, waitingSince),
    search: entry.search,
    outcome: closedAt ? "unknown" : "open",
    isOverdue: 0,
    isFlood: 0,
    eraseContactWhenClosed: 0,
    state: JSON.stringify(state),
  };
}

function toContacts(entry) {
  const { id, reason, personsOnBoard, heading, smsId } = entry;
  const headingTime = heading?.split(" ")[4] ?? null;
  const shared = { caseId: id, reason, personsOnBoard, heading, headingTime };
  const sms = {
    ...shared,
    id: smsId,
    kind: "sms",
    at: entry.receivedAt,
    note: entry.smsNote,
    sender: entry.smsFrom,
    installationId: null,
  };
  if (smsId === id) return [{ ...sms, matched: 0 }];
  const at = new Date(
    Date.parse(entry.receivedAt) - entry.delayS * 1000,
  ).toISOString();
  const own = {
    ...shared,
    id,
    kind: entry.kind,
    at,
    note: entry.note,
    sender: null,
    installationId: entry.installationId,
    matched: 0,
  };
  // A text could be both an entry of its own and part of another. Its id stays with its own.
  return smsId && !entry.smsHasOwnEntry ? [own, { ...sms, matched: 1 }] : [own];
}

async function copyEntries(db) {
  let after = "";
  while (true) {
    const { rows } = await sql`
      select *,
        (select max(slot) from "assistancePositions" where "assistanceId" = entry.id) as "lastSlot",
        (select count(*) from assistance where id = entry."smsId") as "smsHasOwnEntry"
      from assistance as entry where id > ${after} order by id limit ${CHUNK}
    `.execute(db);
    if (rows.length === 0) return;
    await db.insertInto("cases").values(rows.map(toCase)).execute();
    await db
      .insertInto("caseContacts")
      .values(rows.flatMap(toContacts))
      .onConflict((conflict) => conflict.doNothing())
      .execute();
    after = rows.at(-1).id;
  }
}

export async function up(db) {
  await createTables(db);
  await copyEntries(db);
  await sql`
    insert into "casePositions" ("caseId", slot, at, lat, lon)
    select "assistanceId", slot, at, lat, lon from "assistancePositions"
  `.execute(db);
  await db.schema.dropTable("assistancePositions").execute();
  await db.schema.dropTable("assistance").execute();
  await createIndexes(db);
}
