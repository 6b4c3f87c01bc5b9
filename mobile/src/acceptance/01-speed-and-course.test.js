import * as Location from "expo-location";

import { destination } from "#core/geo.js";
import { gpsFix, launch, OFF_BREST, press, screen, wait } from "#testing/phone";

test("Acceptance 1: a fresh install moving at 5 m/s on 090° shows 9.7 kn and 090°", async () => {
  Location.system.status = "undetermined";
  await launch({ firstRun: true });
  await press("onboarding-continue");
  await press("onboarding-continue");
  await press("onboarding-continue");

  for (const metres of [0, 5, 10]) {
    await wait(1000);
    await gpsFix({
      ...destination(OFF_BREST, metres, 90),
      speed: 5,
      course: 90,
    });
  }

  expect(screen.getByTestId("map-speed")).toHaveTextContent("9.7 kn");
  expect(screen.getByTestId("map-course")).toHaveTextContent("090°");
  expect(screen.getByTestId("map-lat")).toHaveTextContent("48° 21.500' N");
  expect(screen.getByTestId("map-lon")).toHaveTextContent("004° 47.242' W");
});
