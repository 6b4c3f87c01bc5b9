// Every colour here is "#rrggbb".

/** Red, green and blue, each from 0 to 1. */
export const channelsOf = (colour) =>
  [1, 3, 5].map((at) => parseInt(colour.slice(at, at + 2), 16) / 255);

/** WCAG 2's relative luminance. */
function luminanceOf(channels) {
  const [red, green, blue] = channels.map((value) =>
    value <= 0.04045 ? value / 12.92 : ((value + 0.055) / 1.055) ** 2.4,
  );
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

/** WCAG 2's contrast ratio, from 1 to 21. */
export function contrast(...pair) {
  const both = pair.map((colour) => luminanceOf(channelsOf(colour)));
  return (Math.max(...both) + 0.05) / (Math.min(...both) + 0.05);
}

/** The hue in degrees, and the saturation from 0 to 1. */
export function hslOf(colour) {
  const [red, green, blue] = channelsOf(colour);
  const high = Math.max(red, green, blue);
  const low = Math.min(red, green, blue);
  const spread = high - low;
  if (spread === 0) return { hue: 0, saturation: 0 };
  let sixths = 4 + (red - green) / spread;
  if (high === red) sixths = 6 + (green - blue) / spread;
  else if (high === green) sixths = 2 + (blue - red) / spread;
  return {
    hue: (sixths * 60) % 360,
    saturation: spread / (1 - Math.abs(high + low - 1)),
  };
}

// The conversion given in CSS Color 4.
function channelsFromHsl(hue, saturation, lightness) {
  const reach = saturation * Math.min(lightness, 1 - lightness);
  return [0, 8, 4].map((offset) => {
    const twelfths = (offset + hue / 30) % 12;
    const slope = Math.max(-1, Math.min(twelfths - 3, 9 - twelfths, 1));
    return lightness - reach * slope;
  });
}

/** A colour of the same hue with the given `luminance`, which is what settles its contrast. */
export function shade(colour, luminance, maxSaturation = 1) {
  const { hue, saturation } = hslOf(colour);
  const at = (lightness) =>
    channelsFromHsl(hue, Math.min(saturation, maxSaturation), lightness);
  let lightness = 0.5;
  for (let step = 0.25; step > 0.0005; step /= 2)
    lightness += luminanceOf(at(lightness)) < luminance ? step : -step;
  const digits = at(lightness).map((value) =>
    Math.round(value * 255)
      .toString(16)
      .padStart(2, "0"),
  );
  return `#${digits.join("").toUpperCase()}`;
}
