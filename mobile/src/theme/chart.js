import { DAY_COLOURS } from "#core/chart/palette.js";

import { useAppTheme } from "./index";

// `tiles` recolours the chart itself. `halo` sets each symbol off from what lies under it.
export const CHART_COLOURS = {
  day: {
    tiles: DAY_COLOURS,
    grid: "rgba(11, 74, 139, 0.16)",
    halo: "#FFFFFF",
    boat: "#0B4A8B",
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
    grid: "rgba(156, 203, 255, 0.14)",
    halo: "#07111B",
    boat: "#8CC4FF",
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
    grid: "rgba(255, 68, 51, 0.16)",
    halo: "#000000",
    boat: "#FF6655",
    old: "#B8301F",
    track: "#B8301F",
    casualty: "#FF6655",
    estimate: "#E04A3A",
    point: "#E04A3A",
    light: "#E04A3A",
  },
};

export const useChartColours = () => CHART_COLOURS[useAppTheme().name];
