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
  const held = [context];
  try {
    // Loading turns the picture upright, and only then is its true width known.
    held.push(await context.renderAsync());
    if (held.at(-1).width > PHOTO_LIMITS.widthPx) {
      context.resize({ width: PHOTO_LIMITS.widthPx });
      held.push(await context.renderAsync());
    }
    const options = { format: SaveFormat.JPEG, compress: JPEG_QUALITY };
    return await held.at(-1).saveAsync(options);
  } finally {
    // A decoded photo takes about 50 MB that JavaScript's collector does not see.
    for (const native of held) native.release();
  }
}
