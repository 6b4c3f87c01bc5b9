import { openConsole } from "../support/console.js";
import { draftAsHolder, STORY } from "../support/customers.js";
import { expect, expectAccessible, test } from "../support/fixtures.js";

test("Acceptance 10: setting a claim in review notifies the phone and updates its chip", async ({
  context,
  page,
  phone,
  standIn,
}) => {
  await page.addInitScript(() => {
    window.notified = [];
    window.Notification = class extends window.Notification {
      constructor(title, options) {
        super(title, options);
        window.notified.push(title);
      }
    };
  });
  const notified = () => page.evaluate(() => window.notified);
  await draftAsHolder(phone, standIn);
  await page.getByTestId("claim-submit").click();
  await expect(page.getByTestId("claim-status")).toHaveText("Submitted");
  await phone.open("claims");
  await expect(page.getByTestId("claim-chip")).toHaveText("Submitted");

  const desk = await context.newPage();
  await openConsole(desk, standIn, { path: "/claims" });
  await desk.getByRole("link", { name: /^\d{3} \d{3}$/ }).click();
  await expect(desk.getByText(STORY)).toBeVisible();
  await desk.getByRole("button", { name: "Start the review" }).click();
  await expect(page.getByTestId("claim-chip")).toHaveText("In review");
  expect(await notified()).toEqual(["Morgane: In review"]);
  await expectAccessible(desk);

  // A change made while the app is closed arrives when it opens.
  await page.goto("about:blank");
  await desk.getByRole("button", { name: "Close the claim" }).click();
  await desk.getByRole("button", { name: "Reopen" }).waitFor();
  await phone.open("claims");
  await expect(page.getByTestId("claim-chip")).toHaveText("Closed");
  await expect.poll(notified).toContain("Morgane: Closed");
});
