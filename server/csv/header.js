import { parse } from "csv-parse/sync";

import { comparableKey } from "#core/text/comparable.js";
import { fileError } from "./errors.js";

const SEPARATORS = [";", ",", "\t", "|"];
const SEARCHED = { rows: 100, bytes: 64 * 1024 };

/** csv-parse's options for files as people save them. */
export const DIALECT = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

/** Each of the first rows, split by each separator, as a possible header. */
function* candidates(text, columns) {
  const keyByName = new Map(
    Object.entries(columns).flatMap(([key, { aliases = [] }]) =>
      [key, ...aliases].map((name) => [comparableKey(name), key]),
    ),
  );
  for (const separator of SEPARATORS) {
    const rows = parse(text.subarray(0, SEARCHED.bytes), {
      ...DIALECT,
      delimiter: separator,
      to: SEARCHED.rows,
      skip_records_with_error: true,
    });
    for (const [index, names] of rows.entries()) {
      const keys = names.map((name) => keyByName.get(comparableKey(name)));
      const known = new Set(keys.filter(Boolean)).size;
      yield { separator, row: index + 1, names, keys, known };
    }
  }
}

/**
 * Finds the header, which is the early row that names the most `columns`. Returns its `separator`,
 * its `row`, the `names` written in it and the column `keys` that they stand for.
 */
export function findHeader(text, columns) {
  let best = { keys: [], known: 0 };
  for (const candidate of candidates(text, columns)) {
    if (candidate.known > best.known) best = candidate;
    if (best.known === Object.keys(columns).length) break;
  }
  const { row, keys } = best;
  const missing = Object.keys(columns)
    .filter((key) => columns[key].required && !keys.includes(key))
    .join(", ");
  if (!row || missing) {
    throw fileError(
      { row },
      `The file needs a header row with these columns: ${missing}.`,
      `Il faut au fichier une ligne d’en-tête avec ces colonnes : ${missing}.`,
    );
  }
  const twice = keys.find((key, index) => key && keys.indexOf(key) < index);
  if (twice) {
    throw fileError(
      { row, column: twice },
      "This column is there twice.",
      "Cette colonne figure deux fois.",
    );
  }
  return best;
}
