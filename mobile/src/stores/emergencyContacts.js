import { create } from "zustand";
import { persist } from "zustand/middleware";

import newId from "~/device/newId";
import { STORAGE_KEYS } from "~/storage/keys";

import { isText, onPhone } from "./persistence";

const isContact = ({ id, name, phone }) =>
  [id, name, phone ?? ""].every(isText);

/** The people who are texted the position, as `{ id, name, phone }`, where `phone` may be null. Signing out keeps them. */
export const useEmergencyContacts = create(
  persist(
    () => ({ contacts: [] }),
    onPhone(STORAGE_KEYS.shareContacts, { contacts: [isContact] }),
  ),
);

/** Adds a contact, or replaces the one with the same `id`. */
export function saveEmergencyContact({ id = newId(), name, phone = null }) {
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
