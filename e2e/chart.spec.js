import sharp from "sharp";

import { DAY_COLOURS } from "#core/chart/palette.js";

import {
  expect,
  expectAccessible,
  OFF_BREST,
  test,
} from "./support/fixtures.js";

const CHICAGO = { lat: 41.88, lon: -87.58 };
const MARSEILLE = { lat: 43.28, lon: 5.33 };

const shore = (page) => page.getByTestId("plot-shore");
const tiles = (page) => page.getByTestId(/^tile-/);
const cutDownloads = (page) =>
  page.route(/\/(tiles|shore)\/\d/, (route) => route.abort());

async function expectSharp(page) {
  await expect(shore(page)).toBeAttached();
  await expect(tiles(page)).toHaveCount(0);
}

/** The chart's pixels, as `#rrggbb`. */
async function coloursOf(page) {
  const shot = await page.getByTestId("plot").screenshot();
  const rgb = await sharp(shot).removeAlpha().raw().toBuffer();
  return rgb
    .toString("hex")
    .match(/.{6}/g)
    .map((hex) => `#${hex}`);
}

const expectLand = (page) =>
  expect
    .poll(
      async () =>
        (await coloursOf(page)).filter((colour) => colour === DAY_COLOURS.land)
          .length,
    )
    .toBeGreaterThan(10_000);

/** Where the boat is, from the middle of the chart. */
async function boatOffset(page) {
  const [chart, boat] = await Promise.all(
    ["plot", "boat-disc"].map((id) => page.getByTestId(id).boundingBox()),
  );
  const middle = ({ x, y, width, height }) => [x + width / 2, y + height / 2];
  return middle(boat).map(
    (at, axis) => Math.trunc(at - middle(chart)[axis]) + 0,
  );
}

test("the bundled coast is there with no tile server, and wherever the boat goes once offline", async ({
  page,
  phone,
  context,
}) => {
  await cutDownloads(page);
  await phone.open();
  await expectSharp(page);
  await expectLand(page);

  await context.setOffline(true);
  await phone.holdGps(MARSEILLE);
  await expect(page.getByTestId("map-lat")).toContainText("43°");
  await expectLand(page);
  await expect(page.getByTestId("plot")).toContainText("Marseille");
  await expectAccessible(page);
});

test("an area seen once is there after a restart with no tile server", async ({
  page,
  phone,
}) => {
  await phone.open("", { fix: CHICAGO });
  await expectSharp(page);
  await cutDownloads(page);
  await page.reload();
  await expectSharp(page);
  await expectLand(page);

  await phone.holdGps({ lat: 39.55, lon: 2.63 });
  await expect(page.getByTestId("chart-coarse")).toBeVisible();
  await expectAccessible(page);
});

test("with no tiles at all, the grid and the boat are drawn", async ({
  page,
  phone,
}) => {
  await cutDownloads(page);
  await page.route("**/*.db", (route) => route.abort());
  await phone.open("", { fix: { ...OFF_BREST, speed: 3, course: 90 } });
  await expect(page.getByTestId("boat-hull")).toBeVisible();
  await expect(page.getByTestId("plot")).toContainText("48° 22' N");
  await expect(tiles(page)).toHaveCount(0);
});

test("the chart drags, recentres, zooms and reports a long press", async ({
  page,
  phone,
}) => {
  await phone.open();
  await expect.poll(() => boatOffset(page)).toEqual([0, 0]);
  const { x, y } = await page.getByTestId("plot").boundingBox();
  await page.mouse.move(x + 100, y + 100);
  await page.mouse.down();
  await page.mouse.move(x + 200, y + 100, { steps: 10 });
  await page.mouse.up();
  await expect
    .poll(async () => (await boatOffset(page))[0])
    .toBeGreaterThan(70);
  await page.getByTestId("chart-recentre").click();
  await expect.poll(() => boatOffset(page)).toEqual([0, 0]);

  const scale = page.getByTestId("chart-scale");
  await expect(scale).toHaveText("1 NM");
  await page.getByTestId("chart-zoom-out").click();
  await expect(scale).toHaveText("2 NM");
  await page.mouse.move(x + 100, y + 100);
  await page.mouse.wheel(0, -500);
  await expect(scale).toHaveText("0.5 NM");

  const touch = (type, ...xs) =>
    phone.cdp.send("Input.dispatchTouchEvent", {
      type,
      touchPoints: xs.map((at, id) => ({ id, x: x + at, y: y + 150 })),
    });
  await touch("touchStart", 40, 300);
  for (let by = 10; by <= 100; by += 10)
    await touch("touchMove", 40 + by, 300 - by);
  await touch("touchEnd");
  await expect(scale).toHaveText(/^[12] NM$/);
  expect(await boatOffset(page)).toEqual([0, 0]);

  await page.mouse.down();
  await expect(page.getByTestId("map-point")).toBeVisible();
  await page.mouse.up();
});

test("at night the chart holds nothing but red, across 180° too", async ({
  page,
  phone,
}) => {
  await phone.open("", {
    fix: { lat: -16.8, lon: 179.999 },
    settings: { night: true },
  });
  await expectSharp(page);
  const colours = [...new Set(await coloursOf(page))];
  expect(colours.length).toBeGreaterThan(16);
  const channel = (colour, at) => parseInt(colour.slice(at, at + 2), 16);
  expect(
    colours.filter(
      (colour) => Math.max(channel(colour, 3), channel(colour, 5)) > 0x70,
    ),
  ).toEqual([]);
});
