import {
  expect,
  expectAccessible,
  OFF_BREST,
  SMALL_PHONE,
  test,
} from "./support/fixtures.js";
import { EMPTY_SCREENS, SCREENS, walkScreens } from "./support/screens.js";
import { aSeason } from "./support/season.js";
import { loadForecast } from "./support/weather.js";

const LOOKS = {
  "day, English": { settings: {} },
  "dark, French": { settings: { theme: "dark", language: "fr" } },
  "night, French, 200% text": {
    settings: { night: true, language: "fr" },
    textScale: 2,
  },
};

// Runs in the page: words that are cut off or untranslated, and at night any ground that is not dark.
function findFaults(night) {
  const faults = [];
  for (const element of document.querySelectorAll("#root *")) {
    if (
      !element.checkVisibility() ||
      element.closest("svg, [aria-hidden=true]")
    )
      continue;
    const words = [...element.childNodes]
      .filter((node) => node.nodeType === Node.TEXT_NODE)
      .map((node) => node.data)
      .join("");
    // The directory's shortcuts scroll sideways.
    const cut =
      element.scrollWidth > element.clientWidth + 1 ||
      (element.getBoundingClientRect().right > innerWidth + 1 &&
        !element.closest('[data-testid^="contacts-situation-"]'));
    if (words && cut) faults.push(`Cut off: ${words}`);
    if (/^[a-z]+([.:][a-zA-Z]+)+$|{{/.test(words))
      faults.push(`Untranslated: ${words}`);
    const [, green, blue, alpha = 1] = getComputedStyle(element)
      .backgroundColor.match(/[\d.]+/g)
      .map(Number);
    if (night && alpha > 0 && Math.max(green, blue) > 110)
      faults.push(`Bright: ${element.outerHTML.slice(0, 120)}`);
  }
  return faults;
}

test.use({ viewport: SMALL_PHONE });

async function check(page, look) {
  await page.evaluate(() => document.fonts.ready);
  expect
    .soft(await page.evaluate(findFaults, Boolean(look.settings.night)))
    .toEqual([]);
  expect
    .soft(await page.getByTestId("mob-button").boundingBox())
    .toEqual({ x: 216, y: 496, width: 96, height: 64 });
  await expectAccessible(page);
}

const checkScreens = (page, look, names) =>
  walkScreens(page, names, (name, testId, arrived) =>
    test.step(name, async () => {
      await page.getByTestId(testId).first().click();
      await arrived();
      await check(page, look);
    }),
  );

const fix = { ...OFF_BREST, speed: 12, course: 118 };

for (const [name, look] of Object.entries(LOOKS)) {
  test(`a new phone's screens are accessible, whole and have MOB in its place: ${name}`, async ({
    page,
    phone,
  }) => {
    const settings = { ...look.settings, onboarded: false };
    await phone.open("", { ...look, settings, fix });
    for (const step of ["location", "notifications", "boat"]) {
      await expect(page.getByTestId("onboarding-continue")).toBeVisible();
      await test.step(step, () => check(page, look));
      await page.getByTestId("onboarding-continue").click();
    }
    await expect(page.getByTestId("map-course")).toHaveText("118°");
    await test.step("Map", () => check(page, look));
    await checkScreens(page, look, EMPTY_SCREENS);
  });

  test(`so is every screen after a season: ${name}`, async ({
    page,
    phone,
    standIn,
  }) => {
    test.slow();
    await loadForecast(standIn);
    await phone.open("", { ...look, fix, stored: await aSeason(standIn) });
    await expect(page.getByTestId("map-course")).toHaveText("118°");
    await checkScreens(page, look, Object.keys(SCREENS));
  });
}

test("a double tap acts once, but a stepper repeats", async ({
  page,
  phone,
}) => {
  await phone.open("", { firstRun: true });
  for (let step = 0; step < 3; step++)
    await phone.doubleTap("onboarding-continue");
  await expect(page.getByTestId("map-lat")).toBeVisible();
  await expect(page.getByTestId("header-back")).toHaveCount(0);

  await page.getByTestId("map-help").click();
  await phone.doubleTap("help-request");
  await page.getByTestId("request-pob").fill("2");
  await phone.doubleTap("request-pob-more");
  await expect(page.getByTestId("request-pob")).toHaveValue("4");
  await page.getByTestId("request-reason-towing").click();
  await phone.doubleTap("request-send");
  await expect(page.getByTestId("request-status")).toBeVisible();
  await expect(page.getByTestId("distress-lat")).toHaveCount(0);
});
