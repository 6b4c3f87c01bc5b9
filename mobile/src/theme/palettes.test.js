import { PALETTES } from "./palettes";

const channels = (hex) =>
  hex
    .slice(1)
    .match(/../g)
    .map((pair) => parseInt(pair, 16) / 255);

// WCAG 2's relative luminance and contrast ratio.
function luminance(hex) {
  const [red, green, blue] = channels(hex).map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(pair) {
  const [low, high] = pair.map(luminance).sort((a, b) => a - b);
  return (high + 0.05) / (low + 0.05);
}

describe.each(Object.entries(PALETTES))(
  "%s",
  (
    _name,
    { background, surface, text, muted, header, onHeader, outline, tones },
  ) => {
    test("the instruments reach 7:1", () => {
      expect(contrast([text, surface])).toBeGreaterThanOrEqual(7);
      expect(
        contrast([tones.warning.text, tones.warning.soft]),
      ).toBeGreaterThanOrEqual(7);
    });

    test("all text reaches 4.5:1, and a field's outline 3:1", () => {
      const pairs = [
        [onHeader, header],
        ...Object.values(tones).flatMap((tone) => [
          [tone.onFill, tone.fill],
          ...[tone.soft, surface, background].flatMap((ground) =>
            [tone.text, text, muted].map((ink) => [ink, ground]),
          ),
        ]),
      ];
      expect(pairs.filter((pair) => contrast(pair) < 4.5)).toEqual([]);
      expect(contrast([outline, surface])).toBeGreaterThanOrEqual(3);
    });
  },
);

test("night has nothing but red and black", () => {
  const colours = JSON.stringify(PALETTES.night).match(/#\w{6}/g);
  expect(
    colours.filter(
      (hex) => Math.max(...channels(hex).slice(1)) > channels(hex)[0] / 2,
    ),
  ).toEqual([]);
});
