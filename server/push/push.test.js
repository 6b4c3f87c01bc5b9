import assert from "node:assert/strict";
import { after, before, test } from "node:test";
import { removeOperator } from "../auth/operators.js";
import { eventually } from "../testing/eventually.js";
import { connectConsole, connectPhone } from "../testing/sockets.js";
import { newInstallation, startTestApp } from "../testing/testApp.js";

let service;
let url;
before(async () => {
  service = await startTestApp();
  url = await service.app.listen({ host: "127.0.0.1", port: 0 });
});
after(() => service.close());

const send = (recipient, type, trx) =>
  service.app.push.send(recipient, { type }, trx);
const register = (...as) =>
  service.call("POST", "/devices", { as, body: { platform: "ios" } });
const poll = async (as, cursor = 0) =>
  (await service.call("GET", `/push/messages?cursor=${cursor}`, { as })).body;
const types = (messages) => messages.map(({ type }) => type);
const receives = (connection, expected) =>
  eventually(() => assert.deepEqual(types(connection.messages()), expected));

test("a phone with no account gets its own messages live, and those it missed from its cursor", async () => {
  const [phone, stranger] = [newInstallation(), newInstallation()];
  const first = connectPhone(url, phone);
  await first.ready;
  await send({ installationId: stranger.id }, "not yours");
  await send({ installationId: phone.id }, "live");
  await receives(first, ["live"]);
  first.socket.terminate();

  await send({ installationId: phone.id }, "missed");
  const cursor = first.messages()[0].id;
  await receives(connectPhone(url, phone, cursor), ["missed"]);
  assert.deepEqual(types((await poll(phone, cursor)).items), ["missed"]);
});

test("messages sent together arrive once each and in order, by socket and by pages", async () => {
  const phone = newInstallation();
  const live = connectPhone(url, phone);
  await Promise.all(
    Array.from({ length: 130 }, (_, n) =>
      send({ installationId: phone.id }, `${n}`),
    ),
  );
  const stored = await service.pushesFor({ installationId: phone.id });
  assert.equal(stored.length, 130);
  await receives(live, types(stored));
  await receives(connectPhone(url, phone), types(stored));

  const first = await poll(phone);
  const second = await poll(phone, first.next);
  assert.deepEqual(
    [[...first.items, ...second.items], second.next],
    [stored, null],
  );
});

test("a user's messages reach their phones alone, and stop at sign-out", async () => {
  const [phone, tablet, strangersPhone] = [
    newInstallation(),
    newInstallation(),
    newInstallation(),
  ];
  const [onPhone, onTablet] = [
    await service.signIn("anne@example.com"),
    await service.signIn("anne@example.com"),
  ];
  const anne = { userId: onPhone.user.id };
  const live = connectPhone(url, phone);
  await live.ready;
  await register(phone, onPhone);
  await register(tablet, onTablet);
  await register(strangersPhone, await service.signIn("yann@example.com"));

  await send(anne, "claim");
  await receives(live, ["claim"]);

  await service.call("POST", "/auth/sign-out", { as: onPhone });
  await send(anne, "after sign-out");
  await send({ installationId: phone.id }, "request");
  await receives(live, ["claim", "request"]);
  assert.deepEqual(types((await poll(phone)).items), ["request"]);
  assert.deepEqual(types((await poll(tablet)).items), [
    "claim",
    "after sign-out",
  ]);
  assert.deepEqual((await poll(strangersPhone)).items, []);

  // A sign-out at sea never reaches the server; the next registration says it.
  assert.deepEqual((await register(tablet)).body, { signedIn: false });
  assert.deepEqual((await poll(tablet)).items, []);
});

test("signing in on a new phone does not replay old notifications", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { user } = await service.signIn("maud@example.com");
  await send({ userId: user.id }, "old");
  t.mock.timers.tick(1000);
  const phone = newInstallation();
  await register(phone, await service.signIn("maud@example.com"));
  await send({ userId: user.id }, "new");
  assert.deepEqual(types((await poll(phone)).items), ["new"]);
});

test("what a failed transaction sent is never heard", async () => {
  const { app, db } = service;
  const phone = newInstallation();
  const events = service.liveEvents();
  const failing = db.transaction().execute(async (trx) => {
    await send({ installationId: phone.id }, "undone", trx);
    await app.live.send({ type: "undone" }, trx);
    throw new Error("refused");
  });
  await assert.rejects(failing, /refused/);
  await app.live.send({ type: "done" });
  await eventually(() => assert.deepEqual(types(events), ["done"]));
  assert.deepEqual((await poll(phone)).items, []);
});

test("the sockets let in only a phone with a secret, and only an operator", async () => {
  for (const secret of [undefined, "short", { not: "text" }])
    assert.equal(await connectPhone(url, { secret }).closed, 4401);
  assert.equal(await connectConsole(url, {}).closed, 4401);
  assert.equal(
    await connectConsole(url, { token: "x".repeat(43) }).closed,
    4401,
  );
  assert.equal(await connectConsole(url, await service.signIn()).closed, 4403);
});

test("a console hears events until its session ends", async () => {
  const [staying, leaving] = [
    await service.signInOperator(),
    await service.signInOperator("loic@example.com"),
  ];
  const [first, second] = [
    connectConsole(url, staying),
    connectConsole(url, leaving),
  ];
  await Promise.all([first.ready, second.ready]);
  await removeOperator(service.db, "loic@example.com", "test");
  await service.call("POST", "/auth/sign-out", { as: await service.signIn() });
  assert.equal(await second.closed, 4401);

  await service.app.live.send({ type: "changed", id: "7" });
  await eventually(() =>
    assert.deepEqual(first.frames, [{ type: "changed", id: "7" }]),
  );
  assert.deepEqual(second.frames, []);
});

test("a cursor stays valid after old messages are erased", async (t) => {
  const phone = newInstallation();
  await send({ installationId: phone.id }, "old");
  const [{ id: cursor }] = (await poll(phone)).items;
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() + 31 * 86_400_000 });
  await service.app.housekeeping.run();
  assert.deepEqual((await poll(phone)).items, []);
  await send({ installationId: phone.id }, "new");
  assert.deepEqual(types((await poll(phone, cursor)).items), ["new"]);
});
