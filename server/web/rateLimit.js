import { extname } from "node:path";
import rateLimit, { normalizeIP } from "@fastify/rate-limit";
import { idOfSecret } from "../auth/secrets.js";
import { httpError } from "./errors.js";

// Counted apart, so that nothing else a client does can use up its calls for help. Each is a multiple
// of RATE_LIMIT_PER_MINUTE. Many phones can share a carrier's address, so some budgets are a phone's own.
const BUDGETS = {
  help: { eachPhone: 1, eachAddress: 10 },
  case: { eachPhone: 1, eachAddress: 10 },
  push: { eachPhone: 1, eachAddress: 10 },
  sockets: { eachAddress: 10 },
  pages: { eachAddress: 10 },
  bulk: { eachAddress: 10 },
  general: { eachAddress: 1 },
};
const CLIENTS_REMEMBERED = 50_000;

/** The client's address, seen through trusted proxies. An IPv6 /64 counts as one. */
export const clientAddress = (request) => normalizeIP(request.ip ?? "");

// All that come from one address without an installation count as one phone.
const phoneAt = (request) =>
  `${clientAddress(request)} ${idOfSecret(request.headers["x-installation"])}`;

export const tooMany = (code, retryAfterSeconds) =>
  httpError(429, `Too many requests. Try again in ${retryAfterSeconds} s.`, {
    code,
    retryAfterSeconds,
  });

/** A page holds the rescue numbers, and costs no more than a refusal. Only its files are limited. */
const isPage = ({ routeOptions, params }) =>
  routeOptions.config.budget === "pages" &&
  ["", ".html"].includes(extname(params["*"] ?? ""));

/** Limits each client, in the budget that the route's `config.budget` names. */
export async function limitRates(app) {
  await app.register(rateLimit, { global: false });
  const limiter = (factor, keyGenerator) =>
    app.createRateLimit({
      max: app.config.rateLimitPerMinute * factor,
      timeWindow: 60_000,
      cache: CLIENTS_REMEMBERED,
      keyGenerator,
    });
  const limiters = {};
  // The phone's own comes first, so that what it is refused costs its neighbours nothing.
  for (const [budget, { eachPhone, eachAddress }] of Object.entries(BUDGETS))
    limiters[budget] = [
      ...(eachPhone ? [limiter(eachPhone, phoneAt)] : []),
      limiter(eachAddress, clientAddress),
    ];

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
    if (isPage(request)) return;
    const { budget = "general" } = request.routeOptions.config;
    for (const spend of limiters[budget]) {
      const { isExceeded, ttlInSeconds } = await spend(request);
      if (isExceeded) throw tooMany("rate_limited", ttlInSeconds);
    }
  });
}
