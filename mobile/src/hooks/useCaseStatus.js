import { useTranslation } from "react-i18next";

import { lastRequest, stageOf } from "#core/assistance/boater/progress.js";
import { formatClock } from "#core/format/index.js";

const LOOKS = {
  unsent: { tone: "warning", icon: "cloud-upload-outline" },
  refused: { tone: "warning", icon: "cloud-alert-outline" },
  silent: { tone: "neutral", icon: "cloud-off-outline" },
  texted: { tone: "primary", icon: "message-check-outline" },
  received: { tone: "primary", icon: "cloud-check-outline" },
  seen: { tone: "primary", icon: "account-check" },
  dispatched: { tone: "success", icon: "ferry" },
  under_tow: { tone: "success", icon: "hook" },
  passed: { tone: "success", icon: "lifebuoy" },
  closed: { tone: "neutral", icon: "check-all" },
  cancelling: { tone: "warning", icon: "close-circle-outline" },
  cancelled: { tone: "neutral", icon: "close-circle-outline" },
  lapsed: { tone: "neutral", icon: "history" },
};

// The suffix of the words that suit this case better than the usual ones.
function wordingFor(one, stage, late) {
  if (stage === "dispatched") return late ? "late" : undefined;
  if (stage === "cancelling") return one.texts.length ? "texted" : undefined;
  if (stage === "cancelled") return one.silent ? "silent" : undefined;
  const calling = one.contacts.at(-1).kind === "call" && !lastRequest(one);
  return calling ? "call" : undefined;
}

/**
 * A case's status in words: `{ stage, tone, icon, title, helper, next }`. `helper` says who is
 * coming and when, if anyone is, and `next` says what to do.
 */
export function statusWords(one, now, t) {
  const stage = stageOf(one);
  const { acknowledgedAt, closedAt, dispatch } = one.view ?? {};
  const late = now - one.clockLeadMs > Date.parse(dispatch?.etaAt);
  const at = stage === "seen" ? acknowledgedAt : closedAt;
  const words = (part, values) =>
    t(`help:status.${stage}.${part}`, {
      context: wordingFor(one, stage, late),
      ...values,
    });
  const timed = at && ["seen", "closed"].includes(stage);
  const helped = dispatch && ["dispatched", "under_tow"].includes(stage);
  return {
    stage,
    ...LOOKS[stage],
    title: timed ? words("titleAt", { time: formatClock(at) }) : words("title"),
    helper: helped
      ? words("helper", {
          provider: dispatch.provider,
          time: formatClock(dispatch.etaAt),
        })
      : null,
    next: words("next"),
  };
}

export default function useCaseStatus(one, now) {
  return statusWords(one, now, useTranslation().t);
}
