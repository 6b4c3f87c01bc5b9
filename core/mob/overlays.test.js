import assert from "node:assert/strict";
import { test } from "node:test";

import { advance, pressAgain, steerTo } from "./event.js";
import { guidanceMarks, nearTarget } from "./overlays.js";
import { at, east, eventAt, fixAt, seenAt, tapAt } from "./testing.js";

const drawn = (marks) =>
  marks.map(({ kind, label, target }) => [kind, label, target]);

test("the map gets the mark, the sighting and the labelled estimate, and knows the target", () => {
  const event = steerTo(seenAt(eventAt(), 300, east(154)), {
    markId: "tap-0",
    kind: "estimate",
  });
  assert.deepEqual(drawn(guidanceMarks(event, "Estimate")), [
    ["mob", "MOB", false],
    ["sighting", undefined, false],
    ["estimate", "Estimate", true],
  ]);
  assert.deepEqual(guidanceMarks(eventAt(null), "Estimate"), []);
});

test("a forgotten mark far away stays out of the helm's plot", () => {
  const again = pressAgain(
    advance(eventAt(), at(9000)),
    tapAt(9000, fixAt(9000, east(20_000))),
  );
  const event = steerTo(again, { markId: "tap-9000", kind: "mark" });
  assert.deepEqual(drawn(nearTarget(guidanceMarks(event, "Estimate"))), [
    ["mob", "MOB 2", true],
  ]);
});
