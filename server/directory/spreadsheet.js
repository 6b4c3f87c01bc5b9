import { isDeepStrictEqual } from "node:util";

import {
  cleanEditedContact,
  directoryProblems,
} from "#core/directory/checks.js";
import {
  CLAIMS_SERVICE_ID,
  findClaimsService,
  inDisplayOrder,
} from "#core/directory/contacts.js";
import {
  languagesLeftBehind,
  summariseSchedule,
} from "#core/directory/openingText.js";
import { MAX_CONTACTS } from "#core/directory/schemas.js";
import { ImportError } from "../csv/errors.js";
import { readCsv } from "../csv/read.js";
import { writeCsv } from "../csv/write.js";
import { httpError } from "../web/errors.js";
import { compareContacts } from "./changes.js";
import {
  COLUMNS,
  POSITION_COLUMN,
  columnOf,
  fromCells,
  toCells,
} from "./columns.js";
import { editContacts, readContacts, rulesOf } from "./contacts.js";
import { formerHours, removedContactIds } from "./history.js";
import { EXPORT_COLUMN, editsUndone, exportMark } from "./olderExport.js";
import { mapWithPauses } from "./pauses.js";
import { idsOfRows } from "./rowIds.js";

export const MAX_FILE_BYTES = 8 * 1024 * 1024;

const NAMES = COLUMNS.map(({ name }) => name);
const columns = Object.fromEntries(
  [...COLUMNS, POSITION_COLUMN, EXPORT_COLUMN].map((column) => [
    column.name,
    column,
  ]),
);

/** The directory as a CSV file, which imports back unchanged. */
export async function exportContacts({ db, insurer }, separator) {
  const { version, items } = await readContacts(db);
  const rows = await mapWithPauses(items, (contact) => [
    ...Object.values(toCells(contact, insurer.country)),
    exportMark(version),
  ]);
  return writeCsv([...NAMES, EXPORT_COLUMN.name], rows, { separator });
}

const NO_SUCH_COLUMN = {
  fr: "Le fichier n’a pas cette colonne, dont ce contact a besoin.",
  en: "The file lacks this column, which this contact needs.",
};

function rowReader(current, insurer) {
  const known = new Map(current.map((contact) => [contact.id, contact]));
  return ({ id, row, cells }) => {
    // A column that the file lacks keeps its present value.
    const partial = NAMES.some((name) => !(name in cells));
    const kept =
      partial && known.has(id) && toCells(known.get(id), insurer.country);
    const feedsClaims =
      id === CLAIMS_SERVICE_ID && !known.has(id) && !findClaimsService(current);
    const read = fromCells(
      { claims_service: feedsClaims ? "yes" : "", ...kept, ...cells, id },
      insurer.country,
    );
    const { contact, problems } = cleanEditedContact(
      read.input,
      rulesOf(insurer),
    );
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

/** Rewrites the written hours that went with another schedule than the file's, now or before an earlier import. */
async function rewriteHoursLeftBehind(db, listed, current) {
  const known = new Map(current.map((contact) => [contact.id, contact]));
  const hoursOf = ({ schedule, hoursText }) => ({ schedule, hoursText });
  const changed = listed.filter(
    (contact) =>
      known.has(contact.id) &&
      !isDeepStrictEqual(hoursOf(contact), hoursOf(known.get(contact.id))),
  );
  const former = await formerHours(
    db,
    changed.map(({ id }) => id),
  );
  for (const contact of changed)
    for (const before of [known.get(contact.id), ...former.get(contact.id)])
      for (const language of languagesLeftBehind(before, contact))
        contact.hoursText[language] = summariseSchedule(
          contact.schedule,
          language,
        );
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
 * that they would replace, what would change, the later edits that it `undoes`, and the `ignoredColumns`. Throws an ImportError.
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

  const ids = await idsOfRows(rows, {
    current,
    removedIds: await removedContactIds(db),
    country: insurer.country,
  });
  const results = await mapWithPauses(
    rows.map((row, index) => ({ ...row, id: ids[index] })),
    rowReader(current, insurer),
  );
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

  await rewriteHoursLeftBehind(db, listed, current);
  const contacts = inDisplayOrder(listed);
  const changes = compareContacts(current, contacts);
  const changed = inColumns(
    changes.changed,
    current,
    contacts,
    insurer.country,
  );
  const undoes = await editsUndone(db, rows, changes);
  return { contacts, version, ...changes, changed, undoes, ignoredColumns };
}

/**
 * Applies a plan whole, unless the directory changed since it was made. One that undoes later
 * edits needs `overwrite`. Returns the counts.
 */
export async function applyImport(
  editor,
  { contacts, version, undoes },
  { overwrite } = {},
) {
  const { added, changed, removed, reordered } = await editContacts(
    editor,
    (_, latest) => {
      if (latest !== version)
        throw httpError(
          409,
          "The directory changed after the preview. Look at it again.",
          { code: "changed_since_preview" },
        );
      if (undoes.length > 0 && !overwrite)
        throw httpError(
          409,
          `This file was exported before the latest edit of ${undoes
            .map(({ id }) => id)
            .slice(0, 10)
            .join(", ")}. Export again, or choose to overwrite.`,
          { code: "older_export" },
        );
      return contacts;
    },
  );
  return {
    added: added.length,
    changed: changed.length,
    removed: removed.length,
    reordered,
  };
}
