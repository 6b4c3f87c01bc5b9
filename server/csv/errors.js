const SHOWN = 100;

function lineOf({ row, column, message }) {
  const place = [row && `row ${row}`, column && `column ${column}`]
    .filter(Boolean)
    .join(", ");
  return place
    ? `${place[0].toUpperCase()}${place.slice(1)}: ${message.en}`
    : message.en;
}

/**
 * A file that cannot be imported. Each problem is `{ row, column, message: { fr, en } }`, with no
 * row or column when it concerns the whole file.
 */
export class ImportError extends Error {
  statusCode = 400;
  code = "invalid_file";

  constructor(problems) {
    const shown = problems.slice(0, SHOWN);
    const more = problems.length - shown.length;
    super(
      [...shown.map(lineOf), ...(more ? [`And ${more} more.`] : [])].join("\n"),
    );
    this.problems = shown;
    this.details = { code: this.code, problems: shown, more };
  }
}

/** An ImportError with one problem. */
export const fileError = (place, en, fr) =>
  new ImportError([{ ...place, message: { fr, en } }]);
