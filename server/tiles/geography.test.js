import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";
import fc from "fast-check";
import geographiclib from "geographiclib-geodesic";
import { readPack } from "#core/chart/pack.js";
import { tileId } from "#core/chart/tiles.js";
import { destination, METRES_PER_NM, wrap180 } from "#core/geo.js";
import { formatPlace } from "#core/places/words.js";
import { cellsAround, isOnLand, nearestHazard } from "#core/shore/hazards.js";
import { placeAt, shoreNear } from "./geography.js";
import { cutShore } from "./shoreCells.js";
import { pointsOffFrance } from "./testing.js";

const words = (position, language) =>
  formatPlace(placeAt(position), { language });
const off = (lat, lon, miles, bearing) =>
  destination({ lat, lon }, miles * METRES_PER_NM, bearing);

test("a place is given from the mark that a local would choose", () => {
  assert.equal(
    words(off(47.4841, -3.1196, 1.5, 270)),
    "1.5 NM west of Quiberon",
  );
  assert.equal(
    words(off(47.45739, -3.04582, 0.6, 180)),
    "0.6 NM south of La Teignouse light",
  );
  assert.equal(
    words(off(47.2927, -2.5138, 1.5, 270), "fr"),
    "1,5 MN à l’ouest du Croisic",
  );
  assert.match(
    words({ lat: 46.47, lon: -1.78 }, "fr"),
    /au sud des Sables-d’Olonne$/,
  );
  assert.match(words({ lat: 47.1, lon: -3.2 }), /south of Belle-Île$/);
  assert.match(words({ lat: 51.09, lon: 2.36 }), /north of Dunkerque$/);
  assert.match(words({ lat: 42.78, lon: 9.31 }), /north of Saint-Florent$/);
  assert.match(words({ lat: 49.66, lon: -1.64 }), /of Cherbourg$/);
  assert.match(
    words({ lat: 14.58, lon: -61.1 }),
    /south-west of Fort-de-France$/,
  );
  assert.match(words({ lat: 50.15, lon: -4.26 }), /south of Eddystone light$/);
});

test("towns go by the names that French boaters say, and a known harbour beats a far light", () => {
  for (const [lat, lon, ending] of [
    [42.442, 3.18, "à l’est de Cerbère"],
    [42.484, 3.135, "de Banyuls-sur-Mer"],
    [42.52, 3.11, "de Port-Vendres"],
    [47.78, -4.285, "au sud du Guilvinec"],
    [41.39, 8.98, "à l’ouest de Bonifacio"],
    [47.38, -3.27, "du Palais"],
    [-22.5, 166.45, "du phare de l’îlot Amédée"],
  ])
    assert.match(words({ lat, lon }, "fr"), new RegExp(`${ending}$`));
});

test("there is none far out, for a rough position, or with no position", () => {
  const quiberon = { lat: 47.48, lon: -3.15 };
  assert.notEqual(placeAt({ ...quiberon, accuracyM: 500 }), null);
  for (const position of [
    { lat: 46, lon: -6 },
    { ...quiberon, accuracyM: 501 },
    { lat: null, lon: null },
    null,
  ])
    assert.equal(placeAt(position), null);
});

test("any position on Earth gets a place or none, and never a code", () => {
  const position = fc.record({
    lat: fc.double({ min: -90, max: 90, noNaN: true }),
    lon: fc.double({ min: -180, max: 180, noNaN: true }),
  });
  fc.assert(
    fc.property(position, (point) =>
      /^(\d+\.\d NM [a-z-]+ of \D+|none)$/.test(words(point) ?? "none"),
    ),
    { seed: 17, numRuns: 300 },
  );
});

test("of 1,000 points within 12 NM of France, 98% get a place, and GeographicLib agrees with its words", () => {
  const POINTS =
    "north north-east east south-east south south-west west north-west".split(
      " ",
    );
  const placed = pointsOffFrance(1000).filter(placeAt);
  assert.ok(placed.length >= 980, `${placed.length} placed`);
  for (const point of placed) {
    const mark = placeAt(point);
    const [, miles, direction] = words(point).match(/^(\S+) NM (\S+) of \D+$/);
    const { s12, azi1 } = geographiclib.Geodesic.WGS84.Inverse(
      mark.lat,
      mark.lon,
      point.lat,
      point.lon,
    );
    // Half a tenth for rounding, and 0.3% between a sphere and the ellipsoid.
    assert.ok(
      Math.abs(Math.max(0.1, s12 / METRES_PER_NM) - miles) <=
        0.05 + 0.004 * miles,
      words(point),
    );
    assert.ok(
      Math.abs(wrap180(azi1 - 45 * POINTS.indexOf(direction))) <= 22.7,
      words(point),
    );
  }
});

test("the shore tells land from water, across cells, lakes and 180°", () => {
  for (const [name, lat, lon, isLand] of [
    ["the Rade de Brest", 48.34, -4.48, false],
    ["Ouessant", 48.465, -5.08, true],
    ["Paris", 48.86, 2.35, true],
    ["Lake Michigan", 42.5, -87, false],
    ["Manitoulin", 45.77, -82.65, true],
    ["Taveuni west of 180°", -16.87, 179.99, true],
    ["Taveuni east of 180°", -16.87, -179.99, true],
  ])
    assert.equal(
      isOnLand(shoreNear({ lat, lon }, 8000), { lat, lon }),
      isLand,
      name,
    );
});

test("the edge of a cell is no coast, and a light on a rock that the coast lacks is a hazard", () => {
  const beauce = { lat: 48.4584, lon: 1.40625 };
  assert.equal(cellsAround(beauce, 3000).length, 4);
  assert.equal(nearestHazard(shoreNear(beauce, 3000), beauce), null);
  const boat = off(48.0714, -4.7953, 0.3, 0);
  assert.equal(nearestHazard(shoreNear(boat, 3000), boat).name, "Tévennec");
});

test("the app ships the server's own shore for every French coast", () => {
  const shipped = readPack(
    readFileSync(new URL("../../mobile/src/assets/shore.db", import.meta.url)),
  );
  const overseas = [
    [16.2, -61.5],
    [5, -52.3],
    [46.8, -56.2],
    [-21, 55.2],
    [-12.8, 45.2],
    [-22.3, 166.4],
    [-13.3, -176.2],
    [-17.5, -149.6],
    [-8.9, -140.1],
    [-23.1, -135],
    [-49.3, 70.2],
  ];
  const points = [
    ...pointsOffFrance(300),
    ...overseas.map(([lat, lon]) => ({ lat, lon })),
  ];
  const cells = new Map(
    points
      .flatMap((point) => cellsAround(point, 20_000))
      .map((cell) => [tileId(cell), cell]),
  );
  for (const [id, cell] of cells)
    assert.deepEqual([...(shipped(id) ?? [])], [...cutShore(cell)]);
});
