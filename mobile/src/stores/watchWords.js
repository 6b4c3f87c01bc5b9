import { urgency, watchWords } from "#core/watch/report.js";
import i18n from "~/i18n";

/** The trouble to show: that of the alarm, or else one that has been answered but goes on. It is null with none. */
export function selectTrouble({ alarm, report, anchor }) {
  if (report?.state === "goingAshore") return "shore";
  if (report?.state === "dragging") return "dragging";
  if (report?.state === "gpsLost" && (anchor || alarm))
    return alarm === "battery" ? alarm : "gpsLost";
  return report && alarm;
}

/** The `title` of the watch's trouble, its `advice`, both as they are `spoken`, and its `tone`. */
export function warningWords(state) {
  const trouble = selectTrouble(state);
  const { language } = i18n;
  const title =
    trouble === "shore"
      ? watchWords(state.report, { language }).title
      : i18n.t(`watch:trouble.${trouble}.title`);
  const advice = i18n.t(`watch:trouble.${trouble}.advice`);
  const minutes = state.report.minutes === 1 ? "minute" : "minutes";
  const spoken = `${title.replace(/\bmin$/, minutes)}. ${advice}`;
  const isPressing = trouble === "dragging" || urgency(state.report) > 1;
  return { title, advice, spoken, tone: isPressing ? "danger" : "warning" };
}
