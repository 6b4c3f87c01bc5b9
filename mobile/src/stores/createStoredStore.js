import { create } from "zustand";
import { persist } from "zustand/middleware";
import { shallow } from "zustand/shallow";

import { readEntry, writeEntry } from "~/storage/entries";

const kindOf = (value) => (Array.isArray(value) ? "array" : typeof value);

const pick = (state, keys) =>
  Object.fromEntries(keys.map((key) => [key, state[key]]));

/**
 * A zustand store that is kept on the phone under `key`.
 *
 * - `initial` is what is stored; `transient` is state that is not.
 * - `version` starts at 1. `migrate(state, from)` brings an older state up to it.
 * - `isSound(state)` may refuse a stored state; it is then set aside.
 * - `merge(stored, current)` joins what was stored with what happened before it
 *   had loaded. By default a field that changed meanwhile wins.
 *
 * The state has `loaded`. The hook has `whenLoaded()`, and `whenSaved()`, which
 * answers whether the latest change is on disk. Neither rejects.
 */
export default function createStoredStore({
  key,
  initial,
  transient,
  version = 1,
  migrate,
  isSound = () => true,
  merge,
}) {
  const fields = Object.keys(initial);
  const join =
    merge ??
    ((stored, current) => ({
      ...stored,
      ...pick(
        current,
        fields.filter((field) => current[field] !== initial[field]),
      ),
    }));
  let onDisk = initial;
  let saving = Promise.resolve(true);

  function decode(entry) {
    const state = {
      ...initial,
      ...(entry.version < version
        ? migrate(entry.state, entry.version)
        : entry.state),
    };
    const fits = (field) =>
      initial[field] === null ||
      (state[field] !== null &&
        kindOf(state[field]) === kindOf(initial[field]));
    if (
      !Number.isInteger(entry.version) ||
      !fields.every(fits) ||
      !isSound(state)
    )
      throw new Error(`Unreadable: ${key}`);
    return { state: pick(state, fields), version };
  }

  const storage = {
    async getItem() {
      const entry = await readEntry(key, decode);
      onDisk = entry?.state ?? initial;
      return entry;
    },
    setItem(_key, entry) {
      // Writing before the load would replace what is stored instead of joining it.
      if (!useStore.getState().loaded || shallow(entry.state, onDisk)) return;
      onDisk = entry.state;
      saving = writeEntry(key, entry).then((written) => {
        if (!written) onDisk = null;
        return written;
      });
    },
  };

  const useStore = create(
    persist(() => ({ ...initial, ...transient, loaded: false }), {
      name: key,
      version,
      storage,
      partialize: (state) => pick(state, fields),
      merge: (stored, current) =>
        stored ? { ...current, ...join(stored, current) } : current,
      onRehydrateStorage: () => () => useStore.setState({ loaded: true }),
    }),
  );

  useStore.whenLoaded = () =>
    new Promise((resolve) => {
      if (useStore.getState().loaded) return resolve();
      const stop = useStore.subscribe(
        ({ loaded }) => loaded && resolve(stop()),
      );
    });
  useStore.whenSaved = () => useStore.whenLoaded().then(() => saving);
  return useStore;
}
