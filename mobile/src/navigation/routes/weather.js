import { secondaryScene } from "./secondaryScene";

export default [
  {
    name: "Weather",
    path: "weather",
    parse: { lat: Number, lon: Number },
    title: "weather:title",
    load: () => secondaryScene("Weather"),
  },
  {
    name: "Share",
    path: "share",
    title: "share:title",
    load: () => secondaryScene("Share"),
  },
  {
    name: "Settings",
    path: "settings",
    title: "settings:title",
    load: () => secondaryScene("Settings"),
  },
];
