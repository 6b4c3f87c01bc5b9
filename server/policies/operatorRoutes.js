import { Readable } from "node:stream";
import { setImmediate as letOthersRun } from "node:timers/promises";
import { POLICY_STATUSES } from "#core/claims/rules.js";
import { policyLinkSchema } from "#core/claims/schemas.js";
import { claimsOfLink } from "../claims/queries.js";
import { acceptCsvStream } from "../csv/upload.js";
import { httpError } from "../web/errors.js";
import { pageQuery, paginate } from "../web/paging.js";
import { flag, listOf, orNull, pageOf } from "../web/replies.js";
import { matchingRows, searchRegister, toEntry } from "./cover.js";
import { announceNewMatches, decideLink } from "./decisions.js";
import { importRegister, tooLarge } from "./importing.js";
import { matchKey } from "./matching.js";
import { toPolicies } from "./queries.js";
import { describeRegister } from "./register.js";
import {
  entrySchema,
  importSchema,
  policySchema,
  registerSchema,
  reviewedLinkSchema,
} from "./schemas.js";

const MOST_CANDIDATES = 5;
const MAX_FILE_BYTES = 200 * 1024 * 1024;

const route = (summary, schema) => ({
  config: { access: "operator" },
  schema: { summary, tags: ["Operators"], ...schema },
});

/** The entries that a link may mean, best first. An exact match leaves out the others. */
async function candidatesFor(db, link) {
  const rows = (await matchingRows(db, link)).map((row) => ({
    ...toEntry(row),
    sameNumber: row.numberKey === link.numberKey,
    sameBoat: row.boatKey === link.boatKey,
    sameEmail: row.holderEmail === link.email,
  }));
  const exact = rows.filter((row) => row.sameNumber && row.sameBoat);
  return (exact.length > 0 ? exact : rows).slice(0, MOST_CANDIDATES);
}

async function withEvidence(db, links) {
  const reviewed = await toPolicies(db, links);
  for (const [index, link] of links.entries()) {
    Object.assign(reviewed[index], {
      email: link.email,
      createdAt: link.createdAt,
      refusedBefore: link.status === "pending" && Boolean(link.refusedBefore),
      claimCount: (await claimsOfLink(db, link).select("id").execute()).length,
      register: await candidatesFor(db, link),
    });
    await letOthersRun();
  }
  return reviewed;
}

function findLinks(db, { status, q }) {
  // Under any number, since the same policy can be typed in another way.
  const refusals = db
    .selectFrom("policyRefusals")
    .select("numberKey")
    .whereRef("policyRefusals.email", "=", "users.email");
  let select = db
    .selectFrom("policies")
    .innerJoin("users", "users.id", "policies.userId")
    .selectAll("policies")
    .select("users.email")
    .select(({ exists }) => exists(refusals).as("refusedBefore"));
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
  acceptCsvStream(app);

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
      response: { 200: pageOf(reviewedLinkSchema) },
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
    route("Approve or refuse a link, or put it back to wait", {
      body: {
        type: "object",
        required: ["status"],
        properties: {
          status: { enum: POLICY_STATUSES },
          from: { enum: POLICY_STATUSES },
          entry: {
            ...orNull(policyLinkSchema),
            description:
              "The register's entry that an approval is for, or null for a policy that it lacks. It may be left out when at most one fits.",
          },
        },
      },
      response: { 200: policySchema },
    }),
    ({ params, body, user }) => decideLink(app, params.id, body, user.email),
  );

  app.get(
    "/operator/register",
    route("The register's size and last import", {
      response: { 200: registerSchema },
    }),
    async () => (await describeRegister(db)) ?? { count: 0 },
  );

  app.get(
    "/operator/register/entries",
    route(
      "Search the register by the start of a number, boat, holder or address",
      {
        querystring: {
          type: "object",
          required: ["q"],
          properties: { q: { type: "string", maxLength: 254 } },
        },
        response: { 200: listOf(entrySchema, { more: flag }) },
      },
    ),
    ({ query }) => searchRegister(db, query.q),
  );

  app.put(
    "/operator/register",
    route("Replace the register with a CSV file", {
      querystring: {
        type: "object",
        properties: {
          preview: { ...flag, description: "Only tell what the file holds" },
          shrink: {
            ...flag,
            description: "Allow a file with under half as many policies",
          },
        },
      },
      response: { 200: importSchema },
    }),
    async ({ body, headers, query: { preview, shrink }, user }) => {
      if (!(body instanceof Readable))
        throw httpError(400, "body must be a CSV file, sent as text/csv");
      if (headers["content-length"] > MAX_FILE_BYTES)
        throw tooLarge(MAX_FILE_BYTES);
      const options = {
        actor: user.email,
        maxBytes: MAX_FILE_BYTES,
        preview,
        shrink,
      };
      const imported = await importRegister(app, body, options);
      if (preview) return imported;
      await app.live.send({ type: "policy.changed" });
      return { ...imported, verified: await announceNewMatches(app) };
    },
  );
}
