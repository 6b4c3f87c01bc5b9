import { expect, test } from "./support/fixtures.js";

const OFF_SAINT_MALO = { lat: 48.7, lon: -2.05 };

test.use({ viewport: { width: 360, height: 640 } });

for (const language of ["en", "fr"])
  test(`${language}: a small phone's first view has the position, the radio, the number and the centre in charge`, async ({
    page,
    phone,
  }) => {
    await phone.open("distress", {
      fix: OFF_SAINT_MALO,
      settings: { language },
    });
    await expect(page.getByTestId("distress-in-charge")).toContainText(
      "Corsen",
    );
    for (const id of ["lat", "lon", "place", "say", "call-short", "in-charge"])
      await expect(page.getByTestId(`distress-${id}`)).toBeInViewport({
        ratio: 1,
      });

    await page.getByTestId("distress-say").click();
    await expect(page.getByTestId("distress-mayday")).toBeInViewport({
      ratio: 1,
    });
  });
