import { isIP } from "node:net";
import { resolve } from "node:path";
import { fileURLToPath } from "node:url";

import { isEmail } from "#core/auth/schemas.js";
import { readInsurer } from "#core/insurer/files.js";

const text = (value) => value;

const wholeNumber = (min, max) => (value) => {
  if (/^\d+$/.test(value) && value >= min && value <= max) return Number(value);
  throw new Error(
    `must be a whole number from ${min} to ${max}, not "${value}"`,
  );
};

const oneOf = (choices) => (value) => {
  if (choices.includes(value)) return value;
  throw new Error(`must be one of ${choices.join(", ")}, not "${value}"`);
};

// The value is never repeated: it may hold a password.
const address =
  (...schemes) =>
  (value) => {
    const starts = schemes.map((scheme) => `${scheme}://`);
    if (URL.canParse(value) && starts.some((start) => value.startsWith(start)))
      return value;
    throw new Error(
      `must be an address that starts with ${starts.join(" or ")}`,
    );
  };

function sender(value) {
  if (isEmail(/<(.*)>$/.exec(value)?.[1] ?? value)) return value;
  throw new Error(`must be an email address, not "${value}"`);
}

function pathTemplate(value) {
  if (["{date}", "{hour}", "{step}"].every((part) => value.includes(part)))
    return value;
  throw new Error("must hold {date}, {hour} and {step}");
}

function headerText(value) {
  if (/^[ -~]+$/.test(value)) return value;
  throw new Error("must be one line without accents");
}

function proxies(value) {
  if (value === "none") return false;
  const entries = value.split(",").map((entry) => entry.trim());
  for (const entry of entries) {
    const [, ip, bits] = /^(.*?)(?:\/([1-9]\d*))?$/.exec(entry);
    const isRange =
      isIP(ip) && Number(bits ?? 0) <= (isIP(ip) === 4 ? 32 : 128);
    if (!isRange && !["loopback", "uniquelocal"].includes(entry))
      throw new Error(
        `must be "none" or a list of addresses, ranges, "loopback" and "uniquelocal", not "${entry}"`,
      );
  }
  return entries;
}

/** Every setting: [name, key in the config, reader, default, meaning]. */
// prettier-ignore
export const SETTINGS = [
  ["HOST", "host", text, "127.0.0.1", "address to listen on"],
  ["PORT", "port", wholeNumber(0, 65535), "8080", "port to listen on; 0 picks a free one"],
  ["DATA_DIR", "dataDir", resolve, "./data", "folder for the SQLite file, caches and demo mail"],
  ["DATABASE_URL", "databaseUrl", address("postgres", "postgresql"), undefined, "PostgreSQL, in place of SQLite"],
  ["INSURER_FILE", "insurerFile", resolve, undefined, "the insurer's profile; without it the service is a demo"],
  ["SMTP_URL", "smtpUrl", address("smtp", "smtps"), undefined, "mail server; without it, mail is saved in DATA_DIR"],
  ["MAIL_FROM", "mailFrom", sender, undefined, "sender of sign-in mail"],
  ["NOAA_GFS_URL", "noaaGfsUrl", address("https", "http"), "https://nomads.ncep.noaa.gov/pub/data/nccf/com/gfs/prod/", "base address of the forecasts"],
  ["NOAA_ALERTS_URL", "noaaAlertsUrl", address("https", "http"), "https://api.weather.gov/", "base address of the US alerts"],
  ["NOAA_ATMOS_PATH", "noaaAtmosPath", pathTemplate, "gfs.{date}/{hour}/atmos/gfs.t{hour}z.pgrb2.0p25.f{step}", "wind and pressure files"],
  ["NOAA_WAVE_PATH", "noaaWavePath", pathTemplate, "gfs.{date}/{hour}/wave/gridded/gfswave.t{hour}z.global.0p25.f{step}.grib2", "wave files"],
  ["NOAA_REQUESTS_PER_MINUTE", "noaaRequestsPerMinute", wholeNumber(1, Number.MAX_SAFE_INTEGER), "50", "pace of forecast downloads"],
  ["NOAA_CONTACT", "noaaContact", headerText, undefined, "an email address or site by which NOAA can reach you"],
  ["RATE_LIMIT_PER_MINUTE", "rateLimitPerMinute", wholeNumber(1, Number.MAX_SAFE_INTEGER), "300", "requests per client address"],
  ["TRUST_PROXY", "trustProxy", proxies, "loopback", "reverse proxies whose X-Forwarded-For counts, or none"],
  ["POSITION_RETENTION_DAYS", "positionRetentionDays", wholeNumber(1, 3650), "30", "days until the positions of calls and closed requests are erased"],
  ["LOG_LEVEL", "logLevel", oneOf(["silent", "error", "warn", "info", "debug"]), "info", "silent, error, warn, info or debug"],
];

function named(name, read) {
  try {
    return read();
  } catch (error) {
    throw new Error(`${name}: ${error.message}`, { cause: error });
  }
}

/** Reads the settings from the environment. A wrong one throws an error that names it. */
export function readConfig(env) {
  const config = {};
  for (const [name, key, read, fallback] of SETTINGS) {
    const value = env[name]?.trim() || fallback;
    if (value !== undefined) config[key] = named(name, () => read(value));
  }

  const production = env.NODE_ENV === "production";
  const missing = ["INSURER_FILE", "SMTP_URL"].filter(
    (name) => !env[name]?.trim(),
  );
  if (production && missing.length > 0)
    throw new Error(
      `${missing.join(" and ")} must be set when NODE_ENV is production`,
    );

  const { insurer, logo, advice } = named("INSURER_FILE", () =>
    readInsurer({
      file: config.insurerFile,
      coreFolder: fileURLToPath(new URL("../core", import.meta.url)),
      allowDemo: !production,
    }),
  );
  return { ...config, insurer, logo, advice, demo: insurer.demo };
}
