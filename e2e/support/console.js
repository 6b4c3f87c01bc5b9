import { expect } from "@playwright/test";

export const DESK_SCREEN = { viewport: { width: 1280, height: 720 } };

export const button = (page, name) =>
  page.getByRole("button", { name, exact: true });

/** Opens the console in `page`, signed in as an operator of the stand-in `server`. */
export async function openConsole(
  page,
  server,
  { path = "/", language = "en", dark = false, email } = {},
) {
  const operator = await server.signInOperator(email);
  const stored = {
    "console.session": { token: operator.token, email: operator.user.email },
    "console.preferences": { language, dark },
  };
  // Any answer of the server's gives the storage's origin without starting the console.
  await page.goto(`${server.url}/health`);
  await page.evaluate((entries) => {
    for (const [key, state] of entries)
      localStorage.setItem(key, JSON.stringify({ state, version: 1 }));
  }, Object.entries(stored));
  await page.goto(`${server.url}/console${path}`);
  await page.locator('[data-testid="connection"][data-state="live"]').waitFor();
  return operator;
}

/** Holds back the console's calls of one method. Returns `release()`, which resolves once one is answered. */
export async function holdBack(page, method) {
  let letGo;
  const released = new Promise((resolve) => (letGo = resolve));
  await page.route("**/operator/**", async (route) => {
    if (route.request().method() === method) await released;
    await route.continue();
  });
  return async () => {
    const answered = page.waitForEvent(
      "requestfinished",
      (request) => request.method() === method,
    );
    letGo();
    await answered;
  };
}

/** Opens the first case of the queue. */
export async function openCase(page) {
  await page.getByTestId("queue-entry").first().press("Enter");
  await page.getByTestId("entry-reference").waitFor();
}

// These steps use the keyboard, as the console ignores a click on a button that has only just come under the pointer.

export async function acknowledge(page) {
  await page.getByTestId("entry-acknowledge").press("Enter");
  await page.getByTestId("entry-acknowledge").waitFor({ state: "hidden" });
}

async function submitDialog(page, name) {
  const dialog = page.getByRole("dialog");
  await button(dialog, name).press("Enter");
  await dialog.waitFor({ state: "hidden" });
}

export async function writeToBoat(page, text) {
  const field = page.getByLabel("Message to the boater");
  await field.fill(text);
  await field.press("Control+Enter");
  await expect(field).toHaveValue("");
}

export async function sendHelp(page, { provider, minutes }) {
  await button(page, "Send help…").press("Enter");
  await page.getByLabel("Provider", { exact: true }).fill(provider);
  await page.getByLabel("Arrives in").fill(String(minutes));
  await submitDialog(page, "Help is on its way");
}

export async function closeCase(page, outcome = "towed") {
  await button(page, "Close…").press("Enter");
  await page.getByLabel("Outcome").selectOption(outcome);
  await submitDialog(page, "Close it");
}

export async function pasteSms(page, text, from = "") {
  await button(page, "Paste an SMS").press("Enter");
  await page.getByLabel("The text").fill(text);
  await page.getByLabel("Sender's number").fill(from);
  await submitDialog(page, "Add to the queue");
}
