import assert from "node:assert/strict";
import { test } from "node:test";
import { startTestApp } from "./testing/testApp.js";

test("the service answers its health check and publishes its reference", async (t) => {
  const { call } = await startTestApp(t);
  assert.deepEqual((await call("GET", "/health")).body, {
    status: "ok",
    demo: true,
  });
  assert.match((await call("GET", "/docs")).body, /swagger-ui/);
  const { paths } = (await call("GET", "/docs/json")).body;
  assert.deepEqual(paths["/auth/me"].get.security, [{ session: [] }]);
});
