// A case as the server holds it. The whole of it is one JSON column, `state`; the other columns of
// `cases` are copies of what queries sort and filter by.

import { shortReference } from "#core/assistance/reference.js";
import { searchWordsOf } from "./search.js";
import { nextDeadline, queueKeyOf } from "./triage.js";

/** Times are ISO text on the server's clock, unless they are said to be a phone's. */
const blank = () => ({
  // How it began. `writtenAt` is null when nobody knows, and `createdAt` is as its sender gave it.
  id: null,
  reference: null,
  kind: null,
  channel: null,
  createdAt: null,
  writtenAt: null,
  receivedAt: null,
  waitingSince: null,
  delayS: 0,

  // What is known of the boat and its trouble.
  reason: null,
  personsOnBoard: null,
  note: "",
  situation: null,
  boat: null,
  policyNumber: null,
  callbackNumber: null,
  callerName: null,
  language: null,
  policies: [],
  sms: null,

  // `lat` and `lon` are as the latest call, request or correction gave them, while `position` also
  // follows the phone's reports. `heardAt` is when a phone last gave a new fix.
  lat: null,
  lon: null,
  trackStart: null,
  position: null,
  battery: null,
  watch: null,
  heardAt: null,
  following: true,
  trackSlot: 0,

  // What the desk has done. Most of it is cleared when a case starts afresh.
  // `towDoubtedAt` is when the crew, under tow, next told of trouble.
  owner: null,
  acknowledgedAt: null,
  acknowledgedBy: null,
  dispatch: null,
  underTowAt: null,
  towDoubtedAt: null,
  passedToRescueAt: null,
  cancelledAt: null,
  closedAt: null,
  closedBy: null,
  outcome: null,
  workedAt: null,
  beforeClosing: null,
  secondsToSeen: null,
  secondsToHelp: null,

  // What is pressing. `alerts` gives, for each cause yet to be seen, the version that raised it.
  // `alertedAt` is when the oldest of them began to ring.
  alerts: {},
  alertedAt: null,
  reportedDangers: [],
  overdue: false,
  silent: false,
  source: null,
  flood: false,

  // For each installation: `{ requestId, seq, said, cancelled }` from its latest post,
  // `{ reportSeq, fixAt }` from its latest position, what clock.js knows of its clock,
  // and `knownAs`, each `{ requestId, kind }` under which it expects news.
  phones: {},
  // The ids of cases that became part of this one, and the references and numbers it has had.
  formerIds: [],
  otherReferences: [],
  otherNumbers: [],

  // `version` grows with every change. The other two are its value at the last change
  // that was more than a position, and at the last one that phones are shown.
  version: 0,
  revision: 0,
  phoneRevision: 0,

  userId: null,
  erasedAt: null,
  eraseContactWhenClosed: false,
});

/** A case that opens at `now` (ms). */
export function newRecord({ id, now, writtenAt, ...known }) {
  const receivedAt = new Date(now).toISOString();
  return Object.assign(blank(), {
    id,
    reference: shortReference(id),
    createdAt: receivedAt,
    receivedAt,
    writtenAt,
    waitingSince: writtenAt ?? receivedAt,
    delayS: writtenAt ? Math.round((now - Date.parse(writtenAt)) / 1000) : 0,
    ...known,
  });
}

export const fromRow = ({ state, userId }) =>
  Object.assign(blank(), JSON.parse(state), { userId });

const BLANK = blank();

/**
 * What is still null is left out, so that two new cases fit on one of SQLite's pages.
 * The user's id is kept only in its column, which the database clears when the account goes.
 */
function stateOf(record) {
  const state = {};
  for (const name in record) {
    const isStillNull = record[name] === null && BLANK[name] === null;
    if (!isStillNull && name !== "userId") state[name] = record[name];
  }
  return JSON.stringify(state);
}

export const toRow = (record) => ({
  id: record.id,
  state: stateOf(record),
  userId: record.userId,
  queueKey: queueKeyOf(record),
  search: searchWordsOf(record),
  dueAt: nextDeadline(record),
  kind: record.kind,
  owner: record.owner,
  source: record.source,
  isOverdue: Number(record.overdue || record.silent),
  isFlood: Number(record.flood),
  receivedAt: record.receivedAt,
  closedAt: record.closedAt,
  reason: record.reason,
  outcome: record.closedAt ? (record.outcome ?? "unknown") : "open",
  secondsToSeen: record.secondsToSeen,
  secondsToHelp: record.secondsToHelp,
  erasedAt: record.erasedAt,
  eraseContactWhenClosed: Number(record.eraseContactWhenClosed),
});

/** Whether the boat is still waiting on the desk. */
export const isLive = (record) => !record.closedAt && !record.cancelledAt;

/** The id of a case and of each that became part of it, as the audit trail names them. */
export const auditSubjectsOf = ({ id, formerIds }) =>
  [id, ...formerIds].map((each) => `assistance:${each}`);
