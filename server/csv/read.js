import { pipeline } from "node:stream";

import { CsvError, parse } from "csv-parse";

import { openText, refuseGarbled } from "./decode.js";
import { fileError } from "./errors.js";
import { unguard } from "./formulas.js";
import { DIALECT, findHeader } from "./header.js";

const MAX_ROW_BYTES = 64 * 1024;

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
    if (!key) continue;
    cells[key] = unguard((values[index] ?? "").trim()).normalize();
    refuseGarbled(cells[key], { row, column: names[index] });
  }
  return cells;
}

// The parser's own limit counts text and not separators, so it would take a line of nothing else.
async function* inShortLines(pieces) {
  let length = 0;
  for await (const piece of pieces) {
    length = /[\r\n]/.test(piece) ? 0 : length + piece.length;
    if (length > 2 * MAX_ROW_BYTES) throw unclosedQuote();
    yield piece;
  }
}

/**
 * Yields `{ row, cells }` for each filled row of a CSV file, as a spreadsheet numbers them, and
 * holds little of it in memory. `file` is as `openText` takes it, and `columns` as `findHeader`
 * does; a column that the file lacks is undefined in `cells`. `onHeader` gets the file's own name
 * for each key, and `onIgnored` the names of its other columns. Throws an ImportError.
 */
export async function* readCsv(
  file,
  { columns, maxRows = Infinity, onHeader, onIgnored },
) {
  const text = await openText(file);
  const header = await findHeader(text(), columns);
  const named = header.names.map((name, index) => [header.keys[index], name]);
  onHeader?.(Object.fromEntries(named.filter(([key]) => key)));
  onIgnored?.(
    header.names.filter((name, index) => name && !header.keys[index]),
  );

  const parser = parse({
    ...DIALECT,
    delimiter: header.separator,
    max_record_size: MAX_ROW_BYTES,
  });
  // A failure of either reaches the loop below, through the parser.
  pipeline(inShortLines(text()), parser, () => {});
  let row = 0;
  let filled = 0;
  try {
    for await (const values of parser) {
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
