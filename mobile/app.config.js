const { brandOf } = require("../core/insurer/brand.js");
const readBuildSettings = require("./config/buildSettings");
const writePictures = require("./config/pictures");
const { version } = require("../package.json");

const texts = require("./config/permissions.en.json").ios;
const font = (weight) =>
  `../node_modules/@expo-google-fonts/open-sans/${weight}/OpenSans_${weight}.ttf`;
const ICON_FONT =
  "../node_modules/@expo/vector-icons/build/vendor/react-native-vector-icons/Fonts/MaterialCommunityIcons.ttf";

module.exports = () => {
  const settings = readBuildSettings(process.env);
  const {
    demo,
    insurer,
    advice,
    serverUrl,
    appId,
    buildNumber,
    googleMapsKey,
  } = settings;
  const brand = brandOf(insurer);
  // The web app gets its name, pictures and profile from the server that serves it.
  if (process.env.WEB_BASE_URL)
    return {
      name: brand.appName,
      version,
      web: { output: "single" },
      experiments: { baseUrl: process.env.WEB_BASE_URL },
    };

  const pictures = writePictures(settings);
  return {
    name: demo ? `${brand.appName} Demo` : brand.appName,
    slug: "marine-assistance",
    version,
    scheme: "marineassistance",
    orientation: "portrait",
    userInterfaceStyle: "automatic",
    icon: pictures.icon,
    locales: {
      en: "./config/permissions.en.json",
      fr: "./config/permissions.fr.json",
    },
    ios: {
      bundleIdentifier: appId,
      buildNumber: String(buildNumber),
      supportsTablet: true,
      config: { usesNonExemptEncryption: false },
      // Audio keeps the man-overboard guidance speaking with the screen off.
      infoPlist: {
        CFBundleAllowMixedLocalizations: true,
        UIBackgroundModes: ["audio"],
        // The share sheet's "Save Image" ends an app that lacks this text.
        NSPhotoLibraryAddUsageDescription:
          texts.NSPhotoLibraryAddUsageDescription,
      },
    },
    android: {
      package: appId,
      versionCode: buildNumber,
      allowBackup: false,
      adaptiveIcon: {
        foregroundImage: pictures.masked,
        monochromeImage: pictures.silhouette,
        backgroundColor: brand.colour,
      },
      permissions: ["VIBRATE", "RECEIVE_BOOT_COMPLETED", "WAKE_LOCK"],
      blockedPermissions: [
        "RECORD_AUDIO",
        "SYSTEM_ALERT_WINDOW",
        "READ_EXTERNAL_STORAGE",
        "WRITE_EXTERNAL_STORAGE",
      ].map((name) => `android.permission.${name}`),
    },
    extra: {
      demo,
      insurer: JSON.stringify(insurer),
      advice: JSON.stringify(advice),
      brand: { ...brand, logo: pictures.smallLogo },
      serverUrl,
      hasGoogleMapsKey: Boolean(googleMapsKey),
    },
    plugins: [
      // First in the list, so that it runs after the plugins whose additions it removes.
      "./config/withoutRemotePush",
      "./config/withBackgroundLaunch",
      "./config/withoutShortcutReplay",
      ...(demo ? [] : ["./config/withReleaseSigning"]),
      // Built with Xcode 27, an app without scenes is ended at launch.
      ["expo-build-properties", { ios: { enableSceneSupport: true } }],
      [
        "expo-location",
        {
          locationWhenInUsePermission:
            texts.NSLocationWhenInUseUsageDescription,
          locationAlwaysAndWhenInUsePermission: false,
          locationAlwaysPermission: false,
          // Never asked for, but the library links CoreMotion, and App Store Connect then insists.
          motionUsagePermission: texts.NSMotionUsageDescription,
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
        { icon: pictures.silhouette, color: brand.light.fill },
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
          image: pictures.splash,
          imageWidth: 240,
          backgroundColor: brand.splash,
        },
      ],
      ["expo-localization", { supportedLocales: ["en", "fr"] }],
      ["react-native-maps", { androidGoogleMapsApiKey: googleMapsKey }],
      "expo-background-task",
    ],
  };
};
