import { useTranslation } from "react-i18next";
import { View } from "react-native";

import { PHOTO_LIMITS } from "#core/claims/schemas.js";
import Button from "~/components/Button";
import Notice from "~/components/Notice";
import Section from "~/components/Section";
import Text from "~/components/Text";
import useContentWidth from "~/hooks/useContentWidth";
import { useClaimDrafts } from "~/stores/claimDrafts";
import { addPhoto, photosOf, uploadPhotos } from "~/stores/claimPhotos";
import { SPACE } from "~/theme";

import PhotoPicker from "../PhotoPicker";
import Photo from "./Photo";

const GRID = { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s };

/** The photos of a draft, or of a submitted claim when its `storedIds` are given. */
export default function ClaimPhotos({ claimId, storedIds, onAdding }) {
  const { t } = useTranslation("customers");
  const taken = useClaimDrafts((state) => state.photos);
  const uploading = useClaimDrafts((state) => Boolean(state.uploading));
  const width = Math.floor((useContentWidth() - SPACE.s) / 2);
  const photos = photosOf(claimId, storedIds ?? [], taken);
  const counted = photos.filter(({ refusal }) => !refusal);
  const max = PHOTO_LIMITS.count;

  function add(photo) {
    onAdding?.();
    return addPhoto(claimId, photo);
  }

  return (
    <Section title={t("photos.title", { taken: counted.length, max })}>
      {photos.length ? (
        <View style={GRID}>
          {photos.map((photo, index) => (
            <Photo
              key={photo.id}
              {...photo}
              number={index + 1}
              submitted={Boolean(storedIds)}
              width={width}
            />
          ))}
        </View>
      ) : (
        <Text variant="small" muted>
          {t("photos.hint")}
        </Text>
      )}
      {counted.some(({ uploadState }) => uploadState === "failed") && (
        <Notice tone="warning" message={t("photos.failed")}>
          <Button
            testID="claim-photos-retry"
            outlined
            label={t("common:retry")}
            busy={uploading}
            onPress={uploadPhotos}
          />
        </Notice>
      )}
      <PhotoPicker
        testID="claim-photo"
        limit={max - counted.length}
        onPhoto={add}
      />
    </Section>
  );
}
