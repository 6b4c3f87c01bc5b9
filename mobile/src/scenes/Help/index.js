import { useTranslation } from "react-i18next";

import { isOpen } from "#core/assistance/progress.js";
import { shortReference } from "#core/assistance/reference.js";
import Action from "~/components/Action";
import Button from "~/components/Button";
import Row from "~/components/Row";
import CallDesk from "~/containers/CallDesk";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import { SeaRescueAction } from "~/containers/SeaRescue";
import useGoTo from "~/hooks/useGoTo";
import { useHelpLog } from "~/stores/helpLog";
import { useAppTheme } from "~/theme";

// The three actions share the screen's height, so each is hard to miss.
const GROW = { flexGrow: 1 };

const currentCall = ({ entries }) =>
  entries.find((entry) => entry.kind === "call" && isOpen(entry, Date.now()));

export default function Help() {
  const { t } = useTranslation("help", { keyPrefix: "hub" });
  const goTo = useGoTo();
  const call = useHelpLog(currentCall);
  // With large text the notice fills a screen, and would hide every way to get help.
  const { largeText } = useAppTheme();
  const notice = <PositionNotice accessOnly />;
  const actions = (
    <>
      <Button
        testID="help-boat-card"
        size="tab"
        outlined
        icon="sail-boat"
        label={t("boatCard")}
        onPress={() => goTo("BoatCard")}
      />
      <Button
        testID="help-log"
        size="tab"
        outlined
        icon="phone-log-outline"
        label={t("log")}
        onPress={() => goTo("HelpLog")}
      />
    </>
  );
  return (
    <Screen actions={actions}>
      {!largeText && notice}
      <SeaRescueAction testID="help-distress" style={GROW} />
      <CallDesk testID="help-call-desk" when={t("callWhen")} style={GROW} />
      <Action
        testID="help-request"
        tone="neutral"
        icon="map-marker-radius"
        title={t("request")}
        description={t("requestWhen")}
        style={GROW}
        onPress={() => goTo("Request")}
      />
      {largeText && notice}
      {call && (
        <Row
          testID="help-call-card"
          icon="card-text-outline"
          title={t("backToCall", { reference: shortReference(call.id) })}
          onPress={() => goTo("DeskCall", { id: call.id })}
        />
      )}
    </Screen>
  );
}
