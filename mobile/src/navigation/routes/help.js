export default [
  {
    name: "Help",
    path: "help",
    title: "common:help",
    load: () => require("~/scenes/Help"),
  },
];
