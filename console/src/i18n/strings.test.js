import assert from "node:assert/strict";
import { readdirSync, readFileSync } from "node:fs";
import { test } from "node:test";

const SOURCES = new URL("../", import.meta.url);
const read = (file) => JSON.parse(readFileSync(new URL(file, SOURCES)));

/** Each key, less its plural ending, with each value that its text takes. */
const outline = (strings, path = "") =>
  Object.entries(strings).flatMap(([key, value]) => {
    const name = `${path}/${key.replace(/_(zero|one|many|other)$/, "")}`;
    if (typeof value !== "string") return outline(value, name);
    return [name, ...(value.match(/{{\w+/g) ?? []).map((slot) => name + slot)];
  });

const files = readdirSync(SOURCES, { recursive: true });
for (const english of files.filter((file) => file.endsWith("en.json"))) {
  test(`${english} has the same keys and values in French`, () => {
    const french = english.replace("en.json", "fr.json");
    assert.deepEqual(
      new Set(outline(read(french))),
      new Set(outline(read(english))),
    );
  });
}
