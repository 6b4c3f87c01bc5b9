import { expect, OFF_BREST, test } from "../support/fixtures.js";
import { east, setSail, storedEvents } from "../support/mob.js";

test("Acceptance 3: in airplane mode MOB records a point, and bearing and distance follow the boat", async ({
  page,
  context,
  phone,
}) => {
  await setSail(phone);
  await context.setOffline(true);
  await page.getByTestId("mob-button").click();

  await expect(page.getByTestId("mob-lat")).toHaveText("48° 21.500' N");
  await expect(page.getByTestId("mob-lon")).toHaveText("004° 47.250' W");
  expect(await storedEvents(page)).toMatchObject([
    { ...OFF_BREST, status: "active" },
  ]);

  await phone.holdGps(east(33));
  await expect(page.getByTestId("mob-metres")).toHaveText("33 m");
  await expect(page.getByTestId("mob-bearing")).toHaveText("270°");
  await expect(page.getByTestId("mob-distance")).toHaveText("0.02 NM");

  await phone.holdGps(east(-1852));
  await expect(page.getByTestId("mob-distance")).toHaveText("1.00 NM");
  await expect(page.getByTestId("mob-bearing")).toHaveText("090°");
});
