import { expect, test } from "../support/fixtures.js";

test("Acceptance 6: off the Breton coast the closest centre is first, with its distance", async ({
  page,
  phone,
}) => {
  await phone.open("distress", { fix: { lat: 48.3, lon: -5 } });

  const first = page.getByTestId("distress-centre").first();
  await expect(first).toContainText("CROSS Corsen");
  await expect(first).toContainText("11.4 NM");
  await expect(page.getByTestId("distress-lat")).toHaveText("48° 18.000' N");
});
