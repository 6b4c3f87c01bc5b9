// Each change takes an `editor`: { db, insurer, actor, live }, with no `live` in a command.
import { isDeepStrictEqual } from "node:util";

import {
  cleanEditedContact,
  directoryProblems,
} from "#core/directory/checks.js";
import {
  DESK_ID,
  LATER_FIELDS,
  findClaimsService,
  inDisplayOrder,
  isLocal,
  isShownToBoaters,
  sectionOf,
  withEveryField,
} from "#core/directory/contacts.js";
import { newId } from "#core/directory/newId.js";
import { httpError } from "../web/errors.js";
import { auditEntries, compareContacts } from "./changes.js";
import { latestEdits, removedContactIds } from "./history.js";
import {
  changeList,
  findRecord,
  findUnchanged,
  listReader,
  refuseProblems,
  seedList,
  versionAfter,
  withRevision,
} from "./lists.js";

const LIST = "contacts";

/** Copies the profile's contacts into a new database, and never again. */
export const seedContacts = (db, { contacts, contactsVersion }) =>
  seedList(db, LIST, {
    version: versionAfter(contactsVersion),
    content: contacts,
  });

/** `{ version, items }` as they are stored. */
export const readContacts = listReader(LIST, ({ version, content }) => ({
  version,
  items: withEveryField(content),
}));

/** `{ version, items }` for phones, with the plain `label` and `hours` in English. */
export const publishedContacts = listReader(LIST, ({ version, content }) => ({
  version,
  items: withEveryField(content)
    .filter(isShownToBoaters)
    .map((contact) => ({
      ...contact,
      label: contact.title.en,
      hours: contact.hoursText?.en ?? null,
    })),
}));

/** The rules that this insurer's numbers and addresses are checked by. */
export const rulesOf = ({ country, timeZone, demo }) => ({
  country,
  timeZone,
  allowDemo: demo,
});

/** Replaces the directory by `edit(contacts, version)` if that is valid, and returns the changes. */
export async function editContacts(editor, edit, movedId) {
  const { changes } = await changeList(editor, LIST, ({ version, content }) => {
    const before = withEveryField(content);
    const contacts = inDisplayOrder(withEveryField(edit(before, version)));
    refuseProblems(directoryProblems(contacts));
    const changes = compareContacts(before, contacts);
    return {
      content: contacts,
      changes,
      audit: auditEntries(before, changes, movedId),
    };
  });
  return changes;
}

function cleaned(input, { insurer }) {
  const { contact, problems } = cleanEditedContact(input, rulesOf(insurer));
  refuseProblems(problems);
  return contact;
}

/** The contacts, of which `chosen` is then the only claims service, if it is one. */
const makingWayFor = (chosen, contacts) =>
  contacts.map((other) =>
    chosen.claimsService && other !== chosen
      ? { ...other, claimsService: false }
      : other,
  );

const isSameContact = (a, b) =>
  isDeepStrictEqual(a, { ...b, id: a.id, claimsService: a.claimsService });

/**
 * Adds a contact at the end of its group. With no id, it gets one from its English label.
 * The very same contact again, as after a lost answer, adds nothing.
 */
export async function addContact(editor, input) {
  const removedIds = input.id ? [] : await removedContactIds(editor.db);
  let contact;
  await editContacts(editor, (contacts) => {
    contact = cleaned({ ...input, id: input.id ?? "new" }, editor);
    const same = contacts.find(
      (other) =>
        (!input.id || other.id === input.id) && isSameContact(other, contact),
    );
    if (same) {
      contact = same;
      return contacts;
    }
    const taken = new Set([...removedIds, ...contacts.map(({ id }) => id)]);
    contact.id = input.id ?? newId(contact.title.en, taken);
    // A claims contact fills an empty Claims service screen, unless its editor says otherwise.
    contact.claimsService =
      input.claimsService ??
      (contact.group === "claims" &&
        !isLocal(contact) &&
        !contact.deskOnly &&
        !findClaimsService(contacts));
    return makingWayFor(contact, [...contacts, contact]);
  });
  return withRevision(contact);
}

/** Replaces a contact, unless it changed since its `revision` was read. */
export async function replaceContact(editor, id, { revision, ...input }) {
  let contact;
  await editContacts(editor, (contacts) => {
    const old = findUnchanged(contacts, id, revision);
    // Leaving out `deskOnly`, say, must not publish a contact.
    const kept = Object.keys(LATER_FIELDS).map((field) => [field, old[field]]);
    contact = cleaned({ ...Object.fromEntries(kept), ...input, id }, editor);
    return makingWayFor(
      contact,
      contacts.map((other) => (other === old ? contact : other)),
    );
  });
  return withRevision(contact);
}

/** Undoes the removal of a contact. One that is there already is left as it is. */
export async function restoreContact(editor, id) {
  const { action, detail } = (await latestEdits(editor.db, [id])).get(id) ?? {};
  await editContacts(editor, (contacts) => {
    if (contacts.some((contact) => contact.id === id)) return contacts;
    if (action !== "contact.removed")
      throw httpError(404, "No such contact was removed.", {
        code: "not_found",
      });
    const { place = contacts.length, offeredBy = [] } = detail;
    const [removed] = withEveryField([detail.contact]);
    const alternative = contacts.find(
      (other) =>
        other.id === removed.alternativeId &&
        (removed.deskOnly || isShownToBoaters(other)),
    );
    const contact = {
      ...removed,
      claimsService: removed.claimsService && !findClaimsService(contacts),
      alternativeId: alternative?.id ?? null,
    };
    return contacts
      .map((other) =>
        offeredBy.includes(other.id) && !other.alternativeId
          ? { ...other, alternativeId: id }
          : other,
      )
      .toSpliced(place, 0, contact);
  });
}

/** Removes a contact, also as the out-of-hours alternative of others. */
export const removeContact = (editor, id, revision) =>
  editContacts(editor, (contacts) => {
    const old = findUnchanged(contacts, id, revision);
    return contacts
      .filter((other) => other !== old)
      .map((other) =>
        other.alternativeId === id ? { ...other, alternativeId: null } : other,
      );
  });

/** Moves a contact one place "up" or "down" its group. */
export const moveContact = (editor, id, direction) =>
  editContacts(
    editor,
    (contacts) => {
      const from = contacts.indexOf(findRecord(contacts, id));
      const to = from + (direction === "up" ? -1 : 1);
      const [moved, neighbour] = [contacts[from], contacts[to]];
      if (
        !neighbour ||
        sectionOf(neighbour) !== sectionOf(moved) ||
        [id, neighbour.id].includes(DESK_ID)
      ) {
        throw httpError(409, `This contact cannot move further ${direction}.`, {
          code: "cannot_move",
        });
      }
      return contacts.with(from, neighbour).with(to, moved);
    },
    id,
  );
