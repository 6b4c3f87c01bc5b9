const { join } = require("node:path");

// Metro's inline requires leave default imports eager, so every component would load at the start.
const LOAD_AT_FIRST_USE = {
  lazyImports: () => true,
  disableImportExportTransform: false,
};

// Libraries and tests count on the side effects of their imports.
const isProductCode = (file) =>
  ["src", "../core"].some((folder) =>
    file?.startsWith(join(__dirname, folder)),
  ) && !file.endsWith(".test.js");

module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  plugins: [
    // Bundles only the parts of Paper that are imported.
    api.env("production") && "react-native-paper/babel",
    // Jest has no import(), with which the web app fetches its heaviest libraries.
    api.env("test") && "@babel/plugin-transform-dynamic-import",
  ].filter(Boolean),
  overrides: [
    {
      test: isProductCode,
      presets: [["babel-preset-expo", LOAD_AT_FIRST_USE]],
    },
  ],
});
