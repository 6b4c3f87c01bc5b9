import reportError from "./reportError";

/**
 * React Native ends the app for an error in a timer, a press or the loading of a module, even under
 * an error boundary. From this call on such an error is only logged, and guidance and help carry on.
 * A rejection that nothing handles is logged too.
 */
export default function outliveErrors() {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error) => {
    reportError("running the app", error);
    report(error, false);
  });

  const onUnhandled = (_id, error) => reportError("awaiting a result", error);
  // In development, React Native has a tracker of its own, and Hermes takes only one.
  if (!__DEV__)
    globalThis.HermesInternal?.enablePromiseRejectionTracker?.({
      allRejections: true,
      onUnhandled,
    });
  globalThis.addEventListener?.("unhandledrejection", ({ reason }) =>
    onUnhandled(null, reason),
  );
  globalThis.addEventListener?.("error", ({ error }) =>
    reportError("running the app", error),
  );
}
