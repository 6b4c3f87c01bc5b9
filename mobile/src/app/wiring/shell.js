import { preventAutoHideAsync } from "expo-splash-screen";

import { keepOfflineCopy } from "~/device/offlineCopy";
import reportError from "~/device/reportError";
import i18n, { deviceLanguage } from "~/i18n";
import { navigate } from "~/navigation/ref";
import { onLinkChange } from "~/network/connectivity";
import { giveWay } from "~/network/priority";
import { onChanceToSync } from "~/network/whenToSync";
import { onNotificationOpened } from "~/notifications/local";
import { getOpenCase } from "~/stores/cases";
import { useHealth } from "~/stores/health";
import { useMob } from "~/stores/mob";
import { isStorageLoaded } from "~/stores/persistence";
import { useSettings } from "~/stores/settings";
import { useWatch } from "~/stores/watch";

function applyLanguage({ language }) {
  const code = language === "auto" ? deviceLanguage() : language;
  if (i18n.language !== code) i18n.changeLanguage(code);
  globalThis.document?.documentElement.setAttribute("lang", code);
}

const isQuiet = () =>
  isStorageLoaded() &&
  useMob.getState().loaded &&
  !useMob.getState().active &&
  !getOpenCase() &&
  !useWatch.getState().anchor;

const renewOfflineCopy = () =>
  giveWay((signal) => keepOfflineCopy(isQuiet, signal)).catch((error) =>
    reportError("keeping the app for use offline", error),
  );

export default function wireShell() {
  preventAutoHideAsync().catch((error) =>
    reportError("holding the splash", error),
  );
  return [
    useSettings.subscribe(applyLanguage),
    onLinkChange((online) => useHealth.setState({ online })),
    onChanceToSync(renewOfflineCopy),
    onNotificationOpened(({ name, params }) => navigate(name, params)),
  ];
}
