// A client that sends only the documented fields, as release 1.1.0's app does.
import assert from "node:assert/strict";
import { test } from "node:test";

import { aRequest, secondsAgo, startDesk } from "./testing.js";

test("a case lists the position of its latest call or request", async (t) => {
  const { send, queue, entry } = await startDesk(t);
  const createdAt = secondsAgo(0);
  await send({ id: "call", lat: null, lon: null, createdAt }, "/calls");
  for (const lat of [47.1, 47.2]) {
    await send({ lat, lon: -3, createdAt });
    const [row] = await queue();
    assert.deepEqual([row.id, row.lat, row.position.lat], ["call", lat, lat]);
  }
  await send({ lat: 47.3, lon: -3, createdAt: secondsAgo(600) });
  assert.equal((await entry("call")).lat, 47.2);
});

test("the sender hears of each change under the id of each call and request that it made", async (t) => {
  const { send, mark, asPhone, pushesFor, phone } = await startDesk(t);
  await send({ id: "written" });
  await send({ id: "called" }, "/calls");
  await mark("called", "acknowledged");
  await asPhone("POST", "/written/cancel");
  assert.deepEqual(
    (await pushesFor({ installationId: phone.id })).map(
      ({ requestId, kind, stage }) => `${requestId} ${kind} ${stage}`,
    ),
    [
      "written request seen",
      "called call seen",
      "written request cancelled",
      "called call cancelled",
    ],
  );
});

test("an operator can open every case that is taken, whatever its id", async (t) => {
  const { call, entry } = await startDesk(t);
  const post = (id) => call("POST", "/assistance", { body: aRequest({ id }) });
  for (const id of ["export", "sms", "close", "calls", "..."]) {
    assert.deepEqual((await post(id)).body, { id, status: "sent" });
    assert.equal((await entry(id)).id, id);
  }
  for (const id of [".", ".."]) assert.equal((await post(id)).body.field, "id");
});
