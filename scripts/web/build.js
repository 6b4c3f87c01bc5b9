import { readdir, readFile, rm, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { expo, ROOT } from "../support/run.js";
import { splitBundle } from "./bundleParts.js";
import { writeFonts } from "./fonts.js";
import { writeServiceWorker } from "./serviceWorker.js";

const OUTPUT = join(ROOT, "mobile/dist/web");
const BUNDLE_TAG = /<script src="\/app\/(.+?)" defer><\/script>/;

const scriptTag = (path) => `<script src="/app/${path}" defer></script>`;

// They are made only for splitBundle to read.
async function removeSourceMaps() {
  for (const file of await readdir(OUTPUT, { recursive: true }))
    if (file.endsWith(".map")) await rm(join(OUTPUT, file));
}

/** Exports the web app, with its fonts and the service worker that keeps it offline. */
export async function buildWebApp() {
  await expo(
    ["export", "--platform", "web", "--output-dir", OUTPUT, "--source-maps"],
    { env: { WEB_BASE_URL: "/app" } },
  );
  const page = join(OUTPUT, "index.html");
  const html = await readFile(page, "utf8");
  const parts = await splitBundle(OUTPUT, BUNDLE_TAG.exec(html)[1]);
  const fonts = await writeFonts(OUTPUT);
  await writeFile(
    page,
    html
      .replace(BUNDLE_TAG, parts.map(scriptTag).join(""))
      .replace("</head>", `${fonts}</head>`),
  );
  await removeSourceMaps();
  await writeServiceWorker(OUTPUT);
}
