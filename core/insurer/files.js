// The one module of core that reads files. The server and the app's build both read a profile with it.
import { readdirSync, readFileSync, statSync } from "node:fs";
import { dirname, join, resolve } from "node:path";

import { adviceFrom } from "../advice/index.js";
import { checkProfile, refuse } from "./profile.js";

// Known by their content: a picture of another kind would be drawn as a blank icon.
const LOGO_TYPES = [
  ["image/png", /^\x89PNG/],
  ["image/jpeg", /^\xff\xd8\xff/],
  ["image/svg+xml", /<svg[\s>]/],
];
const MAX_LOGO_BYTES = 2_000_000;

// TextDecoder drops the byte-order mark that Windows editors write.
const readText = (file) => new TextDecoder().decode(readFileSync(file));

function readLogo(file) {
  if (statSync(file).size > MAX_LOGO_BYTES)
    throw new Error("Give a file of at most 2 MB.");
  const bytes = readFileSync(file);
  const [type] =
    LOGO_TYPES.find(([, sign]) => sign.test(bytes.toString("latin1"))) ?? [];
  if (!type) throw new Error("Give a PNG, JPEG or SVG file.");
  return `data:${type};base64,${bytes.toString("base64")}`;
}

function readAdvice(folder) {
  const files = readdirSync(folder, { recursive: true })
    .map((path) => path.replaceAll("\\", "/"))
    .filter((path) => /^[^./][^/]*\/[^.].*\.md$/i.test(path));
  return adviceFrom(
    files.map((path) => ({
      path,
      text: readText(join(folder, path)),
      updatedAt: statSync(join(folder, path)).mtime.toISOString(),
    })),
  );
}

/**
 * Reads the profile in `file`, or the demo's, with the files that it names. `coreFolder` is where
 * core lies. Gives `{ insurer, logo, advice }`, where `logo` is a data URI or undefined.
 */
export function readInsurer({ file, coreFolder, allowDemo }) {
  const profileFile = file ?? join(coreFolder, "insurer/demo.json");
  const insurer = checkProfile(JSON.parse(readText(profileFile)), {
    allowDemo,
  });
  function readNamed(field, read) {
    if (!insurer[field]) return undefined;
    try {
      return read(resolve(dirname(profileFile), insurer[field]));
    } catch (error) {
      return refuse(field, error.message);
    }
  }
  return {
    insurer,
    logo: readNamed("logo", readLogo),
    advice:
      readNamed("advice", readAdvice) ??
      readAdvice(join(coreFolder, "advice/articles")),
  };
}
