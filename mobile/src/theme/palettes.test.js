import fc from "fast-check";

import { brandOf } from "#core/insurer/brand.js";
import { channelsOf, contrast } from "#core/insurer/colour.js";

import { palettesOf } from "./palettes";

/** The pairs of colours in a palette that lack the contrast that they need. */
function faintPairs(palette) {
  const { background, surface, text, muted, outline, tones } = palette;
  const pairs = [
    // The instruments.
    [7, text, surface],
    [7, tones.warning.text, tones.warning.soft],
    [3, outline, surface],
    [4.5, palette.onHeader, palette.header],
    ...Object.values(tones).flatMap((tone) => [
      [4.5, tone.onFill, tone.fill],
      ...[tone.soft, surface, background].flatMap((ground) =>
        [tone.text, text, muted].map((ink) => [4.5, ink, ground]),
      ),
    ]),
  ];
  return pairs.filter(([least, ...pair]) => !(contrast(...pair) >= least));
}

test("contrast holds in every theme, whatever the insurer's colour", () => {
  const colours = fc
    .integer({ min: 0, max: 0xffffff })
    .map((value) => `#${value.toString(16).padStart(6, "0")}`);
  fc.assert(
    fc.property(colours, (colour) => {
      const palettes = Object.values(palettesOf(brandOf({ colour })));
      expect(palettes.flatMap(faintPairs)).toEqual([]);
    }),
    {
      seed: 1,
      numRuns: 300,
      examples: [[undefined], ["#FFFFFF"], ["#000000"], ["#FFFF00"]],
    },
  );
});

test("night has nothing but red and black", () => {
  const { night } = palettesOf(brandOf({ colour: "#00FF00" }));
  const colours = JSON.stringify(night).match(/#\w{6}/g);
  expect(
    colours.filter(
      (hex) => Math.max(...channelsOf(hex).slice(1)) > channelsOf(hex)[0] / 2,
    ),
  ).toEqual([]);
});
