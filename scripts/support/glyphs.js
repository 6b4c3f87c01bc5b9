import { readFileSync } from "node:fs";
import { join } from "node:path";

import ALL from "@expo/vector-icons/build/vendor/react-native-vector-icons/glyphmaps/MaterialCommunityIcons.json" with { type: "json" };

import { ROOT } from "./run.js";
import { filesIn } from "./setup.js";

export const GLYPHS_FILE = join(ROOT, "mobile/src/assets/glyphs.json");

// The calendar draws its arrows with our Icon.
const SOURCES = [
  "mobile/src",
  "node_modules/react-native-paper-dates/lib/module/Date",
];

/** The code points of the icons whose names stand in quotes in the app's code. */
export function glyphsInUse() {
  const quoted = SOURCES.flatMap(filesIn)
    .filter((file) => file.endsWith(".js") && !file.endsWith(".test.js"))
    .flatMap((file) =>
      readFileSync(join(ROOT, file), "utf8").match(/(?<=["'])[\w-]+(?=["'])/g),
    );
  const names = quoted.filter((word) => Object.hasOwn(ALL, word)).sort();
  return Object.fromEntries(names.map((name) => [name, ALL[name]]));
}
