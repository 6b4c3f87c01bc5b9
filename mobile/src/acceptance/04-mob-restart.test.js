import { fireEvent } from "@testing-library/react-native";
import { heldTags } from "expo-keep-awake";

import { formatClock } from "#core/format/index.js";
import { sailTo, shown, sleep } from "#testing/mob";
import { gpsFix, kill, launch, NOW, OFF_BREST } from "#testing/phone";

test("Acceptance 4: killed right after the tap, the app reopens on MOB with the same start time", async () => {
  await launch();
  await gpsFix(OFF_BREST);
  fireEvent.press(shown("mob-button"));
  await kill();
  heldTags.clear();

  sleep(90_000);
  await launch();

  expect(shown("mob-started")).toHaveTextContent(
    formatClock(NOW, { seconds: true }),
  );
  expect(shown("mob-elapsed")).toHaveTextContent("01:30");
  expect(heldTags.size).toBe(1);
  await sailTo(120);
  expect(shown("mob-metres")).toHaveTextContent("120 m");
});
