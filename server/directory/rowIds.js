// A list of businesses often comes with no ids, and is imported again each time that it changes.
import { idFromLabel, newId } from "#core/directory/newId.js";
import { readTypedNumber } from "#core/phone/typedNumber.js";
import { comparableKey } from "#core/text/comparable.js";
import { readId } from "./columns.js";

// What must agree for a row to be a known contact, the surest first.
const LIKENESSES = [
  ["name", "port"],
  ["name", "port", "phone"],
  ["name", "phone"],
  ["name"],
  ["id"],
];

/** The records that are alone to have their values of `traits`, by those values. */
function aloneWith(traits, records) {
  const found = new Map();
  for (const record of records) {
    const key = JSON.stringify(traits.map((trait) => record[trait]));
    found.set(key, found.has(key) ? null : record);
  }
  return found;
}

const traitsOfContact = ({ id, title, port, phone }) => ({
  id,
  name: comparableKey(title.en),
  port: comparableKey(port ?? ""),
  phone,
});

const traitsOfRow = (label, { port = "", phone = "" }, country) => ({
  id: idFromLabel(label),
  name: comparableKey(label),
  port: comparableKey(port),
  // Reading a number is slow, and most rows are recognised without it.
  get phone() {
    return readTypedNumber(phone, country);
  },
});

/**
 * The id of each row: its own, else that of the one contact of `current` that it plainly is, else
 * one that no contact has had. So a branch never takes over the settings of another of its name.
 */
export function idsOfRows(rows, { current, removedIds, country }) {
  const ids = rows.map(({ cells }) => readId(cells.id));
  const labels = rows.map(
    ({ cells }) => cells.label_en || cells.label_fr || "",
  );
  const named = new Set(ids);
  const contactsLeft = new Set(
    current.filter(({ id }) => !named.has(id)).map(traitsOfContact),
  );
  const rowsLeft = new Map();
  rows.forEach(({ cells }, index) => {
    if (!ids[index])
      rowsLeft.set(traitsOfRow(labels[index], cells, country), index);
  });

  for (const traits of LIKENESSES) {
    if (contactsLeft.size === 0) break;
    const contacts = aloneWith(traits, contactsLeft);
    for (const [key, row] of aloneWith(traits, rowsLeft.keys())) {
      const contact = row && contacts.get(key);
      if (!contact || (row.port && contact.port && row.port !== contact.port))
        continue;
      ids[rowsLeft.get(row)] = contact.id;
      rowsLeft.delete(row);
      contactsLeft.delete(contact);
    }
  }

  const taken = new Set([
    ...ids,
    ...removedIds,
    ...current.map(({ id }) => id),
  ]);
  for (const index of rowsLeft.values()) {
    ids[index] = newId(labels[index], taken);
    taken.add(ids[index]);
  }
  return ids;
}
