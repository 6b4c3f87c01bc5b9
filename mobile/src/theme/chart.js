import { useMemo } from "react";

import { DAY_COLOURS } from "#core/chart/palette.js";

import { useAppTheme } from "./index";

// `tiles` recolours the chart itself. `halo` sets each symbol off from what lies under it.
export const CHART_COLOURS = {
  day: {
    tiles: DAY_COLOURS,
    halo: "#FFFFFF",
    old: "#5B6B7C",
    track: "#1F6FC0",
    casualty: "#B3121B",
    estimate: "#8A4B00",
    point: "#0B2239",
    light: "#8E1A7B",
  },
  dark: {
    tiles: {
      sea: "#0b1d2e",
      fringe: "#112c45",
      shore: "#6f8ca3",
      land: "#2c3236",
      letter: "#c9d6e2",
    },
    halo: "#07111B",
    old: "#9AA9B8",
    track: "#5BA3EE",
    casualty: "#FF7B7B",
    estimate: "#FFD875",
    point: "#F1F6FB",
    light: "#F0A3E3",
  },
  // Symbols differ by their shape, never by hue.
  night: {
    tiles: {
      sea: "#000000",
      fringe: "#0c0100",
      shore: "#8f2216",
      land: "#240604",
      letter: "#d2402f",
    },
    halo: "#000000",
    old: "#B8301F",
    track: "#B8301F",
    casualty: "#FF6655",
    estimate: "#E04A3A",
    point: "#E04A3A",
    light: "#E04A3A",
  },
};

/** The theme's chart colours, with the `boat` and the `grid` in the insurer's. */
export function useChartColours() {
  const { name, tones } = useAppTheme();
  const boat = tones.primary.text;
  return useMemo(
    () => ({ ...CHART_COLOURS[name], boat, grid: `${boat}26` }),
    [name, boat],
  );
}
