import { expect, test } from "./support/fixtures.js";

const SECONDARY = /\/secondary-\w+\.js$/;

test("a screen that no emergency needs opens offline, though it was never opened before", async ({
  page,
  phone,
}) => {
  const fetched = page.waitForEvent("requestfinished", (request) =>
    SECONDARY.test(request.url()),
  );
  await phone.open("menu");
  await fetched;
  await page.context().setOffline(true);
  await page.getByTestId("menu-advice").click();
  await page.getByTestId("advice-first-steps").click();
  await expect(page.getByTestId("article")).toBeVisible();
});

test("if those screens cannot be fetched, help still opens, and they come with a retry", async ({
  page,
  phone,
  standIn,
}) => {
  standIn.fault({ path: SECONDARY, status: 503 });
  await phone.open("advice");
  await page.getByTestId("crash-distress").click();
  await expect(page.getByTestId("distress-lat")).toHaveText(/48°/);
  await page.getByTestId("header-back").last().click();

  standIn.clearFaults();
  await page.getByTestId("crash-retry").click();
  await expect(page.getByTestId("advice-first-steps")).toBeVisible();
});
