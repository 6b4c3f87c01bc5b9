// What operators and boaters can do to an entry once it is stored.

import { recordAudit } from "../audit/trail.js";
import { httpError } from "../web/errors.js";
import { announceStatus, tellConsoles } from "./announce.js";
import { auditSubject, findEntry, lockEntry } from "./queries.js";
import { positionColumns, STAGE } from "./rows.js";

const TRACK_SLOT_MS = 10_000;

/** The milestone that each status of an operator's sets. */
export const OPERATOR_STATUSES = {
  acknowledged: "acknowledgedAt",
  passed_to_rescue: "passedToRescueAt",
  closed: "closedAt",
};

async function change(app, trx, row, changes, { note, ...entry }) {
  await trx
    .updateTable("assistance")
    .set(changes)
    .where("id", "=", row.id)
    .execute();
  await audit(trx, row, entry, note);
  const changed = { ...row, ...changes };
  await announceStatus(app, changed, trx);
  return changed;
}

const audit = (trx, row, entry, note) =>
  recordAudit(trx, {
    ...entry,
    subject: auditSubject(row.id),
    detail: note ? { note } : undefined,
  });

/** Moves an entry on. Whoever acts first on an unseen one has taken it. */
export const setStatus = (app, id, { status, note }, operator) =>
  app.db.transaction().execute(async (trx) => {
    const row = await lockEntry(trx, id);
    const { acknowledgedBy } = row;
    if (
      status === "acknowledged" &&
      acknowledgedBy &&
      acknowledgedBy !== operator
    ) {
      throw httpError(409, `${acknowledgedBy} has already taken this one`, {
        code: "taken",
        acknowledgedBy,
      });
    }
    const milestone = OPERATOR_STATUSES[status];
    if (row[milestone]) {
      // Nothing changes, but what was typed is kept.
      if (note) await writeNote(app, trx, row, note, operator);
      return row;
    }
    if (row.closedAt)
      throw httpError(409, "This one is already closed", { code: "closed" });

    const now = new Date().toISOString();
    const changes = {
      stage: status === "closed" ? STAGE.closed : STAGE.inHand,
      acknowledgedAt: row.acknowledgedAt ?? now,
      acknowledgedBy: acknowledgedBy ?? operator,
      [milestone]: now,
    };
    return change(app, trx, row, changes, {
      actor: operator,
      action: `assistance.${status}`,
      note,
    });
  });

async function writeNote(app, trx, row, note, operator) {
  await audit(trx, row, { actor: operator, action: "assistance.noted" }, note);
  await tellConsoles(app, trx);
}

/** Notes are entries of the audit trail, so none can be altered afterwards. */
export const addNote = (app, id, note, operator) =>
  app.db.transaction().execute(async (trx) => {
    const row = await findEntry(trx, id);
    await writeNote(app, trx, row, note, operator);
    return row;
  });

const isOver = (row) => Boolean(row.closedAt || row.cancelledAt);

/** The boater no longer needs help. The entry stays in the queue until an operator closes it. */
export const cancel = (app, id) =>
  app.db.transaction().execute(async (trx) => {
    const row = await lockEntry(trx, id);
    if (isOver(row)) return row;
    const changes = { cancelledAt: new Date().toISOString() };
    return change(app, trx, row, changes, {
      actor: "boater",
      action: "assistance.cancelled",
    });
  });

/** Moves the boat, unless the entry is over or already holds a later position. */
export async function follow(app, row, fix) {
  const columns = positionColumns(fix, Date.now());
  const at = columns.positionAt;
  await app.db.transaction().execute(async (trx) => {
    const moved = await trx
      .updateTable("assistance")
      .set({ ...columns, erasedAt: null })
      .where("id", "=", row.id)
      .where("closedAt", "is", null)
      .where("cancelledAt", "is", null)
      .where((eb) =>
        eb.or([eb("positionAt", "is", null), eb("positionAt", "<", at)]),
      )
      .returning("id")
      .executeTakeFirst();
    if (!moved) return;
    const point = { at, lat: fix.lat, lon: fix.lon };
    await trx
      .insertInto("assistancePositions")
      .values({
        assistanceId: row.id,
        slot: Math.floor(Date.parse(at) / TRACK_SLOT_MS),
        ...point,
      })
      .onConflict((conflict) =>
        conflict.columns(["assistanceId", "slot"]).doUpdateSet(point),
      )
      .execute();
    await tellConsoles(app, trx);
  });
}
