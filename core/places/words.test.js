import assert from "node:assert/strict";
import { test } from "node:test";
import { formatPlace } from "./words.js";

const place = (name, kind, more) => ({
  name,
  kind,
  distanceM: 2778,
  bearingDeg: 270,
  ...more,
});

test("French joins every kind of name as it is said", () => {
  for (const [name, kind, expected] of [
    ["Quiberon", "town", "de Quiberon"],
    ["Le Croisic", "town", "du Croisic"],
    ["Les Sables-d’Olonne", "town", "des Sables-d’Olonne"],
    ["La Rochelle", "town", "de La Rochelle"],
    ["L’Île-Rousse", "town", "de L’Île-Rousse"],
    ["Lesconil", "town", "de Lesconil"],
    ["Étel", "town", "d’Étel"],
    ["Hyères", "town", "d’Hyères"],
    ["Honfleur", "town", "de Honfleur"],
    ["Yport", "town", "d’Yport"],
    ["Yarmouth", "town", "de Yarmouth"],
    ["Ouistreham", "town", "de Ouistreham"],
    ["Ouessant", "island", "d’Ouessant"],
    ["Île d’Yeu", "island", "de l’île d’Yeu"],
    ["Îles de Glénan", "island", "des îles de Glénan"],
    ["La Teignouse", "light", "du phare de la Teignouse"],
    ["Les Baleines", "light", "du phare des Baleines"],
    ["L’Espiguette", "light", "du phare de l’Espiguette"],
    ["Cap Fréhel", "light", "du phare du cap Fréhel"],
    ["Pointe de Grave", "light", "du phare de la pointe de Grave"],
    ["Le Rohein", "beacon", "de la balise du Rohein"],
  ]) {
    assert.equal(
      formatPlace(place(name, kind), { language: "fr" }),
      `1,5 MN à l’ouest ${expected}`,
    );
  }
});

test("the direction is the nearest of eight points, and the distance is never nought", () => {
  const words = (more, options) =>
    formatPlace(place("Sète", "town", more), options);
  assert.equal(words({ bearingDeg: 338 }), "1.5 NM north of Sète");
  assert.equal(words({ bearingDeg: 337 }), "1.5 NM north-west of Sète");
  assert.equal(
    words({ distanceM: 10, bearingDeg: 140 }),
    "0.1 NM south-east of Sète",
  );
  assert.equal(words({}, { spoken: true }), "1.5 nautical miles west of Sète");
  assert.equal(
    words({}, { spoken: true, language: "fr" }),
    "1,5 mille à l’ouest de Sète",
  );
  assert.equal(
    words({ distanceM: 3700 }, { spoken: true, language: "fr" }),
    "2,0 milles à l’ouest de Sète",
  );
  assert.equal(formatPlace(null), null);
});
