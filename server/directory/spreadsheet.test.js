import assert from "node:assert/strict";
import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { test } from "node:test";

import fc from "fast-check";

import { cleanContact } from "#core/directory/checks.js";
import { weekOf } from "#core/directory/schedule.js";
import demo from "#core/insurer/demo.json" with { type: "json" };
import { checkProfile } from "#core/insurer/profile.js";
import { freshEnvironment } from "../testing/environment.js";
import { runCli } from "../testing/processes.js";
import { startTestApp } from "../testing/testApp.js";
import { readCalendar, readNumber, readPeriods } from "./cellValues.js";
import { centresToEdit, correctCentre } from "./centres.js";
import { readClosures } from "./closures.js";
import { fromCells } from "./columns.js";
import { editContacts } from "./contacts.js";
import { exportContacts, planImport } from "./spreadsheet.js";

const [desk] = checkProfile(demo, { allowDemo: true }).contacts;

async function start(t) {
  const server = await startTestApp(t);
  const as = await server.signInOperator();
  const headers = { "content-type": "text/csv" };
  const send = (path, body) =>
    server.call("POST", `/operator/contacts/${path}`, { as, headers, body });
  const exported = (await server.call("GET", "/operator/contacts.csv", { as }))
    .body;
  const published = async () => (await server.call("GET", "/contacts")).body;
  return { ...server, send, exported, published };
}

test("an import is previewed, then applied whole, once", async (t) => {
  const { send, exported, published } = await start(t);
  const before = await published();
  const file = exported
    .replace("01 99 00 20 00", "199002001")
    .replace(/theft-line;[^]*?\r\n/, "");
  const { body: preview } = await send("import/preview", file);
  assert.deepEqual(
    preview.changed.map(({ id, cells }) => [id, cells]),
    [
      [
        "claims-service",
        [{ column: "phone", from: "01 99 00 20 00", to: "01 99 00 20 01" }],
      ],
    ],
  );
  assert.deepEqual(
    preview.removed.map(({ id }) => id),
    ["theft-line"],
  );
  assert.deepEqual(await published(), before);

  const applied = await send(`import?version=${preview.version}`, file);
  assert.deepEqual(applied.body, {
    added: 0,
    changed: 1,
    removed: 1,
    reordered: false,
  });
  assert.equal((await published()).items[2].phone, "+33199002001");
  assert.equal(
    (await send(`import?version=${preview.version}`, exported)).status,
    409,
  );
});

test("a French Excel file is read, and columns that it lacks keep their values", async (t) => {
  const { db } = await start(t);
  const file = Buffer.from(
    [
      "Annuaire 2027;;;",
      ";;;",
      "IDENTIFIANT;Groupe;Libellé FR;Libellé EN;Objet FR;Objet EN;Téléphone;Lundi;Notes",
      "assistance-desk;Assistance;Au c\x9cur de l\x92action;Desk;Panne;Breakdown;+33 (0)1 99 00 12 34;24h/24;x",
      ";;;",
      ";Sinistre;Réunion;Réunion office;Sur place;In person;0692 12 34 56;9h à 12h30 et 14h-18h;",
      "",
    ].join("\r\n"),
    "latin1",
  );
  const { contacts, ignoredColumns } = await planImport(
    { db, insurer: demo },
    file,
  );
  assert.deepEqual(ignoredColumns, ["Notes"]);
  assert.deepEqual(contacts[0], {
    ...desk,
    title: { fr: "Au cœur de l’action", en: "Desk" },
    purpose: { fr: "Panne", en: "Breakdown" },
  });
  const { id, group, phone, schedule } = contacts[1];
  assert.deepEqual(
    [id, group, phone],
    ["reunion-office", "claims", "+262692123456"],
  );
  assert.deepEqual(
    [schedule.week.mon, schedule.week.tue],
    [["09:00-12:30", "14:00-18:00"], []],
  );
});

test("every error is listed with its row and column, and nothing is applied", async (t) => {
  const { send, exported, published } = await start(t);
  const before = await published();
  const file = exported
    .replace("01 99 00 12 40", "3,3199E+10")
    .replace("01 99 00 12 35", "01 99 00 12 36")
    .replace("claims@example.com", "claims")
    .replace("08:00-20:00", "mornings")
    .replace("Contrats et devis", "")
    .replace("sea-rescue;rescue", "theft-line;other");
  const { status, body } = await send(`import?version=${before.version}`, file);
  assert.equal(status, 400);
  assert.deepEqual(
    body.problems.map(({ row, column }) => `${row} ${column}`),
    ["3 phone", "4 email", "5 monday", "7 label_fr", "9 group", "9 id"],
  );
  assert.match(
    body.message,
    /^Row 3, column phone: “3,3199E\+10”: the spreadsheet rounded/,
  );
  assert.match(
    (await send("import/preview", "id;phone\n")).body.message,
    /assistance-desk/,
  );
  assert.equal(
    (await send("import/preview", "x".repeat(9_000_000))).status,
    413,
  );
  assert.deepEqual(await published(), before);
});

test("cells are read as people type them, and never guessed", () => {
  for (const [text, periods] of [
    ["Fermé", []],
    ["9:00 – 12:30 / 14 h à 18 h", ["09:00-12:30", "14:00-18:00"]],
    ["9am to 5.30pm", ["09:00-17:30"]],
    ["22h-6h", ["22:00-06:00"]],
    ["6h-10h", ["06:00-10:00"]],
    ["01:30-05:00", ["01:30-05:00"]],
    ["24/7", ["00:00-24:00"]],
  ]) {
    assert.deepEqual(readPeriods(text), periods);
  }
  for (const text of [
    "9-5",
    "2-6pm",
    "1pm-5",
    "9:00-12:30, 1:30-5:00",
    "9:00",
    "9-18 by appointment",
  ]) {
    assert.throws(() => readPeriods(text), /write hours as/, text);
  }
  assert.deepEqual(readClosures("du 24/12/2027 12h au 12/26/2027; 2027-8-16"), [
    { from: "2027-12-24T12:00", to: "2027-12-26" },
    { from: "2027-08-16", to: "2027-08-16" },
  ]);
  assert.throws(() => readClosures("01/02/2027"), /either way round/);
  for (const text of ["Christmas", "2027-08-16 / 2027-11-02"])
    assert.throws(() => readClosures(text), /write closures as/, text);
  assert.equal(readClosures("2027-08-16 – 2027-11-02")[0].to, "2027-11-02");
  assert.match(
    fromCells({ closures: "2027-08-16" }, "FR").problems.at(-1).message.en,
    /needs weekly hours/,
  );
  assert.deepEqual(
    ["Oui", "non", "fr alsace"].map((text) => readCalendar(text, "FR")),
    ["FR", null, "FR-ALSACE"],
  );
  assert.deepEqual(
    ["'0199001234", '="0199001234"', "199001234.0"].map(readNumber),
    ["0199001234", "0199001234", "199001234"],
  );
});

test("any directory exports and imports back unchanged", async (t) => {
  const { db } = await start(t);
  const editor = { db, insurer: demo, actor: "test" };
  const word = fc.string({
    unit: fc.constantFrom(..."=+-@'\",;\n\t œé😀a"),
    minLength: 1,
  });
  const text = fc.record({ fr: word, en: word }, { noNullPrototype: true });
  const phone = fc.constantFrom(
    "+33199001234",
    "+33800123456",
    "+442079460000",
    "+262692123456",
    "196",
    null,
  );
  const periods = fc.subarray([
    "00:00-06:00",
    "09:00-12:30",
    "12:45-13:00",
    "22:00-06:00",
  ]);
  const closure = fc.constantFrom(
    { from: "2027-02-01", to: "2027-02-01" },
    { from: "2027-12-24T12:00", to: "2028-01-02" },
  );
  const plain = (value) => JSON.parse(JSON.stringify(value));
  const contact = fc
    .record({
      id: fc.constant("other"),
      group: fc.constantFrom("claims", "rescue"),
      title: text,
      purpose: text,
      haveReady: fc.option(text),
      phone,
      secondPhone: phone,
      searchWords: fc.option(word),
      kind: fc.constantFrom(null, "yard"),
      port: fc.option(word),
      lat: fc.double({ min: -90, max: 90, noNaN: true }),
      lon: fc.double({ min: -5, max: 9, noNaN: true }),
      deskOnly: fc.boolean(),
      situations: fc.shuffledSubarray(["tow", "theft"]),
      schedule: fc.option(
        fc.record({
          week: fc.record(weekOf(() => periods)),
          holidays: fc.constantFrom(null, "FR", "RE"),
          closures: fc.array(closure, { maxLength: 2 }),
        }),
      ),
    })
    .map((input) =>
      cleanContact(plain(input), {
        country: "FR",
        timeZone: "Europe/Paris",
        allowDemo: true,
      }),
    )
    .filter(({ problems }) => problems.length === 0);
  await fc.assert(
    fc.asyncProperty(
      contact,
      fc.constantFrom(";", ","),
      async (other, separator) => {
        const contacts = [desk, other.contact];
        await editContacts(editor, () => contacts);
        const file = Buffer.from(await exportContacts(editor, separator));
        assert.deepEqual((await planImport(editor, file)).contacts, contacts);
      },
    ),
    { seed: 5, numRuns: 40 },
  );
});

test("the commands export, import and write the profile, beside a running server", async (t) => {
  const { env, db, published } = await start(t);
  const [csv, profile] = ["contacts.csv", "insurer.json"].map((name) =>
    join(env.DATA_DIR, name),
  );
  const run = (...args) => runCli(["contacts", ...args], env);
  await writeFile(
    csv,
    (await run("export")).stdout.replace("01 99 00 12 34", "01 99 00 55 55"),
  );

  const preview = await run("import", csv);
  assert.match(
    preview.stdout,
    /Change assistance-desk, phone: "01 99 00 12 34" -> "01 99 00 55 55"/,
  );
  assert.equal((await published()).items[0].phone, "+33199001234");
  assert.equal((await run("import", csv, "--apply")).code, 0);
  const { version, items } = await published();
  assert.equal(items[0].phone, "+33199005555");

  const [{ revision, id, name, phone, lat, lon, coverageNoteFr }] = (
    await centresToEdit(db)
  ).items;
  await correctCentre({ db, actor: "test" }, id, {
    revision,
    name,
    phone,
    lat,
    lon,
    coverageNoteFr,
    coverageNote: "Corrected",
  });
  await run("write-profile", profile);
  const written = checkProfile(JSON.parse(await readFile(profile)), {
    allowDemo: true,
  });
  assert.deepEqual(
    [written.contactsVersion, written.contacts[0].phone],
    [version, "+33199005555"],
  );
  assert.deepEqual(written.centreCorrections, {
    [id]: { coverageNote: "Corrected" },
  });
});

test("no profile is written from a database that the service never used", async (t) => {
  const { env, remove } = await freshEnvironment();
  t.after(remove);
  const profile = join(env.DATA_DIR, "insurer.json");
  const { stderr } = await runCli(["contacts", "write-profile", profile], env);
  assert.match(stderr, /DATA\w+: no service has used/);
  await assert.rejects(readFile(profile), { code: "ENOENT" });
});

test("a closure may name its month, and a date that became a number is explained", () => {
  for (const [typed, from, to = from] of [
    ["16 Aug 2027", "2027-08-16"],
    ["1er août 2027", "2027-08-01"],
    ["02-janv.-2028", "2028-01-02"],
    [
      "du 24\u00a0déc.\u00a02027 12h au 3 janvier 2028",
      "2027-12-24T12:00",
      "2028-01-03",
    ],
    ["2027-12-24\u202f12:00  to 2027-12-26", "2027-12-24T12:00", "2027-12-26"],
  ]) {
    assert.deepEqual(readClosures(typed), [{ from, to }], typed);
  }
  assert.throws(() => readClosures("3 jui 2027"), /write closures as/);
  assert.throws(() => readClosures("46615"), /turned this date into a number/);
});

test("invisible characters break no id, number or address, and prose keeps its no-break spaces", async (t) => {
  const { send, exported } = await start(t);
  const file = exported
    .replace("\r\nclaims-service;", "\r\n\u200bclaims-service\u00a0;")
    .replace("01 99 00 20 00", "\u206601\u00a099\u202f00 20 00\u2069")
    .replace("claims@example.com", "claims@example.com\u200b")
    .replace("Service sinistres", "Un sinistre\u00a0?");
  const { body } = await send("import/preview", file);
  assert.deepEqual(
    body.changed.flatMap(({ cells }) => cells),
    [
      {
        column: "label_fr",
        from: "Service sinistres",
        to: "Un sinistre\u00a0?",
      },
    ],
  );
});

test("a column that a new contact needs is reported as missing, not as blank", async (t) => {
  const { send } = await start(t);
  const { body } = await send(
    "import/preview",
    "id;group;label_en;purpose_fr;purpose_en;phone\nassistance-desk;assistance;Desk;a;b;0199001234\n;claims;New;a;b;0199001235",
  );
  assert.equal(
    body.message,
    "Row 3, column label_fr: The file lacks this column, which this contact needs.",
  );
});

test("a new schedule rewrites the written hours that the file left as they were", async (t) => {
  const { send, exported } = await start(t);
  const file = exported.replace(
    "09:00-18:00;closed;closed",
    "09:00-18:00;09:00-12:00;closed",
  );
  const [{ cells }] = (await send("import/preview", file)).body.changed;
  assert.deepEqual(
    cells.map(({ column }) => column),
    ["hours_fr", "hours_en", "saturday"],
  );
  assert.match(cells[1].to, /Saturday, 09:00–12:00/);
});

test("an older export names the later edits that it would undo, and needs overwrite", async (t) => {
  const { db, send, exported, published } = await start(t);
  await editContacts({ db, actor: "colleague@example.com" }, (contacts) => [
    ...contacts.map((contact) =>
      contact.id === "theft-line"
        ? { ...contact, phone: "+33199002999" }
        : contact,
    ),
    { ...desk, id: "newer" },
  ]);
  const file = exported.replace("01 99 00 12 40", "01 99 00 12 41");
  const { version, undoes } = (await send("import/preview", file)).body;
  assert.deepEqual(
    undoes.map(({ id, actor }) => [id, actor]),
    [
      ["theft-line", "colleague@example.com"],
      ["newer", "colleague@example.com"],
    ],
  );
  assert.equal(
    (await send(`import?version=${version}`, file)).body.code,
    "older_export",
  );
  assert.equal((await published()).version, version);
  assert.equal(
    (await send(`import?version=${version}&overwrite=true`, file)).status,
    200,
  );
});

test("signs and computed numbers are refused, not read as closed or as short numbers", () => {
  for (const sign of ["✓", '"', "〃", "„", "?"]) {
    assert.throws(() => readPeriods(sign), /several things/, sign);
    assert.throws(() => readCalendar(sign, "FR"), /several things/, sign);
  }
  assert.deepEqual(readPeriods("–"), []);
  assert.throws(() => readNumber("-97"), /worked this number out/);
  for (const rewritten of ["01/02/2027", "24/12/27", "46380"])
    assert.throws(
      () => readClosures(rewritten),
      /one day as a range/,
      rewritten,
    );
});

test("a list of local businesses needs one name, a kind and a position as people type it", async (t) => {
  const { db } = await start(t);
  const file = [
    "id;Nom;Type;Port;Position;Téléphone;Réservé à l’assistance",
    "assistance-desk;Assistance;;;;01 99 00 12 34;",
    ";Chantier fictif;Chantier;Brest;48°21,5' N 4°47,25' W;Tél. : 01 99 00 41 00;oui",
  ].join("\n");
  const [, yard] = (await planImport({ db, insurer: demo }, Buffer.from(file)))
    .contacts;
  const { id, title, group, kind, lat, lon, phone, deskOnly } = yard;
  assert.deepEqual(
    [id, title.en, group, kind, lat, lon, phone, deskOnly],
    [
      "chantier-fictif",
      "Chantier fictif",
      "claims",
      "yard",
      48.35833,
      -4.7875,
      "+33199004100",
      true,
    ],
  );
});

/** Previews and applies a file. */
async function importFile(send, file) {
  const { version } = (await send("import/preview", file)).body;
  const { status } = await send(`import?version=${version}`, file);
  assert.equal(status, 200);
}

test("the same file again does not bring back the written hours that it had left behind", async (t) => {
  const { send, exported } = await start(t);
  const file = exported.replace(
    "09:00-18:00;closed;closed",
    "09:00-18:00;09:00-12:00;closed",
  );
  await importFile(send, file);
  assert.deepEqual((await send("import/preview", file)).body.changed, []);
});

test("a row with no id is never taken for another branch of its name", async (t) => {
  const { db, send, published } = await start(t);
  const branch = (phone, port) => `;Remorquage;${phone};towing;${port}`;
  const importBranches = (...rows) =>
    importFile(
      send,
      [
        "id;label_fr;phone;kind;port",
        "assistance-desk;Assistance;0199001234;;",
        ...rows,
      ].join("\n"),
    );
  const shown = async () =>
    (await published()).items.slice(1).map(({ id, port }) => [id, port]);

  await importBranches(branch("0199005001", "Lorient"));
  await editContacts({ db, actor: "test" }, ([desk, lorient]) => [
    desk,
    { ...lorient, deskOnly: true },
  ]);
  await importBranches(
    branch("0199005002", "Bayonne"),
    branch("0199005003", "LORIENT"),
  );
  assert.deepEqual(await shown(), [["remorquage-2", "Bayonne"]]);

  await importBranches();
  await importBranches(branch("0199005002", "Sète"));
  assert.deepEqual(await shown(), [["remorquage-3", "Sète"]]);
});
