// The words in which a route describes its answer, in `schema.response`.

export const text = { type: "string" };
export const time = { type: "string", format: "date-time" };
export const number = { type: "number" };
export const integer = { type: "integer" };
export const flag = { type: "boolean" };
export const oneOf = (values) => ({ type: "string", enum: values });
export const arrayOf = (items) => ({ type: "array", items });
export const orNull = (schema) => ({ anyOf: [schema, { type: "null" }] });

/** An object that has all of `always`, any of `sometimes`, and nothing else. */
export const record = (always, sometimes = {}) => ({
  type: "object",
  required: Object.keys(always),
  properties: { ...always, ...sometimes },
  additionalProperties: false,
});

/** `{ items }`, with any further fields. */
export const listOf = (item, more) => record({ items: arrayOf(item), ...more });

/** `{ items, next }`, as `paginate` gives it. */
export const pageOf = (item, more) =>
  listOf(item, { next: orNull(text), ...more });

/** An answer with no body, such as a 204. */
export const nothing = { type: "null", description: "No content" };

/** An answer that is not JSON, such as `file("image/png")`. */
export const file = (...mediaTypes) => ({
  description: mediaTypes.join(" or "),
  content: Object.fromEntries(
    mediaTypes.map((type) => [
      type,
      { schema: { type: "string", format: "binary" } },
    ]),
  ),
});

/** What every route answers when it fails. */
export const failure = {
  description: "A refusal or a failure",
  type: "object",
  required: ["message"],
  properties: { message: text, code: text, field: text },
};

/**
 * Fastify's serializer compiler. Its own would bend an answer to fit the schema, and so send an
 * unknown latitude as 0. Answers go out as they are, and the tests hold each one to its schema.
 */
export const compileSerializer = () => JSON.stringify;
