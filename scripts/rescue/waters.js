// Rebuilds core/rescue/waters.json, which decides which short number leads. See docs/distress.md.
// The outlines come from country-coder, whose own 700 KB would slow every start.
import { writeFileSync } from "node:fs";

import { borders } from "@rapideditor/country-coder";

import { roughDistanceM } from "#core/geo.js";
import centres from "#core/rescue/centres.json" with { type: "json" };
import { centreInCharge } from "#core/rescue/sectors.js";

import { coastalTownsAround, networkOf, TOWNS } from "./coast.js";

// In degrees. The first is far less than the doubt allowed at a border.
const TOLERANCE = { withNumber: 0.01, neighbour: 0.05 };
// British bases, on the Cypriot phone networks.
const LEFT_OUT = ["Akrotiri", "Dhekelia"];
// Towns are kept more sparsely the further they are from a foreign one.
const BORDERLAND_M = 150_000;
const SPACING = { leastM: 1000, share: 1 / 6 };

// A country whose number is 112 matters only where a centre has no other.
const withNumber = new Set(
  centres.items
    .filter(
      ({ shortNumber, phone }) =>
        shortNumber && (shortNumber !== "112" || !phone),
    )
    .map(({ country }) => networkOf(country)),
);

const written = (degrees) =>
  degrees.map((value) => Math.round(value * 100)).join(" ");

const codeOf = ({ iso1A2, groups = [], country }) =>
  networkOf(
    iso1A2 ?? groups.find((id) => /^(?!EU|UN)[A-Z]{2}$/.test(id)) ?? country,
  );

/** Douglas and Peucker's simplification of a line of `[lon, lat]` points. */
function simplify(points, tolerance) {
  const [[x1, y1], [x2, y2]] = [points[0], points.at(-1)];
  const length = Math.hypot(x2 - x1, y2 - y1);
  const offsets = points.map(([x, y]) =>
    length
      ? Math.abs((x - x1) * (y2 - y1) - (y - y1) * (x2 - x1)) / length
      : Math.hypot(x - x1, y - y1),
  );
  const furthest = offsets.indexOf(Math.max(...offsets));
  if (offsets[furthest] <= tolerance) return [points[0], points.at(-1)];
  return [
    ...simplify(points.slice(0, furthest + 1), tolerance).slice(0, -1),
    ...simplify(points.slice(furthest), tolerance),
  ];
}

function outlines() {
  const found = {};
  for (const { properties, geometry } of borders.features) {
    const code = codeOf(properties);
    if (!code || LEFT_OUT.includes(properties.nameEn)) continue;
    const kind = withNumber.has(code) ? "withNumber" : "neighbour";
    for (const [outline] of geometry?.coordinates ?? []) {
      const touchesASector = outline.some(([lon, lat]) =>
        centreInCharge({ lat, lon }),
      );
      const ring = simplify(outline, TOLERANCE[kind]);
      if ((kind === "withNumber" || touchesASector) && ring.length > 3)
        (found[code] ??= []).push(written(ring.flat()));
    }
  }
  return found;
}

/** The coastal towns on both sides of every border that a short number must not cross. */
function borderTowns() {
  const gapsM = new Map();
  const note = (town, gapM) =>
    gapsM.set(town, Math.min(gapM, gapsM.get(town) ?? Infinity));
  for (const town of TOWNS.filter(({ country }) => withNumber.has(country))) {
    const around = coastalTownsAround(town);
    const isCoastal = around.includes(town);
    for (const other of around) {
      const gapM = roughDistanceM(town, other);
      if (other.country === town.country || gapM > BORDERLAND_M) continue;
      if (isCoastal) note(town, gapM);
      note(other, gapM);
    }
  }
  const kept = {};
  for (const [town, gapM] of [...gapsM].sort(([, a], [, b]) => a - b)) {
    const spacingM = Math.max(SPACING.leastM, gapM * SPACING.share);
    const own = (kept[town.country] ??= []);
    if (own.every((other) => roughDistanceM(town, other) > spacingM))
      own.push(town);
  }
  return Object.fromEntries(
    Object.entries(kept).map(([code, towns]) => [
      code,
      written(towns.flatMap(({ lat, lon }) => [lon, lat])),
    ]),
  );
}

writeFileSync(
  new URL("../../core/rescue/waters.json", import.meta.url),
  `${JSON.stringify({ outlines: outlines(), towns: borderTowns() }, null, 2)}\n`,
);
