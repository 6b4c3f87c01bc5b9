import { resolve } from "node:path";
import { sqliteFile } from "../db/connect.js";
import { backUp, restore } from "./backup.js";

export default function operationsCommands(
  program,
  { config, print, progress },
) {
  program
    .command("serve")
    .description("serve the API, the web app and the console")
    .action(async () => {
      const settings = config();
      // Loaded here, so that the other commands start quickly.
      const { serve } = await import("./serve.js");
      await serve(settings, print);
    });

  program
    .command("backup")
    .description("write the whole database to one file, while the service runs")
    .argument("<file>", "a file that does not exist yet")
    .action(async (file) => {
      await backUp(config(), resolve(file), progress);
      print(`Backed up to ${file}.`);
    });

  program
    .command("restore")
    .description("fill a new, empty database from a backup")
    .argument("<file>", "a file written by backup, from either engine")
    .action(async (file) => {
      print(`Restored ${await restore(config(), file, progress)} rows.`);
    });

  program
    .command("copy-to-postgres")
    .description(
      "copy the stopped SQLite installation in DATA_DIR into the empty database at DATABASE_URL",
    )
    .action(async () => {
      const settings = config();
      if (!settings.databaseUrl)
        throw new Error(
          "DATABASE_URL must name the PostgreSQL database to fill.",
        );
      const rows = await restore(settings, sqliteFile(settings), progress, {
        alone: true,
      });
      print(
        `Copied ${rows} rows. Start the service with DATABASE_URL set. The SQLite file is unchanged.`,
      );
    });
}
