import { KNOTS_PER_MS, wrap180 } from "#core/geo.js";
import { encodeMessage } from "./encodeGrib.js";

/** Made-up weather: a moderate westerly that backs and freshens, and never reaches force 7. */
export function syntheticWeather({ lat, hour }) {
  const windKn = 14 + 9 * Math.sin(hour / 9 + lat / 20);
  return {
    windKn,
    gustKn: windKn * 1.4,
    windDirDeg: 270 - hour,
    waveM: Math.abs(lat) > 75 ? null : windKn / 9,
    pressureHpa: 1024 - windKn,
  };
}

const component = (trigonometry) => (weather) =>
  (-weather.windKn / KNOTS_PER_MS) *
  trigonometry((weather.windDirDeg * Math.PI) / 180);

// Each file's messages in NOAA's order, with neighbours that a careless match would take.
const CONTENTS = {
  atmos: [
    [
      "PRMSL:mean sea level",
      "0.3.1",
      (weather) => weather.pressureHpa * 100,
      0,
    ],
    ["VIS:surface"],
    ["GUST:surface", "0.2.22", (weather) => weather.gustKn / KNOTS_PER_MS],
    ["UGRD:10 mb"],
    ["UGRD:10 m above ground", "0.2.2", component(Math.sin)],
    ["VGRD:10 m above ground", "0.2.3", component(Math.cos)],
    ["ICEG:10 m above mean sea level"],
  ],
  wave: [
    ["UGRD:surface"],
    ["HTSGW:surface", "10.0.3", (weather) => weather.waveM ?? NaN],
  ],
};

/** The messages of one file, as `[entry, bytes]` pairs. `weatherAt({ lat, lon, hour })` gives a forecast step. */
export function syntheticMessages({
  product,
  runAt,
  forecastHour,
  columns,
  rows,
  weatherAt,
}) {
  const weather = Array.from({ length: columns * rows }, (_, point) =>
    weatherAt({
      lat: 90 - (Math.floor(point / columns) * 180) / (rows - 1),
      lon: wrap180(((point % columns) * 360) / columns),
      hour: forecastHour,
    }),
  );
  const common = {
    runAt,
    forecastHour,
    columns,
    rows,
    packing: product === "atmos" ? "complex" : "simple",
  };
  return CONTENTS[product].map(([entry, parameter, valueOf, decimals]) => [
    entry,
    parameter
      ? encodeMessage({
          ...common,
          parameter,
          decimals,
          values: weather.map(valueOf),
        })
      : Buffer.from("A field that the product does not use"),
  ]);
}
