import { File } from "expo-file-system";
import { __write } from "expo-image-manipulator";

// A capture has the screen's density: here the card on the densest of phones.
export const captureRef = jest.fn(async (view, { format }) => {
  if (!view) throw new Error("ref.current is null");
  return __write({ width: 480 * 4, height: 700 * 4, format });
});

export const releaseCapture = (uri) => new File(uri).delete();
