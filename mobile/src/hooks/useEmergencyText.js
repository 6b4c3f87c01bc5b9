import { dialledNumber } from "#core/directory/phone.js";
import { useEmergencyContacts } from "~/stores/emergencyContacts";
import { sendText } from "~/stores/outgoing";

/** The emergency contacts, and `send(text)`, which opens one message to them all and answers as `sendText` does. */
export default function useEmergencyText() {
  const contacts = useEmergencyContacts((state) => state.contacts);
  const numbers = new Set(contacts.map(({ phone }) => dialledNumber(phone)));
  return { contacts, send: (text) => sendText([...numbers], text) };
}
