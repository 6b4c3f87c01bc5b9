// Between a case's facts and the texts of the form in which an operator types them.
import { get, set } from "react-hook-form";

import { BOAT_FIELDS, caseFactsSchema } from "#core/assistance/schemas.js";
import { formatPosition } from "#core/format/index.js";
import { readPosition } from "#core/position/typedCoordinate.js";
import { findProblems } from "#core/validation.js";

import { cleanNumber } from "./typedNumber.js";

const FIELDS = Object.keys(caseFactsSchema.properties).flatMap((field) =>
  field === "boat" ? BOAT_FIELDS.map((part) => `boat.${part}`) : field,
);

// What is not a number stays a text, which the schema then refuses.
function readNumber(text) {
  const number = Number(text.replace(",", ".").replace(/\s*m$/i, ""));
  return Number.isNaN(number) ? text : number;
}

const READERS = {
  personsOnBoard: readNumber,
  "boat.lengthM": readNumber,
  callbackNumber: cleanNumber,
  position: readPosition,
};

/** The form's texts for a case, or for none. */
export function textsOf(detail, language) {
  const texts = {};
  for (const field of FIELDS)
    set(texts, field, String(get(detail, field) ?? ""));
  texts.position = detail?.position
    ? formatPosition(detail.position, { language })
    : "";
  return texts;
}

/** The texts that differ from those the form began with, by dotted field. */
export const editsOf = (texts, original) =>
  Object.fromEntries(
    FIELDS.map((field) => [field, get(texts, field)]).filter(
      ([field, text]) => text !== get(original, field),
    ),
  );

/** The texts of the form once `edits` are laid over the `original` ones. */
export function withEdits(original, edits = {}) {
  const texts = structuredClone(original);
  for (const [field, text] of Object.entries(edits)) set(texts, field, text);
  return texts;
}

/** The facts that `edits` state. An emptied field is null, which clears it. */
export function factsOf(edits) {
  const facts = {};
  for (const [field, typed] of Object.entries(edits)) {
    const text = typed.trim();
    set(facts, field, text ? (READERS[field]?.(text) ?? text) : null);
  }
  return facts;
}

/** What is wrong with `edits`, as `{ field, message }`. Only a position's problem has words of its own. */
export function problemsOf(edits) {
  const { position, ...others } = factsOf(edits);
  const problems = findProblems(caseFactsSchema, others).map(({ field }) => ({
    field,
  }));
  if (position?.cause)
    problems.push({ field: "position", message: position.message });
  return problems;
}
