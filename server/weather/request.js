/** A GET to one of NOAA's services, which want to know who is calling and answer excess with a redirect. */
export function requestNoaa(base, path, { userAgent, timeoutMs, headers }) {
  return fetch(`${base.replace(/\/$/, "")}/${path}`, {
    headers: { "user-agent": userAgent, ...headers },
    redirect: "manual",
    signal: AbortSignal.timeout(timeoutMs),
  });
}
