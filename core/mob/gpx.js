import { kindOf, timeAt } from "./event.js";
import { isPlaced } from "./marks.js";

const NAMES = { real: "MOB", drill: "DRILL", simulated: "SIMULATED" };
// Longer than this between two points and the boat's path is unknown.
const SEGMENT_GAP_MS = 60_000;

// GPX wants decimals without an exponent, and longitudes below 180.
const attributes = ({ lat, lon }) =>
  `lat="${lat.toFixed(6)}" lon="${lon.toFixed(6).replace(/^180/, "-180")}"`;

function segments(track) {
  const all = [];
  track.forEach((point, index) => {
    const gapMs = point.elapsedMs - (track[index - 1]?.elapsedMs ?? -Infinity);
    if (gapMs > SEGMENT_GAP_MS) all.push([]);
    all.at(-1).push(point);
  });
  return all;
}

const seconds = (ms) => Math.round(ms / 1000);

const describe = ({ accuracyM, fixAgeMs, lateMs }) =>
  [
    `accuracy ${Math.round(accuracyM)} m`,
    lateMs > 0
      ? `fix ${seconds(lateMs)} s after the press`
      : `fix ${seconds(fixAgeMs)} s before the press`,
  ].join(", ");

/** An event as GPX 1.1: its marks and sightings as waypoints, and the boat's track. */
export function toGpx(event, track) {
  const prefix = NAMES[kindOf(event)];
  const time = (point) => `<time>${timeAt(event, point.elapsedMs)}</time>`;
  const waypoints = (points, name, symbol) =>
    points.flatMap((point, index) =>
      isPlaced(point)
        ? `  <wpt ${attributes(point)}>${time(point)}<name>${name} ${index + 1}</name><desc>${describe(point)}</desc><sym>${symbol}</sym></wpt>`
        : [],
    );

  return [
    `<?xml version="1.0" encoding="UTF-8"?>`,
    `<gpx version="1.1" creator="Marine Assistance" xmlns="http://www.topografix.com/GPX/1/1">`,
    `  <metadata><name>${prefix}</name><time>${timeAt(event, 0)}</time></metadata>`,
    ...waypoints(event.marks, prefix, "Man Overboard"),
    ...waypoints(event.sightings, "SEEN", "Flag"),
    ...waypoints(event.buoys, "LIFEBUOY", "Buoy, White"),
    `  <trk><name>${prefix} ${timeAt(event, 0)}</name>`,
    ...segments(track).flatMap((points) => [
      "    <trkseg>",
      ...points.map(
        (point) => `      <trkpt ${attributes(point)}>${time(point)}</trkpt>`,
      ),
      "    </trkseg>",
    ]),
    "  </trk>",
    "</gpx>",
    "",
  ].join("\n");
}

/** A file name such as `mob-20270106-140322.gpx`, in UTC. */
export function gpxFileName(event) {
  const stamp = timeAt(event, 0)
    .slice(0, 19)
    .replace(/[-:]/g, "")
    .replace("T", "-");
  return `${NAMES[kindOf(event)].toLowerCase()}-${stamp}.gpx`;
}
