import { pageQuery, paginate } from "../web/paging.js";
import { pageOf } from "../web/replies.js";
import { auditEntry, toAuditEntry } from "./trail.js";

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
            subject: { type: "string", maxLength: 300 },
          },
        },
        response: { 200: pageOf(auditEntry) },
      },
    },
    async ({ query: { subject, cursor, limit } }) => {
      let entries = app.db.selectFrom("auditTrail").selectAll();
      if (subject) entries = entries.where("subject", "=", subject);
      const { items, next } = await paginate(entries, {
        by: ["id"],
        direction: "desc",
        cursor,
        limit,
      });
      return { items: items.map(toAuditEntry), next };
    },
  );
}
