// Every way into the directory (profile, console, CSV) passes through these checks.
import { findProblems } from "../validation.js";
import { BLANK_FIELDS, DESK_ID, findDesk } from "./contacts.js";
import { isFictionNumber } from "../phone/numbers.js";
import { onePerField, problem, schemaProblem } from "../problems.js";
import { WEEKDAYS, closureMinutes, periodMinutes } from "./schedule.js";
import {
  MAX_CONTACTS,
  MAX_DIRECTORY_CHARACTERS,
  centreCorrectionSchema,
  contactSchema,
} from "./schemas.js";
import { readTypedNumber } from "../phone/typedNumber.js";

const EXAMPLE_EMAIL = /[@.]example\.(com|org|net)$/i;
const OPTIONAL_TEXTS = [
  "phone",
  "secondPhone",
  "email",
  "alternativeId",
  "coverageNoteFr",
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
  if (!number) return [problem(field, "phone", typed.slice(0, 40))];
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

function* ruleProblems(contact, { allowDemo }) {
  const { id, group, phone, secondPhone, email } = contact;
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

/**
 * Returns `{ contact, problems }`: the contact as it is stored (texts trimmed, numbers in dialled
 * form, optional fields filled in), and what is wrong with it. `rules` is `{ country, allowDemo }`.
 */
export function cleanContact(input, rules) {
  const { id, group, title, purpose } = input;
  const contact = tidied({
    id,
    group,
    title,
    purpose,
    ...BLANK_FIELDS,
    ...input,
  });
  const problems = [
    ...cleanNumber(contact, "phone", rules),
    ...cleanNumber(contact, "secondPhone", rules),
    ...findProblems(contactSchema, contact).map(schemaProblem),
    ...ruleProblems(contact, rules),
  ];
  const wellFormed = !problems.some(({ field }) => /^schedule/.test(field));
  if (contact.schedule && wellFormed) {
    problems.push(...scheduleProblems(contact.schedule));
  }
  return { contact, problems: onePerField(problems) };
}

/** What is wrong with clean contacts taken together. A problem has the `index` of its contact, if any. */
export function directoryProblems(contacts) {
  if (contacts.length > MAX_CONTACTS)
    return [problem("", "tooMany", MAX_CONTACTS)];
  const problems = [];
  const ids = new Set(contacts.map(({ id }) => id));
  const seen = new Set();
  for (const [index, { id, alternativeId }] of contacts.entries()) {
    if (seen.has(id))
      problems.push({ index, ...problem("id", "duplicateId", id) });
    seen.add(id);
    if (alternativeId && (alternativeId === id || !ids.has(alternativeId))) {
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
