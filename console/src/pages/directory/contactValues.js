// A contact as the editor's form holds it, and back.
import { cleanEditedContact } from "#core/directory/checks.js";
import { BLANK_FIELDS } from "#core/directory/contacts.js";
import { positionText } from "#core/directory/positionText.js";
import { shownNumber } from "#core/phone/numbers.js";
import { readPosition } from "#core/position/typedCoordinate.js";

const NO_TEXT = { fr: "", en: "" };

export const BLANK_CONTACT = {
  ...BLANK_FIELDS,
  group: "assistance",
  title: NO_TEXT,
  purpose: NO_TEXT,
};

export const valuesOf = (
  { id: _id, revision: _revision, lat, lon, ...contact },
  country,
) => ({
  ...contact,
  phone: shownNumber(contact.phone ?? "", country),
  secondPhone: shownNumber(contact.secondPhone ?? "", country),
  email: contact.email ?? "",
  alternativeId: contact.alternativeId ?? "",
  hoursText: contact.hoursText ?? NO_TEXT,
  haveReady: contact.haveReady ?? NO_TEXT,
  searchWords: contact.searchWords ?? "",
  kind: contact.kind ?? "",
  port: contact.port ?? "",
  position: positionText({ lat, lon }),
});

/** The form's values as `{ contact, problems }`. */
export function contactOf(
  { position, ...values },
  id,
  { country, timeZone, demo },
) {
  const { lat = null, lon = null, message } = readPosition(position);
  const { contact, problems } = cleanEditedContact(
    { ...values, id, lat, lon },
    { country, timeZone, allowDemo: demo },
  );
  if (message) problems.push({ field: "position", message });
  return { contact, problems };
}
