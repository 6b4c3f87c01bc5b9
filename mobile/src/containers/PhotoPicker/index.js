import { useState } from "react";
import { useTranslation } from "react-i18next";
import { Linking, StyleSheet, View } from "react-native";

import Button from "~/components/Button";
import Notice from "~/components/Notice";
import { askForCamera } from "~/device/camera";
import { compressPhoto, pickPhotos } from "~/device/photos";
import reportError from "~/device/reportError";
import { SPACE } from "~/theme";

import CameraDialog from "./CameraDialog";

/**
 * Camera and gallery buttons for up to `limit` more photos. `onPhoto` gets each as a compressed,
 * temporary `{ uri, width, height }`; if it rejects, the user is told that it was not kept.
 */
export default function PhotoPicker({ limit, onPhoto, testID }) {
  const { t } = useTranslation("customers", { keyPrefix: "picker" });
  const [shooting, setShooting] = useState(false);
  const [busy, setBusy] = useState(null);
  const [problem, setProblem] = useState(null);

  async function take(source, uris) {
    setShooting(false);
    setBusy(source);
    setProblem(uris.length > limit ? "tooMany" : null);
    // One at a time: a decoded photo is large, and one bad file must not lose the others.
    for (const uri of uris.slice(0, limit)) {
      const photo = await compressPhoto(uri).catch((error) =>
        reportError("reading a photo", error),
      );
      try {
        if (photo) await onPhoto(photo);
        else setProblem("unreadable");
      } catch (error) {
        reportError("keeping a photo", error);
        setProblem(error.code === "tooLarge" ? "tooLarge" : "notKept");
      }
    }
    setBusy(null);
  }

  function cameraFailed(error) {
    reportError("using the camera", error);
    setShooting(false);
    setProblem("noCamera");
  }

  const openCamera = () =>
    askForCamera().then((granted) => {
      setProblem(granted ? null : "refused");
      setShooting(granted);
    }, cameraFailed);

  const openGallery = () =>
    pickPhotos(limit).then(
      (uris) => take("gallery", uris),
      (error) => {
        reportError("opening the gallery", error);
        setProblem("unreadable");
      },
    );

  const button = (source, icon, onPress) => (
    <Button
      testID={`${testID}-${source}`}
      outlined
      icon={icon}
      label={t(source)}
      busy={busy === source}
      disabled={Boolean(busy)}
      style={styles.button}
      onPress={onPress}
    />
  );

  return (
    <>
      {limit > 0 && (
        <View style={styles.buttons}>
          {button("camera", "camera-outline", openCamera)}
          {button("gallery", "image-multiple-outline", openGallery)}
        </View>
      )}
      {problem && (
        <Notice
          testID={`${testID}-problem`}
          tone="warning"
          message={t(problem)}
        >
          {problem === "refused" && Linking.openSettings && (
            <Button
              outlined
              label={t("settings")}
              onPress={() => Linking.openSettings()}
            />
          )}
        </Notice>
      )}
      {shooting && (
        <CameraDialog
          onPicture={(uri) => take("camera", [uri])}
          onFailure={cameraFailed}
          onClose={() => setShooting(false)}
        />
      )}
    </>
  );
}

const styles = StyleSheet.create({
  buttons: { flexDirection: "row", flexWrap: "wrap", gap: SPACE.s },
  button: { flexGrow: 1, maxWidth: "100%" },
});
