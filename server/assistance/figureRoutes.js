import { LANGUAGES } from "#core/assistance/schemas.js";
import { sendCsv } from "../csv/write.js";
import { httpError } from "../web/errors.js";
import { addDays, localTime, periodQuery, readPeriod } from "../web/period.js";
import {
  arrayOf,
  file,
  integer,
  orNull,
  record,
  text,
} from "../web/replies.js";
import { exportHeader, exportRows } from "./export.js";
import { figuresFor } from "./figures.js";
import { deskRoute } from "./operatorRoutes.js";

const USUAL_DAYS = 30;
const MOST_DAYS = 731;

const counts = { type: "object", additionalProperties: integer };
const spread = record({
  count: integer,
  medianS: orNull(integer),
  p90S: orNull(integer),
});
const figures = record({
  from: text,
  to: text,
  timeZone: text,
  total: integer,
  byReason: counts,
  byOutcome: counts,
  days: arrayOf(record({ date: text, count: integer })),
  toAcknowledge: spread,
  toHelp: {
    ...spread,
    description: "Until help was sent, or the case was passed to sea rescue.",
  },
});

/** The period asked for, which is the last 30 days unless told otherwise. */
function daysOf(query, timeZone) {
  const {
    to = localTime(Date.now(), timeZone).slice(0, 10),
    from = addDays(to, 1 - USUAL_DAYS),
  } = query;
  readPeriod({ from, to }, timeZone);
  if (to >= addDays(from, MOST_DAYS))
    throw httpError(400, `from must be within ${MOST_DAYS} days of to`, {
      code: "invalid",
      field: "from",
    });
  return { from, to };
}

export function figureRoutes(app) {
  const { db } = app;
  const { timeZone } = app.insurer;
  const asking = (more) => ({
    querystring: { type: "object", properties: { ...periodQuery, ...more } },
  });

  app.get(
    "/operator/figures",
    deskRoute(
      "Cases by reason, outcome and day, and how long they waited",
      { 200: figures },
      asking(),
    ),
    async ({ query }) => figuresFor(db, daysOf(query, timeZone), timeZone),
  );

  app.get(
    "/operator/assistance.csv",
    deskRoute(
      "Cases as CSV",
      { 200: file("text/csv") },
      asking({ language: { type: "string", enum: LANGUAGES, default: "fr" } }),
    ),
    async ({ query }, reply) => {
      const locale = { language: query.language, timeZone };
      return sendCsv(reply, {
        filename: query.language === "fr" ? "dossiers.csv" : "cases.csv",
        header: exportHeader(locale),
        rows: exportRows(db, readPeriod(query, timeZone), locale),
      });
    },
  );
}
