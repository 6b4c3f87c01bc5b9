import assert from "node:assert/strict";
import { readFileSync } from "node:fs";
import { test } from "node:test";

import { GLYPHS_FILE, glyphsInUse } from "./support/glyphs.js";

test("the app's list of icons is up to date: node scripts/glyphs.js writes it", () => {
  assert.deepEqual(JSON.parse(readFileSync(GLYPHS_FILE)), glyphsInUse());
});
