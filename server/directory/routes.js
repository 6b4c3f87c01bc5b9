import { hash } from "node:crypto";

import { addCacheable } from "../web/cacheable.js";
import { listCentres, seedCentres } from "./centres.js";
import { publishedContacts, seedContacts } from "./contacts.js";
import editingRoutes from "./editingRoutes.js";
import providerRoutes from "./providerRoutes.js";
import { publishedCentreList, publishedContactList } from "./replies.js";

const DESCRIPTION = "Answers with an ETag, or 304 to `If-None-Match`.";

// Every phone asks at every start, and a list may hold megabytes: it is written and hashed once.
const written = new WeakMap();

function send(reply, list, fromProfile) {
  if (!written.has(list)) {
    const body = Buffer.from(JSON.stringify({ ...list, ...fromProfile }));
    written.set(list, { body, etag: `W/"${hash("sha1", body, "base64url")}"` });
  }
  const { body, etag } = written.get(list);
  return reply
    .type("application/json; charset=utf-8")
    .header("etag", etag)
    .send(body);
}

export default async function directoryRoutes(app) {
  await seedContacts(app.db, app.insurer);
  await seedCentres(app.db, app.insurer);

  await addCacheable(app, (scope) => {
    for (const [path, summary, read, answer, fromProfile] of [
      [
        "/contacts",
        "The insurer's contacts",
        publishedContacts,
        publishedContactList,
        { smsNumber: app.insurer.smsNumber },
      ],
      [
        "/rescue-centres",
        "Sea rescue coordination centres",
        listCentres,
        publishedCentreList,
      ],
    ]) {
      scope.get(
        path,
        {
          config: { access: "public" },
          schema: {
            tags: ["Directory"],
            summary,
            description: DESCRIPTION,
            response: { 200: answer },
          },
        },
        async (_request, reply) => send(reply, await read(app.db), fromProfile),
      );
    }
  });
  await app.register(editingRoutes);
  await app.register(providerRoutes);
}
