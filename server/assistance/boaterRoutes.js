import {
  callNoticeSchema,
  idParams,
  positionUpdateSchema,
  requestSchema,
} from "#core/assistance/schemas.js";

import { policiesOf } from "../policies/queries.js";
import { cancel, follow } from "./actions.js";
import { createIntake } from "./intake.js";
import { findOwnEntry } from "./queries.js";
import { newRow } from "./rows.js";
import { bareStatus, senderStatus } from "./views.js";

const tags = ["Assistance"];

/** The phone's side: no account is needed, and only the sender may follow up. */
export function boaterRoutes(app) {
  const accept = createIntake(app);

  const receive = (url, kind, schema) =>
    app.post(
      url,
      {
        config: { access: "public", budget: "help" },
        schema: { tags, ...schema },
      },
      async ({ body, user, installationId }, reply) => {
        const policies = user ? await policiesOf(app.db, user.id) : [];
        const from = { installationId, userId: user?.id, policies };
        const { row, created } = await accept(newRow(kind, body, from));
        reply.code(created ? 201 : 200);
        return installationId && installationId === row.installationId
          ? senderStatus(row)
          : bareStatus(row);
      },
    );

  receive("/assistance", "request", {
    summary: "Ask for assistance",
    description:
      "Answers once the request is on disk. The same id again stores nothing and returns the current status.",
    body: requestSchema,
  });
  receive("/assistance/calls", "call", {
    summary: "Tell the desk that a call is starting",
    body: callNoticeSchema,
  });

  const forSender = (method, url, schema, act) =>
    app.route({
      method,
      url,
      config: { access: "installation" },
      schema: { tags, params: idParams, ...schema },
      handler: async ({ params, installationId, body }) =>
        senderStatus(
          await act(
            await findOwnEntry(app.db, params.id, installationId),
            body,
          ),
        ),
    });

  forSender(
    "GET",
    "/assistance/:id",
    { summary: "Read its status" },
    (row) => row,
  );
  forSender("POST", "/assistance/:id/cancel", { summary: "Cancel it" }, (row) =>
    cancel(app, row.id),
  );
  forSender(
    "POST",
    "/assistance/:id/positions",
    { summary: "Send a later position", body: positionUpdateSchema },
    async (row, fix) => {
      await follow(app, row, fix);
      return row;
    },
  );
}
