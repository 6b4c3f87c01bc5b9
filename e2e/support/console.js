export const DESK_SCREEN = { viewport: { width: 1366, height: 800 } };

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
  // A file of the console's own gives the storage's origin without starting the console.
  await page.goto(`${server.url}/console/icon.svg`);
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
