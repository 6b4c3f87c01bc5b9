import assert from "node:assert/strict";
import { test } from "node:test";
import { connectPhone } from "./sockets.js";
import { startStandIn } from "./standIn.js";

test("the stand-in misbehaves as asked, and comes back on its port with its data", async (t) => {
  const standIn = await startStandIn();
  t.after(standIn.close);
  const phone = standIn.newInstallation();
  const register = () =>
    fetch(`${standIn.url}/devices`, {
      method: "POST",
      headers: {
        ...phone.headers,
        "content-type": "application/json",
        connection: "close",
      },
      body: "{}",
    });
  const stored = async () =>
    (await standIn.db.selectFrom("devices").selectAll().execute()).length;

  standIn.fault({ path: "/devices", times: 1, status: 500 });
  standIn.fault({ method: "POST", times: 1, status: 401, delayMs: 10 });
  assert.deepEqual(
    [(await register()).status, (await register()).status, await stored()],
    [500, 401, 0],
  );

  standIn.fault({ path: /^\/dev/, dropReply: true });
  await assert.rejects(register());
  assert.equal(await stored(), 1);
  standIn.clearFaults();

  const connection = connectPhone(standIn.url, phone);
  assert.equal(await connection.ready, true);
  await standIn.stop();
  await connection.closed;
  await assert.rejects(register());
  await standIn.restart();
  assert.deepEqual([(await register()).status, await stored()], [200, 1]);
});
