import { expect, test } from "../support/fixtures.js";

test("Acceptance 5: offline, the SMS composer opens after 15 s with the ASSIST text", async ({
  page,
  context,
  phone,
}) => {
  await phone.open();
  await expect(page.getByTestId("map-lat")).toHaveText("48° 21.500' N");
  await context.setOffline(true);
  await page.getByTestId("map-help").click();
  await page.getByTestId("help-request").click();
  await page.getByTestId("request-reason-towing").click();
  await page.getByTestId("request-pob").fill("3");
  await page.getByTestId("request-note").fill("engine dead & drifting");
  const sentAt = Date.now();
  await page.getByTestId("request-send").click();

  await expect.poll(() => phone.links, { timeout: 40_000 }).toHaveLength(1);
  expect(Date.now() - sentAt).toBeGreaterThanOrEqual(15_000);
  const link = new URL(phone.links[0]);
  expect(link.protocol + link.pathname).toBe("sms:+33199001200");
  expect(link.searchParams.get("body")).toMatch(
    /^ASSIST towing 48\.35833 -4\.78750 \d{4}-\d\d-\d\dT\d\d:\d\d:\d\dZ POB 3 engine dead & drifting$/,
  );
  await expect(page.getByTestId("request-status")).toHaveText("Not sent yet");
});
