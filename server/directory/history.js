// What the audit trail remembers of contacts.
import { toAuditEntry } from "../audit/trail.js";

const IDS_PER_QUERY = 500;

/** The latest audit entry of each of these contacts, by id. */
export async function latestEdits(db, ids) {
  const latest = new Map();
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
    for (const row of rows)
      latest.set(row.subject.slice("contact:".length), toAuditEntry(row));
  }
  return latest;
}
