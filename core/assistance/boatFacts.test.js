import assert from "node:assert/strict";
import { test } from "node:test";

import { boatFacts } from "./boatFacts.js";

const MORGANE = { boatName: "Morgane", policyNumber: "DEMO-0001" };
const ETOILE = { boatName: "Étoile", policyNumber: "DEMO-0002" };

function known(card, policies) {
  const { boat, policyNumber } = boatFacts({ card, policies }, 0);
  return [boat?.name, policyNumber];
}

test("a linked boat fills the card's gaps", () => {
  const both = [MORGANE, ETOILE];
  assert.deepEqual(known({}, [MORGANE]), ["Morgane", "DEMO-0001"]);
  assert.deepEqual(known({ name: "etoile" }, both), ["etoile", "DEMO-0002"]);
  assert.equal(known({ policyNumber: "demo 0002" }, both)[0], "Étoile");
});

test("no boat is given another's policy", () => {
  assert.deepEqual(known({}, [MORGANE, ETOILE]), [undefined, undefined]);
  assert.deepEqual(known({ name: "Hired" }, [MORGANE]), ["Hired", undefined]);
  assert.deepEqual(known({ policyNumber: "X1" }, [MORGANE]), [undefined, "X1"]);
});
