import { useTranslation } from "react-i18next";

import Action from "~/components/Action";
import Button from "~/components/Button";
import CallDesk from "~/containers/CallDesk";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import { SeaRescueAction } from "~/containers/SeaRescue";
import useGoTo from "~/hooks/useGoTo";
import { useAppTheme } from "~/theme";

const TABS = [
  {
    route: "Contacts",
    testID: "help-contacts",
    icon: "card-account-phone-outline",
  },
  { route: "BoatCard", testID: "help-boat-card", icon: "sail-boat" },
  { route: "HelpLog", testID: "help-log", icon: "phone-log-outline" },
];

export default function Help() {
  const { t } = useTranslation("help", { keyPrefix: "hub" });
  const goTo = useGoTo();
  // With large text the notice fills a screen, and would hide every way to get help.
  const { largeText } = useAppTheme();
  const notice = <PositionNotice accessOnly />;
  const actions = TABS.map(({ route, ...props }) => (
    <Button
      key={route}
      size="tab"
      outlined
      label={t(`tabs.${route}`)}
      onPress={() => goTo(route)}
      {...props}
    />
  ));
  return (
    <Screen actions={actions}>
      {!largeText && notice}
      <SeaRescueAction testID="help-distress" tile />
      <CallDesk testID="help-call-desk" when={t("callWhen")} tile />
      <Action
        testID="help-request"
        tone="neutral"
        icon="message-text"
        title={t("request")}
        description={t("requestWhen")}
        tile
        onPress={() => goTo("Request")}
      />
      {largeText && notice}
    </Screen>
  );
}
