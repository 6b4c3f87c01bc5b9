import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import demo from "../insurer/demo.json" with { type: "json" };
import { createSearch } from "./search.js";

const search = createSearch(demo.contacts);
const ids = (query) => search(query).map(({ id }) => id);

test("finds by label, purpose and situation, in either language, whatever the case and accents", () => {
  for (const [query, first] of [
    ["CLAIMS", "claims-service"],
    ["sinistre", "claims-service"],
    ["reparations", "surveys-repairs"],
    ["ÉCHOUEMENT", "assistance-desk"],
    ["marina", "certificates"],
    ["I need a tow", "assistance-desk"],
    ["service boat", "claims-service"],
    ["vol", "theft-line"],
  ]) {
    assert.equal(ids(query)[0], first, query);
  }
});

test("forgives one typo", () => {
  for (const query of [
    "cliams",
    "clams",
    "claimms",
    "klaims",
    "calims service",
  ]) {
    assert.equal(ids(query)[0], "claims-service", query);
  }
  assert.deepEqual(ids("xylophone"), []);
  assert.deepEqual(ids("claims xylophone"), []);
});

test("finds a number however it is written", () => {
  for (const query of [
    "01 99 00 20 10",
    "+33 (0)1 99 00 20 10",
    "0033199002010",
    "20 10",
  ]) {
    assert.deepEqual(ids(query), ["theft-line"], query);
  }
  assert.deepEqual(ids("196"), ["sea-rescue"]);
});

test("any text is a safe query", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: "grapheme" })),
      (query) =>
        search(query).every((contact) => demo.contacts.includes(contact)),
    ),
    { seed: 5 },
  );
});
