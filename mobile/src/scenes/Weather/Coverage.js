import { useTranslation } from "react-i18next";

import { formatDateTime } from "#core/format/index.js";
import Text from "~/components/Text";

/** How to read the table, where it comes from, and what it cannot know. */
export default function Coverage({ snapshot }) {
  const { t, i18n } = useTranslation("weather");
  return (
    <>
      <Text variant="small" muted>
        {t("legend")}
      </Text>
      <Text variant="small" muted>
        {t(`warnings.${snapshot.source}`)}
      </Text>
      <Text testID="weather-model" variant="small" muted>
        {t("model", {
          time: formatDateTime(snapshot.modelRunAt, {
            language: i18n.language,
          }),
        })}
      </Text>
    </>
  );
}
