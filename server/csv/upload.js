// Windows gives .csv files Excel's type, and curl sends a file as a form unless told otherwise.
const FILE_TYPES = [
  "text/csv",
  "application/octet-stream",
  "application/vnd.ms-excel",
  "application/x-www-form-urlencoded",
];

/** Lets the routes of a plugin take a file as their whole body, which they get as a Buffer. */
export function acceptCsv(app) {
  app.addContentTypeParser(
    FILE_TYPES,
    { parseAs: "buffer" },
    async (_request, bytes) => bytes,
  );
}

/** The same for a file too large for memory: the body is a stream, and the route limits its size. */
export function acceptCsvStream(app) {
  app.addContentTypeParser(FILE_TYPES, async (_request, stream) => stream);
}
