// Draws the tiles that the app ships into mobile/src/assets/tiles.db. See docs/chart.md.
import { writeFile } from "node:fs/promises";
import { setImmediate } from "node:timers/promises";
import { writePack } from "#core/chart/pack.js";
import { project } from "#core/chart/projection.js";
import { tileId } from "#core/chart/tiles.js";
import drawTile from "../../server/tiles/draw.js";

const FILE = new URL("../../mobile/src/assets/tiles.db", import.meta.url);
const MOST_BYTES = 6_000_000;
const WORLD_ZOOM = 6;
const FRENCH_ZOOM = 10;

// South, west, north, east.
const FRENCH_COASTS = {
  doverStrait: [50.2, 1.3, 51.2, 2.7],
  normandy: [48.5, -3, 49.9, 0.3],
  picardy: [49.3, 0.3, 50.2, 1.7],
  brittany: [47, -5.3, 49, -2],
  biscay: [43.3, -2.4, 47.3, -0.5],
  mediterranean: [42.3, 2.9, 43.9, 7.7],
  corsica: [41.2, 8.3, 43.1, 9.8],
  saintPierre: [46.6, -56.6, 47.2, -56],
  saintMartin: [17.8, -63.3, 18.2, -62.7],
  guadeloupeAndMartinique: [14.3, -61.9, 16.6, -60.7],
  guiana: [4.1, -54.1, 6, -51.5],
  mayotte: [-13.1, 44.9, -12.5, 45.4],
  reunion: [-21.5, 55.1, -20.8, 55.9],
  newCaledonia: [-22.9, 163.5, -19.5, 168.2],
  wallis: [-13.5, -176.4, -13.1, -176],
  futuna: [-14.4, -178.3, -14.2, -177.9],
  societyIslands: [-18, -152.4, -16.1, -149],
};

function* tilesIn([south, west, north, east], z) {
  const from = project({ lat: north, lon: west });
  const to = project({ lat: south, lon: east });
  const count = 2 ** z;
  for (let x = Math.floor(from.x * count); x < to.x * count; x++) {
    for (let y = Math.floor(from.y * count); y < to.y * count; y++) {
      yield { z, x, y };
    }
  }
}

const tiles = new Map();
// Open sea and plain land are stored once.
const distinct = new Map();
for (let z = 0; z <= FRENCH_ZOOM; z++) {
  const areas =
    z <= WORLD_ZOOM ? [[-85, -180, 85, 180]] : Object.values(FRENCH_COASTS);
  for (const tile of areas.flatMap((area) => [...tilesIn(area, z)])) {
    const pixels = drawTile({ ...tile, lean: z < FRENCH_ZOOM });
    // The canvas frees its memory between turns of the event loop.
    await setImmediate();
    const key = Buffer.from(pixels).toString("latin1");
    if (!distinct.has(key)) distinct.set(key, pixels);
    tiles.set(tileId(tile), distinct.get(key));
  }
}

const pack = writePack(tiles);
if (pack.length > MOST_BYTES) {
  throw new Error(
    `${pack.length} bytes of tiles is more than the app may ship.`,
  );
}
await writeFile(FILE, pack);
console.log(`Packed ${tiles.size} tiles into ${pack.length} bytes.`);
