import assert from "node:assert/strict";
import { once } from "node:events";
import { readdir, readFile } from "node:fs/promises";
import { join } from "node:path";
import { text } from "node:stream/consumers";
import { test } from "node:test";
import { SMTPServer } from "smtp-server";
import { startTestApp } from "../testing/testApp.js";
import { codeMail } from "./codeMail.js";

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;
const bearer = (token) => ({ headers: { authorization: `Bearer ${token}` } });
const other = (code) => (code === "000000" ? "000001" : "000000");

async function start(t, options) {
  const service = await startTestApp(t, options);
  const post = (path, body, remoteAddress) =>
    service.call("POST", path, { body, remoteAddress });
  return {
    ...service,
    ask: (email, address) => post("/auth/code", { email }, address),
    verify: (email, code = service.codeFor(email), address) =>
      post("/auth/verify", { email, code }, address),
    me: async (token) =>
      (await service.call("GET", "/auth/me", bearer(token))).status,
  };
}

test("a code comes through an SMTP server, in the user's language, and signs in once", async (t) => {
  const received = [];
  const smtp = new SMTPServer({
    disabledCommands: ["STARTTLS"],
    allowInsecureAuth: true,
    disableReverseLookup: true,
    onAuth: ({ username, password }, _session, done) =>
      done(null, { user: `${username}/${password}` }),
    onRcptTo: ({ address }, _session, done) =>
      done(address.startsWith("nobody") ? new Error("No such user") : null),
    async onData(stream, { envelope, user }, done) {
      received.push({
        user,
        to: envelope.rcptTo.map(({ address }) => address),
        raw: await text(stream),
      });
      done();
    },
  });
  await once(smtp.listen(0, "127.0.0.1"), "listening");
  t.after(() => new Promise((resolve) => smtp.close(resolve)));
  const { call, ask, verify, mails } = await start(t, {
    env: {
      SMTP_URL: `smtp://desk:p%40ss@127.0.0.1:${smtp.server.address().port}`,
      MAIL_FROM: "Desk <desk@example.com>",
    },
  });

  await call("POST", "/auth/code", {
    body: { email: " Anne@Example.com ", language: "fr" },
  });
  const [{ user, to, raw }] = received;
  assert.deepEqual([user, to, mails], ["desk/p@ss", ["anne@example.com"], []]);
  assert.match(raw, /^From: Desk <desk@example.com>/m);
  const [, code] = /^Subject: (\d{6}) est votre code/m.exec(raw);

  const { body } = await verify(
    "ANNE@example.com",
    `${code.slice(0, 3)} ${code.slice(3)}`,
  );
  assert.deepEqual((await call("GET", "/auth/me", bearer(body.token))).body, {
    id: body.user.id,
    email: "anne@example.com",
    operator: false,
  });
  assert.equal(
    (await verify("anne@example.com", code)).body.code,
    "wrong_code",
  );

  const refused = await ask("nobody@example.com");
  assert.deepEqual([refused.status, refused.body.code], [503, "mail_failed"]);
});

test("mail that fails costs neither a try nor the code already sent", async (t) => {
  const { app, ask, verify } = await start(t);
  await ask("anne@example.com");
  await ask("yann@example.com");
  const outage = t.mock.method(app, "sendMail", () =>
    Promise.reject(new Error("down")),
  );
  for (let tries = 0; tries < 6; tries++)
    for (const email of ["anne@example.com", "yann@example.com"])
      assert.equal((await ask(email)).status, 503);
  outage.mock.restore();

  assert.equal((await verify("anne@example.com")).status, 200);
  assert.equal((await ask("yann@example.com")).status, 200);
});

test("the demo saves its mail, knows its operator, and stores neither code nor token", async (t) => {
  const { ask, verify, codeFor, env, db } = await start(t);
  await ask("operator@example.com");
  const code = codeFor("operator@example.com");
  const folder = join(env.DATA_DIR, "mail");
  const [file] = await readdir(folder);
  assert.match(file, /\.eml$/);
  assert.match(
    await readFile(join(folder, file), "utf8"),
    new RegExp(`^Subject: ${code} `, "m"),
  );

  const stored = async (table) =>
    JSON.stringify(await db.selectFrom(table).selectAll().execute());
  assert.ok(!(await stored("signInCodes")).includes(code));
  const { token, user } = (await verify("operator@example.com")).body;
  assert.equal(user.operator, true);
  assert.ok(!(await stored("sessions")).includes(token));
});

test("an address that could reach a second recipient is refused by name", async (t) => {
  const { ask, mails } = await start(t);
  for (const email of [
    "anne",
    "a@example.com,b@example.com",
    "a@example.com\nBcc: b@example.com",
    "A <a@example.com>",
    7,
    null,
  ]) {
    const { status, body } = await ask(email);
    assert.deepEqual([status, body.field], [400, "email"], email);
  }
  assert.deepEqual(mails, []);
});

test("a code is one person's, expires, and allows five tries even when they come together", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { ask, verify, codeFor } = await start(t);
  const email = "anne@example.com";
  const guess = (count) =>
    Promise.all(
      Array.from({ length: count }, () => verify(email, other(codeFor(email)))),
    );

  await ask(email);
  assert.equal((await verify("yann@example.com", codeFor(email))).status, 401);
  t.mock.timers.tick(10 * MINUTE);
  assert.equal((await verify(email)).status, 401);

  await ask(email);
  await guess(5);
  assert.equal((await verify(email)).body.code, "code_spent");

  await ask(email);
  await guess(4);
  assert.equal((await verify(email)).status, 200);

  await ask(email);
  const together = await Promise.all([
    verify(email),
    verify(email),
    verify(email),
  ]);
  assert.deepEqual(
    together.map(({ status }) => status).sort(),
    [200, 401, 401],
  );
});

test("unused codes are limited per email and per address; honest sign-ins are not", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { ask, verify } = await start(t);
  for (let round = 0; round < 32; round += 1) {
    await ask("yann@example.com");
    assert.equal((await verify("yann@example.com")).status, 200);
  }

  for (let round = 0; round < 5; round += 1)
    await ask("anne@example.com", `192.0.2.${round}`);
  const { status, headers } = await ask("anne@example.com", "192.0.2.99");
  assert.deepEqual([status, headers["retry-after"]], [429, "900"]);
  t.mock.timers.tick(15 * MINUTE);
  assert.equal((await ask("anne@example.com")).status, 200);

  for (let round = 0; round < 30; round += 1)
    await ask(`${round}@example.com`, "192.0.2.50");
  assert.equal((await ask("last@example.com", "192.0.2.50")).status, 429);
  assert.equal((await ask("last@example.com", "192.0.2.51")).status, 200);
});

test("asking for new codes all day does not buy more than thirty guesses", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { ask, verify, codeFor } = await start(t);
  const email = "operator@example.com";
  for (let round = 0; round < 6; round += 1) {
    await ask(email);
    for (let guess = 0; guess < 5; guess += 1)
      await verify(email, other(codeFor(email)));
    t.mock.timers.tick(20 * MINUTE);
  }
  await ask(email);
  assert.equal((await verify(email)).status, 429);
});

test("a token ends at sign-out, and expires sooner for an operator", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { app, db, call, signIn, signInOperator, me } = await start(t);
  const [phone, tablet, operator] = [
    await signIn(),
    await signIn(),
    await signInOperator(),
  ];
  const statuses = () =>
    Promise.all([phone, tablet, operator].map(({ token }) => me(token)));

  await call("POST", "/auth/sign-out", { as: phone });
  assert.deepEqual(await statuses(), [401, 200, 200]);
  t.mock.timers.tick(7 * DAY);
  assert.deepEqual(await statuses(), [401, 200, 401]);
  t.mock.timers.tick(174 * DAY);
  assert.deepEqual(await statuses(), [401, 401, 401]);

  await app.housekeeping.run();
  assert.deepEqual(await db.selectFrom("sessions").selectAll().execute(), []);
});

test("the mail carries the insurer's name as text, its colour and its icon", async () => {
  const insurer = {
    name: "Mer & Vent",
    appName: "<Cap> Sûr",
    colour: "#00695c",
  };
  const mail = await codeMail(
    { insurer },
    { email: "anne@example.com", code: "123456", language: "fr" },
  );
  assert.match(mail.text, /<Cap> Sûr est 123456/);
  assert.match(
    mail.html,
    /background:#00695c[^]*cid:icon[^]*&#60;Cap&#62; Sûr[^]*Mer &#38; Vent/,
  );
  assert.equal(mail.attachments[0].content.toString("ascii", 1, 4), "PNG");
});
