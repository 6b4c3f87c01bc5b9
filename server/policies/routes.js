import { policyLinkSchema } from "#core/claims/schemas.js";
import { spendAttempt } from "../auth/limits.js";
import { seedOnce } from "../db/seedOnce.js";
import { listOf, record } from "../web/replies.js";
import { announceNewMatches } from "./decisions.js";
import { keysOf, withKeys } from "./matching.js";
import operatorRoutes from "./operatorRoutes.js";
import { linkPolicy, policiesOf } from "./queries.js";
import {
  addRows,
  describeRegister,
  eraseOldEditions,
  publishEdition,
  startEdition,
} from "./register.js";
import { policySchema } from "./schemas.js";

const LINK_TRIES = { max: 10, windowMs: 3_600_000 };
const DEMO_ENTRY = {
  ...withKeys({ policyNumber: "DEMO-0001", boatName: "Morgane" }),
  holderEmail: "skipper@example.com",
  towingCover: "Demo: towing to the nearest port is covered.",
};

const route = (summary, schema) => ({
  config: { access: "user" },
  schema: { summary, tags: ["Policies"], ...schema },
});

async function seedDemoRegister(trx) {
  if (await describeRegister(trx)) return;
  const editionId = await startEdition(trx, "demo");
  const { numberKey } = DEMO_ENTRY;
  const keys = keysOf(DEMO_ENTRY).map((key) => ({ key, numberKey }));
  await addRows(
    trx,
    "registerEntries",
    editionId,
    JSON.stringify([DEMO_ENTRY]),
  );
  await addRows(trx, "registerKeys", editionId, JSON.stringify(keys));
  await publishEdition(trx, editionId, 1);
}

export default async function policyRoutes(app) {
  const { db } = app;
  if (app.config.demo) await seedOnce(db, "demo-register", seedDemoRegister);
  app.housekeeping.add("register", async (now) => {
    await eraseOldEditions(db, now);
    await announceNewMatches(app);
  });
  await app.register(operatorRoutes);

  app.get(
    "/policies",
    route("My linked policies", { response: { 200: listOf(policySchema) } }),
    async ({ user }) => ({
      items: await policiesOf(db, user.id),
    }),
  );

  app.post(
    "/policies/link",
    route("Link a policy; an unknown number is answered like any other", {
      body: policyLinkSchema,
      response: { 200: policySchema },
    }),
    async ({ user, body }) => {
      await spendAttempt(db, `link:${user.id}`, LINK_TRIES);
      const policy = await linkPolicy(db, user.id, body);
      await app.live.send({ type: "policy.changed", id: policy.id });
      return policy;
    },
  );

  app.delete(
    "/policies/:id",
    route("Remove one of my links; one that is already gone is no error", {
      response: { 200: record({}) },
    }),
    async ({ user, params: { id } }) => {
      const { numDeletedRows } = await db
        .deleteFrom("policies")
        .where("id", "=", id)
        .where("userId", "=", user.id)
        .executeTakeFirst();
      if (numDeletedRows) await app.live.send({ type: "policy.changed", id });
      return {};
    },
  );
}
