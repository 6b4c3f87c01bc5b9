import Ajv from "ajv";
import addFormats from "ajv-formats";

/**
 * The Ajv set-up of forms and server alike. It never coerces: that would turn
 * `lat: null` into 0, a call for help from the equator.
 */
export function createAjv(options) {
  const ajv = new Ajv({ allErrors: true, allowUnionTypes: true, ...options });
  addFormats(ajv, ["date-time", "date", "email", "uuid", "uri"]);
  return ajv;
}

/** One of Ajv's errors as `{ field, keyword, limit, message }`; a nested field is dotted. */
export function describeError({ instancePath, keyword, params, message }) {
  const named = params.missingProperty ?? params.additionalProperty;
  const field = [...instancePath.split("/").slice(1), named]
    .filter(Boolean)
    .join(".");
  return { field, keyword, limit: params.limit, message };
}

let ajv;

/** What is wrong with `value`, as `describeError` lists it; empty when it fits the schema. */
export function findProblems(schema, value) {
  // Checking our own schemas against JSON Schema's would take a phone longer than the form itself.
  ajv ??= createAjv({ meta: false, validateSchema: false });
  // Ajv keeps what it compiled for each schema object.
  const validate = ajv.compile(schema);
  return validate(value) ? [] : validate.errors.map(describeError);
}
