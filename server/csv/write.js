import { Readable } from "node:stream";
import { setImmediate as letOthersRun } from "node:timers/promises";

import { stringify } from "csv-stringify/sync";

import { guard } from "./formulas.js";

const ROWS_AT_ONCE = 100;

const lines = (rows, separator, bom) =>
  stringify(rows, {
    bom,
    delimiter: separator,
    record_delimiter: "windows",
    quoted_match: /[,;\t\r\n]/,
    cast: {
      string: guard,
      // A spreadsheet that splits on semicolons writes its decimals with a comma.
      number: (value) =>
        String(value).replace(".", separator === ";" ? "," : "."),
    },
  });

/** A CSV file that Excel opens with its accents intact, and in which no text is a formula. */
export const writeCsv = (headers, rows, { separator = ";" } = {}) =>
  lines([headers, ...rows], separator, true);

async function* inPieces(header, rows) {
  yield writeCsv(header, []);
  const batch = [];
  for await (const row of rows) {
    if (batch.push(row) < ROWS_AT_ONCE) continue;
    yield lines(batch.splice(0), ";", false);
    // A long export must not hold up a call for help.
    await letOthersRun();
  }
  yield lines(batch, ";", false);
}

/** Answers with such a file for a French spreadsheet, written as `rows` yields its arrays. */
export const sendCsv = (reply, { filename, header, rows }) =>
  reply
    .type("text/csv; charset=utf-8")
    .header("content-disposition", `attachment; filename="${filename}"`)
    .send(Readable.from(inPieces(header, rows), { objectMode: false }));
