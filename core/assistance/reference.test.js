import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { shortReference } from "./reference.js";

test("an id keeps its reference in every release", () => {
  // FNV-1a of "foobar" is 0xbf9cf968, which leaves 835 720 of 900 000.
  assert.equal(shortReference("foobar"), "935 720");
});

test("any id gives two groups of three digits, with no leading zero", () => {
  fc.assert(
    fc.property(fc.string(), (id) =>
      /^[1-9]\d\d \d{3}$/.test(shortReference(id)),
    ),
    { seed: 196 },
  );
});

test("a busy day's requests have different references", () => {
  const ids = fc.sample(fc.uuid(), { seed: 196, numRuns: 200, unbiased: true });
  assert.equal(new Set(ids.map(shortReference)).size, 200);
});
