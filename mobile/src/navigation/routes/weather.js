export default [
  {
    name: "Weather",
    path: "weather",
    parse: { lat: Number, lon: Number },
    title: "weather:title",
    load: () => require("~/scenes/Weather"),
  },
  {
    name: "Share",
    path: "share",
    title: "share:title",
    load: () => require("~/scenes/Share"),
  },
  {
    name: "Settings",
    path: "settings",
    title: "settings:title",
    load: () => require("~/scenes/Settings"),
  },
];
