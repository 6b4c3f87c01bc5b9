// A list of businesses often comes with no ids, and is imported again each time that it changes.
import { idFromLabel, newId } from "#core/directory/newId.js";
import { readTypedNumber } from "#core/phone/typedNumber.js";
import { comparableKey } from "#core/text/comparable.js";
import { readId } from "./columns.js";
import { mapWithPauses } from "./pauses.js";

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

function traitsOfRow({ cells }, index, country) {
  const label = cells.label_en || cells.label_fr || "";
  return {
    index,
    label,
    id: idFromLabel(label),
    name: comparableKey(label),
    port: comparableKey(cells.port ?? ""),
    phone: readTypedNumber(cells.phone ?? "", country),
  };
}

/**
 * The id of each row: its own, else that of the one contact of `current` that it plainly is, else
 * one that no contact has had. So a branch never takes over the settings of another of its name.
 */
export async function idsOfRows(rows, { current, removedIds, country }) {
  const ids = rows.map(({ cells }) => readId(cells.id));
  const named = new Set(ids);
  const contactsLeft = new Set(
    current.filter(({ id }) => !named.has(id)).map(traitsOfContact),
  );
  const blanks = [...ids.keys()].filter((index) => !ids[index]);
  const rowsLeft = new Set(
    await mapWithPauses(blanks, (index) =>
      traitsOfRow(rows[index], index, country),
    ),
  );

  for (const traits of LIKENESSES) {
    const contacts = aloneWith(traits, contactsLeft);
    for (const [key, row] of aloneWith(traits, rowsLeft)) {
      const contact = row && contacts.get(key);
      if (!contact || (row.port && contact.port && row.port !== contact.port))
        continue;
      ids[row.index] = contact.id;
      rowsLeft.delete(row);
      contactsLeft.delete(contact);
    }
  }

  const taken = new Set([
    ...ids,
    ...removedIds,
    ...current.map(({ id }) => id),
  ]);
  await mapWithPauses(rowsLeft, ({ index, label }) => {
    ids[index] = newId(label, taken);
    taken.add(ids[index]);
  });
  return ids;
}
