const readBuildSettings = require("./config/buildSettings");
const { version } = require("../package.json");

const BLUE = "#0B4A8B";
const texts = require("./config/permissions.en.json").ios;
const font = (weight) =>
  `../node_modules/@expo-google-fonts/open-sans/${weight}/OpenSans_${weight}.ttf`;
const ICON_FONT =
  "../node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";

module.exports = () => {
  const { demo, insurer, serverUrl, appId, googleMapsKey } = readBuildSettings(
    process.env,
  );
  return {
    name: demo ? "Marine Assistance Demo" : "Marine Assistance",
    slug: "marine-assistance",
    version,
    scheme: "marineassistance",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: "./src/assets/icon.png",
    locales: {
      en: "./config/permissions.en.json",
      fr: "./config/permissions.fr.json",
    },
    ios: {
      bundleIdentifier: appId,
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // Audio keeps the man-overboard guidance speaking with the screen off.
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        UIBackgroundModes: ["audio"],
      },
    },
    android: {
      package: appId,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: "./src/assets/emblem.png",
        monochromeImage: "./src/assets/silhouette.png",
        backgroundColor: BLUE,
      },
      permissions: ["VIBRATE", "RECEIVE_BOOT_COMPLETED"],
      blockedPermissions: [
        "RECORD_AUDIO",
        "SYSTEM_ALERT_WINDOW",
        "READ_EXTERNAL_STORAGE",
        "WRITE_EXTERNAL_STORAGE",
      ].map((name) => `android.permission.${name}`),
    },
    web: {
      output: "single",
      favicon: "./src/assets/icon.png",
      themeColor: BLUE,
    },
    experiments: { baseUrl: process.env.WEB_BASE_URL },
    extra: {
      demo,
      insurer: JSON.stringify(insurer),
      serverUrl,
      hasGoogleMapsKey: Boolean(googleMapsKey),
    },
    plugins: [
      // First in the list, so that it runs after the plugins whose additions it removes.
      "./config/withoutRemotePush",
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            texts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          motionUsagePermission: false,
          isIosBackgroundLocationEnabled: true,
          isAndroidForegroundServiceEnabled: true,
          isAndroidBackgroundLocationEnabled: false,
        },
      ],
      [
        "expo-audio",
        {
          microphonePermission: false,
          recordAudioAndroid: false,
          enableBackgroundPlayback: false,
        },
      ],
      [
        "expo-camera",
        {
          cameraPermission: texts.NSCameraUsageDescription,
          microphonePermission: false,
          recordAudioAndroid: false,
          barcodeScannerEnabled: false,
        },
      ],
      [
        "expo-image-picker",
        {
          photosPermission: texts.NSPhotoLibraryUsageDescription,
          cameraPermission: texts.NSCameraUsageDescription,
          microphonePermission: false,
        },
      ],
      ["expo-secure-store", { faceIDPermission: false }],
      [
        "expo-notifications",
        { icon: "./src/assets/silhouette.png", color: BLUE },
      ],
      [
        "expo-font",
        {
          fonts: [
            ...["400Regular", "600SemiBold", "700Bold"].map(font),
            ICON_FONT,
          ],
        },
      ],
      [
        "expo-splash-screen",
        {
          image: "./src/assets/emblem.png",
          imageWidth: 240,
          backgroundColor: "#06203D",
        },
      ],
      ["expo-localization", { supportedLocales: ["en", "fr"] }],
      ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
      "expo-background-task",
    ],
  };
};
