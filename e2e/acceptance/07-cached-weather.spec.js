import { expect, test } from "../support/fixtures.js";
import { loadForecast } from "../support/weather.js";

test("Acceptance 7: an hour after a fetch, Weather makes no call and shows the earlier time", async ({
  page,
  phone,
  standIn,
}) => {
  await loadForecast(standIn);
  // Noon, so that the hour which passes never crosses midnight.
  const noon = new Date().setUTCHours(11, 0, 0, 0);
  await page.clock.install({ time: noon });
  await phone.open("weather");
  const updated = page.getByTestId("weather-updated");
  await expect(updated).toHaveText(/^Updated \d\d:\d\d$/);
  const earlier = await updated.textContent();

  await page.clock.setSystemTime(noon + 3_600_000);
  await phone.open();
  await page.getByTestId("map-weather").click();

  await expect(updated).toHaveText(earlier);
  await expect(page.getByTestId("weather-day").first()).toBeVisible();
  expect(
    standIn.requests.filter(({ path }) => path === "/weather"),
  ).toHaveLength(1);
});
