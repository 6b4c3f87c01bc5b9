// Reading a phone's times on the server's clock, when either may be wrong and a post may stall.

import { httpError } from "../web/errors.js";

// Below this, the gap between two clocks may be only the time spent on a poor link.
const TOLERANCE_MS = 30_000;
const AGREEMENT_MS = 3000;

export const iso = (ms) => new Date(ms).toISOString();

/** Refuses a time that has the right form and names no instant, such as a leap second. */
export function requireTimes(times) {
  for (const [field, time] of Object.entries(times))
    if (time && Number.isNaN(Date.parse(time)))
      throw httpError(
        400,
        `${field} must be a time like 2027-01-06T14:03:22Z`,
        { code: "invalid", field },
      );
}

/**
 * Learns from a post's `sentAt` how far the server's clock is ahead of `phone`'s. A stall can only
 * widen the gap, so a narrower one is believed at once, and a wider one when the next post agrees.
 */
export function compareClocks(phone, sentAt, now) {
  if (!sentAt) return;
  const gapMs = now - Date.parse(sentAt);
  const isBelieved =
    phone.lastGapMs === undefined ||
    gapMs < phone.clockLeadMs ||
    Math.abs(gapMs - phone.lastGapMs) < AGREEMENT_MS;
  if (isBelieved)
    phone.clockLeadMs = Math.abs(gapMs) > TOLERANCE_MS ? gapMs : 0;
  phone.lastGapMs = gapMs;
}

/** A time of the phone's, on the server's clock. It is never in the future. */
export const onOurClock = ({ clockLeadMs = 0 }, time, now) =>
  iso(Math.max(0, Math.min(now, Date.parse(time) + clockLeadMs)));
