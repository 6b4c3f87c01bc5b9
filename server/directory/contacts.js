// Each change takes an `editor`: { db, insurer, actor, live }, with no `live` in a command.
import { cleanContact, directoryProblems } from "#core/directory/checks.js";
import { DESK_ID, inDisplayOrder } from "#core/directory/contacts.js";
import { comparableWords } from "#core/text/comparable.js";
import { isSeeded } from "../db/seedOnce.js";
import { httpError } from "../web/errors.js";
import { auditEntries, compareContacts } from "./changes.js";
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

/** Whether the database has a directory yet. */
export const hasContacts = (db) => isSeeded(db, LIST);

/** `{ version, items }` as they are stored. */
export const readContacts = listReader(LIST, ({ version, content }) => ({
  version,
  items: content,
}));

/** `{ version, items }` for phones, with the plain `label` and `hours` in English. */
export const publishedContacts = listReader(LIST, ({ version, content }) => ({
  version,
  items: content.map((contact) => ({
    ...contact,
    label: contact.title.en,
    hours: contact.hoursText?.en ?? null,
  })),
}));

/** The rules that this insurer's numbers and addresses are checked by. */
export const rulesOf = ({ country, demo }) => ({ country, allowDemo: demo });

/** An id made from a label, which `taken` (a Set) lacks. */
export function newId(label, taken) {
  const words = comparableWords(label)
    .slice(0, 50)
    .match(/[a-z\d]+/g);
  const stem = words?.join("-") ?? "contact";
  let id = stem;
  for (let number = 2; taken.has(id); number += 1) id = `${stem}-${number}`;
  return id;
}

/** Replaces the directory by `edit(contacts, version)` if that is valid, and returns the changes. */
export async function editContacts(editor, edit, movedId) {
  const { changes } = await changeList(editor, LIST, ({ version, content }) => {
    const contacts = inDisplayOrder(edit(content, version));
    refuseProblems(directoryProblems(contacts));
    const changes = compareContacts(content, contacts);
    return {
      content: contacts,
      changes,
      audit: auditEntries(changes, movedId),
    };
  });
  return changes;
}

function cleaned(input, { insurer }) {
  const { contact, problems } = cleanContact(input, rulesOf(insurer));
  refuseProblems(problems);
  return contact;
}

/** Adds a contact at the end of its group. With no id, it gets one from its English label. */
export async function addContact(editor, input) {
  const { added } = await editContacts(editor, (contacts) => {
    const id =
      input.id ??
      newId(input.title.en, new Set(contacts.map((contact) => contact.id)));
    return [...contacts, cleaned({ ...input, id }, editor)];
  });
  return withRevision(added[0]);
}

/** Replaces a contact, unless it changed since its `revision` was read. */
export async function replaceContact(editor, id, { revision, ...input }) {
  const contact = cleaned({ ...input, id }, editor);
  await editContacts(editor, (contacts) => {
    const old = findUnchanged(contacts, id, revision);
    return contacts.map((other) => (other === old ? contact : other));
  });
  return withRevision(contact);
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
        neighbour?.group !== moved.group ||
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
