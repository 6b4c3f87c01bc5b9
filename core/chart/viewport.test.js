import assert from "node:assert/strict";
import { test } from "node:test";
import fc from "fast-check";
import { destination, distanceM, wrap180 } from "../geo.js";
import { gridLines } from "./grid.js";
import { metresPerPoint, project, unproject } from "./projection.js";
import { scaleBar } from "./scale.js";
import { splitAt180, thinTrack } from "./track.js";
import {
  fitCamera,
  MAX_ZOOM,
  moveCamera,
  positionAt,
  toScreen,
} from "./viewport.js";

const number = (min, max) =>
  fc.integer({ min: min * 1e4, max: max * 1e4 }).map((n) => n / 1e4);
const longitude = fc.oneof(number(-180, 179), number(179.999, 179.9999));
const position = fc.record({ lat: number(-78, 78), lon: longitude });
const views = fc
  .tuple(position, number(7, MAX_ZOOM))
  .map(([centre, zoom]) => ({ ...centre, zoom, width: 320, height: 400 }));
const point = fc.record({ x: number(0, 320), y: number(0, 400) });
const holds = (...parts) => fc.assert(fc.property(...parts), { seed: 6 });
const near = (a, b, tolerance) =>
  assert.ok(Math.abs(a - b) <= tolerance, `${a} is not ${b}`);
const EN = { language: "en" };

test("projects as web maps do", () => {
  // EPSG:3857 puts 45° N at 5,621,521.49 m, in a square of side 40,075,016.69 m.
  const { x, y } = project({ lat: 45, lon: 90 });
  assert.equal(x, 0.75);
  near(y, 0.5 - 5621521.49 / 40075016.69, 1e-9);
  near(project({ lat: 90, lon: 0 }).y, 0, 1e-9);
  holds(position, (place) =>
    near(distanceM(unproject(project(place)), place), 0, 0.2),
  );
});

test("a point of the view and its position lead back to each other", () => {
  holds(views, point, (view, at) => {
    const place = positionAt(view, at);
    assert.ok(Math.abs(place.lon) <= 180);
    near(toScreen(view)(place).x, at.x, 0.01);
    near(toScreen(view)(place).y, at.y, 0.01);
  });
});

test("a drag or a pinch keeps the chart under the fingers", () => {
  holds(views, point, point, number(7, MAX_ZOOM), (view, from, to, zoom) => {
    const moved = { ...view, ...moveCamera(view, { from, to, zoom }) };
    const landed = toScreen(moved)(positionAt(view, from));
    near(landed.x, to.x, 0.01);
    near(landed.y, to.y, 0.01);
  });
});

test("the fitted view holds boat, mark and accuracy from 10 m to 50 NM, and is no wider than it must be", () => {
  const metres = number(1, 4.967).map((power) => 10 ** power);
  const frame = { width: 300, height: 200, padding: 20 };
  holds(position, metres, number(0, 360), (boat, away, bearing) => {
    const mark = { ...destination(boat, away, bearing), radiusM: 8 };
    const view = { ...frame, ...fitCamera([boat, mark], frame) };
    const rim = [0, 90, 180, 270].map((to) => destination(mark, 8, to));
    const points = [boat, ...rim].map(toScreen(view));
    for (const { x, y } of points) {
      near(x, 150, 130.5);
      near(y, 100, 80.5);
    }
    const reach = points.map(({ x, y }) =>
      Math.max(Math.abs(x - 150) / 130, Math.abs(y - 100) / 80),
    );
    assert.ok(Math.max(...reach) > 0.69 || view.zoom === 20);
  });
});

test("fits a single point", () => {
  const frame = { width: 300, height: 200, padding: 20 };
  assert.equal(fitCamera([{ lat: 48, lon: -5 }], frame).zoom, 20);
});

test("grid lines lie where their labels say, a few to a view", () => {
  const degrees = (label) => {
    const [, whole, minutes = 0, side] = label.match(
      /^(\d+)°(?: ([\d.]+)')?(?: ([NSEW]))?$/,
    );
    return (Number(whole) + minutes / 60) * ("SW".includes(side) ? -1 : 1);
  };
  holds(views, (view) => {
    const { parallels, meridians } = gridLines(view, EN);
    for (const lines of [parallels, meridians]) near(lines.length, 3, 2);
    for (const { y, label } of parallels) {
      near(positionAt(view, { x: 0, y }).lat, degrees(label), 1e-7);
    }
    for (const { x, label } of meridians) {
      const { lon } = positionAt(view, { x, y: 0 });
      near(wrap180(lon - degrees(label)), 0, 1e-7);
    }
  });
});

test("grid labels cross 180° and speak French", () => {
  const view = { lat: -16.8, lon: 180, zoom: 13, width: 480, height: 100 };
  assert.deepEqual(
    gridLines(view, { language: "fr" }).meridians.map(({ label }) => label),
    ["179° 58' E", "180°", "179° 58' O"],
  );
});

test("the scale bar is as long as its label", () => {
  holds(position, number(2, 20), ({ lat }, zoom) => {
    const { points, label } = scaleBar({ lat, zoom }, 100, EN);
    const [, value, unit] = label.match(/^([125]0*|0\.[25]) (m|NM)$/);
    const metres = value * (unit === "m" ? 1 : 1852);
    near((points * metresPerPoint(lat, zoom)) / metres, 1, 1e-9);
    near(points, 70, 30.01);
  });
  const { label } = scaleBar({ lat: 48, zoom: 13 }, 100, { language: "fr" });
  assert.equal(label, "0,5 MN");
});

test("a track of any length is thinned, in order, with both its ends", () => {
  holds(fc.integer({ min: 1, max: 50_000 }), (length) => {
    const thin = thinTrack(Array.from({ length }, (_, at) => at));
    assert.ok(thin.length <= 210);
    assert.deepEqual([thin[0], thin.at(-1)], [0, length - 1]);
    assert.ok(thin.every((value, at) => at === 0 || value > thin[at - 1]));
  });
});

test("a track across 180° is split there, with no gap", () => {
  const parts = splitAt180(
    [179.8, 179.9, -179.9].map((lon) => ({ lat: -16.8, lon })),
  );
  assert.deepEqual(
    parts.map((part) => part.map(({ lon }) => Number(lon.toFixed(3)))),
    [
      [179.8, 179.9, 180],
      [-180, -179.9],
    ],
  );
});

test("the grid's lines and labels follow the coordinate format", () => {
  const view = { lat: 47.46, lon: -3.05, zoom: 15, width: 400, height: 400 };
  const labels = (coordFormat) =>
    gridLines(view, { language: "en", coordFormat }).meridians.map(
      ({ label }) => label,
    );
  assert.deepEqual(labels("ddm"), [
    "003° 03.5' W",
    "003° 03' W",
    "003° 02.5' W",
  ]);
  assert.deepEqual(labels("dms"), [
    `003° 03' 20" W`,
    "003° 03' W",
    `003° 02' 40" W`,
  ]);
  assert.deepEqual(labels("dd"), ["003.055° W", "003.05° W", "003.045° W"]);
});
