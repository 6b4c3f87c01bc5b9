import assert from "node:assert/strict";
import { test } from "node:test";

import { assistText, textReference } from "#core/assistance/assistText.js";

import { aRequest, secondsAgo, startDesk } from "./testing.js";

const FROM = "+33639980001";

test("request, then SMS: one case, which gains the sender's number", async (t) => {
  const { send, paste, queue } = await startDesk(t);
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
  const { asPhone, asOperator, paste, mark, queue, entry } = await startDesk(t);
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
    ["pasted", "acknowledged", "merged", "requested", "changed", "noted"],
  );
});

test("both at once, and pasted twice, still make one case each", async (t) => {
  const { call, newInstallation, paste, queue } = await startDesk(t);
  const requests = Array.from({ length: 10 }, (_, n) =>
    aRequest({ personsOnBoard: n + 1, ...(n % 2 && { lat: null, lon: null }) }),
  );
  await Promise.all(
    requests.flatMap((request) => [
      paste(assistText(request)),
      call("POST", "/assistance", { as: newInstallation(), body: request }),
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

test("a text cut short or added to is still the same request, and its words are kept", async (t) => {
  const { open: send, paste } = await startDesk(t);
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
  const { send, paste } = await startDesk(t);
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

test("a merged text that is pasted again after the closing is still that case", async (t) => {
  const { send, paste, mark, queue } = await startDesk(t);
  const request = await send();
  const text = `${assistText(request)} and tide falling`;
  await paste(text, FROM);
  await mark(request.id, "closed");

  const again = await paste(text, FROM);
  assert.deepEqual([again.id, again.merged], [request.id, true]);
  assert.deepEqual(await queue("?view=open"), []);
});

test("a new call for help from a stuck GPS never vanishes into a closed case", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { open, paste, mark, queue } = await startDesk(t);
  const fixAt = secondsAgo(7200);
  const first = await paste(assistText(aRequest({ fixAt, note: "" })));
  await mark(first.id, "closed");
  const worse = await open({ fixAt, note: "drifting onto rocks" });
  t.mock.timers.tick(3600_000);
  await open({ fixAt, note: "" });
  assert.equal((await queue()).length, 2);

  const other = await open({ fixAt, reason: "other", note: "" });
  await mark(other.id, "closed");
  assert.equal((await paste(`${assistText(other)} now sinking`)).merged, false);
  assert.equal((await paste(assistText(worse))).id, worse.id);
});

test("a request that comes after its SMS was closed is heard, with its number", async (t) => {
  const { asPhone, paste, mark, queue } = await startDesk(t);
  const request = aRequest({ callbackNumber: FROM });
  await mark((await paste(assistText(request))).id, "closed");

  assert.equal((await asPhone("POST", "", request)).body.stage, "received");
  const [row, ...others] = await queue();
  assert.deepEqual(
    [row.id, row.callbackNumber, row.alerts, others],
    [request.id, FROM, ["reopened", "facts"], []],
  );
});

test("every text that the phone wrote leads to its case, pasted before or after", async (t) => {
  const { asPhone, paste, queue } = await startDesk(t);
  const request = aRequest({ fixAt: secondsAgo(30) });
  const texts = [1, 2, 3].map((n) =>
    assistText({ ...request, lat: 48 + n / 100, fixAt: secondsAgo(n) }),
  );
  await paste(texts[0]);
  await paste(texts[1]);
  assert.equal((await queue(`?q=${textReference(texts[0])}`)).length, 1);

  await asPhone("POST", "", { ...request, seq: 1, texts });
  assert.equal((await paste(texts[2])).id, request.id);
  for (const q of ["", ...texts.map(textReference)])
    assert.deepEqual(
      (await queue(`?q=${q}`)).map(({ id }) => id),
      [request.id],
    );
});

test("a cancellation reaches a case that the desk knows only by its text", async (t) => {
  const { call, newInstallation, paste, entry } = await startDesk(t);
  for (const isPastedFirst of [true, false]) {
    const request = aRequest({ personsOnBoard: isPastedFirst ? 1 : 2 });
    const text = assistText(request);
    if (isPastedFirst) await paste(text);
    const body = { ...request, seq: 2, texts: [text], cancelled: true };
    await call("POST", "/assistance", { as: newInstallation(), body });
    const { id, stage } = await paste(text);
    assert.deepEqual([id, stage], [request.id, "cancelled"]);
    assert.ok((await entry(id)).alerts.includes("cancelled"));
  }
});

test("one sender is one case, however the number is written", async (t) => {
  const { paste, mark, queue } = await startDesk(t);
  const text = assistText(aRequest());
  const { id } = await paste(text, "06 39 98 00 01");
  await mark(id, "acknowledged");
  const again = await paste(text, "+33 6 39 98 00 01");
  assert.deepEqual([again.id, again.alerts], [id, []]);

  const more = await paste(
    assistText(aRequest({ reason: "medical", note: "chest pain" })),
    FROM,
  );
  assert.deepEqual(
    [more.id, more.status, more.note, more.dangers],
    [id, "sent", "chest pain", ["medical"]],
  );
  assert.equal((await queue()).length, 1);
  assert.equal((await paste(text, "+33639980002")).merged, false);
});

test("a text with an old position gives no time of writing", async (t) => {
  const { paste } = await startDesk(t);
  const fixAt = secondsAgo(3600).replace(/\.\d+/, ".000");
  const row = await paste(assistText(aRequest({ fixAt })));
  assert.deepEqual(
    [row.writtenAt, row.waitingSince, row.position.at],
    [null, row.receivedAt, fixAt],
  );
});

test("an unreadable text is refused with its cause", async (t) => {
  const { paste, queue } = await startDesk(t);
  assert.match(
    (await paste("ASSIST towing 48.1 -4.2 yesterday POB 2")).message,
    /^text: The time/,
  );
  assert.deepEqual(await queue(), []);
});
