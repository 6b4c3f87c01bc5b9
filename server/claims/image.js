import sharp from "sharp";
import { PHOTO_LIMITS } from "#core/claims/schemas.js";
import { httpError } from "../web/errors.js";

const THUMBNAIL_PX = 400;
const FORMATS = ["jpeg", "png", "webp"];
const DECODING = { failOn: "error", limitInputPixels: 64_000_000 };

const toJpeg = (bytes, size) =>
  sharp(bytes, DECODING)
    .autoOrient()
    .resize({ ...size, fit: "inside", withoutEnlargement: true })
    .flatten({ background: "white" })
    .jpeg({ quality: 82 })
    .toBuffer();

/**
 * Checks that an upload is a whole picture, by decoding it, and returns `{ image, thumbnail }`
 * as upright JPEG. A photo that the app has already prepared is kept as it came.
 */
export async function preparePhoto(bytes) {
  try {
    const { format, width, orientation } = await sharp(bytes).metadata();
    if (!FORMATS.includes(format)) throw new Error(`Unexpected ${format}`);
    const ready =
      format === "jpeg" &&
      width <= PHOTO_LIMITS.widthPx &&
      (orientation ?? 1) === 1;
    const image = ready
      ? bytes
      : await toJpeg(bytes, { width: PHOTO_LIMITS.widthPx });
    const size = { width: THUMBNAIL_PX, height: THUMBNAIL_PX };
    return { image, thumbnail: await toJpeg(image, size) };
  } catch {
    throw httpError(
      415,
      "photo must be a whole JPEG, PNG or WebP image of at most 64 megapixels",
      { code: "not_an_image", field: "photo" },
    );
  }
}
