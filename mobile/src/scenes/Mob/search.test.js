import { act } from "@testing-library/react-native";
import { openURL } from "expo-linking";

import {
  fallOverboard,
  isShown,
  jumpTo,
  sailTo,
  sentences,
  shown,
  skip,
} from "#testing/mob";
import { kill, launch, press, setAppState, wait } from "#testing/phone";
import { saveBoatCard } from "~/stores/boatCard";

/** With the screen off, holds the boat `metres` east of the splash, with a fix every 4 s. */
async function stayFor(seconds, metres, values) {
  for (let passed = 0; passed < seconds; passed += 4) {
    skip(3000);
    await sailTo(metres, { speed: 2.5, ...values });
  }
}

const expectSaid = (pattern) =>
  expect(sentences()).toContainEqual(expect.stringMatching(pattern));

test("with the screen off, the voice leads from the press through the call and a search to a sighting, across a restart", async () => {
  await fallOverboard();
  await act(async () => saveBoatCard({ type: "sail" }));
  await setAppState("background");
  await stayFor(68, 150);
  expectSaid(/^Throw the lifebuoy and its light/);
  expectSaid(/^Stop the boat. Autopilot off. Turn into the wind/);
  expectSaid(/Call rescue now/);

  await setAppState("active");
  await press("mob-step-call-now");
  expect(shown("distress-mayday")).toHaveTextContent(
    /MAN OVERBOARD in position 48° 21.500' N/,
  );
  await press("script-call");
  expect(openURL).toHaveBeenCalledWith("tel:196");
  await press("mob-banner");
  await press("mob-lost");
  expect(shown("mob-search-leg")).toHaveTextContent("270°");

  await setAppState("background");
  await stayFor(64, 150);
  expectSaid(/^Has rescue been told\?/);
  await setAppState("active");
  await press("mob-rescue-told");
  await setAppState("background");
  await jumpTo(0, { speed: 2.5 });
  expectSaid(/Steer zero nine zero on your compass for 30 seconds/);
  await stayFor(36, 0);
  expectSaid(/^Turn right now. Steer one eight zero/);

  await kill();
  await launch();
  expect(shown("mob-search-leg")).toHaveTextContent("180°");
  expect(isShown("mob-rescue-told")).toBe(false);
  await sailTo(0, { speed: 2.5 });

  // With no fix at all, the clock alone turns the boat.
  await setAppState("background");
  await wait(50_000);
  expectSaid(/^Turn right now. Steer two seven zero/);
  expectSaid(/^GPS lost. Carry on/);

  await setAppState("active");
  await sailTo(-160, { speed: 1 });
  await press("mob-seen");
  expect(isShown("mob-search-leg")).toBe(false);
  expect(shown("mob-drift")).toHaveTextContent(/^Set 270°/);
  expect(shown("mob-step-recover")).toHaveTextContent(/Engine in neutral/);
});

test("a drill includes the search", async () => {
  await launch({ path: "mob-drill" });
  await sailTo(0);
  await press("mob-drill-start");
  await press("mob-lost");
  await wait(6000);
  expect(shown("mob-search-leg")).toHaveTextContent("090°");
  expectSaid(/^Drill. Start the search/);
});
