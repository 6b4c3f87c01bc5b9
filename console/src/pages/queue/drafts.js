// What an operator has typed and not sent. It outlives a reload, a visit to another case and a colleague's closing.
import { create } from "zustand";
import { persist } from "zustand/middleware";

import { useDraftKey } from "../../api/index.js";

const STORAGE_KEY = "console.drafts";
const KEPT_MS = 7 * 86_400_000;

const isRecent = ([, { at }]) => Date.now() - at < KEPT_MS;

/** `{ at, value }` by operator, kind of draft and case. */
const useDrafts = create(
  persist(() => ({}), {
    name: STORAGE_KEY,
    version: 1,
    merge: (stored) =>
      Object.fromEntries(Object.entries(stored ?? {}).filter(isRecent)),
  }),
);
// Another tab's drafts must not be overwritten by this one's.
addEventListener("storage", ({ key }) => {
  if (key === STORAGE_KEY) useDrafts.persist.rehydrate();
});

/**
 * The draft of one `kind` under any of `ids`, which are a case's present id and its earlier ones.
 * `change` takes the next value, or a function of the present one. Null drops the draft.
 */
export function useDraft(kind, ids) {
  const prefix = useDraftKey(kind);
  const keys = ids.map((id) => `${prefix} ${id}`);
  const keyIn = (drafts) => keys.find((key) => drafts[key]) ?? keys[0];
  const draft = useDrafts((drafts) => drafts[keyIn(drafts)]?.value);

  const change = (next) =>
    useDrafts.setState((drafts) => {
      const key = keyIn(drafts);
      const { [key]: present, ...others } = drafts;
      const value = typeof next === "function" ? next(present?.value) : next;
      return value ? { ...others, [key]: { at: Date.now(), value } } : others;
    }, true);
  return [draft, change];
}

/** An id that makes sending twice harmless. `crypto.randomUUID` would need TLS. */
export const newId = () =>
  Array.from(crypto.getRandomValues(new Uint8Array(16)), (byte) =>
    byte.toString(16).padStart(2, "0"),
  ).join("");
