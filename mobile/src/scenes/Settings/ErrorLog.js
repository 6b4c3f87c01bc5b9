import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Platform } from "react-native";

import Row from "~/components/Row";
import { build } from "~/device/build";
import reportError from "~/device/reportError";
import { shareAsFile } from "~/device/shareSheet";
import { readErrorLog } from "~/storage/errorLog";
import { showToast } from "~/stores/toast";

const asText = (entries) =>
  [
    `${build.brand.appName} ${build.version}, ${Platform.OS} ${Platform.Version}`,
    ...entries.map(({ at, count, doing, what, where }) =>
      [`${at} ×${count} ${doing}`, what].concat(where).join("\n  "),
    ),
  ].join("\n\n");

export default function ErrorLog() {
  const { t } = useTranslation("settings", { keyPrefix: "errorLog" });
  const [count, setCount] = useState(0);
  useEffect(() => {
    readErrorLog().then((entries) => setCount(entries.length));
  }, []);

  async function share() {
    try {
      await shareAsFile({
        name: "error-log.txt",
        content: asText(await readErrorLog()),
        mimeType: "text/plain",
        uti: "public.plain-text",
        title: t("title"),
      });
    } catch (error) {
      reportError("sharing the error log", error);
      showToast(t("failed"));
    }
  }

  return (
    <Row
      testID="settings-error-log"
      icon="bug-outline"
      title={t("title")}
      description={t(count ? "holds" : "empty", { count })}
      onPress={share}
    />
  );
}
