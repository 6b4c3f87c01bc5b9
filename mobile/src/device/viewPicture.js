import { Platform } from "react-native";
import { captureRef, releaseCapture } from "react-native-view-shot";

import { compressPhoto } from "./photos";

/**
 * A mounted view as one JPEG, at most 1600 px wide. It is drawn from pixels, so nothing of a
 * photo's EXIF survives. The capture's own size depends on the screen, hence the second step.
 */
export async function pictureOf(view) {
  const capture = await captureRef(view, {
    format: "png",
    result: Platform.OS === "web" ? "data-uri" : "tmpfile",
  });
  try {
    return await compressPhoto(capture);
  } finally {
    releaseCapture(capture);
  }
}
