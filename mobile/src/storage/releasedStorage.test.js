// What each release stored on a phone must open whole. MAKE_SAMPLE=1 adds this release's sample.
import { readdirSync, readFileSync, writeFileSync } from "node:fs";
import { join } from "node:path";

import AsyncStorage from "@react-native-async-storage/async-storage";
import { act } from "@testing-library/react-native";
import { disk } from "expo-file-system";
import { __choose } from "expo-image-picker";
import { keychain } from "expo-secure-store";

import centres from "#core/rescue/centres.json";
import { draftClaim, STORY } from "#testing/customers";
import { writeRequest } from "#testing/help";
import { holdEnd, sailTo, shown } from "#testing/mob";
import {
  gpsFix,
  kill,
  launch,
  OFF_BREST,
  press,
  screen,
  server,
  type,
  wait,
} from "#testing/phone";
import { build } from "~/device/build";
import { navigate } from "~/navigation/ref";
import { useClaimDrafts } from "~/stores/claimDrafts";
import { useClaims } from "~/stores/claims";
import {
  saveEmergencyContact,
  useEmergencyContacts,
} from "~/stores/emergencyContacts";
import { startLiveSharing, useLiveSharing } from "~/stores/liveSharing";
import { useMob } from "~/stores/mob";
import { changeSettings } from "~/stores/settings";
import { useWatch } from "~/stores/watch";

import { readTrack } from "./trackFiles";

const SAMPLES = join(__dirname, "../../testing/samples");

async function open(name) {
  await act(async () => navigate(name));
  await wait(500);
}

async function useEverything() {
  server.start();
  server.forecast();
  server.on("GET /rescue-centres", () => ({
    data: {
      version: "2099-01-01T00:00:00Z",
      items: [{ ...centres.items[2], name: "Corrected centre" }],
    },
  }));
  await draftClaim();
  await press("claim-submit");
  await open("Claims");
  await press("claims-declare");
  await type("claim-description", "A draft");
  __choose([{ width: 800, height: 600, jpegBytes: 300 }]);
  await press("claim-photo-gallery");
  await gpsFix(OFF_BREST);
  await open("Weather");
  await open("Watch");
  await press("watch-anchor");
  await open("BoatCard");
  await type("boat-name", "Pen Avel");
  await open("Request");
  await writeRequest();
  await act(async () => {
    changeSettings({ speedUnit: "kmh" });
    saveEmergencyContact({ name: "Home", phone: "+33199005678" });
    await startLiveSharing(30);
  });
  await press("mob-button");
  await sailTo(30);
  await holdEnd();
  await gpsFix(OFF_BREST);
  await press("mob-button");
  for (const metres of [30, 60, 90]) await sailTo(metres);
  await wait(10_000);
}

if (process.env.MAKE_SAMPLE) {
  test("makes the sample of this release", async () => {
    await useEverything();
    await kill();
    const kept = (path) => path.startsWith("file:///documents");
    const sample = {
      madeAt: Date.now(),
      entries: AsyncStorage.__INTERNAL_MOCK_STORAGE__,
      keychain: Object.fromEntries(keychain),
      folders: [...disk.folders].filter(kept),
      files: Object.fromEntries(
        [...disk.files]
          .filter(([path]) => kept(path))
          .map(([path, { bytes }]) => [path, bytes.toString("base64")]),
      ),
    };
    expect(Object.keys(sample.files)).not.toEqual([]);
    writeFileSync(
      join(SAMPLES, `${build.version}.json`),
      `${JSON.stringify(sample, null, 2)}\n`,
    );
  });
}

function restore(name) {
  const sample = JSON.parse(readFileSync(join(SAMPLES, name), "utf8"));
  jest.setSystemTime(sample.madeAt + 60_000);
  AsyncStorage.__INTERNAL_MOCK_STORAGE__ = sample.entries;
  Object.entries(sample.keychain).forEach(([key, value]) =>
    keychain.set(key, value),
  );
  sample.folders.forEach((path) => disk.folders.add(path));
  Object.entries(sample.files).forEach(([path, text]) =>
    disk.files.set(path, { bytes: Buffer.from(text, "base64") }),
  );
  return sample;
}

describe.each(readdirSync(SAMPLES))("the storage of %s", (name) => {
  test("opens whole, offline", async () => {
    const { entries } = restore(name);
    const hadAnchor = "marine-assistance/watch" in entries;
    await launch();
    await wait(1000);

    expect(shown("mob-lat")).toHaveTextContent("48° 21.500' N");
    const { active, past } = useMob.getState();
    expect(past).toHaveLength(1);
    expect(await readTrack(active.id)).not.toBe("");
    expect(server.received("POST /assistance")[0].body).toMatchObject({
      reason: "towing",
      note: "engine dead",
      boat: { name: "Pen Avel" },
    });
    expect(server.received("POST /assistance")[0].headers.Authorization).toBe(
      `Bearer ${keychain.get("session")}`,
    );

    await gpsFix({ ...OFF_BREST, speed: 5, course: 90 });
    await open("Distress");
    expect(shown("distress-centre")).toHaveTextContent(/^Corrected centre/);
    await open("Weather");
    expect(shown("weather-updated")).toHaveTextContent(/^Updated/);
    await open("Claims");
    expect(screen.getAllByTestId("claim-chip")).toHaveLength(2);
    expect(useClaims.getState().claims).toMatchObject([{ description: STORY }]);
    await open("Map");
    expect(shown("map-speed")).toHaveTextContent("18.0 km/h");

    expect(useClaimDrafts.getState()).toMatchObject({
      drafts: [{ description: "A draft" }],
      photos: [{ uploadState: "pending" }],
    });
    expect(useEmergencyContacts.getState().contacts).toMatchObject([
      { name: "Home" },
    ]);
    expect(useLiveSharing.getState().session).toMatchObject({ minutes: 30 });
    if (hadAnchor) expect(useWatch.getState().anchor).toMatchObject(OFF_BREST);
  });

  test("starts with any one entry corrupt, and keeps the others", async () => {
    for (const corrupt of Object.keys(restore(name).entries)) {
      const { entries } = restore(name);
      const keys = Object.keys(entries);
      entries[corrupt] = entries[corrupt].slice(0, 20);
      await launch({ path: "distress" });

      expect(shown("distress-call-short")).toBeOnTheScreen();
      const others = keys.filter((key) => key !== corrupt);
      expect(others.filter((key) => !entries[key])).toEqual([]);
      await kill();
    }
  });
});
