import sharp from "sharp";

import { expect, test } from "../support/fixtures.js";

const MAGENTA = { r: 220, g: 20, b: 200 };

// A phone's browser has a share sheet; headless Chromium is given one that keeps what it receives.
function addShareSheet() {
  navigator.canShare = () => true;
  navigator.share = async ({ files }) => {
    window.sharedText = window.cardText;
    window.shared = await Promise.all(
      files.map(async (file) => [...new Uint8Array(await file.arrayBuffer())]),
    );
  };
  new MutationObserver(() => {
    window.cardText =
      document.querySelector('[data-testid="share-picture"]')?.textContent ??
      window.cardText;
  }).observe(document, { childList: true, subtree: true });
}

const statsOf = async (picture, region) =>
  sharp(await sharp(picture).extract(region).toBuffer()).stats();

test.use({ deviceScaleFactor: 4 });

test("Acceptance 11: with a 12 MP photo, the share sheet gets one compressed image with the coordinates", async ({
  page,
  phone,
  context,
}) => {
  const photo = await sharp({
    create: { width: 4000, height: 3000, channels: 3, background: MAGENTA },
  })
    .withExif({ IFD0: { Model: "Secret camera" } })
    .jpeg()
    .toBuffer();
  await page.addInitScript(addShareSheet);
  await phone.open("share", { settings: { night: true } });
  await expect(page.getByTestId("share-card-lat")).toBeVisible();
  await page.waitForLoadState("networkidle");
  await context.setOffline(true);

  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("share-photo-gallery").click();
  await (
    await chooser
  ).setFiles({ name: "photo.jpg", mimeType: "image/jpeg", buffer: photo });
  await expect(page.getByTestId("share-card-photo")).toBeVisible();
  await page.getByTestId("share-send").click();

  const files = await (
    await page.waitForFunction(() => window.shared)
  ).jsonValue();
  expect(files).toHaveLength(1);
  const picture = Buffer.from(files[0]);
  const { format, width, height, exif } = await sharp(picture).metadata();
  expect({ format, width, exif }).toEqual({
    format: "jpeg",
    width: 1600,
    exif: undefined,
  });
  expect(picture.length).toBeLessThan(1_000_000);
  expect(await page.evaluate(() => window.sharedText)).toContain(
    "48° 21.500' N004° 47.250' W",
  );

  const top = await statsOf(picture, { left: 0, top: 0, width, height: 1000 });
  expect(top.channels[1].mean).toBeLessThan(MAGENTA.g + 20);
  // Dark figures on white, although the phone is in night colours.
  const [, green] = (
    await statsOf(picture, { left: 0, top: height - 500, width, height: 500 })
  ).channels;
  expect([green.mean > 180, green.min < 80]).toEqual([true, true]);
});
