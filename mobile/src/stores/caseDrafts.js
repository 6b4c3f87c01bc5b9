import { create } from "zustand";
import { persist } from "zustand/middleware";

import { STORAGE_KEYS } from "~/storage/keys";

import { isObject, isText, onPhone } from "./persistence";

// Yesterday's words must not go out with today's position.
const DRAFT_LIFE_MS = 12 * 3600_000;

/** What was typed and not sent: the request form as `draft`, `{ typed, at }`, and a `message` to the desk, `{ caseId, text }`. */
export const useCaseDrafts = create(
  persist(
    () => ({ draft: null, message: null }),
    onPhone(
      STORAGE_KEYS.requestDraft,
      {
        draft: ({ typed }) => isObject(typed),
        message: ({ text }) => isText(text),
      },
      {
        merge: (stored, early) => ({
          draft: early.draft ?? stored.draft ?? null,
          message: stored.message ?? null,
        }),
      },
    ),
  ),
);

export const saveRequestDraft = (typed) =>
  useCaseDrafts.setState({ draft: { typed, at: Date.now() } });

export const clearRequestDraft = () => useCaseDrafts.setState({ draft: null });

export function getRequestDraft() {
  const { draft } = useCaseDrafts.getState();
  const isRecent = draft && Math.abs(Date.now() - draft.at) < DRAFT_LIFE_MS;
  return isRecent ? draft.typed : null;
}

/** Drops from the request's draft the `facts` that have since been given elsewhere. */
export function dropFromRequestDraft(facts) {
  const { draft } = useCaseDrafts.getState();
  if (!draft) return;
  const kept = Object.entries(draft.typed).filter(
    ([field]) => !(field in facts),
  );
  useCaseDrafts.setState({
    draft: { ...draft, typed: Object.fromEntries(kept) },
  });
}

export const saveMessageDraft = (caseId, text) =>
  useCaseDrafts.setState({ message: text ? { caseId, text } : null });
