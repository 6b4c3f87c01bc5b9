import assert from "node:assert/strict";
import { test } from "node:test";

import { parse } from "csv-parse/sync";
import { shortReference } from "#core/assistance/reference.js";

import { aRequest, secondsAgo, startDesk, storeRequests } from "./testing.js";

/** Three cases about midnight in Paris, between 6 and 7 August 2027. */
async function start(t) {
  t.mock.timers.enable({
    apis: ["Date"],
    now: Date.parse("2027-08-06T21:50:00Z"),
  });
  const desk = await startDesk(t);
  const { open, mark, asOperator, call, operator, signInOperator } = desk;
  const pass = (seconds) => t.mock.timers.tick(seconds * 1000);
  await open({
    id: "tow",
    boat: { name: "=1+1" },
    note: 'Écope; "vite"',
    callbackNumber: "06 39 98 00 01",
  });
  pass(20);
  await mark("tow", "acknowledged");
  pass(280);
  await asOperator("POST", "/tow/dispatch", {
    provider: "A tug",
    etaAt: secondsAgo(-600),
  });
  pass(600);
  await asOperator("PATCH", "/tow", { status: "closed", outcome: "towed" });
  await open({ id: "pain", reason: "medical" });
  await open({ id: "call" }, "/calls");
  pass(60);
  await mark(
    "pain",
    "passed_to_rescue",
    await signInOperator("night@example.com"),
  );
  return {
    ...desk,
    get: async (path) =>
      (await call("GET", `/operator/${path}`, { as: operator })).body,
  };
}

test("the figures count a period's cases by the insurer's days", async (t) => {
  const { get } = await start(t);
  assert.deepEqual(await get("figures?from=2027-08-05&to=2027-08-07"), {
    from: "2027-08-05",
    to: "2027-08-07",
    timeZone: "Europe/Paris",
    total: 3,
    byReason: { towing: 1, medical: 1, unknown: 1 },
    byOutcome: { towed: 1, open: 2 },
    days: [
      { date: "2027-08-05", count: 0 },
      { date: "2027-08-06", count: 1 },
      { date: "2027-08-07", count: 2 },
    ],
    toAcknowledge: { count: 2, medianS: 40, p90S: 60 },
    toHelp: { count: 2, medianS: 180, p90S: 300 },
  });
  const usual = await get("figures");
  assert.deepEqual([usual.to, usual.days.length], ["2027-08-07", 30]);
  assert.deepEqual((await get("figures?to=2027-08-05")).toHelp, {
    count: 0,
    medianS: null,
    p90S: null,
  });
  for (const [query, field] of [
    ["from=2027-08-08", "to"],
    ["from=2020-01-01", "from"],
    ["to=2027-02-30", "to"],
  ])
    assert.equal((await get(`figures?${query}`)).field, field);
});

const rowsOf = (csv) =>
  parse(csv, { bom: true, delimiter: ";", columns: true });

test("the export opens in a French spreadsheet, and its text stays text", async (t) => {
  const { get } = await start(t);
  const csv = await get("assistance.csv?from=2027-08-06&to=2027-08-06");
  assert.ok(csv.startsWith("\ufeffRéférence;"));
  const [row, ...others] = rowsOf(csv);
  assert.deepEqual(
    [
      row["Reçu le (Europe/Paris)"],
      row.Bateau,
      row.Note,
      row["Numéro de rappel"],
      row.Longitude,
      row.Issue,
      others,
    ],
    [
      "2027-08-06 23:50",
      "'=1+1",
      'Écope; "vite"',
      "06.39.98.00.01",
      "-4,7875",
      "Remorqué",
      [],
    ],
  );
  assert.equal(
    rowsOf(await get("assistance.csv?language=en"))[0].Outcome,
    "Towed in",
  );
});

test("a long export gives every case once", async (t) => {
  const { db, asOperator } = await startDesk(t);
  const ids = await storeRequests(db, 130, () => aRequest());
  assert.deepEqual(
    rowsOf((await asOperator("GET", ".csv?from=2000-01-01")).body).map(
      (row) => row.Identifiant,
    ),
    ids,
  );
});

test("the audit trail is filtered by case, operator and day", async (t) => {
  const { get } = await start(t);
  const actions = async (query) =>
    (await get(`audit?${query}`)).items
      .filter(({ actor }) => actor !== "server")
      .map(({ action }) => action.replace("assistance.", ""));
  for (const name of [
    "tow",
    shortReference("tow"),
    shortReference("tow").replace(" ", ""),
  ])
    assert.deepEqual(await actions(`case=${name}`), [
      "closed",
      "dispatched",
      "acknowledged",
    ]);
  assert.deepEqual(await actions("case=tow&to=2027-08-06"), [
    "dispatched",
    "acknowledged",
  ]);
  assert.deepEqual(await actions("case=tow&from=2027-08-07"), ["closed"]);
  assert.deepEqual(await actions("actor=Night@example.com"), [
    "passed_to_rescue",
  ]);
  assert.deepEqual(await actions("case=nothing"), []);
  assert.equal(
    (await get("audit?case=tow")).items[0].reference,
    shortReference("tow"),
  );
});
