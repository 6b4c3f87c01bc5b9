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

/**
 * Has the browser keep the app for use offline. A newer version that an earlier visit downloaded
 * takes over now, by a reload, but only if `isQuiet()` and nobody has touched this page yet.
 * Otherwise it waits until the app has been closed.
 */
export async function keepOfflineCopy(isQuiet, signal) {
  if (!document.querySelector("link[rel=manifest]")) offerInstallation();
  // Browsers have service workers only on HTTPS and on localhost.
  const registration = await serviceWorker?.register("/app/service-worker.js");
  if (registration?.installing)
    return whenDownloaded(registration.installing, signal);
  const canReload = () => isQuiet() && userActivation?.hasBeenActive === false;
  if (!registration?.waiting || !canReload()) return;
  serviceWorker.addEventListener("controllerchange", () => {
    if (canReload()) location.reload();
  });
  registration.waiting.postMessage({ type: "SKIP_WAITING" });
}
