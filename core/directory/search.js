import uFuzzy from "@leeoniya/ufuzzy";

import { GROUPS, SITUATIONS } from "./contacts.js";
import { comparableWords } from "../text/comparable.js";

const MAX_TERMS = 8;
const MAX_TERM_LENGTH = 30;
const LOOKS_LIKE_A_NUMBER = /^[\d\s+().-]+$/;
const POINTS = { title: 4, elsewhere: 2, typo: 1 };

// One wrong, missing, extra or swapped letter, in words long enough to stay recognisable.
const typos = uFuzzy({
  intraMode: 1,
  interLft: 2,
  compare: () => 0,
  intraRules: ({ length }) => ({
    intraSlice: [length > 4 ? 0 : 1, Infinity],
    intraTrn: Number(length > 2),
    intraIns: Number(length > 3),
    intraSub: Number(length > 3),
    intraDel: Number(length > 3),
  }),
});

// Both languages count, whichever is shown: crews are often mixed.
const wordsOf = (texts) =>
  ` ${comparableWords(texts.map((text) => (text ? `${text.fr} ${text.en}` : "")).join(" "))}`;

function entryOf(contact) {
  const title = wordsOf([contact.title]);
  const rest = wordsOf([
    contact.purpose,
    GROUPS[contact.group],
    ...contact.situations.map((situation) => SITUATIONS[situation]),
  ]);
  const numbers = [contact.phone, contact.secondPhone]
    .filter(Boolean)
    .join(" ");
  return { contact, title, numbers, all: `${title}${rest} ${numbers}` };
}

function byNumber(entries, query) {
  const digits = query.replace("(0)", "").replace(/\D/g, "");
  // Numbers are kept in international form, which has no leading 0 or 00.
  const wanted = digits.replace(/^00?/, "");
  return entries.filter(
    ({ numbers, title }) =>
      (numbers && numbers.includes(wanted)) || title.includes(` ${digits}`),
  );
}

function pointsFor(entries, term) {
  // Short terms must start a word, or "car" would find "Madagascar".
  const needle = term.length > 3 || /^\d/.test(term) ? term : ` ${term}`;
  const points = entries.map(({ title, all }) => {
    if (title.includes(needle)) return POINTS.title;
    return all.includes(needle) ? POINTS.elsewhere : 0;
  });
  if (points.some(Boolean) || term.length > MAX_TERM_LENGTH) return points;
  for (const [field, worth] of [
    ["all", POINTS.typo],
    ["title", POINTS.elsewhere],
  ]) {
    const haystack = entries.map((entry) => entry[field]);
    for (const index of typos.filter(haystack, term) ?? [])
      points[index] = worth;
  }
  return points;
}

function byWords(entries, query) {
  const terms = comparableWords(query).split(" ").slice(0, MAX_TERMS);
  const points = terms.map((term) => pointsFor(entries, term));
  return entries
    .map(({ contact }, index) => {
      const own = points.map((list) => list[index]);
      const total = own.reduce((sum, worth) => sum + worth, 0);
      return { contact, score: own.includes(0) ? 0 : total };
    })
    .filter(({ score }) => score > 0)
    .sort((a, b) => b.score - a.score);
}

/**
 * Returns `search(query)`, which gives the contacts that match by label, purpose, situation or
 * number, best first. Case and accents do not count, and a word that is nowhere may hold one typo.
 */
export function createSearch(contacts) {
  const entries = contacts.map(entryOf);
  return (query) => {
    const match = LOOKS_LIKE_A_NUMBER.test(query) ? byNumber : byWords;
    return match(entries, query).map(({ contact }) => contact);
  };
}
