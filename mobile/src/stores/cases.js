import { create } from "zustand";
import { persist } from "zustand/middleware";

import {
  EMPTY_LOG,
  silenceCalls,
  withChange,
  withoutFinished,
} from "#core/assistance/boater/changes.js";
import { logOfEntries } from "#core/assistance/boater/migrate.js";
import { isFinished, openCase } from "#core/assistance/boater/progress.js";
import reportError from "~/device/reportError";
import { STORAGE_KEYS } from "~/storage/keys";

import { isBoolean, isObject, isText, onPhone } from "./persistence";

const isCase = ({ id, seq, contacts, facts, position, texts, messages }) =>
  isText(id) &&
  Number.isSafeInteger(seq) &&
  contacts.length > 0 &&
  contacts.every(({ madeAt }) => Number.isFinite(madeAt)) &&
  [facts, position].every(isObject) &&
  texts.every(isText) &&
  messages.every((message) => isText(message.id));

const migrate = ({ entries = [], callNotice }) => ({
  ...logOfEntries(entries, Date.now(), (error) =>
    reportError("reading an earlier call or request", error),
  ),
  callNotice,
});

// A case opened before storage had loaded is the newest, so it takes a count above the stored ones.
function merge({ seq = 0, cases = [], callNotice = true }, early) {
  const joined = {
    callNotice,
    seq: Math.max(seq, early.seq, ...cases.map((one) => one.seq)),
    cases: [...early.cases, ...cases],
  };
  if (early.cases.length === 0) return joined;
  return withChange(callNotice ? joined : silenceCalls(joined), {});
}

/**
 * The phone's log of cases, as core/assistance/boater/changes.js describes it. It is also what the
 * outbox sends from. `callNotice` is whether a call tells the desk who and where the boat is.
 */
export const useCases = create(
  persist(
    () => ({ ...EMPTY_LOG, callNotice: true }),
    onPhone(
      STORAGE_KEYS.requests,
      { seq: Number.isSafeInteger, cases: [isCase], callNotice: isBoolean },
      { version: 2, migrate, merge },
    ),
  ),
);

export const useOpenCase = () => useCases(openCase);
export const getOpenCase = () => openCase(useCases.getState());

export const useCase = (id) =>
  useCases(({ cases }) => cases.find((one) => one.id === id));

export const selectHasFinished = (log) =>
  log.cases.some((one) => isFinished(log, one));

/** Erases the cases that are over. An open one stays, and so does a cancellation that has yet to go. */
export const clearFinishedCases = () => useCases.setState(withoutFinished);
