import { useRoute } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import {
  isOpen,
  isUndelivered,
  msUntilText,
  shouldCall,
} from "#core/assistance/progress.js";
import Strip from "~/components/Strip";
import useCallDesk from "~/hooks/useCallDesk";
import useGoTo from "~/hooks/useGoTo";
import useHelpStatus from "~/hooks/useHelpStatus";
import useNow from "~/hooks/useNow";
import { useHelpLog } from "~/stores/helpLog";
import { textRequest } from "~/stores/requests";

// These screens need all their height, so only a request that got nowhere interrupts them.
const CROWDED = ["Mob", "Distress"];

function Banner({ entry, crowded }) {
  const { t } = useTranslation("help", { keyPrefix: "banner" });
  const goTo = useGoTo();
  const callDesk = useCallDesk();
  const now = useNow(1000);
  const { tone, icon, title } = useHelpStatus(entry, now);
  const { id } = entry;
  const stuck = isUndelivered(entry, now) && msUntilText(entry, now) === 0;
  if (crowded && !stuck) return null;

  const offersText = stuck && entry.text !== "opened";
  const unseen = !stuck && shouldCall(entry, now);
  // Blue would run into the header.
  const calmTone = tone === "primary" ? "neutral" : tone;
  function open() {
    goTo("RequestStatus", { id });
    if (offersText) textRequest(id, callDesk);
  }
  return (
    <Strip
      testID="request-banner"
      tone={unseen ? "warning" : calmTone}
      icon={icon}
      label={unseen ? t("unseen") : t("label", { status: title })}
      action={t(offersText ? "text" : "open")}
      onPress={open}
    />
  );
}

// One that got nowhere comes before a later one that did.
function mostPressing({ entries }) {
  const now = Date.now();
  const open = entries.filter(
    (entry) => entry.kind === "request" && isOpen(entry, now),
  );
  return open.find((entry) => isUndelivered(entry, now)) ?? open[0];
}

/** An open request's status on every other screen. After 15 s without delivery it offers the SMS. */
export default function RequestBanner() {
  const { name, params } = useRoute();
  const entry = useHelpLog(mostPressing);
  if (!entry || (name === "RequestStatus" && params.id === entry.id))
    return null;
  return <Banner entry={entry} crowded={CROWDED.includes(name)} />;
}
