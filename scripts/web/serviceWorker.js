import { join } from "node:path";

import { generateSW } from "workbox-build";

// The server makes these from the insurer's profile, and puts a hash of it in place of the revision.
const FROM_THE_SERVER = ["index.html", "manifest.json", "icon.png"].map(
  (url) => ({ url, revision: "PAGE_REVISION" }),
);

/**
 * Writes a worker that keeps the page and the files that it needs. A new version downloads whole
 * and then waits, until every tab has closed or the app lets it in (device/offlineCopy.web.js).
 */
export async function writeServiceWorker(folder) {
  const { warnings } = await generateSW({
    swDest: join(folder, "service-worker.js"),
    globDirectory: folder,
    globPatterns: ["_expo/static/**/*.js", "assets/**"],
    // The chart keeps its own tiles, which it fetches in pieces that give way to help.
    globIgnores: ["**/tiles.*.db"],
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
}
