// From a record to what a phone or an operator is told. answers.js has the schemas.

import { dangersOf, isUnseen, isWithSeaRescue, queueKeyOf } from "./triage.js";

const LATE_AFTER_S = 120;

export const MILESTONES = [
  "acknowledgedAt",
  "passedToRescueAt",
  "underTowAt",
  "towDoubtedAt",
  "cancelledAt",
  "closedAt",
];

const statusOf = (record) => (record.acknowledgedAt ? "acknowledged" : "sent");

function stageOf(record) {
  if (record.closedAt) return "closed";
  if (record.cancelledAt) return "cancelled";
  if (isWithSeaRescue(record)) return "passed";
  if (record.underTowAt) return "under_tow";
  if (record.dispatch) return "dispatched";
  return record.acknowledgedAt ? "seen" : "received";
}

/** All that anyone but the sender may learn. */
export const bareStatus = (record, id) => ({ id, status: statusOf(record) });

/** What tells a phone whether it is up to date. `phone` is its entry in `record.phones`. */
export const receipt = (record, phone) => ({
  revision: record.phoneRevision,
  seq: phone?.seq ?? 0,
});

/** Where a case stands, as its phone is told. */
export function phoneStatus(record, phone) {
  const status = {
    caseId: record.id,
    reference: record.reference,
    status: statusOf(record),
    stage: stageOf(record),
    ...receipt(record, phone),
  };
  for (const name of MILESTONES) if (record[name]) status[name] = record[name];
  if (record.dispatch) {
    const { provider, etaAt, at } = record.dispatch;
    status.dispatch = { provider, etaAt, at };
  }
  return status;
}

const withoutEmpty = (fields) =>
  Object.fromEntries(
    Object.entries(fields).filter(([, value]) => value != null),
  );

export const messageForPhone = ({
  id,
  from,
  text,
  quick,
  answers,
  at,
  order,
  deliveredAt,
}) => withoutEmpty({ id, from, text, quick, answers, at, order, deliveredAt });

/** An operator also sees which colleague wrote it. */
export const messageForDesk = (message) =>
  withoutEmpty({ ...messageForPhone(message), by: message.by });

/** A row of the operators' queue. */
export const queueRow = (record) => ({
  id: record.id,
  reference: record.reference,
  order: queueKeyOf(record),
  version: record.version,
  revision: record.revision,
  status: statusOf(record),
  stage: stageOf(record),
  kind: record.kind,
  channel: record.channel,
  alerts: Object.keys(record.alerts),
  alertedAt: isUnseen(record) ? record.alertedAt : null,
  dangers: dangersOf(record),
  overdue: record.overdue,
  silent: record.silent,
  owner: record.owner,
  source: record.source,
  flood: record.flood,
  reachable: Object.keys(record.phones).length > 0,
  language: record.language,
  reason: record.reason,
  personsOnBoard: record.personsOnBoard,
  note: record.note,
  situation: record.situation,
  boat: record.boat,
  policyNumber: record.policyNumber,
  callbackNumber: record.callbackNumber,
  callerName: record.callerName,
  policies: record.policies,
  userId: record.userId,
  lat: record.lat,
  lon: record.lon,
  position: record.position,
  following: record.following,
  battery: record.battery,
  watch: record.watch,
  sms: record.sms,
  dispatch: record.dispatch,
  outcome: record.outcome,
  waitingSince: record.waitingSince,
  writtenAt: record.writtenAt,
  createdAt: record.createdAt,
  receivedAt: record.receivedAt,
  late: record.delayS > LATE_AFTER_S,
  delayS: record.delayS,
  acknowledgedAt: record.acknowledgedAt,
  acknowledgedBy: record.acknowledgedBy,
  passedToRescueAt: record.passedToRescueAt,
  underTowAt: record.underTowAt,
  towDoubtedAt: record.towDoubtedAt,
  cancelledAt: record.cancelledAt,
  closedAt: record.closedAt,
  closedBy: record.closedBy,
  erasedAt: record.erasedAt,
});
