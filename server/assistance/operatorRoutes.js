import {
  AssistTextError,
  parseAssistText,
} from "#core/assistance/assistText.js";
import {
  idParams,
  operatorNoteSchema,
  pastedSmsSchema,
} from "#core/assistance/schemas.js";
import { dialledNumber } from "#core/phone/numbers.js";
import { rankCentres, shortlist } from "#core/rescue/ranking.js";

import { listCentres } from "../directory/centres.js";
import { httpError } from "../web/errors.js";
import { pageQuery } from "../web/paging.js";
import { addNote, OPERATOR_STATUSES, setStatus } from "./actions.js";
import {
  findEntry,
  historyOf,
  listEntries,
  siblingsOf,
  trackOf,
} from "./queries.js";
import { fileSms } from "./twins.js";
import { queueEntry } from "./views.js";

const route = (summary, schema) => ({
  config: { access: "operator" },
  schema: { summary, tags: ["Assistance desk"], ...schema },
});

const querystring = {
  type: "object",
  properties: {
    view: { type: "string", enum: ["open", "closed", "all"], default: "all" },
    q: {
      type: "string",
      maxLength: 100,
      description:
        "Part of a reference, boat's name, or phone, policy or radio number",
    },
    ...pageQuery,
  },
};

const statusChange = {
  type: "object",
  required: ["status"],
  properties: {
    status: { type: "string", enum: Object.keys(OPERATOR_STATUSES) },
    ...operatorNoteSchema.properties,
  },
};

function readSms(text) {
  try {
    return parseAssistText(text);
  } catch (error) {
    if (!(error instanceof AssistTextError)) throw error;
    throw httpError(400, `text: ${error.message}`, {
      code: "invalid",
      field: "text",
    });
  }
}

/** The desk's side. */
export function operatorRoutes(app) {
  app.get(
    "/operator/assistance",
    route("List requests and calls, unseen first", { querystring }),
    async ({ query }) => {
      const { items, next } = await listEntries(app.db, query);
      return { items: items.map(queueEntry), next };
    },
  );

  app.get(
    "/operator/assistance/:id",
    route("Read one, with its track, history and rescue centres", {
      params: idParams,
    }),
    async ({ params }) => {
      const row = await findEntry(app.db, params.id);
      const entry = queueEntry(row);
      const { items: centres } = await listCentres(app.db);
      return {
        ...entry,
        siblings: (await siblingsOf(app.db, row)).map(queueEntry),
        track: await trackOf(app.db, row),
        history: await historyOf(app.db, row),
        centres: entry.position
          ? shortlist(rankCentres(centres, entry.position), 1)
          : [],
      };
    },
  );

  app.patch(
    "/operator/assistance/:id",
    route("Acknowledge, pass to sea rescue or close", {
      params: idParams,
      body: statusChange,
    }),
    async ({ params, body, user }) =>
      queueEntry(await setStatus(app, params.id, body, user.email)),
  );

  app.post(
    "/operator/assistance/:id/notes",
    route("Add a note", { params: idParams, body: operatorNoteSchema }),
    async ({ params, body, user }, reply) => {
      const row = await addNote(app, params.id, body.note, user.email);
      return reply.code(201).send(queueEntry(row));
    },
  );

  app.post(
    "/operator/assistance/sms",
    route("File an ASSIST text received by SMS", { body: pastedSmsSchema }),
    async ({ body, user }, reply) => {
      const { row, merged } = await fileSms(app, readSms(body.text), {
        senderNumber: body.from ? dialledNumber(body.from) : null,
        operator: user.email,
      });
      return reply
        .code(merged ? 200 : 201)
        .send({ ...queueEntry(row), merged });
    },
  );
}
