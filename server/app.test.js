import assert from "node:assert/strict";
import { test } from "node:test";
import Fastify from "fastify";
import { checkReplies } from "./testing/checkReplies.js";
import { startTestApp } from "./testing/testApp.js";
import { compileSerializer, number, record } from "./web/replies.js";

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

test("every route describes its answer", async (t) => {
  const { app } = await startTestApp(t);
  const undescribed = app.routes
    .filter(
      ({ schema }) =>
        !schema?.hide &&
        !Object.keys(schema?.response ?? {}).some((status) => status < 300),
    )
    .map(({ method, url }) => `${method} ${url}`);
  assert.deepEqual(undescribed, []);
});

test("in tests, an answer that leaves its schema is a failure", async (t) => {
  const app = Fastify().setSerializerCompiler(compileSerializer);
  t.after(() => app.close());
  checkReplies(app);
  app.get(
    "/",
    { schema: { response: { 200: record({ lat: number }) } } },
    async ({ query }) => JSON.parse(query.answer),
  );
  const statusFor = async (answer) =>
    (await app.inject({ url: "/", query: { answer: JSON.stringify(answer) } }))
      .statusCode;
  assert.equal(await statusFor({ lat: 48 }), 200);
  for (const answer of [{}, { lat: null }, { lat: 48, secret: 1 }])
    assert.equal(await statusFor(answer), 500);
});
