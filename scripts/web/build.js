import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expo, ROOT } from "../support/run.js";
import { writeFonts } from "./fonts.js";
import { writeServiceWorker } from "./serviceWorker.js";

const OUTPUT = join(ROOT, "mobile/dist/web");

/** Exports the web app, with its fonts and the service worker that keeps it offline. */
export async function buildWebApp() {
  await expo(["export", "--platform", "web", "--output-dir", OUTPUT], {
    env: { WEB_BASE_URL: "/app" },
  });
  const page = join(OUTPUT, "index.html");
  const fonts = await writeFonts(OUTPUT);
  const html = await readFile(page, "utf8");
  await writeFile(page, html.replace("</head>", `${fonts}</head>`));
  await writeServiceWorker(OUTPUT);
}
