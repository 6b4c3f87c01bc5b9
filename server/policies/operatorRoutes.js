import { POLICY_STATUSES } from "#core/claims/rules.js";
import { acceptCsv } from "../csv/upload.js";
import { httpError } from "../web/errors.js";
import { pageQuery, paginate } from "../web/paging.js";
import { announceNewMatches, decideLink } from "./decisions.js";
import { matchKey } from "./matching.js";
import { currentEntries, toPolicy } from "./queries.js";
import { describeRegister, importRegister } from "./register.js";

const MAX_FILE_BYTES = 200 * 1024 * 1024;

const route = (summary, schema) => ({
  config: { access: "operator" },
  schema: { summary, tags: ["Operators"], ...schema },
});

/** Puts beside each link what the register holds under its number, and what agrees. */
async function withEvidence(db, links) {
  if (!links.length) return [];
  const numberKeys = links.map((link) => link.numberKey);
  const entries = await currentEntries(db)
    .selectAll()
    .where("entry.numberKey", "in", numberKeys)
    .execute();
  return links.map((link) => ({
    ...toPolicy(link),
    email: link.email,
    createdAt: link.createdAt,
    register: entries
      .filter((entry) => entry.numberKey === link.numberKey)
      .map(({ boatName, boatKey, holderEmail }) => ({
        boatName,
        holderEmail: holderEmail || null,
        sameBoat: boatKey === link.boatKey,
        sameEmail: holderEmail === link.email,
      })),
  }));
}

function findLinks(db, { status, q }) {
  let select = db
    .selectFrom("policies")
    .innerJoin("users", "users.id", "policies.userId")
    .selectAll("policies")
    .select("users.email");
  if (status) select = select.where("status", "=", status);
  if (q?.trim()) {
    const part = `%${matchKey(q)}%`;
    select = select.where((is) =>
      is("numberKey", "like", part)
        .or("boatKey", "like", part)
        .or("email", "=", q.trim().toLowerCase()),
    );
  }
  return select;
}

export default async function operatorRoutes(app) {
  const { db } = app;
  acceptCsv(app);

  app.get(
    "/operator/policies",
    route("Policy links, newest first", {
      querystring: {
        type: "object",
        properties: {
          ...pageQuery,
          status: { enum: POLICY_STATUSES },
          q: { type: "string", maxLength: 254 },
        },
      },
    }),
    async ({ query }) => {
      const { items, next } = await paginate(findLinks(db, query), {
        by: ["policies.createdAt", "policies.id"],
        direction: "desc",
        cursor: query.cursor,
        limit: query.limit,
      });
      return { items: await withEvidence(db, items), next };
    },
  );

  app.patch(
    "/operator/policies/:id",
    route("Approve or refuse a link", {
      body: {
        type: "object",
        required: ["status"],
        properties: { status: { enum: ["verified", "refused"] } },
      },
    }),
    ({ params, body, user }) =>
      decideLink(app, params.id, body.status, user.email),
  );

  app.get(
    "/operator/register",
    route("The register's size and last import"),
    async () => (await describeRegister(db)) ?? { count: 0 },
  );

  app.put(
    "/operator/register",
    {
      ...route("Replace the register with a CSV file"),
      bodyLimit: MAX_FILE_BYTES,
    },
    async ({ body, user }) => {
      if (!Buffer.isBuffer(body)) {
        throw httpError(400, "body must be a CSV file, sent as text/csv");
      }
      const imported = await importRegister(db, body, { actor: user.email });
      return { ...imported, verified: await announceNewMatches(app) };
    },
  );
}
