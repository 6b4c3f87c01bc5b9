import {
  centreCorrectionSchema,
  contactSchema,
} from "#core/directory/schemas.js";
import { acceptCsv } from "../csv/upload.js";
import { httpError } from "../web/errors.js";
import { file, nothing } from "../web/replies.js";
import { centresToEdit, correctCentre } from "./centres.js";
import {
  addContact,
  moveContact,
  readContacts,
  removeContact,
  replaceContact,
  restoreContact,
} from "./contacts.js";
import { withRevision } from "./lists.js";
import {
  editedCentre,
  editedCentreList,
  editedContact,
  editedContactList,
  importCounts,
  importPreview,
} from "./replies.js";
import {
  MAX_FILE_BYTES,
  applyImport,
  exportContacts,
  planImport,
} from "./spreadsheet.js";

const revision = {
  type: "string",
  maxLength: 100,
  description:
    "As it was read. If the record has changed since, the answer is 409.",
};
const only = (properties) => ({
  type: "object",
  required: Object.keys(properties),
  properties,
});
const revised = (schema) => ({
  ...schema,
  required: [...schema.required, "revision"],
  properties: { ...schema.properties, revision },
});
const newContact = {
  ...contactSchema,
  required: ["title"],
};

function fileOf({ body }) {
  if (Buffer.isBuffer(body)) return body;
  throw httpError(400, "body must be the file itself, sent as text/csv", {
    code: "invalid",
    field: "body",
  });
}

/** The routes by which operators keep the directory right. */
export default async function editingRoutes(app) {
  acceptCsv(app);
  const { db, insurer, live } = app;
  const editor = (request) => ({
    db,
    insurer,
    live,
    actor: request.user.email,
  });
  const route = (summary, response, schema, options) => ({
    config: { access: "operator" },
    schema: { tags: ["Directory"], summary, response, ...schema },
    ...options,
  });

  app.get(
    "/operator/contacts",
    route("The contacts, each with its revision", { 200: editedContactList }),
    async () => {
      const { version, items } = await readContacts(db);
      const { country, timeZone, demo } = insurer;
      return {
        version,
        country,
        timeZone,
        demo,
        items: items.map(withRevision),
      };
    },
  );

  app.post(
    "/operator/contacts",
    route("Add a contact", { 201: editedContact }, { body: newContact }),
    async (request, reply) =>
      reply.code(201).send(await addContact(editor(request), request.body)),
  );

  app.put(
    "/operator/contacts/:id",
    route(
      "Replace a contact",
      { 200: editedContact },
      { body: revised(newContact) },
    ),
    (request) =>
      replaceContact(editor(request), request.params.id, request.body),
  );

  app.delete(
    "/operator/contacts/:id",
    route(
      "Remove a contact",
      { 204: nothing },
      { querystring: only({ revision }) },
    ),
    async (request, reply) => {
      await removeContact(
        editor(request),
        request.params.id,
        request.query.revision,
      );
      return reply.code(204).send();
    },
  );

  app.post(
    "/operator/contacts/:id/restore",
    route("Put back a contact that was removed", { 204: nothing }),
    async (request, reply) => {
      await restoreContact(editor(request), request.params.id);
      return reply.code(204).send();
    },
  );

  app.post(
    "/operator/contacts/:id/move",
    route(
      "Move a contact one place in its group",
      { 204: nothing },
      {
        body: only({ direction: { enum: ["up", "down"] } }),
      },
    ),
    async (request, reply) => {
      await moveContact(
        editor(request),
        request.params.id,
        request.body.direction,
      );
      return reply.code(204).send();
    },
  );

  app.get(
    "/operator/contacts.csv",
    route(
      "The contacts as a CSV file",
      { 200: file("text/csv") },
      {
        querystring: {
          type: "object",
          properties: { separator: { enum: [";", ","] } },
        },
      },
    ),
    async ({ query }, reply) =>
      reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", 'attachment; filename="contacts.csv"')
        .send(await exportContacts({ db, insurer }, query.separator)),
  );

  const upload = { bodyLimit: MAX_FILE_BYTES };
  app.post(
    "/operator/contacts/import/preview",
    route(
      "What importing the CSV file in the body would change",
      { 200: importPreview },
      {},
      upload,
    ),
    async (request) => {
      const { contacts: _contacts, ...preview } = await planImport(
        { db, insurer },
        fileOf(request),
      );
      return preview;
    },
  );

  app.post(
    "/operator/contacts/import",
    route(
      "Replace the contacts by the CSV file in the body, given its preview's version",
      { 200: importCounts },
      {
        querystring: {
          type: "object",
          required: ["version"],
          properties: {
            version: { type: "string", maxLength: 30 },
            overwrite: {
              type: "boolean",
              description:
                "Apply the file even where it undoes edits made since its export.",
            },
          },
        },
      },
      upload,
    ),
    async (request) => {
      const plan = await planImport({ db, insurer }, fileOf(request));
      const { version, overwrite } = request.query;
      return applyImport(editor(request), { ...plan, version }, { overwrite });
    },
  );

  app.get(
    "/operator/rescue-centres",
    route("The rescue centres, each with its revision", {
      200: editedCentreList,
    }),
    () => centresToEdit(db),
  );

  app.put(
    "/operator/rescue-centres/:id",
    route(
      "Correct a rescue centre",
      { 200: editedCentre },
      { body: revised(centreCorrectionSchema) },
    ),
    (request) =>
      correctCentre(editor(request), request.params.id, request.body),
  );
}
