const UNTRANSPILED = [
  "(jest-)?react-native",
  "@react-native",
  "expo",
  "@expo",
  "@react-navigation",
  "standard-navigation",
  "color",
];

const project = (platform) => ({
  displayName: platform,
  preset: `jest-expo/${platform}`,
  roots: ["<rootDir>/src", "<rootDir>/__mocks__"],
  testMatch: ["<rootDir>/src/**/*.test.js"],
  moduleNameMapper: {
    "^~/(.*)$": "<rootDir>/src/$1",
    "^#core/(.*)$": "<rootDir>/../core/$1",
    "^#testing/(.*)$": "<rootDir>/testing/$1",
  },
  transformIgnorePatterns: [`/node_modules/(?!${UNTRANSPILED.join("|")})`],
  runtime: "<rootDir>/testing/runtime.js",
  setupFilesAfterEnv: ["<rootDir>/testing/setup.js"],
});

module.exports = {
  projects: ["ios", "android"].map(project),
  testTimeout: 120_000,
};
