import { dialledNumber } from "#core/phone/numbers.js";
import { describePosition } from "#core/share/position.js";
import i18n from "~/i18n";
import { useEmergencyContacts } from "~/stores/emergencyContacts";
import { sendText } from "~/stores/outgoing";
import { placeInWords } from "~/stores/place";
import { readBoat } from "~/stores/position";
import { useSettings } from "~/stores/settings";

/** The boat's position for people ashore, or null without a fix. It ends with decimal degrees, which any map can search for. */
export function positionText() {
  const boat = readBoat();
  if (!boat.fix) return null;
  const format = { ...useSettings.getState(), language: i18n.language };
  const { caution, ...facts } = describePosition(boat, format);
  const place = placeInWords({ ...boat.fix, accuracyM: boat.trust.errorM });
  const placeAndTime = [place, facts.time].filter(Boolean).join(", ");
  const body = i18n.t("share:text.body", { ...facts, placeAndTime });
  return caution ? `${caution}\n${body}` : body;
}

/** The emergency contacts who have a number, and `send(text)`, which opens one message to them all and answers as `sendText` does. */
export default function useEmergencyText() {
  const all = useEmergencyContacts((state) => state.contacts);
  const contacts = all.filter(({ phone }) => phone);
  const numbers = new Set(contacts.map(({ phone }) => dialledNumber(phone)));
  return { contacts, send: (text) => sendText([...numbers], text) };
}
