import uuid from "react-native-uuid";

import { STORAGE_KEYS } from "~/storage/keys";

import createStoredStore from "./createStoredStore";

/** The people who are texted the position, as `{ id, name, phone }`, where `phone` may be null. Signing out keeps them. */
export const useEmergencyContacts = createStoredStore({
  key: STORAGE_KEYS.shareContacts,
  initial: { contacts: [] },
  isSound: ({ contacts }) =>
    contacts.every(({ id, name, phone }) =>
      [id, name, phone ?? ""].every((field) => typeof field === "string"),
    ),
  merge: (stored, current) => ({
    contacts: [...stored.contacts, ...current.contacts],
  }),
});

/** Adds a contact, or replaces the one with the same `id`. */
export function saveEmergencyContact({ id = uuid.v4(), name, phone = null }) {
  const saved = { id, name, phone };
  useEmergencyContacts.setState(({ contacts }) => ({
    contacts: contacts.some((contact) => contact.id === id)
      ? contacts.map((contact) => (contact.id === id ? saved : contact))
      : [...contacts, saved],
  }));
}

export const removeEmergencyContact = (id) =>
  useEmergencyContacts.setState(({ contacts }) => ({
    contacts: contacts.filter((contact) => contact.id !== id),
  }));
