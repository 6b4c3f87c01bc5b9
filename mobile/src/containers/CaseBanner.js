import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  lastRequest,
  msUntilText,
  needsText,
  openCase,
  shouldCall,
  stageOf,
} from "#core/assistance/boater/progress.js";
import Strip from "~/components/Strip";
import useCallDesk from "~/hooks/useCallDesk";
import useCaseStatus from "~/hooks/useCaseStatus";
import useGoTo from "~/hooks/useGoTo";
import useNow from "~/hooks/useNow";
import { textRequest } from "~/stores/caseActions";
import { useCases } from "~/stores/cases";

// These screens need all their height, so only a request that got nowhere interrupts them.
const CROWDED = ["Mob", "Distress", "Script"];

function Banner({ one, crowded }) {
  const { t } = useTranslation("help", { keyPrefix: "banner" });
  const goTo = useGoTo();
  const callDesk = useCallDesk();
  const now = useNow(1000);
  const status = useCaseStatus(one, now);
  const stuck = needsText(one) && msUntilText(one, now) === 0;
  if (crowded && !stuck) return null;

  const offersText = stuck && lastRequest(one).text !== "opened";
  function looks() {
    if (!stuck && shouldCall(one, now))
      return { tone: "warning", icon: status.icon, label: t("unseen") };
    if (!stuck && one.messages.some(({ unread }) => unread))
      return { tone: "warning", icon: "message-text", label: t("message") };
    // Blue would run into the header.
    const tone = status.tone === "primary" ? "neutral" : status.tone;
    const label =
      status.stage === "dispatched"
        ? status.title
        : t("label", { status: status.title });
    return { tone, icon: status.icon, label };
  }
  function open() {
    goTo("Case", { id: one.id });
    if (offersText) textRequest(callDesk);
  }
  return (
    <Strip
      testID="request-banner"
      {...looks()}
      action={t(offersText ? "text" : "open")}
      onPress={open}
    />
  );
}

// A cancellation stays in sight until the desk has it.
const selectCurrent = (log) =>
  log.cases[0] && stageOf(log.cases[0]) === "cancelling"
    ? log.cases[0]
    : openCase(log);

/** The open case's status on every other screen. After 15 s without delivery it offers the SMS. */
export default function CaseBanner() {
  const { name, params } = useRoute();
  const one = useCases(selectCurrent);
  // Above the form, a call's "Received" would be taken for the request's.
  if (!one || name === "Request") return null;
  if (name === "Case" && params.id === one.id) return null;
  return <Banner one={one} crowded={CROWDED.includes(name)} />;
}
