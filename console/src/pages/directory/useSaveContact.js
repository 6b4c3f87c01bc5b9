import { useRef } from "react";

import { newId } from "#core/directory/newId.js";

import { api, useAction } from "../../api/index.js";
import { CONTACTS } from "./paths.js";

const replace = (contact, revision) =>
  api("PUT", `${CONTACTS}/${contact.id}`, { body: { ...contact, revision } });

/** Saves a contact: over its `revision` if it is stored, else as a new one, under its `id` if it had one. */
export function useSaveContact(directory, onSuccess) {
  // The id of a new contact whose answer never came. The server may have it all the same.
  const unanswered = useRef(null);

  async function add(contact, formerId) {
    if (unanswered.current) {
      const { items } = await api("GET", CONTACTS);
      const stored = items.find(({ id }) => id === unanswered.current);
      if (stored)
        return replace({ ...contact, id: stored.id }, stored.revision);
    }
    const id =
      formerId ??
      unanswered.current ??
      newId(
        contact.title.en,
        new Set(directory.items.map((other) => other.id)),
      );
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
