// The columns of a register file, and how each row becomes an entry.
import { policyLinkSchema } from "#core/claims/schemas.js";
import { findProblems } from "#core/validation.js";
import { asSeen } from "../csv/invisible.js";
import { withKeys } from "./matching.js";

const numbered = (names) =>
  names.flatMap((name) => [
    `n° ${name}`,
    `n° de ${name}`,
    `no ${name}`,
    `no de ${name}`,
    `numéro ${name}`,
    `numéro de ${name}`,
    `${name} n°`,
  ]);

export const COLUMNS = {
  policyNumber: {
    required: true,
    aliases: [
      ...["policy no", "policy id", "contract number", "contract no"],
      ...numbered(["contrat", "police"]),
    ],
    fallbacks: [["policy", "contract", "contrat", "police"]],
  },
  boatName: {
    required: true,
    aliases: ["vessel name", "nom du bateau", "nom bateau", "nom du navire"],
    fallbacks: [["boat", "vessel", "bateau", "navire"]],
  },
  holderEmail: {
    required: true,
    aliases: ["email du titulaire", "email de l'assuré", "email assuré"],
    fallbacks: [
      [
        "email",
        "email address",
        "mail",
        "courriel",
        "adresse email",
        "adresse mail",
      ],
      ["holder"],
    ],
  },
  holderName: {
    aliases: ["nom du titulaire", "nom de l'assuré", "nom assuré"],
    fallbacks: [
      ["policyholder", "titulaire"],
      ["assuré", "insured"],
      ["souscripteur"],
      ["holder"],
    ],
  },
  validFrom: {
    aliases: ["date d'effet", "début de validité", "valide du"],
    fallbacks: [["start date", "date de début", "début"]],
  },
  validUntil: {
    aliases: ["valid to", "fin de validité", "valide jusqu'au"],
    fallbacks: [["end date", "expiry date", "date de fin", "fin"]],
  },
  towingCover: {
    aliases: ["garantie remorquage"],
    fallbacks: [["towing", "remorquage"]],
  },
};

const rowSchema = {
  ...policyLinkSchema,
  properties: {
    ...policyLinkSchema.properties,
    policyNumber: {
      ...policyLinkSchema.properties.policyNumber,
      // What a spreadsheet makes of a long number, whose last digits are then lost.
      not: { pattern: "^\\d([.,]\\d+)?[Ee]\\+\\d+$" },
    },
    // A holder with no address on file is approved by an operator.
    holderEmail: {
      type: "string",
      maxLength: 254,
      pattern: "^(?:[^\\s@,;<>]+@[^\\s@,;<>]+)?$",
    },
    holderName: { type: "string", maxLength: 200 },
    towingCover: { type: "string", maxLength: 300 },
  },
};

const MESSAGES = {
  empty: { en: "This is required.", fr: "Ce champ est obligatoire." },
  maxLength: { en: "This is too long.", fr: "Ce texte est trop long." },
  not: {
    en: "A spreadsheet has shortened this number. Format the column as text and export again.",
    fr: "Un tableur a abrégé ce numéro. Mettez la colonne au format texte et exportez à nouveau.",
  },
  email: {
    en: "Give one email address, or none.",
    fr: "Indiquez une seule adresse e-mail, ou aucune.",
  },
  date: {
    en: "Write a date as 2027-01-31 or 31/01/2027, with the day before the month.",
    fr: "Écrivez une date sous la forme 31/01/2027 ou 2027-01-31.",
  },
  period: {
    en: "The cover ends before it starts.",
    fr: "La garantie finit avant de commencer.",
  },
};

const TIME = "(?:[ T]\\d\\d?:\\d\\d[\\d:.]*Z?)?$";
const YEAR_FIRST = new RegExp(
  `^(?<year>\\d{4})[-/.](?<month>\\d\\d?)[-/.](?<day>\\d\\d?)${TIME}`,
);
const DAY_FIRST = new RegExp(
  `^(?<day>\\d\\d?)[-/.](?<month>\\d\\d?)[-/.](?<year>\\d{4})${TIME}`,
);

/** A cell's date as "2027-01-31": null if the cell is empty, undefined if it is no date. */
function readDay(text) {
  if (!text) return null;
  const { year, month, day } =
    (YEAR_FIRST.exec(text) ?? DAY_FIRST.exec(text))?.groups ?? {};
  const date = new Date(Date.UTC(year, month - 1, day));
  const exists = date.getUTCMonth() === month - 1 && year >= 1900;
  return exists ? date.toISOString().slice(0, 10) : undefined;
}

/** Whether a date would be another real day if its month came first, and whether it shows that the day does. */
export function dateOrderOf(text) {
  const { day, month } = DAY_FIRST.exec(text ?? "")?.groups ?? {};
  return {
    doubtful: day <= 12 && Number(day) !== Number(month),
    dayFirst: day > 12,
  };
}

/** A row's `entry` and its `problems`, each `{ key, message }`. */
export function readRow(cells) {
  for (const key in cells) cells[key] = asSeen(cells[key]);
  const problems = findProblems(rowSchema, cells).map(({ field, keyword }) => ({
    key: field,
    message:
      MESSAGES[keyword] ??
      MESSAGES[field === "holderEmail" ? "email" : "empty"],
  }));
  const entry = {
    ...withKeys(cells),
    holderEmail: cells.holderEmail.toLowerCase(),
    holderName: cells.holderName || null,
    validFrom: readDay(cells.validFrom),
    validUntil: readDay(cells.validUntil),
    towingCover: cells.towingCover || null,
  };
  for (const key of ["validFrom", "validUntil"])
    if (entry[key] === undefined)
      problems.push({ key, message: MESSAGES.date });
  if (entry.validFrom && entry.validUntil && entry.validUntil < entry.validFrom)
    problems.push({ key: "validUntil", message: MESSAGES.period });
  return { entry, problems };
}
