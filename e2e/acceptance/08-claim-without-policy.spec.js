import { draftClaim, signIn, storedClaims } from "../support/customers.js";
import { expect, expectAccessible, test } from "../support/fixtures.js";

test("Acceptance 8: with no policy, submitting asks to link one and the claim stays a draft", async ({
  page,
  phone,
  standIn,
}) => {
  await signIn(phone, standIn, "newcomer@example.com");
  await draftClaim(page);
  await page.getByTestId("claim-submit").click();
  await expect(page.getByTestId("claim-unsent")).toContainText(
    "Link a policy first",
  );
  await expectAccessible(page);

  await phone.open("claims");
  await expect(page.getByTestId("claim-chip")).toHaveText("Draft");
  expect(await storedClaims(standIn)).toEqual([]);
});
