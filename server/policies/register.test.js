import assert from "node:assert/strict";
import { test } from "node:test";
import { coverLineOf } from "#core/claims/cover.js";
import { findCover } from "./cover.js";
import { HEADER, start } from "./testing.js";

const REGISTER = [
  "N° de contrat;Titulaire;Nom du bateau;E-mail;Date d’effet;Fin de validité;Remorquage",
  "PL-0042;Anne Le Gall;Étoile Filante;anne@example.com;01/02/2020;31/01/2099;Jusqu’à 5 000 €",
  "PL-0043;Yann Morvan;Iroise;yann@example.com;2020-01-01;2021-01-01;Inclus",
  "PL-0044;;Iroise;;;;",
].join("\n");

test("the more specific header wins, and a true clash names both columns", async (t) => {
  const { importFile } = await start(t);
  const preview = async (file) =>
    (await importFile(file, "?preview=true")).body;
  for (const [file, holderName] of [
    [
      "Policy number,Holder,Boat name,Email\nPL 42,Anne,Étoile,anne@example.com",
      "Anne",
    ],
    [
      "N° de contrat;Contrat;Nom du bateau;E-mail\nPL 42;Tous risques;Étoile;anne@example.com",
      null,
    ],
    // Padding, no-break spaces and invisible marks are not part of a cell.
    [
      "Policy,Boat,Holder\nPL\u00a042\0,\ufeff\x1b[32mÉtoile\x1b[0m,\u202aAnne@example.com\u200b",
      null,
    ],
  ]) {
    const [entry] = (await preview(file)).firstEntries;
    assert.deepEqual(
      [entry.policyNumber, entry.boatName, entry.holderEmail, entry.holderName],
      ["PL 42", "Étoile", "anne@example.com", holderName],
    );
  }
  const { message } = await preview(
    "N° de contrat;N° de police;Bateau;E-mail\n1;2;A;",
  );
  assert.match(message, /“N° de contrat” and “N° de police”/);
});

test("a date is never guessed", async (t) => {
  const { importFile } = await start(t);
  for (const [dates, expected] of [
    [
      "01/02/2027,03/04/2027",
      /Row 2, column Valid from: Nothing shows whether 01\/02\/2027/,
    ],
    ["01/31/2027,", /Row 2, column Valid from: Write a date/],
    ["31/02/2027,", /Write a date/],
    ["2027-02-01,2027-01-31", /column Valid until: The cover ends before/],
  ]) {
    const file = `policy,boat,email,Valid from,Valid until\n1,A,,${dates}`;
    assert.match((await importFile(file)).body.message, expected);
  }
});

test("a preview changes nothing, and a much smaller file must be meant", async (t) => {
  const { desk, importFile } = await start(t);
  const rows = Array.from({ length: 700 }, (_, n) => `P${n},Boat,\n`);
  await importFile(HEADER + rows.join(""));
  const one = HEADER + rows[0];

  const { count, replaced, shrinks } = (await importFile(one, "?preview=true"))
    .body;
  assert.deepEqual([count, replaced, shrinks], [1, 700, true]);
  assert.equal((await importFile(one)).body.code, "register_shrinks");
  assert.equal((await desk("GET", "register")).body.count, 700);
  assert.equal((await importFile(one, "?shrink=true")).body.count, 1);
});

test("a caller is found by number, boat or holder, with how sure that is", async (t) => {
  const { db, signIn, link, importFile } = await start(t);
  await importFile(REGISTER);
  await link(await signIn("anne@example.com"), "PL-0042", "Etoile filante");
  const found = async (caller) =>
    (await findCover(db, caller)).map(
      ({ policyNumber, certainty }) => `${policyNumber} ${certainty}`,
    );

  for (const [caller, expected] of [
    [
      { email: "anne@example.com", boatName: "etoile filante" },
      ["PL-0042 sure"],
    ],
    [
      { policyNumber: "PL-0042", boatName: "Étoile Filante" },
      ["PL-0042 likely"],
    ],
    [
      { policyNumber: "pl 44", boatName: "Iroise" },
      ["PL-0044 likely", "PL-0043 possible"],
    ],
    [{ holderName: "LE GALL Anne" }, ["PL-0042 possible"]],
    [{ email: "anne@example.com", boatName: "Borrowed" }, ["PL-0042 possible"]],
    [{ policyNumber: "PL-0420", boatName: null, holderName: null }, []],
    [{}, []],
  ])
    assert.deepEqual(await found(caller), expected, JSON.stringify(caller));
});

test("operators search the register by the start of any fact", async (t) => {
  const { desk, importFile } = await start(t);
  await importFile(REGISTER);
  for (const [q, expected] of Object.entries({
    "pl-004": ["PL-0042", "PL-0043", "PL-0044"],
    pl43: ["PL-0043"],
    etoile: ["PL-0042"],
    "le gall": ["PL-0042"],
    "Yann@": ["PL-0043"],
    "%": [],
  })) {
    const { items } = (
      await desk("GET", `register/entries?q=${encodeURIComponent(q)}`)
    ).body;
    assert.deepEqual(
      items.map((entry) => entry.policyNumber),
      expected,
      q,
    );
  }
});

test("only a verified customer gets a cover line, and only while it is in force", async (t) => {
  const { signIn, link, importFile } = await start(t);
  await importFile(REGISTER);
  const linkAs = async (email, ...boat) =>
    (await link(await signIn(email), ...boat)).body;
  const anne = await linkAs("anne@example.com", "PL-0042", "Etoile Filante");
  const yann = await linkAs("yann@example.com", "PL-0043", "Iroise");
  const stranger = await linkAs("eve@example.com", "PL-0042", "Etoile Filante");

  assert.equal(anne.validFrom, "2020-02-01");
  assert.equal(coverLineOf(anne, "2099-01-31"), "Jusqu’à 5 000 €");
  assert.equal(coverLineOf(anne, "2020-01-31"), null);
  assert.equal(coverLineOf(yann, "2027-01-06"), null);
  assert.ok(!("towingCover" in stranger) && !("inRegister" in stranger));
});
