import assert from "node:assert/strict";
import { test } from "node:test";
import { advance, pressAgain } from "./event.js";
import { gpxFileName, toGpx } from "./gpx.js";
import { at, east, eventAt, fixAt, seenAt, tapAt } from "./testing.js";
import {
  outline,
  parseTrack,
  recentTrail,
  trackLine,
  trackPoint,
} from "./track.js";

const point = (seconds, lon = -5) => ({
  elapsedMs: seconds * 1000,
  lat: 48,
  lon,
});

test("a track takes good fixes that moved, each at its own time", () => {
  const event = advance(eventAt(), at(40));
  const timeOf = (fix) => trackPoint(event, point(5), fix)?.elapsedMs;
  assert.equal(timeOf(fixAt(20, east(3))), 20_000);
  assert.equal(timeOf(fixAt(20, east(1))), undefined);
  assert.equal(timeOf(fixAt(40, east(1))), 40_000);
  assert.equal(timeOf(fixAt(40, { ...east(90), accuracyM: 300 })), undefined);
  assert.equal(trackPoint(event, null, fixAt(-3600)), null);
});

test("a line cut short by a kill spoils no other point", () => {
  const cut = trackLine(point(2, -5.123456)).slice(0, -4);
  const text = trackLine(point(1)) + cut + trackLine(point(3, 179.999));
  assert.deepEqual(parseTrack(text), [point(1), point(3, 179.999)]);
});

test("what is drawn of six hours of track stays small", () => {
  const track = Array.from({ length: 21_600 }, (_, seconds) => point(seconds));
  assert.deepEqual(recentTrail(track), track.slice(-240));
  const drawn = outline(track);
  assert.ok(drawn.length < 1000);
  assert.deepEqual([drawn[0], drawn.at(-1)], [track[0], track.at(-1)]);
});

test("GPX holds the marks, the sightings and the track, split where fixes were missing", () => {
  const seen = seenAt(eventAt(fixAt(-2)), 300, { lat: 1e-7, lon: 180 });
  const event = pressAgain(seen, tapAt(300, null));
  assert.equal(gpxFileName(event), "mob-20270106-140322.gpx");
  assert.equal(
    toGpx(event, [point(0), point(1), point(90)]),
    `<?xml version="1.0" encoding="UTF-8"?>
<gpx version="1.1" creator="Marine Assistance" xmlns="http://www.topografix.com/GPX/1/1">
  <metadata><name>MOB</name><time>2027-01-06T14:03:22.000Z</time></metadata>
  <wpt lat="48.000000" lon="-5.000000"><time>2027-01-06T14:03:22.000Z</time><name>MOB 1</name><desc>accuracy 5 m, fix 2 s before the press</desc><sym>Man Overboard</sym></wpt>
  <wpt lat="0.000000" lon="-180.000000"><time>2027-01-06T14:08:22.000Z</time><name>SEEN 1</name><desc>accuracy 5 m, fix 0 s before the press</desc><sym>Flag</sym></wpt>
  <trk><name>MOB 2027-01-06T14:03:22.000Z</name>
    <trkseg>
      <trkpt lat="48.000000" lon="-5.000000"><time>2027-01-06T14:03:22.000Z</time></trkpt>
      <trkpt lat="48.000000" lon="-5.000000"><time>2027-01-06T14:03:23.000Z</time></trkpt>
    </trkseg>
    <trkseg>
      <trkpt lat="48.000000" lon="-5.000000"><time>2027-01-06T14:04:52.000Z</time></trkpt>
    </trkseg>
  </trk>
</gpx>
`,
  );
});
