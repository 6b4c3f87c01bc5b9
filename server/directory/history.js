// What the audit trail remembers of contacts.
import { toAuditEntry } from "../audit/trail.js";

const IDS_PER_QUERY = 500;

const idOf = ({ subject }) => subject.slice("contact:".length);

/** The audit entries of each of these contacts, by id, the oldest first. */
async function editsOf(db, ids) {
  const edits = new Map(ids.map((id) => [id, []]));
  for (let from = 0; from < ids.length; from += IDS_PER_QUERY) {
    const subjects = ids
      .slice(from, from + IDS_PER_QUERY)
      .map((id) => `contact:${id}`);
    const rows = await db
      .selectFrom("auditTrail")
      .selectAll()
      .where("subject", "in", subjects)
      .where("action", "!=", "contact.reordered")
      .orderBy("id")
      .execute();
    for (const row of rows) edits.get(idOf(row)).push(toAuditEntry(row));
  }
  return edits;
}

const mapValues = (map, convert) =>
  new Map([...map].map(([key, value]) => [key, convert(value)]));

/** The latest audit entry of each of these contacts, if it has one, by id. */
export const latestEdits = async (db, ids) =>
  mapValues(await editsOf(db, ids), (edits) => edits.at(-1));

function hoursReplacedBy({ detail }) {
  const [schedule, hoursText] = ["schedule", "hoursText"].map((name) =>
    detail?.fields?.find(({ field }) => field === name),
  );
  return schedule && hoursText
    ? [{ schedule: schedule.from, hoursText: hoursText.from }]
    : [];
}

/** By id, each `{ schedule, hoursText }` that these contacts had until an edit replaced both. */
export const formerHours = async (db, ids) =>
  mapValues(await editsOf(db, ids), (edits) => edits.flatMap(hoursReplacedBy));

/** The ids of contacts that were removed. A new contact gets none of them, so that a removal can be undone. */
export async function removedContactIds(db) {
  const rows = await db
    .selectFrom("auditTrail")
    .select("subject")
    .where("action", "=", "contact.removed")
    .execute();
  return rows.map(idOf);
}
