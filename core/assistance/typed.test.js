import assert from "node:assert/strict";
import { test } from "node:test";

import { findProblems } from "../validation.js";
import { boatCardSchema, requestFormSchema } from "./schemas.js";
import { readBoatCard, readRequestForm } from "./typed.js";

test("a boat card reads as people type and paste it", () => {
  const card = readBoatCard({
    name: " Morgane ",
    lengthM: "9,5 m",
    colour: "",
    mmsi: "227 123-456",
    callSign: "fab 1234",
    usualCrew: " 4",
    callbackNumber: "\u202a+33\u00a01\u201199 00 00 01\u202c",
  });
  assert.deepEqual(card, {
    name: "Morgane",
    lengthM: 9.5,
    mmsi: "227123456",
    callSign: "FAB1234",
    usualCrew: 4,
    callbackNumber: "+33\u00a01-99 00 00 01",
  });
  assert.deepEqual(findProblems(boatCardSchema, card), []);
  assert.deepEqual(readBoatCard({}), {});
});

test("a count that is no whole number from 1 to 50 is refused, never guessed", () => {
  for (const persons of ["", "0", "51", "2,5", "-3", "1e1", "0x3", "3 or 4"]) {
    const form = readRequestForm({ reason: "other", personsOnBoard: persons });
    const [problem] = findProblems(requestFormSchema, form);
    assert.equal(problem?.field, "personsOnBoard", persons);
  }
});
