// Every tile is an indexed PNG of the same four chunks, so it changes colours without being
// decoded: its "pixels" (the IDAT chunk, checksum included) go behind another palette.
import CRC32 from "crc-32";
import { SHADES } from "./palette.js";

/** The width of a tile's image: two pixels to the point. */
export const TILE_PIXELS = 512;

const CHUNK_FRAME_BYTES = 12;
const word = (value) => [24, 16, 8, 0].map((shift) => (value >>> shift) & 255);

function join(...parts) {
  const bytes = new Uint8Array(parts.reduce((n, part) => n + part.length, 0));
  let at = 0;
  for (const part of parts) {
    bytes.set(part, at);
    at += part.length;
  }
  return bytes;
}

function chunk(type, data) {
  const body = join(
    [...type].map((letter) => letter.charCodeAt(0)),
    data,
  );
  return join(word(data.length), body, word(CRC32.buf(body)));
}

const HEAD = join(
  [137, 80, 78, 71, 13, 10, 26, 10],
  chunk("IHDR", [...word(TILE_PIXELS), ...word(TILE_PIXELS), 4, 3, 0, 0, 0]),
);
const END = chunk("IEND", []);
const PIXELS_START = HEAD.length + CHUNK_FRAME_BYTES + SHADES.length * 3;

const holds = (bytes, part, at) =>
  part.every((byte, index) => bytes[at + index] === byte);

/** A tile's pixels, from its deflated rows of two pixels to the byte. */
export const pixelsFromRows = (deflated) => chunk("IDAT", deflated);

export const toPng = (pixels, palette) =>
  join(HEAD, chunk("PLTE", palette), pixels, END);

/** The pixels of a tile, or null if the bytes are cut short, damaged or something else. */
export function pixelsFromPng(png) {
  const pixels = png.subarray(PIXELS_START, -END.length);
  const sound =
    pixels.length > CHUNK_FRAME_BYTES &&
    holds(png, HEAD, 0) &&
    holds(pixels, word(pixels.length - CHUNK_FRAME_BYTES), 0) &&
    holds(pixels, word(CRC32.buf(pixels.subarray(4, -4))), pixels.length - 4);
  return sound ? pixels : null;
}
