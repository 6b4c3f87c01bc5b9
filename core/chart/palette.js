// A tile's pixel says what is there, not its colour: a step of the ground (open water, the
// fringe along the shore, the shoreline, land) and a step of ink (none, a name's halo, its
// letters). One tile so serves day, dark and night, with or without its names.
// Installed apps rely on these steps: other steps need another tile address.

export const GROUND = { sea: 0, fringe: 1, shore: 3, land: 5 };
export const INK = { halo: 1, letter: 4 };

/** The sixteen values of a pixel, as [ground, ink]. */
// prettier-ignore
export const SHADES = [
  [0, 0], [1, 0], [2, 0], [3, 0], [4, 0], [5, 0],
  [0, 2], [0, 3], [0, 4],
  [1, 2], [1, 4],
  [3, 1], [3, 4],
  [5, 2], [5, 3], [5, 4],
];

/** The colours of the tiles as the server sends them. */
export const DAY_COLOURS = {
  sea: "#e0eff8",
  fringe: "#bbdcf2",
  shore: "#56707f",
  land: "#f6edd3",
  letter: "#2b3640",
};

const rgb = (hex) => [1, 3, 5].map((at) => parseInt(hex.slice(at, at + 2), 16));
const mix = (from, to, share) =>
  from.map((value, at) => value + (to[at] - value) * share);

function groundColour(colours, step) {
  const stops = Object.keys(GROUND);
  const next = Math.max(
    1,
    stops.findIndex((stop) => GROUND[stop] >= step),
  );
  const [from, to] = [stops[next - 1], stops[next]];
  const share = (step - GROUND[from]) / (GROUND[to] - GROUND[from]);
  return mix(rgb(colours[from]), rgb(colours[to]), share);
}

/** The red, green and blue of every pixel value, for colours shaped like DAY_COLOURS. */
export function makePalette(colours, { names = true } = {}) {
  const shade = ([step, ink]) => {
    const ground = groundColour(colours, step);
    if (!names || ink === 0) return ground;
    // The shoreline fades behind a name, but an islet there still shows.
    if (ink === INK.halo) return mix(ground, rgb(colours.land), 0.6);
    const cover = (ink - INK.halo) / (INK.letter - INK.halo);
    return mix(ground, rgb(colours.letter), cover);
  };
  return Uint8Array.from(SHADES.flatMap(shade), Math.round);
}
