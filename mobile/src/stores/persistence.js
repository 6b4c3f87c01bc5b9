// Storage is read once, as the app starts. From then on zustand hydrates a store in the very
// call that creates it, so the app has one thing to wait for instead of one for each store.
import { create } from "zustand";
import { shallow } from "zustand/shallow";

import reportError from "~/device/reportError";
import { onWrite, parseEntry, readText, writeEntry } from "~/storage/entries";
import { STORAGE_KEYS } from "~/storage/keys";

import { useHealth } from "./health";

const useStartUp = create(() => ({ loaded: false }));

// The stored text by key, once it has been read.
let texts = null;
const reading = Promise.all(
  Object.values(STORAGE_KEYS).map(async (key) => [key, await readText(key)]),
).then((entries) => (texts = new Map(entries)));

// One promise for each store that was created before then.
const hydrations = [];
const loading = reading
  .then(() => Promise.all(hydrations))
  .then(() => useStartUp.setState({ loaded: true }));

// By key, what repeats a write that failed. Any write that succeeds shows that there is room again.
const unsaved = new Map();
onWrite((written) => {
  useHealth.setState({ storageFailing: !written || unsaved.size > 0 });
  if (written) [...unsaved.values()].forEach((saveAgain) => saveAgain());
});

/** Resolves once every store holds what was stored. It never rejects. */
export const whenStorageLoaded = () => loading;
export const useStorageLoaded = () => useStartUp((state) => state.loaded);

export const isText = (value) => typeof value === "string";
export const isBoolean = (value) => typeof value === "boolean";
export const isObject = (value) => typeof value === "object" && value !== null;

function passes(check, value, where) {
  try {
    if (check(value)) return true;
  } catch {
    // A check that trips over a missing field has found a damaged record too.
  }
  reportError(`reading ${where}`, new Error("A damaged record was left out"));
  return false;
}

function soundFields(name, stored, checks) {
  const sound = {};
  for (const [field, check] of Object.entries(checks)) {
    const value = stored?.[field];
    const where = `${name} ${field}`;
    if (value === undefined || value === null) continue;
    if (!Array.isArray(check)) {
      if (passes(check, value, where)) sound[field] = value;
    } else if (passes(Array.isArray, value, where)) {
      sound[field] = value.filter((record) => passes(check[0], record, where));
    }
  }
  return sound;
}

/**
 * The options that make zustand's `persist` keep a store on the phone, under the key `name`.
 *
 * `checks` names the fields to store, each with the test that a stored value must pass. A test in
 * brackets is for a list and applies to each record, so that a damaged record is lost alone. A
 * field that is missing, null or damaged keeps its initial value.
 *
 * `version`, `migrate` and `merge` are zustand's own. Only a store that an emergency can change
 * before storage has loaded needs a `merge`, which receives the fields that passed their tests.
 * `setState` resolves to whether the state is on disk.
 */
export function onPhone(name, checks, options) {
  const {
    version = 1,
    migrate = (state) => state,
    merge = (stored, current) => ({ ...current, ...stored }),
  } = options ?? {};
  const partialize = (state) =>
    Object.fromEntries(Object.keys(checks).map((key) => [key, state[key]]));
  let hydrated = false;
  let changedEarly = false;
  let onDisk = null;
  let saving = Promise.resolve(true);

  function getItem() {
    return texts ? parseEntry(name, texts.get(name)) : reading.then(getItem);
  }

  function save(state) {
    if (shallow(state, onDisk)) return saving;
    onDisk = state;
    unsaved.delete(name);
    saving = writeEntry(name, { version, state }).then((written) => {
      if (!written && onDisk === state) {
        onDisk = null;
        unsaved.set(name, () => save(state));
      }
      return written;
    });
    return saving;
  }

  function setItem(_name, { state }) {
    if (hydrated) return save(state);
    // Writing now would replace what is stored instead of joining it.
    changedEarly = true;
    return whenStorageLoaded().then(() => saving);
  }

  function onRehydrateStorage() {
    let finish;
    hydrations.push(new Promise((resolve) => (finish = resolve)));
    return (state, error) => {
      hydrated = true;
      if (error) reportError(`reading ${name}`, error);
      else if (changedEarly) save(partialize(state));
      else onDisk = partialize(state);
      finish();
    };
  }

  return {
    name,
    version,
    migrate,
    partialize,
    storage: { getItem, setItem },
    merge(stored, current) {
      hydrated = true;
      return merge(soundFields(name, stored, checks), current);
    },
    onRehydrateStorage,
  };
}
