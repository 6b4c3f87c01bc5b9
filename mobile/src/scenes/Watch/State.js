import { useIsFocused } from "@react-navigation/native";
import { useTranslation } from "react-i18next";

import { isInDanger, watchWords } from "#core/watch/report.js";
import Card from "~/components/Card";
import Text from "~/components/Text";
import useFormat from "~/hooks/useFormat";
import useWhileFocused from "~/hooks/useWhileFocused";
import { useTracking } from "~/stores/tracking";
import { useWatch } from "~/stores/watch";
import { selectTrouble, warningWords } from "~/stores/watchWords";

const STARTING = { state: "measuring" };
const TIGHT = { gap: 2, paddingVertical: 8 };

/** What the watch says. It is never green, since it cannot know that the boat is safe. */
export default function State() {
  const { t } = useTranslation("watch");
  const foregroundOnly = useTracking((state) => state.foregroundOnly);
  const focused = useIsFocused();
  const state = useWhileFocused(useWatch);
  const report = state.report ?? STARTING;
  const { title, detail } = watchWords(report, useFormat());
  const trouble = selectTrouble(state);
  const warning = trouble && warningWords(state);
  const tone = warning?.tone;
  // The title already names a trouble that the report shows.
  const isNamed = isInDanger(report) || trouble === report.state;
  return (
    <Card
      testID={focused && trouble === "shore" ? "shore-warning" : undefined}
      tone={tone}
      style={TIGHT}
    >
      <Text
        testID="watch-state"
        aria-live="polite"
        variant="title"
        size={28}
        maxScale={1.3}
        tone={tone}
      >
        {title}
      </Text>
      {detail && (
        <Text testID="watch-detail" variant="strong" size={18} maxScale={1.6}>
          {detail}
        </Text>
      )}
      {state.anchor && !warning && (
        <Text testID="watch-prepare" variant="small" maxScale={1.6}>
          {t(foregroundOnly ? "prepare.keepOpen" : "prepare.usual")}
        </Text>
      )}
      {warning && (
        <Text testID="watch-advice" weight="bold" tone={tone}>
          {isNamed ? warning.advice : `${warning.title}. ${warning.advice}`}
        </Text>
      )}
    </Card>
  );
}
