import assert from "node:assert/strict";
import { test } from "node:test";

import { assistText } from "#core/assistance/assistText.js";

import { aRequest, secondsAgo, startDesk } from "./testing.js";

const FROM = "+33639980001";

async function start(t) {
  const desk = await startDesk(t);
  const paste = async (text, from) =>
    (await desk.asOperator("POST", "/sms", { text, from })).body;
  return { ...desk, paste };
}

test("request, then SMS: one entry, which gains the sender's number", async (t) => {
  const { send, paste, queue } = await start(t);
  const request = await send({ lat: 48.3583349, note: "Moteur\nà l’arrêt" });
  const pasted = await paste(
    assistText(request).replace("à l’arrêt", "a l'arret"),
    FROM,
  );

  assert.deepEqual(
    [pasted.id, pasted.merged, pasted.callbackNumber],
    [request.id, true, FROM],
  );
  assert.equal((await queue()).length, 1);
  assert.equal((await queue("?q=0639980001")).length, 1);
});

test("SMS, then request: the work done carries over, and the phone hears of it", async (t) => {
  const { asPhone, asOperator, paste, mark, queue, entry, pushesFor, phone } =
    await start(t);
  const request = aRequest({
    boat: { name: "Morgane" },
    fixAt: secondsAgo(600),
  });
  const sms = await paste(assistText(request), FROM);
  assert.deepEqual(
    [sms.merged, sms.channel, sms.late, sms.note],
    [false, "sms", false, "engine dead"],
  );
  await mark(sms.id, "acknowledged");

  assert.equal(
    (await asPhone("POST", "", request)).body.status,
    "acknowledged",
  );
  assert.equal(
    (await pushesFor({ installationId: phone.id }))[0].requestId,
    request.id,
  );
  // An operator who still has the SMS on screen goes on working.
  await asOperator("POST", `/${sms.id}/notes`, { note: "Tug on its way" });

  assert.equal((await queue()).length, 1);
  assert.equal((await queue(`?q=${sms.reference}`))[0].id, request.id);
  const merged = await entry(sms.id);
  assert.deepEqual(
    [merged.id, merged.boat.name, merged.callbackNumber],
    [request.id, "Morgane", FROM],
  );
  assert.deepEqual(
    merged.history.map(({ action }) => action.split(".")[1]),
    ["pasted", "acknowledged", "merged", "noted"],
  );
});

test("both at once, and pasted twice, still make one entry each", async (t) => {
  const { asPhone, paste, queue } = await start(t);
  const requests = Array.from({ length: 10 }, (_, n) =>
    aRequest({ personsOnBoard: n + 1, ...(n % 2 && { lat: null, lon: null }) }),
  );
  await Promise.all(
    requests.flatMap((request) => [
      paste(assistText(request)),
      asPhone("POST", "", request),
    ]),
  );
  for (const request of requests)
    assert.equal((await paste(assistText(request))).merged, true);

  const entries = await queue();
  assert.deepEqual(
    entries.map(({ id }) => id).sort(),
    requests.map(({ id }) => id).sort(),
  );
  assert.ok(entries.every(({ sms }) => sms));
});

test("a text cut short or added to is still the twin, and its words are kept", async (t) => {
  const { send, paste } = await start(t);
  const long = await send({ note: "rope round the propeller ".repeat(19) });
  assert.equal((await paste(assistText(long).slice(0, 160))).id, long.id);

  const short = await send({ reason: "grounding" });
  const pasted = await paste(`${assistText(short)} and tide falling`);
  assert.deepEqual(
    [pasted.id, pasted.sms.note],
    [short.id, "engine dead and tide falling"],
  );
});

test("no later paste takes away what an earlier one said", async (t) => {
  const { send, paste } = await start(t);
  const text = assistText(await send());
  const noteAfter = async (words) => (await paste(text + words)).sms.note;

  assert.equal(await noteAfter(""), "engine dead");
  assert.equal(await noteAfter(" child hurt"), "engine dead child hurt");
  assert.equal(await noteAfter(""), "engine dead child hurt");
  assert.equal(
    await noteAfter(" taking water"),
    "engine dead child hurt / engine dead taking water",
  );
});

test("a merged text that is pasted again after the closing is still that entry", async (t) => {
  const { send, paste, mark, queue } = await start(t);
  const request = await send();
  const text = `${assistText(request)} and tide falling`;
  await paste(text, FROM);
  await mark(request.id, "closed");

  const again = await paste(text, FROM);
  assert.deepEqual([again.id, again.merged], [request.id, true]);
  assert.deepEqual(await queue("?view=open"), []);
});

test("an entry answers to its own id before one that holds its text", async (t) => {
  const { db, send, paste, mark, queue, entry } = await start(t);
  const request = await send({ reason: "grounding" });
  await mark(request.id, "closed");
  const sms = await paste(assistText(aRequest()));
  await db
    .updateTable("assistance")
    .set({ smsId: sms.id })
    .where("id", "=", request.id)
    .execute();

  assert.equal((await entry(sms.id)).id, sms.id);
  await mark(sms.id, "closed");
  assert.deepEqual(await queue("?view=open"), []);
});

test("a new call for help from a stuck GPS never vanishes into a closed entry", async (t) => {
  const { db, send, paste, mark, queue } = await start(t);
  const fixAt = secondsAgo(7200);
  const first = await paste(assistText(aRequest({ fixAt, note: "" })));
  await mark(first.id, "closed");
  const worse = await send({ fixAt, note: "drifting onto rocks" });

  await db
    .updateTable("assistance")
    .set({ receivedAt: secondsAgo(3600) })
    .where("id", "=", first.id)
    .execute();
  await send({ fixAt, note: "" });
  assert.equal((await queue("?view=open")).length, 2);

  const other = await send({ fixAt, reason: "other", note: "" });
  await mark(other.id, "closed");
  assert.equal((await paste(`${assistText(other)} now sinking`)).merged, false);
  assert.equal((await paste(assistText(worse))).id, worse.id);
});

test("an unreadable text is refused with its cause", async (t) => {
  const { paste, queue } = await start(t);
  assert.match(
    (await paste("ASSIST towing 48.1 -4.2 yesterday POB 2")).message,
    /^text: The time/,
  );
  assert.deepEqual(await queue(), []);
});
