import { stringify } from "csv-stringify/sync";

import { guard } from "./formulas.js";

/** A CSV file that Excel opens with its accents intact, and in which no text is a formula. */
export const writeCsv = (headers, rows, { separator = ";" } = {}) =>
  stringify([headers, ...rows], {
    bom: true,
    delimiter: separator,
    record_delimiter: "windows",
    quoted_match: /[,;\t\r\n]/,
    cast: { string: guard },
  });
