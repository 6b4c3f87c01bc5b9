import { destination } from "../geo.js";
import { acceptReading, NO_POSITION } from "./pipeline.js";

export const START = Date.parse("2023-11-30T16:59:55Z");
export const HERE = { lat: 48, lon: -5 };
/** How each platform says that it has no speed or course. */
export const UNKNOWN = { ios: -1, android: 0, web: null };
export const east = (metres) => destination(HERE, metres, 90);

/** A phone whose clock is `fastMs` ahead. `at(second, …)` delivers a reading and returns the fix shown. */
export function phone({ platform = "ios", fastMs = 0 } = {}) {
  const self = { state: NO_POSITION, fastMs };
  self.at = (
    second,
    {
      lat,
      lon,
      accuracy = 5,
      speed = UNKNOWN[platform],
      heading = UNKNOWN[platform],
      timestamp = START + second * 1000,
    },
  ) => {
    const reading = {
      timestamp,
      coords: { latitude: lat, longitude: lon, accuracy, speed, heading },
    };
    self.state = acceptReading(self.state, reading, {
      wall: START + self.fastMs + second * 1000,
      steady: second * 1000,
      platform,
    });
    return self.state.fix;
  };
  return self;
}

/** The recorded tracks that tests replay, when ../shared holds them. */
export const RECORDED_TRACKS = [
  "brittany-cold-start",
  "baltic-fast-sail",
  "baltic-moored",
  "south-atlantic-ship",
];

function degreesOf(text, hemisphere) {
  const whole = Math.floor(text / 100);
  return (
    (whole + (text - whole * 100) / 60) * ("SW".includes(hemisphere) ? -1 : 1)
  );
}

/** The valid RMC sentences of an NMEA log. `written` is the position as the receiver wrote it. */
export function readRmc(log) {
  return log
    .split("\n")
    .map((line) => line.split(","))
    .filter(([type, , status]) => type.endsWith("RMC") && status === "A")
    .map(([, time, , lat, northSouth, lon, eastWest, knots, course, date]) => {
      const [day, month, year] = date.match(/../g).map(Number);
      const [hours, minutes] = time.match(/../g).map(Number);
      return {
        timestamp:
          Date.UTC(2000 + year, month - 1, day, hours, minutes) +
          Math.round(time.slice(4) * 1000),
        lat: degreesOf(lat, northSouth),
        lon: degreesOf(lon, eastWest),
        knots: Number(knots),
        speed: (knots * 1852) / 3600,
        course: course === "" ? null : Number(course),
        written: {
          lat: [Number(lat), northSouth],
          lon: [Number(lon), eastWest],
        },
      };
    });
}
