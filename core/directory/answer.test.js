import assert from "node:assert/strict";
import { test } from "node:test";

import demo from "../insurer/demo.json" with { type: "json" };
import { isUsableDirectory } from "./answer.js";

const [desk, ...others] = demo.contacts;
const withDesk = (change) => [{ ...desk, ...change }, ...others];

test("takes a whole directory, also from a later server", () => {
  assert.ok(isUsableDirectory(demo.contacts));
  assert.ok(isUsableDirectory(withDesk({ chat: "x", situations: ["fire"] })));
});

test("refuses anything that would leave a phone worse off", () => {
  for (const items of [
    undefined,
    "<html>Marina Wi-Fi</html>",
    [],
    [null],
    others,
    [desk, desk],
    withDesk({ phone: null }),
    withDesk({ phone: "call us" }),
    withDesk({ title: "Desk" }),
    withDesk({ schedule: { ...desk.schedule, week: {} } }),
  ]) {
    assert.equal(isUsableDirectory(items), false);
  }
});
