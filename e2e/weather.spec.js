import { alertReply } from "../server/weather/testing/noaa.js";
import {
  expect,
  expectAccessible,
  SMALL_PHONE,
  test,
} from "./support/fixtures.js";
import { loadForecast } from "./support/weather.js";

test.use({ viewport: SMALL_PHONE });

test("a US gale warning tops the forecast, stays offline, and leads to the advice", async ({
  page,
  phone,
  standIn,
  context,
}) => {
  standIn.noaa.alerts = () =>
    alertReply({ event: "Gale Warning", description: "<b>Seas</b> 9 ft" });
  await loadForecast(standIn);
  await phone.open("weather", { fix: { lat: 35, lon: -75 } });

  await expect(page.getByTestId("weather-step").nth(15)).toBeAttached();
  await page.getByTestId("weather-alert-details").click();
  await expect(page.getByTestId("weather-alert")).toContainText(
    "<b>Seas</b> 9 ft",
  );
  await expectAccessible(page);

  await context.setOffline(true);
  await expect(page.getByTestId("weather-greyed")).toContainText("Offline");
  await expect(page.getByTestId("weather-day")).toHaveCount(0);
  await expectAccessible(page);
  await page.getByTestId("weather-gale-advice").click();
  await expect(page).toHaveURL(/advice/);
});

test("a US gale warning shows while the server has no forecast", async ({
  page,
  phone,
  standIn,
}) => {
  standIn.noaa.cycles = [];
  standIn.noaa.alerts = () => alertReply({ event: "Gale Warning" });
  await phone.open("weather", { fix: { lat: 35, lon: -75 } });

  await expect(page.getByTestId("weather-alert")).toContainText("Gale Warning");
  await expect(page.getByText("No forecast for now")).toBeVisible();
  await expectAccessible(page);
});

test("an emergency contact is added, guarded against loss, texted and removed", async ({
  page,
  phone,
}) => {
  await phone.open("settings");
  await page.getByTestId("settings-contact-add").click();
  await page.getByTestId("contact-name").fill("Maëlle & co");
  await page.getByTestId("contact-phone").fill("06.39.98.00.01");
  await expectAccessible(page);
  await page.mouse.click(2, 2);
  await page.getByTestId("contact-keep").click();
  await page.getByTestId("contact-save").click();
  await expect(page.getByTestId("settings-contact")).toContainText(
    "Maëlle & co",
  );

  await phone.open("share");
  await page.getByTestId("share-text").click();
  await expect
    .poll(() => decodeURIComponent(phone.links[0]))
    .toMatch(/^sms:0639980001\?body=.*48° 21\.500' N 004° 47\.250' W/s);

  await phone.open("settings");
  await page.getByTestId("settings-contact").click();
  await page.getByTestId("contact-remove").click();
  await page.getByTestId("contact-confirm").click();
  await expect(page.getByTestId("settings-contact")).toHaveCount(0);
});
