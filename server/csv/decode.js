import { setImmediate as letOthersRun } from "node:timers/promises";

// Node 20's own TextDecoder reads Windows-1252 as Latin-1, which loses œ, € and ’.
import { getBOMEncoding, TextDecoder } from "@exodus/bytes/encoding-lite.js";

import { fileError } from "./errors.js";

const CHUNK_BYTES = 16 * 1024;
// How .xlsx, .ods and .xls files begin.
const WORKBOOKS = ["504b0304", "d0cf11e0"];

async function* chunksOf(file) {
  for (let position = 0; ; position += CHUNK_BYTES) {
    const chunk = file.subarray(position, position + CHUNK_BYTES);
    if (chunk.length === 0) return;
    yield chunk;
    // A long file must not hold up a call for help.
    await letOthersRun();
  }
}

async function* decode(file, encoding, options) {
  const decoder = new TextDecoder(encoding, options);
  for await (const chunk of chunksOf(file))
    yield decoder.decode(chunk, { stream: true });
  yield decoder.decode();
}

async function isUtf8(file) {
  const text = decode(file, "utf-8", { fatal: true });
  try {
    while (!(await text.next()).done);
    return true;
  } catch (error) {
    if (error instanceof TypeError) return false;
    throw error;
  }
}

/**
 * Returns the function that yields a file's text from its start, piece by piece. `file` is a
 * Buffer, or anything else that gives its bytes through `subarray(start, end)`.
 */
export async function openText(file) {
  const start = file.subarray(0, 4);
  if (WORKBOOKS.includes(start.toString("hex"))) {
    throw fileError(
      {},
      "This is a workbook. In the spreadsheet, save it as CSV first.",
      "Ceci est un classeur. Dans le tableur, enregistrez-le d’abord en CSV.",
    );
  }
  const encoding =
    getBOMEncoding(start) ?? ((await isUtf8(file)) ? "utf-8" : "windows-1252");
  return () => decode(file, encoding);
}

// What accented letters become when one encoding is read as another.
const GARBLED = new RegExp(
  [
    // Lost for good, or a byte that Windows-1252 does not have.
    "[\\ufffd\\u0080-\\u009f]",
    // UTF-8, as in "ZÃ©phyr".
    "Ã[\\u00a0-\\u00bf‰€‡ˆŠ]|Å[“’]|â€",
    // Mac Roman, as in "ZŽphyr" and "ƒtoile", and the MS-DOS code pages, as in "Z‚phyr".
    "[a-z][ŽŠÕÏ]|[A-Z][ŽŠÕÏ][a-z]|[ƒˆ‰‡][a-z]|[A-Za-z][‚™‘”][a-z]|[a-z][ˆ‚]| ˆ ",
  ].join("|"),
);

/** Throws an ImportError if `text` is plainly in another encoding than it was read in. */
export function refuseGarbled(text, place) {
  const found = GARBLED.exec(text);
  if (!found) return;
  const sample = text.slice(Math.max(0, found.index - 15), found.index + 15);
  throw fileError(
    place,
    `The accents are garbled (“${sample}”). In the spreadsheet, correct them if need be and save as “CSV UTF-8”.`,
    `Les accents sont illisibles (« ${sample} »). Dans le tableur, corrigez-les au besoin et enregistrez en « CSV UTF-8 ».`,
  );
}
