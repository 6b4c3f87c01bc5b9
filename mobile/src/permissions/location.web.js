const ACCESS = { granted: "granted", denied: "refused", prompt: "unasked" };

// Safari keeps answering "prompt" after the user has allowed location for this visit.
let allowed = false;

export async function readLocationAccess() {
  if (!navigator.geolocation) return "off";
  const { state } = await navigator.permissions.query({ name: "geolocation" });
  return allowed && state === "prompt" ? "granted" : ACCESS[state];
}

export function askLocationAccess() {
  if (!navigator.geolocation) return "off";
  return new Promise((resolve) => {
    const settle = ({ code }) => {
      allowed = code !== GeolocationPositionError.PERMISSION_DENIED;
      resolve(allowed ? "granted" : "refused");
    };
    // Only the answer matters here, not the position.
    navigator.geolocation.getCurrentPosition(settle, settle, {
      timeout: 1,
      maximumAge: Infinity,
    });
  });
}

/** A page cannot open the browser's settings. */
export const openLocationSettings = async () => false;
