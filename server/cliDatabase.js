import { existsSync } from "node:fs";
import { Kysely } from "kysely";
import { databaseSetting, sqliteFile } from "./db/connect.js";
import { postgres } from "./db/postgres.js";
import { sqlite } from "./db/sqlite.js";

// The service notes the database's purpose at its first start. Nothing is created or migrated to look.
async function wasServed(config) {
  if (!config.databaseUrl && !existsSync(sqliteFile(config))) return false;
  const { dialect } = config.databaseUrl
    ? postgres(config.databaseUrl)
    : sqlite(sqliteFile(config));
  const db = new Kysely({ dialect });
  try {
    const facts = db.selectFrom("facts").select("name");
    return Boolean(
      await facts.where("name", "=", "purpose").executeTakeFirst(),
    );
  } catch (error) {
    if (/no such table|relation .* does not exist/.test(error.message))
      return false;
    throw new Error(
      `${databaseSetting(config)}: cannot open the database (${error.message || error.code})`,
      { cause: error },
    );
  } finally {
    await db.destroy();
  }
}

/** Stops a command that was given the wrong settings, or none, from succeeding on a database that nobody uses. */
export async function requireServedDatabase(config) {
  if (await wasServed(config)) return;
  const place = config.databaseUrl
    ? "this database"
    : `a database in ${config.dataDir}`;
  throw new Error(
    `${databaseSetting(config)}: no service has used ${place}. Give this command the service's settings, or run "serve" once first.`,
  );
}
