import { expect, expectAccessible, test } from "./support/fixtures.js";

test.use({ serviceWorkers: "allow" });

const keptOffline = (page) =>
  page.waitForFunction(() => navigator.serviceWorker.controller);

test("once loaded, the app starts offline, with its position, MOB, rescue numbers and advice", async ({
  page,
  phone,
  standIn,
}) => {
  await phone.open();
  await keptOffline(page);
  await expect
    .poll(() =>
      page.evaluate(async () => {
        const kept = await (await caches.open("data-files")).keys();
        return kept.some(({ url }) => url.includes("landmarks"));
      }),
    )
    .toBe(true);
  const { installabilityErrors } = await phone.cdp.send(
    "Page.getInstallabilityErrors",
  );
  // A test's browser is always private.
  expect(
    installabilityErrors.filter(({ errorId }) => errorId !== "in-incognito"),
  ).toEqual([]);

  await phone.cdp.send("Network.clearBrowserCache");
  await page.context().setOffline(true);
  await page.reload();
  await expect(page.getByTestId("map-lat")).toHaveText(/48°/);
  await page.goto(`${standIn.url}/app/advice/first-steps`);
  await expect(page.getByTestId("article")).toContainText("Count the crew");
  await page.goto(`${standIn.url}/app/distress`);
  await expect(page.getByTestId("distress-lat")).toHaveText(/48°/);
  await expect(page.getByTestId("distress-place")).toHaveText(
    /Conquet|Kermorvan/,
  );
  await expect(page.getByTestId("distress-call-short").first()).toBeVisible();
  await page.getByTestId("mob-button").click();
  await expect(page.getByTestId("mob-elapsed")).toBeVisible();
});

test("the offline copy gives way to a call for help, and is finished afterwards", async ({
  page,
  phone,
  standIn,
}) => {
  const path = /\.wav$/;
  standIn.fault({ path, times: 1, delayMs: 600_000 });
  await phone.open("help");
  await expect
    .poll(() => standIn.requests.some((request) => path.test(request.path)))
    .toBe(true);
  await page.getByTestId("help-call-desk").click();
  await keptOffline(page);
});

test("a new version waits while someone is in the water, and takes over at a quiet start", async ({
  page,
  phone,
  standIn,
}) => {
  await phone.open();
  await keptOffline(page);
  await page.getByTestId("mob-button").click();
  await expect(page.getByTestId("mob-elapsed")).toBeVisible();

  standIn.app.insurer.appName = "Sea Friend";
  await page.evaluate(async () => {
    const registration = await navigator.serviceWorker.ready;
    await registration.update();
    while (!registration.waiting) await new Promise(requestAnimationFrame);
  });
  // Playwright's own scripts count as a touch, so the page is told that there was none.
  await page.addInitScript(() =>
    Object.defineProperty(navigator, "userActivation", {
      value: { hasBeenActive: false },
    }),
  );
  await page.reload();
  await page.locator("link[rel=manifest]").waitFor({ state: "attached" });
  await page.getByTestId("mob-end").click({ delay: 2300 });
  await expect(page.getByTestId("mob-end")).toHaveCount(0);
  expect(await page.locator("#insurer").textContent()).not.toMatch(/Friend/);

  await page.goto(`${standIn.url}/app/`);
  await expect(page.getByRole("heading", { level: 1 })).toHaveText(
    "Sea Friend",
  );
});

test("until every part of its script has come, the page gives VHF 16 and the rescue numbers", async ({
  page,
  phone,
  standIn,
}) => {
  standIn.fault({ path: /screens-\w+\.js$/, status: 503 });
  await phone.open();
  await expect(page.getByText("VHF 16")).toBeVisible();
  await expect(page.getByRole("heading")).toHaveCSS("opacity", "1");
  await expectAccessible(page);
  await page.getByRole("link", { name: /196/ }).click();
  await expect.poll(() => phone.links).toEqual(["tel:196"]);
});
