/**
 * React Native ends the app for an error in a timer, a press or the loading of a module, even under
 * an error boundary. From this call on such an error is only logged, and guidance and help carry on.
 */
export default function outliveErrors() {
  const report = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error) => report(error, false));
}
