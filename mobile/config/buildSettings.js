const { join } = require("node:path");

const { readInsurer } = require("../../core/insurer/files.js");
const { profileForBoaters } = require("../../core/insurer/profile.js");

const DEMO_DEFAULTS = {
  SERVER_URL: "http://127.0.0.1:8080",
  APP_ID: "com.example.marineassistance.demo",
};

const FIRST_BUILD = Date.parse("2026-01-01T00:00:00Z");
const HIGHEST_BUILD_NUMBER = 2_100_000_000;

/** The stores refuse a number that they have seen. Counting minutes makes each build's higher. */
function readBuildNumber({ BUILD_NUMBER }) {
  if (!BUILD_NUMBER) return Math.floor((Date.now() - FIRST_BUILD) / 60_000);
  if (!/^[1-9]\d*$/.test(BUILD_NUMBER) || BUILD_NUMBER > HIGHEST_BUILD_NUMBER)
    throw new Error("BUILD_NUMBER must be a whole number, up to 2100000000.");
  return Number(BUILD_NUMBER);
}

/** The settings of a phone build. It is a release unless DEMO_BUILD=1, and a wrong setting stops it. */
module.exports = function readBuildSettings(env) {
  const demo = env.DEMO_BUILD === "1";
  const settings = demo ? { ...DEMO_DEFAULTS, ...env } : env;
  const missing = [
    "SERVER_URL",
    "APP_ID",
    ...(demo ? [] : ["INSURER_FILE"]),
  ].filter((name) => !settings[name]);
  if (missing.length)
    throw new Error(
      `A release build needs ${missing.join(", ")}. For a demo, set DEMO_BUILD=1.`,
    );
  if (
    !URL.canParse(settings.SERVER_URL) ||
    (!demo && new URL(settings.SERVER_URL).protocol !== "https:")
  ) {
    throw new Error("SERVER_URL must be the server's https:// address.");
  }
  if (demo && env.INSURER_FILE) {
    throw new Error(
      "DEMO_BUILD cannot take an INSURER_FILE: a simulated position must never reach a real desk.",
    );
  }
  const profile = readInsurer({
    file: demo ? undefined : env.INSURER_FILE,
    coreFolder: join(__dirname, "../../core"),
    allowDemo: demo,
  });
  if (!demo && !profile.insurer.privacyUrl?.startsWith("https://"))
    throw new Error(
      "Insurer profile, privacyUrl: A release needs the privacy policy's https:// address. Both stores require it.",
    );
  return {
    ...profile,
    insurer: profileForBoaters(profile.insurer),
    demo,
    buildNumber: readBuildNumber(env),
    serverUrl: settings.SERVER_URL.replace(/\/+$/, ""),
    appId: settings.APP_ID,
    googleMapsKey: env.GOOGLE_MAPS_KEY,
  };
};
