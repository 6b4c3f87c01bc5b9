import { urgency } from "#core/watch/report.js";
import { holdAudio, silenceAlarm, soundAlarm } from "~/device/alarm";
import { isInFront } from "~/device/appState";
import { steadyNow } from "~/device/clock";
import { say, stopSpeaking } from "~/device/speech";
import i18n from "~/i18n";
import { notify, withdrawNotification } from "~/notifications/local";
import { everySecond } from "~/stores/tracking";
import { useWatch } from "~/stores/watch";
import { warningWords } from "~/stores/watchWords";

const NOTIFICATION = "watch-alarm";
// By the shore warning's urgency. The siren is short at 1 and 2, and otherwise never stops.
const REPEAT_MS = [20_000, 120_000, 60_000, 20_000];

/** Sounds, speaks and notifies the alarm that is on, until the returned function is called. */
export function soundWarnings() {
  let soundedKey = null;
  let spokenAt = -Infinity;

  function follow() {
    const state = useWatch.getState();
    const { alarm, report } = state;
    if (!alarm || !report) return;
    const level = alarm === "shore" ? urgency(report) : 0;
    const lasting = level === 0 || level === 3;
    const key = `${alarm} ${level}`;
    const isNew = key !== soundedKey;
    if (!isNew && steadyNow() - spokenAt < REPEAT_MS[level]) return;

    soundedKey = key;
    const { title, advice, spoken } = warningWords(state);
    // During a phone call the voice waits, and so does a short siren.
    const isSaid = say("watch", spoken, i18n.language);
    if (isSaid) spokenAt = steadyNow();
    else spokenAt = -Infinity;
    if (isNew && !lasting) silenceAlarm("watch");
    if (isNew || (isSaid && !lasting)) soundAlarm("watch", { lasting });
    if (isNew && !isInFront())
      notify({
        id: NOTIFICATION,
        title,
        body: advice,
        route: { name: "Watch" },
      });
  }

  holdAudio("watch", true);
  const stops = [everySecond(follow), useWatch.subscribe(follow)];
  follow();
  return () => {
    stops.forEach((stop) => stop());
    silenceAlarm("watch");
    stopSpeaking("watch");
    holdAudio("watch", false);
    withdrawNotification(NOTIFICATION);
  };
}
