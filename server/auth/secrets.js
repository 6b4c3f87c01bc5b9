import { hash, randomBytes } from "node:crypto";

const SECRET = /^[\w-]{32,128}$/;

export const newSecret = () => randomBytes(32).toString("base64url");

/** What the database keeps in place of a secret. */
export const digest = (text) => hash("sha256", text, "base64url");

/** The id that a token or an installation's secret stands for, or null if it cannot be one. */
export const idOfSecret = (secret) =>
  typeof secret === "string" && SECRET.test(secret) ? digest(secret) : null;
