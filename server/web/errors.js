import { describeError } from "#core/validation.js";
import { isUnavailable } from "../db/portable.js";

/** An error that the client is told about: `{ message, ...details }` with this status. */
export const httpError = (statusCode, message, details = {}) =>
  Object.assign(new Error(message), { statusCode, details });

/** Turns Ajv's first complaint into a 400 that names the field. */
export function invalidInput([error], part) {
  const { keyword, params, message } = error;
  const field = describeError(error).field || part;
  const reasons = {
    required: "is required",
    additionalProperties: "is not a known field",
    enum: `must be one of ${params.allowedValues?.join(", ")}`,
    pattern: "is not in the expected form",
  };
  return httpError(400, `${field} ${reasons[keyword] ?? message}`, {
    code: "invalid",
    field,
  });
}

/** Answers every failure as JSON. What went wrong inside is logged and never sent. */
export function answerError(error, request, reply) {
  const { statusCode, message, details } = error;
  reply
    .type("application/json")
    .removeHeader("content-encoding")
    .header("cache-control", "no-store");
  if (details || (statusCode >= 400 && statusCode < 500)) {
    if (details?.retryAfterSeconds)
      reply.header("retry-after", details.retryAfterSeconds);
    return reply.code(statusCode).send({ ...details, message });
  }

  request.log.error(
    { err: error, route: request.routeOptions.url },
    "request failed",
  );
  if (isUnavailable(error))
    return reply.code(503).header("retry-after", 5).send({
      code: "unavailable",
      message: "The database is unavailable or full. Try again shortly.",
    });
  return reply
    .code(500)
    .send({ code: "internal", message: "The server failed. Try again." });
}
