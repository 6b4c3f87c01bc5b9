import { useRef } from "react";

import { idFromLabel } from "#core/directory/newId.js";

import { api, useAction } from "../../api/index.js";
import { CONTACTS } from "./paths.js";

// The random end keeps it apart from a removed contact of the same name, and from a colleague's.
const uniqueId = (label) =>
  `${idFromLabel(label)}-${crypto.getRandomValues(new Uint32Array(1))[0].toString(36)}`;

const replace = (contact, revision) =>
  api("PUT", `${CONTACTS}/${contact.id}`, { body: { ...contact, revision } });

/** Saves a contact: over its `revision` if it is stored, else as a new one, under its `id` if it had one. */
export function useSaveContact(onSuccess) {
  // The id of a new contact whose answer never came. The server may have it all the same.
  const unanswered = useRef(null);

  async function add(contact, formerId) {
    if (unanswered.current) {
      const { items } = await api("GET", CONTACTS);
      const stored = items.find(({ id }) => id === unanswered.current);
      if (stored)
        return replace({ ...contact, id: stored.id }, stored.revision);
    }
    const id = formerId ?? unanswered.current ?? uniqueId(contact.title.en);
    try {
      return await api("POST", CONTACTS, { body: { ...contact, id } });
    } catch (error) {
      const isRefusal = error.status >= 400 && error.status < 500;
      if (!isRefusal) unanswered.current = id;
      throw error;
    }
  }

  return useAction(
    ({ contact, id, revision }) =>
      revision ? replace(contact, revision) : add(contact, id),
    { refreshes: [CONTACTS], onSuccess },
  );
}
