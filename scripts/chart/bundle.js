// Makes the tiles and the shore that the app ships, in mobile/src/assets. See docs/chart.md.
import { writeFile } from "node:fs/promises";
import { setImmediate } from "node:timers/promises";
import { writePack } from "#core/chart/pack.js";
import { project } from "#core/chart/projection.js";
import { tileId } from "#core/chart/tiles.js";
import { SHORE_ZOOM } from "#core/shore/cell.js";
import drawTile from "../../server/tiles/draw.js";
import { cutShore } from "../../server/tiles/shoreCells.js";

const MOST_BYTES = { tiles: 5_500_000, shore: 1_500_000 };
const WORLD_ZOOM = 6;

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

// Too scattered to be worth their tiles, but their shore takes little room.
const REMOTE_FRENCH_ISLANDS = {
  polynesia: [-28, -155, -7.7, -134.3],
  clipperton: [10.2, -109.3, 10.4, -109.1],
  chesterfield: [-22, 158, -19, 159.7],
  entrecasteaux: [-19.5, 162.7, -17.8, 163.7],
  matthewAndHunter: [-22.5, 171.2, -22.2, 172.2],
  glorieuses: [-11.7, 47.2, -11.4, 47.5],
  juanDeNova: [-17.1, 42.6, -17, 42.8],
  europaAndBassas: [-22.5, 39.5, -21.3, 40.5],
  tromelin: [-16, 54.4, -15.8, 54.6],
  crozet: [-46.6, 50, -45.8, 52.4],
  kerguelen: [-50.1, 68.3, -48.4, 70.7],
  amsterdamAndSaintPaul: [-38.8, 77.4, -37.7, 77.7],
};
// The shore's cells reach this many degrees further, so that the open sea around is known too.
const SEA_ROOM = 0.6;

const withSeaRoom = ([south, west, north, east]) => [
  south - SEA_ROOM,
  west - SEA_ROOM,
  north + SEA_ROOM,
  east + SEA_ROOM,
];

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

/** Writes a pack of `bytesOf(tile)` for each of the tiles. */
async function writeBundle(name, tiles, bytesOf) {
  const records = new Map();
  // Open sea and plain land are stored once.
  const distinct = new Map();
  for (const tile of tiles) {
    const bytes = bytesOf(tile);
    // The canvas frees its memory between turns of the event loop.
    await setImmediate();
    const key = Buffer.from(bytes).toString("latin1");
    if (!distinct.has(key)) distinct.set(key, bytes);
    records.set(tileId(tile), distinct.get(key));
  }
  const pack = writePack(records);
  if (pack.length > MOST_BYTES[name])
    throw new Error(
      `${pack.length} bytes of ${name} is more than the app may ship.`,
    );
  await writeFile(
    new URL(`../../mobile/src/assets/${name}.db`, import.meta.url),
    pack,
  );
  console.log(
    `Packed ${records.size} records into ${pack.length} bytes of ${name}.`,
  );
}

await writeBundle(
  "shore",
  Object.values({ ...FRENCH_COASTS, ...REMOTE_FRENCH_ISLANDS }).flatMap(
    (area) => [...tilesIn(withSeaRoom(area), SHORE_ZOOM)],
  ),
  cutShore,
);

const tiles = [];
for (let z = 0; z <= SHORE_ZOOM; z++) {
  const areas =
    z <= WORLD_ZOOM ? [[-85, -180, 85, 180]] : Object.values(FRENCH_COASTS);
  for (const area of areas) tiles.push(...tilesIn(area, z));
}
await writeBundle("tiles", tiles, (tile) => drawTile({ ...tile, lean: true }));
