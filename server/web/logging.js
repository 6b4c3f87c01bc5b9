import { LogController } from "fastify";

// An error's message can quote anything: a URL, a query's values, a recipient.
const SENSITIVE = /\?\S+|[^\s@]{1,64}@\S+|-?\d{1,3}\.\d+|\b\d{6}\b|[\w-]{32,}/g;
const masked = (text) => String(text).slice(0, 500).replace(SENSITIVE, "[…]");

const describeError = (error) => ({
  type: error?.name,
  code: error?.code,
  message: masked(error?.message ?? error),
  stack: error?.stack
    ?.split("\n")
    .filter((line) => /^\s+at /.test(line))
    .join("\n"),
});

const QUIET_BUDGETS = ["bulk", "pages"];

/** One line a request, with the route's pattern. URLs carry positions, so none is logged. */
class PatternsOnly extends LogController {
  isLogDisabled() {
    return true;
  }

  requestCompleted(_error, request, reply) {
    const { url, config } = request.routeOptions;
    // Tiles, files and polling would drown the rest.
    const level =
      QUIET_BUDGETS.includes(config?.budget) && reply.statusCode < 400
        ? "debug"
        : "info";
    request.log[level]({
      method: request.method,
      route: url ?? null,
      status: reply.statusCode,
      ms: Math.round(reply.elapsedTime),
    });
  }

  headersAlreadySent(_error, request) {
    request.log.warn({ route: request.routeOptions.url }, "reply sent twice");
  }
}

/** Fastify's options for logs that hold no token, code or position. */
export const loggingOptions = (level, stream) => ({
  logController: new PatternsOnly(),
  logger: {
    level,
    stream,
    base: null,
    serializers: { err: describeError, req: ({ method }) => ({ method }) },
    hooks: {
      // Given an error alone, pino would repeat its message unmasked.
      logMethod(args, log) {
        const isBareError =
          args.length === 1 && (args[0] instanceof Error || args[0]?.err);
        log.apply(this, isBareError ? [args[0], "error"] : args);
      },
    },
  },
});
