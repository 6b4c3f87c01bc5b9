import "react-native-gesture-handler/jestSetup";

import { readdirSync } from "node:fs";
import { join } from "node:path";

import "./chart";
import { server } from "./server";

jest.mock("@react-native-async-storage/async-storage", () =>
  require("@react-native-async-storage/async-storage/jest/async-storage-mock"),
);
jest.mock("expo-file-system/legacy", () => require("./legacyFiles"));
jest.mock("@react-native-community/netinfo", () => require("./netInfo"));
jest.mock(
  "react-native-safe-area-context",
  () => require("react-native-safe-area-context/jest/mock").default,
);
// The stack navigator touches a deprecated part of React Native in every test file.
jest.mock("react-native/Libraries/Utilities/warnOnce");

// jest-expo has stand-ins of its own for some of these; ours follow the libraries' source.
const MOCKS = readdirSync(join(__dirname, "../__mocks__")).filter((file) =>
  file.startsWith("expo-"),
);
for (const file of MOCKS)
  jest.doMock(file.replace(/\.js$/, ""), () =>
    jest.requireActual(`../__mocks__/${file}`),
  );

/** Each test starts on a new phone: a mock that holds state exports `reset`. */
beforeEach(() => {
  jest.clearAllMocks();
  server.reset();
  for (const file of MOCKS) require(file.replace(/\.js$/, "")).reset?.();
});
