import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";

import Button from "~/components/Button";
import Card from "~/components/Card";
import EmptyState from "~/components/EmptyState";
import Notice from "~/components/Notice";
import Section from "~/components/Section";
import PhotoPicker from "~/containers/PhotoPicker";
import PositionNotice from "~/containers/PositionNotice";
import Screen from "~/containers/Screen";
import useContentWidth from "~/hooks/useContentWidth";
import useWhileFocused from "~/hooks/useWhileFocused";
import { choosePhoto, useLiveSharing } from "~/stores/liveSharing";
import { usePosition } from "~/stores/position";

import LiveSharing from "./LiveSharing";
import PositionCard from "./PositionCard";
import Reminder from "./Reminder";
import TextContacts from "./TextContacts";
import useCardSharing from "./useCardSharing";

const BORDERS = 2;

function Preview({ photo }) {
  const position = useWhileFocused(usePosition);
  const width = useContentWidth() - BORDERS;
  return (
    <Card style={styles.frame}>
      <PositionCard
        testID="share-card"
        position={position}
        photo={photo}
        width={width}
      />
    </Card>
  );
}

export default function Share({ route }) {
  const { t } = useTranslation("share");
  const located = usePosition((state) => state.fix !== null);
  const photo = useLiveSharing((state) => state.photo);
  const { share, busy, failed, studio } = useCardSharing();
  const send = (
    <Button
      testID="share-send"
      size="bar"
      icon="share-variant"
      label={t("send")}
      busy={busy}
      onPress={() => share(photo)}
    />
  );
  return (
    <>
      {failed && (
        <Notice
          testID="share-failed"
          flush
          tone="warning"
          title={t("failed.title")}
          message={t("failed.message")}
        />
      )}
      <Screen actions={located ? send : undefined}>
        <PositionNotice offersVoyage />
        <Reminder
          tapped={route.params?.reminder}
          onConfirm={() => share(photo)}
        />
        {located ? (
          <>
            <Preview photo={photo} />
            <Section title={t("photo.title")}>
              {photo ? (
                <Button
                  testID="share-photo-remove"
                  outlined
                  icon="close"
                  label={t("photo.remove")}
                  onPress={() => choosePhoto(null)}
                />
              ) : (
                <PhotoPicker
                  testID="share-photo"
                  limit={1}
                  onPhoto={choosePhoto}
                />
              )}
            </Section>
            <TextContacts />
          </>
        ) : (
          <EmptyState
            testID="share-empty"
            icon="map-marker-question-outline"
            title={t("noPosition.title")}
            message={t("noPosition.message")}
          />
        )}
        <LiveSharing />
      </Screen>
      {studio}
    </>
  );
}

const styles = StyleSheet.create({ frame: { padding: 0, overflow: "hidden" } });
