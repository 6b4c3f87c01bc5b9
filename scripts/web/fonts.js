import { createHash } from "node:crypto";
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import subsetFont from "subset-font";

import { ROOT } from "../support/run.js";

const ICON_FONT =
  "@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";
const openSans = (weight) =>
  `@expo-google-fonts/open-sans/${weight}/OpenSans_${weight}.ttf`;

const range = (first, last) =>
  Array.from({ length: last - first + 1 }, (_, index) => first + index);
// Europe's Latin letters, punctuation and a few signs. Other scripts show in the system's font.
const LETTERS = [
  ...range(0x20, 0x17f),
  ...range(0x2000, 0x206f),
  ...[..."€−≈≤≥"].map((sign) => sign.codePointAt(0)),
];

async function iconsInUse() {
  const list = await readFile(join(ROOT, "mobile/src/theme/icons.js"), "utf8");
  return list.match(/0x[\da-f]+/g).map(Number);
}

/** Writes the app's fonts, cut down to what it shows, and gives the tags that declare them. */
export async function writeFonts(folder) {
  const faces = [
    ["regular", openSans("400Regular"), LETTERS, "swap"],
    ["semibold", openSans("600SemiBold"), LETTERS, "swap"],
    ["bold", openSans("700Bold"), LETTERS, "swap"],
    ["icons", ICON_FONT, await iconsInUse(), "block"],
  ];
  await mkdir(join(folder, "assets"), { recursive: true });
  const tags = [];
  for (const [name, source, codePoints, display] of faces) {
    const font = await subsetFont(
      await readFile(join(ROOT, "node_modules", source)),
      String.fromCodePoint(...codePoints),
      { targetFormat: "woff2" },
    );
    const hash = createHash("sha256").update(font).digest("hex").slice(0, 16);
    const path = `assets/${name}.${hash}.woff2`;
    await writeFile(join(folder, path), font);
    // Preloaded, so that the first screen is laid out once.
    tags.push(
      `<link rel="preload" as="font" href="/app/${path}" crossorigin>`,
      `<style>@font-face{font-family:app-${name};src:url(/app/${path});font-display:${display}}</style>`,
    );
  }
  return tags.join("");
}
