// Exports the Hermes bundles, generates the native projects as text, and checks what they ask of the phone.
import assert from "node:assert/strict";
import { readFileSync, rmSync } from "node:fs";
import { join } from "node:path";

import { expo, ROOT } from "./support/run.js";
import { filesIn } from "./support/setup.js";

const HERMES_MAGIC = "c61fbc03c103191f";
const IOS_TEXTS = [
  "NSCameraUsageDescription",
  "NSLocationWhenInUseUsageDescription",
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
}

await expo([
  "export",
  "--platform",
  "ios",
  "--platform",
  "android",
  "--output-dir",
  "dist/native",
]);
for (const platform of ["ios", "android"]) {
  assert.equal(
    read(`mobile/dist/native/_expo/static/js/${platform}`, ".hbc").toString(
      "hex",
      0,
      8,
    ),
    HERMES_MAGIC,
  );
}

try {
  await expo(["prebuild", "--no-install", "--clean"]);
  checkIos();
  checkAndroid();
} finally {
  for (const platform of ["ios", "android"])
    rmSync(join(ROOT, "mobile", platform), { recursive: true, force: true });
}
console.log(
  "Both Hermes bundles export, and the native configuration is as expected.",
);
