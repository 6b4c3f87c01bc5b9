import assert from "node:assert/strict";
import { test } from "node:test";

import { brandOf } from "./brand.js";
import { contrast, hslOf } from "./colour.js";

test("contrast has WCAG's values", () => {
  assert.equal(contrast("#000000", "#FFFFFF"), 21);
  assert.equal(contrast("#767676", "#FFFFFF").toFixed(2), "4.54");
});

test("a profile with no brand has the project's name and blue", () => {
  const { appName, light } = brandOf({});
  assert.deepEqual([appName, light.header], ["Marine Assistance", "#0B4A8B"]);
});

test("a dark colour is used as it is, and a pale one is darkened in its own hue", () => {
  assert.equal(brandOf({ colour: "#00695c" }).light.header, "#00695c");
  const { fill } = brandOf({ colour: "#7FDBFF" }).light;
  assert.ok(contrast(fill, "#FFFFFF") >= 4.5);
  assert.ok(Math.abs(hslOf(fill).hue - hslOf("#7FDBFF").hue) < 2);
});

test("a red brand stays on the icon, and off the screens", () => {
  for (const red of ["#E30613", "#8B0000", "#FF4400", "#FFC0CB"]) {
    const { colour, light, dark } = brandOf({ colour: red });
    assert.equal(colour, red);
    for (const shown of Object.values({ ...light, darkFill: dark.fill }))
      assert.equal(Math.round(hslOf(shown).hue / 30), 7, `${red}: ${shown}`);
  }
});

test("a yellow or orange brand colours the header, but nothing that could be taken for a warning", () => {
  for (const amber of ["#FFDD00", "#FF7900"]) {
    const { light, dark } = brandOf({ colour: amber });
    assert.ok(Math.abs(hslOf(light.header).hue - hslOf(amber).hue) < 2);
    for (const shown of [light.fill, light.soft, dark.text])
      assert.equal(Math.round(hslOf(shown).hue / 30), 7, `${amber}: ${shown}`);
  }
});

test("a nearly white brand does not turn vivid", () => {
  assert.ok(
    hslOf(brandOf({ colour: "#F8F9FF" }).light.header).saturation < 0.4,
  );
});
