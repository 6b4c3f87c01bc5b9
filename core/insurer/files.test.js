import assert from "node:assert/strict";
import { mkdirSync, mkdtempSync, rmSync, writeFileSync } from "node:fs";
import { tmpdir } from "node:os";
import { dirname, join } from "node:path";
import { test } from "node:test";
import { fileURLToPath } from "node:url";

import { readInsurer } from "./files.js";
import { realProfile } from "./testing.js";

/** Reads a profile with these `fields`, from a folder that also holds `files`. */
function read(t, fields, files = {}) {
  const folder = mkdtempSync(join(tmpdir(), "profile-"));
  t.after(() => rmSync(folder, { recursive: true }));
  const profile = JSON.stringify({ ...realProfile(), ...fields });
  for (const [path, text] of Object.entries({ ...files, "p.json": profile })) {
    mkdirSync(dirname(join(folder, path)), { recursive: true });
    writeFileSync(join(folder, path), text);
  }
  return readInsurer({
    file: join(folder, "p.json"),
    coreFolder: fileURLToPath(new URL("..", import.meta.url)),
  });
}

test("an insurer's articles replace ours, in the order of their numbers", (t) => {
  const { items } = read(
    t,
    { advice: "ours" },
    {
      "ours/README.md": "Notes for the editors",
      "ours/gale/10-moor.en.md": "# Moor\n\nDouble the lines.",
      "ours/gale/2-reef.fr.md": "\uFEFF# Ris \r\n\r\nPrenez-en **deux**.\r\n",
      "ours/gale/10-moor.fr.md": "# Amarrez\nDoublez.",
    },
  ).advice;
  assert.deepEqual(
    items.map(({ id, titles, bodies }) => [id, titles, bodies.fr]),
    [
      ["reef", { en: "Ris", fr: "Ris" }, "Prenez-en **deux**."],
      ["moor", { en: "Moor", fr: "Amarrez" }, "Doublez."],
    ],
  );
});

test("a wrong article or logo is refused by name", (t) => {
  const advice = { advice: "a" };
  for (const [fields, files, expected] of [
    [advice, {}, /advice: .*no such file/],
    [advice, { "a/storm/x.en.md": "# X\ny" }, /storm\/x\.en\.md must be named/],
    [advice, { "a/gale/x.en.md": "No title" }, /x\.en\.md must hold/],
    [advice, { "a/gale/x.fr.md": Buffer.from("# Été\ny", "latin1") }, /UTF-8/],
    [
      advice,
      { "a/gale/x.en.md": "# X\ny", "a/damage/x.fr.md": "# X\ny" },
      /has the name of/,
    ],
    [{ logo: "gone.png" }, {}, /logo: .*gone\.png/],
    [{ logo: "l.pdf" }, { "l.pdf": "%PDF" }, /logo: Give a PNG/],
    [{ logo: "l.png" }, { "l.png": "RIFF" }, /logo: Give a PNG/],
  ])
    assert.throws(() => read(t, fields, files), expected);
});
