const { withAppBuildGradle } = require("expo/config-plugins");

const replaceOnce = require("./replaceOnce");

const FIRST_KEY = /(?<=signingConfigs \{\s+)(?=debug)/;
const DEBUG_KEY_IN_RELEASE =
  /(?<=release \{[^}]*)signingConfig signingConfigs\.debug/;
// Gradle reads the secrets itself, so that no generated file holds them.
const UPLOAD_KEY = `upload {
            if (System.getenv("ANDROID_KEYSTORE")) storeFile file(System.getenv("ANDROID_KEYSTORE"))
            storePassword System.getenv("ANDROID_KEYSTORE_PASSWORD")
            keyAlias System.getenv("ANDROID_KEY_ALIAS")
            keyPassword System.getenv("ANDROID_KEY_PASSWORD")
        }
        `;

/** Signs Android's release with the insurer's key, in place of the template's public debug key. */
module.exports = (config) =>
  withAppBuildGradle(config, (mod) => {
    replaceOnce(mod, FIRST_KEY, UPLOAD_KEY);
    return replaceOnce(
      mod,
      DEBUG_KEY_IN_RELEASE,
      "signingConfig signingConfigs.upload",
    );
  });
