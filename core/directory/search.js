import { DESK_ID, isLocal } from "./contacts.js";
import {
  createIndex,
  createVocabulary,
  readQuery,
  speaksOfDanger,
  withOneSlip,
} from "./readQuery.js";

const LOOKS_LIKE_A_NUMBER = /^[\d\s+().-]+$/;
const SHORTEST_PART_OF_A_NUMBER = 4;
const BOOST = { needs: 4, title: 3, searchWords: 3, port: 2, purpose: 1 };
const TEXT_FIELDS = Object.keys(BOOST).filter((field) => field !== "needs");
const ADDED_AT_ONCE = 40;

// Both languages count, whichever is shown: crews are often mixed.
const bothLanguages = ({ fr, en }) => (fr === en ? fr : `${fr} ${en}`);

function needsOf({ id, group, situations, kind, claimsService }) {
  if (kind) return [kind, ...situations];
  if (id === DESK_ID) return ["assistance", "tow", ...situations];
  // A directory that names no situations is still found through its groups.
  if (claimsService) return ["claims", "damage", ...situations];
  if (group === "subscriptions" && situations.length === 0) return ["policy"];
  return situations;
}

const contactDocument = (contact, id) => ({
  id,
  needs: needsOf(contact).join(" "),
  title: bothLanguages(contact.title),
  purpose: bothLanguages(contact.purpose),
  searchWords: contact.searchWords,
  port: contact.port,
});

const centreDocument = (centre, id) => ({
  id,
  title: centre.name,
  purpose: `${centre.coverageNote} ${centre.coverageNoteFr ?? ""}`,
});

/** Records with their index, which `fill` builds a few at a time. */
function createShelf(records, toDocument) {
  const index = createIndex(Object.keys(BOOST), {
    searchOptions: { boost: BOOST },
  });
  const isFull = () => index.documentCount === records.length;
  return {
    isFull,
    fill() {
      const from = index.documentCount;
      const some = records.slice(from, from + ADDED_AT_ONCE);
      index.addAll(some.map((record, at) => toDocument(record, from + at)));
    },
    has: (word, prefix) =>
      index.search(word, { prefix, fields: TEXT_FIELDS }).length > 0,
    find: (combineWith, queries) =>
      index.search({ combineWith, queries }).map(({ id }) => records[id]),
  };
}

const inNames = ({ word, match }) => ({
  fields: TEXT_FIELDS,
  ...(match === "slip"
    ? withOneSlip(word)
    : { combineWith: "AND", queries: [word], prefix: match === "start" }),
});

const inTitle = ({ word }) => ({ fields: ["title"], queries: [word] });

const inNamesOrNeeds = (term) => ({
  combineWith: "OR",
  queries: [
    inNames(term),
    {
      fields: ["needs"],
      queries: term.needs,
      // A guess at a slip counts for less than a word that is known.
      ...(term.match === "slip" && { boost: { needs: BOOST.needs / 4 } }),
    },
  ],
});

function byAddress(query) {
  if (query.includes("@"))
    return ({ email }) => email?.toLowerCase().startsWith(query.toLowerCase());
  if (!LOOKS_LIKE_A_NUMBER.test(query)) return null;
  // Numbers are kept in international form, which has no leading 0 or 00.
  const digits = query
    .replace("(0)", "")
    .replace(/\D/g, "")
    .replace(/^00?/, "");
  const fits = (number) =>
    digits.length < SHORTEST_PART_OF_A_NUMBER
      ? number === digits || (query[0] === "0" && number?.includes(digits))
      : number?.includes(digits);
  return ({ phone, secondPhone }) => fits(phone) || fits(secondPhone);
}

/**
 * Searches by what a boater means. `find(query)` gives `{ danger, own, local, centres }`: whether
 * the words are those of a danger, then the insurer's own contacts, the local ones and the rescue
 * centres that fit, each best first. The last two are looked for only when they are read.
 *
 * Each call of `prepare()` indexes a few more records, the insurer's own first, and answers whether
 * all are done. A screen spreads those calls over frames, so that a large directory never holds up typing.
 */
export function createSearch(contacts, centres = []) {
  const own = contacts.filter((contact) => !isLocal(contact));
  const local = contacts.filter(isLocal);
  const shelves = {
    own: createShelf(own, contactDocument),
    local: createShelf(local, contactDocument),
    centres: createShelf(centres, centreDocument),
  };
  const vocabulary = createVocabulary();
  const all = Object.values(shelves);

  function prepare() {
    all.find((shelf) => !shelf.isFull())?.fill();
    return all.every((shelf) => shelf.isFull());
  }

  const isName = (word, orItsStart) =>
    shelves.own.has(word, orItsStart) ||
    shelves.local.has(word, orItsStart) ||
    shelves.centres.has(word, false);

  const findOwn = (terms) => shelves.own.find("OR", terms.map(inNamesOrNeeds));

  function findLocal(terms) {
    const withEveryWord = shelves.local.find("AND", terms.map(inNamesOrNeeds));
    if (withEveryWord.length > 0) return withEveryWord;
    const needs = terms.flatMap((term) => term.needs);
    return shelves.local.find("OR", [{ fields: ["needs"], queries: needs }]);
  }

  // A word of need finds no centre: "tow" is not the start of Cape Town. In danger, only a whole
  // word of its name does, so that a chance match never takes the place of the nearest.
  function findCentres(terms, danger) {
    const names = terms.filter(
      ({ needs, match }) => needs.length === 0 && match !== "slip",
    );
    return shelves.centres.find("AND", names.map(danger ? inTitle : inNames));
  }

  function find(query) {
    const fits = byAddress(query);
    const terms = readQuery(query, { vocabulary, isName });
    const danger = speaksOfDanger(terms, vocabulary);
    return {
      danger: danger && (!fits || terms.length === 1),
      own: fits ? own.filter(fits) : findOwn(terms),
      get local() {
        return fits ? local.filter(fits) : findLocal(terms);
      },
      get centres() {
        return fits ? centres.filter(fits) : findCentres(terms, danger);
      },
    };
  }

  prepare();
  return { prepare, find };
}

/** The same search with its whole index built at once: `find(query)`. */
export function createFinder(contacts, centres) {
  const { prepare, find } = createSearch(contacts, centres);
  let ready = false;
  while (!ready) ready = prepare();
  return find;
}
