import assert from "node:assert/strict";
import { test } from "node:test";

import { eventually } from "../testing/eventually.js";
import { connectConsole, connectPhone } from "../testing/sockets.js";
import { raiseDueAlerts } from "./deadlines.js";
import { secondsAgo, startDesk } from "./testing.js";

/** A case in hand, on a clock that the test moves. The phone's own clock stays true. */
async function start(t, options) {
  let phoneMs = Date.now();
  t.mock.timers.enable({ apis: ["Date"], now: phoneMs });
  const desk = await startDesk(t, options);
  const request = await desk.send({
    id: "boat",
    seq: 1,
    sentAt: secondsAgo(0),
  });
  await desk.mark("boat", "acknowledged");
  let seq = 1;
  return {
    ...desk,
    request,
    pass(seconds) {
      phoneMs += seconds * 1000;
      t.mock.timers.tick(seconds * 1000);
    },
    fix(lat, more) {
      const now = new Date(phoneMs).toISOString();
      return { seq: ++seq, lat, lon: -4.8, fixAt: now, sentAt: now, ...more };
    },
    report: async (body) =>
      (await desk.asPhone("POST", "/boat/positions", body)).body,
    boat: () => desk.entry("boat"),
  };
}

const ageS = ({ position }) => (Date.now() - Date.parse(position.at)) / 1000;

test("a report that stalls neither moves the boat back nor looks fresh", async (t) => {
  const { pass, fix, report, boat, asPhone, request } = await start(t);
  pass(15);
  const stalled = fix(48.1);
  pass(15);
  await report(fix(48.2));
  pass(35);
  await report(stalled);
  await asPhone("POST", "", { ...request, seq: 4, sentAt: secondsAgo(0) });
  assert.deepEqual(
    [(await boat()).position.lat, ageS(await boat())],
    [48.2, 35],
  );

  const latest = fix(48.3, { seq: 5 });
  pass(50);
  await report(latest);
  assert.deepEqual(
    [(await boat()).position.lat, ageS(await boat())],
    [48.3, 50],
  );
});

test("the position follows when the server's clock is set back, or forward", async (t) => {
  const { pass, fix, report, boat } = await start(t);
  for (const [jumpS, lats] of [
    [0, [48.1]],
    [-3600, [48.2]],
    [7200, [48.3, 48.4]],
  ]) {
    t.mock.timers.setTime(Date.now() + jumpS * 1000);
    for (const lat of lats) {
      pass(15);
      await report(fix(lat));
    }
    assert.deepEqual(
      [(await boat()).position.lat, ageS(await boat())],
      [lats.at(-1), 0],
    );
  }
  assert.deepEqual(
    (await boat()).track.map(({ lat }) => lat),
    [48.35833, 48.1, 48.2, 48.3, 48.4],
  );
});

test("reports with no seq are ordered by their fix, and stop at a cancellation", async (t) => {
  const { pass, fix, report, boat, asPhone } = await start(t);
  const [first, second, third] = [48.1, 48.2, 48.3].map(
    (lat) => (pass(15), fix(lat, { seq: undefined, sentAt: undefined })),
  );
  await report(second);
  await report(first);
  const { cancelledAt } = (await asPhone("POST", "/boat/cancel")).body;
  assert.equal((await report(third)).cancelledAt, cancelledAt);
  assert.deepEqual(
    (await boat()).track.map(({ lat }) => lat),
    [48.35833, 48.2],
  );
});

test("positions reach consoles together, and change nothing that they or the phone must fetch", async (t) => {
  const { app, pass, fix, report, boat, asPhone, operator } = await start(t);
  const [before, { body: view }] = [
    await boat(),
    await asPhone("GET", "/boat"),
  ];
  const { socket, ready, frames } = connectConsole(
    await app.listen({ host: "127.0.0.1", port: 0 }),
    operator,
  );
  await ready;
  const moves = () =>
    frames
      .filter(({ type }) => type === "cases.moved")
      .flatMap(({ cases }) => cases);
  for (let battery = 60; battery >= 40; battery--) {
    pass(15);
    assert.deepEqual(await report(fix(48.1, { battery })), {
      revision: view.revision,
      seq: 1,
    });
  }

  await eventually(() => moves().at(-1)?.battery === 40);
  socket.close();
  assert.ok(moves().length < 21);
  const row = moves().at(-1);
  assert.deepEqual(
    [row.position.lat, row.revision, row.order],
    [48.1, before.revision, before.order],
  );
  assert.ok(row.version > before.version);
});

test("a boat that is going ashore alerts the desk as it gets nearer, but not under tow", async (t) => {
  const { pass, fix, report, boat, mark } = await start(t);
  async function alertsAfter(watch) {
    await mark("boat", "acknowledged");
    pass(15);
    await report(fix(48.1, { watch }));
    const { alerts, dangers } = await boat();
    return [alerts, dangers];
  }
  assert.deepEqual(await alertsAfter({ state: "drifting" }), [[], []]);
  assert.deepEqual(await alertsAfter({ state: "goingAshore", minutes: 25 }), [
    ["ashore"],
    ["ashore"],
  ]);
  assert.deepEqual(await alertsAfter({ state: "goingAshore", minutes: 24 }), [
    [],
    ["ashore"],
  ]);
  assert.deepEqual(await alertsAfter({ state: "goingAshore", minutes: 4 }), [
    ["ashore"],
    ["ashore"],
  ]);
  await mark("boat", "under_tow");
  assert.deepEqual(await alertsAfter({ state: "dragging" }), [[], []]);
});

for (const [what, words] of Object.entries({
  "getting worse": { messages: [{ id: "reply", quick: "worse" }] },
  "a new situation": { situation: "aground" },
  "the same situation again": { troubleSeq: 3 },
}))
  test(`${what} under tow makes the watch and a silence count, until the tow is recorded anew`, async (t) => {
    const { app, pass, fix, report, boat, mark, asOperator, asPhone, request } =
      await start(t);
    const post = (seq, more) =>
      asPhone("POST", "", { ...request, situation: "drifting", seq, ...more });
    const help = { provider: "A tug", etaAt: secondsAgo(-60) };
    await post(2, { troubleSeq: 2 });
    await asOperator("POST", "/boat/dispatch", help);
    await mark("boat", "under_tow");
    await post(3, words);
    assert.ok((await boat()).alerts.includes("tow"));

    await mark("boat", "acknowledged");
    pass(15);
    const watch = { state: "goingAshore", minutes: 9 };
    await report(fix(48.1, { seq: 4, watch }));
    pass(190);
    await raiseDueAlerts(app);
    assert.deepEqual((await boat()).alerts, ["ashore", "silent"]);
    assert.ok((await boat()).dangers.includes("ashore"));

    await mark("boat", "under_tow");
    await post(5, words);
    const { alerts, dangers, silent } = await boat();
    assert.deepEqual([alerts, dangers, silent], [[], [], false]);
  });

test("the desk is alerted once to a silent boat and to late help, while that lasts", async (t) => {
  const {
    app,
    pass,
    fix,
    report,
    boat,
    mark,
    queue,
    asOperator,
    asPhone,
    request,
  } = await start(t);
  async function alertsIn(seconds) {
    pass(seconds);
    await raiseDueAlerts(app);
    return (await boat()).alerts;
  }
  assert.deepEqual(await alertsIn(170), []);
  assert.deepEqual(await alertsIn(20), ["silent"]);
  await report(fix(48.1));
  assert.deepEqual(await alertsIn(0), []);

  await asPhone("POST", "", { ...request, seq: 9, following: false });
  await asOperator("POST", "/boat/dispatch", {
    provider: "A tug",
    etaAt: secondsAgo(-600),
  });
  assert.deepEqual(await alertsIn(590), []);
  assert.deepEqual(await alertsIn(20), ["overdue"]);
  await mark("boat", "acknowledged");
  assert.deepEqual(await alertsIn(600), []);
  assert.equal((await queue("?overdue=true")).length, 1);
  await mark("boat", "under_tow");
  assert.deepEqual(await queue("?overdue=true"), []);
});

test("a report on the socket is answered there, and only its own phone's counts", async (t) => {
  const { app, pass, fix, boat, phone, newInstallation } = await start(t);
  const url = await app.listen({ host: "127.0.0.1", port: 0 });
  async function answerTo(installation, frame) {
    const { socket, ready, frames } = connectPhone(url, installation);
    await ready;
    socket.send(JSON.stringify({ type: "report", id: "boat", ...frame }));
    const answer = await eventually(
      () => frames.find(({ type }) => type === "reported") ?? false,
    );
    socket.close();
    return answer;
  }
  pass(15);
  const { report, seq } = await answerTo(phone, fix(48.1));
  assert.deepEqual([report, seq], [2, 1]);
  assert.equal(
    (await answerTo(newInstallation(), fix(48.2))).error,
    "not_found",
  );
  assert.equal((await answerTo(phone, fix(91))).error, "invalid");
  assert.equal((await boat()).position.lat, 48.1);
});

test("other phones behind one address use up nothing that an open case needs", async (t) => {
  const { call, pass, fix, phone, newInstallation } = await start(t, {
    env: { RATE_LIMIT_PER_MINUTE: "5" },
  });
  for (let starts = 0; starts < 10; starts++) {
    const as = newInstallation();
    await call("POST", "/devices", { as, body: {} });
    for (const url of ["/contacts", "/push/messages"])
      await call("GET", url, { as });
  }
  assert.equal((await call("GET", "/contacts")).status, 429);

  pass(15);
  for (const [method, url, body] of [
    ["POST", "/assistance/boat/positions", fix(48.1)],
    ["GET", "/assistance/boat"],
    ["GET", "/push/messages"],
    ["POST", "/assistance/boat/cancel"],
  ])
    assert.equal(
      (await call(method, url, { as: phone, body })).status,
      200,
      url,
    );
});
