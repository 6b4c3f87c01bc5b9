// How a name is set beside its place, in points. The chart script lays names out with the
// same measures as the server draws them.
import { createRequire } from "node:module";
import { GlobalFonts } from "@napi-rs/canvas";

const DOT_RADIUS = 1.75;
const GAP = 5;

const STYLES = {
  city: { face: "600SemiBold", size: 13, dot: true },
  town: { face: "600SemiBold", size: 11.5, dot: true },
  village: { face: "400Regular", size: 11, dot: true },
  island: { face: "400Regular_Italic", size: 11.5, dot: false },
};

const { resolve } = createRequire(import.meta.url);
for (const face of new Set(Object.values(STYLES).map((style) => style.face))) {
  GlobalFonts.registerFromPath(
    resolve(`@expo-google-fonts/open-sans/${face}/OpenSans_${face}.ttf`),
    `Chart${face}`,
  );
}

const setFont = (context, { face, size }) => {
  context.font = `${size}px Chart${face}`;
};

/** The box of a name, from its place. `side` is "n", "e", "s" or "w". */
export function nameBox(context, { name, kind, side }) {
  setFont(context, STYLES[kind]);
  const { width } = context.measureText(name);
  const height = STYLES[kind].size;
  return {
    left: { e: GAP, w: -GAP - width }[side] ?? -width / 2,
    top: { s: GAP, n: -GAP - height }[side] ?? -height / 2,
    width,
    height,
  };
}

/** Draws a name and its dot in the context's fill, on a halo in its stroke. */
export function drawName(context, place, x, y) {
  const { left, top, height } = nameBox(context, place);
  const baseline = y + top + height * 0.85;
  context.strokeText(place.name, x + left, baseline);
  context.fillText(place.name, x + left, baseline);
  if (!STYLES[place.kind].dot) return;
  context.beginPath();
  context.arc(x, y, DOT_RADIUS, 0, 2 * Math.PI);
  context.fill();
}
