import assert from "node:assert/strict";
import { test } from "node:test";

import { aRequest, startDesk } from "./testing.js";

const SAID = { id: "said", text: "We are off the point" };

/** A phone whose first case, with one message, is closed, and whose next is open. */
async function secondTrouble(t) {
  const desk = await startDesk(t);
  const first = await desk.send({ id: "first", seq: 1, messages: [SAID] });
  await desk.mark("first", "closed");
  await desk.send({ id: "next", seq: 5 });
  return { ...desk, first };
}

test("a late post that repeats its messages leaves an ended case apart from the next", async (t) => {
  const { first, asPhone, entry } = await secondTrouble(t);
  const before = await entry("next");
  assert.equal((await asPhone("POST", "", first)).body.stage, "closed");
  const { id, revision, messages } = await entry("next");
  assert.deepEqual([id, revision, messages], ["next", before.revision, []]);
});

test("a late post with a new message is heard, and the phone still has one open case", async (t) => {
  const { first, asPhone, queue } = await secondTrouble(t);
  const messages = [SAID, { id: "late", quick: "worse" }];
  await asPhone("POST", "", { ...first, seq: 2, messages });
  const open = await queue();
  assert.equal(open.length, 1);
  assert.ok(open[0].alerts.includes("worse"));
});

test("a new request that is cancelled before it goes also cancels the case that the desk still had", async (t) => {
  const { send, asPhone, queue } = await startDesk(t);
  await send({ id: "first", seq: 1 });
  await asPhone("POST", "", aRequest({ seq: 3, cancelled: true }));
  assert.deepEqual(
    (await queue()).map(({ id, stage }) => [id, stage]),
    [["first", "cancelled"]],
  );
});
