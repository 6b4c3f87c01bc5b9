import { useTranslation } from "react-i18next";
import { FlatList } from "react-native";

import { formatDateTime, formatDuration } from "#core/format/index.js";
import Button from "~/components/Button";
import EmptyState from "~/components/EmptyState";
import Row from "~/components/Row";
import Screen, { CONTENT_STYLE } from "~/containers/Screen";
import useGoTo from "~/hooks/useGoTo";
import { useMob } from "~/stores/mob";

export default function MobHistory() {
  const { t, i18n } = useTranslation("mob");
  const goTo = useGoTo();
  const past = useMob((state) => state.past);
  const loaded = useMob((state) => state.loaded);

  const row = ({ item: { id, drill, simulated, startedAt, elapsedMs } }) => (
    <Row
      testID="mob-history-row"
      icon={drill ? "timer-outline" : "lifebuoy"}
      tone={drill ? undefined : "danger"}
      title={t(drill ? "drill.tag" : simulated ? "history.simulated" : "title")}
      description={`${formatDateTime(startedAt, { language: i18n.language })}\n${t("history.lasted", { time: formatDuration(elapsedMs) })}`}
      onPress={() => goTo("MobEvent", { id })}
    />
  );
  const empty = loaded ? (
    <EmptyState
      icon="history"
      title={t("history.empty.title")}
      message={t("history.empty.message")}
    >
      <Button
        testID="mob-history-drill"
        label={t("history.empty.action")}
        onPress={() => goTo("MobDrill")}
      />
    </EmptyState>
  ) : null;
  return (
    <Screen scroll={false}>
      <FlatList
        data={past}
        renderItem={row}
        ListEmptyComponent={empty}
        contentContainerStyle={CONTENT_STYLE}
      />
    </Screen>
  );
}
