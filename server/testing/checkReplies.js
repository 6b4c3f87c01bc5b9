import { createAjv } from "#core/validation.js";
import { httpError } from "../web/errors.js";

const ajv = createAjv({ strict: false, validateSchema: false });

function faultOf(responses, status, payload) {
  if (!responses[status]) return `the schema has no ${status}`;
  if (responses[status].content || !payload) return null;
  const validate = ajv.compile(responses[status]);
  if (validate(JSON.parse(payload))) return null;
  return JSON.stringify(validate.errors.slice(0, 3));
}

/** Turns a successful answer that its route's schema does not describe into a 500 that says why. */
export function checkReplies(app) {
  app.addHook("onSend", async ({ method, routeOptions }, reply, payload) => {
    const responses = routeOptions.schema?.response;
    const fault =
      responses &&
      reply.statusCode < 300 &&
      faultOf(responses, reply.statusCode, payload);
    if (fault)
      throw httpError(
        500,
        `${method} ${routeOptions.url} answered outside its schema: ${fault}`,
      );
    return payload;
  });
}
