import { parse } from "csv-parse/sync";

import { comparableKey } from "#core/text/comparable.js";
import { refuseGarbled } from "./decode.js";
import { fileError } from "./errors.js";

const SEPARATORS = [";", ",", "\t", "|"];
const SEARCHED = { rows: 100, characters: 64 * 1024 };

/** csv-parse's options for files as people save them. */
export const DIALECT = {
  record_delimiter: ["\r\n", "\n", "\r"],
  relax_column_count: true,
  relax_quotes: true,
  trim: true,
};

/** Every way to name a column, as `{ key, names }`, from the most specific to the vaguest. */
function namings(columns) {
  return Object.entries(columns)
    .flatMap(([key, { aliases = [], fallbacks = [] }]) =>
      [[key, ...aliases], ...fallbacks].map((names, vagueness) => ({
        key,
        vagueness,
        names: new Set(names.map(comparableKey)),
      })),
    )
    .sort((a, b) => a.vagueness - b.vagueness);
}

/** The column key of each name in a row, and the first two names that `clash` over one key. */
function matchNames(names, ways) {
  const compared = names.map(comparableKey);
  const keys = names.map(() => undefined);
  let clash;
  for (const way of ways) {
    if (keys.includes(way.key)) continue;
    const places = [...compared.keys()].filter(
      (index) => !keys[index] && way.names.has(compared[index]),
    );
    if (places.length > 0) keys[places[0]] = way.key;
    if (places.length > 1) clash ??= places.map((index) => names[index]);
  }
  return { keys, clash, known: keys.filter(Boolean).length };
}

/** Each of the first rows, split by each separator, as a possible header. */
function* candidates(text, columns) {
  const ways = namings(columns);
  for (const separator of SEPARATORS) {
    const rows = parse(text, {
      ...DIALECT,
      delimiter: separator,
      to: SEARCHED.rows,
      skip_records_with_error: true,
    });
    for (const [index, names] of rows.entries())
      yield { separator, row: index + 1, names, ...matchNames(names, ways) };
  }
}

async function startOf(pieces) {
  let text = "";
  for await (const piece of pieces) {
    text += piece;
    if (text.length >= SEARCHED.characters) break;
  }
  return text;
}

/**
 * Finds the header, which is the early row that names the most `columns`. Returns its `separator`,
 * its `row`, the `names` written in it and the column `keys` that they stand for.
 *
 * `columns` is `{ key: { required, aliases, fallbacks } }`. `fallbacks` holds lists of ever vaguer
 * names, each of which counts only if the file has no better one.
 */
export async function findHeader(pieces, columns) {
  let best = { names: [], keys: [], known: 0 };
  for (const candidate of candidates(await startOf(pieces), columns)) {
    if (candidate.known > best.known) best = candidate;
  }
  const { row, names, keys, clash } = best;
  for (const name of names) refuseGarbled(name, { row });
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
  if (clash) {
    throw fileError(
      { row },
      `The columns “${clash[0]}” and “${clash[1]}” mean the same. Remove or rename one.`,
      `Les colonnes « ${clash[0]} » et « ${clash[1]} » désignent la même chose. Supprimez ou renommez l’une des deux.`,
    );
  }
  return best;
}
