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
