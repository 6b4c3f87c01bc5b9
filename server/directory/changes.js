import { sectionOf } from "#core/directory/contacts.js";
import { changedFields } from "./lists.js";

/**
 * What turns one directory into another: the contacts `added` and `removed`, those `changed` with
 * their `fields`, and whether those that stay are `reordered`.
 */
export function compareContacts(before, after) {
  const old = new Map(before.map((contact) => [contact.id, contact]));
  const kept = after.filter(({ id }) => old.has(id));
  const keptIds = new Set(kept.map(({ id }) => id));
  // A contact that changes section moves with it, which is no reordering.
  const settled = kept.filter(
    (contact) => sectionOf(old.get(contact.id)) === sectionOf(contact),
  );
  const place = new Map(before.map(({ id }, index) => [id, index]));
  return {
    added: after.filter(({ id }) => !old.has(id)),
    removed: before.filter(({ id }) => !keptIds.has(id)),
    changed: kept
      .map((contact) => ({
        id: contact.id,
        title: contact.title,
        fields: changedFields(old.get(contact.id), contact),
      }))
      .filter(({ fields }) => fields.length > 0),
    reordered: settled.some(
      ({ id }, index) =>
        index > 0 && place.get(id) < place.get(settled[index - 1].id),
    ),
  };
}

/** Those changes for the audit trail. A removed contact is kept whole, with its place and those who offered it, so that it can be put back. */
export function auditEntries(
  before,
  { added, removed, changed, reordered },
  movedId,
) {
  const entry = (verb, id, detail) => ({
    action: `contact.${verb}`,
    subject: id ? `contact:${id}` : "contacts",
    detail,
  });
  return [
    ...added.map((contact) => entry("added", contact.id, { contact })),
    ...changed.map(({ id, fields }) => entry("changed", id, { fields })),
    ...removed.map((contact) =>
      entry("removed", contact.id, {
        contact,
        place: before.indexOf(contact),
        offeredBy: before
          .filter(({ alternativeId }) => alternativeId === contact.id)
          .map(({ id }) => id),
      }),
    ),
    ...(reordered ? [entry("reordered", movedId)] : []),
  ];
}
