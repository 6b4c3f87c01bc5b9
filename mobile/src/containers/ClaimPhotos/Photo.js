import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { Image, View } from "react-native";

import Icon from "~/components/Icon";
import IconButton from "~/components/IconButton";
import Tag from "~/components/Tag";
import Text from "~/components/Text";
import { reportFailure } from "~/network/customers";
import { removePhotos, useClaimDrafts } from "~/stores/claimDrafts";
import { loadPhoto } from "~/stores/claimPhotos";
import { RADIUS, SPACE, themedStyles } from "~/theme";

const TONES = { done: "success", failed: "warning" };

/** One photo with its upload state. It can be removed from a draft, or once it is refused. */
export default function Photo({
  id,
  claimId,
  uploadState,
  refusal,
  number,
  submitted,
  width,
}) {
  const { t } = useTranslation("customers", { keyPrefix: "photos" });
  const styles = useStyles();
  const sending = useClaimDrafts(({ uploading }) => uploading === id);
  const state = sending ? "sending" : uploadState;
  const [uri, setUri] = useState(null);
  useEffect(() => {
    loadPhoto({ id, claimId }).then(setUri, (error) =>
      reportFailure("showing a photo", error),
    );
  }, [id, claimId]);

  return (
    <View testID="claim-photo" style={[styles.photo, { width }]}>
      <View style={styles.frame}>
        {uri ? (
          <Image
            source={{ uri }}
            accessibilityLabel={t("one", { number })}
            style={styles.image}
          />
        ) : (
          <Icon name="image-outline" size={36} tone="neutral" />
        )}
        {(!submitted || refusal) && (
          <IconButton
            testID="claim-photo-remove"
            icon="close"
            tone="primary"
            label={t("remove", { number })}
            style={styles.remove}
            onPress={() => removePhotos((photo) => photo.id === id)}
          />
        )}
      </View>
      {submitted && (
        <Tag
          testID="claim-photo-state"
          tone={TONES[state]}
          label={t(`state.${state}`)}
        />
      )}
      {refusal && <Text variant="small">{t(`refusal.${refusal}`)}</Text>}
    </View>
  );
}

const useStyles = themedStyles(({ name, colors }) => ({
  photo: { gap: SPACE.xs },
  frame: {
    aspectRatio: 4 / 3,
    alignItems: "center",
    justifyContent: "center",
    overflow: "hidden",
    borderRadius: RADIUS,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  // Dimmed at night, to spare the eyes.
  image: {
    width: "100%",
    height: "100%",
    opacity: name === "night" ? 0.35 : 1,
  },
  remove: { position: "absolute", top: 0, right: 0 },
}));
