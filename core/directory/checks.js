// Every way into the directory (profile, console, CSV) passes through these checks.
import { findProblems } from "../validation.js";
import {
  BLANK_FIELDS,
  DESK_ID,
  KINDS,
  findClaimsService,
  findDesk,
  isLocal,
} from "./contacts.js";
import { isFictionNumber } from "../phone/numbers.js";
import { onePerField, problem, schemaProblem } from "../problems.js";
import {
  WEEKDAYS,
  closureMinutes,
  isAlwaysOpen,
  periodMinutes,
} from "./schedule.js";
import {
  MAX_CONTACTS,
  MAX_DIRECTORY_CHARACTERS,
  centreCorrectionSchema,
  contactSchema,
} from "./schemas.js";
import { hasExtension, readTypedNumber } from "../phone/typedNumber.js";
import { isTimeZone, toWall } from "../time/wallClock.js";

const EXAMPLE_EMAIL = /[@.]example\.(com|org|net)$/i;
const OPTIONAL_TEXTS = [
  "phone",
  "secondPhone",
  "email",
  "alternativeId",
  "coverageNoteFr",
  "searchWords",
  "kind",
  "port",
];
const TRANSLATED = ["title", "purpose", "hoursText", "haveReady"];

const tidy = (value) =>
  typeof value === "string"
    ? value
        .replace(/\r\n?/g, "\n")
        .replace(/[\0-\b\v-\x1f]/g, "")
        .trim()
    : value;

/** Trims texts, and turns the optional ones that were left blank into null. */
function tidied(record) {
  const result = {};
  for (const [field, value] of Object.entries(record)) {
    if (TRANSLATED.includes(field) && value?.constructor === Object) {
      const text = { ...value, fr: tidy(value.fr), en: tidy(value.en) };
      const blank = field in BLANK_FIELDS && !text.fr && !text.en;
      result[field] = blank ? null : text;
    } else {
      const blank = OPTIONAL_TEXTS.includes(field) && tidy(value) === "";
      result[field] = blank ? null : tidy(value);
    }
  }
  return result;
}

/** Puts `record[field]` in the form that is dialled, or says why it cannot be. */
export function cleanNumber(record, field, { country, allowDemo }) {
  const typed = record[field];
  if (typeof typed !== "string") return [];
  const number = readTypedNumber(typed, country);
  if (!number)
    return [
      problem(
        field,
        hasExtension(typed) ? "extension" : "phone",
        typed.slice(0, 40),
      ),
    ];
  record[field] = number;
  return !allowDemo && isFictionNumber(number)
    ? [problem(field, "fiction")]
    : [];
}

const dateExists = (moment) =>
  new Date(moment.slice(0, 10)).toISOString().startsWith(moment.slice(0, 10));

function* scheduleProblems({ week, closures }) {
  for (const day of WEEKDAYS) {
    const field = `schedule.week.${day}`;
    if (week[day].some((period) => period.slice(0, 5) === period.slice(6))) {
      yield problem(field, "emptyPeriod");
    }
    const spans = [...week[day]].sort().map(periodMinutes);
    if (spans.some(([start], i) => i > 0 && start < spans[i - 1][1])) {
      yield problem(field, "overlap");
    }
  }
  for (const [index, closure] of closures.entries()) {
    const field = `schedule.closures.${index}`;
    const [from, to] = closureMinutes(closure);
    if (![closure.from, closure.to].every(dateExists))
      yield problem(field, "date");
    else if (to <= from) yield problem(field, "backwards");
  }
}

// Brittany is 1.3 hours of sun behind the clocks of Paris in winter, and Mayotte 2 ahead.
const FARTHEST_FROM_ITS_ZONE_H = 1.75;
const MIDWINTER = Date.UTC(2027, 0, 1);

function* zoneProblems({ schedule, lon }, { timeZone }) {
  const field = "schedule.timeZone";
  if (schedule.timeZone) {
    if (!isTimeZone(schedule.timeZone)) yield problem(field, "timeZone");
  } else if (lon != null && !isAlwaysOpen(schedule)) {
    const offsetH = (toWall(MIDWINTER, timeZone) - MIDWINTER / 60_000) / 60;
    if (Math.abs(lon / 15 - offsetH) > FARTHEST_FROM_ITS_ZONE_H)
      yield problem(field, "farFromZone", timeZone);
  }
}

function* ruleProblems(contact, { allowDemo }) {
  const { id, group, phone, secondPhone, email, lat, lon } = contact;
  if ((lat == null) !== (lon == null))
    yield problem(lat == null ? "lat" : "lon", "halfPosition");
  if (id === DESK_ID || contact.claimsService) {
    if (contact.deskOnly) yield problem("deskOnly", "mustBeShown");
    if (isLocal(contact)) yield problem("kind", "notLocal");
  }
  if (id === DESK_ID) {
    if (!phone) yield problem("phone", "deskNumber");
    if (/^\d/.test(phone)) yield problem("phone", "fullNumber");
    if (group !== "assistance") yield problem("group", "deskGroup");
  }
  if (!phone && secondPhone) yield problem("phone", "secondAlone");
  if (!phone && !email) yield problem("phone", "unreachable");
  if (!allowDemo && EXAMPLE_EMAIL.test(email))
    yield problem("email", "exampleEmail");
}

/** A local business has one name for both languages, and its kind gives its group and its purpose. */
function withLocalDefaults(input) {
  if (!Object.hasOwn(KINDS, input.kind)) return input;
  const { group, fr, en } = KINDS[input.kind];
  const { title, purpose } = input;
  return {
    ...input,
    group: input.group || group,
    title: { fr: title?.fr || title?.en, en: title?.en || title?.fr },
    purpose: { fr: purpose?.fr || fr, en: purpose?.en || en },
  };
}

/**
 * Returns `{ contact, problems }`: the contact as it is stored (texts trimmed, numbers in dialled
 * form, optional fields filled in), and what is wrong with it. `rules` is
 * `{ country, timeZone, allowDemo }`.
 */
export function cleanContact(given, rules) {
  const input = withLocalDefaults(given);
  const { id, group, title, purpose } = input;
  const contact = tidied({
    id,
    group,
    title,
    purpose,
    ...BLANK_FIELDS,
    ...input,
  });
  // To the metre, so that a position reads back as it was written.
  for (const axis of ["lat", "lon"])
    if (Number.isFinite(contact[axis]))
      contact[axis] = Number(contact[axis].toFixed(5)) || 0;
  const problems = [
    ...cleanNumber(contact, "phone", rules),
    ...cleanNumber(contact, "secondPhone", rules),
    ...findProblems(contactSchema, contact).map(schemaProblem),
    ...ruleProblems(contact, rules),
  ];
  const wellFormed = !problems.some(({ field }) => /^schedule/.test(field));
  if (contact.schedule && wellFormed) {
    problems.push(
      ...scheduleProblems(contact.schedule),
      ...zoneProblems(contact, rules),
    );
  }
  return { contact, problems: onePerField(problems) };
}

/** As `cleanContact`, for a contact that an editor saves: the app promises a desk that never closes. */
export function cleanEditedContact(input, rules) {
  const { contact, problems } = cleanContact(input, rules);
  const { id, schedule } = contact;
  if (
    id === DESK_ID &&
    schedule &&
    problems.length === 0 &&
    !isAlwaysOpen(schedule)
  )
    problems.push(problem("schedule.week.mon", "deskHours"));
  return { contact, problems };
}

/** What is wrong with clean contacts taken together. A problem has the `index` of its contact, if any. */
export function directoryProblems(contacts) {
  if (contacts.length > MAX_CONTACTS)
    return [problem("", "tooMany", MAX_CONTACTS)];
  const problems = [];
  const byId = new Map(contacts.map((contact) => [contact.id, contact]));
  const claimsService = findClaimsService(contacts);
  const seen = new Set();
  for (const [index, contact] of contacts.entries()) {
    const { id, alternativeId } = contact;
    if (contact.claimsService && contact !== claimsService)
      problems.push({
        index,
        ...problem("claimsService", "secondClaimsService", claimsService.id),
      });
    if (!contact.deskOnly && byId.get(alternativeId)?.deskOnly)
      problems.push({
        index,
        ...problem("alternativeId", "hiddenAlternative", alternativeId),
      });
    if (seen.has(id))
      problems.push({ index, ...problem("id", "duplicateId", id) });
    seen.add(id);
    if (alternativeId && (alternativeId === id || !byId.has(alternativeId))) {
      problems.push({
        index,
        ...problem("alternativeId", "alternative", alternativeId),
      });
    }
  }
  if (!findDesk(contacts)) problems.push(problem("", "noDesk", DESK_ID));
  if (JSON.stringify(contacts).length > MAX_DIRECTORY_CHARACTERS) {
    problems.push(problem("", "tooLarge"));
  }
  return problems;
}

/** As `cleanContact`, for an operator's correction of the `original` centre: `{ correction, problems }`. */
export function cleanCorrection(input, original) {
  const correction = tidied(input);
  // A rescue centre's number is real even in a demo.
  const rules = { country: original.country, allowDemo: false };
  const problems = [
    ...cleanNumber(correction, "phone", rules),
    ...findProblems(centreCorrectionSchema, correction).map(schemaProblem),
  ];
  // A short number would ring whichever centre the phone's network picks.
  if (/^\d/.test(correction.phone))
    problems.push(problem("phone", "fullNumber"));
  return { correction, problems: onePerField(problems) };
}
