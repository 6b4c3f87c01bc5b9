import { STORED_NUMBER } from "../phone/numbers.js";
import { findProblems } from "../validation.js";
import { LATER_FIELDS, findDesk } from "./contacts.js";
import { contactSchema } from "./schemas.js";

// An installed app must keep getting new numbers from a later server, with its new fields and choices.
const lenient = JSON.parse(JSON.stringify(contactSchema), (key, value) =>
  ["additionalProperties", "enum", "maxLength", "maxItems"].includes(key)
    ? undefined
    : value,
);
const number = { type: ["string", "null"], pattern: STORED_NUMBER.source };
const listSchema = {
  type: "array",
  items: {
    ...lenient,
    required: lenient.required.filter((field) => !(field in LATER_FIELDS)),
    properties: { ...lenient.properties, phone: number, secondPhone: number },
  },
};

/** Whether what a server sent is a whole directory, fit to replace the one on a phone. */
export const isUsableDirectory = (items) =>
  findProblems(listSchema, items).length === 0 &&
  new Set(items.map(({ id }) => id)).size === items.length &&
  Boolean(findDesk(items)?.phone?.startsWith("+"));

/** The number for `ASSIST` texts in a server's answer, or null if it gives none that can be used. */
export const smsNumberIn = ({ smsNumber }) =>
  typeof smsNumber === "string" && STORED_NUMBER.test(smsNumber)
    ? smsNumber
    : null;
