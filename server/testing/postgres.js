import { execFileSync, spawn } from "node:child_process";
import { once } from "node:events";
import { existsSync, readdirSync } from "node:fs";
import { chown, mkdtemp, rm } from "node:fs/promises";
import { createServer } from "node:net";
import { tmpdir } from "node:os";
import { delimiter, join } from "node:path";
import pg from "pg";
import { eventually } from "./eventually.js";

const DEBIAN = "/usr/lib/postgresql";

/** The folder of PostgreSQL's server programs, or undefined where it is not installed. */
export function findPostgres() {
  const versions = existsSync(DEBIAN)
    ? readdirSync(DEBIAN).sort((a, b) => b - a)
    : [];
  return [
    ...process.env.PATH.split(delimiter),
    ...versions.map((version) => join(DEBIAN, version, "bin")),
  ].find((folder) => existsSync(join(folder, "initdb")));
}

/** PostgreSQL refuses to run as root. */
function owner() {
  if (process.getuid?.() !== 0) return {};
  const id = (flag) => Number(execFileSync("id", [flag, "nobody"]));
  return { uid: id("-u"), gid: id("-g") };
}

async function freePort() {
  const server = createServer().listen(0, "127.0.0.1");
  await once(server, "listening");
  const { port } = server.address();
  await once(server.close(), "close");
  return port;
}

/**
 * A throw-away PostgreSQL server on loopback. `crash()` ends it with no checkpoint,
 * `start()` brings it back with its data, and `remove()` deletes it.
 */
export async function startPostgres() {
  const programs = findPostgres();
  if (!programs)
    throw new Error(
      "PostgreSQL is not installed. On Debian: apt-get install postgresql",
    );
  const folder = await mkdtemp(join(tmpdir(), "marine-assistance-pg-"));
  const user = owner();
  if (user.uid) await chown(folder, user.uid, user.gid);
  const options = { ...user, cwd: folder, stdio: "ignore" };
  execFileSync(
    join(programs, "initdb"),
    [
      "-D",
      folder,
      "-U",
      "postgres",
      "-A",
      "trust",
      "-E",
      "UTF8",
      "--no-locale",
      "--no-sync",
    ],
    { ...options, stdio: "pipe" },
  );

  const port = await freePort();
  const url = `postgres://postgres@127.0.0.1:${port}/postgres`;
  const settings = [
    `port=${port}`,
    "listen_addresses=127.0.0.1",
    "unix_socket_directories=",
    "fsync=off",
    "max_connections=300",
  ];
  let child;
  let ended;

  async function start() {
    child = spawn(
      join(programs, "postgres"),
      ["-D", folder, ...settings.flatMap((setting) => ["-c", setting])],
      options,
    );
    ended = once(child, "exit");
    await eventually(async () => {
      const client = new pg.Client(url);
      await client.connect();
      await client.end();
    });
  }

  async function crash() {
    child.kill("SIGQUIT");
    await ended;
  }

  await start();
  return {
    url,
    start,
    crash,
    remove: () =>
      crash().then(() => rm(folder, { recursive: true, force: true })),
  };
}
