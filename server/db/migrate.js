import { readdir } from "node:fs/promises";
import { Migrator } from "kysely";
import { isPostgres } from "./portable.js";

const FOLDER = new URL("./migrations/", import.meta.url);

async function findMigrations(types) {
  const migrations = {};
  for (const file of await readdir(FOLDER)) {
    const name = /^(\d{3}-[\w-]+)\.js$/.exec(file)?.[1];
    if (!name) continue;
    const { up } = await import(new URL(file, FOLDER));
    migrations[name] = { up: (db) => up(db, types) };
  }
  return migrations;
}

/** Applies the missing migrations in one transaction. Servers that start together take turns. */
export async function migrate(db) {
  const types = { binary: isPostgres(db) ? "bytea" : "blob" };
  const migrations = await findMigrations(types);
  const { error } = await new Migrator({
    db,
    provider: { getMigrations: async () => migrations },
    // Each subject numbers its migrations in a range of its own.
    allowUnorderedMigrations: true,
  }).migrateToLatest();
  if (/previously executed migration .* is missing/.test(error?.message))
    throw new Error("it was written by a newer release", { cause: error });
  if (error) throw error;
}
