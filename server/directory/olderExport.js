// An export says in each row which version of the directory it is, so that importing it later
// cannot silently undo what a colleague did meanwhile.
import { latestEdits } from "./history.js";

export const EXPORT_COLUMN = { name: "export" };

/** A version as letters and digits, which a spreadsheet takes for neither a date nor a number. */
export const exportMark = (version) => `v${Date.parse(version)}`;

/** The contacts that a file would change, though they were edited after its export: `[{ id, title, actor, at }]`. */
export async function editsUndone(db, rows, { added, changed, removed }) {
  const versions = rows.flatMap(
    ({ cells }) => /^v(\d{13})$/i.exec(cells[EXPORT_COLUMN.name])?.[1] ?? [],
  );
  if (versions.length === 0) return [];
  // A file may be pasted together from several exports.
  const exported = Math.min(...versions);
  const touched = [...added, ...changed, ...removed];
  const edits = await latestEdits(
    db,
    touched.map(({ id }) => id),
  );
  return touched.flatMap(({ id, title }) => {
    const { actor, at, detail } = edits.get(id) ?? {};
    return Date.parse(detail?.version) > exported
      ? [{ id, title, actor, at }]
      : [];
  });
}
