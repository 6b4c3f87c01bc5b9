import { destination } from "#core/geo.js";

import { expect, expectAccessible, test } from "./support/fixtures.js";

const OFF_QUIBERON = { lat: 47.485, lon: -3.155 };
const east = (metres) => destination(OFF_QUIBERON, metres, 90);

test.use({ viewport: { width: 360, height: 640 } });

test("an anchor watch outlives a reload, and a drag is shown until it is answered", async ({
  page,
  phone,
}) => {
  const state = page.getByTestId("watch-state");
  await phone.open("watch", { fix: OFF_QUIBERON, textScale: 1.6 });
  await page.getByTestId("watch-anchor").click();
  await expect(state).toHaveText("Holding");
  await page.reload();
  await expect(state).toHaveText("Holding");

  await page.getByTestId("watch-limits").scrollIntoViewIfNeeded();
  await phone.holdGps(east(60));
  await expect(state).toHaveText("Dragging");
  await expect(state).toBeInViewport();
  await expect(page.getByTestId("watch-silence")).toBeInViewport();
  await phone.holdGps(east(10));
  await expect(page.getByTestId("watch-detail")).toContainText("10 m from");
  await expect(state).toHaveText("Dragging");
  await expectAccessible(page);
  await page.getByTestId("watch-silence").click();
  await expect(state).toHaveText("Holding");
});
