import { preventAutoHideAsync } from "expo-splash-screen";

import i18n, { deviceLanguage } from "~/i18n";
import { navigate } from "~/navigation/ref";
import { onLinkChange } from "~/network/connectivity";
import { onNotificationOpened } from "~/notifications/local";
import { onWrite } from "~/storage/entries";
import { useHealth } from "~/stores/health";
import { useSettings } from "~/stores/settings";

function applyLanguage({ language }) {
  const code = language === "auto" ? deviceLanguage() : language;
  if (i18n.language !== code) i18n.changeLanguage(code);
  globalThis.document?.documentElement.setAttribute("lang", code);
}

export default function wireShell() {
  preventAutoHideAsync().catch(() => {});
  return [
    useSettings.subscribe(applyLanguage),
    onWrite((written) => useHealth.setState({ storageFailing: !written })),
    onLinkChange((online) => useHealth.setState({ online })),
    onNotificationOpened(({ name, params }) => navigate(name, params)),
  ];
}
