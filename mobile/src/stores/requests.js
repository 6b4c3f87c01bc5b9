import {
  newEntry,
  textOf,
  withTextSent,
  withUsablePosition,
} from "#core/assistance/entry.js";
import { build } from "~/device/build";
import { STORAGE_KEYS } from "~/storage/keys";

import { countPersons, getBoatFacts } from "./boatCard";
import createStoredStore from "./createStoredStore";
import { changeEntry, getEntry, markEntry, putEntry } from "./helpLog";
import { sendText } from "./outgoing";
import { refreshAge, usePosition } from "./position";

// Yesterday's words must not go out with today's position.
const DRAFT_LIFE_MS = 12 * 3600_000;

/** The request form as it was left unsent: `draft` is `{ typed, at }`. */
export const useRequestDraft = createStoredStore({
  key: `${STORAGE_KEYS.requests}/draft`,
  initial: { draft: null },
});

export const saveDraft = (typed) =>
  useRequestDraft.setState({ draft: { typed, at: Date.now() } });

export function getDraft() {
  const { draft } = useRequestDraft.getState();
  return draft && Date.now() - draft.at < DRAFT_LIFE_MS ? draft.typed : null;
}

/** The position store's state, with the fix's age as of this moment. */
export function positionNow() {
  refreshAge();
  return usePosition.getState();
}

/** Puts a request in the outbox. The form brings the `id`, so a double tap makes one request. */
export function sendRequest(id, form) {
  if (getEntry(id)) return;
  const { boat, policyNumber } = getBoatFacts();
  putEntry(
    newEntry({
      id,
      kind: "request",
      facts: { ...form, boat, policyNumber },
      position: positionNow(),
      now: Date.now(),
    }),
  );
  countPersons(form.personsOnBoard);
  useRequestDraft.setState({ draft: null });
}

/** Settles whether the text went. Until it has, the request stays in the outbox. */
export const answerText = (id, sent) =>
  changeEntry(id, (entry) =>
    sent ? withTextSent(entry, Date.now()) : { ...entry, text: "unsent" },
  );

/** Opens the composer with the ASSIST text. `onCall` is offered if it will not open. */
export async function textRequest(id, onCall) {
  // Stored first: the system may end the app while the composer is in front.
  changeEntry(id, (entry) => ({
    ...withUsablePosition(entry, positionNow()),
    text: "opened",
  }));
  const body = textOf(getEntry(id), Date.now(), positionNow());
  const result = await sendText([build.insurer.smsNumber], body, { onCall });
  if (result !== "unknown") answerText(id, result === "sent");
}

export const cancelRequest = (id) => markEntry(id, { withdrawnAt: Date.now() });
