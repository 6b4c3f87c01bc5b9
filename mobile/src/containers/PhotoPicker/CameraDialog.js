import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import { CameraView } from "~/device/camera";
import { RADIUS } from "~/theme";

// The title, the two buttons and the bottom bar.
const AROUND_PREVIEW = 290;
const FILL = { flex: 1 };

/** The camera, in a dialog so that the MOB button stays in reach. */
export default function CameraDialog({ onPicture, onFailure, onClose }) {
  const { t } = useTranslation("customers");
  const { height } = useWindowDimensions();
  const camera = useRef(null);
  const [ready, setReady] = useState(false);

  function shoot() {
    setReady(false);
    camera.current
      .takePictureAsync()
      .then(({ uri }) => onPicture(uri), onFailure);
  }

  return (
    <Dialog testID="camera" title={t("picker.camera")} onDismiss={onClose}>
      <View
        style={{
          height: Math.max(160, height - AROUND_PREVIEW),
          borderRadius: RADIUS,
          overflow: "hidden",
        }}
      >
        <CameraView
          ref={camera}
          facing="back"
          responsiveOrientationWhenOrientationLocked
          onCameraReady={() => setReady(true)}
          onMountError={onFailure}
          style={FILL}
        />
      </View>
      <Button
        testID="camera-shutter"
        icon="camera-iris"
        label={t("picker.shoot")}
        disabled={!ready}
        onPress={shoot}
      />
      <Button outlined label={t("common:cancel")} onPress={onClose} />
    </Dialog>
  );
}
