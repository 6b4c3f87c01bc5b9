import { expect, expectAccessible, test } from "./support/fixtures.js";
import { device, east, setSail, skip, watchDevice } from "./support/mob.js";

const ALWAYS_IN_VIEW = ["mob-bearing", "mob-metres", "mob-call-rescue"];

test.use({ viewport: { width: 360, height: 640 } });

test("from the press through the call and a search to a sighting, across a restart, each step fits a small phone in French at night", async ({
  page,
  phone,
}) => {
  const shown = (testId) => page.getByTestId(testId).last();
  async function expectStep(step, words) {
    await expect(shown(`mob-step-${step}`)).toContainText(words);
    for (const testId of [`mob-step-${step}`, ...ALWAYS_IN_VIEW])
      await expect(shown(testId)).toBeInViewport({ ratio: 0.99 });
  }
  const expectSaid = (words) =>
    expect
      .poll(async () => (await device(page, "said")).join(" "))
      .toContain(words);

  await page.addInitScript(watchDevice);
  await setSail(phone, { settings: { language: "fr", night: true } });
  await shown("mob-button").click();
  await expectStep("throw", "Lancez la bouée");
  await shown("mob-step-done").click();
  await phone.holdGps(east(60, { speed: 2 }));
  await expectStep("stop", "Arrêtez le bateau");
  await shown("mob-step-done").click();
  await expectStep("call", "Appelez les secours");
  await skip(page, 5000);
  await expectSaid("Appelez les secours");

  await shown("mob-step-call-now").click();
  await expect(shown("distress-mayday")).toContainText("HOMME À LA MER");
  await shown("script-call").click();
  await expect.poll(() => phone.links).toEqual(["tel:196"]);
  await shown("mob-banner").click();
  await shown("mob-rescue-told").click();
  await expectStep("return", "Demi-tour");

  await skip(page, 240_000);
  await phone.holdGps(east(5, { speed: 2.5 }));
  await expect(shown("mob-lost")).toBeInViewport({ ratio: 0.99 });
  await expectStep("look", "dérive depuis 4 min");
  await phone.holdGps(east(60, { speed: 2.5 }));
  await expect(shown("mob-metres")).toHaveText("60 m");
  await shown("mob-lost").click();
  await expectStep("start", "270°");
  await expect(shown("mob-seeing-40")).toBeInViewport({ ratio: 0.99 });
  await phone.holdGps(east(0, { speed: 2.5 }));
  await expectStep("leg", "090°");
  await expectSaid("Cap zéro neuf zéro au compas pendant 30 secondes");
  await skip(page, 33_000);
  await expectSaid("Tournez à droite maintenant. Cap un huit zéro");
  await expectAccessible(page);

  await page.reload();
  await expect(shown("mob-search-leg")).toHaveText("180°");
  await expect(page.getByTestId("mob-rescue-told")).toHaveCount(0);
  await phone.holdGps(east(150, { speed: 1 }));
  await expect(shown("mob-metres")).toHaveText("150 m");
  await shown("mob-seen").click();
  await expectStep("recover", "point mort");
  await expect(shown("mob-drift")).toContainText("Dérive au 090°");
});
