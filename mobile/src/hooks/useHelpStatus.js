import { useTranslation } from "react-i18next";

import { progressOf } from "#core/assistance/progress.js";
import { formatClock } from "#core/format/index.js";

const LOOKS = {
  unsent: { tone: "warning", icon: "cloud-upload-outline" },
  refused: { tone: "warning", icon: "cloud-alert-outline" },
  dropped: { tone: "warning", icon: "cloud-off-outline" },
  silent: { tone: "neutral", icon: "cloud-off-outline" },
  texted: { tone: "primary", icon: "message-check-outline" },
  received: { tone: "primary", icon: "cloud-check-outline" },
  seen: { tone: "success", icon: "account-check" },
  passed: { tone: "success", icon: "lifebuoy" },
  closed: { tone: "neutral", icon: "check-all" },
  cancelling: { tone: "warning", icon: "close-circle-outline" },
  cancelled: { tone: "neutral", icon: "close-circle-outline" },
};

/** `{ stage, tone, icon, title, detail }`: the status of a request, or of a call's notice, in words. */
export function statusWords(entry, now, t) {
  const { stage, at } = progressOf(entry, now);
  // A text cannot be called back, and a server that no longer knows this phone gives no time.
  const context =
    stage === "cancelled" && entry.textedAt && !entry.deliveredAt
      ? "texted"
      : at
        ? undefined
        : "untimed";
  const words = (part) =>
    t(`help:${entry.kind}.status.${stage}.${part}`, {
      context,
      time: at && formatClock(at),
    });
  return {
    stage,
    ...LOOKS[stage],
    title: words("title"),
    detail: words("detail"),
  };
}

export default function useHelpStatus(entry, now) {
  return statusWords(entry, now, useTranslation().t);
}
