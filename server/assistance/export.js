// Cases as the rows of a spreadsheet.

import { setImmediate as nextTurn } from "node:timers/promises";
import { providerOf } from "#core/assistance/helpSent.js";
import { paginate } from "../web/paging.js";
import { localTime } from "../web/period.js";
import { fromRow } from "./record.js";

// Few enough that a request for help waits only a few milliseconds for its turn.
const ROWS_AT_ONCE = 20;

// Each is `[English, French]`.
const WORDS = {
  breakdown: ["Breakdown", "Panne"],
  grounding: ["Grounding", "Échouement"],
  towing: ["Towing", "Remorquage"],
  medical: ["Medical", "Médical"],
  other: ["Other", "Autre"],
  towed: ["Towed in", "Remorqué"],
  repaired: ["Repaired on the spot", "Dépanné sur place"],
  self_recovered: ["Got going alone", "Reparti seul"],
  advised: ["Advice was enough", "Conseil suffisant"],
  sea_rescue: ["Sea rescue took over", "Pris par les secours"],
  false_alarm: ["False alarm", "Fausse alerte"],
  duplicate: ["Duplicate", "Doublon"],
  no_contact: ["Could not be reached", "Injoignable"],
  server: ["App", "Application"],
  sms: ["SMS", "SMS"],
  desk: ["By hand", "Saisie manuelle"],
};

// A spreadsheet would take 0639980001 for a number and drop its zero. It leaves 06.39.98.00.01 alone.
const withDots = (number) =>
  /^\d/.test(number) ? number.match(/\d\d?/g).join(".") : number;

// Each is `[English, French, cell]`. A time is given with its zone in the heading.
const COLUMNS = [
  ["Reference", "Référence", (each) => each.reference],
  [
    "Received (zone)",
    "Reçu le (zone)",
    (each, { time }) => time(each.receivedAt),
  ],
  ["Came by", "Canal", (each, { word }) => word(each.channel)],
  ["Reason", "Motif", (each, { word }) => word(each.reason)],
  ["Boat", "Bateau", (each) => each.boat?.name],
  ["Policy", "Contrat", (each) => each.policyNumber],
  ["Caller", "Appelant", (each) => each.callerName],
  [
    "Call-back number",
    "Numéro de rappel",
    (each) => withDots(each.callbackNumber),
  ],
  ["People on board", "Personnes à bord", (each) => each.personsOnBoard],
  ["Latitude", "Latitude", (each) => each.lat ?? each.position?.lat],
  ["Longitude", "Longitude", (each) => each.lon ?? each.position?.lon],
  ["Note", "Note", (each) => each.note],
  ["Operator", "Opérateur", (each) => each.owner],
  [
    "Seconds to acknowledge",
    "Secondes avant prise en charge",
    (each) => each.secondsToSeen,
  ],
  [
    "Seconds to help",
    "Secondes avant envoi de l’aide",
    (each) => each.secondsToHelp,
  ],
  ["Provider", "Prestataire", ({ dispatch }) => providerOf(dispatch)],
  [
    "Cancelled (zone)",
    "Annulé le (zone)",
    (each, { time }) => time(each.cancelledAt),
  ],
  ["Closed (zone)", "Clos le (zone)", (each, { time }) => time(each.closedAt)],
  ["Outcome", "Issue", (each, { word }) => word(each.outcome)],
  ["Id", "Identifiant", (each) => each.id],
];

const inLanguage = (pair, language) => pair[language === "fr" ? 1 : 0];

export const exportHeader = ({ language, timeZone }) =>
  COLUMNS.map((column) =>
    inLanguage(column, language).replace("zone", timeZone),
  );

/** The cases received in a period, oldest first. */
export async function* exportRows(db, { start, end }, { language, timeZone }) {
  const formats = {
    time: (time) => time && localTime(time, timeZone),
    word: (code) => code && inLanguage(WORDS[code], language),
  };
  const inPeriod = db
    .selectFrom("cases")
    .select(["id", "receivedAt", "userId", "state"])
    .where("receivedAt", "<", end);
  let cursor = null;
  do {
    // Given two lower bounds, SQLite may start from the earlier one on every page.
    const select = cursor
      ? inPeriod
      : inPeriod.where("receivedAt", ">=", start);
    const page = await paginate(select, {
      by: ["receivedAt", "id"],
      cursor,
      limit: ROWS_AT_ONCE,
    });
    for (const record of page.items.map(fromRow))
      yield COLUMNS.map(([, , cell]) => cell(record, formats) ?? "");
    cursor = page.next;
    await nextTurn();
  } while (cursor);
}
