import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import demo from "../insurer/demo.json" with { type: "json" };
import { checkProfile } from "../insurer/profile.js";
import centres from "../rescue/centres.json" with { type: "json" };
import { createFinder } from "./search.js";
import queries from "./testing/queries.json" with { type: "json" };

const { contacts } = checkProfile(demo, { allowDemo: true });
const find = createFinder(contacts, centres.items);
const ids = (records) => records.map(({ id }) => id);

function first(query) {
  const { danger, own } = find(query);
  return danger ? "distress" : own[0]?.id;
}

const misses = (labelled) =>
  Object.entries(labelled)
    .map(([query, wanted]) => ({ query, wanted, got: first(query) }))
    .filter(({ wanted, got }) => wanted !== got);

test("the right contact, or Distress, comes first for what boaters type", () => {
  assert.deepEqual(misses(queries.tuning), []);
});

test("and for 95% of the queries that were kept aside", () => {
  const missed = misses(queries.keptAside).length;
  const all = Object.keys(queries.keptAside).length;
  assert.ok(missed <= all * 0.05, `${missed} of ${all} were missed`);
});

test("danger leads to Distress however it is worded, mistyped or cut short", () => {
  const dangers = `homme à l'eau, quelqu'un à l'eau, enfant à l'eau, personne à la mer, personne disparue,
    homme a la mre, voi d'eau, fuite d'eau, eau dans le bateau, jambe cassée, sur les rochers,
    S.O.S., may day, panpan, man over board, man in the water, boat leaking, water in the boat,
    taking in water, takng on water, taking on wat, on the rocks,
    il a perdu connaissance, mon mari ne répond plus, il s'est ouvert la tête, on dérive vers la côte,
    le bateau se remplit, quille arrachée, he hit his head, keel fell off, gas smell, electric shock, cpr,
    hello we are a sailing boat near Groix with two adults two children engine room fire`;
  for (const query of dangers.split(",")) {
    assert.equal(first(query), "distress", query);
    assert.deepEqual(find(query).centres, [], query);
  }
  for (const query of [
    "get the crew home",
    "water pump",
    "pan",
    "assistance en mer",
    "le moteur ne répond plus",
    "sans moteur",
    "empty tank",
    "am I insured in Spain",
  ])
    assert.notEqual(first(query), "distress", query);
});

test("a word that is known counts for more than one that may be a slip", () => {
  assert.equal(first("fixx aground"), "assistance-desk");
});

test("a word of need finds no rescue centre by chance, but a centre's name does", () => {
  for (const query of ["pane", "tow", "help", "accident", "112", "polcy"])
    assert.deepEqual(find(query).centres, [], query);
  assert.deepEqual(ids(find("CROSS Étel").centres).slice(0, 1), ["fr-etel"]);
  assert.match(find("cape town").centres[0].name, /Cape Town/);
});

test("the insurer's own words find a contact", () => {
  const withWords = contacts.map((contact) =>
    contact.id === "certificates"
      ? { ...contact, searchWords: "carte verte" }
      : contact,
  );
  assert.equal(
    createFinder(withWords)("carte verte").own[0].id,
    "certificates",
  );
});

test("local contacts are found by need, kind and port", () => {
  assert.deepEqual(ids(find("mécanicien").local), ["demo-mechanic"]);
  assert.deepEqual(ids(find("tow marseille").local), ["demo-towing-marseille"]);
  assert.ok(
    ids(find("my engine will not start").local).includes("demo-mechanic"),
  );
  assert.deepEqual(find("attestation").local, []);
});

test("finds a number however it is written", () => {
  for (const query of [
    "01 99 00 20 10",
    "+33 (0)1 99 00 20 10",
    "0033199002010",
    "20 10",
  ])
    assert.deepEqual(ids(find(query).own), ["theft-line"], query);
  assert.deepEqual(ids(find("196").own), ["sea-rescue"]);
});

test("any text is a safe query, and nonsense finds nothing", () => {
  fc.assert(
    fc.property(
      fc.oneof(fc.string(), fc.string({ unit: "grapheme" })),
      (query) => find(query).own.every((contact) => contacts.includes(contact)),
    ),
    { seed: 5 },
  );
  assert.deepEqual(find("xylophone"), {
    danger: false,
    own: [],
    local: [],
    centres: [],
  });
});
