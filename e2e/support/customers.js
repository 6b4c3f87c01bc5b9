import { expect } from "./fixtures.js";

export const STORY = "The mooring line parted and the bow hit the pontoon.";

/** Opens the app's account screen and signs in with the emailed code. */
export async function signIn(phone, standIn, email, options) {
  const { page } = phone;
  await phone.open("account", options);
  await page.getByTestId("sign-in-email").fill(email);
  await page.getByTestId("sign-in-submit").click();
  await page.getByTestId("sign-in-code").waitFor();
  await page.getByTestId("sign-in-code").fill(standIn.codeFor(email));
  await page.getByTestId("sign-in-submit").click();
  await expect(page.getByTestId("account-email")).toContainText(email);
}

export async function linkDemoPolicy(page) {
  await page.getByTestId("policy-number").fill("demo 0001");
  await page.getByTestId("policy-boat").fill("morgane");
  await page.getByTestId("policy-link").click();
  await page.getByTestId("policy-status").waitFor();
}

/** From the account screen, starts a claim and fills in what it needs. */
export async function draftClaim(page, description = STORY) {
  await page.getByTestId("account-claims").click();
  await page.getByTestId("claims-declare").click();
  await page.getByTestId("claim-type-storm").click();
  await page.getByTestId("claim-description").fill(description);
}

/** Signs in as the demo policy's holder, links it and drafts a claim. */
export async function draftAsHolder(phone, standIn, description) {
  await signIn(phone, standIn, "skipper@example.com");
  await linkDemoPolicy(phone.page);
  await draftClaim(phone.page, description);
}

export const storedClaims = ({ db }) =>
  db.selectFrom("claims").selectAll().execute();
