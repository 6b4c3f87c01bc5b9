import { expect, test } from "../support/fixtures.js";
import { east, setSail, storedEvents } from "../support/mob.js";
import { attachPhone, PHONE } from "../support/phone.js";

test("Acceptance 4: killed right after the tap, the app reopens on MOB with the same start time", async ({
  page,
  context,
  phone,
  standIn,
}) => {
  await setSail(phone);
  await page.getByTestId("mob-button").click();
  const [{ startedAt }] = await storedEvents(page);
  await page.close();

  const again = await attachPhone(await context.newPage(), standIn.url);
  await again.open("", { fix: east(120) });

  const started = new Date(startedAt).toLocaleTimeString("en-GB", {
    timeZone: PHONE.timezoneId,
  });
  await expect(again.page.getByTestId("mob-started")).toHaveText(started);
  await expect(again.page.getByTestId("mob-metres")).toHaveText("120 m");
});
