import { makePalette } from "#core/chart/palette.js";
import { toPng } from "#core/chart/png.js";

/** Scaled up further than this, a tile's names would be huge and blurred, so they are left out. */
export const showsNames = (tileZoom, viewZoom) => viewZoom - tileZoom < 1.5;

/** A tile's pixels as a PNG in a theme's colours. Its shoreline goes with its names, since it would swell into a dark band that looks like land. */
export const paintTile = (pixels, colours, names) =>
  toPng(
    pixels,
    makePalette(names ? colours : { ...colours, shore: colours.fringe }, {
      names,
    }),
  );
