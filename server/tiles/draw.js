// Runs in a worker, which also cuts the shore's cells. The canvas holds the palette's steps: ground in red, ink in green.
import { readFileSync } from "node:fs";
import { deflateSync } from "node:zlib";
import { createCanvas } from "@napi-rs/canvas";
import { GROUND, INK, SHADES } from "#core/chart/palette.js";
import { pixelsFromRows, TILE_PIXELS } from "#core/chart/png.js";
import {
  eastOf,
  project,
  TILE_POINTS,
  worldPoints,
} from "#core/chart/projection.js";
import { decompressJson, PLACES_FILE } from "./cells.js";
import { drawName } from "./names.js";
import { cutShore } from "./shoreCells.js";
import { shorelinesOf } from "./shoreline.js";

export { cutShore };

const STEP = 51;
const ground = (step) => `rgb(${step * STEP},0,0)`;
const ink = (step) => `rgb(0,${step * STEP},0)`;
// Corners are rounded over this many pixels, or a close view shows the survey's straight lines.
const ROUNDING = 5;
// No name reaches further than this from its place, in points.
const NAME_REACH = { x: 250, y: 24 };

const places = decompressJson(readFileSync(PLACES_FILE)).map((place) =>
  Object.assign(place, project(place)),
);
const context = createCanvas(TILE_PIXELS, TILE_PIXELS).getContext("2d");

function traceRing(ring, rounded) {
  const count = ring.length;
  // An islet smaller than a pixel still gets a dot.
  context.moveTo(ring[0] - 0.01, ring[1]);
  context.lineTo(ring[0], ring[1]);
  for (let at = 2; at < count; at += 2) {
    const [x, y] = [ring[at], ring[at + 1]];
    if (!rounded || at === count - 2) {
      context.lineTo(x, y);
      continue;
    }
    const towards = (other) => {
      const [dx, dy] = [ring[other] - x, ring[other + 1] - y];
      const share = Math.min(0.5, ROUNDING / Math.hypot(dx, dy));
      return [x + dx * share, y + dy * share];
    };
    context.lineTo(...towards(at - 2));
    context.quadraticCurveTo(x, y, ...towards(at + 2));
  }
  context.closePath();
}

function drawGround(rings, z) {
  context.beginPath();
  for (const ring of rings) traceRing(ring, z >= 11);
  // The land covers the inner half of each stroke.
  const strokes = [
    [GROUND.fringe, z >= 7 ? 14 : 0],
    [GROUND.shore, 3.6],
  ];
  for (const [step, width] of strokes.filter(([, width]) => width > 0)) {
    context.strokeStyle = ground(step);
    context.lineWidth = width;
    context.stroke();
  }
  context.fillStyle = ground(GROUND.land);
  context.fill("evenodd");
}

function namesOn({ z, x, y }) {
  const size = worldPoints(z);
  const half = TILE_POINTS / 2;
  const centre = { x: (x + 0.5) / 2 ** z, y: (y + 0.5) / 2 ** z };
  const names = [];
  for (const place of places) {
    if (place.fromZoom > z) break;
    const south = (place.y - centre.y) * size;
    if (Math.abs(south) > half + NAME_REACH.y) continue;
    const east = eastOf(centre.x, place.x) * size;
    if (Math.abs(east) > half + NAME_REACH.x) continue;
    names.push([place, half + east, half + south]);
  }
  return names;
}

function drawNames(names) {
  context.scale(TILE_PIXELS / TILE_POINTS, TILE_PIXELS / TILE_POINTS);
  context.globalCompositeOperation = "lighten";
  context.fillStyle = ink(INK.letter);
  context.strokeStyle = ink(INK.halo);
  context.lineWidth = 3;
  for (const name of names) drawName(context, ...name);
}

/** The nearest shade for each red and green, at red + 256 × green. */
const shadeOf = Uint8Array.from({ length: 256 * 256 }, (_, at) => {
  const [step, level] = [(at & 255) / STEP, (at >> 8) / STEP];
  // Only the shoreline has a shade of its own under a halo.
  const inked = level >= INK.halo + 0.5;
  const faded = level >= INK.halo - 0.5 && Math.abs(step - GROUND.shore) < 1.5;
  const wanted = inked ? level : Number(faded);
  const gaps = SHADES.map(([g, i]) =>
    inked || i === wanted
      ? Math.abs(g - step) + Math.abs(i - wanted)
      : Infinity,
  );
  return gaps.indexOf(Math.min(...gaps));
});

// Each row starts with a zero: PNG's "no filter".
const ROW_BYTES = 1 + TILE_PIXELS / 2;
const rows = new Uint8Array(TILE_PIXELS * ROW_BYTES);

function readPixels(lean) {
  const { data } = context.getImageData(0, 0, TILE_PIXELS, TILE_PIXELS);
  let up = 0;
  const shadeAt = (at) => shadeOf[data[at - up] | (data[at + 1] << 8)];
  for (let y = 0, from = 0; y < TILE_PIXELS; y++) {
    if (lean) up = (y % 2) * TILE_PIXELS * 4;
    for (let to = 1; to < ROW_BYTES; to++, from += 8) {
      rows[y * ROW_BYTES + to] = (shadeAt(from) << 4) | shadeAt(from + 4);
    }
  }
  return pixelsFromRows(deflateSync(rows, { level: 9, memLevel: 9 }));
}

/**
 * A tile's pixels, as core/chart/png.js takes them. A `lean` tile repeats every other row of
 * the ground, which hardly shows and takes a third less room.
 */
export default function drawTile({ lean = false, ...tile }) {
  context.reset();
  context.fillStyle = ground(GROUND.sea);
  context.fillRect(0, 0, TILE_PIXELS, TILE_PIXELS);
  context.lineJoin = "round";
  drawGround(shorelinesOf(tile), tile.z);
  drawNames(namesOn(tile));
  return readPixels(lean);
}
