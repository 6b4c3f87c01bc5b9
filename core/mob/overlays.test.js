import assert from "node:assert/strict";
import { test } from "node:test";

import { steerTo } from "./event.js";
import { guidanceMarks, helmOverlays } from "./overlays.js";
import { placesOf } from "./places.js";
import { east, eventAt, fixAt, pressedAt, seenAt } from "./testing.js";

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

test("a mark is drawn in the circle of its likely error, not of the receiver's", () => {
  const [mark] = guidanceMarks(eventAt(fixAt(-540)), "Estimate");
  assert.equal(mark.radiusM, 1625);
});

test("another mark far away stays out of the helm's plot", () => {
  const again = pressedAt(eventAt(), 900, east(3000));
  const event = steerTo(again, { markId: "tap-900", kind: "best" });
  const { marks } = helmOverlays(event, placesOf(event), null, "Estimate");
  assert.deepEqual(drawn(marks), [["mob", "MOB 2", true]]);
});
