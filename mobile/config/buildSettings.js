const { readFileSync } = require("node:fs");

const demoProfile = require("../../core/insurer/demo.json");
const {
  checkProfile,
  profileForBoaters,
} = require("../../core/insurer/profile.js");

const DEMO_DEFAULTS = {
  SERVER_URL: "http://127.0.0.1:8080",
  APP_ID: "com.example.marineassistance.demo",
};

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
  return {
    demo,
    insurer: profileForBoaters(
      checkProfile(
        demo ? demoProfile : JSON.parse(readFileSync(env.INSURER_FILE, "utf8")),
        { allowDemo: demo },
      ),
    ),
    serverUrl: settings.SERVER_URL.replace(/\/+$/, ""),
    appId: settings.APP_ID,
    googleMapsKey: env.GOOGLE_MAPS_KEY,
  };
};
