import { spawn } from "node:child_process";
import { once } from "node:events";
import { tmpdir } from "node:os";
import { createInterface } from "node:readline";

const KM_PER_DEGREE = 111.2;
// Full resolution, every level, and the ice front as Antarctica's coast.
const GMT_COAST = "coast -Rd -Df -M -W -A0/1/4+ai --FORMAT_FLOAT_OUT=%.6f";

/** GMT prints each shoreline in pieces, cut at every whole degree. */
async function readPieces() {
  const gmt = spawn("gmt", [...GMT_COAST.split(" "), "--GMT_HISTORY=false"], {
    cwd: tmpdir(),
    stdio: ["ignore", "pipe", "inherit"],
  });
  const pieces = [];
  createInterface({ input: gmt.stdout }).on("line", (line) => {
    if (line.startsWith(">")) {
      pieces.push({ level: Number(line.at(-1)), points: [] });
    } else pieces.at(-1).points.push(line.split("\t").map(Number));
  });
  const [code] = await once(gmt, "close").catch(() => [null]);
  if (code !== 0) {
    throw new Error("GMT did not run. Install gmt and gmt-gshhg-full.");
  }
  return pieces;
}

const joint = (level, [lon, lat]) =>
  `${level} ${lon === -180 ? 180 : lon} ${lat}`;

function areaKm2(points) {
  let twice = 0;
  for (let at = 1; at < points.length; at++) {
    const [[lon0, lat0], [lon1, lat1]] = [points[at - 1], points[at]];
    twice += (lon1 - lon0) * (lat1 + lat0);
  }
  const squeeze = Math.cos((points[0][1] * Math.PI) / 180);
  return (Math.abs(twice) / 2) * KM_PER_DEGREE ** 2 * squeeze;
}

/** Antarctica goes once round the world. It closes from its southernmost shore, over land alone. */
function closeAtPole(points) {
  const turn = points.at(-1)[0] - points[0][0];
  const start = points.reduce(
    (south, [, lat], at) => (lat < points[south][1] ? at : south),
    0,
  );
  const shore = points
    .slice(start, -1)
    .concat(points.slice(0, start + 1).map(([lon, lat]) => [lon + turn, lat]));
  // geojson-vt takes in one world on either side of the usual one.
  const shift = 360 * Math.round((shore[0][0] + turn / 2) / 360);
  return [...shore, [shore.at(-1)[0], -90], [shore[0][0], -90], shore[0]].map(
    ([lon, lat]) => [lon - shift, lat],
  );
}

/** Joins pieces end to start into closed rings. Longitudes keep counting past 180°. */
export function joinPieces(pieces) {
  const isClosed = ({ level, points }) =>
    joint(level, points[0]) === joint(level, points.at(-1));
  const open = new Map(
    pieces
      .filter((piece) => !isClosed(piece))
      .map((piece) => [joint(piece.level, piece.points[0]), piece]),
  );
  const rings = pieces.filter(isClosed);
  for (const [start, first] of open) {
    const { level } = first;
    const points = [first.points[0]];
    let at = start;
    do {
      const piece = open.get(at);
      if (!piece) throw new Error(`The shoreline stops at ${at}.`);
      open.delete(at);
      const turns = Math.round((points.at(-1)[0] - piece.points[0][0]) / 360);
      for (const [lon, lat] of piece.points.slice(1)) {
        points.push([lon + 360 * turns, lat]);
      }
      at = joint(level, piece.points.at(-1));
    } while (at !== start);
    const circlesPole = Math.abs(points.at(-1)[0] - points[0][0]) > 180;
    rings.push({ level, points: circlesPole ? closeAtPole(points) : points });
  }
  return rings.map((ring) => ({ ...ring, areaKm2: areaKm2(ring.points) }));
}

/** Every GSHHG ring. Level 1 is land, 2 a lake, 3 an island in it and 4 a pond on that. */
export const readShorelines = async () => joinPieces(await readPieces());
