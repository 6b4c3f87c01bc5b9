import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Kysely } from "kysely";
import { migrate } from "./migrate.js";
import { isOutOfRoom } from "./portable.js";
import { postgres } from "./postgres.js";
import { sqlite } from "./sqlite.js";

/** Where a SQLite installation keeps its data. */
export const sqliteFile = (config) =>
  config.sqliteFile ?? join(config.dataDir, "marine-assistance.sqlite");

/** The setting that names the database, for a message about it. */
export const databaseSetting = (config) =>
  config.databaseUrl ? "DATABASE_URL" : "DATA_DIR";

/** A failure to start on the database, in words that name the setting and say what to do. */
export function explainFailure(config, error) {
  const disk = config.databaseUrl
    ? "PostgreSQL's disk"
    : `the disk that holds ${config.dataDir}`;
  const cause = isOutOfRoom(error)
    ? `${disk} is full, or refuses writes (${error.code}). Free some space and start again; nothing stored is lost.`
    : `cannot open the database (${error.message || error.code})`;
  return new Error(`${databaseSetting(config)}: ${cause}`, { cause: error });
}

/**
 * Opens and migrates the database that the settings name.
 * `listen` hears what `pg_notify` sends, on either engine.
 */
export async function openDatabase(config) {
  let db;
  try {
    if (!config.databaseUrl)
      mkdirSync(config.dataDir, { recursive: true, mode: 0o700 });
    const { dialect, listen } = config.databaseUrl
      ? postgres(config.databaseUrl)
      : sqlite(sqliteFile(config));
    db = new Kysely({ dialect });
    await migrate(db);
    return { db, listen };
  } catch (error) {
    await db?.destroy();
    throw explainFailure(config, error);
  }
}

/** Opens the database for the length of `use(db)`. */
export async function withDatabase(config, use) {
  const { db } = await openDatabase(config);
  try {
    return await use(db);
  } finally {
    await db.destroy();
  }
}
