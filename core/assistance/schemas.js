// What phones and operators send to the desk. Forms and server validate with these same schemas.
import { watchReportSchema } from "../watch/report.js";

export const REASONS = ["breakdown", "grounding", "towing", "medical", "other"];
export const BOAT_TYPES = ["sail", "multihull", "motor", "inflatable", "other"];
export const SITUATIONS = ["drifting", "anchored", "aground"];
export const QUICK_REPLIES = ["yes", "no", "worse", "anchored"];
export const LANGUAGES = ["fr", "en"];
export const OUTCOMES = [
  "towed",
  "repaired",
  "self_recovered",
  "advised",
  "sea_rescue",
  "false_alarm",
  "duplicate",
  "no_contact",
  "other",
];
export const MAX_PERSONS = 50;
export const MAX_NOTE_LENGTH = 500;
export const MAX_MESSAGE_LENGTH = 500;
export const MAX_OPERATOR_TEXT = 4000;
export const MAX_PROVIDER_LENGTH = 200;
export const MAX_CASES_AT_ONCE = 500;
/** The longest that each list of one post may be. */
export const MAX_LISTED = {
  contacts: 50,
  texts: 20,
  messages: 50,
  received: 200,
};

const text = (maxLength) => ({ type: "string", maxLength });
const time = { type: "string", format: "date-time", maxLength: 40 };
const between = (minimum, maximum) => ({ type: "number", minimum, maximum });
const words = (maxLength) => ({ ...text(maxLength), pattern: "\\S" });
const oneOf = (values) => ({ type: "string", enum: values });
const listOf = (items, maxItems) => ({ type: "array", items, maxItems });
const object = (required, optional) => ({
  type: "object",
  required: Object.keys(required),
  properties: { ...required, ...optional },
});
const orNull = (schema) => ({
  ...schema,
  type: [schema.type, "null"],
  ...(schema.enum && { enum: [...schema.enum, null] }),
});
const counter = {
  type: "integer",
  minimum: 0,
  maximum: Number.MAX_SAFE_INTEGER,
};

// A URL cannot hold "." or "..", so nobody could open a case of that id.
export const idSchema = {
  type: "string",
  pattern: "^(?!\\.\\.?$)[\\w.:-]{1,100}$",
};

const persons = { type: "integer", minimum: 1, maximum: MAX_PERSONS };
const callbackNumber = {
  type: "string",
  maxLength: 30,
  pattern: "^\\s*\\(?\\+?(?:[\\s()./-]*\\d){6,17}[\\s)]*$",
};
const policyNumber = text(60);
const boat = {
  name: text(100),
  type: { type: "string", enum: BOAT_TYPES },
  lengthM: between(1, 200),
  colour: text(40),
  mmsi: { ...text(30), pattern: "^ *(?:\\d *){9}$" },
  callSign: { ...text(30), pattern: "^ *(?:[A-Za-z0-9][ -]*){3,10}$" },
};

export const BOAT_FIELDS = Object.keys(boat);

const lat = between(-90, 90);
const lon = between(-180, 180);
const fixDetails = {
  fixAt: orNull(time),
  accuracyM: orNull({ type: "number", minimum: 0 }),
  speedMs: orNull({ type: "number", minimum: 0 }),
  courseDeg: orNull(between(0, 360)),
  sentAt: {
    ...time,
    description:
      "The phone's clock at this attempt, so that a wrong clock makes nothing look late, old or fresh.",
  },
};

const seq = {
  ...counter,
  description:
    "Grows with every change and report that the phone makes, so that no clock decides their order.",
};

const boaterMessage = {
  ...object(
    { id: idSchema },
    {
      text: words(MAX_MESSAGE_LENGTH),
      quick: oneOf(QUICK_REPLIES),
      answers: idSchema,
    },
  ),
  if: object({ quick: true }),
  else: object({ text: true }),
};

// A phone posts its whole case whenever any of it changes, so a repeat or a late post does no harm.
const caseSoFar = {
  seq,
  troubleSeq: {
    ...counter,
    description:
      "The `seq` at which the crew last gave their situation, even the same one, or told of new trouble. It puts a tow in doubt.",
  },
  contacts: listOf(
    object({ id: idSchema, kind: oneOf(["call", "request"]), createdAt: time }),
    MAX_LISTED.contacts,
  ),
  texts: {
    ...listOf(text(MAX_NOTE_LENGTH + 200), MAX_LISTED.texts),
    description: "Each ASSIST text that the phone wrote for this case.",
  },
  messages: listOf(boaterMessage, MAX_LISTED.messages),
  received: {
    ...listOf(idSchema, MAX_LISTED.received),
    description: "The desk's messages that have reached the phone.",
  },
  following: {
    type: "boolean",
    description: "False once the boater has stopped the position.",
  },
  cancelled: { type: "boolean" },
};

const sharedFacts = {
  id: idSchema,
  createdAt: time,
  lat: orNull(lat),
  lon: orNull(lon),
  ...fixDetails,
  boat: orNull({ type: "object", properties: boat }),
  policyNumber: orNull(policyNumber),
  callbackNumber: orNull(callbackNumber),
  situation: orNull(oneOf(SITUATIONS)),
  language: oneOf(LANGUAGES),
  ...caseSoFar,
};

const bothCoordinatesOrNeither = {
  if: { properties: { lat: { type: "null" } } },
  then: { properties: { lon: { type: "null" } } },
  else: { properties: { lon: { type: "number" } } },
};

/** The card that a boater may keep on the phone. Every field is optional. */
export const boatCardSchema = {
  type: "object",
  properties: { ...boat, usualCrew: persons, callbackNumber, policyNumber },
};

/** The part of a request that the boater types. */
export const requestFormSchema = {
  type: "object",
  required: ["reason", "personsOnBoard"],
  properties: {
    reason: { type: "string", enum: REASONS },
    personsOnBoard: persons,
    note: text(MAX_NOTE_LENGTH),
    callbackNumber: sharedFacts.callbackNumber,
    situation: sharedFacts.situation,
  },
};

/** A written request for assistance. */
export const requestSchema = {
  type: "object",
  required: ["id", ...requestFormSchema.required, "lat", "lon", "createdAt"],
  properties: { ...sharedFacts, ...requestFormSchema.properties },
  ...bothCoordinatesOrNeither,
};

/** What the app tells the desk as a call starts. */
export const callNoticeSchema = {
  type: "object",
  required: ["id", "lat", "lon", "createdAt"],
  properties: { ...sharedFacts, personsOnBoard: orNull(persons) },
  ...bothCoordinatesOrNeither,
};

/** A later position of the boat, following an open case. */
export const positionUpdateSchema = {
  type: "object",
  required: ["lat", "lon", "fixAt"],
  properties: {
    lat,
    lon,
    ...fixDetails,
    fixAt: time,
    seq,
    battery: orNull(between(0, 100)),
    watch: orNull(watchReportSchema),
  },
};

/** The address of one case. */
export const idParams = { type: "object", properties: { id: idSchema } };

const revision = {
  ...counter,
  description:
    "The case's revision on the operator's screen. What has alerted since then stays unseen.",
};
const note = words(MAX_OPERATOR_TEXT);
const outcome = oneOf(OUTCOMES);

/** What an operator may type or correct. Null clears a fact. */
export const caseFactsSchema = {
  type: "object",
  properties: {
    reason: orNull(oneOf(REASONS)),
    personsOnBoard: orNull(persons),
    note: orNull(text(MAX_OPERATOR_TEXT)),
    situation: sharedFacts.situation,
    boat: object(
      {},
      Object.fromEntries(
        BOAT_FIELDS.map((field) => [field, orNull(boat[field])]),
      ),
    ),
    policyNumber: sharedFacts.policyNumber,
    callbackNumber: sharedFacts.callbackNumber,
    callerName: orNull(text(100)),
    language: orNull(sharedFacts.language),
    position: orNull(object({ lat, lon })),
  },
};

/** A case that an operator opens by hand. */
export const newCaseSchema = object(
  { id: idSchema },
  caseFactsSchema.properties,
);

/** A step that an operator takes. `outcome` goes with closing. */
export const statusChangeSchema = object(
  {
    status: oneOf(["acknowledged", "passed_to_rescue", "under_tow", "closed"]),
  },
  { outcome, note, revision },
);

/** Words for the boater. */
export const deskMessageSchema = object(
  { id: idSchema, text: words(MAX_MESSAGE_LENGTH) },
  { revision },
);

/** Who is coming, and when. */
export const dispatchSchema = object(
  { provider: words(MAX_PROVIDER_LENGTH), etaAt: time },
  {
    deskName: {
      ...words(MAX_PROVIDER_LENGTH),
      description:
        "For operators only: who was sent, where `provider` does not name them.",
    },
    revision,
  },
);

/** A private note of an operator's. */
export const operatorNoteSchema = object({ note }, { id: idSchema });

/** Who is to have the case. */
export const ownerSchema = object({ owner: orNull(text(254)) });

/** The case that becomes part of another. */
export const joinSchema = object({ otherId: idSchema });

/** Cases to close together. */
export const closeCasesSchema = object(
  { cases: listOf(object({ id: idSchema }, { revision }), MAX_CASES_AT_ONCE) },
  { outcome },
);

/** Cases whose closing is undone. */
export const reopenCasesSchema = object({
  ids: listOf(idSchema, MAX_CASES_AT_ONCE),
});

/** An SMS as an operator pastes it, with its sender's number if known. */
export const pastedSmsSchema = object(
  { text: text(MAX_OPERATOR_TEXT) },
  { from: callbackNumber },
);
