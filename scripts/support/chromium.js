import { existsSync } from "node:fs";
import { delimiter, join } from "node:path";

const NAMES = [
  "chromium",
  "chromium-browser",
  "google-chrome",
  "google-chrome-stable",
];

/** The Chromium of CHROME_PATH or PATH; undefined leaves Playwright to use its own. */
export const findChromium = () =>
  process.env.CHROME_PATH ||
  NAMES.flatMap((name) =>
    process.env.PATH.split(delimiter).map((folder) => join(folder, name)),
  ).find((path) => existsSync(path));

export const launchOptions = () => ({
  executablePath: findChromium(),
  // Nothing but loopback resolves, so the browser itself calls nobody.
  args: [
    "--disable-quic",
    "--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE 127.0.0.1, EXCLUDE localhost",
  ],
});
