import { createAjv } from "#core/validation.js";
import { invalidInput } from "./errors.js";

// The first fault is enough, and listing all of a large body's would cost more than reading it.
const options = { allErrors: false, useDefaults: true };
const exact = createAjv(options);
// A URL holds only text, so its numbers have to be converted. A body's never are.
const converting = createAjv({ ...options, coerceTypes: "array" });

/** Fastify's validator compiler, on the Ajv set-up that the forms use. */
export const compileValidator = ({ schema, httpPart }) =>
  (httpPart === "body" ? exact : converting).compile(schema);

/** A function that refuses a value as a route would refuse its body. */
export function checkBody(schema) {
  const validate = exact.compile(schema);
  return (value) => {
    if (!validate(value)) throw invalidInput(validate.errors, "body");
  };
}
