import { useRef, useState } from "react";
import { useTranslation } from "react-i18next";
import { useWindowDimensions, View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import Button from "~/components/Button";
import Dialog from "~/components/Dialog";
import { CameraView } from "~/device/camera";
import { BAR, RADIUS, useAppTheme } from "~/theme";

// The margins, the title and the shutter.
const AROUND_PREVIEW = 170;
const FILL = { flex: 1 };

/** The camera, in a dialog so that the MOB button stays in reach. */
export default function CameraDialog({ onPicture, onFailure, onClose }) {
  const { t } = useTranslation("customers");
  const { height } = useWindowDimensions();
  const { top, bottom } = useSafeAreaInsets();
  const { fontScale } = useAppTheme();
  const room =
    height -
    top -
    bottom -
    BAR.height -
    AROUND_PREVIEW * Math.max(1, fontScale);
  const camera = useRef(null);
  const [ready, setReady] = useState(false);

  function shoot() {
    setReady(false);
    camera.current
      .takePictureAsync()
      .then(({ uri }) => onPicture(uri), onFailure);
  }

  return (
    <Dialog
      testID="camera"
      title={t("picker.camera")}
      action={
        <Button
          testID="camera-cancel"
          outlined
          label={t("common:cancel")}
          onPress={onClose}
        />
      }
      onDismiss={onClose}
    >
      <View
        style={{
          height: Math.max(100, room),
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
    </Dialog>
  );
}
