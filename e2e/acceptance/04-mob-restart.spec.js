import { expect, test } from "../support/fixtures.js";
import { east, setSail } from "../support/mob.js";
import { attachPhone } from "../support/phone.js";

test("Acceptance 4: killed right after the tap, the app reopens on MOB with the same start time", async ({
  page,
  context,
  phone,
  standIn,
}) => {
  await page.clock.setFixedTime("2027-01-06T14:03:22Z");
  await setSail(phone);
  await page.getByTestId("mob-button").click();
  await page.close();

  const again = await attachPhone(await context.newPage(), standIn.url);
  await again.page.clock.setFixedTime("2027-01-06T14:04:52Z");
  await again.open("", { fix: east(120) });

  await expect(again.page.getByTestId("mob-started")).toHaveText("15:03:22");
  await expect(again.page.getByTestId("mob-elapsed")).toHaveText(
    /^0[1-3]:\d\d$/,
  );
  await expect(again.page.getByTestId("mob-metres")).toHaveText("120 m");
});
