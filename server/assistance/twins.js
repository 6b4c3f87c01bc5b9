// A request can reach the desk twice: over the network, and as an SMS that an operator pastes.

import { recordAudit } from "../audit/trail.js";
import { announceStatus, tellConsoles } from "./announce.js";
import { auditSubject, findEntry, lockEntry } from "./queries.js";
import { folded, newSmsRow, searchWords } from "./rows.js";

// A text cut at 160 characters still holds this many letters of its note.
const CUT_NOTE_LETTERS = 50;
const SLACK_MS = 60_000;

/**
 * Two different requests can share a heading when the GPS is stuck on one fix. Wrongly
 * merging one into a closed entry would silence it, so in doubt they stay apart.
 */
function areTwins(request, sms) {
  const [written, texted] = [folded(request.note), folded(sms.note)];
  const writtenAt = Date.parse(request.receivedAt) - request.delayS * 1000;
  if (writtenAt > Date.parse(sms.receivedAt) + SLACK_MS) return false;
  if (texted === written) return true;
  const cut = texted.length >= CUT_NOTE_LETTERS && written.startsWith(texted);
  const added = !request.closedAt && texted.startsWith(written);
  return cut || added;
}

/** The best of `rows` for an SMS: the longest note that fits, then the latest. */
const twinOf = (sms, rows) =>
  rows
    .filter((row) => row.id !== sms.id && areTwins(row, sms))
    .filter(
      ({ smsFrom }) => !smsFrom || !sms.smsFrom || smsFrom === sms.smsFrom,
    )
    .sort(
      (a, b) =>
        b.note.length - a.note.length ||
        b.receivedAt.localeCompare(a.receivedAt),
    )[0];

const rowsHeaded = (db, heading) =>
  db
    .selectFrom("assistance")
    .selectAll()
    .where("heading", "=", heading)
    .execute();

/** Each wording that the desk has been sent, less any that a longer one holds. */
function bothNotes(kept, pasted) {
  if (kept === null) return pasted;
  if (folded(kept).includes(folded(pasted))) return kept;
  return folded(pasted).includes(folded(kept)) ? pasted : `${kept} / ${pasted}`;
}

/** Gives the entry `id` what `sms` knows, and what operators have done about it. */
async function absorb(trx, id, sms) {
  const row = await lockEntry(trx, id);
  const either = (name) => [name, row[name] ?? sms[name] ?? null];
  return trx
    .updateTable("assistance")
    .set({
      ...Object.fromEntries(
        [
          "smsId",
          "smsFrom",
          "acknowledgedAt",
          "acknowledgedBy",
          "passedToRescueAt",
          "closedAt",
        ].map(either),
      ),
      smsNote: bothNotes(row.smsNote, sms.smsNote),
      stage: Math.min(row.stage, sms.stage),
      search: searchWords(`${row.search} ${sms.search}`.split(" ")),
    })
    .where("id", "=", row.id)
    .returningAll()
    .executeTakeFirstOrThrow();
}

/**
 * Folds each waiting SMS into its request among `rows`, and says whether there was any.
 * Both arrivals call it after their own commit, so the later one sees both, on any server.
 */
export async function mergeTwins(app, rows) {
  const headings = rows.map(({ heading }) => heading).filter(Boolean);
  if (headings.length === 0) return false;
  const texts = await app.db
    .selectFrom("assistance")
    .selectAll()
    .where("heading", "in", headings)
    .where("channel", "=", "sms")
    .execute();

  for (const text of texts) {
    await app.db.transaction().execute(async (trx) => {
      const requests = (await rowsHeaded(trx, text.heading)).filter(
        ({ smsId }) => !smsId,
      );
      const request = twinOf(text, requests);
      const sms =
        request &&
        (await trx
          .deleteFrom("assistance")
          .where("id", "=", text.id)
          .returningAll()
          .executeTakeFirst());
      if (!sms) return;
      await announceStatus(app, await absorb(trx, request.id, sms), trx);
      await recordAudit(trx, {
        actor: "server",
        action: "assistance.merged",
        subject: auditSubject(request.id),
      });
    });
  }
  return texts.length > 0;
}

/** Files a parsed SMS, with its twin if there is one. Resolves to `{ row, merged }`. */
export async function fileSms(app, parsed, { senderNumber, operator }) {
  const sms = newSmsRow(parsed, senderNumber);
  const filed = await app.db.transaction().execute(async (trx) => {
    const rows = await rowsHeaded(trx, sms.heading);
    const twin =
      rows.find(({ id }) => id === sms.id) ??
      rows.find(({ smsId }) => smsId === sms.id) ??
      twinOf(sms, rows);
    let known = Boolean(twin);
    if (twin) {
      await absorb(trx, twin.id, sms);
    } else {
      known = !(await trx
        .insertInto("assistance")
        .values(sms)
        .onConflict((conflict) => conflict.column("id").doNothing())
        .returning("id")
        .executeTakeFirst());
    }
    const id = twin?.id ?? sms.id;
    await recordAudit(trx, {
      actor: operator,
      action: "assistance.pasted",
      subject: auditSubject(id),
    });
    await tellConsoles(app, trx);
    return { id, known };
  });
  await mergeTwins(app, [sms]);
  const row = await findEntry(app.db, filed.id);
  return { row, merged: filed.known || row.id !== sms.id };
}
