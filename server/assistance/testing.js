import { randomUUID } from "node:crypto";

import { startTestApp } from "../testing/testApp.js";
import { newRow, STAGE } from "./rows.js";

export const secondsAgo = (seconds) =>
  new Date(Date.now() - seconds * 1000).toISOString();

/** A valid request off Brest, made just now. */
export const aRequest = (changes) => ({
  id: randomUUID(),
  reason: "towing",
  personsOnBoard: 3,
  note: "engine dead",
  lat: 48.35833,
  lon: -4.7875,
  createdAt: secondsAgo(0),
  ...changes,
});

/** Stores `count` requests made by `make(n)`, a minute apart, all but the last `open` closed. Returns their ids. */
export async function storeRequests(db, count, make, open = 100) {
  const rows = Array.from({ length: count }, (_, n) => {
    const at = secondsAgo((count - n) * 60);
    const closed = {
      stage: STAGE.closed,
      acknowledgedAt: at,
      acknowledgedBy: "operator@example.com",
      closedAt: at,
    };
    return {
      ...newRow("request", make(n)),
      receivedAt: at,
      ...(n < count - open && closed),
    };
  });
  await db.transaction().execute(async (trx) => {
    for (let first = 0; first < count; first += 500) {
      await trx
        .insertInto("assistance")
        .values(rows.slice(first, first + 500))
        .execute();
    }
  });
  return rows.map(({ id }) => id);
}

/** The test app with one operator and one phone, and what each does most. */
export async function startDesk(t, options) {
  const service = await startTestApp(t, options);
  const operator = await service.signInOperator();
  const phone = service.newInstallation();
  const asPhone = (method, path, body) =>
    service.call(method, `/assistance${path}`, { as: phone, body });
  const asOperator = (method, path, body, as = operator) =>
    service.call(method, `/operator/assistance${path}`, { as, body });
  return {
    ...service,
    operator,
    phone,
    asPhone,
    asOperator,
    async send(changes, path = "") {
      const request = aRequest(changes);
      const { status, body } = await asPhone("POST", path, request);
      if (status !== 201) throw new Error(`Not stored: ${body.message}`);
      return request;
    },
    queue: async (query = "") => (await asOperator("GET", query)).body.items,
    entry: async (id) => (await asOperator("GET", `/${id}`)).body,
    mark: (id, status, as) => asOperator("PATCH", `/${id}`, { status }, as),
  };
}
