import { draftAsHolder, storedClaims } from "../support/customers.js";
import { expect, expectAccessible, test } from "../support/fixtures.js";

test("Acceptance 9: a description of 15 characters gets an error that requires 20", async ({
  page,
  phone,
  standIn,
}) => {
  await draftAsHolder(phone, standIn, "Mast fell down.");
  await page.getByTestId("claim-submit").click();
  await expect(page.getByText("at least 20 characters")).toBeInViewport();
  expect(await storedClaims(standIn)).toEqual([]);
  await expectAccessible(page);
});
