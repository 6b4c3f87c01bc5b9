import sharp from "sharp";
import { PHOTO_LIMITS } from "#core/claims/schemas.js";
import { httpError } from "../web/errors.js";
import { toJpeg, toJpegInChild } from "./jpeg.js";

const THUMBNAIL_PX = 400;
const TALLEST_PX = 16_000;
const MAX_PIXELS = 64_000_000;
const MAX_HELD_BYTES = 200_000_000;
const MAX_HELD_BYTES_IN_SERVER = 16_000_000;
const MOST_WAITING = 20;
const FORMATS = ["jpeg", "png", "webp"];
// How the decoders and the system say that they lack the means, whatever the file.
const OUT_OF_MEANS = /memory|alloc|resource|thread|no space/i;

// No picture is decoded twice, so a cache would only hold memory.
sharp.cache(false);

const refusal = (status, code, message) =>
  httpError(status, message, { code, field: "photo" });
const busy = () =>
  refusal(503, "busy", "The server cannot take a photo now: send it again");
const notAnImage = () =>
  refusal(415, "not_an_image", "photo must be a whole JPEG, PNG or WebP image");

// Most pictures are decoded a few lines at a time. A progressive one, or a WebP, may be held whole.
function bytesHeldPerPixel({
  format,
  isProgressive,
  channels,
  depth,
  chromaSubsampling,
}) {
  if (format === "webp") return 4;
  if (!isProgressive) return 0;
  const samples = chromaSubsampling === "4:2:0" ? 1.5 : channels;
  return samples * (format === "jpeg" || depth === "ushort" ? 2 : 1);
}

async function convert(bytes) {
  const facts = await sharp(bytes, { limitInputPixels: false }).metadata();
  const { format, width, height, orientation } = facts;
  if (!FORMATS.includes(format)) throw notAnImage();
  const mostPixels = Math.min(
    MAX_PIXELS,
    MAX_HELD_BYTES / bytesHeldPerPixel(facts),
  );
  if (width * height > mostPixels)
    throw refusal(
      413,
      "photo_too_large",
      `photo must be at most ${Math.floor(mostPixels / 1e6)} megapixels in this format`,
    );
  const ready =
    format === "jpeg" &&
    width <= PHOTO_LIMITS.widthPx &&
    (orientation ?? 1) === 1;
  const isHeavy =
    width * height * bytesHeldPerPixel(facts) > MAX_HELD_BYTES_IN_SERVER;
  const reduce = isHeavy ? toJpegInChild : toJpeg;
  const image =
    ready && !isHeavy
      ? bytes
      : await reduce(bytes, PHOTO_LIMITS.widthPx, TALLEST_PX);
  return { image, thumbnail: await toJpeg(image, THUMBNAIL_PX, THUMBNAIL_PX) };
}

const waiting = [];

/**
 * Checks that an upload is a whole picture, by decoding it, and returns `{ image, thumbnail }`
 * as upright JPEG. A photo that the app has already prepared is kept as it came. Photos are
 * decoded one at a time, because a small file may take hundreds of megabytes.
 */
export async function preparePhoto(bytes) {
  if (waiting.length >= MOST_WAITING) throw busy();
  const turn = Promise.allSettled([waiting.at(-1)]).then(() => convert(bytes));
  waiting.push(turn);
  try {
    return await turn;
  } catch (error) {
    if (error.statusCode) throw error;
    throw OUT_OF_MEANS.test(error.message) ? busy() : notAnImage();
  } finally {
    waiting.shift();
  }
}
