import { readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";

import { generateSW } from "workbox-build";

// The server makes these from the insurer's profile, and puts a hash of it in place of the revision.
const FROM_THE_SERVER = ["index.html", "manifest.json", "icon.png"].map(
  (url) => ({ url, revision: "PAGE_REVISION" }),
);

// Workbox cannot cut its downloads short. This fails the installation when help needs the link,
// and the next one goes on from the files that this one kept.
const GIVE_WAY = `{
  const plainFetch = fetch;
  let installation = new AbortController();
  addEventListener("activate", () => (installation = null));
  addEventListener("message", ({ data }) => data?.type === "GIVE_WAY" && installation?.abort());
  self.fetch = (request, options) =>
    plainFetch(request, installation ? { ...options, signal: installation.signal } : options);
}
`;

/**
 * Writes a worker that keeps the page and the files that it needs. A new version downloads whole
 * and then waits, until every tab has closed or the app lets it in (device/offlineCopy.web.js).
 */
export async function writeServiceWorker(folder) {
  const swDest = join(folder, "service-worker.js");
  const { warnings } = await generateSW({
    swDest,
    globDirectory: folder,
    globPatterns: ["_expo/static/**/*.js", "assets/**"],
    // The app fetches these in pieces that give way to help, and keeps them itself.
    globIgnores: ["**/*.db"],
    maximumFileSizeToCacheInBytes: 8_000_000,
    // Their names hold a hash, so the copies that the page has just fetched will do.
    dontCacheBustURLsMatching: /^(_expo|assets)\//,
    additionalManifestEntries: FROM_THE_SERVER,
    navigateFallback: "index.html",
    clientsClaim: true,
    cleanupOutdatedCaches: true,
    inlineWorkboxRuntime: true,
    sourcemap: false,
  });
  if (warnings.length > 0) throw new Error(warnings.join("\n"));
  await writeFile(swDest, GIVE_WAY + (await readFile(swDest, "utf8")));
}
