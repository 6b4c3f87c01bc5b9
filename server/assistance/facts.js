// The facts of a case, which a phone, an SMS or an operator may give and change.
// They are handled as one flat list, with the boat's as "boat.name" and so on.

import { BOAT_FIELDS } from "#core/assistance/schemas.js";
import { dialledNumber } from "#core/phone/numbers.js";

const PLAIN_FIELDS = [
  "reason",
  "personsOnBoard",
  "note",
  "situation",
  "policyNumber",
  "callbackNumber",
  "callerName",
  "language",
];
const MOST_REMEMBERED = 8;
// From each of the boat's flat names to its field.
const BOAT_FACTS = new Map(
  BOAT_FIELDS.map((field) => [`boat.${field}`, field]),
);

function factsWhere(source, isWanted) {
  const facts = {};
  const take = (name, value) => {
    if (isWanted(value)) facts[name] = value === "" ? null : value;
  };
  for (const field of PLAIN_FIELDS) take(field, source[field]);
  if (source.boat)
    BOAT_FACTS.forEach((field, name) => take(name, source.boat[field]));
  if (facts.callbackNumber)
    facts.callbackNumber = dialledNumber(facts.callbackNumber);
  return facts;
}

/** The facts that `source` mentions, flat. An empty one is null. */
export const flatFacts = (source) =>
  factsWhere(source, (value) => value !== undefined);

/** The same without the empty ones. */
export const knownFacts = (source) =>
  factsWhere(source, (value) => value != null && value !== "");

/** The latest few of `list` and `more`, each once. */
export const remember = (list, ...more) =>
  [...new Set([...list, ...more])].filter(Boolean).slice(-MOST_REMEMBERED);

/** A boat holds only what is known of it, and is null when that is nothing. */
function boatWith(boat, field, value) {
  if (value !== null) return { ...boat, [field]: value };
  const { [field]: _removed, ...rest } = boat;
  return Object.keys(rest).length > 0 ? rest : null;
}

function setFact(record, name, value) {
  if (BOAT_FACTS.has(name)) {
    record.boat = boatWith(record.boat, BOAT_FACTS.get(name), value);
    return;
  }
  if (name === "callbackNumber")
    record.otherNumbers = remember(record.otherNumbers, record.callbackNumber);
  record[name] = name === "note" ? (value ?? "") : value;
}

/** Gives `record` these flat facts, and returns what that changed: `{ name: { from, to } }`. */
export function setFacts(record, facts) {
  const before = flatFacts(record);
  const changes = {};
  for (const [name, to] of Object.entries(facts)) {
    const from = before[name] ?? null;
    if (from === to) continue;
    setFact(record, name, to);
    changes[name] = { from, to };
  }
  return changes;
}

/** Keeps both versions in the history, and says whether there was any change to keep. */
export function logChanges(edit, actor, changes) {
  if (Object.keys(changes).length === 0) return false;
  edit.log(actor, "changed", { changes });
  return true;
}

/** Notes a danger that only an operator can clear, whatever the boat says next. */
export function reportDanger(record, danger) {
  record.reportedDangers = remember(record.reportedDangers, danger);
}

export function clearDanger(record, danger) {
  record.reportedDangers = record.reportedDangers.filter(
    (each) => each !== danger,
  );
}
