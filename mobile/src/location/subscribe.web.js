// expo-location's web watcher mixes up its ids after a second subscription, so the browser's is used.
// It outlives its errors, and so has no end to report.
export function subscribe(onReading) {
  const id = navigator.geolocation.watchPosition(onReading, undefined, {
    enableHighAccuracy: true,
  });
  return () => navigator.geolocation.clearWatch(id);
}
