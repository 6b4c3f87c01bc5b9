import { readFile } from "node:fs/promises";

import { destination } from "#core/geo.js";

import {
  expect,
  expectAccessible,
  OFF_BREST,
  SMALL_PHONE,
  test,
} from "./support/fixtures.js";
import {
  device,
  east,
  holdEnd,
  setSail,
  skip,
  storedEvents,
  watchDevice,
} from "./support/mob.js";

test.beforeEach(({ page }) => page.addInitScript(watchDevice));

test("one press marks, sounds and guides; only a long press ends it, everywhere", async ({
  page,
  phone,
}) => {
  await setSail(phone, { fix: { lat: 60.2345, lon: 14.1234 } });
  await page.getByTestId("mob-button").dblclick();
  await phone.holdGps({ lat: 60.2354, lon: 14.1234, speed: 2, course: 140 });

  await expect(page.getByTestId("mob-lon")).toHaveText("014° 07.404' E");
  await expect(page.getByTestId("mob-bearing")).toHaveText("180°");
  await page.getByTestId("mob-skip").click();
  await expect(page.getByTestId("mob-turn")).toHaveText("Turn right 40°");
  await expect.poll(() => device(page, "played")).toContain(4.5);
  await skip(page, 5000);
  await expect
    .poll(async () => (await device(page, "said")).join(" "))
    .toContain("Bearing one eight zero. 100 metres. Turn right 40.");
  await expectAccessible(page);

  await page.getByTestId("mob-end").click();
  await page.getByTestId("mob-call-rescue").click();
  await expect(page.getByTestId("distress-mob")).toContainText("60° 14.070' N");
  await expect(page.getByTestId("distress-lat")).toHaveText("60° 14.124' N");
  await expect(page.getByTestId("mob-banner")).toContainText("180° · 100 m");
  expect(await device(page, "locks")).toBe(1);
  await expectAccessible(page);

  await page.getByTestId("mob-banner").click();
  await holdEnd(page);
  await expectAccessible(page);
  await page.getByTestId("mob-done").click();
  await expect(page.getByTestId("map-speed")).toBeVisible();
  await expect(page.getByTestId("mob-banner")).toHaveCount(0);
  expect(await device(page, "locks")).toBe(0);
  expect(await storedEvents(page)).toMatchObject([
    { lat: 60.2345, lon: 14.1234, status: "ended" },
  ]);
});

test("with no fix, from onboarding, the time is kept and the first fix is marked late", async ({
  page,
  phone,
}) => {
  await page.addInitScript(() => {
    navigator.geolocation.getCurrentPosition = () => {};
  });
  await phone.open("", { firstRun: true, fix: null });
  await page.getByTestId("mob-button").click();
  await expect(page.getByTestId("mob-started")).toHaveText(/^\d\d:\d\d:\d\d$/);
  await expect(page.getByTestId("mob-call-rescue")).toBeEnabled();
  expect(await storedEvents(page)).toMatchObject([{ lat: null }]);

  await phone.gps(east(0));
  await expect(page.getByTestId("mob-doubt")).toContainText("late");
  await phone.gps(east(50));
  await expect(page.getByTestId("mob-metres")).toHaveText("50 m");

  await skip(page, 60_000);
  await expect(page.getByTestId("mob-state-old")).toContainText("GPS lost");
  await expect(page.getByTestId("mob-turn")).toHaveCount(0);
});

test("a sighting gives an estimate, and the track survives a restart into the GPX file", async ({
  page,
  phone,
}) => {
  await setSail(phone);
  await page.getByTestId("mob-button").click();
  await skip(page, 300_000);
  await phone.holdGps(east(154));
  await expect(page.getByTestId("mob-metres")).toHaveText("154 m");
  await page.getByTestId("mob-seen").click();
  await expect(page.getByTestId("mob-drift")).toContainText("Set 090°");

  await skip(page, 300_000);
  await phone.holdGps(east(0));
  await expect(page.getByTestId("mob-target")).toHaveText("To the estimate");
  await expect(page.getByTestId("mob-metres")).toHaveText(
    /^(29|30|31|32)\d m$/,
  );
  await expect(page.getByTestId("mob-lon")).toHaveText("004° 47.250' W");

  await page.reload();
  await page.getByTestId("mob-end").press("Enter");
  await page.getByTestId("mob-end-confirm").click();
  const download = page.waitForEvent("download");
  await page.getByTestId("mob-export").click();
  const found = await page.evaluate(
    (text) => {
      const gpx = new DOMParser().parseFromString(text, "text/xml");
      const longitudes = (tag) =>
        [...gpx.querySelectorAll(tag)].map((point) =>
          point.getAttribute("lon"),
        );
      return { waypoints: longitudes("wpt"), track: longitudes("trkpt") };
    },
    await readFile(await (await download).path(), "utf8"),
  );
  const expected = [0, 154].map((metres) => east(metres).lon.toFixed(6));
  expect(found.waypoints).toEqual(expected);
  expect(found.track).toEqual(expect.arrayContaining(expected));
});

test("Back, signing out and Weather leave the event running, and the arrow takes the short way round north", async ({
  page,
  phone,
}) => {
  await page.addInitScript(() => {
    const state = {
      user: { id: "skipper", email: "skipper@example.com" },
      policies: [],
      expired: true,
    };
    localStorage.setItem(
      "marine-assistance/account",
      JSON.stringify({ version: 1, state }),
    );
  });
  await setSail(phone);
  await page.getByTestId("mob-button").click();
  await expect(page.getByTestId("mob-screen")).toBeVisible();
  const back = () => page.getByRole("main").getByTestId("header-back").click();
  await back();
  await page.getByTestId("map-menu").click();
  await page.getByTestId("menu-settings").click();
  await page.getByTestId("settings-sign-out").click();
  await expect(page.getByTestId("settings-sign-out")).toHaveCount(0);
  await back();
  await back();
  await page.getByTestId("map-weather").click();
  const south = { ...destination(OFF_BREST, 200, 180), speed: 3 };
  await phone.holdGps({ ...south, course: 1 });
  await expect(page.getByTestId("mob-banner")).toContainText("000° · 200 m");
  expect(await device(page, "locks")).toBe(1);

  await page.getByTestId("mob-banner").click();
  await page.getByTestId("mob-skip").click();
  await expect(page.getByTestId("mob-arrow")).toHaveAttribute(
    "style",
    /rotate\(-1deg\)/,
  );
  await phone.holdGps({ ...south, course: 359 });
  await expect(page.getByTestId("mob-arrow")).toHaveAttribute(
    "style",
    /rotate\(1deg\)/,
  );
});

test("a drill dials nothing, and the MOB button over its dialog starts a real event", async ({
  page,
  phone,
}) => {
  await phone.open("mob-drill");
  const place = await page.getByTestId("mob-button").boundingBox();
  expect(Math.min(place.width, place.height)).toBeGreaterThanOrEqual(64);
  await page.getByTestId("mob-drill-start").click();
  await expect(
    page.getByRole("heading", { name: "DRILL: man overboard" }),
  ).toBeVisible();
  await expect.poll(() => device(page, "played")).toContain(4.5);
  await page.getByTestId("mob-call-rescue").click();
  await expect(page.getByTestId("mob-rehearsal")).toContainText(
    "nobody is called",
  );
  expect(phone.links).toEqual([]);

  expect(await page.getByTestId("mob-button").boundingBox()).toEqual(place);
  await page.getByTestId("mob-button").click();
  await expect(page.getByTestId("mob-screen")).toBeVisible();
  await expect(page.getByTestId("mob-rehearsal")).toHaveCount(0);
  await expect(
    page.getByRole("heading", { name: "Man overboard", exact: true }),
  ).toBeVisible();
});

test("the finger that held End presses nothing on the summary, and a double tap acts once", async ({
  page,
  phone,
}) => {
  await setSail(phone);
  await page.getByTestId("mob-button").click();
  const { x, y, width, height } = await page
    .getByTestId("mob-end")
    .boundingBox();
  await holdEnd(page);
  const under = await page.evaluate(
    (points) =>
      points.map((point) =>
        document.elementFromPoint(...point).closest("button, [role=button]"),
      ),
    [
      [x + 2, y + height / 2],
      [x + width / 2, y + height / 2],
    ],
  );
  expect(under).toEqual([null, null]);

  const sightings = async () => (await storedEvents(page))[0].sightings;
  await phone.doubleTap("mob-resume");
  await page.getByTestId("mob-seen").click();
  await skip(page, 5000);
  await page.getByTestId("mob-seen").click();
  expect(await sightings()).toHaveLength(2);
  await phone.doubleTap("mob-unsee");
  expect(await sightings()).toHaveLength(1);
});

test("in French at 200% on a small phone, no figure or button is cut", async ({
  page,
  phone,
}) => {
  await page.setViewportSize(SMALL_PHONE);
  await setSail(phone, {
    settings: { language: "fr", night: true },
    textScale: 2,
  });
  await page.getByTestId("mob-button").click();
  await page.evaluate(() => document.fonts.ready);

  for (const [metres, miles] of [
    [888, "0,48 MN"],
    [90_000, "48,6 MN"],
  ]) {
    await phone.holdGps(east(metres));
    await expect(page.getByTestId("mob-distance")).toHaveText(miles);
    const cut = await page
      .locator('[data-testid="mob-screen"] [dir="auto"]')
      .evaluateAll((texts) =>
        texts
          .filter(
            (text) =>
              text.scrollWidth > text.clientWidth + 1 ||
              text.scrollHeight > text.clientHeight * 1.3,
          )
          .map((text) => text.textContent),
      );
    expect(cut).toEqual([]);
  }
  await expectAccessible(page);
});
