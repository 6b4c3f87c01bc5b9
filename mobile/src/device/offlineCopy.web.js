const { serviceWorker, userActivation } = navigator;

// Added late, so that a first visit spends its link on the app itself.
function offerInstallation() {
  document.querySelector("link[rel=icon]").href = "/app/icon.png";
  document.head.insertAdjacentHTML(
    "beforeend",
    `<link rel="manifest" href="/app/manifest.json"><link rel="apple-touch-icon" href="/app/icon.png">`,
  );
}

/** Resolves when a worker has finished downloading. If `signal` aborts first, the worker gives up. */
const whenDownloaded = (worker, signal) =>
  new Promise((resolve) => {
    const giveUp = () => worker.postMessage({ type: "GIVE_WAY" });
    if (signal.aborted) giveUp();
    signal.addEventListener("abort", giveUp);
    worker.addEventListener("statechange", resolve);
  });

let download = null;

/** Has the browser keep the app for use offline, and download any newer version. */
export async function keepOfflineCopy(signal) {
  if (!document.querySelector("link[rel=manifest]")) offerInstallation();
  // A worker that has given way must be gone before the next can start.
  await download;
  // Browsers have service workers only on HTTPS and on localhost.
  const registration = await serviceWorker?.register("/app/service-worker.js", {
    // The navigator writes the map's address without its last slash.
    scope: "/app",
  });
  if (!registration) return;
  // Left to the browser, a new version would download at a time when it cannot give way.
  if (!registration.installing && navigator.onLine) await registration.update();
  if (!registration.installing) return;
  download = whenDownloaded(registration.installing, signal);
  await download;
}

/**
 * Reloads into a version that an earlier visit downloaded, but only if `isQuiet()` and nobody has
 * touched this page yet. Otherwise that version waits until the app has been closed. Call it before
 * the app's first requests, because a browser does not replace a worker that is answering one.
 */
export async function takeNewVersion(isQuiet) {
  const registration = await serviceWorker?.getRegistration();
  const canReload = () => isQuiet() && userActivation?.hasBeenActive === false;
  if (!registration?.waiting || !canReload()) return;
  serviceWorker.oncontrollerchange = () => canReload() && location.reload();
  registration.waiting.postMessage({ type: "SKIP_WAITING" });
}
