import {
  CALL_AFTER_MS,
  msUntilText,
  progressOf,
  shouldCall,
} from "#core/assistance/progress.js";
import { statusWords } from "~/hooks/useHelpStatus";
import i18n from "~/i18n";
import { notify, withdrawNotification } from "~/notifications/local";
import { pushChannel } from "~/notifications/pushChannel";
import { useBoatCard } from "~/stores/boatCard";
import { receiveStatus, useHelpLog } from "~/stores/helpLog";

import runOutbox from "./outbox";

const NEWS = ["seen", "passed", "closed"];

/** Tells a boater who has put the phone away what became of a request. */
function announce(entry, before) {
  const now = Date.now();
  const { id } = entry;
  const route = { name: "RequestStatus", params: { id } };
  const reminder = `request-reminder/${id}`;
  if (!before) {
    const at = entry.madeAt + CALL_AFTER_MS;
    // An entry just read from disk comes here too, and its reminder may be past or needless.
    if (at > now && shouldCall(entry, at))
      notify({
        id: reminder,
        title: i18n.t("help:request.reminder.title"),
        body: i18n.t("help:request.reminder.message"),
        at,
        route,
      });
    return;
  }
  const { stage } = progressOf(entry, now);
  if (stage === progressOf(before, now).stage) return;
  if (NEWS.includes(stage) || entry.withdrawnAt) withdrawNotification(reminder);
  const wentLate = stage === "received" && msUntilText(entry, now) === 0;
  if (NEWS.includes(stage) || wentLate) {
    const { title, detail } = statusWords(entry, now, i18n.t);
    notify({ id: `request/${id}`, title, body: detail, route });
  }
}

function announceChanges({ entries }, previous) {
  for (const entry of entries) {
    const before = previous.entries.find(({ id }) => id === entry.id);
    if (entry.kind === "request" && entry !== before) announce(entry, before);
  }
}

async function receivePush(message) {
  if (message.type !== "assistance.status") return;
  await useHelpLog.whenLoaded();
  receiveStatus(message.requestId, message);
  await useHelpLog.whenSaved();
}

export default function wireHelp() {
  // Read now, so that they are there for the first call.
  useBoatCard.whenLoaded();
  return [
    ...runOutbox(),
    useHelpLog.subscribe(announceChanges),
    pushChannel.onMessage(receivePush),
  ];
}
