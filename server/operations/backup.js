import { existsSync } from "node:fs";
import { chmod, mkdir, mkdtemp, open, rename, rm } from "node:fs/promises";
import { dirname, join } from "node:path";
import Database from "better-sqlite3";
import { sql } from "kysely";
import { databaseSetting, sqliteFile, withDatabase } from "../db/connect.js";
import { copyRows, listTables } from "./copy.js";

/** Gives `use` the settings of a SQLite database in a private folder under `parent`, deleted afterwards. */
async function withScratch(parent, use) {
  await mkdir(parent, { recursive: true });
  const dataDir = await mkdtemp(join(parent, ".copying-"));
  return use({ dataDir }).finally(() => rm(dataDir, { recursive: true }));
}

/** Copies one moment of a SQLite file. That never holds up a writer, unless `alone` forbids any. */
function snapshot(from, to, { alone = false } = {}) {
  if (!existsSync(from)) throw new Error(`There is no database at ${from}.`);
  const database = new Database(from, { timeout: alone ? 0 : 5000 });
  try {
    if (alone) database.pragma("locking_mode = EXCLUSIVE");
    database.prepare("select 1 from facts");
    database.prepare("vacuum into ?").run(to);
  } catch (error) {
    if (error.code === "SQLITE_BUSY")
      throw new Error(
        `A server is using ${from}. Stop it first, or what it stores next would be left behind.`,
      );
    throw new Error(
      `Cannot copy ${from} as a Marine Assistance database (${error.message}).`,
    );
  } finally {
    database.close();
  }
}

const dumpPostgres = (config, scratch, progress) =>
  withDatabase(config, (db) =>
    withDatabase(scratch, async (copy) => {
      const tables = await listTables(copy);
      await db
        .transaction()
        .setIsolationLevel("repeatable read")
        .execute((source) =>
          copy
            .transaction()
            .execute((target) =>
              copyRows({ source, target, tables, progress }),
            ),
        );
      // In WAL mode, the file could not be read from a read-only folder.
      await sql`pragma journal_mode = DELETE`.execute(copy);
    }),
  );

/** Writes the whole database, whichever its engine, to one SQLite file while the servers run. */
export async function backUp(config, file, progress) {
  if (existsSync(file))
    throw new Error(`${file} exists already. Choose another name.`);
  await withScratch(dirname(file), async (scratch) => {
    const partial = sqliteFile(scratch);
    if (config.databaseUrl) await dumpPostgres(config, scratch, progress);
    else snapshot(sqliteFile(config), partial);

    await chmod(partial, 0o600);
    const handle = await open(partial, "r+");
    await handle.sync().finally(() => handle.close());
    // Named last, so that a backup which was cut short is never taken for a whole one.
    await rename(partial, file);
  });
}

const countRows = async (db, table) =>
  (
    await db
      .selectFrom(table)
      .select(db.fn.countAll().as("rows"))
      .executeTakeFirst()
  ).rows;

const refuseUnlessNew = (config, target, tables) =>
  withDatabase(
    { dataDir: config.dataDir, sqliteFile: ":memory:" },
    async (blank) => {
      for (const { name } of tables)
        if ((await countRows(target, name)) > (await countRows(blank, name)))
          throw new Error(
            `${databaseSetting(config)}: this database is in use, and nothing is ever overwritten. Name a new, empty one.`,
          );
    },
  );

/**
 * Fills a new database from a SQLite file, which may be of an earlier release and is left as it is.
 * All of it arrives or none. Returns the number of rows.
 */
export const restore = (config, file, progress, options) =>
  withScratch(config.dataDir, async (scratch) => {
    snapshot(file, sqliteFile(scratch), options);
    return withDatabase(scratch, async (source) => {
      const tables = await listTables(source);
      return withDatabase(config, (db) =>
        db.transaction().execute(async (target) => {
          await refuseUnlessNew(config, target, tables);
          return copyRows({ source, target, tables, progress });
        }),
      );
    });
  });
