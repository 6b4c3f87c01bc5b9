import assert from "node:assert/strict";
import { test } from "node:test";
import { joinPieces } from "./shorelines.js";

const piece = (text) => ({
  level: 1,
  points: text.split(", ").map((point) => point.split(" ").map(Number)),
});

test("pieces join into a ring across 180°", () => {
  const [ring, ...others] = joinPieces([
    piece("180 0, 179 0, 179 1, 180 1"),
    piece("-180 1, -179 1, -179 0, -180 0"),
  ]);
  assert.deepEqual(others, []);
  assert.deepEqual(
    ring.points,
    piece("180 0, 179 0, 179 1, 180 1, 181 1, 181 0, 180 0").points,
  );
  assert.equal(Math.round(ring.areaKm2 / 1000), 25);
});

test("a ring round the pole closes from its southernmost point", () => {
  const [{ points }] = joinPieces([
    piece("-180 -70, -60 -80"),
    piece("-60 -80, 60 -65, 180 -70"),
  ]);
  assert.deepEqual(
    points,
    piece("-60 -80, 60 -65, 180 -70, 300 -80, 300 -90, -60 -90, -60 -80")
      .points,
  );
});

test("a shoreline with a gap is refused", () => {
  assert.throws(() => joinPieces([piece("0 0, 1 1")]), /stops at 1 1 1/);
});
