import { isSupportedCountry } from "libphonenumber-js/max";

import {
  cleanContact,
  cleanCorrection,
  cleanNumber,
  directoryProblems,
} from "../directory/checks.js";
import {
  inDisplayOrder,
  isLocal,
  isShownToBoaters,
  withEveryField,
} from "../directory/contacts.js";
import { schemaProblem } from "../problems.js";
import centres from "../rescue/centres.json" with { type: "json" };
import { isTimeZone } from "../time/wallClock.js";
import { findProblems } from "../validation.js";

const EXAMPLE_SITE =
  /^https?:\/\/([^/?#]*\.)?example\.(com|org|net)([:/?#]|$)/i;

const workingDays = { type: "integer", minimum: 1, maximum: 365 };

const profileSchema = {
  type: "object",
  required: [
    "name",
    "country",
    "timeZone",
    "smsNumber",
    "claimDeadline",
    "contacts",
  ],
  additionalProperties: false,
  properties: {
    demo: { type: "boolean" },
    name: { type: "string", minLength: 1, maxLength: 80 },
    appName: { type: "string", minLength: 1, maxLength: 30 },
    colour: { type: "string" },
    logo: { type: "string", minLength: 1 },
    privacyUrl: { type: "string" },
    advice: { type: "string", minLength: 1 },
    country: { type: "string" },
    timeZone: { type: "string", minLength: 1 },
    smsNumber: { type: "string" },
    claimDeadline: {
      type: "object",
      required: ["workingDays", "theftWorkingDays"],
      additionalProperties: false,
      properties: { workingDays, theftWorkingDays: workingDays },
    },
    contactsVersion: { type: "string", format: "date-time" },
    contacts: { type: "array", items: { type: "object" } },
    centreCorrections: {
      type: "object",
      additionalProperties: { type: "object" },
    },
  },
};

export function refuse(field, reason) {
  throw new Error(`Insurer profile${field ? `, ${field}` : ""}: ${reason}`);
}

function refuseAny(problems, within = "") {
  if (problems.length === 0) return;
  const [{ index, field, message }] = problems;
  refuse(
    [within, index, field].filter((part) => part || part === 0).join("."),
    message.en,
  );
}

/** The corrected fields of rescue centres, by id. */
function checkCorrections(corrections = {}) {
  const checked = {};
  for (const [id, given] of Object.entries(corrections)) {
    const centre = centres.items.find((one) => one.id === id);
    if (!centre)
      refuse(
        `centreCorrections.${id}`,
        "No rescue centre has this id. Take it from core/rescue/centres.json.",
      );
    const {
      name,
      phone,
      lat,
      lon,
      coverageNote,
      coverageNoteFr = null,
    } = centre;
    const { correction, problems } = cleanCorrection(
      { name, phone, lat, lon, coverageNote, coverageNoteFr, ...given },
      centre,
    );
    refuseAny(problems, `centreCorrections.${id}`);
    checked[id] = Object.fromEntries(
      Object.keys(given).map((field) => [field, correction[field]]),
    );
  }
  return checked;
}

/**
 * Returns a profile as the app and the server use it, or throws an error that names the wrong
 * field. Unless `allowDemo`, it refuses the demo profile and anything left over from it.
 */
export function checkProfile(input, { allowDemo = false } = {}) {
  refuseAny(findProblems(profileSchema, input).map(schemaProblem));
  const { demo = false, country, timeZone, contactsVersion = 0 } = input;
  if (demo && !allowDemo) {
    refuse(
      "demo",
      "This is the demo profile, whose numbers ring nowhere. Set INSURER_FILE to the insurer's own.",
    );
  }
  if (!isSupportedCountry(country)) {
    refuse("country", "Give a two-letter country code, such as FR.");
  }
  if (!isTimeZone(timeZone)) {
    refuse(
      "timeZone",
      "Give a time zone by its IANA name, such as Europe/Paris.",
    );
  }
  if (!/^#[\da-f]{6}$/i.test(input.colour ?? "#000000"))
    refuse("colour", "Give a colour as #rrggbb, such as #00695C.");
  if ("privacyUrl" in input && !/^https?:\/\/[^\s/]\S*$/.test(input.privacyUrl))
    refuse("privacyUrl", "Give the policy's whole address, from https://.");
  if (!allowDemo && EXAMPLE_SITE.test(input.privacyUrl))
    refuse("privacyUrl", "This is an example address. Give the insurer's own.");

  const rules = { country, timeZone, allowDemo };
  const profile = {
    ...input,
    demo,
    contactsVersion: new Date(contactsVersion).toISOString(),
  };
  refuseAny(cleanNumber(profile, "smsNumber", rules));
  const contacts = withEveryField(input.contacts).map((given, index) => {
    const { contact, problems } = cleanContact(given, rules);
    refuseAny(problems, `contacts.${index}`);
    return contact;
  });
  refuseAny(directoryProblems(contacts), "contacts");
  const centreCorrections = checkCorrections(input.centreCorrections);
  return { ...profile, contacts: inDisplayOrder(contacts), centreCorrections };
}

/**
 * A checked profile as boaters get it, without the contacts kept for the desk. A web page also
 * leaves out the local ones, which may be thousands and which it fetches anyway.
 */
export const profileForBoaters = (profile, { inPage = false } = {}) => ({
  ...profile,
  contacts: profile.contacts.filter(
    (contact) => isShownToBoaters(contact) && !(inPage && isLocal(contact)),
  ),
});
