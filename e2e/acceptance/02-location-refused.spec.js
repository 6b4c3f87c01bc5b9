import { expect, test } from "../support/fixtures.js";

test("Acceptance 2: with location refused, Distress says so and still dials", async ({
  page,
  phone,
}) => {
  await phone.open("distress", { location: false });

  await expect(page.getByTestId("position-unavailable")).toContainText(
    "Position unavailable – enable location",
  );
  await expect(page.getByTestId("distress-unsorted")).toBeVisible();
  await page.getByTestId("distress-call-short").click();
  await page.getByRole("button", { name: "Call CROSS Corsen" }).click();
  await expect.poll(() => phone.links).toEqual(["tel:196", "tel:+33298893131"]);
});
