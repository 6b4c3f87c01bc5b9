import { eraseContactDetails } from "../assistance/erasure.js";
import { recordAudit } from "../audit/trail.js";
import { record } from "../web/replies.js";

export default async function accountRoutes(app) {
  app.delete(
    "/account",
    {
      config: { access: "user" },
      schema: {
        summary:
          "Delete my account, its sessions, pushes, policy links and my contact details in closed cases; the insurer keeps submitted claims",
        tags: ["Account"],
        response: { 200: record({}) },
      },
    },
    async ({ user }) => {
      await app.db.transaction().execute(async (trx) => {
        await eraseContactDetails(trx, { userId: user.id });
        await trx.deleteFrom("users").where("id", "=", user.id).execute();
        await recordAudit(trx, {
          actor: "customer",
          action: "account.deleted",
          subject: `user:${user.id}`,
        });
        await app.live.send({ type: "policy.changed" }, trx);
      });
      return {};
    },
  );
}
