export const DESK_SCREEN = { viewport: { width: 1366, height: 800 } };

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
