// Runs a command with TEST_DATABASE_URL naming a throw-away PostgreSQL server:
//   node scripts/with-postgres.js node --test server/auth/routes.test.js
import { spawn } from "node:child_process";
import { once } from "node:events";
import { startPostgres } from "../server/testing/postgres.js";

const [command, ...args] = process.argv.slice(2);
const postgres = await startPostgres();
try {
  const child = spawn(command, args, {
    stdio: "inherit",
    env: { ...process.env, TEST_DATABASE_URL: postgres.url },
  });
  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, () => child.kill(signal));
  const [code] = await once(child, "exit");
  process.exitCode = code ?? 1;
} finally {
  await postgres.remove();
}
