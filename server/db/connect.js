import { mkdirSync } from "node:fs";
import { join } from "node:path";
import { Kysely } from "kysely";
import { migrate } from "./migrate.js";
import { postgres } from "./postgres.js";
import { sqlite } from "./sqlite.js";

/** Where a SQLite installation keeps its data. */
export const sqliteFile = (config) =>
  config.sqliteFile ?? join(config.dataDir, "marine-assistance.sqlite");

/** The setting that names the database, for a message about it. */
export const databaseSetting = (config) =>
  config.databaseUrl ? "DATABASE_URL" : "DATA_DIR";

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
    throw new Error(
      `${databaseSetting(config)}: cannot open the database (${error.message || error.code})`,
      { cause: error },
    );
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
