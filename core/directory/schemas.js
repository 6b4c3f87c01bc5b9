import { GROUPS, KINDS, SITUATIONS } from "./contacts.js";
import { HOLIDAY_CALENDARS } from "../time/holidays.js";
import { weekOf } from "./schedule.js";

/** The most that a directory may hold. A phone keeps all but its first contacts in a file. */
export const MAX_CONTACTS = 5000;
export const MAX_DIRECTORY_CHARACTERS = 6_000_000;

const TIME = "([01]\\d|2[0-3]):[0-5]\\d";
const DATE = "20\\d\\d-(0[1-9]|1[0-2])-(0[1-9]|[12]\\d|3[01])";

const object = (properties) => ({
  type: "object",
  required: Object.keys(properties),
  additionalProperties: false,
  properties,
});
const orNull = (schema) => ({ ...schema, type: [schema.type, "null"] });
const list = (items, maxItems) => ({ type: "array", items, maxItems });
const text = (maxLength) => ({ type: "string", minLength: 1, maxLength });
const translated = (max) => object({ fr: text(max), en: text(max) });

const id = { ...text(60), pattern: "^[a-z\\d]+(-[a-z\\d]+)*$" };
const phone = orNull({
  ...text(40),
  description: "Stored in international form, or as a short number.",
});
const period = { type: "string", pattern: `^${TIME}-(${TIME}|24:00)$` };
const moment = { type: "string", pattern: `^${DATE}(T${TIME})?$` };

const latitude = { type: "number", minimum: -90, maximum: 90 };
const longitude = { type: "number", minimum: -180, maximum: 180 };

const scheduleSchema = object({
  week: object(weekOf(() => list(period, 6))),
  holidays: { enum: [...HOLIDAY_CALENDARS, null] },
  closures: list(object({ from: moment, to: moment }), 100),
});
scheduleSchema.properties.timeZone = {
  ...text(60),
  description: "Where these hours are kept, if not in the insurer's time zone.",
};

/** A contact, as the profile, the console and the database hold it. */
export const contactSchema = object({
  id,
  group: { enum: Object.keys(GROUPS) },
  title: translated(80),
  purpose: translated(300),
  phone,
  secondPhone: phone,
  email: orNull({ ...text(254), format: "email" }),
  hoursText: orNull(translated(400)),
  schedule: orNull(scheduleSchema),
  alternativeId: orNull(id),
  situations: {
    ...list({ enum: Object.keys(SITUATIONS) }, 20),
    uniqueItems: true,
  },
  haveReady: orNull(translated(800)),
  claimsService: {
    type: "boolean",
    description:
      "Whether the app's Claims service screen shows this contact. At most one does.",
  },
  searchWords: orNull({
    ...text(400),
    description: "More words that should find this contact.",
  }),
  kind: { enum: [...Object.keys(KINDS), null] },
  port: orNull(text(80)),
  lat: orNull(latitude),
  lon: orNull(longitude),
  deskOnly: {
    type: "boolean",
    description: "Kept for the desk: only the operators' routes give it.",
  },
});

/** What an operator may correct of a rescue centre. */
export const centreCorrectionSchema = object({
  name: text(120),
  phone,
  lat: latitude,
  lon: longitude,
  coverageNote: text(300),
  coverageNoteFr: orNull(text(300)),
});
