import { destination } from "#core/geo.js";

import { expect, OFF_BREST, test } from "../support/fixtures.js";

test("Acceptance 1: a fresh install moving at 5 m/s on 090° shows 9.7 kn and 090°", async ({
  page,
  phone,
}) => {
  await phone.open("", {
    firstRun: true,
    fix: { ...OFF_BREST, speed: 5, course: 90 },
  });
  await page.getByTestId("onboarding-continue").click();
  await page.getByTestId("onboarding-continue").click();
  await page.getByTestId("onboarding-continue").click();
  await expect(page.getByTestId("map-lon")).toHaveText("004° 47.250' W");

  await phone.holdGps({
    ...destination(OFF_BREST, 10, 90),
    speed: 5,
    course: 90,
  });

  await expect(page.getByTestId("map-lon")).toHaveText("004° 47.242' W");
  await expect(page.getByTestId("map-lat")).toHaveText("48° 21.500' N");
  await expect(page.getByTestId("map-speed")).toHaveText("9.7 kn");
  await expect(page.getByTestId("map-course")).toHaveText("090°");
});
