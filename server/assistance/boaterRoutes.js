import {
  callNoticeSchema,
  idParams,
  idSchema,
  positionUpdateSchema,
  requestSchema,
} from "#core/assistance/schemas.js";
import { policiesOf } from "../policies/queries.js";
import { checkBody } from "../web/validation.js";
import { phoneView, reportReceipt } from "./answers.js";
import { requireTimes } from "./clock.js";
import { Edit } from "./edit.js";
import { sourceOf } from "./floods.js";
import { createIntake } from "./intake.js";
import { takeReport } from "./positions.js";
import { readPost, setCancelled } from "./posts.js";
import { findOwnRow, messagesOf } from "./queries.js";
import { fromRow, isLive } from "./record.js";
import { inTurn, saveEdits } from "./saving.js";
import { bareStatus, messageForPhone, phoneStatus, receipt } from "./views.js";

const tags = ["Assistance"];

const checkReportFrame = checkBody({
  ...positionUpdateSchema,
  required: [...positionUpdateSchema.required, "id", "seq"],
  properties: { ...positionUpdateSchema.properties, id: idSchema },
});

const viewFor = (installationId, id, record, messages) => ({
  id,
  ...phoneStatus(record, record.phones[installationId]),
  messages: messages.map(messageForPhone),
});

/** Lets `change(edit, phone)` alter a case of this installation's, and saves it if that returns true. */
const changeOwn = (app, id, installationId, change) =>
  inTurn(app.db, async (trx) => {
    const edit = Edit.of(await findOwnRow(trx, id, installationId));
    if (change(edit, edit.record.phones[installationId]))
      await saveEdits(app, trx, [edit]);
    return edit.record;
  });

function follow(app, id, installationId, report) {
  requireTimes({ fixAt: report.fixAt, sentAt: report.sentAt });
  return changeOwn(app, id, installationId, (edit, phone) =>
    takeReport(edit, phone, report),
  );
}

function addPostRoutes(app) {
  const accept = createIntake(app);
  const receive = (url, kind, schema) =>
    app.post(
      url,
      {
        config: { access: "public", budget: "help" },
        schema: {
          tags,
          response: { 200: phoneView, 201: phoneView },
          ...schema,
        },
      },
      async (request, reply) => {
        const { body, user, installationId } = request;
        const policies = user ? await policiesOf(app.db, user.id) : [];
        const from = {
          installationId,
          userId: user?.id,
          policies,
          source: sourceOf(request),
        };
        const { record, created, messages } = await accept(
          readPost(kind, body, from),
        );
        reply.code(created ? 201 : 200);
        return installationId && messages
          ? viewFor(installationId, body.id, record, messages)
          : bareStatus(record, body.id);
      },
    );

  receive("/assistance", "request", {
    summary: "Ask for assistance",
    description:
      "Answers once the request is on disk. The same id again stores nothing and returns the current status, unless the sending phone gives a higher `seq`. A phone that has an open case adds to it.",
    body: requestSchema,
  });
  receive("/assistance/calls", "call", {
    summary: "Tell the desk that a call is starting",
    description: "As `POST /assistance`, for a case with no written request.",
    body: callNoticeSchema,
  });
}

/** The phone's side: no account is needed, and only the sender may follow up. */
export function boaterRoutes(app) {
  addPostRoutes(app);

  const forSender = (summary, answer, more) => ({
    config: { access: "installation", budget: "case" },
    schema: {
      tags,
      summary,
      params: idParams,
      response: { 200: answer },
      ...more,
    },
  });
  const view = async ({ installationId, params }, record) =>
    viewFor(
      installationId,
      params.id,
      record,
      await messagesOf(app.db, record.id),
    );

  app.get(
    "/assistance/:id",
    forSender("Read my case", phoneView),
    async (request) =>
      view(
        request,
        fromRow(
          await findOwnRow(app.db, request.params.id, request.installationId),
        ),
      ),
  );

  app.post(
    "/assistance/:id/cancel",
    forSender("Cancel my case", phoneView),
    async (request) => {
      const record = await changeOwn(
        app,
        request.params.id,
        request.installationId,
        (edit, phone) => {
          if (!isLive(edit.record)) return false;
          setCancelled(edit, phone, true);
          return true;
        },
      );
      return view(request, record);
    },
  );

  app.post(
    "/assistance/:id/positions",
    forSender("Send a later position", reportReceipt, {
      body: positionUpdateSchema,
    }),
    async (request) => {
      const { params, installationId, body } = request;
      const record = await follow(app, params.id, installationId, body);
      return body.seq === undefined
        ? view(request, record)
        : receipt(record, record.phones[installationId]);
    },
  );

  // The same report on the push socket, where it costs a quarter of the bytes.
  app.push.frames.set("report", {
    reply: ({ seq }) => ({ type: "reported", report: seq }),
    async handle(installationId, frame) {
      checkReportFrame(frame);
      const record = await follow(app, frame.id, installationId, frame);
      return receipt(record, record.phones[installationId]);
    },
  });
}
