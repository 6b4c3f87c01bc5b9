import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";
import examples from "libphonenumber-js/mobile/examples";
import { getExampleNumber } from "libphonenumber-js/max";

import centres from "../rescue/centres.json" with { type: "json" };
import { dialledNumber, isFictionNumber, shownNumber } from "./numbers.js";
import { hasExtension, readTypedNumber } from "./typedNumber.js";

test("dials in international form, and short numbers as they are", () => {
  for (const typed of [
    "+33 (0)1 99 00 12 34",
    "(+33) (0)1.99.00.12.34",
    "0033 1 99-00-12-34",
  ]) {
    assert.equal(dialledNumber(typed), "+33199001234");
  }
  assert.equal(dialledNumber("196"), "196");
  assert.equal(
    dialledNumber("196;*21#"),
    "19621",
    "no dialer command gets through",
  );
});

test("shows numbers in local style at home, and in full elsewhere", () => {
  for (const [number, country, shown] of [
    ["+33199001234", "FR", "01 99 00 12 34"],
    ["+33199001234", undefined, "+33 1 99 00 12 34"],
    ["+33800123456", "FR", "0 800 12 34 56"],
    ["+262262434343", "RE", "0262 43 43 43"],
    ["+68940541616", "FR", "+689 40 54 16 16"],
    ["+12025550123", "FR", "+1 202 555 0123"],
    ["196", "FR", "196"],
  ]) {
    assert.equal(shownNumber(number, country), shown);
  }
});

test("in every country, what is shown has the right calling code and reads back", () => {
  for (const country of Object.keys(examples)) {
    const { number, nationalNumber, countryCallingCode } = getExampleNumber(
      country,
      examples,
    );
    assert.ok(
      shownNumber(number).startsWith(`+${countryCallingCode} `),
      country,
    );
    // On a few islands a whole number has four digits, and at home it stays as it is.
    for (const home of nationalNumber.length > 4 ? [country, "FR"] : ["FR"]) {
      assert.equal(
        readTypedNumber(shownNumber(number, home), home),
        number,
        country,
      );
    }
  }
});

test("reads numbers as typed, and as a spreadsheet leaves them", () => {
  for (const typed of [
    "01 99 00 12 34",
    "199001234",
    "33199001234",
    "+33 (0)1 99 00 12 34",
    "\u202a01\u00a099\u00a000\u00a012\u00a034\u202c",
  ]) {
    assert.equal(readTypedNumber(typed, "FR"), "+33199001234");
  }
  assert.equal(readTypedNumber("442079460000", "FR"), "+442079460000");
  assert.equal(readTypedNumber("0262 43 43 43", "FR"), "+262262434343");
  assert.equal(readTypedNumber("39 19", "FR"), "3919");
  for (const typed of [
    "01 99 00 12 3",
    "01 99 00 12 345",
    "99001234",
    "0199",
    "01 99 00 12 34 poste 5",
    "+",
  ]) {
    assert.equal(readTypedNumber(typed, "FR"), null, typed);
  }
});

test("reads a pasted label or link, and an overseas number written under +33", () => {
  for (const [typed, number] of [
    ["Tél. : 01 99 00 12 34", "+33199001234"],
    ["tel:+33199001234", "+33199001234"],
    ["+33 690 00 12 34", "+590690001234"],
    ["+33 (0)5 96 70 92 92", "+596596709292"],
  ])
    assert.equal(readTypedNumber(typed, "FR"), number, typed);
  assert.ok(hasExtension("01 99 00 12 34 poste 12"));
  assert.ok(!hasExtension("01 99 00 12 34"));
});

test("what a spreadsheet computed from a number is no short number", () => {
  for (const typed of ["-97", "-112", "97", "1.96", "2345", "-199001234"])
    assert.equal(readTypedNumber(typed, "FR"), null, typed);
});

test("an overseas number keeps its own calling code, wherever in France it is typed", () => {
  for (const home of ["FR", "MQ", "GP", "YT"]) {
    for (const [typed, number] of [
      ["05 96 70 92 92", "+596596709292"],
      ["269612345", "+262269612345"],
      ["0263 01 23 45", "+262263012345"],
      ["05 08 41 12 34", "+508411234"],
      ["01 99 00 12 34", "+33199001234"],
    ]) {
      assert.equal(readTypedNumber(typed, home), number);
      assert.equal(readTypedNumber(shownNumber(number, home), home), number);
    }
  }
  const voip = "+590976123456";
  assert.equal(readTypedNumber(shownNumber(voip, "GP"), "GP"), voip);
});

test("every bundled rescue number is valid, and none is fiction", () => {
  for (const { phone, country } of centres.items.filter(
    (centre) => centre.phone,
  )) {
    assert.equal(readTypedNumber(phone, country), phone);
    assert.equal(isFictionNumber(phone), false);
  }
});

test("showing a number never changes what it dials", () => {
  const number = fc.stringMatching(/^\+[1-9]\d{6,14}$/);
  fc.assert(
    fc.property(number, (full) => dialledNumber(shownNumber(full)) === full),
    { seed: 5 },
  );
});
