import { fireEvent, render, screen } from "@testing-library/react-native";

import Touchable from "./Touchable";

const CONTROLS = {
  send: {},
  next: {},
  plus: { repeats: true },
  mob: { urgent: true },
};
let clock = 0;

/** Makes the taps, each `[control, ms after the one before, points from the left]`, and gives those that acted. */
function acted(...taps) {
  const pressed = [];
  render(
    Object.entries(CONTROLS).map(([id, props]) => (
      <Touchable
        key={id}
        testID={id}
        onPress={() => pressed.push(id)}
        {...props}
      />
    )),
  );
  for (const [id, afterMs = 5000, pageX = 0] of taps) {
    clock += afterMs;
    fireEvent.press(screen.getByTestId(id), {
      nativeEvent: { pageX, pageY: 300, timestamp: clock },
    });
  }
  return pressed;
}

test("a bounce does nothing, on the same control or on the one that took its place", () => {
  expect(acted(["send"], ["send", 80], ["next", 300, 20])).toEqual(["send"]);
  expect(acted(["send"], ["plus", 80])).toEqual(["send"]);
});

test("a later tap, or a quick one elsewhere, acts", () => {
  expect(acted(["send"], ["send", 300], ["send", 300])).toHaveLength(2);
  expect(acted(["send"], ["next", 80, 150])).toEqual(["send", "next"]);
});

test("a stepper repeats, and MOB is never swallowed", () => {
  expect(acted(["plus"], ["plus", 80], ["plus", 80])).toHaveLength(3);
  expect(acted(["send"], ["mob", 10], ["next", 80])).toEqual(["send", "mob"]);
});
