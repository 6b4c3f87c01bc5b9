import { setTimeout as sleep } from "node:timers/promises";
import { readContacts } from "../../directory/contacts.js";

// A page holds the rescue numbers, so it goes out even while the database is down.
const LONGEST_WAIT_MS = 500;

/** Returns `read()`, which gives the app's config with the profile's contacts as operators have since edited them. */
export function pageConfigReader({ config, db, log }) {
  const ids = new Set(config.insurer.contacts.map(({ id }) => id));
  let { contacts } = config.insurer;

  return async function read() {
    const reading = readContacts(db).then(
      ({ items }) => (contacts = items.filter(({ id }) => ids.has(id))),
      (err) => log.warn({ err }, "a page has the contacts as last read"),
    );
    await Promise.race([reading, sleep(LONGEST_WAIT_MS, null, { ref: false })]);
    return { ...config, insurer: { ...config.insurer, contacts } };
  };
}
