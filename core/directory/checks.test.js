import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import demo from "../insurer/demo.json" with { type: "json" };
import { cleanContact, directoryProblems } from "./checks.js";

const RULES = { country: "FR", allowDemo: true };
const claims = demo.contacts[2];
const found = (change) =>
  cleanContact({ ...claims, ...change }, RULES)
    .problems.map(({ field, message }) => `${field}: ${message.en}`)
    .join();

test("blank optional fields become null, and half a translation is refused", () => {
  const { contact } = cleanContact(
    { ...claims, email: " ", haveReady: { fr: "", en: "\n" } },
    RULES,
  );
  assert.deepEqual([contact.email, contact.haveReady], [null, null]);
  assert.match(
    found({ haveReady: { fr: "", en: "Photos" } }),
    /^haveReady\.fr: This is required/,
  );
  assert.match(
    found({ phone: "", email: "" }),
    /^phone: Give a phone number or an email/,
  );
});

test("a schedule that cannot be meant is refused", () => {
  const monday = (mon) => ({
    schedule: { ...claims.schedule, week: { ...claims.schedule.week, mon } },
  });
  const closed = (from, to) => ({
    schedule: { ...claims.schedule, closures: [{ from, to }] },
  });
  assert.match(
    found(monday(["14:00-18:00", "09:00-14:30"])),
    /week\.mon: Two periods overlap/,
  );
  assert.match(found(monday(["09:00-09:00"])), /ends as it starts/);
  assert.match(
    found(monday(["09:00-25:00"])),
    /week\.mon\.0: Give a start time/,
  );
  assert.match(
    found(closed("2027-02-30", "2027-03-05")),
    /closures\.0: Give a date that exists/,
  );
  assert.match(
    found(closed("2027-03-05", "2027-03-04")),
    /ends before it starts/,
  );
  assert.equal(found(closed("2027-03-05T12:00", "2027-03-05")), "");
});

test("a directory too large for a phone is refused", () => {
  const many = (count, change) => [
    ...demo.contacts,
    ...Array.from({ length: count }, (_, index) => ({
      ...claims,
      ...change,
      id: `c${index}`,
    })),
  ];
  const long = { haveReady: { fr: "x".repeat(800), en: "x".repeat(800) } };
  assert.deepEqual(directoryProblems(many(5000 - demo.contacts.length)), []);
  assert.match(
    directoryProblems(many(5001 - demo.contacts.length))[0].message.en,
    /at most 5000/,
  );
  assert.match(directoryProblems(many(3000, long))[0].message.en, /too large/);
});

test("any value in any field gives problems, never an exception", () => {
  fc.assert(
    fc.property(
      fc.constantFrom(...Object.keys(claims)),
      fc.jsonValue(),
      (field, value) =>
        Array.isArray(
          cleanContact({ ...claims, [field]: value }, RULES).problems,
        ),
    ),
    { seed: 5, numRuns: 300 },
  );
});
