// How the desk did over a period, by the day on which each case reached it.

import { setImmediate as nextTurn } from "node:timers/promises";
import { addDays, startOfDay } from "../web/period.js";

const add = (counts, name) => (counts[name] = (counts[name] ?? 0) + 1);

function spreadOf(seconds) {
  const sorted = Float64Array.from(seconds).sort();
  const at = (share) => sorted[Math.ceil(sorted.length * share) - 1] ?? null;
  const middle = (at(0.5) + sorted[Math.floor(sorted.length / 2)]) / 2;
  return {
    count: sorted.length,
    medianS: sorted.length > 0 ? Math.round(middle) : null,
    p90S: at(0.9),
  };
}

/** Reads one day at a time, from an index alone, so that requests for help are answered in between. */
export async function figuresFor(db, { from, to }, timeZone) {
  const [byReason, byOutcome, days, toSeen, toHelp] = [{}, {}, [], [], []];
  for (let date = from; date <= to; date = addDays(date, 1)) {
    const rows = await db
      .selectFrom("cases")
      .select(["reason", "outcome", "secondsToSeen", "secondsToHelp"])
      .where("receivedAt", ">=", startOfDay(date, timeZone))
      .where("receivedAt", "<", startOfDay(addDays(date, 1), timeZone))
      .execute();
    for (const { reason, outcome, secondsToSeen, secondsToHelp } of rows) {
      add(byReason, reason ?? "unknown");
      add(byOutcome, outcome);
      if (secondsToSeen !== null) toSeen.push(secondsToSeen);
      if (secondsToHelp !== null) toHelp.push(secondsToHelp);
    }
    days.push({ date, count: rows.length });
    await nextTurn();
  }
  return {
    from,
    to,
    timeZone,
    total: days.reduce((sum, { count }) => sum + count, 0),
    byReason,
    byOutcome,
    days,
    toAcknowledge: spreadOf(toSeen),
    toHelp: spreadOf(toHelp),
  };
}
