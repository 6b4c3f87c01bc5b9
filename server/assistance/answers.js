// The schemas of what views.js makes.

import {
  boatCardSchema,
  BOAT_FIELDS,
  LANGUAGES,
  OUTCOMES,
  QUICK_REPLIES,
  REASONS,
  SITUATIONS,
} from "#core/assistance/schemas.js";
import { watchReportSchema } from "#core/watch/report.js";
import { auditEntry } from "../audit/trail.js";
import { coverMatchSchema } from "../policies/cover.js";
import {
  arrayOf,
  flag,
  integer,
  number,
  oneOf,
  orNull,
  record,
  text,
  time,
} from "../web/replies.js";
import { MILESTONES } from "./views.js";

const DANGERS = ["medical", "ashore", "dragging", "worse"];
const ALERTS = [
  "new",
  "joined",
  "reopened",
  "reply",
  "facts",
  "cancelled",
  "worse",
  "ashore",
  "dragging",
  "overdue",
  "silent",
  "tow",
  "handed",
];

const each = (names, schema) =>
  Object.fromEntries(names.map((name) => [name, schema]));
const described = (schema, description) => ({ ...schema, description });

const status = oneOf(["sent", "acknowledged"]);
const stage = oneOf([
  "received",
  "seen",
  "dispatched",
  "under_tow",
  "passed",
  "cancelled",
  "closed",
]);
const dispatchFields = { provider: text, etaAt: time, at: time };
const message = record(
  { id: text, from: oneOf(["desk", "boat"]), at: time, order: integer },
  {
    text,
    quick: oneOf(QUICK_REPLIES),
    answers: described(text, "The message that was on screen for this reply."),
    deliveredAt: time,
    by: described(text, "For operators only."),
  },
);
const receipt = {
  revision: described(
    integer,
    "Grows whenever what the phone is shown changes.",
  ),
  seq: described(integer, "The highest of this phone's that the desk holds."),
};
const forSender = {
  caseId: text,
  reference: text,
  stage,
  ...receipt,
  ...each(MILESTONES, time),
  dispatch: record(dispatchFields),
  messages: arrayOf(message),
};

export const phoneView = described(
  record({ id: text, status }, forSender),
  "Anyone but the sending phone gets only `id` and `status`.",
);

export const reportReceipt = described(
  record(receipt, { id: text, status, ...forSender }),
  "A report with no `seq` gets the whole status.",
);

const rowFields = {
  id: text,
  reference: text,
  order: described(text, "The queue is sorted by this, then by `id`."),
  version: described(integer, "Grows with every change."),
  revision: described(integer, "Grows with every change but a position."),
  status,
  stage,
  kind: oneOf(["request", "call"]),
  channel: oneOf(["server", "sms", "desk"]),
  alerts: described(arrayOf(oneOf(ALERTS)), "What no operator has seen yet."),
  dangers: arrayOf(oneOf(DANGERS)),
  ...each(
    ["overdue", "silent", "flood", "following", "reachable", "late"],
    flag,
  ),
  ...each(
    [
      "owner",
      "source",
      "policyNumber",
      "callbackNumber",
      "callerName",
      "userId",
      "acknowledgedBy",
      "closedBy",
    ],
    orNull(text),
  ),
  language: orNull(oneOf(LANGUAGES)),
  reason: orNull(oneOf(REASONS)),
  situation: orNull(oneOf(SITUATIONS)),
  outcome: orNull(oneOf(OUTCOMES)),
  personsOnBoard: orNull(integer),
  note: text,
  boat: orNull(
    record(
      {},
      Object.fromEntries(
        BOAT_FIELDS.map((field) => [field, boatCardSchema.properties[field]]),
      ),
    ),
  ),
  policies: arrayOf(
    record({ policyNumber: text, boatName: text, verified: flag }),
  ),
  ...each(["lat", "lon", "battery"], orNull(number)),
  position: orNull(
    record({
      lat: number,
      lon: number,
      ...each(["accuracyM", "speedMs", "courseDeg"], orNull(number)),
      at: time,
    }),
  ),
  watch: orNull(watchReportSchema),
  sms: orNull(record({ id: text, note: text, from: orNull(text) })),
  dispatch: orNull(record(dispatchFields, { deskName: text })),
  delayS: integer,
  ...each(["waitingSince", "createdAt", "receivedAt"], time),
  ...each(["writtenAt", "alertedAt", "erasedAt", ...MILESTONES], orNull(time)),
};

export const caseRow = record(rowFields);

export const pastedRow = record({
  ...rowFields,
  merged: described(flag, "Whether the desk had this case already."),
});

export const caseDetail = record({
  ...rowFields,
  email: orNull(text),
  messages: arrayOf(message),
  contacts: arrayOf(
    record({
      id: text,
      kind: oneOf(["call", "request", "sms", "desk"]),
      at: time,
      ...each(["reason", "note", "from"], orNull(text)),
    }),
  ),
  track: arrayOf(record({ lat: number, lon: number, at: time })),
  history: arrayOf(auditEntry),
  centres: described(
    arrayOf({ type: "object" }),
    "As in /rescue-centres, with `distanceM` and `inCharge`.",
  ),
  siblings: arrayOf(caseRow),
  cover: arrayOf(coverMatchSchema),
});
