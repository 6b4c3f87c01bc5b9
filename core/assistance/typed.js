// From what a boater types to what the schemas describe. Empty fields are left out.

// Numbers copied from a contacts app carry invisible direction marks and special hyphens.
const clean = (text = "") =>
  text
    .replace(/[\u200b\u200e\u200f\u202a-\u202e]/g, "")
    .replace(/[\u2010-\u2015]/g, "-")
    .trim();

const withoutSeparators = (text) => clean(text).replace(/[\s.-]/g, "");

/** A number with either decimal mark. Anything else stays text, which the schema then refuses. */
const number = (text) =>
  /^\d+([.,]\d+)?$/.test(text) ? Number(text.replace(",", ".")) : text;

const filled = (record) =>
  Object.fromEntries(
    Object.entries(record).filter(([, value]) => value !== ""),
  );

/** The request form's texts as `requestFormSchema` describes them. */
export const readRequestForm = (typed) => ({
  ...filled({
    reason: clean(typed.reason),
    situation: clean(typed.situation),
    personsOnBoard: number(clean(typed.personsOnBoard)),
    callbackNumber: clean(typed.callbackNumber),
  }),
  note: typed.note?.trim() ?? "",
});

/** The boat card's texts as `boatCardSchema` describes them. */
export const readBoatCard = (typed) =>
  filled({
    name: clean(typed.name),
    type: clean(typed.type),
    lengthM: number(clean(typed.lengthM).replace(/(\d)\s*m$/i, "$1")),
    colour: clean(typed.colour),
    mmsi: withoutSeparators(typed.mmsi),
    callSign: withoutSeparators(typed.callSign).toUpperCase(),
    usualCrew: number(clean(typed.usualCrew)),
    callbackNumber: clean(typed.callbackNumber),
    policyNumber: clean(typed.policyNumber),
  });
