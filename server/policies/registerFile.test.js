import assert from "node:assert/strict";
import { test } from "node:test";

import readRegister from "./registerFile.js";

const read = (row) => readRegister(Buffer.from(`policy;boat;email\n${row}\n`));

test("padding, no-break spaces and invisible marks give the entry of a clean file", async () => {
  const clean = await read("PL 42;Étoile Filante;anne@example.com");
  assert.equal(JSON.parse(clean.batches[0])[0].holderEmail, "anne@example.com");
  for (const row of [
    "PL 42\0\0;Étoile Filante\0;anne@example.com\0",
    "PL\u00a042;Étoile\u202fFilante;\u00a0anne@example.com\u00a0",
    '\ufeffPL 42;"Étoile\nFilante";\u202aanne@example.com\u200b',
  ]) {
    assert.deepEqual(await read(row), clean, JSON.stringify(row));
  }
});
