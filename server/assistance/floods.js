// A source that opens case after case must not bury the others. Nothing is refused or hidden for it:
// its cases are marked, and wait behind the others of their rank.

import { hash } from "node:crypto";
import { LRUCache } from "lru-cache";
import { clientAddress } from "../web/rateLimit.js";
import { openCases } from "./queries.js";
import { fromRow } from "./record.js";
import { updateRow } from "./saving.js";

const CASES_A_MINUTE = 30;
const SOURCES_REMEMBERED = 50_000;

/** A short tag for where a post came from. Phones are told from other clients at the same address. */
export const sourceOf = (request) =>
  hash(
    "sha256",
    `${clientAddress(request)} ${Boolean(request.installationId)}`,
  ).slice(0, 6);

async function mark(trx, source) {
  const rows = await openCases(trx)
    .where("source", "=", source)
    .where("isFlood", "=", 0)
    .execute();
  for (const row of rows) {
    const record = fromRow(row);
    await updateRow(trx, row, {
      ...record,
      flood: true,
      version: record.version + 1,
    });
  }
}

/** Counts the cases that each source opens on this server. */
export function watchForFloods(app) {
  const counts = new LRUCache({
    max: SOURCES_REMEMBERED,
    ttl: 60_000,
    noUpdateTTL: true,
  });
  const justFound = new Set();

  return {
    /** Counts one more case, and says whether it is part of a flood. */
    count(source) {
      if (!source) return false;
      const count = (counts.get(source) ?? 0) + 1;
      counts.set(source, count);
      if (count === CASES_A_MINUTE + 1) justFound.add(source);
      return count > CASES_A_MINUTE;
    },

    /** Marks the cases that a source opened before it was seen to flood. */
    async markEarlierCases(trx) {
      for (const source of justFound) {
        justFound.delete(source);
        await mark(trx, source);
        await app.live.send({ type: "cases.changed" }, trx);
      }
    },
  };
}
