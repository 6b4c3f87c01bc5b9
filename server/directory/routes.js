import { sendWithEtag } from "../web/etag.js";
import { listCentres, seedCentres } from "./centres.js";
import { publishedContacts, seedContacts } from "./contacts.js";
import editingRoutes from "./editingRoutes.js";

const DESCRIPTION =
  "Answers `{ version, items }` with an ETag, or 304 to `If-None-Match`. `version` is a time that only grows.";

export default async function directoryRoutes(app) {
  await seedContacts(app.db, app.insurer);
  await seedCentres(app.db);

  for (const [path, summary, read] of [
    ["/contacts", "The insurer's contacts", publishedContacts],
    ["/rescue-centres", "Sea rescue coordination centres", listCentres],
  ]) {
    app.get(
      path,
      {
        config: { access: "public" },
        schema: { tags: ["Directory"], summary, description: DESCRIPTION },
      },
      async (_request, reply) => sendWithEtag(reply, await read(app.db)),
    );
  }

  await app.register(editingRoutes);
}
