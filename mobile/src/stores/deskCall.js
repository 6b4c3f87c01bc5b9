import uuid from "react-native-uuid";

import { newEntry } from "#core/assistance/entry.js";
import { isOpen } from "#core/assistance/progress.js";
import { shortReference } from "#core/assistance/reference.js";
import { formatAge, formatPosition, formatUtc } from "#core/format/index.js";
import i18n from "~/i18n";
import { notify } from "~/notifications/local";

import { getBoatFacts } from "./boatCard";
import { getDesk } from "./directory";
import { markEntry, putEntry, useHelpLog } from "./helpLog";
import { call } from "./outgoing";
import { positionNow } from "./requests";

const t = (key, values) => i18n.t(`help:call.notification.${key}`, values);

/** Repeats the position and the reference where they can be read over the phone's call screen. */
function showDuringCall(id, { fix, ageMs, stale }) {
  const options = { language: i18n.language };
  notify({
    id: "desk-call",
    title: t("title", { reference: shortReference(id) }),
    body: fix
      ? t(stale ? "oldPosition" : "position", {
          position: formatPosition(fix, options),
          time: formatUtc(fix.timestamp),
          age: formatAge(ageMs, options),
        })
      : t("noPosition"),
    route: { name: "DeskCall", params: { id } },
  });
}

// Calling again before anyone has taken the call keeps one line on the console, and one reference.
function unansweredCall(entries, now) {
  const latest = entries.find(({ kind }) => kind === "call");
  const waiting =
    latest &&
    isOpen(latest, now) &&
    !latest.gotThrough &&
    latest.status !== "acknowledged";
  return waiting ? latest : null;
}

/** Opens the dialer before anything else, then logs the call. Returns the id of its entry. */
export function callDesk(number = getDesk().phone) {
  call(number);

  const now = Date.now();
  const { entries, callNotice } = useHelpLog.getState();
  const earlier = unansweredCall(entries, now);
  const id = earlier?.id ?? uuid.v4();
  const position = positionNow();
  putEntry({
    ...newEntry({ id, kind: "call", facts: getBoatFacts(), position, now }),
    ...(earlier?.deliveredAt && {
      status: earlier.status,
      deliveredAt: earlier.deliveredAt,
    }),
    number,
    tries: (earlier?.tries ?? 0) + 1,
    silent: !callNotice,
  });
  showDuringCall(id, position);
  return id;
}

export const answerCall = (id, gotThrough) => markEntry(id, { gotThrough });
