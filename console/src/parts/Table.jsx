import { useSteadyRows } from "./useSteadyRows.js";

/** `columns` are `{ header, cell(row) }`. With no rows it shows `empty`. */
export function Table({
  label,
  columns,
  rows,
  rowKey = (row) => row.id,
  empty,
}) {
  const steady = useSteadyRows(rows, rowKey);
  if (steady.rows.length === 0) return empty;
  return (
    // Focusable, so that a keyboard can scroll a table wider than the window.
    <div className="table" role="region" aria-label={label} tabIndex={0}>
      <table>
        <thead>
          <tr>
            {columns.map(({ header }) => (
              <th key={header} scope="col">
                {header}
              </th>
            ))}
          </tr>
        </thead>
        <tbody {...steady.listProps}>
          {steady.rows.map((row) => (
            <tr key={rowKey(row)} inert={steady.hasLeft(row)}>
              {columns.map(({ header, cell }) => (
                <td key={header} data-header={header}>
                  <div>{cell(row)}</div>
                </td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </div>
  );
}
