import {
  AssistTextError,
  parseAssistText,
} from "#core/assistance/assistText.js";
import * as bodies from "#core/assistance/schemas.js";
import { dialledNumber } from "#core/phone/numbers.js";
import { rankCentres, shortlist } from "#core/rescue/ranking.js";
import { listOperators } from "../auth/operators.js";
import { listCentres } from "../directory/centres.js";
import { findCover } from "../policies/cover.js";
import { httpError } from "../web/errors.js";
import { pageQuery } from "../web/paging.js";
import { arrayOf, listOf, pageOf, record, text } from "../web/replies.js";
import {
  addNote,
  closeMany,
  correctFacts,
  joinOther,
  openByHand,
  reopenMany,
  sendMessage,
} from "./actions.js";
import { caseDetail, caseRow, pastedRow } from "./answers.js";
import { requireTimes } from "./clock.js";
import { dispatch, handOver, setStatus, withdrawDispatch } from "./progress.js";
import {
  contactsOf,
  emailOf,
  findRow,
  historyOf,
  listCases,
  messagesOf,
  siblingsOf,
  trackOf,
} from "./queries.js";
import { fromRow } from "./record.js";
import { changeCase } from "./saving.js";
import { fileSms } from "./sms.js";
import { messageForDesk, queueRow } from "./views.js";

const QUEUE = "/operator/assistance";

export const deskRoute = (summary, response, schema) => ({
  config: { access: "operator" },
  schema: { summary, tags: ["Assistance desk"], response, ...schema },
});

const invalid = (field, message) =>
  httpError(400, message, { code: "invalid", field });

const querystring = {
  type: "object",
  properties: {
    view: {
      type: "string",
      enum: ["open", "closed", "all"],
      description: "`open`, or `all` for a search",
    },
    q: {
      type: "string",
      maxLength: 100,
      description:
        "Part of a reference, a name, or a phone, policy or radio number",
    },
    owner: { type: "string", enum: ["me", "none"] },
    overdue: {
      type: "boolean",
      description:
        "Only cases whose help is late or whose position has stopped",
    },
    source: { type: "string", maxLength: 20 },
    ...pageQuery,
  },
};

function readSms(pasted) {
  try {
    return parseAssistText(pasted);
  } catch (error) {
    throw error instanceof AssistTextError
      ? invalid("text", `text: ${error.message}`)
      : error;
  }
}

async function readDetail(db, id) {
  const found = fromRow(await findRow(db, id));
  const { items: centres } = await listCentres(db);
  const email = await emailOf(db, found);
  return {
    ...queueRow(found),
    email,
    messages: (await messagesOf(db, found.id)).map(messageForDesk),
    contacts: await contactsOf(db, found.id),
    siblings: (await siblingsOf(db, found)).map(queueRow),
    track: await trackOf(db, found),
    history: await historyOf(db, found),
    centres: found.position
      ? shortlist(rankCentres(centres, found.position), 1)
      : [],
    cover: await findCover(db, {
      policyNumber: found.policyNumber,
      boatName: found.boat?.name,
      holderName: found.callerName,
      email,
    }),
  };
}

function checkedDispatch(edit, operator, body) {
  requireTimes({ etaAt: body.etaAt });
  return dispatch(edit, operator, body);
}

async function checkedHandOver(edit, operator, { owner }, trx) {
  const colleagues = await listOperators(trx);
  if (owner !== null && !colleagues.some(({ email }) => email === owner))
    throw invalid("owner", "owner must be on the list of operators");
  return handOver(edit, operator, owner);
}

// Each is `[method, path under the case, summary, body, change, status]`.
const CHANGES = [
  [
    "PATCH",
    "",
    "Acknowledge, pass to sea rescue, note the tow, or close",
    bodies.statusChangeSchema,
    setStatus,
  ],
  [
    "PATCH",
    "/facts",
    "Type or correct facts",
    bodies.caseFactsSchema,
    correctFacts,
  ],
  [
    "POST",
    "/messages",
    "Write to the boater",
    bodies.deskMessageSchema,
    sendMessage,
    201,
  ],
  [
    "POST",
    "/notes",
    "Add a private note",
    bodies.operatorNoteSchema,
    addNote,
    201,
  ],
  [
    "POST",
    "/dispatch",
    "Say that help is on its way",
    bodies.dispatchSchema,
    checkedDispatch,
  ],
  [
    "DELETE",
    "/dispatch",
    "Say that this help is no longer coming",
    null,
    withdrawDispatch,
  ],
  [
    "PUT",
    "/owner",
    "Take over, or hand to a colleague",
    bodies.ownerSchema,
    checkedHandOver,
  ],
  [
    "POST",
    "/join",
    "Make another case part of this one",
    bodies.joinSchema,
    joinOther,
  ],
];

/** The desk's side. */
export function operatorRoutes(app) {
  const { db } = app;
  const params = bodies.idParams;

  app.get(
    QUEUE,
    deskRoute(
      "List cases, the most pressing first",
      { 200: pageOf(caseRow) },
      { querystring },
    ),
    async ({ query, user }) => {
      const { items, next } = await listCases(db, query, user.email);
      return { items: items.map((row) => queueRow(fromRow(row))), next };
    },
  );

  app.get(
    `${QUEUE}/:id`,
    deskRoute(
      "Read a case, with its thread, track and history",
      { 200: caseDetail },
      { params },
    ),
    (request) => readDetail(db, request.params.id),
  );

  for (const [method, path, summary, body, change, status = 200] of CHANGES)
    app.route({
      method,
      url: `${QUEUE}/:id${path}`,
      ...deskRoute(
        summary,
        { [status]: caseRow },
        { params, ...(body && { body }) },
      ),
      async handler(request, reply) {
        const changed = await changeCase(app, request.params.id, (edit, trx) =>
          change(edit, request.user.email, request.body, trx),
        );
        reply.code(status);
        return queueRow(changed);
      },
    });

  app.post(
    QUEUE,
    deskRoute(
      "Open a case by hand",
      { 200: caseRow, 201: caseRow },
      { body: bodies.newCaseSchema },
    ),
    async ({ body, user }, reply) => {
      const opened = await openByHand(app, user.email, body);
      reply.code(opened.created ? 201 : 200);
      return queueRow(opened.record);
    },
  );

  app.post(
    `${QUEUE}/sms`,
    deskRoute(
      "File an ASSIST text received by SMS",
      { 200: pastedRow, 201: pastedRow },
      { body: bodies.pastedSmsSchema },
    ),
    async ({ body, user }, reply) => {
      const sender = body.from ? dialledNumber(body.from) : null;
      const filed = await fileSms(app, readSms(body.text), {
        sender,
        operator: user.email,
      });
      reply.code(filed.merged ? 200 : 201);
      return { ...queueRow(filed.record), merged: filed.merged };
    },
  );

  for (const [path, summary, body, change] of [
    ["close", "Close several cases", bodies.closeCasesSchema, closeMany],
    [
      "reopen",
      "Undo the closing of cases",
      bodies.reopenCasesSchema,
      reopenMany,
    ],
  ])
    app.post(
      `${QUEUE}/${path}`,
      deskRoute(summary, { 200: record({ ids: arrayOf(text) }) }, { body }),
      async (request) => ({
        ids: await change(app, request.user.email, request.body),
      }),
    );

  app.get(
    "/operator/colleagues",
    deskRoute("The operators to whom a case can be handed", {
      200: listOf(record({ email: text })),
    }),
    async () => ({
      items: (await listOperators(db)).map(({ email }) => ({ email })),
    }),
  );
}
