import { randomUUID } from "node:crypto";

import { OUTCOMES } from "#core/assistance/schemas.js";
import { startTestApp } from "../testing/testApp.js";
import { applyPost, openFromPost, readPost } from "./posts.js";
import { close } from "./progress.js";
import { inTurn, saveEdits } from "./saving.js";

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

/** Stores `count` cases made by `make(n)`, a minute apart, all but the last `open` closed. Returns their ids. */
export async function storeRequests(db, count, make, open = 100) {
  const unheard = { live: { sendEach() {} } };
  const ids = [];
  while (ids.length < count) {
    const edits = Array.from(
      { length: Math.min(1000, count - ids.length) },
      (_, index) => {
        const n = ids.length + index;
        const at = secondsAgo((count - n) * 60);
        const post = readPost(
          "request",
          { ...make(n), createdAt: at, fixAt: at, sentAt: at },
          { now: Date.parse(at) },
        );
        const edit = openFromPost(post);
        applyPost(edit, post, post);
        if (n < count - open) {
          close(edit, "operator@example.com", OUTCOMES[n % OUTCOMES.length]);
          Object.assign(edit.record, {
            secondsToSeen: n % 90,
            secondsToHelp: n % 900,
          });
        }
        return edit;
      },
    );
    await inTurn(db, (trx) => saveEdits(unheard, trx, edits));
    ids.push(...edits.map(({ record }) => record.id));
  }
  return ids;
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
  const desk = {
    ...service,
    operator,
    phone,
    asPhone,
    asOperator,
    /** Sends a request from the phone, or `as` another. */
    async send(changes, path = "", as = phone) {
      const request = aRequest(changes);
      const { status, body } = await service.call(
        "POST",
        `/assistance${path}`,
        { as, body: request },
      );
      if (status !== 201) throw new Error(`Not stored: ${body.message}`);
      return request;
    },
    paste: async (text, from) =>
      (await asOperator("POST", "/sms", { text, from })).body,
    queue: async (query = "") => (await asOperator("GET", query)).body.items,
    entry: async (id) => (await asOperator("GET", `/${id}`)).body,
    mark: (id, status, as) => asOperator("PATCH", `/${id}`, { status }, as),
    /** Opens a case from a phone of its own. */
    open: (changes, path) =>
      desk.send(changes, path, service.newInstallation()),
  };
  return desk;
}
