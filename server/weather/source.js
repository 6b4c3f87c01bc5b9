/** Where and how to ask NOAA, from the service's settings. */
export const noaaSource = (config) => ({
  gfsUrl: config.noaaGfsUrl,
  alertsUrl: config.noaaAlertsUrl,
  paths: { atmos: config.noaaAtmosPath, wave: config.noaaWavePath },
  requestsPerMinute: config.noaaRequestsPerMinute,
  userAgent: `marine-assistance (${config.noaaContact ?? "no contact given"})`,
});
