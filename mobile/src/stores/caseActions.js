// What the boater can do about a case. Each action changes the log and hands it to the outbox.
import { Platform } from "react-native";

import * as changes from "#core/assistance/boater/changes.js";
import newId from "~/device/newId";

import { countPersons, getBoatFacts } from "./boatCard";
import { clearRequestDraft } from "./caseDrafts";
import { outbox } from "./caseOutbox";
import { getOpenCase, useCases } from "./cases";
import { getDesk, getSmsNumber } from "./directory";
import { call, sendText } from "./outgoing";
import { refreshAge, usePosition } from "./position";
import { selectTrackingWords, trackingAnswers, useTracking } from "./tracking";

const LONGEST_WAIT_FOR_GPS_MS = 300;

function positionNow() {
  refreshAge();
  return usePosition.getState();
}

/** Opens a case with a call or a request, or adds it to the open one. Returns the case's id. */
function sendContact(contact, details) {
  const { fix, ageMs } = positionNow();
  const known = getBoatFacts();
  const now = Date.now();
  outbox.send((log) =>
    changes.addContact(log, contact, { ...details, known, fix, ageMs, now }),
  );
  return useCases.getState().cases[0].id;
}

// Android refuses to start tracking once the dialer covers the app, and the position would stop for the whole call.
function callOnceTracking(number) {
  const timer = setTimeout(dial, LONGEST_WAIT_FOR_GPS_MS);
  const stopListening = trackingAnswers.listen(dial);
  function dial() {
    clearTimeout(timer);
    stopListening();
    call(number);
  }
}

/** Opens the dialer, and tells the desk who is calling. Returns the case's id. */
export function callDesk(number = getDesk().phone) {
  const silent = !useCases.getState().callNotice;
  const startsTracking =
    !silent && !selectTrackingWords(useTracking.getState());
  if (Platform.OS === "android" && startsTracking) callOnceTracking(number);
  else call(number);
  return sendContact({ id: newId(), kind: "call" }, { silent });
}

/** Puts a request in the outbox, and returns the case's id. The form brings the `id`, so a double tap makes one request. */
export function sendRequest(id, form) {
  const facts = { callbackNumber: null, ...form };
  const caseId = sendContact({ id, kind: "request" }, { facts });
  countPersons(form.personsOnBoard);
  clearRequestDraft();
  return caseId;
}

/** Sends `{ text }` or `{ quick }` to the desk. */
export const sendMessage = (words) =>
  outbox.send((log) =>
    changes.addMessage(log, { id: newId(), ...words }, Date.now()),
  );

export const markMessagesRead = () => useCases.setState(changes.markRead);

export const changeFacts = (facts) =>
  outbox.sendSoon((log) => changes.changeFacts(log, facts));

export const answerText = (sent) =>
  outbox.send((log) => changes.answerText(log, sent, Date.now()));

/** Opens the composer with the ASSIST text. `onCall` is offered if it will not open. */
export async function textRequest(onCall) {
  // Stored first, since the system may end the app while the composer is in front. A slow post is left to finish.
  const position = positionNow();
  outbox.sendSoon((log) => changes.addText(log, position, Date.now()));
  const { id, texts } = getOpenCase();
  const result = await sendText([getSmsNumber()], texts.at(-1), {
    onCall,
  });
  if (result !== "unknown" && getOpenCase()?.id === id)
    answerText(result === "sent");
}

export const setFollowing = (following) =>
  outbox.send((log) => changes.setFollowing(log, following));

export const cancelCase = () =>
  outbox.send((log) => changes.cancelCase(log, Date.now()));

/** Switching the notice off also stops whatever a call was still sending. */
export function setCallNotice(callNotice) {
  useCases.setState({ callNotice });
  if (!callNotice) outbox.send(changes.silenceCalls);
}
