import assert from "node:assert/strict";
import { test } from "node:test";
import { openSession } from "./sessions.js";
import { startTestApp } from "../testing/testApp.js";

// Stated here and not read from the routes, so that opening one by mistake fails.
// Anything else under /operator/ is for operators, and the rest for signed-in users.
const FOR_ANYONE = [
  /^GET \/(app|console|docs)?(\/|$)/,
  /^GET \/(health|contacts|rescue-centres|advice|weather)$/,
  /^GET \/(tiles|shore)\//,
  /^POST \/assistance(\/calls)?$/,
  /^POST \/auth\/(code|verify|revoke)$/,
  // These two take their credentials in the first message.
  /^GET \/(push\/socket|operator\/live)$/,
];
const FOR_A_PHONE = [
  /^\w+ \/assistance\/:id/,
  /^POST \/devices$/,
  /^GET \/push\/messages$/,
];

function expectedRefusal(route, caller) {
  const name = route.replace("HEAD", "GET");
  if (FOR_ANYONE.some((pattern) => pattern.test(name))) return null;
  if (FOR_A_PHONE.some((pattern) => pattern.test(name)))
    return caller === "phone" ? null : 401;
  if (caller === "operator") return null;
  if (caller !== "boater") return 401;
  return name.includes(" /operator/") ? 403 : null;
}

test("every route answers those who may call it, and refuses all others", async (t) => {
  const { app, db, call, signIn, signInOperator, newInstallation } =
    await startTestApp(t);
  const expired = await openSession(db, "lapsed@example.com");
  await db
    .updateTable("sessions")
    .set({ expiresAt: new Date(0).toISOString() })
    .execute();
  const withToken = (token) => () => ({
    headers: { authorization: `Bearer ${token}` },
  });
  // Made anew for each call, since some routes end the session.
  const callers = {
    nobody: () => ({}),
    forger: withToken("f".repeat(43)),
    lapsed: withToken(expired.token),
    phone: newInstallation,
    boater: signIn,
    operator: signInOperator,
  };

  const routes = app.routes.flatMap(({ method, url }) =>
    [method].flat().map((verb) => [verb, url]),
  );
  assert.ok(routes.length > 50);
  const wrong = [];
  for (const [method, url] of routes)
    for (const [caller, credentials] of Object.entries(callers)) {
      const { status } = await call(method, url.replace(/:\w+|\*/g, "1"), {
        as: await credentials(),
      });
      const refusal = [401, 403].includes(status) ? status : null;
      if (
        refusal !== expectedRefusal(`${method} ${url}`, caller) ||
        status === 500
      )
        wrong.push(`${method} ${url} answers ${status} to ${caller}`);
    }
  assert.deepEqual(wrong, []);
});
