import { channelsOf, contrast, hslOf, shade } from "./colour.js";

const DEFAULT_NAME = "Marine Assistance";
const DEFAULT_COLOUR = "#0B4A8B";
const WHITE = "#FFFFFF";
// Stands in for a brand's colour where that cannot be used.
const SLATE = "#1E2F42";

/** Whether a colour's hue lies between crimson and `lastHue`, going through red towards yellow. */
function isWarmUpTo(lastHue, colour) {
  const { hue, saturation } = hslOf(colour);
  return saturation > 0.25 && (hue < lastHue || hue > 335);
}
const isRed = (colour) => isWarmUpTo(22, colour);
const isRedOrAmber = (colour) => isWarmUpTo(66, colour);
// Darkened, the faint tint of such a colour would become a vivid one.
const isNearlyWhite = (colour) => Math.min(...channelsOf(colour)) > 0.88;

/** The colour itself if it has that contrast with white, or else as much darker as it must be. */
const darkEnough = (colour, ratio) =>
  contrast(colour, WHITE) >= ratio
    ? colour
    : shade(colour, 1.05 / (ratio + 0.1) - 0.05);

/**
 * The insurer's name and colours, with the defaults of a profile that gives none.
 *
 * `colour` is the profile's own, for the icon, and `splash` is dark enough to open at night.
 * Screens use `light` or `dark`: white text reads on
 * their `header` and `fill`, and their `text` reads on `soft` and on that theme's grounds.
 */
export function brandOf({ appName = DEFAULT_NAME, colour = DEFAULT_COLOUR }) {
  // Red means an emergency, even in a header. Amber buttons and marks would read as warnings.
  const header = isRed(colour) || isNearlyWhite(colour) ? SLATE : colour;
  const base = isRedOrAmber(header) ? SLATE : header;
  return {
    appName,
    colour,
    splash: shade(header, 0.014, 0.82),
    light: {
      header: darkEnough(header, 4.5),
      fill: darkEnough(base, 4.5),
      soft: shade(base, 0.81, 0.67),
      text: darkEnough(base, 7),
    },
    dark: {
      header: shade(header, 0.031, 0.73),
      fill: shade(base, 0.12, 0.74),
      soft: shade(base, 0.03, 0.6),
      text: shade(base, 0.57, 0.75),
    },
  };
}
