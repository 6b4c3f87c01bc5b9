import { aRequest } from "../server/assistance/testing.js";
import {
  aClaim,
  aPicture,
  asUpload,
  insuredSkipper,
} from "../server/claims/testing.js";
import { button, DESK_SCREEN, openConsole } from "./support/console.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

test.use(DESK_SCREEN);

const chooseFile = (page, text) =>
  page.locator("[type=file]").setInputFiles({
    name: "export.csv",
    mimeType: "text/csv",
    buffer: Buffer.from(text),
  });

async function submitClaim(standIn) {
  const as = await insuredSkipper(standIn);
  const body = aClaim(as.policy);
  await standIn.call("POST", "/claims", { as, body });
  const photo = await asUpload(await aPicture(80, 60).jpeg().toBuffer());
  await standIn.call("POST", `/claims/${body.id}/photos`, { as, ...photo });
}

async function askForLink(standIn, email, policyNumber) {
  await standIn.call("POST", "/policies/link", {
    as: await standIn.signIn(email),
    body: { policyNumber, boatName: "Morgane" },
  });
}

/** Once `shown` is there, the page passes axe and nothing in it scrolls sideways. */
async function expectSound(page, shown) {
  await expect(shown).toBeVisible();
  await expectAccessible(page);
  const spills = await page
    .locator("html, nav, main, dialog, .table")
    .evaluateAll((boxes) =>
      boxes
        .filter((box) => box.scrollWidth > box.clientWidth)
        .map((box) => box.tagName),
    );
  expect(spills).toEqual([]);
}

// The sign-in, the queue and the paste dialog are checked in console.spec.js.
test("claims, policies and the audit trail are accessible, light and wide", async ({
  page,
  standIn,
}) => {
  await submitClaim(standIn);
  await askForLink(standIn, "anne@example.com", "DEMO-0001");
  await askForLink(standIn, "yann@example.com", "DEMO-0001");
  await openConsole(page, standIn, { path: "/claims" });
  const reference = page.locator(".claim-reference");
  await expectSound(page, reference);
  await reference.click();
  await expectSound(page, button(page, "Photo 1"));
  await button(page, "Photo 1").click();
  await expectSound(page, page.locator("dialog img"));
  await page.keyboard.press("Escape");

  await page.getByRole("link", { name: "Policies" }).click();
  await button(page, "Approve").first().click();
  await expectSound(page, button(page, "Approve this address"));
  await button(page, "Approve this address").press("Enter");
  await expectSound(page, page.getByText("DEMO-0001 (Morgane) is approved"));

  await button(page, "Import a register").click();
  await chooseFile(page, "contrat;bateau;mail\nPL-1;;");
  await expectSound(page, page.getByText("Row 2 · bateau · This is required."));
  await page.keyboard.press("Escape");

  await page.getByRole("link", { name: "Audit trail" }).click();
  await expectSound(page, page.getByText("Policy link DEMO-0001"));
  expect(
    standIn.requests.filter(({ method }) => method === "PATCH"),
  ).toHaveLength(1);
});

test("the directory and the desk's dialogs are accessible, in French, dark and 320 wide", async ({
  page,
  standIn,
}) => {
  const request = aRequest();
  await standIn.call("POST", "/assistance", { body: request });
  await page.setViewportSize({ width: 320, height: 700 });
  await openConsole(page, standIn, {
    path: `/queue/${request.id}`,
    language: "fr",
    dark: true,
  });
  const dialog = page.getByRole("dialog");
  async function expectSoundDialog(opener) {
    await opener.click();
    await expectSound(page, dialog);
    await page.keyboard.press("Escape");
  }
  await expectSoundDialog(button(page, "Transmis aux secours…"));
  await expectSoundDialog(button(page, "Clôturer…"));
  await expectSoundDialog(button(page, "Envoyer l’aide…"));
  await expectSoundDialog(button(page, "Corriger…"));

  await page.getByRole("link", { name: "Centres de sauvetage" }).click();
  await page.getByRole("searchbox").fill("corsen");
  await expect(page.locator("tbody tr")).toHaveCount(1);
  await expectSound(page, page.getByRole("table"));
  await expectSoundDialog(page.getByRole("link", { name: "CROSS Corsen" }));

  await page.getByRole("link", { name: "Contacts" }).click();
  await button(page, "Importer").click();
  await chooseFile(page, `id\n${"nobody\n".repeat(30)}`);
  await expectSound(page, dialog.getByText(/Et \d+ de plus/));
  await page.keyboard.press("Escape");

  await page.getByRole("link", { name: "Expertise et réparations" }).click();
  await expect(page.getByRole("heading", { level: 1 })).toBeInViewport();
  await expectSoundDialog(button(page, "Supprimer"));
  await page.getByLabel("Groupe").selectOption("subscriptions");
  await expectSound(page, page.getByTestId("preview"));
  await button(page, "Enregistrer").click();
  await page.getByTestId("contact-assistance-desk").waitFor();

  await page.getByRole("link", { name: "Journal d’audit" }).click();
  await expect(page.getByText("Sinistres → Souscriptions")).toBeVisible();
  await standIn.stop();
  await expectSound(page, page.getByTestId("cut-off"));
});

test("a contact's editor opens for the first time with the server gone", async ({
  page,
  standIn,
}) => {
  await openConsole(page, standIn, { path: "/contacts" });
  await page.waitForLoadState("networkidle");
  await standIn.stop();
  await page.getByRole("link", { name: "Theft line" }).click();
  await expect(page.getByLabel("Label, in English")).toHaveValue("Theft line");
});
