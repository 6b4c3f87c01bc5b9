import assert from "node:assert/strict";
import { existsSync, readFileSync } from "node:fs";
import { test } from "node:test";

import { isInside } from "../geo.js";
import centres from "./centres.json" with { type: "json" };
import { firstCentre, rankCentres, shortlist } from "./ranking.js";
import { centreInCharge } from "./sectors.js";
import { networkCountry, numberToDial, shortNumbers } from "./shortNumbers.js";

const REFERENCE = new URL(
  "../../../shared/rescue/french-sar-regions.geojson",
  import.meta.url,
);

// Place, latitude, longitude, centre in charge, leading short number.
const PLACES = [
  ["Dunkerque", 51.1, 2.35, "fr-gris-nez", "196"],
  ["Granville", 48.83, -1.7, "fr-jobourg", "196"],
  ["Saint-Malo", 48.7, -2.05, "fr-corsen", "196"],
  ["Bréhat", 48.9, -3, "fr-corsen", "196"],
  ["Guilvinec", 47.76, -4.3, "fr-etel", "196"],
  ["Arcachon", 44.6, -1.35, "fr-etel", "196"],
  ["Bayonne", 43.55, -1.6, "fr-etel", "196"],
  ["Banyuls", 42.49, 3.2, "fr-la-garde", "196"],
  ["Ajaccio", 41.87, 8.65, "fr-la-garde", "196"],
  ["Cayenne", 5.1, -52.3, "mq-antilles-guyane", "196"],
  ["Les Saintes", 15.87, -61.6, "mq-antilles-guyane", "196"],
  ["Saint-Martin, by Anguilla", 18.1, -63.15, "mq-antilles-guyane", "112"],
  ["Dominica", 15.3, -61.42, "mq-antilles-guyane", "112"],
  ["St Lucia", 14.05, -61, null, "112"],
  ["Hendaye, by Spain", 43.4, -1.77, "fr-etel", "112"],
  ["Biscay", 46, -5, "fr-etel", "196"],
  ["Nice", 43.68, 7.28, "fr-la-garde", "196"],
  ["Bonifacio", 41.37, 9.15, "fr-la-garde", "196"],
  ["Monaco", 43.73, 7.43, "fr-la-garde", "112"],
  ["Gibraltar", 36.12, -5.38, null, "112"],
  ["Akrotiri", 34.58, 32.87, null, "112"],
  ["Greek waters, nearer to Turkey", 40.8, 26, null, "112"],
  ["Venice", 45.4, 12.45, null, "1530"],
  ["Rimini", 44.1, 12.65, null, "1530"],
  ["Porto", 41.14, -8.75, null, "112"],
  ["Tangier", 35.82, -5.8, null, "112"],
  ["Bodrum", 37.02, 27.42, null, "112"],
  ["Évian", 46.405, 6.59, null, "196"],
  ["Réunion", -21.1, 55.1, "re-sud-ocean-indien", "196"],
  ["Mayotte", -12.8, 45.35, "re-sud-ocean-indien", "196"],
  ["Moorea", -17.45, -149.8, "pf-tahiti", "16"],
  ["Nouméa", -22.4, 166.3, "nc-noumea", "16"],
  ["St Helier", 49.16, -2.13, "je-jersey", "999"],
  ["Plymouth", 50.3, -4.15, null, "999"],
  ["Sanremo", 43.78, 7.8, null, "1530"],
  ["Olbia", 40.95, 9.7, null, "1530"],
  ["Chicago", 41.9, -87.5, null, "911"],
  ["Lyon", 45.75, 4.83, null, "196"],
  ["Fiji", -17, 179.9, null, "112"],
];

for (const [place, lat, lon, inCharge, number] of PLACES) {
  test(`${place}: ${inCharge ?? "no sector"}, and ${number} leads`, () => {
    const point = { lat, lon };
    const ranked = rankCentres(centres.items, point);
    const numbers = shortNumbers(ranked, networkCountry(point)).map(
      (short) => short.number,
    );
    assert.equal(
      shortlist(ranked, 1).find((centre) => centre.inCharge)?.id ?? null,
      inCharge,
    );
    assert.deepEqual(numbers, [...new Set([number, "112", "196"])]);
  });
}

test("the nearest centre is first even where another is in charge", () => {
  const [first] = rankCentres(centres.items, { lat: 48.7, lon: -2.05 });
  assert.deepEqual([first.id, first.inCharge], ["je-jersey", false]);
});

test("a position that may be across a border, or anywhere, gives no foreign number", () => {
  const [sanremo, brest] = [
    { lat: 43.78, lon: 7.8 },
    { lat: 48.3, lon: -4.6 },
  ];
  assert.equal(networkCountry(sanremo, 30_000), null);
  assert.equal(networkCountry(sanremo, Infinity), null);
  assert.equal(networkCountry(brest, Infinity), "FR");
});

test("a centre with only a short number is dialled from its own country alone", () => {
  const venice = rankCentres(centres.items, { lat: 45.4, lon: 12.45 });
  const [rijeka] = venice;
  assert.deepEqual(
    ["IT", "HR", null].map((country) => numberToDial(rijeka, country)),
    [null, "195", null],
  );
  assert.equal(firstCentre(venice, "IT").id, "it-roma");
});

test("with no position the list keeps its order and 196 leads", () => {
  const ranked = rankCentres(centres.items, null);
  assert.deepEqual(
    ranked.map(({ id }) => id),
    centres.items.map(({ id }) => id),
  );
  assert.equal(shortNumbers(ranked, networkCountry(null))[0].number, "196");
});

test(
  "our sectors agree with the reference regions",
  { skip: !existsSync(REFERENCE) && "../shared is absent" },
  () => {
    const regions = JSON.parse(readFileSync(REFERENCE, "utf8")).features;
    for (const {
      properties: { centreId },
      geometry,
    } of regions) {
      const [ring] = geometry.coordinates;
      const steps = (axis) => {
        const values = ring.map((corner) => corner[axis]);
        const [min, max] = [Math.min(...values), Math.max(...values)];
        return Array.from(
          { length: 61 },
          (_, step) => min + ((max - min) * (step - 5)) / 50,
        );
      };
      const ours = steps(0)
        .flatMap((lon) => steps(1).map((lat) => ({ lat, lon })))
        .filter((point) => centreInCharge(point) === centreId);
      const agreeing = ours.filter((point) => isInside(point, ring));
      assert.ok(
        ours.length > 20 && agreeing.length / ours.length >= 0.9,
        `${centreId}: ${agreeing.length} of ${ours.length}`,
      );
    }
  },
);
