/** Where and how to ask NOAA: the service's settings over NOAA's own addresses. */
export const noaaSource = (config) => ({
  gfsUrl:
    config.noaaGfsUrl ??
    "https://nomads.ncep.noaa.gov/pub/data/nccf/com/gfs/prod/",
  alertsUrl: config.noaaAlertsUrl ?? "https://api.weather.gov/",
  paths: {
    atmos:
      config.noaaAtmosPath ??
      "gfs.{date}/{hour}/atmos/gfs.t{hour}z.pgrb2.0p25.f{step}",
    wave:
      config.noaaWavePath ??
      "gfs.{date}/{hour}/wave/gridded/gfswave.t{hour}z.global.0p25.f{step}.grib2",
  },
  // NOAA blocks an address at 120 a minute: this leaves room for two servers behind one.
  requestsPerMinute: config.noaaRequestsPerMinute ?? 50,
  userAgent: `marine-assistance (${config.noaaContact ?? "no contact given"})`,
});
