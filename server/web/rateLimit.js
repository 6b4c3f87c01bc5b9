import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { httpError } from "./errors.js";

// Counted apart, so that nothing else an address does can use up its calls for help.
const BUDGETS = { help: 1, general: 1, bulk: 10 };
const ADDRESSES_REMEMBERED = 50_000;

/** The client's address, seen through trusted proxies. An IPv6 /64 counts as one. */
export const clientAddress = (request) => normalizeIP(request.ip ?? "");

export const tooMany = (code, retryAfterSeconds) =>
  httpError(429, `Too many requests. Try again in ${retryAfterSeconds} s.`, {
    code,
    retryAfterSeconds,
  });

/** Limits each client address, in the budget that the route's `config.budget` names. */
export async function limitRates(app) {
  await app.register(rateLimit, { global: false, keyGenerator: clientAddress });
  const limiters = {};
  for (const [budget, factor] of Object.entries(BUDGETS))
    limiters[budget] = app.createRateLimit({
      max: app.config.rateLimitPerMinute * factor,
      timeWindow: 60_000,
      cache: ADDRESSES_REMEMBERED,
    });

  app.addHook("onRoute", (route) => {
    // A whole desk sits behind one address.
    if (route.url.startsWith("/operator/"))
      route.config = { budget: "bulk", ...route.config };
  });
  let warned = false;
  app.addHook("onRequest", async (request) => {
    if (!warned && request.headers["x-forwarded-for"] && !request.ips?.[1]) {
      warned = true;
      request.log.warn(
        "X-Forwarded-For is ignored. If a proxy sent it, name that proxy in TRUST_PROXY.",
      );
    }
    const { budget = "general" } = request.routeOptions.config;
    const { isExceeded, ttlInSeconds } = await limiters[budget](request);
    if (isExceeded) throw tooMany("rate_limited", ttlInSeconds);
  });
}
