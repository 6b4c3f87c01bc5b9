import { findProblems } from "../validation.js";
import { claimSchema } from "./schemas.js";

const MAX_AGE_YEARS = 5;

export const POLICY_STATUSES = ["pending", "verified", "refused"];

/** A claim's statuses once the server holds it, in order. */
export const CLAIM_STATUSES = ["submitted", "received", "in_review", "closed"];

/** Where an operator may move a claim: forward, or back into review once closed. */
export const nextStatuses = (status) =>
  status === "closed"
    ? ["in_review"]
    : CLAIM_STATUSES.slice(CLAIM_STATUSES.indexOf(status) + 1);

/** The earliest event that can still be declared at `now`. */
export function oldestEvent(now) {
  const date = new Date(now);
  date.setUTCFullYear(date.getUTCFullYear() - MAX_AGE_YEARS);
  return date;
}

/** A claim without its padding, which would otherwise count towards the description's length. */
export const tidyClaim = (claim) => ({
  ...claim,
  lat: claim.lat ?? null,
  lon: claim.lon ?? null,
  description: claim.description?.trim(),
  thirdParty: claim.thirdParty ?? false,
  thirdPartyInfo: (claim.thirdParty && claim.thirdPartyInfo?.trim()) || null,
});

/**
 * Why a tidied claim cannot be submitted, as `{ field, keyword, limit, message }`.
 * `leewayMs` forgives a sender whose clock runs ahead.
 */
export function claimProblems(claim, now, leewayMs = 0) {
  const problems = findProblems(claimSchema, claim);
  const add = (field, keyword, message) =>
    problems.push({ field, keyword, message });

  const occurredAt = Date.parse(claim.occurredAt);
  if (occurredAt > now + leewayMs) {
    add("occurredAt", "future", "must not be in the future");
  } else if (occurredAt < oldestEvent(now).getTime()) {
    add("occurredAt", "tooOld", `must be within ${MAX_AGE_YEARS} years`);
  } else if (Number.isNaN(occurredAt)) {
    add("occurredAt", "format", "must be a date and time");
  }
  if ((claim.lat === null) !== (claim.lon === null)) {
    const missing = claim.lat === null ? "lat" : "lon";
    add(missing, "pair", "must be given with the other coordinate");
  }
  return problems;
}
