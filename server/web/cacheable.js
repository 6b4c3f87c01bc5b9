import compress from "@fastify/compress";
import etag from "@fastify/etag";

/**
 * Adds `routes(scope)` for data that phones keep a copy of: the answers are compressed and carry
 * an ETag, and a client that already has one gets 304.
 */
export const addCacheable = (app, routes) =>
  app.register(async (scope) => {
    await scope.register(etag, { weak: true });
    await scope.register(compress, {
      encodings: ["gzip"],
      globalDecompression: false,
    });
    scope.addHook("onRequest", async (_request, reply) => {
      reply.header("cache-control", "no-cache");
    });
    await routes(scope);
  });
