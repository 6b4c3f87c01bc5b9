import { setImmediate as nextTurn } from "node:timers/promises";

const DAY_MS = 86_400_000;
const CHUNK = 200;

/** Erases the positions of calls received, and of requests closed, over `days` before `now`. */
export async function eraseOldPositions(db, now, days) {
  const cutoff = new Date(now - days * DAY_MS).toISOString();
  const due = await db
    .selectFrom("assistance")
    .select("id")
    .where("erasedAt", "is", null)
    .where((eb) =>
      eb.or([
        eb("closedAt", "<", cutoff),
        eb.and([eb("kind", "=", "call"), eb("receivedAt", "<", cutoff)]),
      ]),
    )
    .execute();

  while (due.length > 0) {
    const ids = due.splice(-CHUNK).map(({ id }) => id);
    await db.transaction().execute(async (trx) => {
      await trx
        .deleteFrom("assistancePositions")
        .where("assistanceId", "in", ids)
        .execute();
      await trx
        .updateTable("assistance")
        .set({
          lat: null,
          lon: null,
          fixAt: null,
          position: null,
          positionAt: null,
          heading: null,
          erasedAt: now.toISOString(),
        })
        .where("id", "in", ids)
        .execute();
    });
    // New requests get their turn between chunks.
    await nextTurn();
  }
}
