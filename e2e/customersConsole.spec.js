import { aClaim, insuredSkipper } from "../server/claims/testing.js";
import { importRegister } from "../server/policies/importing.js";
import { button, DESK_SCREEN, openConsole } from "./support/console.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";

test.use(DESK_SCREEN);

const HEADER = "policy;boat;email\n";
const setRegister = ({ app }, rows) =>
  importRegister(app, [Buffer.from(HEADER + rows)], { actor: "test" });

test("approving names the address and how it differs, ties a typo to the register, and can be undone", async ({
  page,
  standIn,
}) => {
  const askForLink = async (email, policyNumber, boatName) =>
    standIn.call("POST", "/policies/link", {
      as: await standIn.signIn(email),
      body: { policyNumber, boatName },
    });
  await setRegister(standIn, "PL-0043;Iroise;yann@example.com");
  await askForLink("partner@example.com", "pl43", "iroize");
  await openConsole(page, standIn, { path: "/policies" });

  await button(page, "Approve").press("Enter");
  await askForLink("stranger@example.com", "PL-0043", "Iroise");
  const dialog = page.getByRole("dialog", {
    name: "Approve partner@example.com?",
  });
  await dialog.getByRole("radio", { name: /PL-0043/ }).check();
  await expect(dialog).toContainText(
    "The register holds yann@example.com, not partner@example.com.",
  );
  await expectAccessible(page);
  await button(dialog, "Approve this address").press("Enter");
  await expect(
    page.getByText("PL-0043 (Iroise) is approved for partner@example.com."),
  ).toBeVisible();

  await button(page, "Undo").press("Enter");
  await expect(page.getByText("pl43 (iroize) is waiting again")).toBeVisible();
  const links = await standIn.db
    .selectFrom("policies")
    .select("status")
    .execute();
  expect(links).toEqual([{ status: "pending" }, { status: "pending" }]);
});

test("an import shows its counts first, and the register can be searched", async ({
  page,
  standIn,
}) => {
  const rows = Array.from({ length: 40 }, (_, n) => `PL-${n};Boat ${n};`);
  await setRegister(standIn, rows.join("\n"));
  await openConsole(page, standIn, { path: "/policies?q=boat+39" });
  await expect(page.getByRole("row", { name: /PL-39/ })).toBeVisible();
  const choose = (text) =>
    page.getByLabel("CSV file").setInputFiles({
      name: "register.csv",
      mimeType: "text/csv",
      buffer: Buffer.from(HEADER + text),
    });

  await button(page, "Import a register").click();
  const dialog = page.getByRole("dialog");
  await choose("PL-1;;anne@example.com");
  await expect(dialog).toContainText(/Row 2 · boat · This is required/);
  await choose("PL-1;Aurore;anne@example.com");
  await expect(dialog).toContainText(
    "The file holds 1 policy. The register holds 40.",
  );
  await expect(button(page, "Replace the register")).toBeDisabled();
  await expectAccessible(page);
  await dialog.getByRole("checkbox").check();
  await button(page, "Replace the register").press("Enter");
  await expect(page.getByText("1 policy, imported on")).toBeVisible();
});

test("a claim shows the customer's time, photos to come, and a policy that has left the register", async ({
  page,
  standIn,
}) => {
  const skipper = await insuredSkipper(standIn);
  const body = aClaim(skipper.policy, {
    occurredAt: `${new Date().getFullYear() - 1}-01-06T15:34:00Z`,
    utcOffsetMinutes: -240,
    awaitedPhotoIds: ["a", "b"],
  });
  await standIn.call("POST", "/claims", { as: skipper, body });
  await setRegister(standIn, "PL-1;Aurore;");

  await openConsole(page, standIn, { path: `/claims/${body.id}` });
  for (const text of [
    "11:34 UTC−4",
    "2 photos have not arrived from the customer’s phone.",
    "Not in today’s register",
  ])
    await expect(page.getByText(text)).toBeVisible();
  await expect(page.getByText("No photos so far")).toBeHidden();

  await page.getByRole("link", { name: "Policies" }).click();
  await button(page, "Verified").click();
  await expect(page.getByRole("row", { name: /DEMO-0001/ })).toContainText(
    "Not in the register",
  );
});
