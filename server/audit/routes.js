import { subjectsOfCases, withReferences } from "../assistance/queries.js";
import { pageQuery, paginate } from "../web/paging.js";
import { periodQuery, readPeriod } from "../web/period.js";
import { pageOf } from "../web/replies.js";
import { auditEntry, firstIdAt, toAuditEntry } from "./trail.js";

const words = (description) => ({
  type: "string",
  maxLength: 300,
  description,
});

async function findEntries(db, query, timeZone) {
  const { start, end } = readPeriod(query, timeZone);
  let entries = db.selectFrom("auditTrail").selectAll();
  if (query.subject) entries = entries.where("subject", "=", query.subject);
  if (query.actor)
    entries = entries.where("actor", "=", query.actor.trim().toLowerCase());
  // Ids follow the time, and are indexed.
  if (query.from) entries = entries.where("id", ">=", firstIdAt(start));
  if (query.to) entries = entries.where("id", "<", firstIdAt(end));
  if (query.case)
    entries = entries.where("subject", "in", [
      "",
      ...(await subjectsOfCases(db, query.case.trim())),
    ]);
  return paginate(entries, {
    by: ["id"],
    direction: "desc",
    cursor: query.cursor,
    limit: query.limit,
  });
}

export default async function auditRoutes(app) {
  app.get(
    "/operator/audit",
    {
      config: { access: "operator" },
      schema: {
        tags: ["Operators"],
        summary: "The audit trail, newest first",
        querystring: {
          type: "object",
          properties: {
            ...pageQuery,
            ...periodQuery,
            subject: words("Such as claim:<id>"),
            case: words("A case's id or reference"),
            actor: words("An operator's email address"),
          },
        },
        response: { 200: pageOf(auditEntry) },
      },
    },
    async ({ query }) => {
      const { items, next } = await findEntries(
        app.db,
        query,
        app.insurer.timeZone,
      );
      return {
        items: await withReferences(app.db, items.map(toAuditEntry)),
        next,
      };
    },
  );
}
