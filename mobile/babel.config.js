module.exports = (api) => ({
  presets: ["babel-preset-expo"],
  // Bundles only the parts of Paper that are imported.
  plugins: api.env("production") ? ["react-native-paper/babel"] : [],
});
