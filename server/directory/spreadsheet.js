import { setImmediate } from "node:timers/promises";

import { cleanContact, directoryProblems } from "#core/directory/checks.js";
import { inDisplayOrder } from "#core/directory/contacts.js";
import { MAX_CONTACTS } from "#core/directory/schemas.js";
import { ImportError } from "../csv/errors.js";
import { readCsv } from "../csv/read.js";
import { writeCsv } from "../csv/write.js";
import { httpError } from "../web/errors.js";
import { compareContacts } from "./changes.js";
import { COLUMNS, columnOf, fromCells, readId, toCells } from "./columns.js";
import { editContacts, newId, readContacts, rulesOf } from "./contacts.js";

export const MAX_FILE_BYTES = 4 * 1024 * 1024;
const ROWS_BETWEEN_PAUSES = 25;

const NAMES = COLUMNS.map(({ name }) => name);
const columns = Object.fromEntries(
  COLUMNS.map((column) => [column.name, column]),
);

/** The directory as a CSV file, which imports back unchanged. */
export async function exportContacts({ db, insurer }, separator) {
  const { items } = await readContacts(db);
  const rows = items.map((contact) =>
    Object.values(toCells(contact, insurer.country)),
  );
  return writeCsv(NAMES, rows, { separator });
}

const NO_SUCH_COLUMN = {
  fr: "Le fichier n’a pas cette colonne, dont ce contact a besoin.",
  en: "The file lacks this column, which this contact needs.",
};

function rowReader(rows, current, insurer) {
  const known = new Map(current.map((contact) => [contact.id, contact]));
  const taken = new Set(rows.map(({ cells }) => readId(cells.id)));
  return ({ row, cells }) => {
    const id = readId(cells.id) || newId(cells.label_en ?? "", taken);
    taken.add(id);
    // A column that the file lacks keeps its present value.
    const partial = NAMES.some((name) => !(name in cells));
    const kept =
      partial && known.has(id) && toCells(known.get(id), insurer.country);
    const read = fromCells({ ...kept, ...cells, id }, insurer.country);
    const { contact, problems } = cleanContact(read.input, rulesOf(insurer));
    const unread = new Set(read.problems.map(({ column }) => column));
    const others = problems
      .map(({ field, message }) => {
        const column = columnOf(field);
        const lacking = column && !(column in cells) && !kept;
        return { column, message: lacking ? NO_SUCH_COLUMN : message };
      })
      .filter(({ column }) => !unread.has(column));
    return {
      contact,
      problems: [...read.problems, ...others].map((found) => ({
        row,
        ...found,
      })),
    };
  };
}

/** Changed contacts with their cells, as the file shows them, in place of their fields. */
function inColumns(changed, before, after, country) {
  const cellsBy = (contacts) => {
    const byId = new Map(contacts.map((contact) => [contact.id, contact]));
    return (id) => toCells(byId.get(id), country);
  };
  const [oldCells, newCells] = [before, after].map(cellsBy);
  return changed.map(({ id, title }) => {
    const [from, to] = [oldCells(id), newCells(id)];
    const cells = NAMES.filter((name) => from[name] !== to[name]).map(
      (column) => ({
        column,
        from: from[column],
        to: to[column],
      }),
    );
    return { id, title, cells };
  });
}

/**
 * Reads a CSV file as the whole directory, and writes nothing. Returns its `contacts`, the `version`
 * that they would replace, what would change, and the `ignoredColumns`. Throws an ImportError.
 */
export async function planImport({ db, insurer }, bytes) {
  const { version, items: current } = await readContacts(db);
  let ignoredColumns;
  const onIgnored = (names) => (ignoredColumns = names);
  const rows = [];
  for await (const row of readCsv(bytes, {
    columns,
    maxRows: MAX_CONTACTS,
    onIgnored,
  }))
    rows.push(row);

  const readRow = rowReader(rows, current, insurer);
  const results = [];
  for (const row of rows) {
    if (results.push(readRow(row)) % ROWS_BETWEEN_PAUSES === 0)
      await setImmediate();
  }
  const listed = results.map(({ contact }) => contact);
  const problems = [
    ...results.flatMap((result) => result.problems),
    ...directoryProblems(listed).map(({ index, field, message }) => ({
      row: rows[index]?.row,
      column: columnOf(field),
      message,
    })),
  ];
  if (problems.length > 0) {
    throw new ImportError(problems.sort((a, b) => (a.row ?? 0) - (b.row ?? 0)));
  }

  const contacts = inDisplayOrder(listed);
  const changes = compareContacts(current, contacts);
  const changed = inColumns(
    changes.changed,
    current,
    contacts,
    insurer.country,
  );
  return { contacts, version, ...changes, changed, ignoredColumns };
}

/** Applies a plan whole, unless the directory changed since it was made. Returns the counts. */
export async function applyImport(editor, { contacts, version }) {
  const { added, changed, removed, reordered } = await editContacts(
    editor,
    (_, latest) => {
      if (latest === version) return contacts;
      throw httpError(
        409,
        "The directory changed after the preview. Look at it again.",
        {
          code: "changed_since_preview",
        },
      );
    },
  );
  return {
    added: added.length,
    changed: changed.length,
    removed: removed.length,
    reordered,
  };
}
