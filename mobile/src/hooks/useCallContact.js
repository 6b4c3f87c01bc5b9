import { DESK_ID } from "#core/directory/contacts.js";
import { call } from "~/stores/outgoing";

import useCallDesk from "./useCallDesk";

/** Returns `callContact(contact, number?)`. A call to the desk also gets its card, notice and log. */
export default function useCallContact() {
  const callDesk = useCallDesk();
  return (contact, number = contact.phone) =>
    contact.id === DESK_ID ? callDesk(number) : call(number);
}
