import {
  centreCorrectionSchema,
  contactSchema,
} from "#core/directory/schemas.js";
import { acceptCsv } from "../csv/upload.js";
import { httpError } from "../web/errors.js";
import { centresToEdit, correctCentre } from "./centres.js";
import {
  addContact,
  moveContact,
  readContacts,
  removeContact,
  replaceContact,
} from "./contacts.js";
import { withRevision } from "./lists.js";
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
  required: ["group", "title", "purpose"],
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
  const route = (summary, schema, options) => ({
    config: { access: "operator" },
    schema: { tags: ["Directory"], summary, ...schema },
    ...options,
  });

  app.get(
    "/operator/contacts",
    route("The contacts, each with its revision"),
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
    route("Add a contact", { body: newContact }),
    async (request, reply) =>
      reply.code(201).send(await addContact(editor(request), request.body)),
  );

  app.put(
    "/operator/contacts/:id",
    route("Replace a contact", { body: revised(newContact) }),
    (request) =>
      replaceContact(editor(request), request.params.id, request.body),
  );

  app.delete(
    "/operator/contacts/:id",
    route("Remove a contact", { querystring: only({ revision }) }),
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
    "/operator/contacts/:id/move",
    route("Move a contact one place in its group", {
      body: only({ direction: { enum: ["up", "down"] } }),
    }),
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
    route("The contacts as a CSV file", {
      querystring: {
        type: "object",
        properties: { separator: { enum: [";", ","] } },
      },
    }),
    async ({ query }, reply) =>
      reply
        .type("text/csv; charset=utf-8")
        .header("content-disposition", 'attachment; filename="contacts.csv"')
        .send(await exportContacts({ db, insurer }, query.separator)),
  );

  const upload = { bodyLimit: MAX_FILE_BYTES };
  app.post(
    "/operator/contacts/import/preview",
    route("What importing the CSV file in the body would change", {}, upload),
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
      { querystring: only({ version: { type: "string", maxLength: 30 } }) },
      upload,
    ),
    async (request) => {
      const { contacts } = await planImport({ db, insurer }, fileOf(request));
      return applyImport(editor(request), {
        contacts,
        version: request.query.version,
      });
    },
  );

  app.get(
    "/operator/rescue-centres",
    route("The rescue centres, each with its revision"),
    () => centresToEdit(db),
  );

  app.put(
    "/operator/rescue-centres/:id",
    route("Correct a rescue centre", { body: revised(centreCorrectionSchema) }),
    (request) =>
      correctCentre(editor(request), request.params.id, request.body),
  );
}
