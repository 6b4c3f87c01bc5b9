// What phones and operators send to the desk. Forms and server validate with these same schemas.

export const REASONS = ["breakdown", "grounding", "towing", "medical", "other"];
export const BOAT_TYPES = ["sail", "multihull", "motor", "inflatable", "other"];
export const MAX_PERSONS = 50;
export const MAX_NOTE_LENGTH = 500;
export const MAX_OPERATOR_TEXT = 4000;

const text = (maxLength) => ({ type: "string", maxLength });
const time = { type: "string", format: "date-time", maxLength: 40 };
const between = (minimum, maximum) => ({ type: "number", minimum, maximum });
const orNull = (schema) => ({ ...schema, type: [schema.type, "null"] });

export const idSchema = { type: "string", pattern: "^[\\w.:-]{1,100}$" };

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
  mmsi: { type: "string", pattern: "^ *(?:\\d *){9}$" },
  callSign: { type: "string", pattern: "^ *(?:[A-Za-z0-9][ -]*){3,10}$" },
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

const sharedFacts = {
  id: idSchema,
  createdAt: time,
  lat: orNull(lat),
  lon: orNull(lon),
  ...fixDetails,
  boat: orNull({ type: "object", properties: boat }),
  policyNumber: orNull(policyNumber),
  callbackNumber: orNull(callbackNumber),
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

/** A later position of the boat, following an open request or call. */
export const positionUpdateSchema = {
  type: "object",
  required: ["lat", "lon", "fixAt"],
  properties: { lat, lon, ...fixDetails, fixAt: time },
};

/** The address of one request or call. */
export const idParams = { type: "object", properties: { id: idSchema } };

/** A note of an operator's. */
export const operatorNoteSchema = {
  type: "object",
  required: ["note"],
  properties: { note: { ...text(MAX_OPERATOR_TEXT), pattern: "\\S" } },
};

/** An SMS as an operator pastes it, with its sender's number if known. */
export const pastedSmsSchema = {
  type: "object",
  required: ["text"],
  properties: { text: text(MAX_OPERATOR_TEXT), from: callbackNumber },
};
