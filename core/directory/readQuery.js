// Turns what a boater typed into words, each with the needs that it may mean.
import MiniSearch from "minisearch";

import { comparableWords } from "../text/comparable.js";
import { SMALL_WORDS, WORDS_BY_NEED } from "./needs.js";

const MAX_WORDS = 30;
const MAX_WORD_LENGTH = 30;
const LONGEST_PHRASE = 3;
const SHORTEST_START_OF_A_NEED = 3;
const SHORTEST_WORD_WITH_A_SLIP = 4;

const singular = (word) => word.replace(/(\D{3})s$/, "$1");
// "S.O.S." is one word.
const withoutDots = (text) => text.replace(/\b([a-z])\.(?=[a-z]\b)/gi, "$1");

/** The words of a text that a search counts. */
const wordsIn = (text) =>
  comparableWords(withoutDots(text))
    .split(" ")
    .filter((word) => word && !SMALL_WORDS.has(word))
    .map(singular);

/** An index over documents' `fields`, which compares words as `wordsIn` gives them. */
export const createIndex = (fields, options) =>
  new MiniSearch({
    fields,
    tokenize: wordsIn,
    processTerm: (word) => word,
    ...options,
  });

/** The words of need: which needs each entry means, an index of the single words, and one of the phrases of danger. */
export function createVocabulary() {
  const needsByEntry = new Map();
  for (const [need, text] of Object.entries(WORDS_BY_NEED)) {
    for (const entry of text.split(",")) {
      const key = wordsIn(entry).join(" ");
      needsByEntry.set(key, [...(needsByEntry.get(key) ?? []), need]);
    }
  }
  const indexOfEntries = () =>
    createIndex(["id"], { tokenize: (entry) => [entry] });
  const [index, dangerPhrases] = [indexOfEntries(), indexOfEntries()];
  for (const [id, needs] of needsByEntry) {
    if (!id.includes(" ")) index.add({ id });
    else if (needs.includes("danger")) dangerPhrases.add({ id });
  }
  return { needsByEntry, index, dangerPhrases };
}

/** A query for a word with one slip. Two swapped letters count as one, which edit distance does not give. */
export function withOneSlip(word, mostEdits = word.length > 7 ? 2 : 1) {
  const swaps = Array.from(
    word.slice(1),
    (letter, at) => word.slice(0, at) + letter + word[at] + word.slice(at + 2),
  );
  const edits = { queries: [word], fuzzy: mostEdits };
  return { combineWith: "OR", queries: [edits, ...swaps] };
}

function needsFound({ index, needsByEntry }, query, options) {
  const found = index.search(query, options);
  // Only the closest words count: "pane" is "panne", not "pain".
  const closest = found.filter(({ score }) => score >= found[0].score * 0.95);
  return [...new Set(closest.flatMap(({ id }) => needsByEntry.get(id)))];
}

// The first letter is seldom the slip, unless two are swapped: "tank" is not "sank", nor "Spain" "pain".
const startsLike = (word) => ({
  filter: ({ id }) => id[0] === word[0] || id.startsWith(word[1] + word[0]),
});

function readWord(word, { isLast, isName, vocabulary }) {
  const needs = vocabulary.needsByEntry.get(word);
  if (needs) return { word, needs, match: "exact" };
  const plain = { word, needs: [], match: isLast ? "start" : "exact" };
  if (/\d/.test(word) || isName(word)) return plain;
  if (isLast && word.length >= SHORTEST_START_OF_A_NEED) {
    const started = needsFound(vocabulary, word, { prefix: true });
    if (started.length > 0) return { ...plain, needs: started };
  }
  if (word.length < SHORTEST_WORD_WITH_A_SLIP || isName(word, isLast))
    return plain;
  return {
    word,
    needs: needsFound(vocabulary, withOneSlip(word), startsLike(word)),
    match: "slip",
  };
}

/**
 * Reads a query as `[{ word, needs, match }]`, where `match` says how the word is looked for in
 * names: "exact", as the "start" of one (it may still be being typed), or with a "slip".
 * `isName(word, orItsStart)` says whether a contact has the word, in which case it is no slip.
 */
export function readQuery(query, { vocabulary, isName }) {
  const words = wordsIn(query)
    .slice(0, MAX_WORDS)
    .map((word) => word.slice(0, MAX_WORD_LENGTH));
  const terms = [];
  while (words.length > 0) {
    let length = Math.min(LONGEST_PHRASE, words.length);
    const phrase = () => words.slice(0, length).join(" ");
    while (length > 1 && !vocabulary.needsByEntry.has(phrase())) length -= 1;
    terms.push(
      readWord(phrase(), {
        isLast: length === words.length,
        isName,
        vocabulary,
      }),
    );
    words.splice(0, length);
  }
  return terms;
}

/** Whether the `terms` of a query speak of danger, if only in two words that have a slip or are still being typed. */
export function speaksOfDanger(terms, { dangerPhrases }) {
  const finds = (...search) => dangerPhrases.search(...search).length > 0;
  return terms.some(({ word, needs }, at) => {
    // A lost space is a slip too: "panpan".
    if (needs.includes("danger") || finds(word, { fuzzy: 1 })) return true;
    if (at === 0) return false;
    const pair = `${terms[at - 1].word} ${word}`;
    const isLast = at === terms.length - 1;
    return finds(withOneSlip(pair, 1)) || finds(pair, { prefix: isLast });
  });
}
