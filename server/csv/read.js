import { isUtf8 } from "node:buffer";
import { Readable } from "node:stream";
import { setImmediate } from "node:timers/promises";

import { legacyHookDecode } from "@exodus/bytes/encoding-lite.js";
import { CsvError, parse } from "csv-parse";

import { fileError } from "./errors.js";
import { unguard } from "./formulas.js";
import { DIALECT, findHeader } from "./header.js";

const CHUNK_BYTES = 16 * 1024;
const MAX_ROW_BYTES = 64 * 1024;
// How .xlsx, .ods and .xls files begin.
const WORKBOOKS = ["504b0304", "d0cf11e0"];

// Node 20's own TextDecoder reads Windows-1252 as Latin-1, which loses œ, € and ’.
const asUtf8 = (bytes) =>
  Buffer.from(
    legacyHookDecode(bytes, isUtf8(bytes) ? "utf-8" : "windows-1252"),
  );

async function* inChunks(bytes) {
  for (let start = 0; start < bytes.length; start += CHUNK_BYTES) {
    yield bytes.subarray(start, start + CHUNK_BYTES);
    // A long file must not hold up a call for help.
    await setImmediate();
  }
}

const unclosedQuote = (row) =>
  fileError(
    { row },
    "A quotation mark is misplaced or never closed, or the row is far too long.",
    "Un guillemet est mal placé ou jamais refermé, ou la ligne est bien trop longue.",
  );

function cellsOf(values, row, { keys, names, separator }) {
  // The parser keeps the opening mark of a quotation that it had to end by itself, rows later.
  const swallows = (value) =>
    value[0] === '"' && /[\r\n]/.test(value) && value.includes(separator);
  if (values.some(swallows)) throw unclosedQuote(row);
  if (values.slice(names.length).some((value) => value.trim())) {
    throw fileError(
      { row },
      `It has more cells than the header. Put quotation marks around text that holds “${separator}”.`,
      `Elle a plus de cellules que l’en-tête. Mettez entre guillemets le texte qui contient « ${separator} ».`,
    );
  }
  const cells = {};
  for (const [index, key] of keys.entries()) {
    if (key) cells[key] = unguard((values[index] ?? "").trim()).normalize();
  }
  return cells;
}

/**
 * Yields `{ row, cells }` for each filled row of a CSV file, as a spreadsheet numbers them.
 * `columns` is `{ key: { required, aliases } }`; a column that the file lacks is undefined in
 * `cells`. `onIgnored` gets the names of the file's other columns. Throws an ImportError.
 */
export async function* readCsv(
  bytes,
  { columns, maxRows = Infinity, onIgnored },
) {
  if (WORKBOOKS.includes(bytes.toString("hex", 0, 4))) {
    throw fileError(
      {},
      "This is a workbook. In the spreadsheet, save it as CSV first.",
      "Ceci est un classeur. Dans le tableur, enregistrez-le d’abord en CSV.",
    );
  }
  const text = asUtf8(bytes);
  const header = findHeader(text, columns);
  onIgnored?.(
    header.names.filter((name, index) => name && !header.keys[index]),
  );

  const parser = parse({
    ...DIALECT,
    delimiter: header.separator,
    max_record_size: MAX_ROW_BYTES,
  });
  let row = 0;
  let filled = 0;
  try {
    for await (const values of Readable.from(inChunks(text)).pipe(parser)) {
      row += 1;
      if (row <= header.row || !values.some((value) => value.trim())) continue;
      // Files that were pasted together repeat their header.
      if (header.names.every((name, index) => name === values[index])) continue;
      filled += 1;
      if (filled > maxRows) {
        throw fileError(
          { row },
          `A file may hold at most ${maxRows} rows.`,
          `Un fichier est limité à ${maxRows} lignes.`,
        );
      }
      yield { row, cells: cellsOf(values, row, header) };
    }
  } catch (error) {
    throw error instanceof CsvError ? unclosedQuote(error.records + 1) : error;
  }
}
