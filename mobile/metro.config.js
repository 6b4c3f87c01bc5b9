const path = require("node:path");
const { getDefaultConfig } = require("expo/metro-config");

const config = getDefaultConfig(__dirname);

config.watchFolders = ["core", "node_modules"].map((folder) =>
  path.join(__dirname, "..", folder),
);

// A module runs when it is first used, so the position does not wait for the claim form.
config.transformer.getTransformOptions = async () => ({
  transform: { experimentalImportSupport: true, inlineRequires: true },
});

module.exports = config;
