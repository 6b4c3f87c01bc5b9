import i18n from "~/i18n";
import { resumeLiveSharing } from "~/stores/liveSharing";

export default function wireShare() {
  // Android forgets an app's alarms when it is force-stopped, and a browser when the page closes.
  resumeLiveSharing();
  i18n.on("languageChanged", resumeLiveSharing);
  return [() => i18n.off("languageChanged", resumeLiveSharing)];
}
