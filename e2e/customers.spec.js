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
import { expect, expectAccessible, test } from "./support/fixtures.js";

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

  await page.reload();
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

test("an operator approves a link, and imports a register", async ({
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
  await expect(page.getByTestId("policy-status")).toHaveText("Verified");

  async function importRows(rows) {
    const buffer = Buffer.from(`policy;boat;email\n${rows}`);
    await desk
      .getByLabel("CSV file")
      .setInputFiles({ name: "register.csv", mimeType: "text/csv", buffer });
    await desk.getByRole("button", { name: "Replace the register" }).click();
  }
  await desk.getByRole("button", { name: "Import a register" }).click();
  await importRows("PL-1;;anne@example.com");
  await expect(desk.getByRole("dialog")).toContainText(/Row 2.*required/);
  await importRows("PL-1;Aurore;anne@example.com\nPL-2;Iroise;");
  await expect(desk.getByText("2 policies, imported on")).toBeVisible();
});
