import { openURL } from "expo-linking";
import * as Location from "expo-location";
import { fireEvent } from "@testing-library/react-native";

import { launch, press, screen } from "#testing/phone";

test("Acceptance 2: with location refused, Distress says so and still dials", async () => {
  Location.system.status = "denied";
  await launch({ path: "distress" });

  expect(screen.getByTestId("position-unavailable")).toHaveTextContent(
    /Position unavailable – enable location/,
  );
  expect(screen.getByTestId("distress-unsorted")).toBeOnTheScreen();
  await press("distress-call-short");
  fireEvent.press(screen.getByLabelText("Call CROSS Corsen"));
  expect(openURL.mock.calls).toEqual([["tel:196"], ["tel:+33298893131"]]);
});
