import { dialledNumber } from "#core/phone/numbers.js";
import { useEmergencyContacts } from "~/stores/emergencyContacts";
import { sendText } from "~/stores/outgoing";

/** The emergency contacts who have a number, and `send(text)`, which opens one message to them all and answers as `sendText` does. */
export default function useEmergencyText() {
  const all = useEmergencyContacts((state) => state.contacts);
  const contacts = all.filter(({ phone }) => phone);
  const numbers = new Set(contacts.map(({ phone }) => dialledNumber(phone)));
  return { contacts, send: (text) => sendText([...numbers], text) };
}
