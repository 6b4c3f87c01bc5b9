import {
  formatBearing,
  formatDecimal,
  spellDigits,
} from "#core/format/index.js";
import { METRES_PER_NM } from "#core/geo.js";
import { CLOSE_M, guidanceFor, helmOrder } from "#core/mob/guidance.js";
import { isSpeechDue, situation, spokenMetres } from "#core/mob/voice.js";
import { steadyNow } from "~/device/clock";
import { say } from "~/device/speech";
import { isOnCall, onCallStart } from "~/device/speechCalls";
import i18n from "~/i18n";
import { useMob } from "~/stores/mob";
import { MOB, resetSound, stopSound, useMobSound } from "~/stores/mobSound";

const t = (key, values) => i18n.t(`mob:speech.${key}`, values);

function figures({ bearingDeg, distanceM, turnDeg }) {
  const { language } = i18n;
  const order = turnDeg !== null && helmOrder(turnDeg);
  return [
    bearingDeg !== null &&
      t("bearing", {
        digits: spellDigits(formatBearing(bearingDeg).slice(0, 3), language),
      }),
    distanceM < CLOSE_M
      ? t("metres", { value: spokenMetres(distanceM) })
      : t("miles", {
          value: formatDecimal(distanceM / METRES_PER_NM, 1, language),
        }),
    order && t(order.side, order),
  ];
}

function sentence(event, { way, kind }) {
  const words = {
    unknown: () => [t("unknown")],
    old: () => [t("old"), ...figures(way)],
    vague: () => [t("vague"), ...figures(way)],
    alongside: () => [t("alongside")],
    steer: () => figures(way),
  }[situation(way)]();
  return [
    event.drill && t("drill"),
    kind === "estimate" && t("estimate"),
    ...words,
  ]
    .filter(Boolean)
    .join(" ");
}

/**
 * Speaks the guidance of the active event until it is stopped. It follows the
 * event's changes and has no timer, because with the screen off only fixes arrive.
 */
export default function speakGuidance() {
  let last = null;

  function speakIfDue({ active, boat }, before) {
    // An event's first moment belongs to the alarm.
    if (active?.id !== before.active?.id) return;
    const { alarmUntil, muted } = useMobSound.getState();
    const onCall = isOnCall();
    useMobSound.setState({ onCall });
    const steady = steadyNow();
    if (alarmUntil !== null && steady >= alarmUntil)
      useMobSound.setState({ alarmUntil: null });
    if (!active || muted || onCall || steady < alarmUntil) {
      last = null;
      return;
    }
    const guidance = guidanceFor(active, boat);
    if (!isSpeechDue(guidance.way, last, steady)) return;
    last = { steady, situation: situation(guidance.way) };
    say(MOB, sentence(active, guidance), i18n.language);
  }

  const stops = [
    useMob.subscribe(speakIfDue),
    onCallStart(stopSound),
    resetSound,
  ];
  return () => stops.forEach((stop) => stop());
}
