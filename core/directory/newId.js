import { comparableWords } from "../text/comparable.js";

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
