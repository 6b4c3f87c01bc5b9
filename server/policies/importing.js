import { randomUUID } from "node:crypto";
import { mkdir, open, rm } from "node:fs/promises";
import { join } from "node:path";
import { Piscina } from "piscina";
import { recordAudit } from "../audit/trail.js";
import { ImportError } from "../csv/errors.js";
import { httpError } from "../web/errors.js";
import { toEntry } from "./cover.js";
import {
  addRows,
  describeRegister,
  eraseEdition,
  eraseOldEditions,
  publishEdition,
  startEdition,
} from "./register.js";

const WORKER_MEMORY = {
  maxOldGenerationSizeMb: 96,
  maxYoungGenerationSizeMb: 8,
};
// A register this small is still being tried out.
const TRIAL_SIZE = 10;

let importing = false;

export const tooLarge = (maxBytes) =>
  httpError(413, `The file is over ${maxBytes / 2 ** 20} MB.`, {
    code: "file_too_large",
  });

async function copyTo(file, chunks, maxBytes) {
  let size = 0;
  for await (const chunk of chunks) {
    size += chunk.length;
    if (size > maxBytes) throw tooLarge(maxBytes);
    await file.writeFile(chunk);
  }
}

async function store(db, worker, { actor, count, rowCount, onProgress }) {
  const editionId = await startEdition(db, actor);
  const next = () => worker.run(null, { name: "nextBatch" });
  try {
    let stored = 0;
    for (let batch = await next(); batch; batch = await next()) {
      await addRows(db, batch.table, editionId, batch.json);
      stored += batch.size;
      onProgress?.(Math.floor((100 * stored) / rowCount));
    }
    return await db.transaction().execute(async (trx) => {
      const replaced = (await describeRegister(trx))?.count ?? 0;
      await publishEdition(trx, editionId, count);
      await recordAudit(trx, {
        actor,
        action: "register.imported",
        subject: "register",
        detail: { count, replaced },
      });
      return { count, replaced };
    });
  } catch (error) {
    await eraseEdition(db, editionId);
    throw error;
  }
}

async function importFile(db, worker, descriptor, options) {
  const { problems, count, rowCount, firstEntries, ignoredColumns } =
    await worker.run(descriptor);
  if (problems) throw new ImportError(problems);
  const replaced = (await describeRegister(db))?.count ?? 0;
  const shrinks = replaced > TRIAL_SIZE && count < replaced / 2;
  if (options.preview)
    return {
      count,
      replaced,
      shrinks,
      ignoredColumns,
      firstEntries: firstEntries.map(toEntry),
    };
  if (shrinks && !options.shrink)
    throw httpError(
      409,
      `The file holds ${count} policies and the register ${replaced}. Nothing was changed. If the others are meant to go, say so with the option “shrink”.`,
      { code: "register_shrinks" },
    );
  const imported = await store(db, worker, { ...options, count, rowCount });
  await eraseOldEditions(db);
  return imported;
}

/**
 * Replaces the register with the policies of a CSV file, given as a stream of `chunks`, all or
 * nothing. Returns `{ count, replaced }`. With `preview` it changes nothing and tells more. A file
 * with under half as many policies needs `shrink`. Links that are already verified stay so.
 */
export async function importRegister(
  { db, config },
  chunks,
  { maxBytes = Infinity, ...options },
) {
  // One at a time keeps the memory bounded.
  if (importing)
    throw httpError(
      409,
      "Another import is under way. Try again once it has ended.",
      { code: "import_busy" },
    );
  importing = true;
  let file;
  let worker;
  try {
    await mkdir(config.dataDir, { recursive: true, mode: 0o700 });
    const path = join(config.dataDir, `.import-${randomUUID()}`);
    file = await open(path, "wx+", 0o600);
    // Without a name, the copy goes with the process, however that ends.
    await rm(path);
    await copyTo(file, chunks, maxBytes);
    worker = new Piscina({
      filename: new URL("registerFile.js", import.meta.url).href,
      minThreads: 1,
      maxThreads: 1,
      resourceLimits: WORKER_MEMORY,
    });
    return await importFile(db, worker, file.fd, options);
  } finally {
    importing = false;
    await worker?.destroy();
    await file?.close();
  }
}
