import {
  formatBearing,
  formatDecimal,
  spellDigits,
} from "#core/format/index.js";
import { METRES_PER_NM } from "#core/geo.js";
import { CLOSE_M, guidanceFor } from "#core/mob/guidance.js";
import { nextSentence, NOTHING_SAID, spokenMetres } from "#core/mob/voice.js";
import { trustOfMark } from "#core/position/trust.js";
import { trustWords } from "#core/position/trustWords.js";
import { steadyNow } from "~/device/clock";
import { say } from "~/device/speech";
import { isOnCall, onCallStart } from "~/device/speechCalls";
import i18n from "~/i18n";
import { navigationRef } from "~/navigation/ref";
import { useMob } from "~/stores/mob";
import { MOB, resetSound, stopSound, useMobSound } from "~/stores/mobSound";

// The voice keeps quiet this long, while the MAYDAY is read on the radio.
const READING_MS = 60_000;
const MOST_SECONDS = 90;

const t = (key, values) => i18n.t(`mob:speech.${key}`, values);

function inWords([name, values = {}]) {
  const { language } = i18n;
  const { headingDeg, metres, point, seconds } = values;
  if (name === "doubt")
    return t(name, trustWords(trustOfMark(point), { language }));
  if (name === "distance")
    return metres < CLOSE_M
      ? t("metres", { value: spokenMetres(metres) })
      : t("miles", {
          value: formatDecimal(metres / METRES_PER_NM, 1, language),
        });
  const digits =
    headingDeg !== undefined &&
    spellDigits(formatBearing(headingDeg).slice(0, 3), language);
  const time =
    seconds > MOST_SECONDS
      ? t("minutes", { value: Math.round(seconds / 60) })
      : t("seconds", { value: seconds });
  return t(name, { ...values, digits, time });
}

/** Speaks the guidance of the active event until it is stopped. It follows the event's changes, and has no timer of its own. */
export default function speakGuidance() {
  let said = NOTHING_SAID;
  let scriptSinceMs = null;

  function isReadingScript({ elapsedMs }) {
    const isOpen =
      navigationRef.isReady() &&
      navigationRef.getCurrentRoute()?.name === "Script";
    scriptSinceMs = isOpen ? (scriptSinceMs ?? elapsedMs) : null;
    return isOpen && elapsedMs - scriptSinceMs < READING_MS;
  }

  function speakIfDue({ active, boat }, before) {
    // An event's first moment belongs to the alarm.
    if (!active || active.id !== before.active?.id) return;
    const onCall = isOnCall();
    const { alarmUntil, muted } = useMobSound.getState();
    const isSounding = alarmUntil !== null && steadyNow() < alarmUntil;
    useMobSound.setState({
      onCall,
      alarmUntil: isSounding ? alarmUntil : null,
    });
    const guidance = guidanceFor(active, boat);
    // The turns of a search cannot wait for the end of a MAYDAY.
    const isReading = isReadingScript(active) && !guidance.leg;
    if (muted || onCall || isSounding || isReading) {
      said = NOTHING_SAID;
      return;
    }
    const sentence = nextSentence(active, guidance, said, inWords);
    if (!sentence) return;
    said = sentence.said;
    say(MOB, sentence.text, i18n.language);
  }

  const stops = [
    useMob.subscribe(speakIfDue),
    onCallStart(stopSound),
    resetSound,
  ];
  return () => stops.forEach((stop) => stop());
}
