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
import { useMob } from "~/stores/mob";
import { MOB, resetSound, stopSound, useMobSound } from "~/stores/mobSound";

const t = (key, values) => i18n.t(`mob:speech.${key}`, values);

function inWords([name, values = {}]) {
  const { language } = i18n;
  const { headingDeg, metres, point } = values;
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
  return t(name, { ...values, digits });
}

/** Speaks the guidance of the active event until it is stopped. It follows the event's changes, and has no timer of its own. */
export default function speakGuidance() {
  let said = NOTHING_SAID;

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
    if (muted || onCall || isSounding) {
      said = NOTHING_SAID;
      return;
    }
    const sentence = nextSentence(active, guidanceFor(active, boat), said);
    if (!sentence) return;
    said = sentence.said;
    const phrases = [
      ...(active.drill ? [["drill"]] : []),
      ...(active.simulated ? [["simulated"]] : []),
      ...sentence.phrases,
    ];
    say(MOB, phrases.map(inWords).join(" "), i18n.language);
  }

  const stops = [
    useMob.subscribe(speakIfDue),
    onCallStart(stopSound),
    resetSound,
  ];
  return () => stops.forEach((stop) => stop());
}
