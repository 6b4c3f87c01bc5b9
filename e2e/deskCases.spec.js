// What an operator does to cases besides acknowledging and closing them.
import { readFile } from "node:fs/promises";

import { insuredSkipper } from "../server/claims/testing.js";
import {
  acknowledge,
  button,
  DESK_SCREEN,
  openConsole,
  sendHelp,
} from "./support/console.js";
import { expect, expectAccessible, test } from "./support/fixtures.js";
import { aBoat } from "./support/shift.js";

test.use(DESK_SCREEN);

test("a call is typed by hand, outlives a reload, and is corrected and joined", async ({
  page,
  standIn,
}) => {
  const other = await aBoat(standIn, { boat: { name: "Morgan" } });
  await openConsole(page, standIn);
  const dialog = page.getByRole("dialog");
  const position = dialog.getByLabel("Position");
  await button(page, "New call").click();
  await position.fill("47 28.5 N 3 11");
  await dialog.getByLabel("People aboard").fill("four");
  await dialog.getByLabel("Boat's name").fill("Morgane");
  await expect(dialog.getByRole("alert")).toHaveCount(2);
  await expectAccessible(page);

  await page.reload();
  await button(page, "New call").press("Enter");
  await position.fill("47°28',5 N 3° 11' Ouest");
  await expect(dialog).toContainText("003° 11.000' W");
  await dialog.getByLabel("People aboard").fill("4");
  await dialog.getByLabel("Call-back").fill("Tél. : 01 99 00 12 34");
  standIn.fault({ method: "POST", path: /assistance$/, dropReply: true });
  await position.press("Enter");
  await expect(dialog).toContainText("The server did not answer");
  standIn.clearFaults();
  await dialog.getByLabel("Policy number").fill("demo 0001");
  await position.press("Enter");

  const entry = page.getByTestId("entry");
  await expect(page.getByTestId("entry-place")).toContainText(/NM .*west of/);
  await expect(page.getByTestId("entry-cover")).toContainText(
    /DEMO-0001 · Morgane.*Likely match/,
  );
  await expect(entry).toContainText("This boat has no app");
  await expect(page.getByTestId("queue-entry")).toHaveCount(2);

  await button(page, "Correct…").click();
  await dialog.getByLabel("People aboard").fill("6");
  await position.press("Enter");
  await expect(entry).toContainText("People aboard 4 → 6");

  await button(page, "Join…").click();
  await dialog.getByLabel(other.reference).check();
  await button(page, "Join them").click();
  await expect(page.getByTestId("queue-entry")).toHaveCount(1);
  await expect(page.getByLabel("Message to the boater")).toBeVisible();

  await page.getByRole("link", { name: "Audit trail" }).click();
  await page.getByLabel("Case reference").fill(other.reference);
  await page.getByLabel("Operator").selectOption("operator@example.com");
  await expect(page.locator("tbody")).toContainText("People aboard 4 → 6");
  await page.getByLabel("To", { exact: true }).fill("2020-01-01");
  await expect(page.getByText("Nothing matches")).toBeVisible();
});

test("a position changes its row and fetches nothing, and a note is stored once", async ({
  page,
  standIn,
}) => {
  const boat = await aBoat(standIn);
  await openConsole(page, standIn, { path: `/queue/${boat.id}` });
  await expect(page.getByTestId("entry-place")).toBeVisible();
  await page.waitForLoadState("networkidle");
  const fetched = () =>
    standIn.requests.filter(({ path }) => path.startsWith("/operator")).length;
  const before = fetched();
  await boat.report({ lat: 47.47, lon: -3.18, battery: 64 });
  await expect(page.getByTestId("queue-entry")).toContainText("Quiberon");
  await expect(page.getByTestId("entry-lat")).toHaveText("47° 28.200' N");
  await expect(page.getByTestId("entry")).toContainText("64%");
  expect(fetched()).toBe(before);

  const note = page.getByLabel("New note");
  standIn.fault({ method: "POST", path: /notes$/, dropReply: true });
  await note.fill("Tug called");
  await note.press("Control+Enter");
  await expect(page.getByText("The server did not answer")).toBeVisible();
  standIn.clearFaults();
  await page.reload();
  await expect(note).toHaveValue("Tug called");
  await note.press("Control+Enter");
  await expect(note).toHaveValue("");
  await expect(page.getByTestId("entry-notes").locator("li")).toHaveCount(1);
});

test("a customer's case shows the cover, and its job sheet holds no private note", async ({
  page,
  standIn,
  context,
}) => {
  await context.grantPermissions(["clipboard-read", "clipboard-write"]);
  const as = await insuredSkipper(standIn);
  const boat = await aBoat(standIn, { boat: { name: "Morgane" } }, { as });
  const operator = await openConsole(page, standIn, {
    path: `/queue/${boat.id}`,
  });
  await expect(page.getByTestId("entry-cover")).toContainText(
    "Verified customer",
  );
  await expect(page.getByTestId("entry")).toContainText(
    "Signed in asskipper@example.com",
  );
  await page.getByLabel("New note").fill("Sounds drunk");
  await button(page, "Note it").click();

  await button(page, "Send help…").click();
  await expect(page.getByTestId("provider").first()).toContainText(
    /9.18 NM · Camaret.*(Open|Closed)/,
  );
  await expectAccessible(page);
  await page.keyboard.press("Escape");
  await sendHelp(page, { provider: "Tug <b>one</b>", minutes: 30 });
  await boat.post({
    personsOnBoard: 6,
    messages: [{ id: "reply", quick: "worse" }],
  });
  await expect(page.locator('[data-tone="attention"]')).toContainText(
    "People aboard 3 → 6",
  );
  await acknowledge(page);
  await button(page, "Job sheet").click();
  await expect(page.getByTestId("job-sheet")).toContainText(
    "+33 1 99 00 12 34",
  );
  await button(page, "Copy").click();
  const sheet = await page.evaluate(() => navigator.clipboard.readText());
  expect(sheet).toMatch(
    /Morgane.*Getting worse.*48° 21.500' N.*Provider: Tug <b>one/s,
  );
  expect(sheet).not.toContain("drunk");
  await page.keyboard.press("Escape");

  await standIn.call("POST", `/operator/assistance/${boat.id}/dispatch`, {
    as: operator,
    body: { provider: "Tug", etaAt: new Date(Date.now() + 500).toISOString() },
  });
  await expect(page.getByTestId("unseen-alarm")).toHaveText("1 unseen");
  await expect(button(page, "Overdue 1")).toBeVisible();
  await button(page, "Under tow").click();
  await expect(page.getByTestId("entry-stage")).toHaveText("Under tow");
  await expect(page.getByTestId("unseen-alarm")).toBeHidden();

  await page.getByRole("link", { name: "Figures" }).click();
  await expect(page.getByTestId("figures-total")).toHaveText("1");
  await expectAccessible(page);
  for (const [name, content] of [
    ["Export the cases", boat.reference],
    ["Export the claims", ";"],
  ]) {
    const saved = page.waitForEvent("download");
    await button(page, name).press("Enter");
    expect(await readFile(await (await saved).path(), "utf8")).toContain(
      content,
    );
    await expect(button(page, name)).toBeEnabled();
  }
});

test("a flood is closed together without its real neighbour, and that can be undone", async ({
  page,
  standIn,
}) => {
  const address = "127.9.9.9";
  for (let n = 0; n < 60; n += 1)
    await aBoat(standIn, { note: `test ${n}` }, { address });
  await aBoat(standIn, { boat: { name: "Neighbour" } }, { address });
  await aBoat(standIn, { boat: { name: "Elsewhere" } });
  await openConsole(page, standIn);
  const rows = page.getByTestId("queue-entry");
  await expect(page.getByTestId("unseen-alarm")).toHaveText("62 unseen");
  await expect(rows.first()).toContainText("Elsewhere");
  await rows.first().press("End");
  await expect(rows).toHaveCount(62);

  await button(page, "Review…").click();
  await page.getByLabel("Select the 60 that are alike").check();
  await expect(page.locator(".choice").first()).toContainText("Neighbour");
  await aBoat(standIn, { boat: { name: "Latecomer" } }, { address });
  await button(page, "Close 60 cases").press("Enter");
  await expect(rows).toHaveText([/Elsewhere/, /Neighbour/, /Latecomer/]);

  await button(page, "Undo").click();
  await expect(page.getByTestId("unseen-alarm")).toHaveText("63 unseen");
});

test("a provider kept for the desk is named to operators alone, and a doubted tow is recorded again", async ({
  page,
  standIn,
}) => {
  const boat = await aBoat(standIn, { lat: 47.68, lon: -3.4 });
  await openConsole(page, standIn, { path: `/queue/${boat.id}` });
  const told = page.getByLabel("The boater is told");
  async function send(minutes) {
    await page.getByLabel("Arrives in").fill(minutes);
    await button(page, "Help is on its way").click();
    await expect(told).toBeHidden();
    return (await boat.post()).dispatch;
  }

  await button(page, "Send help…").click();
  await button(page, "Choose Make-believe Night Tug").click();
  await expect(told).toHaveValue("Une société de remorquage");
  await expectAccessible(page);
  expect(await send("30")).toEqual({
    provider: "Une société de remorquage",
    etaAt: expect.any(String),
    at: expect.any(String),
  });
  await expect(page.getByTestId("entry-provider")).toHaveText(
    "Make-believe Night Tug",
  );

  await button(page, "Send help…").click();
  await expect(told).toHaveValue("Une société de remorquage");
  await told.fill("Un remorqueur rouge");
  expect((await send("45")).provider).toBe("Un remorqueur rouge");
  await button(page, "Job sheet").click();
  await expect(page.getByTestId("job-sheet")).toContainText("Night Tug");
  await page.keyboard.press("Escape");

  await button(page, "Under tow").click();
  await expect(page.getByTestId("entry-stage")).toHaveText("Under tow");
  await boat.post({ situation: "drifting" });
  const doubt = page.getByText("The tow may have parted.");
  await expect(doubt).toBeVisible();
  await button(page, "Under tow").click();
  await expect(doubt).toBeHidden();
});
