const assert = require("node:assert/strict");
const { mkdtempSync, rmSync, writeFileSync } = require("node:fs");
const { tmpdir } = require("node:os");
const { join } = require("node:path");
const { test } = require("node:test");

const demoProfile = require("../../core/insurer/demo.json");
const { realProfile } = require("../../core/insurer/testing.js");
const readBuildSettings = require("./buildSettings");
const writePictures = require("./pictures");

function release(t, profile, env) {
  const folder = mkdtempSync(join(tmpdir(), "profile-"));
  t.after(() => rmSync(folder, { recursive: true }));
  const INSURER_FILE = join(folder, "insurer.json");
  writeFileSync(INSURER_FILE, JSON.stringify(profile));
  return () =>
    readBuildSettings({
      INSURER_FILE,
      SERVER_URL: "https://desk.example.com/",
      APP_ID: "com.example.app",
      ...env,
    });
}

test("a build is a release unless it is marked as a demo", () => {
  assert.throws(
    () => readBuildSettings({ NODE_ENV: "development" }),
    /needs SERVER_URL, APP_ID, INSURER_FILE/,
  );
  assert.equal(readBuildSettings({ DEMO_BUILD: "1" }).demo, true);
});

test("a release takes its server and profile from the settings", (t) => {
  const { demo, serverUrl, insurer } = release(t, realProfile())();
  assert.deepEqual(
    [demo, serverUrl, insurer.name],
    [false, "https://desk.example.com", realProfile().name],
  );
});

test("a release refuses the demo profile, even unflagged, and plain HTTP", (t) => {
  assert.throws(release(t, demoProfile), /demo/i);
  assert.throws(release(t, { ...demoProfile, demo: false }), /fiction/i);
  assert.throws(
    release(t, realProfile(), { SERVER_URL: "http://desk.example.com" }),
    /SERVER_URL/,
  );
});

test("a demo refuses a real profile", (t) => {
  assert.throws(release(t, realProfile(), { DEMO_BUILD: "1" }), /INSURER_FILE/);
});

test("a release insists on the privacy link", (t) => {
  const { privacyUrl: _, ...older } = realProfile();
  assert.throws(release(t, older), /privacyUrl/);
});

test("a logo that gives a blank icon stops the build", () => {
  const logo = `data:image/svg+xml;base64,${btoa("<svg ><rect")}`;
  assert.throws(() => writePictures({ insurer: {}, logo }), /icon is blank/);
});

test("a later build has a higher number, unless one is given", (t) => {
  t.mock.timers.enable({ apis: ["Date"], now: Date.parse("2027-03-01") });
  const read = release(t, realProfile());
  const first = read().buildNumber;
  t.mock.timers.tick(60_000);
  assert.equal(read().buildNumber, first + 1);
  assert.equal(
    release(t, realProfile(), { BUILD_NUMBER: "7" })().buildNumber,
    7,
  );
  assert.throws(
    release(t, realProfile(), { BUILD_NUMBER: "1.2" }),
    /BUILD_NUMBER/,
  );
});

test("the web app, which shows its workspace's version, has the package's", () => {
  assert.equal(
    require("../package.json").version,
    require("../../package.json").version,
  );
});
