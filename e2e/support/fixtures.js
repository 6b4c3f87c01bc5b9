import AxeBuilder from "@axe-core/playwright";
import { test as base, expect } from "@playwright/test";

import { startStandIn } from "../../server/testing/standIn.js";
import { attachPhone } from "./phone.js";

export { expect };
export { OFF_BREST, SMALL_PHONE } from "./phone.js";

/** Each test has a `standIn` (the real server, in memory) and a `phone` on its `page`. */
export const test = base.extend({
  // eslint-disable-next-line no-empty-pattern
  standIn: async ({}, use) => {
    const standIn = await startStandIn();
    await use(standIn);
    await standIn.close();
  },
  phone: async ({ page, standIn }, use) => {
    const phone = await attachPhone(page, standIn.url);
    await use(phone);
    phone.loseGps();
    expect(phone.errors).toEqual([]);
  },
});

/** Fails on any WCAG 2.2 AA fault that axe can find in the page as it stands. */
export async function expectAccessible(page) {
  const { violations } = await new AxeBuilder({ page })
    .withTags(["wcag2a", "wcag2aa", "wcag21a", "wcag21aa", "wcag22aa"])
    .analyze();
  expect
    .soft(
      violations.flatMap(({ id, nodes }) =>
        nodes.map(
          ({ html, failureSummary }) =>
            `${id}: ${html.slice(0, 200)} ${failureSummary}`,
        ),
      ),
    )
    .toEqual([]);
}
