import { createAjv } from "#core/validation.js";

// The first fault is enough, and listing all of a large body's would cost more than reading it.
const options = { allErrors: false, useDefaults: true };
const exact = createAjv(options);
// A URL holds only text, so its numbers have to be converted. A body's never are.
const converting = createAjv({ ...options, coerceTypes: "array" });

/** Fastify's validator compiler, on the Ajv set-up that the forms use. */
export const compileValidator = ({ schema, httpPart }) =>
  (httpPart === "body" ? exact : converting).compile(schema);
