// From a row to what a phone or an operator is told.

import { shortReference } from "#core/assistance/reference.js";

const LATE_AFTER_S = 120;

/** The times that tell a request's story. Once set, none is ever cleared. */
const MILESTONES = [
  "acknowledgedAt",
  "passedToRescueAt",
  "cancelledAt",
  "closedAt",
];

/** All that anyone but the sender may learn. */
export const bareStatus = (row) => ({
  id: row.id,
  status: row.acknowledgedAt ? "acknowledged" : "sent",
});

/** The status as the sending phone gets it. */
export function senderStatus(row) {
  const status = bareStatus(row);
  for (const name of MILESTONES) if (row[name]) status[name] = row[name];
  return status;
}

/** An entry of the operators' queue. */
export function queueEntry(row) {
  const sender = JSON.parse(row.sender);
  return {
    ...bareStatus(row),
    reference: shortReference(row.id),
    kind: row.kind,
    channel: row.channel,
    userId: row.userId,
    reason: row.reason,
    personsOnBoard: row.personsOnBoard,
    note: row.note,
    lat: row.lat,
    lon: row.lon,
    position: row.position && {
      ...JSON.parse(row.position),
      at: row.positionAt,
    },
    ...sender,
    callbackNumber: sender.callbackNumber ?? row.smsFrom,
    sms: row.smsId && { id: row.smsId, note: row.smsNote, from: row.smsFrom },
    createdAt: row.createdAt,
    receivedAt: row.receivedAt,
    late: row.delayS > LATE_AFTER_S,
    delayS: row.delayS,
    acknowledgedAt: row.acknowledgedAt,
    acknowledgedBy: row.acknowledgedBy,
    passedToRescueAt: row.passedToRescueAt,
    cancelledAt: row.cancelledAt,
    closedAt: row.closedAt,
    erasedAt: row.erasedAt,
  };
}
