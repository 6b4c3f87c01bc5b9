import { httpError } from "../web/errors.js";
import { flag, oneOf, record } from "../web/replies.js";

// Anyone may ask, so asking must not keep the disk busy.
const PROBE_INTERVAL_MS = 250;

export default async function healthRoutes(app) {
  let probe;
  let probedAt = -Infinity;
  // A write, because a full disk or a read-only replica still answers reads.
  const write = () => {
    const value = new Date().toISOString();
    return app.db
      .insertInto("facts")
      .values({ name: "healthCheckedAt", value })
      .onConflict((conflict) => conflict.column("name").doUpdateSet({ value }))
      .execute();
  };

  app.get(
    "/health",
    {
      config: { access: "public", budget: "bulk" },
      schema: {
        tags: ["Service"],
        summary: "200 while the server can store a request, else 503",
        response: { 200: record({ status: oneOf(["ok"]), demo: flag }) },
      },
    },
    async (_request, reply) => {
      if (!app.bus.connected)
        throw httpError(503, "The database is unavailable.", {
          code: "unavailable",
        });
      if (performance.now() - probedAt > PROBE_INTERVAL_MS)
        [probe, probedAt] = [write(), performance.now()];
      await probe;
      reply.header("cache-control", "no-store");
      return { status: "ok", demo: app.config.demo };
    },
  );
}
