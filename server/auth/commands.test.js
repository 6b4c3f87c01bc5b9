import assert from "node:assert/strict";
import { test } from "node:test";
import { runCli } from "../testing/processes.js";
import { startTestApp } from "../testing/testApp.js";

test("operator add, list and remove take effect on a running server, and are audited", async (t) => {
  const { env, call, signIn, signInOperator } = await startTestApp(t);
  const operator = (...args) => runCli(["operator", ...args], env);
  const anne = await signIn("anne@example.com");
  const audit = (as, query = "") =>
    call("GET", `/operator/audit?subject=operator:anne@example.com${query}`, {
      as,
    });
  assert.equal((await audit(anne)).status, 403);

  assert.equal(
    (await operator("add", "Anne@Example.com")).stdout,
    "anne@example.com is now an operator.\n",
  );
  assert.equal((await audit(anne)).status, 200);
  assert.equal(
    (await operator("list")).stdout,
    "anne@example.com\noperator@example.com\n",
  );

  assert.equal((await operator("remove", "anne@example.com")).code, 0);
  assert.equal((await audit(anne)).status, 401);
  assert.deepEqual(await operator("remove", "anne@example.com"), {
    code: 1,
    stdout: "",
    stderr: "anne@example.com is not an operator.\n",
  });

  const reader = await signInOperator();
  const first = (await audit(reader, "&limit=1")).body;
  const second = (await audit(reader, `&limit=1&cursor=${first.next}`)).body;
  assert.deepEqual(
    [first.items[0].action, second.items[0].action, second.next],
    ["operator.removed", "operator.added", null],
  );
  assert.equal((await audit(reader, "&cursor=nonsense")).body.field, "cursor");
});
