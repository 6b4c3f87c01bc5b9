import { brandOf } from "./brand.js";
import { contrast } from "./colour.js";

const RING_RADIUS = 290;
const EIGHTH = (Math.PI * RING_RADIUS) / 4;

const ring = (colour, dashes = "") =>
  `<circle r="${RING_RADIUS}" fill="none" stroke="${colour}" stroke-width="140" ${dashes}/>`;
const bands = (colour, length) =>
  ring(
    colour,
    `stroke-dasharray="${length} ${2 * EIGHTH - length}" stroke-dashoffset="${length / 2 - EIGHTH}"`,
  );
const ARROW = `<path d="M0-158L108 118L0 62L-108 118Z" fill="#fff" stroke="#fff" stroke-width="16" stroke-linejoin="round"/>`;
const LIFEBUOY = ring("#fff") + bands("#E8392F", EIGHTH * 0.85) + ARROW;

const square = (fill, radius = 0) =>
  `<rect x="-512" y="-512" width="1024" height="1024" rx="${radius}" fill="${fill}"/>`;
const scaled = (factor, shapes) =>
  `<g transform="scale(${factor})">${shapes}</g>`;
const svg = (shapes) =>
  `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">${shapes}</svg>`;

/**
 * The app's pictures as SVG: the insurer's `logo` (a data URI) on white, or without one a lifebuoy
 * on the insurer's colour. Android cuts `masked` and `splash` down to a circle in their middle.
 */
export function drawIcons(insurer, logo) {
  const { colour, light } = brandOf(insurer);
  const emblem = logo
    ? `<image href="${logo}" x="-400" y="-400" width="800" height="800"/>`
    : LIFEBUOY;
  // The white lifebuoy would be lost on a very pale colour.
  const isPale = contrast(colour, "#FFFFFF") < 1.3;
  const ground = logo ? "#fff" : isPale ? light.fill : colour;
  return {
    icon: svg(square(ground) + emblem),
    masked: svg(square(ground) + scaled(logo ? 0.58 : 0.8, emblem)),
    splash: svg(
      logo ? scaled(0.5, square(ground, 200) + emblem) : scaled(0.8, emblem),
    ),
    silhouette: svg(scaled(0.8, bands("#fff", EIGHTH * 1.8) + ARROW)),
  };
}
