import { changedFields } from "./lists.js";

/**
 * What turns one directory into another: the contacts `added` and `removed`, those `changed` with
 * their `fields`, and whether those that stay are `reordered`.
 */
export function compareContacts(before, after) {
  const old = new Map(before.map((contact) => [contact.id, contact]));
  const kept = after.filter(({ id }) => old.has(id));
  const keptIds = new Set(kept.map(({ id }) => id));
  // A contact that changes group moves with it, which is no reordering.
  const settled = kept.filter(({ id, group }) => old.get(id).group === group);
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

/** Those changes for the audit trail. A removed contact is kept whole, so that it can be put back. */
export function auditEntries({ added, removed, changed, reordered }, movedId) {
  const entry = (verb, id, detail) => ({
    action: `contact.${verb}`,
    subject: id ? `contact:${id}` : "contacts",
    detail,
  });
  return [
    ...added.map((contact) => entry("added", contact.id, { contact })),
    ...changed.map(({ id, fields }) => entry("changed", id, { fields })),
    ...removed.map((contact) => entry("removed", contact.id, { contact })),
    ...(reordered ? [entry("reordered", movedId)] : []),
  ];
}
