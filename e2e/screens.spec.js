import {
  expect,
  expectAccessible,
  OFF_BREST,
  SMALL_PHONE,
  test,
} from "./support/fixtures.js";
import { SCREENS } from "./support/screens.js";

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
  const scrollsSideways = (element) =>
    element &&
    (getComputedStyle(element).overflowX === "auto" ||
      scrollsSideways(element.parentElement));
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
    const cut =
      element.scrollWidth > element.clientWidth + 1 ||
      (element.getBoundingClientRect().right > innerWidth + 1 &&
        !scrollsSideways(element));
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

for (const [name, look] of Object.entries(LOOKS)) {
  test(`every screen is accessible, whole and has MOB in its place: ${name}`, async ({
    page,
    phone,
  }) => {
    test.slow();
    const check = async (screen) =>
      test.step(screen, async () => {
        await page.evaluate(() => document.fonts.ready);
        expect
          .soft(await page.evaluate(findFaults, Boolean(look.settings.night)))
          .toEqual([]);
        expect
          .soft(await page.getByTestId("mob-button").boundingBox())
          .toEqual({ x: 216, y: 496, width: 96, height: 64 });
        await expectAccessible(page);
      });

    await phone.open("", {
      ...look,
      settings: { ...look.settings, onboarded: false },
      fix: { ...OFF_BREST, speed: 12, course: 118 },
    });
    for (const step of ["onboarding: location", "onboarding: notifications"]) {
      await expect(page.getByTestId("onboarding-continue")).toBeVisible();
      await check(step);
      await page.getByTestId("onboarding-continue").click();
    }
    await expect(page.getByTestId("map-course")).toHaveText("118°");
    await check("map");

    for (const [screen, taps] of Object.entries(SCREENS)) {
      for (const id of taps) await page.getByTestId(id).click();
      await expect(page.getByTestId("header-back")).toHaveCount(taps.length);
      await check(screen);
      for (let depth = taps.length; depth > 0; depth--) {
        await page.getByTestId("header-back").last().click();
        await expect(page.getByTestId("header-back")).toHaveCount(depth - 1);
      }
    }
  });
}
