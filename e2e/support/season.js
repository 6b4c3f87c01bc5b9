// What a phone and its server hold after some use.
import { addContact, EMPTY_LOG } from "#core/assistance/boater/changes.js";
import { takeAnswer } from "#core/assistance/boater/exchange.js";
import { shortReference } from "#core/assistance/reference.js";
import demo from "#core/insurer/demo.json" with { type: "json" };
import { endEvent, startEvent } from "#core/mob/event.js";
import centres from "#core/rescue/centres.json" with { type: "json" };

import { aClaim, insuredSkipper } from "../../server/claims/testing.js";
import { editContacts } from "../../server/directory/contacts.js";
import { OFF_BREST } from "./phone.js";

const DAY_S = 86_400;
const many = (count, make) =>
  Array.from({ length: count }, (_, index) => make(index));

/** A man-overboard event that began `seconds` ago. */
export function eventOf(id, seconds) {
  const now = { wall: Date.now() - seconds * 1000, steady: 0 };
  const fix = { ...OFF_BREST, accuracyM: 5, receivedAt: 0 };
  return startEvent({ id, now, fix, drill: false });
}

/** Storage entries for `count` ended events. */
export const pastEvents = (count) =>
  Object.fromEntries(
    many(count, (index) => [
      `mob/past-${index}`,
      endEvent(eventOf(`past-${index}`, (index + 1) * DAY_S)),
    ]),
  );

function withClosedRequest(before, daysAgo) {
  const id = `earlier-${daysAgo}`;
  const now = Date.now() - daysAgo * DAY_S * 1000;
  const note = "".padEnd(500, "The engine will not start. ");
  const facts = { reason: "towing", personsOnBoard: 3, note };
  const log = addContact(before, { id, kind: "request" }, { facts, now });
  return takeAnswer(log, log.cases[0], {
    reference: shortReference(id),
    stage: "closed",
    closedAt: new Date(now).toISOString(),
    revision: 2,
    seq: log.seq,
    messages: [],
  });
}

/** The storage entry for a log of `count` closed requests. */
export function pastRequests(count) {
  const daysAgo = many(count, (index) => count - index);
  const state = daysAgo.reduce(withClosedRequest, EMPTY_LOG);
  return { requests: { version: 2, state } };
}

/** Closed today and tomorrow, so that its row is the longer one, with an alternative, at any hour. */
function closedForNow(schedule) {
  const [from, to] = [0, 1].map((days) =>
    new Date(Date.now() + days * DAY_S * 1000).toISOString().slice(0, 10),
  );
  return { ...schedule, timeZone: demo.timeZone, closures: [{ from, to }] };
}

/** Adds offices and local businesses, named after stretches of coast, to the demo's contacts: `count` in all. */
export function growDirectory({ db }, count) {
  const models = demo.contacts.filter(
    ({ id, group }) => id !== "assistance-desk" && group !== "rescue",
  );
  const offices = many(count - demo.contacts.length, (index) => {
    const model = models[index % models.length];
    const { name, lat, lon } = centres.items[index % centres.items.length];
    const title = (language) =>
      `${model.title[language]} ${name}`.slice(0, 80).trim();
    return {
      ...model,
      id: `office-${index}`,
      title: { fr: title("fr"), en: title("en") },
      phone: `+3319900${5000 + index}`,
      ...(model.schedule && { schedule: closedForNow(model.schedule) }),
      ...(model.kind && { lat, lon, port: name.slice(0, 80) }),
    };
  });
  return editContacts({ db, actor: "test" }, () => [
    ...demo.contacts,
    ...offices,
  ]);
}

/**
 * Gives `server` a customer with 20 claims and a directory of 50, and returns what their phone
 * has `stored`: the sign-in, 10 requests and 20 events. `scale` multiplies every number.
 */
export async function aSeason(server, scale = 1) {
  const skipper = await insuredSkipper(server);
  for (const body of many(20 * scale, () => aClaim(skipper.policy)))
    await server.call("POST", "/claims", { as: skipper, body });
  await growDirectory(server, 50 * scale);
  const { user, token, policy } = skipper;
  return {
    "secret/session": token,
    account: { version: 1, state: { user, policies: [policy] } },
    ...pastRequests(10 * scale),
    ...pastEvents(20 * scale),
  };
}
