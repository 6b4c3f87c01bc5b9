import { preventAutoHideAsync } from "expo-splash-screen";

import { keepOfflineCopy, takeNewVersion } from "~/device/offlineCopy";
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
import { whenStorageLoaded } from "~/stores/persistence";
import { useSettings } from "~/stores/settings";
import { useWatch } from "~/stores/watch";

function applyLanguage({ language }) {
  const code = language === "auto" ? deviceLanguage() : language;
  if (i18n.language !== code) i18n.changeLanguage(code);
  globalThis.document?.documentElement.setAttribute("lang", code);
}

const isQuiet = () =>
  !useMob.getState().active && !getOpenCase() && !useWatch.getState().anchor;

const renewApp = () =>
  whenStorageLoaded()
    .then(() => takeNewVersion(isQuiet))
    .catch((error) => reportError("taking a new version", error));

const renewOfflineCopy = () =>
  giveWay(keepOfflineCopy).catch((error) =>
    reportError("keeping the app for use offline", error),
  );

export default function wireShell() {
  preventAutoHideAsync().catch((error) =>
    reportError("holding the splash", error),
  );
  return [
    useSettings.subscribe(applyLanguage),
    onLinkChange((online) => useHealth.setState({ online })),
    useMob.subscribe(({ loaded }, before) => {
      if (loaded && !before.loaded) renewApp();
    }),
    onChanceToSync(renewOfflineCopy),
    onNotificationOpened(({ name, params }) => navigate(name, params)),
  ];
}
