import { ImageManipulator, SaveFormat } from "expo-image-manipulator";
import { launchImageLibraryAsync } from "expo-image-picker";

import { PHOTO_LIMITS } from "#core/claims/schemas.js";

const JPEG_QUALITY = 0.8;

/** Opens the system's photo picker, which needs no permission. Returns the chosen files' addresses. */
export async function pickPhotos(limit) {
  const { assets } = await launchImageLibraryAsync({
    mediaTypes: ["images"],
    allowsMultipleSelection: limit > 1,
    selectionLimit: limit,
  });
  return assets?.map(({ uri }) => uri) ?? [];
}

/**
 * An upright JPEG copy, at most 1600 px wide, as `{ uri, width, height }` in a temporary file.
 * Rejects when the file is not a picture.
 */
export async function compressPhoto(uri) {
  const context = ImageManipulator.manipulate(uri);
  let image;
  try {
    // Loading turns the picture upright, and only then is its true width known.
    image = await context.renderAsync();
    if (image.width > PHOTO_LIMITS.widthPx) {
      image.release();
      image = null;
      image = await context.resize({ width: PHOTO_LIMITS.widthPx }).renderAsync();
    }
    return await image.saveAsync({
      format: SaveFormat.JPEG,
      compress: JPEG_QUALITY,
    });
  } finally {
    // A decoded photo takes about 50 MB that JavaScript's collector does not see.
    image?.release();
    context.release();
  }
}
