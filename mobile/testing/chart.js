// Jest gives every asset the same value, so the chart's files are read from the checkout instead.
import { readFileSync } from "node:fs";
import { join } from "node:path";

jest.mock("~/assets/tiles.db", () => "../src/assets/tiles.db");
jest.mock("~/assets/shore.db", () => "../src/assets/shore.db");
jest.mock("#core/places/landmarks.db", () => "../../core/places/landmarks.db");
jest.mock("~/map/data/readBundle", () => ({
  bundleReader: (path) => async () => mockRead(path),
}));

/** Set `unreadable`, and the phone cannot read the files that ship with the app. */
export const chartFiles = { unreadable: false };

function mockRead(path) {
  if (chartFiles.unreadable) throw new Error("The asset cannot be read");
  return new Uint8Array(readFileSync(join(__dirname, path)));
}

beforeEach(() => {
  chartFiles.unreadable = false;
});
