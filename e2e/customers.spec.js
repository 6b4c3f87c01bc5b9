import sharp from "sharp";

import { aPicture } from "../server/claims/testing.js";
import { openConsole } from "./support/console.js";
import {
  draftAsHolder,
  linkDemoPolicy,
  signIn,
  storedClaims,
  STORY,
} from "./support/customers.js";
import {
  expect,
  expectAccessible,
  SMALL_PHONE,
  test,
} from "./support/fixtures.js";

test("a draft and its photo survive a reload, and a lost answer makes no duplicate", async ({
  page,
  phone,
  standIn,
}) => {
  await draftAsHolder(phone, standIn);
  const sideways = aPicture(2400, 1800).withMetadata({ orientation: 6 });
  const chooser = page.waitForEvent("filechooser");
  await page.getByTestId("claim-photo-gallery").click();
  await (
    await chooser
  ).setFiles([
    { name: "broken.jpg", mimeType: "image/jpeg", buffer: Buffer.from("no") },
    {
      name: "bow.jpg",
      mimeType: "image/jpeg",
      buffer: await sideways.jpeg().toBuffer(),
    },
  ]);
  await expect(page.getByTestId("claim-photo")).toHaveCount(1, {
    timeout: 60_000,
  });
  await expect(page.getByTestId("claim-photo-problem")).toContainText(
    "could not be read",
  );

  // A refresh that came after the upload would learn that the photo is stored.
  await Promise.all([page.waitForResponse(/\/claims\?limit=/), page.reload()]);
  await expect(page.getByTestId("claim-description")).toHaveValue(STORY);
  await page.getByTestId("claim-date").click();
  await page.getByTestId("mob-button").click({ trial: true });
  await page.getByTestId("claim-when-done").click();

  standIn.fault({ method: "POST", path: /photos$/, dropReply: true });
  await page.getByTestId("claim-submit").click();
  await expect(page.getByTestId("claim-photo-state")).toHaveText("Not sent");
  await expectAccessible(page);
  standIn.clearFaults();
  await page.reload();
  await expect(page.getByTestId("claim-photo-state")).toHaveText("Sent");

  expect(await storedClaims(standIn)).toHaveLength(1);
  const photos = await standIn.db
    .selectFrom("claimPhotos")
    .select("image")
    .execute();
  expect(photos).toHaveLength(1);
  expect(await sharp(photos[0].image).metadata()).toMatchObject({
    format: "jpeg",
    width: 1600,
    height: 2133,
  });
});

test("an operator's approval reaches the phone", async ({
  context,
  page,
  phone,
  standIn,
}) => {
  await signIn(phone, standIn, "partner@example.com");
  await linkDemoPolicy(page);
  await expect(page.getByTestId("policy-status")).toHaveText(
    "Waiting for approval",
  );
  await expectAccessible(page);

  const desk = await context.newPage();
  await openConsole(desk, standIn, { path: "/policies" });
  await expect(
    desk.getByRole("row", { name: /partner@example.com/ }),
  ).toContainText("Differs");
  await expectAccessible(desk);
  await desk.getByRole("button", { name: "Approve" }).click();
  await desk
    .getByRole("button", { name: "Approve this address" })
    .press("Enter");
  await expect(page.getByTestId("policy-status")).toHaveText("Verified");
});

test.describe("on a small phone", () => {
  test.use({ viewport: SMALL_PHONE });

  test("the date and time pickers show Done without scrolling", async ({
    page,
    phone,
  }) => {
    await phone.open("claims");
    await page.getByTestId("claims-declare").click();
    for (const picker of ["claim-date", "claim-time"]) {
      await page.getByTestId(picker).click();
      await expect(page.getByTestId("claim-when-done")).toBeInViewport({
        ratio: 1,
      });
      await page.getByTestId("claim-when-done").click();
    }
  });

  test("the calendar reaches the oldest year, also in January", async ({
    page,
    phone,
  }) => {
    await page.clock.setFixedTime(new Date("2027-01-06T15:03:00+01:00"));
    await phone.open("claims");
    const calendarFile = page.waitForResponse(/PickerDialog/);
    await page.getByTestId("claims-declare").click();
    await (await calendarFile).finished();
    await page.getByTestId("claim-date").click();
    await page.getByRole("button", { name: "January 2027" }).click();
    await page.getByRole("button", { name: "2022", exact: true }).click();
    await page.getByTestId("react-native-paper-dates-day-2022-0-20").click();
    await expect(page.getByTestId("claim-date")).toContainText("20 Jan 2022");
  });

  test("with no link to fetch the calendar, the date can still be changed", async ({
    page,
    phone,
    context,
  }) => {
    await phone.open("claims");
    await page.getByTestId("claims-declare").waitFor();
    await context.setOffline(true);
    await page.getByTestId("claims-declare").click();
    await page.getByTestId("claim-date").click();
    await expect(page.getByTestId("claim-when-day")).toBeEditable();
  });

  test("the camera's shutter and Cancel are whole between the safe areas", async ({
    page,
    phone,
  }) => {
    await phone.cdp.send("Emulation.setSafeAreaInsetsOverride", {
      insets: { top: 59, bottom: 34 },
    });
    await page.addInitScript(() => {
      const canvas = document.createElement("canvas");
      canvas.getContext("2d");
      navigator.mediaDevices.getUserMedia = async () => canvas.captureStream();
    });
    await phone.open("share");
    await page.getByTestId("share-photo-camera").click();
    for (const control of ["camera-shutter", "camera-cancel"])
      await expect(page.getByTestId(control)).toBeInViewport({ ratio: 1 });
  });

  test("with large text the date and time are figures, and must exist", async ({
    page,
    phone,
  }) => {
    await page.clock.setFixedTime(new Date("2027-01-06T15:03:00+01:00"));
    await phone.open("claims", { textScale: 2 });
    await page.getByTestId("claims-declare").click();
    const done = page.getByTestId("claim-when-done");

    await page.getByTestId("claim-date").click();
    await expect(done).toBeInViewport({ ratio: 1 });
    await page.getByTestId("claim-when-year-fewer").click();
    await page.getByTestId("claim-when-day").fill("31");
    await page.getByTestId("claim-when-month-more").click();
    await expect(page.getByText("That month has fewer days.")).toBeVisible();
    await expect(done).toBeDisabled();
    await expectAccessible(page);
    await page.getByTestId("claim-when-month").fill("12");
    await done.click();
    await expect(page.getByTestId("claim-date")).toContainText("31 Dec 2026");

    await page.getByTestId("claim-time").click();
    await page.getByTestId("claim-when-hours").fill("24");
    await expect(page.getByText("From 0 to 23.")).toBeVisible();
    await page.getByTestId("claim-when-hours").fill("1");
    await page.getByTestId("claim-when-hours-fewer").click();
    await done.click();
    await expect(page.getByTestId("claim-time")).toContainText("00:03");
    await expect(page.getByTestId("claim-date")).toContainText("31 Dec 2026");
  });
});
