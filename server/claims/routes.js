import { CLAIM_STATUSES } from "#core/claims/rules.js";
import { CLAIM_TYPES, claimSchema } from "#core/claims/schemas.js";
import { auditTrail } from "../audit/trail.js";
import { rowsUnder, toEntry } from "../policies/cover.js";
import { withKeys } from "../policies/matching.js";
import { pageQuery } from "../web/paging.js";
import { pageOf } from "../web/replies.js";
import exportRoute from "./export.js";
import photoRoutes from "./photoRoutes.js";
import { getClaim, listClaims, submitClaim } from "./queries.js";
import { claimFile, claimReply } from "./schemas.js";
import { moveClaim } from "./status.js";

const route = (access, summary, schema) => ({
  config: { access },
  schema: {
    summary,
    tags: [access === "operator" ? "Operators" : "Claims"],
    response: { 200: claimReply },
    ...schema,
  },
});

const paged = (filters) => ({
  querystring: { type: "object", properties: { ...pageQuery, ...filters } },
  response: { 200: pageOf(claimReply) },
});

async function entriesOf(db, claim) {
  const { numberKey, boatKey } = withKeys(claim);
  const rows = await rowsUnder(db, [numberKey]);
  return rows.filter((row) => row.boatKey === boatKey).map(toEntry);
}

export default async function claimRoutes(app) {
  const { db } = app;
  await app.register(photoRoutes);
  await app.register(exportRoute);

  app.get(
    "/claims",
    route("user", "My claims, newest first", paged()),
    ({ user, query: { cursor, limit } }) =>
      listClaims(db, { userId: user.id, cursor, limit }),
  );

  app.get("/claims/:id", route("user", "One of my claims"), (request) =>
    getClaim(db, request.params.id, request.user.id),
  );

  app.post(
    "/claims",
    route("user", "Submit a claim; the same id again changes nothing", {
      body: claimSchema,
    }),
    ({ user, body }) => submitClaim(app, user, body),
  );

  app.get(
    "/operator/claims",
    route(
      "operator",
      "Claims, newest first",
      paged({
        status: { enum: CLAIM_STATUSES },
        type: { enum: CLAIM_TYPES },
        q: { type: "string", maxLength: 254 },
      }),
    ),
    ({ query: { status, type, q, cursor, limit } }) =>
      listClaims(db, { status, type, q, cursor, limit }),
  );

  app.get(
    "/operator/claims/:id",
    route(
      "operator",
      "A claim, with who moved it and what the register holds",
      {
        response: { 200: claimFile },
      },
    ),
    async ({ params: { id } }) => {
      const claim = await getClaim(db, id);
      return {
        ...claim,
        history: await auditTrail(db, `claim:${id}`),
        register: await entriesOf(db, claim),
      };
    },
  );

  app.patch(
    "/operator/claims/:id",
    route("operator", "Move a claim forward, or reopen a closed one", {
      body: {
        type: "object",
        required: ["status"],
        properties: {
          status: { enum: CLAIM_STATUSES.slice(1) },
          from: { enum: CLAIM_STATUSES },
        },
      },
    }),
    ({ params, body, user }) => moveClaim(app, params.id, body, user.email),
  );
}
