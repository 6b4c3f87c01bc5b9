import assert from "node:assert/strict";
import { test } from "node:test";
import { ngaName, shomName } from "./markNames.js";

test("Shom's names become what a person would say, or nothing", () => {
  for (const [published, said] of [
    ["PENFRET", "Penfret"],
    ["PHARE D'ECKMÜHL", "Eckmühl"],
    ["Phare des Baleines", "Les Baleines"],
    ["Ile Vierge", "Île Vierge"],
    ["St Siméon", "Saint-Siméon"],
    ...[
      "J",
      "No2",
      "FEC01 - Y02",
      "Jetée Est",
      "Goury, rear",
      "DOËLAN AVAL",
    ].map((code) => [code, null]),
  ])
    assert.equal(shomName(published), said);
});

test("so do NGA's", () => {
  for (const [published, said] of [
    ["-Cape Bonavista.", "Cape Bonavista"],
    ["Red Bay, on Saddle Island.", "Red Bay"],
    ["-St. Martins Point.", "Saint Martins Point"],
    ...[
      "-RACON",
      "-Rear, 031^30' from front.",
      "-SE. point.",
      "--Breakwater, head.",
      "-North Point.",
      "-SANDETTIE LIGHTSHIP.",
    ].map((line) => [line, null]),
  ])
    assert.equal(ngaName(published), said);
});
