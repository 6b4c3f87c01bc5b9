import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";

import { formatDateTime, formatDuration } from "#core/format/index.js";
import { kindOf } from "#core/mob/event.js";
import { canResume } from "#core/mob/logbook.js";
import Button from "~/components/Button";
import Card, { CARD_INSET } from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import Figure from "~/components/Figure";
import Notice from "~/components/Notice";
import Text from "~/components/Text";
import Screen from "~/containers/Screen";
import useContentWidth from "~/hooks/useContentWidth";
import useGoTo from "~/hooks/useGoTo";
import useNow from "~/hooks/useNow";
import { resumeMob, useMob } from "~/stores/mob";

import Record from "./Record";

/** An ended event: shown as it ends, and from the history. */
export default function MobEvent({ route, navigation }) {
  const { id, justEnded } = route.params;
  const { t, i18n } = useTranslation("mob");
  const goTo = useGoTo();
  const width = useContentWidth() - CARD_INSET;
  const event = useMob(({ past }) => past.find((each) => each.id === id));
  const now = useNow(60_000);
  const resumable = useMob((book) => canResume(book, event, now));
  const loaded = useMob((state) => state.loaded);

  function resume() {
    navigation.goBack();
    resumeMob(id);
  }

  // The finger that held End is still on the glass, so its place in the bar is left empty.
  const done = (
    <>
      <Button
        testID="mob-done"
        size="bar"
        outlined
        icon="map-outline"
        label={t("summary.done")}
        onPress={() => goTo("Map")}
      />
      {justEnded && <View style={styles.endPlace} />}
    </>
  );
  if (!event)
    return (
      <Screen actions={done}>
        {loaded && <EmptyState icon="history" title={t("summary.missing")} />}
      </Screen>
    );
  return (
    <Screen testID="mob-summary" actions={done}>
      <Card>
        <Text variant="heading">{t(`summary.${kindOf(event)}`)}</Text>
        <Text variant="small" muted>
          {formatDateTime(event.startedAt, { language: i18n.language })}
        </Text>
        <Text variant="label" muted>
          {t("summary.taken")}
        </Text>
        <Figure testID="mob-time-taken" size={44} width={width}>
          {formatDuration(event.elapsedMs)}
        </Figure>
        {resumable && (
          <Button
            testID="mob-resume"
            tone="danger"
            outlined
            icon="restore"
            label={t("summary.resume")}
            onPress={resume}
          />
        )}
      </Card>
      {justEnded && kindOf(event) === "real" && (
        <Notice
          title={t("summary.after.title")}
          message={t("summary.after.message")}
        >
          <Button
            testID="mob-after-distress"
            outlined
            icon="phone"
            label={t("callRescue")}
            onPress={() => goTo("Distress", { eventId: id })}
          />
        </Notice>
      )}
      <Record event={event} />
    </Screen>
  );
}

const styles = StyleSheet.create({ endPlace: { width: 78 } });
