import customers from "./customers";
import directory from "./directory";
import help from "./help";
import mob from "./mob";
import weather from "./weather";

/**
 * Every screen: its `name`, its deep link's `path`, the key of its `title`, and
 * `load`, which gives its component when it is first opened. `options` go to
 * the stack; `tone: "danger"` among them makes the header red.
 */
export default [
  {
    name: "Map",
    path: "",
    title: "common:appName",
    load: () => require("../Home").default,
  },
  {
    name: "Menu",
    path: "menu",
    title: "common:menu.title",
    load: () => require("~/scenes/Menu").default,
  },
  {
    name: "Distress",
    path: "distress",
    title: "distress:title",
    options: { tone: "danger" },
    load: () => require("~/scenes/Distress").default,
  },
  ...help,
  ...mob,
  ...directory,
  ...customers,
  ...weather,
];
