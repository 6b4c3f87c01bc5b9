import { policyLinkSchema } from "#core/claims/schemas.js";
import { findProblems } from "#core/validation.js";
import { ImportError } from "../csv/errors.js";
import { asSeen } from "../csv/invisible.js";
import { readCsv } from "../csv/read.js";
import { withKeys } from "./matching.js";

const MAX_ROWS = 1_000_000;
const MAX_PROBLEMS = 50;
// Small enough that a request for assistance waits a few milliseconds at most behind one batch.
const BATCH_SIZE = 250;

const COLUMNS = {
  policyNumber: {
    required: true,
    aliases: [
      ...["policy", "policy no", "contract", "contract number"],
      ...["contrat", "n° de contrat", "n° contrat", "numéro de contrat"],
      ...["police", "n° de police", "n° police", "numéro de police"],
    ],
  },
  boatName: {
    required: true,
    aliases: ["boat", "vessel", "bateau", "nom du bateau", "navire"],
  },
  holderEmail: {
    required: true,
    aliases: [
      ...["email", "email address", "holder", "mail", "courriel"],
      ...["adresse email", "email du titulaire", "email de l'assuré"],
    ],
  },
};

const rowSchema = {
  ...policyLinkSchema,
  properties: {
    ...policyLinkSchema.properties,
    // A holder with no address on file is approved by an operator.
    holderEmail: {
      type: "string",
      maxLength: 254,
      pattern: "^(?:[^\\s@,;<>]+@[^\\s@,;<>]+)?$",
    },
    policyNumber: {
      ...policyLinkSchema.properties.policyNumber,
      // What a spreadsheet makes of a long number, whose last digits are then lost.
      not: { pattern: "^\\d[.,]\\d+[Ee]\\+\\d+$" },
    },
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
};

const NO_POLICY = {
  en: "The file holds no policy.",
  fr: "Le fichier ne contient aucun contrat.",
};

const explain = ({ field, keyword }) =>
  MESSAGES[keyword] ?? MESSAGES[field === "holderEmail" ? "email" : "empty"];

async function readEntries(bytes) {
  const problems = [];
  const entries = [];
  const rows = readCsv(bytes, { columns: COLUMNS, maxRows: MAX_ROWS });
  for await (const { row, cells } of rows) {
    for (const key in cells) cells[key] = asSeen(cells[key]);
    for (const problem of findProblems(rowSchema, cells)) {
      problems.push({ row, column: problem.field, message: explain(problem) });
    }
    if (problems.length >= MAX_PROBLEMS) break;
    const holderEmail = cells.holderEmail.toLowerCase();
    entries.push({ ...withKeys(cells), holderEmail });
  }
  if (!entries.length) problems.push({ message: NO_POLICY });
  if (problems.length) throw new ImportError(problems);
  return entries;
}

/**
 * Runs in a worker thread. Returns a register file's `problems`, or its entries
 * as `batches` of JSON, which cross to the main thread without stalling it.
 */
export default async function readRegister(bytes) {
  try {
    const entries = await readEntries(Buffer.from(bytes));
    // In the index's order, a batch writes a few of its pages and not hundreds.
    entries.sort((a, b) => (a.numberKey < b.numberKey ? -1 : 1));
    const batches = [];
    for (let start = 0; start < entries.length; start += BATCH_SIZE) {
      batches.push(JSON.stringify(entries.slice(start, start + BATCH_SIZE)));
    }
    return { batches };
  } catch (error) {
    if (error instanceof ImportError) return { problems: error.problems };
    throw error;
  }
}
