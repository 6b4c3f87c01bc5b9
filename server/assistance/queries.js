import { auditTrail } from "../audit/trail.js";
import { prepared } from "../db/prepared.js";
import { httpError } from "../web/errors.js";
import { paginate } from "../web/paging.js";
import { auditSubjectsOf, fromRow } from "./record.js";
import { numberKey, numbersOf, searchPattern } from "./search.js";
import { CLOSED_KEYS } from "./triage.js";

const TRACK_POINTS = 1500;
const RECENT_CONTACTS = 50;
const CONTACTS_SHOWN = 500;
const SIBLINGS_SHOWN = 5;

const notFound = () =>
  httpError(404, "There is no such case.", { code: "not_found" });

const contacts = (db) => db.selectFrom("caseContacts");

const cases = (db) => db.selectFrom("cases").selectAll("cases");

export const openCases = (db) => cases(db).where("queueKey", "<", CLOSED_KEYS);

const byContact = (db, id) =>
  cases(db)
    .innerJoin("caseContacts as contact", "contact.caseId", "cases.id")
    .where("contact.id", "=", id);

const selectByContact = prepared((db, { id }) => byContact(db, id));

/** A case answers to the id of everything that opened or joined it. */
export async function findRow(db, id) {
  const [row] = await selectByContact(db, { id });
  if (!row) throw notFound();
  return row;
}

/** The case, if this installation sent `id`. To any other it does not exist. */
export const findOwnRow = (db, id, installationId) =>
  byContact(db, id)
    .where("contact.installationId", "=", installationId)
    .executeTakeFirstOrThrow(notFound);

export const rowsAnsweringTo = (db, ids) =>
  cases(db).where(
    "id",
    "in",
    contacts(db).select("caseId").where("id", "in", ids),
  );

/** The cases of a phone that the desk has not closed. */
export async function openRowsOfPhone(db, installationId) {
  if (!installationId) return [];
  const recent = contacts(db)
    .select("caseId")
    .where("installationId", "=", installationId)
    .orderBy("at", "desc")
    .limit(RECENT_CONTACTS);
  return cases(db)
    .where("id", "in", recent)
    .where("closedAt", "is", null)
    .execute();
}

/** Those of `select`'s cases that have had this phone number, however it was written. */
export async function rowsWithNumber(select, number) {
  const key = number && numberKey(number);
  if (!key) return [];
  const rows = await select.where("search", "like", `%${key}%`).execute();
  return rows.filter((row) =>
    numbersOf(fromRow(row)).map(numberKey).includes(key),
  );
}

export const openRowsWithNumber = (db, number, limit = SIBLINGS_SHOWN + 1) =>
  rowsWithNumber(openCases(db).orderBy("queueKey").limit(limit), number);

/** A page of the queue, in the order of triage.js. `operator` is who "me" is. */
export function listCases(
  db,
  { q, view = q ? "all" : "open", owner, overdue, source, cursor, limit },
  operator,
) {
  let select = view === "open" ? openCases(db) : cases(db);
  if (view === "closed") select = select.where("queueKey", ">", CLOSED_KEYS);
  if (q) select = select.where("search", "like", searchPattern(q));
  if (owner === "me") select = select.where("owner", "=", operator);
  if (owner === "none") select = select.where("owner", "is", null);
  if (overdue) select = select.where("isOverdue", "=", 1);
  if (source) select = select.where("source", "=", source);
  return paginate(select, { by: ["queueKey", "id"], cursor, limit });
}

/** Other open cases with the same phone or number, which may be the same boat. */
export async function siblingsOf(db, record) {
  const rows = await openRowsWithNumber(db, record.callbackNumber);
  for (const installationId of Object.keys(record.phones))
    rows.push(...(await openRowsOfPhone(db, installationId)));
  const byId = new Map(rows.map((row) => [row.id, row]));
  byId.delete(record.id);
  return [...byId.values()].slice(0, SIBLINGS_SHOWN).map(fromRow);
}

/** Where the boat has been since it asked for help, oldest first. */
export async function trackOf(db, { id, trackStart }) {
  const later = await db
    .selectFrom("casePositions")
    .select(["lat", "lon", "at"])
    .where("caseId", "=", id)
    .orderBy("slot", "desc")
    .limit(TRACK_POINTS)
    .execute();
  return [trackStart, ...later.reverse()].filter(Boolean);
}

/** What was done about a case and about those that became part of it, oldest first. */
export const historyOf = (db, record) =>
  auditTrail(db, auditSubjectsOf(record));

/** The thread, oldest first. */
export const messagesOf = (db, caseId) =>
  db
    .selectFrom("caseMessages")
    .selectAll()
    .where("caseId", "=", caseId)
    .orderBy("order")
    .execute();

/** The calls, requests and pasted texts of a case, oldest first. */
export async function contactsOf(db, caseId) {
  const latest = await contacts(db)
    .select(["id", "kind", "at", "reason", "note", "sender as from"])
    .where("caseId", "=", caseId)
    .where("kind", "!=", "text")
    .orderBy("at", "desc")
    .limit(CONTACTS_SHOWN)
    .execute();
  return latest.reverse();
}

export async function emailOf(db, { userId }) {
  if (!userId) return null;
  const user = await db
    .selectFrom("users")
    .select("email")
    .where("id", "=", userId)
    .executeTakeFirst();
  return user?.email ?? null;
}

/** How the audit trail names the cases that have this id, or have had this reference. */
export async function subjectsOfCases(db, typed) {
  const rows = await rowsAnsweringTo(db, [typed]).execute();
  const reference = typed.replace(/^(\d{3})\D?(\d{3})$/, "$1 $2");
  if (/^\d{3} \d{3}$/.test(reference)) {
    const { items } = await listCases(db, { q: reference, limit: 200 });
    const hasIt = (record) =>
      [record.reference, ...record.otherReferences].includes(reference);
    rows.push(...items.filter((row) => hasIt(fromRow(row))));
  }
  return rows.map(fromRow).flatMap(auditSubjectsOf);
}

/** Gives each audit entry that is about a case the `reference` which that case now has. */
export async function withReferences(db, entries) {
  const idOf = ({ subject }) => /^assistance:(.+)/.exec(subject)?.[1];
  const ids = entries.map(idOf).filter(Boolean);
  const references = new Map();
  for (const row of ids.length > 0
    ? await rowsAnsweringTo(db, ids).execute()
    : []) {
    const record = fromRow(row);
    for (const subject of auditSubjectsOf(record))
      references.set(subject, record.reference);
  }
  return entries.map((entry) => ({
    ...entry,
    reference: references.get(entry.subject),
  }));
}
