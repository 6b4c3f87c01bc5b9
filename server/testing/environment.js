import { randomUUID } from "node:crypto";
import { mkdtemp, rm } from "node:fs/promises";
import { tmpdir } from "node:os";
import { join } from "node:path";
import pg from "pg";

// Nothing listens on the discard port, so a test that forgets its own NOAA fails on loopback.
const NOWHERE = "http://127.0.0.1:9";

async function administer(serverUrl, statement) {
  const client = new pg.Client(serverUrl);
  await client.connect();
  await client.query(statement).finally(() => client.end());
}

/**
 * Settings for a server on a fresh folder and database, and `remove()` to delete both.
 * The database is SQLite, or a new one on the PostgreSQL server at `postgresUrl`.
 */
export async function freshEnvironment(
  postgresUrl = process.env.TEST_DATABASE_URL,
) {
  const env = {
    DATA_DIR: await mkdtemp(join(tmpdir(), "marine-assistance-")),
    PORT: "0",
    LOG_LEVEL: "silent",
    RATE_LIMIT_PER_MINUTE: "100000000",
    NOAA_GFS_URL: NOWHERE,
    NOAA_ALERTS_URL: NOWHERE,
  };
  const name = `test_${randomUUID().replaceAll("-", "")}`;
  if (postgresUrl) {
    await administer(postgresUrl, `create database ${name}`);
    env.DATABASE_URL = Object.assign(new URL(postgresUrl), {
      pathname: name,
    }).href;
  }
  return {
    env,
    async remove() {
      await rm(env.DATA_DIR, { recursive: true, force: true, maxRetries: 3 });
      if (postgresUrl)
        await administer(postgresUrl, `drop database ${name} with (force)`);
    },
  };
}
