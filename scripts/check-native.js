// Exports the Hermes bundles, generates the native projects as text, and checks what they ask of the phone.
import assert from "node:assert/strict";
import {
  existsSync,
  mkdtempSync,
  readFileSync,
  rmSync,
  writeFileSync,
} from "node:fs";
import { tmpdir } from "node:os";
import { join } from "node:path";

import { realProfile } from "#core/insurer/testing.js";
import { expo, ROOT } from "./support/run.js";
import { filesIn } from "./support/setup.js";

const HERMES_MAGIC = "c61fbc03c103191f";
const IOS_TEXTS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
  "NSMotionUsageDescription",
  "NSPhotoLibraryAddUsageDescription",
  "NSPhotoLibraryUsageDescription",
];
const IOS_BACKGROUND_MODES = ["audio", "fetch", "location", "processing"];
const ANDROID_PERMISSIONS = [
  "ACCESS_COARSE_LOCATION",
  "ACCESS_FINE_LOCATION",
  "CAMERA",
  "FOREGROUND_SERVICE",
  "FOREGROUND_SERVICE_LOCATION",
  "INTERNET",
  "MODIFY_AUDIO_SETTINGS",
  "RECEIVE_BOOT_COMPLETED",
  "VIBRATE",
  "WAKE_LOCK",
];

const read = (folder, ending) =>
  readFileSync(
    join(
      ROOT,
      filesIn(folder).find((file) => file.endsWith(ending)),
    ),
  );
const found = (text, pattern) =>
  [...String(text).matchAll(pattern)].map((match) => match[1]).sort();

function checkIos() {
  const plist = String(read("mobile/ios", "/Info.plist"));
  assert.deepEqual(found(plist, /<key>(\w+UsageDescription)</g), IOS_TEXTS);
  assert.deepEqual(
    found(plist.match(/UIBackgroundModes<.*?<\/array>/s)[0], /<string>(.*?)</g),
    IOS_BACKGROUND_MODES,
  );
  const [english, french] = ["en", "fr"].map((language) =>
    String(read("mobile/ios", `${language}.lproj/InfoPlist.strings`)),
  );
  for (const texts of [english, french])
    assert.deepEqual(found(texts, /(\w+UsageDescription)/g), IOS_TEXTS);
  assert.notEqual(english, french);
  assert.doesNotMatch(String(read("mobile/ios", ".entitlements")), /<key>/);
  assert.match(plist, /CFBundleDisplayName<\/key>\s*<string>Sea Friend</);
  assert.match(plist, /CFBundleVersion<\/key>\s*<string>42</);
  assert.match(plist, /<string>EXExpoAppSceneDelegate</);
  assert.match(
    String(read("mobile/ios", "/AppDelegate.swift")),
    /ExpoReactNativeFactoryProvider.*connectedScenes\.isEmpty.*initializeReactHost/s,
  );
}

function checkAndroid() {
  const manifest = String(read("mobile/android", "main/AndroidManifest.xml"));
  assert.deepEqual(
    found(
      manifest,
      /<uses-permission android:name="android\.permission\.(\w+)"(?![^>]*"remove")/g,
    ),
    ANDROID_PERMISSIONS,
  );
  assert.match(manifest, /android:allowBackup="false"/);
  assert.match(
    String(read("mobile/android", "/MainActivity.kt")),
    /savedInstanceState != null && intent\.action == "expo\.modules\.quickactions\.SHORTCUT"\) \{\s*intent\.action = [\w.]+ACTION_MAIN\s*\}\s*super\.onCreate/,
  );
  const gradle = String(read("mobile/android", "app/build.gradle"));
  assert.match(gradle, /versionCode 42\b/);
  assert.match(gradle, /signingConfigs \{\s*upload \{/);
  assert.match(gradle, /release \{[^}]*signingConfig signingConfigs\.upload/);
}

/** Gradle ignores a patch to a module that comes prebuilt, unless it is told to build that module. */
function checkPatches() {
  const { buildFromSource } = JSON.parse(read("mobile/package.json", ".json"))
    .expo.autolinking.android;
  const patches = filesIn("patches").map((file) => read(file, ".patch"));
  for (const name of found(patches, /node_modules\/([^/]+)\/android\//g))
    if (existsSync(join(ROOT, "node_modules", name, "local-maven-repo")))
      assert.ok(buildFromSource.includes(name), `Build ${name} from source.`);
}

/** The listener hears a shortcut even before React Native runs. If the module did too, it would mark twice. */
function checkShortcut() {
  const [listener, module] = [
    "QuickActionsReactActivityLifecycleListener.kt",
    "ExpoQuickActionsModule.kt",
  ].map((file) =>
    String(read("node_modules/expo-quick-actions/android/src", file)),
  );
  assert.match(listener, /override fun onNewIntent[^}]*handleShortcutIntent/);
  assert.doesNotMatch(module, /OnNewIntent/);
}

async function checkBundles() {
  const platforms = ["ios", "android"];
  await expo([
    "export",
    ...platforms.flatMap((platform) => ["--platform", platform]),
    "--output-dir",
    "dist/native",
  ]);
  for (const platform of platforms) {
    const bundle = read(
      `mobile/dist/native/_expo/static/js/${platform}`,
      ".hbc",
    );
    assert.equal(bundle.toString("hex", 0, 8), HERMES_MAGIC);
  }
}

/** Generates a release's projects, as an insurer would. */
async function checkProjects() {
  const folder = mkdtempSync(join(tmpdir(), "marine-assistance-profile-"));
  const INSURER_FILE = join(folder, "insurer.json");
  writeFileSync(
    INSURER_FILE,
    JSON.stringify({ ...realProfile(), appName: "Sea Friend" }),
  );
  try {
    await expo(["prebuild", "--no-install", "--clean"], {
      env: {
        DEMO_BUILD: "",
        INSURER_FILE,
        SERVER_URL: "https://insurer.localhost",
        APP_ID: "com.example.seafriend",
        BUILD_NUMBER: "42",
      },
    });
    checkIos();
    checkAndroid();
  } finally {
    for (const path of [
      folder,
      join(ROOT, "mobile/ios"),
      join(ROOT, "mobile/android"),
    ])
      rmSync(path, { recursive: true, force: true });
  }
}

checkPatches();
checkShortcut();
await checkProjects();
await checkBundles();
console.log(
  "Both Hermes bundles export, and the native configuration is as expected.",
);
