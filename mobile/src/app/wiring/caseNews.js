// Tells a boater who is on the phone, or has put it away, what becomes of a case.
import {
  CALL_AFTER_MS,
  isEnding,
  isUnseen,
  lastRequest,
  msUntilText,
  referenceOf,
  shouldCall,
} from "#core/assistance/boater/progress.js";
import { formatPosition, formatUtc } from "#core/format/index.js";
import { trustWords } from "#core/position/trustWords.js";
import { holdAudio } from "~/device/alarm";
import { isInFront, onReturn } from "~/device/appState";
import { say } from "~/device/speech";
import { every } from "~/device/timers";
import { statusWords } from "~/hooks/useCaseStatus";
import i18n from "~/i18n";
import { notify, withdrawNotification } from "~/notifications/local";
import { getOpenCase } from "~/stores/cases";
import { placeInWords } from "~/stores/place";
import { readBoat } from "~/stores/position";

const NEWS = ["seen", "dispatched", "under_tow", "passed", "closed"];
// An operator sees a case while talking to its caller, so that alone is not spoken.
const SPOKEN = ["dispatched", "under_tow", "passed", "closed"];
const AFTER_CALL_MS = 5000;
const TRIES_DURING_CALL = 120;
// An app cannot tell when a call ends, so one counts as going on until the app is opened, or for this long.
const LONGEST_CALL_MS = 5 * 60_000;
const REFRESH_MS = 20_000;

const t = (key, values) => i18n.t(`help:${key}`, values);
const routeOf = ({ id }) => ({ name: "Case", params: { id } });

let unsaid = [];
let speaking;
let endCall = null;

/** Says the waiting sentences, or waits for a phone call to end. */
function speakUnsaid(tries) {
  const text = unsaid.join(" ");
  const isCalling = endCall && !isInFront();
  const said = !isCalling && say("case", text, i18n.language);
  if (!said && tries > 1) {
    speaking = setTimeout(speakUnsaid, AFTER_CALL_MS, tries - 1);
    return;
  }
  // Long enough for a slow voice that has had to wait its turn.
  const longestMs = 10_000 + 100 * text.length;
  unsaid = [];
  speaking = setTimeout(() => holdAudio("case", false), longestMs);
}

// Sentences that arrive together, as after a gap in the link, are said together.
function speak(sentence) {
  unsaid.push(sentence);
  holdAudio("case", true);
  clearTimeout(speaking);
  speaking = setTimeout(speakUnsaid, 300, TRIES_DURING_CALL);
}

/** Repeats the reference and the position where they can be read over the phone's call screen. */
function showDuringCall(one, quiet) {
  const options = { language: i18n.language };
  const { fix, trust } = readBoat();
  const reference = referenceOf(one);
  const lines = fix
    ? [
        `${formatPosition(fix, options)} (${formatUtc(fix.timestamp)})`,
        placeInWords({ ...fix, accuracyM: trust.errorM }),
        trustWords(trust, options).caution,
      ]
    : [t("position.none")];
  notify({
    id: "desk-call",
    title: t(reference ? "news.callReference" : "news.call", { reference }),
    body: lines.filter(Boolean).join("\n"),
    route: routeOf(one),
    quiet,
  });
}

function followCall(one) {
  endCall?.();
  showDuringCall(one, false);
  const refresh = () => getOpenCase() && showDuringCall(getOpenCase(), true);
  const timer = setTimeout(() => endCall(), LONGEST_CALL_MS);
  const stops = [every(REFRESH_MS, refresh), onReturn(() => endCall())];
  endCall = () => {
    clearTimeout(timer);
    stops.forEach((stop) => stop());
    endCall = null;
  };
}

function remindToCall(one) {
  const at = lastRequest(one).madeAt + CALL_AFTER_MS;
  if (at <= Date.now() || !shouldCall(one, at)) return;
  notify({
    id: "case-reminder",
    title: t("news.reminder.title"),
    body: t("news.reminder.body"),
    route: routeOf(one),
    at,
  });
}

function announceStatus(one, before) {
  const now = Date.now();
  const { stage, title, helper, next } = statusWords(one, now, i18n.t);
  const earlier = statusWords(before, now, i18n.t);
  if (stage === earlier.stage && helper === earlier.helper) return;
  if (!isUnseen(one)) withdrawNotification("case-reminder");
  if (isEnding(stage)) withdrawNotification("desk-call");
  const wentLate =
    stage === "received" && lastRequest(one) && msUntilText(one, now) === 0;
  if (!NEWS.includes(stage) && !wentLate) {
    // Earlier news, such as help being on its way, no longer holds.
    withdrawNotification("case-status");
    return;
  }
  const body = [helper, next].filter(Boolean).join("\n");
  notify({ id: "case-status", title, body, route: routeOf(one) });
  if (SPOKEN.includes(stage))
    speak([title, helper].filter(Boolean).join(". ") + ".");
}

function announceMessages(one, before) {
  for (const { id, text, unread } of one.messages) {
    const known = before.messages.some((message) => message.id === id);
    if (known || !unread) continue;
    const title = t("news.message");
    notify({
      id: `case-message/${id}`,
      title,
      body: text,
      route: routeOf(one),
    });
    speak(`${title}. ${text}`);
  }
}

/** Announces how a case differs from what it was `before`. A new case has no `before`. */
export default function announceCase(one, before) {
  const contact = one.contacts.at(-1);
  const isNew = contact.id !== before?.contacts.at(-1).id;
  if (isNew && contact.kind === "call") followCall(one);
  if (isNew && contact.kind === "request") remindToCall(one);
  if (!before) return;
  // The desk may file a call under the reference of a case that it already had.
  if (endCall && referenceOf(one) !== referenceOf(before))
    showDuringCall(one, true);
  announceStatus(one, before);
  announceMessages(one, before);
}
