// Writes this release's sample database, which the tests of every later release must open.
// Run it once for a release, and never again for one that has shipped.
import { mkdir, readFile, writeFile } from "node:fs/promises";
import { join } from "node:path";
import { gzipSync } from "node:zlib";
import manifest from "../package.json" with { type: "json" };
import { backUp } from "../server/operations/backup.js";
import { SAMPLES, useEverything } from "../server/testing/sample.js";
import { startTestApp } from "../server/testing/testApp.js";

const service = await startTestApp();
try {
  const reads = await useEverything(service);
  const file = join(service.env.DATA_DIR, "sample.sqlite");
  await backUp(service.app.config, file, () => {});

  const sample = (extension) =>
    new URL(`${manifest.version}.${extension}`, SAMPLES);
  await mkdir(SAMPLES, { recursive: true });
  await writeFile(sample("sqlite.gz"), gzipSync(await readFile(file)));
  await writeFile(
    sample("json.gz"),
    gzipSync(JSON.stringify({ madeAt: new Date(), reads })),
  );
  console.log(`Wrote the sample of ${manifest.version}.`);
} finally {
  await service.close();
}
