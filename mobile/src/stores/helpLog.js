import { withStatus } from "#core/assistance/entry.js";
import { isOver, trimLog } from "#core/assistance/progress.js";
import { STORAGE_KEYS } from "~/storage/keys";

import createStoredStore from "./createStoredStore";

const silenced = (entries) =>
  entries.map((entry) =>
    entry.kind === "call" ? { ...entry, silent: true } : entry,
  );

/**
 * Requests and desk calls, latest first: the log, and the outbox too.
 * `callNotice` is whether a call tells the desk who and where the boat is.
 */
export const useHelpLog = createStoredStore({
  key: STORAGE_KEYS.requests,
  initial: { entries: [], callNotice: true },
  isSound: ({ entries }) =>
    entries.every(
      ({ id, message, madeAt }) => id === message.id && Number.isFinite(madeAt),
    ),
  merge(stored, current) {
    const callNotice = stored.callNotice && current.callNotice;
    const early = callNotice ? current.entries : silenced(current.entries);
    return { callNotice, entries: [...early, ...stored.entries] };
  },
});

const byId = (id) => (state) => state.entries.find((entry) => entry.id === id);

export const useEntry = (id) => useHelpLog(byId(id));
export const getEntry = (id) => byId(id)(useHelpLog.getState());

/** Puts an entry at the head of the log, in place of any with the same id. */
export const putEntry = (entry) =>
  useHelpLog.setState(({ entries }) => ({
    entries: trimLog(
      [entry, ...entries.filter(({ id }) => id !== entry.id)],
      Date.now(),
    ),
  }));

/** Replaces an entry with `change(entry)`, if it is still in the log. */
export function changeEntry(id, change) {
  const before = getEntry(id);
  const after = before && change(before);
  if (after === before) return;
  useHelpLog.setState(({ entries }) => ({
    entries: entries.map((entry) => (entry === before ? after : entry)),
  }));
}

export const markEntry = (id, fields) =>
  changeEntry(id, (entry) => ({ ...entry, ...fields }));

/** Takes in what the desk says of an entry, by push or in a reply. */
export const receiveStatus = (id, answer) =>
  changeEntry(id, (entry) => withStatus(entry, answer, Date.now()));

/** Switching the notice off also stops whatever earlier calls were still sending. */
export const setCallNotice = (callNotice) =>
  useHelpLog.setState(({ entries }) => ({
    callNotice,
    entries: callNotice ? entries : silenced(entries),
  }));

export const forgetFinished = () =>
  useHelpLog.setState(({ entries }) => ({
    entries: entries.filter((entry) => !isOver(entry, Date.now())),
  }));
