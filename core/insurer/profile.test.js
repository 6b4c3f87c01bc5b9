import assert from "node:assert/strict";
import { test } from "node:test";

import { withEveryField } from "../directory/contacts.js";
import demo from "./demo.json" with { type: "json" };
import { checkProfile } from "./profile.js";
import { realProfile } from "./testing.js";

const changed = (change) => {
  const profile = realProfile();
  change(profile);
  return () => checkProfile(profile);
};

test("the demo profile is already clean, and passes only as a demo", () => {
  assert.deepEqual(checkProfile(demo, { allowDemo: true }), {
    ...demo,
    contacts: withEveryField(demo.contacts),
    centreCorrections: {},
  });
  assert.throws(() => checkProfile(demo), /demo profile/);
});

test("a copy of the demo with its flag removed is refused", () => {
  const { demo: _flag, ...copy } = demo;
  assert.throws(() => checkProfile(copy), /smsNumber: .*fiction/);
});

test("one number or address left over from the demo is refused", () => {
  assert.throws(
    changed((p) => (p.contacts[0].secondPhone = "01 99 00 12 35")),
    /contacts\.0\.secondPhone: .*fiction/,
  );
  assert.throws(
    changed((p) => (p.contacts[2].email = "claims@example.com")),
    /contacts\.2\.email: .*example/,
  );
});

test("a privacy policy on an example site is refused", () => {
  const at = (url) => changed((p) => (p.privacyUrl = url));
  for (const url of ["https://example.com/privacy", "https://www.Example.org"])
    assert.throws(at(url), /privacyUrl: .*example/);
  const own = "https://myexample.com/example.com";
  assert.equal(at(own)().privacyUrl, own);
});

test("a short profile is filled in, with its numbers as they are dialled", () => {
  const { contactsVersion: _, demo: _flag, contacts, ...rest } = realProfile();
  const { id, group, title, purpose } = contacts[0];
  const profile = checkProfile({
    ...rest,
    smsNumber: "01.99.01.12.00",
    contacts: [{ id, group, title, purpose, phone: "+33 (0)1 99 01 12 34" }],
  });
  assert.equal(profile.demo, false);
  assert.equal(profile.smsNumber, "+33199011200");
  assert.equal(profile.contactsVersion, "1970-01-01T00:00:00.000Z");
  assert.equal(profile.contacts[0].phone, "+33199011234");
  assert.deepEqual(profile.contacts[0].situations, []);
});

test("a correction is kept for a real centre, and refused under a mistyped id", () => {
  const correcting = (id) =>
    changed((p) => (p.centreCorrections = { [id]: { phone: "+33199011196" } }));
  assert.deepEqual(correcting("fr-corsen")().centreCorrections, {
    "fr-corsen": { phone: "+33199011196" },
  });
  for (const id of ["fr-corsn", "FR-CORSEN"])
    assert.throws(correcting(id), new RegExp(`\\.${id}: No rescue centre`));
});

test("each mistake names its field", () => {
  for (const [change, expected] of [
    [(p) => delete p.name, /name: This is required/],
    [(p) => (p.colour = "teal"), /colour: .*#rrggbb/],
    [(p) => (p.privacyUrl = "www.insurer.localhost"), /privacyUrl: /],
    [(p) => (p.country = "France"), /country: /],
    [(p) => (p.timeZone = "Paris"), /timeZone: /],
    [(p) => (p.timezone = "Europe/Paris"), /timezone: There is no such field/],
    [(p) => (p.claimDeadline.workingDays = 0), /claimDeadline\.workingDays: /],
    [(p) => (p.contacts[1].phone = "01 99"), /contacts\.1\.phone: “01 99”/],
    [(p) => delete p.contacts[1].title.fr, /contacts\.1\.title\.fr: /],
    [
      (p) => (p.contacts[0].phone = null),
      /contacts\.0\.phone: .*without a number/,
    ],
    [
      (p) => (p.contacts = p.contacts.slice(-1)),
      /contacts: The assistance desk/,
    ],
    [(p) => p.contacts.push(p.contacts[1]), /contacts\.16\.id: .*already used/],
  ]) {
    assert.throws(changed(change), expected);
  }
  assert.throws(() => checkProfile(null), /Insurer profile: /);
});
