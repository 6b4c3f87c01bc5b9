import { policyLinkSchema } from "../../core/claims/schemas.js";
import { findProblems } from "../../core/validation.js";
import { ImportError } from "../csv/errors.js";
import { readCsv } from "../csv/read.js";
import { withKeys } from "./matching.js";

const MAX_ROWS = 2_000_000;
const MAX_PROBLEMS = 50;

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

/** Yields a register file's entries in batches. Throws an ImportError that lists its faulty rows. */
export async function* readRegister(bytes, batchSize) {
  const problems = [];
  let batch = [];
  let count = 0;

  const rows = readCsv(bytes, { columns: COLUMNS, maxRows: MAX_ROWS });
  for await (const { row, cells } of rows) {
    count++;
    for (const problem of findProblems(rowSchema, cells)) {
      problems.push({ row, column: problem.field, message: explain(problem) });
    }
    if (problems.length >= MAX_PROBLEMS) break;
    if (problems.length) continue;

    const holderEmail = cells.holderEmail.toLowerCase();
    batch.push({ ...withKeys(cells), holderEmail });
    if (batch.length === batchSize) {
      yield batch;
      batch = [];
    }
  }

  if (!count) problems.push({ message: NO_POLICY });
  if (problems.length) throw new ImportError(problems);
  if (batch.length) yield batch;
}
