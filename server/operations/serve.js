import { join } from "node:path";
import { DEMO_OPERATOR } from "../auth/routes.js";
import { buildApp } from "../app.js";

// Under the 10 s after which container runtimes kill a process.
const GRACE_MS = 8000;
// Every phone reconnects after a restart; one that finds the queue full waits a second or more.
const BACKLOG = 4096;

async function listen(app, { host, port }) {
  await app.ready();
  try {
    await app.listen({
      host,
      port,
      backlog: BACKLOG,
      listenTextResolver: () => "listening",
    });
  } catch (error) {
    const setting = ["EADDRINUSE", "EACCES"].includes(error.code)
      ? "PORT"
      : "HOST";
    throw new Error(
      `${setting}: cannot listen on ${host}:${port} (${error.code})`,
      { cause: error },
    );
  }
}

/** Runs the service until a signal, then finishes the requests in hand and closes the database. */
export async function serve(config, print) {
  // The log may be on the disk that fills up, and losing lines is better than stopping.
  const logStream = process.stdout.on("error", () => {});
  const app = await buildApp(config, {
    logStream,
    showMail: ({ to, subject }) =>
      config.demo && print(`Mail to ${to}: ${subject}`),
  });
  try {
    await listen(app, config);
  } catch (error) {
    await app.close();
    throw error;
  }

  for (const signal of ["SIGINT", "SIGTERM"])
    process.on(signal, async () => {
      // Only what was stored has been answered, so giving up on the rest loses nothing.
      setTimeout(() => process.exit(), GRACE_MS).unref();
      // A connection that was busy at the signal would otherwise stay open once it is answered.
      setInterval(() => app.server.closeIdleConnections(), 50).unref();
      await app.close();
      process.exit();
    });

  const origin = app.listeningOrigin.replace(/0\.0\.0\.0|\[::]/, "localhost");
  print(`${config.insurer.name}, on ${config.databaseUrl ? "PostgreSQL" : "SQLite"}
  App      ${origin}/app/
  Console  ${origin}/console/
  API      ${origin}/docs`);
  if (config.demo)
    print(
      `This is a demo: its numbers ring nowhere. Sign in to the console as ${DEMO_OPERATOR}.`,
    );
  if (!config.smtpUrl)
    print(
      `SMTP_URL is not set, so mail is ${config.demo ? "printed here and " : ""}saved in ${join(config.dataDir, "mail")}.`,
    );
}
