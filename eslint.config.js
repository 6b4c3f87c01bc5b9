import expo from "eslint-config-expo/flat.js";
import { defineConfig, globalIgnores } from "eslint/config";
import globals from "globals";

const APP = "./mobile/src";
const DEVICE_FACING = [
  "location",
  "network",
  "storage",
  "notifications",
  "permissions",
  "device",
];
// Top to bottom: a layer may import only what stands after it.
const LAYERS = [
  ["app"],
  ["navigation"],
  ["scenes"],
  ["containers"],
  ["hooks"],
  ["stores"],
  ["map"],
  DEVICE_FACING,
  ["components"],
  ["theme", "i18n"],
];
const PARTS = ["./core", "./server", "./mobile", "./console"];

const inApp = (folders) => folders.map((folder) => `${APP}/${folder}`);

const zones = [
  ...PARTS.map((part) => ({
    target: part,
    from: PARTS.filter((other) => other !== part && other !== "./core"),
    message:
      "The app, the server and the console meet only in core and over HTTP.",
  })),
  ...LAYERS.slice(1).map((layer, index) => ({
    target: inApp(layer),
    from: inApp(LAYERS.slice(0, index + 1).flat()),
    message: "Imports run one way: see docs/architecture.md.",
  })),
];

// Native modules that have no faithful web version stay behind a module with a twin.
const NATIVE_ONLY = [
  "expo-audio",
  "expo-background-task",
  "expo-camera",
  "expo-file-system",
  "expo-keep-awake",
  "expo-location",
  "expo-notifications",
  "expo-quick-actions",
  "expo-secure-store",
  "expo-sharing",
  "expo-sms",
  "expo-task-manager",
  "react-native-maps",
  "react-native-view-shot",
];
const OTHER_SCENE = {
  group: ["~/scenes/*"],
  message: "No scene imports another.",
};
const NATIVE = {
  group: NATIVE_ONLY,
  message: "Use it through a device-facing module.",
};

// Node and browsers have these, so tests pass, and then a phone throws.
const NOT_IN_HERMES = "Hermes, the phones' JavaScript engine, lacks this.";
const HERMES_RULES = {
  "no-restricted-properties": [
    "error",
    ...[
      { property: "toSorted" },
      { object: "Object", property: "groupBy" },
      { object: "Map", property: "groupBy" },
      { object: "Array", property: "fromAsync" },
    ].map((member) => ({ ...member, message: NOT_IN_HERMES })),
  ],
  "no-restricted-syntax": [
    "error",
    ...[
      "Identifier[name='Iterator']",
      // An iterator's own helpers, as in map.values().filter(…).
      "MemberExpression[property.name=/^(map|filter|flatMap|reduce|toArray|forEach|some|every|find|take|drop)$/][object.callee.property.name=/^(keys|values|entries|matchAll)$/]:not([object.callee.object.name='Object'])",
    ].map((selector) => ({ selector, message: NOT_IN_HERMES })),
  ],
};

export default defineConfig([
  globalIgnores([
    "**/dist/",
    "**/.expo/",
    "data/",
    "test-results/",
    "mobile/android/",
    "mobile/ios/",
  ]),
  expo,
  {
    languageOptions: { ecmaVersion: "latest" },
    settings: {
      react: { version: "19.2" },
      "import/resolver": { typescript: { project: "jsconfig.json" } },
      "import/ignore": ["node_modules"],
    },
    rules: {
      eqeqeq: ["error", "smart"],
      "max-lines": [
        "error",
        { max: 300, skipBlankLines: true, skipComments: true },
      ],
      "no-unused-vars": [
        "error",
        { ignoreRestSiblings: true, argsIgnorePattern: "^_" },
      ],
      "prefer-const": "error",
      "import/no-cycle": ["error", { ignoreExternal: true }],
      "import/no-named-as-default": "off",
      "import/no-named-as-default-member": "off",
      "import/no-restricted-paths": ["error", { zones }],
    },
  },
  {
    files: ["core/**/*.js"],
    ignores: ["**/*.test.js", "core/insurer/files.js"],
    rules: {
      "import/no-nodejs-modules": "error",
      "no-restricted-imports": ["error", "react", "react-native"],
      "no-restricted-globals": [
        "error",
        "process",
        "window",
        "document",
        "fetch",
      ],
    },
  },
  {
    files: ["{core,mobile/src}/**/*.js", "mobile/index.js"],
    ignores: ["**/*.test.js"],
    rules: HERMES_RULES,
  },
  {
    files: ["mobile/src/**/*.js"],
    ignores: [`mobile/src/{map,${DEVICE_FACING}}/**`],
    rules: { "no-restricted-imports": ["error", { patterns: [NATIVE] }] },
  },
  {
    files: ["mobile/src/scenes/**/*.js"],
    rules: {
      "no-restricted-imports": ["error", { patterns: [NATIVE, OTHER_SCENE] }],
    },
  },
  {
    files: [
      "{server,scripts,bench,e2e}/**",
      "*.js",
      "mobile/*.js",
      "mobile/config/**",
      "**/*.test.js",
    ],
    languageOptions: { globals: globals.node },
  },
  {
    files: ["{server,scripts,bench,e2e}/**"],
    rules: {
      "react-hooks/rules-of-hooks": "off",
      "expo/no-dynamic-env-var": "off",
      "expo/no-env-var-destructuring": "off",
      "no-restricted-imports": [
        "error",
        { patterns: [{ group: ["../**/core/*"], message: "Use #core/…" }] },
      ],
    },
  },
  {
    files: ["mobile/**/*.test.js", "mobile/testing/**", "mobile/__mocks__/**"],
    languageOptions: { globals: { ...globals.jest, ...globals.node } },
    rules: {
      "import/no-restricted-paths": "off",
      "no-restricted-imports": "off",
    },
  },
  { files: ["**/*.test.js", "**/*.spec.js"], rules: { "max-lines": "off" } },
]);
