export const HOUR_MS = 3_600_000;
const CYCLE_MS = 6 * HOUR_MS;
// A cycle's first files appear about this long after the model's start time.
const PUBLICATION_DELAY_MS = 3.5 * HOUR_MS;
// Further back than four cycles, 72 hours of steps no longer reach 48 hours ahead.
const CYCLES_TRIED = 4;

/** The forecast hours that are downloaded: enough for 48 hours from a cycle that is a day old. */
export const FORECAST_HOURS = Array.from({ length: 25 }, (_, step) => step * 3);

/**
 * The fields, in their stored order. `entry` is the variable and level in NOAA's index.
 * Each is stored in 16 bits as `(value - origin) / quantum`; a value outside `range` is a fault.
 */
export const FIELDS = [
  {
    product: "atmos",
    entry: "UGRD:10 m above ground",
    parameter: "0.2.2",
    symbol: "m/s",
    origin: 0,
    quantum: 0.01,
    range: [-150, 150],
  },
  {
    product: "atmos",
    entry: "VGRD:10 m above ground",
    parameter: "0.2.3",
    symbol: "m/s",
    origin: 0,
    quantum: 0.01,
    range: [-150, 150],
  },
  {
    product: "atmos",
    entry: "GUST:surface",
    parameter: "0.2.22",
    symbol: "m/s",
    origin: 0,
    quantum: 0.01,
    range: [-1, 200],
  },
  {
    product: "atmos",
    entry: "PRMSL:mean sea level",
    parameter: "0.3.1",
    symbol: "Pa",
    origin: 100_000,
    quantum: 1,
    range: [80_000, 115_000],
  },
  {
    product: "wave",
    entry: "HTSGW:surface",
    parameter: "10.0.3",
    symbol: "m",
    origin: 0,
    quantum: 0.01,
    range: [-1, 50],
    masked: true,
  },
];

/** The positions of the fields in `FIELDS`. */
export const [EAST, NORTH, GUST, PRESSURE, WAVE] = FIELDS.keys();

/** NOAA's name for a cycle, such as `2027010606`. */
export const cycleName = (runAt) =>
  new Date(runAt).toISOString().slice(0, 13).replace(/\D/g, "");

/** The start times of the cycles that NOAA may have published by `now`, newest first. */
export function recentCycles(now) {
  const newest = Math.floor((now - PUBLICATION_DELAY_MS) / CYCLE_MS) * CYCLE_MS;
  return Array.from(
    { length: CYCLES_TRIED },
    (_, age) => newest - age * CYCLE_MS,
  );
}

/** Fills in a path template's `{date}`, `{hour}` and `{step}`. */
export function filePath(template, runAt, forecastHour) {
  const name = cycleName(runAt);
  return template
    .replaceAll("{date}", name.slice(0, 8))
    .replaceAll("{hour}", name.slice(8))
    .replaceAll("{step}", String(forecastHour).padStart(3, "0"));
}

/**
 * The byte ranges that hold `entries` according to an index file, with neighbours joined to
 * save requests. The range of a file's last message has no `end`.
 */
export function rangesFor(index, entries) {
  const lines = index
    .trim()
    .split("\n")
    .map((line) => {
      const [, offset, , variable, level] = line.split(":");
      return { offset: Number(offset), entry: `${variable}:${level}` };
    });
  const positions = entries.map((entry) => {
    const position = lines.findIndex((line) => line.entry === entry);
    if (position < 0) throw new Error(`The index does not list ${entry}`);
    return position;
  });

  const ranges = [];
  for (const position of positions.sort((a, b) => a - b)) {
    const start = lines[position].offset;
    const end = lines[position + 1] && lines[position + 1].offset - 1;
    if (ranges.at(-1)?.end === start - 1) ranges.at(-1).end = end;
    else ranges.push({ start, end });
  }
  return ranges;
}
