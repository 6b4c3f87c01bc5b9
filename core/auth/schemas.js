// Spaces around the address are allowed, because keyboards and pasting add them.
// The characters that mail headers treat as syntax are not.
const PART = '[^\\s@<>()\\[\\],;:"\\\\\\u0000-\\u001f]+';
const EMAIL = `^\\s*${PART}@${PART}\\.${PART}\\s*$`;
const MAX_EMAIL_LENGTH = 254;

const email = { type: "string", maxLength: MAX_EMAIL_LENGTH, pattern: EMAIL };

export const codeRequestSchema = {
  type: "object",
  required: ["email"],
  properties: { email, language: { enum: ["fr", "en"] } },
};

export const codeAnswerSchema = {
  type: "object",
  required: ["email", "code"],
  properties: {
    email,
    code: { type: "string", maxLength: 20, pattern: "^\\s*(\\d\\s*){6}$" },
  },
};

/** Whether the sign-in forms would accept this address. */
export const isEmail = (text) =>
  text.length <= MAX_EMAIL_LENGTH && new RegExp(EMAIL).test(text);

/** The one spelling under which an address is stored and compared. */
export const normaliseEmail = (text) => text.trim().toLowerCase();

/** How long a sign-in code works. */
export const CODE_MINUTES = 10;
