#!/usr/bin/env node
import { Command } from "commander";
import manifest from "../package.json" with { type: "json" };
import accountCommands from "./account/commands.js";
import operatorCommands from "./auth/commands.js";
import { requireServedDatabase } from "./cliDatabase.js";
import { readConfig, SETTINGS } from "./config.js";
import { withDatabase } from "./db/connect.js";
import directoryCommands from "./directory/commands.js";
import operationsCommands from "./operations/commands.js";
import policyCommands from "./policies/commands.js";
import weatherCommands from "./weather/commands.js";

const PROGRESS_INTERVAL_MS = 1000;
let progressShownAt = -Infinity;

/** What every subject's commands are given. */
const context = {
  config: () => readConfig(process.env),
  print: (line) => console.log(line),

  /** Shows how far a long job is, at most once a second, without spoiling piped output. */
  progress(text) {
    if (performance.now() - progressShownAt < PROGRESS_INTERVAL_MS) return;
    progressShownAt = performance.now();
    console.error(text);
  },

  async withDatabase(use) {
    const config = context.config();
    await requireServedDatabase(config);
    return withDatabase(config, (db) =>
      use({ db, config, insurer: config.insurer }),
    );
  },
};

const settingsHelp = SETTINGS.map(
  ([name, , , fallback, meaning]) =>
    `  ${name.padEnd(25)}${meaning}${fallback ? ` (${fallback})` : ""}`,
).join("\n");

const program = new Command("marine-assistance")
  .description(manifest.description)
  .version(manifest.version)
  .showHelpAfterError("Add --help to see the commands and their arguments.")
  .addHelpText(
    "after",
    `\nSettings, read from the environment:\n${settingsHelp}`,
  );

for (const addCommands of [
  operationsCommands,
  operatorCommands,
  accountCommands,
  directoryCommands,
  policyCommands,
  weatherCommands,
])
  addCommands(program, context);

// A backup opens the database in its own way, since it must not migrate it.
program.commands
  .find((command) => command.name() === "backup")
  .hook("preAction", () => requireServedDatabase(context.config()));

try {
  await program.parseAsync();
} catch (error) {
  console.error(process.env.LOG_LEVEL === "debug" ? error : error.message);
  process.exitCode = 1;
}
