import { existsSync, readFileSync } from "node:fs";

import {
  formatCourse,
  formatLat,
  formatLon,
  formatSpeed,
} from "#core/format/index.js";
import { readRmc } from "#core/position/testing.js";
import { SCENARIOS } from "#core/position/voyage.js";

import { expect, OFF_BREST, test } from "./support/fixtures.js";

const RECORDED = new URL(
  "../../shared/tracks/south-atlantic-ship.nmea",
  import.meta.url,
);

async function sailThenAskForHelp({ page, phone, standIn }, fixes) {
  await phone.open("", { fix: fixes[0] });
  for (const fix of fixes) {
    await phone.holdGps(fix);
    await expect(page.getByTestId("map-lat")).toHaveText(formatLat(fix.lat));
    await expect(page.getByTestId("map-lon")).toHaveText(formatLon(fix.lon));
    await expect(page.getByTestId("map-speed")).toHaveText(
      formatSpeed(fix.speed),
    );
    await expect(page.getByTestId("map-course")).toHaveText(
      formatCourse({ speedMs: fix.speed, courseDeg: fix.course }),
    );
  }

  for (const id of ["map-help", "help-request", "request-reason-towing"])
    await page.getByTestId(id).click();
  await page.getByTestId("request-pob").fill("3");
  await page.getByTestId("request-send").click();
  await expect(page.getByTestId("request-status")).toContainText(
    "Received by the desk",
  );

  const { body } = await standIn.call("GET", "/operator/assistance", {
    as: await standIn.signInOperator(),
  });
  const { lat, lon } = fixes.at(-1);
  expect(body.items).toMatchObject([
    {
      reason: "towing",
      personsOnBoard: 3,
      lat: expect.closeTo(lat, 5),
      lon: expect.closeTo(lon, 5),
    },
  ]);
}

test("a recorded track shows right at each fix, and a request from it is stored", async ({
  page,
  phone,
  standIn,
}) => {
  test.skip(!existsSync(RECORDED), "../shared is absent");
  await sailThenAskForHelp(
    { page, phone, standIn },
    readRmc(readFileSync(RECORDED, "utf8")).slice(100, 130),
  );
});

test("so does a synthetic one", async ({ page, phone, standIn }) => {
  const fixes = [0, 1, 2, 3].map((minute) => {
    const { lat, lon, speedMs, courseDeg } = SCENARIOS.voyage()(
      minute * 60_000,
    );
    return { lat, lon, speed: speedMs, course: courseDeg };
  });
  await sailThenAskForHelp({ page, phone, standIn }, fixes);
});

test("a silent GPS is reported as lost, until the next fix", async ({
  page,
  phone,
}) => {
  await phone.open();
  await expect(page.getByTestId("map-lat")).toHaveText("48° 21.500' N");
  phone.loseGps();
  await expect(page.getByTestId("map-gps-lost")).toBeVisible();
  await phone.holdGps(OFF_BREST);
  await expect(page.getByTestId("map-gps-lost")).toBeHidden();
});

test("location granted later works with no reload", async ({ page, phone }) => {
  await phone.open("", { location: false });
  await expect(page.getByTestId("position-unavailable")).toBeVisible();
  await page.context().grantPermissions(["geolocation"]);
  await phone.holdGps(OFF_BREST);
  await expect(page.getByTestId("map-lat")).toHaveText("48° 21.500' N");
  await expect(page.getByTestId("position-unavailable")).toBeHidden();
});

test("the demo offers a simulated voyage, labelled on every screen", async ({
  page,
  phone,
}) => {
  await phone.open("", { location: false });
  await page.getByTestId("simulation-start").click();
  await expect(page.getByTestId("map-speed")).toHaveText("6.0 kn");
  await page.getByTestId("map-help").click();
  await expect(page).toHaveURL(/\/app\/help$/);
  await expect(page.getByTestId("simulation-banner")).toBeVisible();
});
