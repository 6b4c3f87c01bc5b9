// The steps by which an operator takes a case from unseen to closed. Each is given an `Edit`.

import { isTowed } from "#core/assistance/helpSent.js";
import { httpError } from "../web/errors.js";
import { iso } from "./clock.js";
import { clearDanger } from "./facts.js";
import { historyOf } from "./queries.js";
import { isUnseen, isWithSeaRescue } from "./triage.js";

// While one of these is unseen, the boater is told "received" and not "seen".
const CONTACT_ALERTS = ["new", "joined", "reopened"];
const NO_TOW = { underTowAt: null, towDoubtedAt: null };

export function requireOpen({ closedAt }) {
  if (closedAt)
    throw httpError(409, "This case is already closed.", { code: "closed" });
}

const secondsSinceOpening = ({ record, now }) =>
  Math.max(0, Math.round((now - Date.parse(record.receivedAt)) / 1000));

/** Whether the case has alerted since the `revision` that an operator has on screen. */
export const hasAlertedSince = ({ alerts }, revision = Infinity) =>
  Object.values(alerts).some((version) => version > revision);

/**
 * Records that an operator is working on a case. They take it if nobody has it, and if it is theirs
 * they have seen what it had raised by `revision`.
 */
export function workOn(edit, operator, revision = Infinity) {
  const { record } = edit;
  record.workedAt = edit.at;
  if (!record.owner || !record.acknowledgedAt) record.owner = operator;
  if (record.owner !== operator) return;
  for (const [cause, version] of Object.entries(record.alerts))
    if (version <= revision) delete record.alerts[cause];
  if (
    record.acknowledgedAt ||
    CONTACT_ALERTS.some((cause) => record.alerts[cause])
  )
    return;
  record.acknowledgedAt = edit.at;
  record.acknowledgedBy = operator;
  record.secondsToSeen ??= secondsSinceOpening(edit);
}

function noteHelp(edit) {
  edit.record.secondsToHelp ??= secondsSinceOpening(edit);
}

/** Closes a case, keeping what `reopen` needs to undo that. */
export function close(edit, operator, outcome = null) {
  const { record } = edit;
  const { alerts, owner, acknowledgedAt, acknowledgedBy } = record;
  Object.assign(record, {
    beforeClosing: { alerts, owner, acknowledgedAt, acknowledgedBy },
    alerts: {},
    owner: owner ?? operator,
    acknowledgedAt: acknowledgedAt ?? edit.at,
    acknowledgedBy: acknowledgedBy ?? operator,
    closedAt: edit.at,
    closedBy: operator,
    outcome,
  });
}

/** Puts a closed case back as it was. */
export function reopen(edit, operator) {
  const { record } = edit;
  Object.assign(record, record.beforeClosing, {
    beforeClosing: null,
    closedAt: null,
    closedBy: null,
    outcome: null,
  });
  edit.log(operator, "reopened");
}

const STEPS = {
  acknowledged: {
    isTaken: (record) =>
      record.acknowledgedAt && record.owner && !isUnseen(record),
    take(edit, operator, { revision }) {
      workOn(edit, operator, revision);
    },
  },
  passed_to_rescue: {
    isTaken: isWithSeaRescue,
    take(edit, operator, { revision }) {
      workOn(edit, operator, revision);
      noteHelp(edit);
      edit.record.passedToRescueAt = edit.at;
    },
  },
  under_tow: {
    isTaken: isTowed,
    take(edit, operator, { revision }) {
      workOn(edit, operator, revision);
      noteHelp(edit);
      clearDanger(edit.record, "worse");
      Object.assign(edit.record, { underTowAt: edit.at, towDoubtedAt: null });
    },
  },
  closed: {
    isTaken: ({ closedAt }) => closedAt,
    take(edit, operator, { revision, outcome }) {
      if (hasAlertedSince(edit.record, revision))
        throw httpError(
          409,
          "Something new has come on this case. Read it first.",
          { code: "changed" },
        );
      close(edit, operator, outcome);
      if (edit.record.channel !== "desk")
        edit.record.secondsToSeen ??= secondsSinceOpening(edit);
    },
  },
};

/** Keeps what was typed with a step that changed nothing, unless it came with an earlier try. */
async function keepNote(edit, operator, note, trx) {
  const isRepeat = (await historyOf(trx, edit.record)).some(
    ({ actor, detail }) => actor === operator && detail?.note === note,
  );
  if (isRepeat) return false;
  edit.log(operator, "noted", { note });
}

/** Takes the step that `status` names. A step that was taken already is not taken again. */
export async function setStatus(edit, operator, change, trx) {
  const { status, note, outcome } = change;
  const { owner, acknowledgedAt, acknowledgedBy } = edit.record;
  if (
    status === "acknowledged" &&
    acknowledgedAt &&
    owner &&
    owner !== operator
  )
    throw httpError(409, `${owner} has already taken this case.`, {
      code: "taken",
      owner,
      acknowledgedBy,
    });
  if (STEPS[status].isTaken(edit.record))
    return Boolean(note) && keepNote(edit, operator, note, trx);
  requireOpen(edit.record);
  STEPS[status].take(edit, operator, change);
  const detail = { note, outcome: status === "closed" ? outcome : undefined };
  edit.log(
    operator,
    status,
    detail.note || detail.outcome ? detail : undefined,
  );
}

/** Tells the boat who is coming and when, or corrects either. */
export function dispatch(edit, operator, { revision, ...typed }) {
  const { record } = edit;
  const help = {
    provider: typed.provider.trim(),
    deskName: typed.deskName?.trim(),
    etaAt: iso(Date.parse(typed.etaAt)),
  };
  const isRepeat =
    record.dispatch?.provider === help.provider &&
    record.dispatch.deskName === help.deskName &&
    record.dispatch.etaAt === help.etaAt;
  if (isRepeat) return false;
  requireOpen(record);
  workOn(edit, operator, revision);
  noteHelp(edit);
  Object.assign(record, {
    dispatch: { ...help, at: edit.at },
    ...NO_TOW,
    overdue: false,
  });
  edit.log(operator, "dispatched", help);
}

export function withdrawDispatch(edit, operator) {
  if (!edit.record.dispatch) return false;
  requireOpen(edit.record);
  Object.assign(edit.record, { dispatch: null, ...NO_TOW });
  edit.log(operator, "dispatch_withdrawn");
}

/** Gives the case to `owner`, or to nobody. It rings until whoever gets it has seen it. */
export function handOver(edit, operator, owner) {
  const { record } = edit;
  if (record.owner === owner) return false;
  requireOpen(record);
  edit.log(operator, "handed_over", { from: record.owner, to: owner });
  record.owner = owner;
  if (owner === operator) delete record.alerts.handed;
  else edit.alert("handed");
}
