import { comparableKey } from "#core/text/comparable.js";
import { dialledNumber } from "#core/phone/numbers.js";

import { auditTrail } from "../audit/trail.js";
import { httpError } from "../web/errors.js";
import { paginate } from "../web/paging.js";
import { STAGE } from "./rows.js";

const TRACK_POINTS = 1500;

export const auditSubject = (id) => `assistance:${id}`;

const notFound = () =>
  httpError(404, "There is no such request or call", { code: "not_found" });

// An SMS that was merged into its request is still found under the id it had.
const named = (id) => (eb) =>
  eb(
    "id",
    "=",
    eb
      .selectFrom("assistance")
      .select("id")
      .where((is) => is("id", "=", id).or("smsId", "=", id))
      .orderBy((is) => is("id", "=", id), "desc")
      .limit(1),
  );

export const findEntry = (db, id) =>
  db
    .selectFrom("assistance")
    .selectAll()
    .where(named(id))
    .executeTakeFirstOrThrow(notFound);

/** The entry, held until `trx` ends. An empty update is the lock that both databases know. */
export const lockEntry = (trx, id) =>
  trx
    .updateTable("assistance")
    .set((eb) => ({ kind: eb.ref("kind") }))
    .where(named(id))
    .returningAll()
    .executeTakeFirstOrThrow(notFound);

/** The entry, if this installation sent it. To any other it does not exist. */
export const findOwnEntry = (db, id, installationId) =>
  db
    .selectFrom("assistance")
    .selectAll()
    .where("id", "=", id)
    .where("installationId", "=", installationId)
    .executeTakeFirstOrThrow(notFound);

// A number is matched without its prefix, so that 06 39… finds +33 6 39… and the reverse.
function searchTerm(text) {
  if (!/^[\d\s+().-]+$/.test(text)) return comparableKey(text);
  const number = dialledNumber(text);
  return comparableKey(
    number.length > 9 ? number.slice(-9) : number.replace(/^0(?=\d{3})/, ""),
  );
}

/** A page of the queue: unseen, then in hand, then closed; the latest first within each. */
export function listEntries(db, { view, q, cursor, limit }) {
  let select = db.selectFrom("assistance").selectAll();
  if (view === "open") select = select.where("stage", ">", STAGE.closed);
  if (view === "closed") select = select.where("stage", "=", STAGE.closed);
  // Folding leaves no wildcard in the term.
  if (q) select = select.where("search", "like", `%${searchTerm(q) || "!"}%`);
  return paginate(select, {
    by: ["stage", "receivedAt", "id"],
    direction: "desc",
    cursor,
    limit,
  });
}

/** What else the same phone has open: boaters often write, then call. */
export const siblingsOf = (db, { id, installationId }) =>
  db
    .selectFrom("assistance")
    .selectAll()
    .where("stage", ">", STAGE.closed)
    .where("installationId", "=", installationId)
    .where("id", "!=", id)
    .orderBy("stage", "desc")
    .orderBy("receivedAt", "desc")
    .limit(5)
    .execute();

/** Where the boat has been since it asked for help, oldest first. */
export async function trackOf(db, row) {
  const later = await db
    .selectFrom("assistancePositions")
    .select(["lat", "lon", "at"])
    .where("assistanceId", "=", row.id)
    .orderBy("slot", "desc")
    .limit(TRACK_POINTS)
    .execute();
  const first =
    row.lat == null ? [] : [{ lat: row.lat, lon: row.lon, at: row.fixAt }];
  return [...first, ...later.reverse()];
}

/** What was done about an entry, and about the SMS merged into it, oldest first. */
export async function historyOf(db, { id, smsId }) {
  const history = await auditTrail(db, auditSubject(id));
  if (smsId && smsId !== id)
    history.unshift(...(await auditTrail(db, auditSubject(smsId))));
  return history.sort((a, b) => a.at.localeCompare(b.at));
}
