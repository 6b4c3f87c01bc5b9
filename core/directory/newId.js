import { comparableWords } from "../text/comparable.js";

/** A label in the form of an id, of at most 50 characters. */
export function idFromLabel(label) {
  const words = comparableWords(label)
    .slice(0, 50)
    .match(/[a-z\d]+/g);
  return words?.join("-") ?? "contact";
}

/** An id made from a label, which `taken` (a Set) lacks. */
export function newId(label, taken) {
  const stem = idFromLabel(label);
  let id = stem;
  for (let number = 2; taken.has(id); number += 1) id = `${stem}-${number}`;
  return id;
}
