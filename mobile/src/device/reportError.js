/** The one way to report an error that the app carries on from. `doing` says what failed, in fixed words. */
export default function reportError(doing, error) {
  console.warn(doing, error);
}
