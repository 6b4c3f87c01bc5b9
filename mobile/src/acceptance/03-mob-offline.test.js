import { speaker } from "expo-audio";

import { jumpTo, sailTo, shown, storedEvents } from "#testing/mob";
import { gpsFix, launch, OFF_BREST, press, setOnline } from "#testing/phone";

test("Acceptance 3: in airplane mode one press marks, sounds the alarm and guides", async () => {
  await setOnline(false);
  await launch();
  await gpsFix(OFF_BREST);
  await press("mob-button");

  expect(storedEvents()).toMatchObject([
    { ...OFF_BREST, status: "active", startedAt: "2027-01-06T14:03:22.000Z" },
  ]);
  expect(speaker.playing).toBe(true);
  expect(shown("mob-lat")).toHaveTextContent("48° 21.500' N");
  expect(shown("mob-lon")).toHaveTextContent("004° 47.250' W");

  await sailTo(33);
  expect(shown("mob-bearing")).toHaveTextContent("270°");
  expect(shown("mob-metres")).toHaveTextContent("33 m");
  expect(shown("mob-distance")).toHaveTextContent("0.02 NM");

  await jumpTo(-1852);
  expect(shown("mob-bearing")).toHaveTextContent("090°");
  expect(shown("mob-distance")).toHaveTextContent("1.00 NM");
  expect(shown("mob-elapsed")).toHaveTextContent("00:03");
});
