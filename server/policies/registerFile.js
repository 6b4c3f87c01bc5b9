// Runs in a worker thread, one for each import. The file's entries go to a nameless database on
// disk, which sorts them, so memory does not grow with the file.
import { readSync } from "node:fs";
import Database from "better-sqlite3";
import { ImportError } from "../csv/errors.js";
import { readCsv } from "../csv/read.js";
import { keysOf } from "./matching.js";
import { COLUMNS, dateOrderOf, readRow } from "./registerColumns.js";

const MAX_ROWS = 1_000_000;
const MAX_PROBLEMS = 50;
const PREVIEWED = 3;
// Small enough that a request for assistance waits a few milliseconds at most behind one batch.
const BATCH_SIZES = { registerEntries: 200, registerKeys: 500 };

const NO_POLICY = {
  en: "The file holds no policy.",
  fr: "Le fichier ne contient aucun contrat.",
};
const unknownOrder = (date) => ({
  en: `Nothing shows whether ${date} has its day or its month first. Write dates as 2027-01-31.`,
  fr: `Rien n’indique si ${date} commence par le jour ou par le mois. Écrivez les dates sous la forme 2027-01-31.`,
});

const scratch = new Database("");
scratch.exec(`
  pragma journal_mode = OFF;
  pragma cache_size = -4000;
  create table registerEntries (key text, json text);
  create table registerKeys (key text, json text);
  begin;
`);
const [addEntry, addKey] = Object.keys(BATCH_SIZES).map((table) =>
  scratch.prepare(`insert into ${table} values (?, ?)`),
);

const openFile = (descriptor) => ({
  subarray(start, end) {
    const bytes = Buffer.allocUnsafe(end - start);
    return bytes.subarray(0, readSync(descriptor, bytes, { position: start }));
  },
});

function keep(entry) {
  const { numberKey } = entry;
  addEntry.run(numberKey, JSON.stringify(entry));
  for (const key of keysOf(entry))
    addKey.run(key, JSON.stringify({ key, numberKey }));
}

async function readEntries(descriptor) {
  const summary = { count: 0, firstEntries: [] };
  const problems = [];
  let names;
  let dayFirst = false;
  let doubt;
  const rows = readCsv(openFile(descriptor), {
    columns: COLUMNS,
    maxRows: MAX_ROWS,
    onHeader: (found) => (names = found),
    onIgnored: (ignored) => (summary.ignoredColumns = ignored),
  });
  for await (const { row, cells } of rows) {
    const { entry, problems: found } = readRow(cells);
    for (const { key, message } of found)
      problems.push({ row, column: names[key], message });
    if (problems.length >= MAX_PROBLEMS) break;
    for (const key of ["validFrom", "validUntil"]) {
      const order = dateOrderOf(cells[key]);
      dayFirst ||= order.dayFirst;
      if (order.doubtful)
        doubt ??= {
          row,
          column: names[key],
          message: unknownOrder(cells[key]),
        };
    }
    keep(entry);
    if (summary.count++ < PREVIEWED) summary.firstEntries.push(entry);
  }
  if (doubt && !dayFirst) problems.push(doubt);
  if (summary.count === 0) problems.push({ message: NO_POLICY });
  if (problems.length > 0) throw new ImportError(problems);
  const rowCount = scratch.prepare("select total_changes()").pluck().get();
  return { ...summary, rowCount };
}

/** Reads the open file whole. Returns its `problems`, or `{ count, firstEntries, ignoredColumns }`
 * and the `rowCount` of all batches. */
export default (descriptor) =>
  readEntries(descriptor).catch((error) => {
    if (error instanceof ImportError) return { problems: error.problems };
    throw error;
  });

function* inBatches() {
  for (const [table, size] of Object.entries(BATCH_SIZES)) {
    // In the index's order, a batch writes a few of its pages and not hundreds.
    const sorted = scratch.prepare(`select json from ${table} order by key`);
    const rows = [];
    const batch = () => ({
      table,
      size: rows.length,
      json: `[${rows.splice(0)}]`,
    });
    for (const json of sorted.pluck().iterate())
      if (rows.push(json) === size) yield batch();
    if (rows.length > 0) yield batch();
  }
}

const batches = inBatches();

/** The next rows to store, as `{ table, size, json }`, or undefined after the last. */
export const nextBatch = () => batches.next().value;
