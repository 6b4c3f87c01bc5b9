// A tone is a solid `fill` with its `onFill` text and `edge`, and a `soft` ground with its `text`.
const tone = (fill, onFill, soft, text, edge = fill) => ({
  fill,
  onFill,
  soft,
  text,
  edge,
});

const day = (brand) => ({
  dark: false,
  background: "#EDF3F9",
  surface: "#FFFFFF",
  text: "#0B2239",
  muted: "#3C5066",
  border: "#B9C8D8",
  outline: "#667A90",
  header: brand.header,
  onHeader: "#FFFFFF",
  scrim: "rgba(11, 34, 57, 0.6)",
  tones: {
    primary: tone(brand.fill, "#FFFFFF", brand.soft, brand.text),
    danger: tone("#B3121B", "#FFFFFF", "#FDE6E6", "#9A0F17"),
    warning: tone("#FFC233", "#241A00", "#FFF2CC", "#5E4100"),
    success: tone("#0E6238", "#FFFFFF", "#DDF3E5", "#0B5530"),
    neutral: tone("#3C5066", "#FFFFFF", "#E2E9F1", "#2B3E53"),
  },
});

const dark = (brand) => ({
  dark: true,
  background: "#0A1420",
  surface: "#13222F",
  text: "#F1F6FB",
  muted: "#B1C2D3",
  border: "#31475C",
  outline: "#7D93A8",
  header: brand.header,
  onHeader: "#FFFFFF",
  scrim: "rgba(0, 0, 0, 0.7)",
  tones: {
    primary: tone(brand.fill, "#FFFFFF", brand.soft, brand.text),
    danger: tone("#C21A23", "#FFFFFF", "#44161A", "#FFB0B0"),
    warning: tone("#F2B72E", "#241A00", "#3A2D08", "#FFD875"),
    success: tone("#177245", "#FFFFFF", "#10361F", "#8FE0B0"),
    neutral: tone("#465D74", "#FFFFFF", "#223547", "#D3DFEB"),
  },
});

// Red on black keeps the eyes adapted to the dark. Tones differ by their edge, never by hue.
const RED = "#FF6655";
const night = {
  dark: true,
  background: "#000000",
  surface: "#000000",
  text: RED,
  muted: "#E04A3A",
  border: "#5A140E",
  outline: "#B8301F",
  header: "#140201",
  onHeader: RED,
  scrim: "rgba(0, 0, 0, 0.85)",
  tones: {
    primary: tone("#2A0503", RED, "#140201", RED, "#8F2216"),
    danger: tone("#5C0B05", "#FF7A6A", "#1F0302", RED, "#FF4433"),
    warning: tone("#2A0503", RED, "#140201", RED, "#B8301F"),
    success: tone("#2A0503", RED, "#140201", RED, "#8F2216"),
    neutral: tone("#1F0302", RED, "#140201", RED, "#5A140E"),
  },
};

/** The three palettes in an insurer's colours, as `brandOf` gives them. */
export const palettesOf = (brand) => ({
  day: day(brand.light),
  dark: dark(brand.dark),
  night,
});
