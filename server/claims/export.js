import { recordAudit } from "../audit/trail.js";
import { sendCsv } from "../csv/write.js";
import { paginate } from "../web/paging.js";
import { localTime, periodQuery, readPeriod } from "../web/period.js";
import { file } from "../web/replies.js";
import { toClaims } from "./queries.js";

const PAGE = 200;

const WORDS = {
  collision: ["Collision", "Abordage"],
  grounding: ["Grounding", "Échouement"],
  storm: ["Storm", "Tempête"],
  theft: ["Theft", "Vol"],
  fire: ["Fire", "Incendie"],
  other: ["Other", "Autre"],
  submitted: ["New", "Nouveau"],
  received: ["Received", "Reçu"],
  in_review: ["In review", "En cours d’examen"],
  closed: ["Closed", "Clos"],
  true: ["Yes", "Oui"],
  false: ["No", "Non"],
};

function columnsIn(language, timeZone) {
  const pick = ([en, fr]) => (language === "fr" ? fr : en);
  const inWords = (field) => (claim) => pick(WORDS[claim[field]]);
  const inZone = (field) => (claim) => localTime(claim[field], timeZone);
  const onTheSpot = ({ occurredAt, utcOffsetMinutes }) =>
    utcOffsetMinutes === null
      ? null
      : localTime(Date.parse(occurredAt) + utcOffsetMinutes * 60_000, "UTC");
  return [
    ["Reference", "Référence", "reference"],
    [
      `Submitted (${timeZone})`,
      `Déclaré le (${timeZone})`,
      inZone("createdAt"),
    ],
    ["Status", "Statut", inWords("status")],
    ["Policy number", "N° de contrat", "policyNumber"],
    ["Boat", "Bateau", "boatName"],
    ["Email", "E-mail", "email"],
    ["Type", "Type", inWords("type")],
    [
      `Happened (${timeZone})`,
      `Survenu le (${timeZone})`,
      inZone("occurredAt"),
    ],
    ["Happened (customer’s time)", "Survenu le (heure du client)", onTheSpot],
    ["Latitude", "Latitude", "lat"],
    ["Longitude", "Longitude", "lon"],
    ["Third party", "Tiers", inWords("thirdParty")],
    ["Third party’s details", "Coordonnées du tiers", "thirdPartyInfo"],
    ["Photos", "Photos", ({ photoIds }) => photoIds.length],
    ["Description", "Description", "description"],
  ].map(([en, fr, cell]) => ({
    name: pick([en, fr]),
    cell: typeof cell === "string" ? (claim) => claim[cell] : cell,
  }));
}

async function* rowsOf(db, { start, end }, columns) {
  const select = db
    .selectFrom("claims")
    .selectAll()
    .where("createdAt", ">=", start)
    .where("createdAt", "<", end);
  let cursor;
  do {
    const page = await paginate(select, {
      by: ["createdAt", "id"],
      cursor,
      limit: PAGE,
    });
    for (const claim of await toClaims(db, page.items))
      yield columns.map(({ cell }) => cell(claim));
    cursor = page.next;
  } while (cursor);
}

export default async function exportRoute(app) {
  const { db, insurer } = app;
  app.get(
    "/operator/claims.csv",
    {
      config: { access: "operator" },
      schema: {
        summary: "The claims submitted in a period, for a French spreadsheet",
        tags: ["Operators"],
        querystring: {
          type: "object",
          properties: {
            ...periodQuery,
            language: { enum: ["fr", "en"], default: "fr" },
          },
        },
        response: { 200: file("text/csv") },
      },
    },
    async ({ query, user }, reply) => {
      const period = readPeriod(query, insurer.timeZone);
      const columns = columnsIn(query.language, insurer.timeZone);
      await recordAudit(db, {
        actor: user.email,
        action: "claims.exported",
        subject: "claims",
        detail: { from: query.from, to: query.to },
      });
      return sendCsv(reply, {
        filename: "claims.csv",
        header: columns.map(({ name }) => name),
        rows: rowsOf(db, period, columns),
      });
    },
  );
}
