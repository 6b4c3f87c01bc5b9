import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { newInstallation, startTestApp } from "../testing/testApp.js";
import { paginate } from "./paging.js";

const helpRequest = () => ({
  id: crypto.randomUUID(),
  reason: "towing",
  personsOnBoard: 3,
  note: "",
  lat: 48.35833,
  lon: -4.7875,
  createdAt: new Date().toISOString(),
});

test("bad input gets JSON that names its cause, and a body is never coerced", async (t) => {
  const { call } = await startTestApp(t);
  const json = { "content-type": "application/json" };
  const post = (body, headers) =>
    call("POST", "/auth/verify", { body, headers });

  assert.deepEqual((await post({ email: "anne@example.com" })).body, {
    code: "invalid",
    field: "code",
    message: "code is required",
  });
  assert.equal(
    (await post({ email: "anne@example.com", code: 123456 })).body.message,
    "code must be string",
  );
  assert.equal((await post()).body.field, "body");
  for (const [body, status] of [
    ["{", 400],
    [`"${"x".repeat(300_000)}"`, 413],
    [`${"[".repeat(50_000)}${"]".repeat(50_000)}`, 400],
  ]) {
    const answer = await post(body, json);
    assert.deepEqual(
      [answer.status, typeof answer.body.message],
      [status, "string"],
    );
  }
  assert.equal(
    (await call("GET", "/push/messages?cursor=x", { as: newInstallation() }))
      .body.field,
    "cursor",
  );
  assert.equal((await call("GET", "/nowhere")).body.code, "not_found");
});

test("logs give route patterns, and no token, code, address or position", async (t) => {
  let log = "";
  const { app, call, codeFor } = await startTestApp(t, {
    env: { LOG_LEVEL: "debug" },
    logStream: { write: (line) => (log += line) },
  });
  const email = "anne@example.com";
  await call("POST", "/auth/code", { body: { email } });
  const code = codeFor(email);
  const { token } = (
    await call("POST", "/auth/verify", { body: { email, code } })
  ).body;
  const headers = { authorization: `Bearer ${token}` };
  await call("POST", "/assistance", { headers, body: helpRequest() });
  for (const url of [
    "/nowhere/48.35833",
    "/weather?lat=48.35833&lon=x",
    "/tiles/12/1993/1417.png",
    "/%zz48.35833",
  ])
    await call("GET", url, { headers });
  app.log.error(
    new Error(
      `GET /alerts?point=48.35833,-4.7875 for ${email} at 48.35833 with ${token} and ${code}`,
    ),
  );

  await call("GET", "/health", {
    remoteAddress: "192.0.2.1",
    headers: { "x-forwarded-for": "192.0.2.2" },
  });

  assert.match(log, /name that proxy in TRUST_PROXY/);
  assert.match(log, /"route":"\/auth\/verify","status":200/);
  const withoutClock = log.replace(/"time":\d+/g, "");
  for (const secret of [token, code, email, "48.35833", "4.7875", "/1417"])
    assert.ok(!withoutClock.includes(secret), secret);
});

test("a flood from one address gets 429, and uses up neither another's budget nor its own calls for help", async (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.now() });
  const { call } = await startTestApp(t, {
    env: { RATE_LIMIT_PER_MINUTE: "2" },
  });
  const status = async (url, remoteAddress, forwarded) =>
    (
      await call("GET", url, {
        remoteAddress,
        headers: forwarded && { "x-forwarded-for": forwarded },
      })
    ).status;
  const flood = async (count, ...request) => {
    for (let sent = 1; sent < count; sent += 1) await status(...request);
    return status(...request);
  };

  assert.equal(await flood(20, "/health", "192.0.2.1"), 200);
  assert.equal(await status("/health", "192.0.2.1"), 429);
  assert.equal(await flood(20, "/app/missing.js", "192.0.2.1"), 404);
  assert.equal(await status("/app/missing.js", "192.0.2.1"), 429);
  assert.equal(await status("/", "192.0.2.1"), 302);
  for (const page of ["/app/", "/app/distress", "/app/index.html"])
    assert.notEqual(await flood(21, page, "192.0.2.1"), 429);
  assert.equal(await flood(2, "/auth/me", "192.0.2.1"), 401);
  assert.equal(await status("/auth/me", "192.0.2.1"), 429);
  assert.equal(await status("/auth/me", "192.0.2.2"), 401);
  assert.equal(
    (
      await call("POST", "/assistance", {
        body: helpRequest(),
        remoteAddress: "192.0.2.1",
      })
    ).body.status,
    "sent",
  );

  // The proxy's word counts; a client's own claim does not, sent directly or through the proxy.
  assert.equal(await status("/auth/me", "127.0.0.1", "192.0.2.1"), 429);
  assert.equal(await status("/auth/me", "127.0.0.1", "192.0.2.3"), 401);
  assert.equal(await status("/auth/me", "192.0.2.1", "192.0.2.4"), 429);
  assert.equal(
    await status("/auth/me", "127.0.0.1", "192.0.2.4, 192.0.2.1"),
    429,
  );

  await flood(2, "/auth/me", "2001:db8::1");
  assert.equal(await status("/auth/me", "2001:db8::2"), 429);
  t.mock.timers.tick(60_000);
  assert.equal(await status("/auth/me", "192.0.2.1"), 401);
});

test("paging gives every row once, in order, whatever the ties and the page size", async (t) => {
  const { db } = await startTestApp(t);
  const createdAt = fc.constantFrom("1", "2", "3");
  await fc.assert(
    fc.asyncProperty(
      fc.array(createdAt, { minLength: 1, maxLength: 20 }),
      fc.integer({ min: 1, max: 7 }),
      fc.constantFrom("asc", "desc"),
      async (times, limit, direction) => {
        await db.deleteFrom("operators").execute();
        await db
          .insertInto("operators")
          .values(times.map((time, n) => ({ email: `${n}`, createdAt: time })))
          .execute();
        const select = db.selectFrom("operators").selectAll();
        const rows = [];
        let cursor;
        do {
          const page = await paginate(select, {
            by: ["createdAt", "operators.email"],
            direction,
            cursor,
            limit,
          });
          rows.push(...page.items);
          cursor = page.next;
        } while (cursor);
        assert.deepEqual(
          rows,
          await select
            .orderBy("createdAt", direction)
            .orderBy("email", direction)
            .execute(),
        );
      },
    ),
    { seed: 1, numRuns: 25 },
  );
});
