// Draws the app's icon, splash emblem and one-colour silhouette: a lifebuoy round a north arrow.
import sharp from "sharp";

const ASSETS = new URL("../mobile/src/assets/", import.meta.url).pathname;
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
const BUOY = ring("#fff") + bands("#E8392F", EIGHTH * 0.85) + ARROW;
// Android masks an adaptive icon down to its middle.
const inset = (shapes) => `<g transform="scale(0.8)">${shapes}</g>`;

const PICTURES = {
  icon: `<rect x="-512" y="-512" width="1024" height="1024" fill="#0B4A8B"/>${BUOY}`,
  emblem: inset(BUOY),
  silhouette: inset(bands("#fff", EIGHTH * 1.8) + ARROW),
};

for (const [name, shapes] of Object.entries(PICTURES)) {
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="1024" height="1024" viewBox="-512 -512 1024 1024">${shapes}</svg>`;
  await sharp(Buffer.from(svg))
    .png({ palette: true })
    .toFile(`${ASSETS}${name}.png`);
}
