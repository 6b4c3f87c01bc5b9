// Rebuilds core/rescue/waters.json from country-coder, whose own 700 KB would slow every start.
// It keeps the outlines, waters included, that decide which short number leads. See docs/distress.md.
import { writeFileSync } from "node:fs";

import { borders } from "@rapideditor/country-coder";

import centres from "#core/rescue/centres.json" with { type: "json" };
import { centreInCharge } from "#core/rescue/sectors.js";

// In degrees: about a kilometre, which is far less than the doubt allowed at a border.
const TOLERANCE = 0.01;
// These have a code of their own, but the phone networks of their country.
const SAME_NETWORKS = { IC: "ES", EA: "ES", FX: "FR", AX: "FI", CQ: "GG" };
const FRENCH_ON_196 = ["GP", "MQ", "GF", "MF", "BL", "RE", "YT"];

function codeOf({ iso1A2, groups = [], country }) {
  const code =
    iso1A2 ?? groups.find((id) => /^(?!EU|UN)[A-Z]{2}$/.test(id)) ?? country;
  return FRENCH_ON_196.includes(code) ? "FR" : (SAME_NETWORKS[code] ?? code);
}

/** Douglas and Peucker's simplification of a line of `[lon, lat]` points. */
function simplify(points) {
  const [[x1, y1], [x2, y2]] = [points[0], points.at(-1)];
  const length = Math.hypot(x2 - x1, y2 - y1);
  const offsets = points.map(([x, y]) =>
    length
      ? Math.abs((x - x1) * (y2 - y1) - (y - y1) * (x2 - x1)) / length
      : Math.hypot(x - x1, y - y1),
  );
  const furthest = offsets.indexOf(Math.max(...offsets));
  if (offsets[furthest] <= TOLERANCE) return [points[0], points.at(-1)];
  return [
    ...simplify(points.slice(0, furthest + 1)).slice(0, -1),
    ...simplify(points.slice(furthest)),
  ];
}

const withShortNumber = new Set(
  centres.items.filter((centre) => centre.shortNumber).map((c) => c.country),
);
const reachesASector = (ring) =>
  ring.some(([lon, lat]) => centreInCharge({ lat, lon }));

const waters = {};
for (const { properties, geometry } of borders.features) {
  const code = codeOf(properties);
  if (!code) continue;
  for (const [outline] of geometry?.coordinates ?? []) {
    if (!withShortNumber.has(code) && !reachesASector(outline)) continue;
    const ring = simplify(outline).flat();
    if (ring.length >= 8)
      (waters[code] ??= []).push(
        ring.map((degrees) => Math.round(degrees * 100)).join(" "),
      );
  }
}
writeFileSync(
  new URL("../../core/rescue/waters.json", import.meta.url),
  `${JSON.stringify(waters, null, 2)}\n`,
);
