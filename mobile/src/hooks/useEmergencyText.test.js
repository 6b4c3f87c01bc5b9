import { gpsFix, launch, OFF_BREST, wait } from "#testing/phone";

import { positionText } from "./useEmergencyText";

test("the place in words is left out once the boat may be far from its last fix", async () => {
  await launch({ path: "menu" });
  await gpsFix({ ...OFF_BREST, speed: 5, course: 90 });
  await wait(15_000);
  expect(positionText()).toMatch(/0\.2 NM .* of Kermorvan/);

  await wait(180_000);
  expect(positionText()).toMatch(/48\.35833, -4\.78750$/);
  expect(positionText()).not.toMatch(/Kermorvan/);
});
