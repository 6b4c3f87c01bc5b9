import { useTranslation } from "react-i18next";

import { isInDanger, watchWords } from "#core/watch/report.js";
import Row from "~/components/Row";
import useFormat from "~/hooks/useFormat";
import useGoTo from "~/hooks/useGoTo";
import useWhileFocused from "~/hooks/useWhileFocused";
import { useWatch } from "~/stores/watch";

/** The watch in one line, which opens its screen. In danger the banner says it, and this gives the figures. */
export default function WatchLine() {
  const { t } = useTranslation("watch");
  const goTo = useGoTo();
  const format = useFormat();
  const report = useWhileFocused(useWatch, (state) => state.report);
  if (!report) return null;

  const { title, detail } = watchWords(report, format);
  const isDrift = report.driftMs != null;
  return (
    <Row
      testID="watch-line"
      icon={report.radiusM ? "anchor" : "waves-arrow-right"}
      tone={isInDanger(report) ? "danger" : undefined}
      title={isDrift ? t("drift", { detail }) : title}
      accessibilityHint={t("open")}
      onPress={() => goTo("Watch")}
    />
  );
}
