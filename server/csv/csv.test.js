import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { readCsv } from "./read.js";
import { writeCsv } from "./write.js";

const columns = {
  policyNumber: { required: true, aliases: ["n° de contrat"] },
  boatName: { required: true, aliases: ["bateau"] },
  port: {},
};

async function read(file, options) {
  const rows = [];
  const bytes = Buffer.from(file);
  for await (const row of readCsv(bytes, { columns, ...options }))
    rows.push(row);
  return rows;
}

const CLEAN = "policyNumber,boatName\nA-1,Cœur d’été\nA-2,Zéphyr\n";
const EXPECTED = [
  { policyNumber: "A-1", boatName: "Cœur d’été" },
  { policyNumber: "A-2", boatName: "Zéphyr" },
];

test("reads the same rows however the file was saved", async () => {
  const windows1252 = CLEAN.replace("œ", "\x9c").replace("’", "\x92");
  const files = {
    clean: CLEAN,
    semicolons: CLEAN.replaceAll(",", ";"),
    tabs: CLEAN.replaceAll(",", "\t"),
    bom: `\ufeff${CLEAN}`,
    windows1252: Buffer.from(windows1252, "latin1"),
    utf16: Buffer.from(`\ufeff${CLEAN}`, "utf16le"),
    decomposed: CLEAN.normalize("NFD"),
    mixedLineEnds: CLEAN.replace("\n", "\r\n").replace("é\n", "é\r"),
    titled: `sep=;\nParc "2027", au 1er janvier;;\n;;\n${CLEAN.replaceAll(",", ";")};;\n\n`,
    frenchHeader: CLEAN.replace(
      "policyNumber,boatName",
      "N° DE CONTRAT, Bateau ",
    ),
    snakeHeader: CLEAN.replace(
      "policyNumber,boatName",
      "POLICY_NUMBER,Boat name",
    ),
    spaced: CLEAN.replace(",Zéphyr", ' , "Zéphyr" '),
    repeatedHeader: CLEAN.replace("A-2", "policyNumber,boatName\nA-2"),
  };
  for (const [name, file] of Object.entries(files)) {
    const cells = (await read(file)).map((row) => row.cells);
    assert.deepEqual(cells, EXPECTED, name);
  }
});

test("numbers rows as a spreadsheet does, and reports the columns that it ignores", async () => {
  let ignored;
  const rows = await read(
    'Title\n\npolicyNumber;Colour;boatName;port\n1;red;"Two\nlines"\n\n2;;Le "Corsaire";Brest\n',
    { onIgnored: (names) => (ignored = names) },
  );
  assert.deepEqual(ignored, ["Colour"]);
  assert.deepEqual(rows, [
    { row: 4, cells: { policyNumber: "1", boatName: "Two\nlines", port: "" } },
    {
      row: 6,
      cells: { policyNumber: "2", boatName: 'Le "Corsaire"', port: "Brest" },
    },
  ]);
});

test("an empty cell between tabs keeps its place", async () => {
  const [{ cells }] = await read("policyNumber\tport\tboatName\n1\t\tZéphyr\n");
  assert.deepEqual(cells, { policyNumber: "1", port: "", boatName: "Zéphyr" });
});

test("a file that cannot be read says why, and where", async () => {
  for (const [file, expected] of [
    ["", /header row with these columns: policyNumber, boatName/],
    ["Title\npolicyNumber;port\n", /^Row 2: .*: boatName/],
    ["policyNumber;boatName;Bateau\n", /^Row 1: .*“boatName” and “Bateau”/],
    [`${CLEAN}A-3,Vent, debout\n`, /^Row 4: It has more cells/],
    [`${CLEAN}A-3,"Open\nA-4,Next\n`, /^Row 4: A quotation mark/],
    [`${CLEAN}A-3,"Open\nA-4,"Next"\n`, /^Row 4: A quotation mark/],
    [`${CLEAN}A-3,${"x".repeat(70_000)}\n`, /^Row 4: .*too long/],
    [`${CLEAN}${",".repeat(200_000)}`, /too long/],
    ["PK\x03\x04", /workbook/],
  ]) {
    await assert.rejects(read(file), { statusCode: 400, message: expected });
  }
  await assert.rejects(read(CLEAN, { maxRows: 1 }), /Row 3: .*at most 1 rows/);
});

test("text in another encoding is refused, and real accents are not", async () => {
  const withBoat = (name) => `policyNumber,boatName\nA-1,${name}\n`;
  const macRoman = [
    "Z\x8ephyr",
    "\x83toile",
    "Sir\x8fne",
    "C\x99te",
    "l\xd5eau",
  ];
  for (const file of [
    ...[...macRoman, "Z\x82phyr"].map((name) =>
      Buffer.from(withBoat(name), "latin1"),
    ),
    Buffer.concat([
      Buffer.from(withBoat("Zéphyr")),
      Buffer.from("A-2,\xc9ole", "latin1"),
    ]),
    withBoat("ZÃ©phyr"),
    withBoat("Z\ufffdphyr"),
  ])
    await assert.rejects(read(file), /Row 2, column boatName: .*garbled/);
  for (const name of [
    "Žirje",
    "Šolta",
    "SÃO JOÃO",
    "MAÏA",
    "Zodiac™",
    "“Île d’Yeu”",
  ])
    assert.equal((await read(withBoat(name)))[0].cells.boatName, name);
});

test("a long file lets other work run, and keeps accents across chunks", async () => {
  let turns = 0;
  const count = () => {
    turns += 1;
    waiting = setImmediate(count);
  };
  let waiting = setImmediate(count);
  const rows = await read(`${CLEAN}${"A-9,éééééééééé\n".repeat(5000)}`);
  clearImmediate(waiting);
  assert.equal(
    rows.filter((row) => row.cells.boatName === "éééééééééé").length,
    5000,
  );
  assert.ok(turns > 3);
});

test("no text becomes a formula, with any separator, and all of it reads back", async () => {
  const piece = fc.constantFrom(..."=+-@'\",;\t\n aé1");
  const text = fc.string({ unit: piece }).map((value) => `${value}x`.trim());
  await fc.assert(
    fc.asyncProperty(
      text,
      fc.constantFrom(";", ","),
      async (value, separator) => {
        const file = writeCsv(["policyNumber", "boatName"], [["1", value]], {
          separator,
        });
        assert.doesNotMatch(file, /[,;\t\n]"*[=+\-@]/);
        const [{ cells }] = await read(file);
        assert.equal(cells.boatName, value);
      },
    ),
    { seed: 5, numRuns: 300 },
  );
});
